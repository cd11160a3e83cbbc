from uuid import UUID

from fastapi import APIRouter

from setlight.accounts.authentication import CurrentUserId
from setlight.core.context import RequestContext
from setlight.imports.flyers import reading
from setlight.imports.schemas import FlyerReading, FlyerReadingCreate

router = APIRouter(tags=["imports"])


@router.post("/flyer-readings", status_code=202)
async def start_flyer_reading(
    context: RequestContext, user_id: CurrentUserId, body: FlyerReadingCreate
) -> FlyerReading:
    return await reading.start_reading(context, user_id, body.media_id)


@router.get("/flyer-readings/{media_id:uuid}")
async def get_flyer_reading(
    context: RequestContext, user_id: CurrentUserId, media_id: UUID
) -> FlyerReading:
    return await reading.get_reading(context, user_id, media_id)

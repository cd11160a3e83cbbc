from uuid import UUID

from fastapi import APIRouter, Response

from setlight.accounts.authentication import CurrentUserId
from setlight.core.context import RequestContext
from setlight.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from setlight.core.schemas import Page
from setlight.events.card import EventCard
from setlight.events.timeline import Period
from setlight.saved_events import service
from setlight.saved_events.schemas import SavedEventCreate

router = APIRouter(tags=["savedEvents"])


@router.get("/saved", response_model=Page[EventCard])
async def list_saved_events(
    context: RequestContext,
    user_id: CurrentUserId,
    period: Period = Period.UPCOMING,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    return await service.SAVED_TIMELINE.fetch_page(context, period, cursor, limit, user_id=user_id)


@router.post("/saved", status_code=204)
async def save_event(
    context: RequestContext, user_id: CurrentUserId, save: SavedEventCreate
) -> None:
    await service.save_event(context, user_id, save.event_id)


@router.delete("/saved/{event_id:uuid}", status_code=204)
async def unsave_event(context: RequestContext, user_id: CurrentUserId, event_id: UUID) -> None:
    await service.unsave_event(context, user_id, event_id)

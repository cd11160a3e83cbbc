from fastapi import APIRouter

from setlight.accounts.authentication import CurrentUserId
from setlight.core.context import RequestContext
from setlight.core.schemas import Page
from setlight.genres import service
from setlight.genres.schemas import GenreSummary

router = APIRouter(tags=["genres"])


@router.get("/genres")
async def list_genres(context: RequestContext, _: CurrentUserId) -> Page[GenreSummary]:
    genres = await service.list_genres(context)
    return Page(items=[GenreSummary.model_validate(genre) for genre in genres], next_cursor=None)

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from setlight.accounts.authentication import CurrentUserId
from setlight.core.context import RequestContext
from setlight.core.pagination import Cursor, PageSize
from setlight.core.schemas import Page
from setlight.feed.schemas import FeedItem
from setlight.feed.service import fetch_feed_page

router = APIRouter(tags=["feed"])

_DEFAULT_PAGE_SIZE = 12

SelectedCityId = Annotated[
    UUID | None,
    Query(alias="cityId", description="Preferred for `upcomingEvent`. Defaults to the home city."),
]


@router.get("/feed", response_model=Page[FeedItem])
async def get_feed(
    context: RequestContext,
    user_id: CurrentUserId,
    city_id: SelectedCityId = None,
    cursor: Cursor = None,
    limit: PageSize = _DEFAULT_PAGE_SIZE,
) -> Response:
    return await fetch_feed_page(context, user_id, city_id, cursor, limit)


@router.get("/djs/{dj_id:uuid}/clips", response_model=Page[FeedItem])
async def list_dj_clips(
    context: RequestContext,
    user_id: CurrentUserId,
    dj_id: UUID,
    city_id: SelectedCityId = None,
    cursor: Cursor = None,
    limit: PageSize = _DEFAULT_PAGE_SIZE,
) -> Response:
    return await fetch_feed_page(context, user_id, city_id, cursor, limit, dj_id=dj_id)

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from setlight.accounts.authentication import CurrentUserId
from setlight.core.context import RequestContext
from setlight.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from setlight.core.schemas import Page
from setlight.djs.profile import fetch_dj_event_page, fetch_dj_profile
from setlight.djs.read_schemas import DjProfile, DjSuggestions
from setlight.djs.suggestions import fetch_similar_djs, fetch_suggested_djs
from setlight.djs.summary import DjSummary
from setlight.events.card import EventCard
from setlight.events.timeline import Period
from setlight.genres.service import MAX_GENRE_COUNT

router = APIRouter(tags=["djs"])


@router.get("/djs/suggestions", response_model=DjSuggestions)
async def list_suggested_djs(
    context: RequestContext,
    user_id: CurrentUserId,
    genre_ids: Annotated[
        list[UUID] | None, Query(alias="genreIds", max_length=MAX_GENRE_COUNT)
    ] = None,
    include_followed: Annotated[bool, Query(alias="includeFollowed")] = False,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    return await fetch_suggested_djs(context, user_id, genre_ids, include_followed, limit)


@router.get("/djs/{dj_id:uuid}", response_model=DjProfile)
async def get_dj(context: RequestContext, user_id: CurrentUserId, dj_id: UUID) -> Response:
    return await fetch_dj_profile(context, user_id, dj_id)


@router.get("/djs/{dj_id:uuid}/events", response_model=Page[EventCard])
async def list_dj_events(
    context: RequestContext,
    _: CurrentUserId,
    dj_id: UUID,
    period: Period = Period.UPCOMING,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    return await fetch_dj_event_page(context, dj_id, period, cursor, limit)


@router.get("/djs/{dj_id:uuid}/similar", response_model=Page[DjSummary])
async def list_similar_djs(
    context: RequestContext, user_id: CurrentUserId, dj_id: UUID, limit: PageSize = 10
) -> Response:
    return await fetch_similar_djs(context, user_id, dj_id, limit)

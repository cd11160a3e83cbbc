from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from setlight.accounts.authentication import CurrentUser, CurrentUserId
from setlight.core.context import RequestContext
from setlight.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from setlight.core.schemas import Page
from setlight.djs import picker, service, studio
from setlight.djs.matching import DjMatch
from setlight.djs.ownership import get_own_dj
from setlight.djs.schemas import DjCreate, DjUpdate, OwnDjCreate

router = APIRouter(tags=["djs"])


@router.get("/djs")
async def list_dj_matches(
    context: RequestContext, user_id: CurrentUserId, q: Annotated[str, Query(max_length=80)]
) -> Page[picker.DjNameMatch]:
    """Up to 10 DJs whose name or alias resembles `q`, for pickers."""
    return Page(items=await picker.list_name_matches(context, user_id, q), next_cursor=None)


@router.post("/djs", status_code=201, response_model=DjMatch)
async def create_dj(context: RequestContext, user_id: CurrentUserId, body: DjCreate) -> Response:
    """Add an unlisted DJ as an unclaimed page."""
    dj = await service.create_unlisted_dj(context, user_id, body)
    response = await picker.fetch_dj_match(context, user_id, dj.id)
    response.status_code = 201
    return response


@router.get("/me/dj", response_model=studio.DjStudio)
async def get_dj_studio(context: RequestContext, user_id: CurrentUserId) -> Response:
    return await studio.fetch_dj_studio(context, user_id)


@router.post("/me/dj", status_code=201, response_model=studio.DjStudio)
async def create_own_dj(context: RequestContext, user: CurrentUser, body: OwnDjCreate) -> Response:
    """Answers 409 `dj_name_taken` when the name needs a claim, or `dj_already_owned`."""
    await service.create_own_dj(context, user, body)
    response = await studio.fetch_dj_studio(context, user.id)
    response.status_code = 201
    return response


@router.patch("/djs/{dj_id:uuid}", response_model=studio.DjStudio)
async def update_dj(
    context: RequestContext, user_id: CurrentUserId, dj_id: UUID, body: DjUpdate
) -> Response:
    await service.update_dj(context, user_id, dj_id, body)
    return await studio.fetch_dj_studio(context, user_id)


@router.get("/djs/{dj_id:uuid}/joinable-events", response_model=Page[studio.JoinableEvent])
async def list_joinable_events(
    context: RequestContext,
    user_id: CurrentUserId,
    dj_id: UUID,
    city_id: Annotated[UUID, Query(alias="cityId")],
    q: Annotated[str, Query(max_length=80)] = "",
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    dj = await get_own_dj(context, user_id, dj_id)
    return await studio.fetch_joinable_events(context, dj, city_id, q, cursor, limit)

from uuid import UUID

from fastapi import APIRouter, Response

from setlight.accounts.authentication import CurrentUserId
from setlight.brands.summary import BrandSummary
from setlight.core.context import RequestContext
from setlight.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from setlight.core.schemas import Page
from setlight.djs.summary import DjSummary
from setlight.follows import service
from setlight.follows.listing import fetch_followed_page, fetch_library
from setlight.follows.schemas import FollowCreate, FollowTargetType, Library

router = APIRouter(tags=["follows"])


@router.get("/me/library", response_model=Library)
async def get_library(context: RequestContext, user_id: CurrentUserId) -> Response:
    return await fetch_library(context, user_id)


@router.get("/follows/djs", response_model=Page[DjSummary])
async def list_followed_djs(
    context: RequestContext,
    user_id: CurrentUserId,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    return await fetch_followed_page(context, user_id, FollowTargetType.DJ, cursor, limit)


@router.get("/follows/brands", response_model=Page[BrandSummary])
async def list_followed_brands(
    context: RequestContext,
    user_id: CurrentUserId,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    return await fetch_followed_page(context, user_id, FollowTargetType.BRAND, cursor, limit)


@router.post("/follows", status_code=204)
async def create_follow(
    context: RequestContext, user_id: CurrentUserId, follow: FollowCreate
) -> None:
    await service.create_follow(context, user_id, follow.target_type, follow.target_id)


@router.delete("/follows/{target_type}/{target_id:uuid}", status_code=204)
async def delete_follow(
    context: RequestContext, user_id: CurrentUserId, target_type: FollowTargetType, target_id: UUID
) -> None:
    await service.delete_follow(context, user_id, target_type, target_id)

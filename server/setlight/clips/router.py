from uuid import UUID

from fastapi import APIRouter, Response

from setlight.accounts.authentication import CurrentUserId
from setlight.clips import service
from setlight.clips.own_clips import fetch_own_clip, fetch_own_clips
from setlight.clips.schemas import ClipCreate, OwnClip
from setlight.core.context import RequestContext
from setlight.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from setlight.core.schemas import Page

router = APIRouter(tags=["clips"])


@router.post("/clips", status_code=201, response_model=OwnClip)
async def create_clip(
    context: RequestContext, user_id: CurrentUserId, body: ClipCreate
) -> Response:
    clip = await service.create_clip(context, user_id, body)
    response = await fetch_own_clip(context, user_id, clip.id)
    response.status_code = 201
    return response


@router.get("/me/clips", response_model=Page[OwnClip])
async def list_own_clips(
    context: RequestContext,
    user_id: CurrentUserId,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    return await fetch_own_clips(context, user_id, cursor, limit)


@router.post("/clips/{clip_id:uuid}/retry", response_model=OwnClip)
async def retry_clip(context: RequestContext, user_id: CurrentUserId, clip_id: UUID) -> Response:
    await service.retry_clip(context, user_id, clip_id)
    return await fetch_own_clip(context, user_id, clip_id)


@router.delete("/clips/{clip_id:uuid}", status_code=204)
async def delete_clip(context: RequestContext, user_id: CurrentUserId, clip_id: UUID) -> None:
    await service.delete_clip(context, user_id, clip_id)

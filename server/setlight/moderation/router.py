"""The routes that do not need a moderator's bearer token."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from fastapi.responses import FileResponse

from setlight.accounts.authentication import CurrentUserId
from setlight.core.context import RequestContext
from setlight.core.errors import NotFoundError
from setlight.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from setlight.core.schemas import Page
from setlight.media.responses import create_file_response
from setlight.media.urls import MediaVariant
from setlight.moderation import blocks, reports
from setlight.moderation.content import get_public_content
from setlight.moderation.media_links import MediaSignature, is_signature_valid
from setlight.moderation.models import ReportTargetType
from setlight.moderation.moderator_router import router as moderator_router
from setlight.moderation.schemas import BlockedAccount, ContentReference, ReportCreate

router = APIRouter(tags=["moderation"])
router.include_router(moderator_router)


@router.post("/reports", status_code=204)
async def create_report(
    context: RequestContext, user_id: CurrentUserId, body: ReportCreate
) -> None:
    """A DJ's `duplicate` report of an unclaimed page suggests merging it with their own."""
    await reports.create_report(context, user_id, body)


@router.get("/blocks", response_model=Page[BlockedAccount])
async def list_blocks(
    context: RequestContext,
    user_id: CurrentUserId,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    return await blocks.fetch_block_page(context, user_id, cursor, limit)


@router.post("/blocks", status_code=204)
async def block_owner(
    context: RequestContext, user_id: CurrentUserId, body: ContentReference
) -> None:
    """Block the account behind the content, and unfollow its DJ page and brands."""
    content = await get_public_content(context, body.target_type, body.target_id)
    await blocks.block_owner(context, user_id, content)


@router.delete("/blocks/{target_type}/{target_id:uuid}", status_code=204)
async def unblock_owner(
    context: RequestContext, user_id: CurrentUserId, target_type: ReportTargetType, target_id: UUID
) -> None:
    content = await get_public_content(context, target_type, target_id)
    await blocks.unblock_owner(context, user_id, content)


@router.delete("/blocks/{block_id:uuid}", status_code=204)
async def delete_block(context: RequestContext, user_id: CurrentUserId, block_id: UUID) -> None:
    await blocks.delete_block(context, user_id, block_id)


@router.get("/moderation/media/{media_id:uuid}/{variant}", include_in_schema=False)
async def get_signed_media_file(
    context: RequestContext,
    media_id: UUID,
    variant: MediaVariant,
    signature: Annotated[MediaSignature, Query()],
) -> FileResponse:
    if not await is_signature_valid(context, media_id, signature):
        raise NotFoundError("file")
    return await create_file_response(context.settings, media_id, variant, "no-store")

"""Routes for moderators. The router's dependency refuses everyone else."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from setlight.accounts.authentication import BearerToken, CurrentUserId, require_moderator
from setlight.claims import decisions
from setlight.core.context import RequestContext
from setlight.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from setlight.core.schemas import Page
from setlight.dj_merge import service as dj_merge
from setlight.moderation import queue, reviews, service
from setlight.moderation.content import Content, get_content
from setlight.moderation.models import ReportTargetType
from setlight.moderation.schemas import (
    ActionReason,
    ClaimEvidence,
    ClaimReview,
    ContentReview,
    DjMergeRequest,
    LoggedAction,
    QueueCounts,
    QueueItem,
    QueueKind,
)

_CONTENT_PATH = "/content/{target_type}/{target_id:uuid}"

router = APIRouter(prefix="/moderation", dependencies=[Depends(require_moderator)])


async def get_path_content(
    context: RequestContext, target_type: ReportTargetType, target_id: UUID
) -> Content:
    return await get_content(context, target_type, target_id)


PathContent = Annotated[Content, Depends(get_path_content)]


@router.get("/queue", response_model=Page[QueueItem])
async def list_queue_items(
    context: RequestContext,
    moderator_id: CurrentUserId,
    kind: QueueKind | None = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    return await queue.fetch_queue_page(context, moderator_id, kind, cursor, limit)


@router.get("/queue/counts", response_model=QueueCounts)
async def get_queue_counts(context: RequestContext) -> Response:
    return await queue.fetch_queue_counts(context)


@router.get("/actions", response_model=Page[LoggedAction])
async def list_moderation_actions(
    context: RequestContext, cursor: Cursor = None, limit: PageSize = DEFAULT_PAGE_SIZE
) -> Response:
    return await reviews.fetch_action_page(context, cursor, limit)


@router.get("/claims/{claim_id:uuid}", response_model=ClaimReview)
async def get_claim_review(
    context: RequestContext, moderator_id: CurrentUserId, claim_id: UUID
) -> Response:
    return await reviews.fetch_claim_review(context, moderator_id, claim_id)


@router.get("/claims/{claim_id:uuid}/evidence")
async def get_claim_evidence(
    context: RequestContext, response: Response, claim_id: UUID
) -> ClaimEvidence:
    """The image is a data URL, so it has no address and enters no image cache."""
    response.headers["Cache-Control"] = "no-store"
    return ClaimEvidence(data_url=await reviews.read_evidence_data_url(context, claim_id))


@router.post("/claims/{claim_id:uuid}/approve", status_code=204)
async def approve_claim(
    context: RequestContext, moderator_id: CurrentUserId, claim_id: UUID
) -> None:
    await decisions.approve_claim(context, moderator_id, claim_id)


@router.post("/claims/{claim_id:uuid}/reject", status_code=204)
async def reject_claim(
    context: RequestContext, moderator_id: CurrentUserId, claim_id: UUID, body: ActionReason
) -> None:
    await decisions.reject_claim(context, moderator_id, claim_id, body.reason)


@router.post("/djs/{dj_id:uuid}/revoke-claim", status_code=204)
async def revoke_claim(
    context: RequestContext, moderator_id: CurrentUserId, dj_id: UUID, body: ActionReason
) -> None:
    """Hides the owner's bio, photo, clips, tracks and mixes until they own the page again."""
    await decisions.revoke_claim(context, moderator_id, dj_id, body.reason)


@router.post("/djs/merge", status_code=204)
async def merge_djs(
    context: RequestContext, moderator_id: CurrentUserId, body: DjMergeRequest
) -> None:
    await dj_merge.merge_djs(context, moderator_id, body.kept_dj_id, body.merged_dj_id)


@router.post("/duplicates/{pair_id:uuid}/dismiss", status_code=204)
async def dismiss_duplicate(
    context: RequestContext, moderator_id: CurrentUserId, pair_id: UUID
) -> None:
    await service.dismiss_duplicate(context, moderator_id, pair_id)


@router.get(_CONTENT_PATH)
async def get_content_review(
    context: RequestContext, moderator_id: CurrentUserId, token: BearerToken, content: PathContent
) -> ContentReview:
    """The media addresses also show removed content. They last up to two hours."""
    return await reviews.fetch_content_review(context, moderator_id, token, content)


@router.post(f"{_CONTENT_PATH}/dismiss-reports", status_code=204)
async def dismiss_reports(
    context: RequestContext, moderator_id: CurrentUserId, content: PathContent
) -> None:
    await service.dismiss_reports(context, moderator_id, content)


@router.post(f"{_CONTENT_PATH}/remove", status_code=204)
async def remove_content(
    context: RequestContext, moderator_id: CurrentUserId, content: PathContent, body: ActionReason
) -> None:
    await service.remove_content(context, moderator_id, content, body.reason)


@router.post(f"{_CONTENT_PATH}/restore", status_code=204)
async def restore_content(
    context: RequestContext, moderator_id: CurrentUserId, content: PathContent, body: ActionReason
) -> None:
    await service.restore_content(context, moderator_id, content, body.reason)


@router.post("/accounts/{account_id:uuid}/suspend", status_code=204)
async def suspend_account(
    context: RequestContext, moderator_id: CurrentUserId, account_id: UUID, body: ActionReason
) -> None:
    await service.suspend_account(context, moderator_id, account_id, body.reason)


@router.post("/accounts/{account_id:uuid}/reinstate", status_code=204)
async def reinstate_account(
    context: RequestContext, moderator_id: CurrentUserId, account_id: UUID, body: ActionReason
) -> None:
    await service.reinstate_account(context, moderator_id, account_id, body.reason)

"""What a moderator reads: a claim, its evidence, reported content, a pair of pages, the log."""

import asyncio
from base64 import b64encode
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.orm import aliased

from setlight.accounts.models import User
from setlight.claims.listing import build_claim_detail
from setlight.claims.models import Claim, ClaimState
from setlight.core.context import Context
from setlight.core.errors import NotFoundError
from setlight.core.json_queries import (
    USER_ID,
    Expression,
    RawJsonResponse,
    aggregate_json_array,
    build_json_object,
    execute_query,
    fetch_json_object,
    serialize_json,
)
from setlight.core.pagination import decode_time_cursor, fetch_json_page, paginate_by_time
from setlight.djs.matching import build_dj_match
from setlight.djs.models import Dj
from setlight.events.models import Event, LineupSlot
from setlight.media.models import Media
from setlight.media.service import get_media_path
from setlight.media.urls import MediaVariant, build_media_url
from setlight.moderation.content import CONTENT, Content
from setlight.moderation.media_links import sign_media_path
from setlight.moderation.models import DuplicatePair, ModerationAction, Report
from setlight.moderation.schemas import ContentReview
from setlight.moderation.visibility import is_event_public, is_slot_confirmed

_LATEST_REPORT_COUNT = 20


def _select_account(user_id: Expression) -> Expression:
    account = build_json_object(
        id=User.id,
        displayName=User.display_name,
        email=User.email,
        isSuspended=User.suspended_at.is_not(None),
    )
    return select(account).where(User.id == user_id).scalar_subquery()


def _build_claim_review() -> Expression:
    other_claim = aliased(Claim)
    other_claim_count = select(func.count()).where(other_claim.id != Claim.id)
    return build_claim_detail(
        claimant=_select_account(Claim.user_id),
        isOwnClaim=Claim.user_id == USER_ID,
        hasEvidence=Claim.evidence_media_id.is_not(None),
        competingClaimCount=other_claim_count.where(
            other_claim.dj_id == Claim.dj_id, other_claim.state == ClaimState.PENDING
        ).scalar_subquery(),
        rejectedClaimCount=other_claim_count.where(
            other_claim.user_id == Claim.user_id,
            other_claim.state.in_([ClaimState.REJECTED, ClaimState.REVOKED]),
        ).scalar_subquery(),
    )


def _build_content_review() -> Expression:
    is_open_report = and_(Report.target_id == CONTENT.c.target_id, Report.resolved_at.is_(None))
    latest = (
        select(Report.id, Report.reason, Report.details, Report.created_at)
        .where(is_open_report)
        .order_by(Report.created_at.desc())
        .limit(_LATEST_REPORT_COUNT)
        .correlate(CONTENT)
        .subquery()
    ).c
    entry = build_json_object(
        id=latest.id, reason=latest.reason, details=latest.details, createdAt=latest.created_at
    )
    return build_json_object(
        targetType=CONTENT.c.target_type,
        targetId=CONTENT.c.target_id,
        name=CONTENT.c.name,
        text=CONTENT.c.text,
        imageUrl=build_media_url(CONTENT.c.image_media_id, MediaVariant.FULL),
        videoUrl=build_media_url(CONTENT.c.video_media_id, MediaVariant.VIDEO),
        isRemoved=CONTENT.c.is_removed,
        owner=_select_account(CONTENT.c.owner_id),
        reportCount=select(func.count()).where(is_open_report).scalar_subquery(),
        latestReports=select(
            aggregate_json_array(entry, latest.created_at.desc())
        ).scalar_subquery(),
    )


def _select_duplicate_dj(dj_id: Expression) -> Expression:
    event_count = select(func.count(Event.id.distinct())).where(
        LineupSlot.dj_id == Dj.id,
        is_slot_confirmed(),
        Event.id == LineupSlot.event_id,
        is_event_public(),
    )
    dj = build_dj_match(eventCount=event_count.scalar_subquery())
    return select(dj).where(Dj.id == dj_id).scalar_subquery()


CLAIM_REVIEW = _build_claim_review()
CONTENT_REVIEW = _build_content_review()
DUPLICATE_REVIEW = build_json_object(
    id=DuplicatePair.id,
    basis=DuplicatePair.basis,
    firstDj=_select_duplicate_dj(DuplicatePair.first_dj_id),
    secondDj=_select_duplicate_dj(DuplicatePair.second_dj_id),
)

_ACTION_PAGE = paginate_by_time(
    select(ModerationAction),
    build_json_object(
        id=ModerationAction.id,
        kind=ModerationAction.kind,
        moderatorName=select(User.display_name)
        .where(User.id == ModerationAction.moderator_id)
        .scalar_subquery(),
        targetType=ModerationAction.target_type,
        targetId=ModerationAction.target_id,
        targetName=ModerationAction.target_name,
        account=_select_account(ModerationAction.account_id),
        reason=ModerationAction.reason,
        createdAt=ModerationAction.created_at,
        isUndone=ModerationAction.undone_at.is_not(None),
    ),
    ModerationAction.created_at,
    ModerationAction.id,
    descending=True,
)


async def fetch_claim_review(
    context: Context, moderator_id: UUID, claim_id: UUID
) -> RawJsonResponse:
    statement = select(serialize_json(CLAIM_REVIEW)).where(Claim.id == claim_id)
    return await fetch_json_object(context, statement, "claim", user_id=moderator_id)


async def read_evidence_data_url(context: Context, claim_id: UUID) -> str:
    media = await context.session.scalar(
        select(Media).join(Claim, Claim.evidence_media_id == Media.id).where(Claim.id == claim_id)
    )
    if media is None:
        raise NotFoundError("evidence")
    path = get_media_path(context.settings, media, MediaVariant.FULL)
    return f"data:image/jpeg;base64,{b64encode(await asyncio.to_thread(path.read_bytes)).decode()}"


async def fetch_content_review(
    context: Context, moderator_id: UUID, session_token: str, content: Content
) -> ContentReview:
    """Unlike the queue's, these media addresses are signed, so they also show removed content."""
    statement = select(
        serialize_json(CONTENT_REVIEW), CONTENT.c.image_media_id, CONTENT.c.video_media_id
    ).where(CONTENT.c.target_type == content.target_type, CONTENT.c.target_id == content.target_id)
    row = (await execute_query(context, statement)).first()
    if row is None:
        raise NotFoundError(content.target_type)
    review_json, image_media_id, video_media_id = row

    def sign_url(media_id: UUID | None, variant: MediaVariant) -> str | None:
        if media_id is None:
            return None
        path = sign_media_path(context.now, moderator_id, session_token, media_id, variant)
        return context.settings.public_base_url + path

    review = ContentReview.model_validate_json(review_json)
    review.image_url = sign_url(image_media_id, MediaVariant.FULL)
    review.video_url = sign_url(video_media_id, MediaVariant.VIDEO)
    return review


async def fetch_action_page(context: Context, cursor: str | None, limit: int) -> RawJsonResponse:
    parameters = decode_time_cursor(cursor, descending=True)
    return await fetch_json_page(context, _ACTION_PAGE, limit, **parameters)

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from setlight.claims.schemas import ClaimDetail
from setlight.core.schemas import ApiModel
from setlight.djs.matching import DjMatch
from setlight.moderation.models import ActionKind, DuplicateBasis, ReportReason, ReportTargetType


class ContentReference(ApiModel):
    target_type: ReportTargetType
    target_id: UUID


class ReportCreate(ContentReference):
    reason: ReportReason
    details: str = Field(default="", max_length=500)


class BlockedAccount(ApiModel):
    """Names the content through which the account was blocked. `id` identifies the block."""

    id: UUID
    target_type: ReportTargetType
    target_name: str
    created_at: datetime


class ActionReason(ApiModel):
    reason: str = Field(min_length=1, max_length=500)


class DjMergeRequest(ApiModel):
    kept_dj_id: UUID
    merged_dj_id: UUID


class ModeratedAccount(ApiModel):
    id: UUID
    display_name: str
    email: str | None
    is_suspended: bool


class ClaimReview(ClaimDetail):
    claimant: ModeratedAccount
    is_own_claim: bool
    has_evidence: bool
    competing_claim_count: int
    rejected_claim_count: int


class ClaimEvidence(ApiModel):
    data_url: str


class ReportEntry(ApiModel):
    id: UUID
    reason: ReportReason
    details: str
    created_at: datetime


class ContentReview(ContentReference):
    name: str
    text: str
    image_url: str | None
    video_url: str | None
    is_removed: bool
    owner: ModeratedAccount | None
    report_count: int
    latest_reports: list[ReportEntry]


class DuplicateDj(DjMatch):
    event_count: int


class DuplicateReview(ApiModel):
    id: UUID
    basis: DuplicateBasis
    first_dj: DuplicateDj
    second_dj: DuplicateDj


class QueueKind(StrEnum):
    CLAIM = "claim"
    REPORT = "report"
    DUPLICATE = "duplicate"


class QueueItem(ApiModel):
    """Exactly one of `claim`, `report` and `duplicate` is set."""

    id: UUID
    created_at: datetime
    claim: ClaimReview | None
    report: ContentReview | None
    duplicate: DuplicateReview | None


class QueueCounts(ApiModel):
    claim: int
    report: int
    duplicate: int


class LoggedAction(ApiModel):
    id: UUID
    kind: ActionKind
    moderator_name: str | None
    target_type: ReportTargetType | None
    target_id: UUID | None
    target_name: str | None
    account: ModeratedAccount | None
    reason: str | None
    created_at: datetime
    is_undone: bool

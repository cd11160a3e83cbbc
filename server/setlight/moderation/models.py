from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from setlight.core.database import Base, PrimaryKey, define_foreign_key


class ReportTargetType(StrEnum):
    CLIP = "clip"
    DJ = "dj"
    EVENT = "event"
    BRAND = "brand"


class ReportReason(StrEnum):
    SPAM = "spam"
    ABUSE = "abuse"
    EXPLICIT = "explicit"
    IMPERSONATION = "impersonation"
    COPYRIGHT = "copyright"
    INCORRECT = "incorrect"
    DUPLICATE = "duplicate"
    OTHER = "other"


class ActionKind(StrEnum):
    APPROVE_CLAIM = "approve_claim"
    REJECT_CLAIM = "reject_claim"
    REVOKE_CLAIM = "revoke_claim"
    DISMISS_REPORTS = "dismiss_reports"
    REMOVE_CONTENT = "remove_content"
    RESTORE_CONTENT = "restore_content"
    SUSPEND_ACCOUNT = "suspend_account"
    REINSTATE_ACCOUNT = "reinstate_account"
    MERGE_DJS = "merge_djs"
    DISMISS_DUPLICATE = "dismiss_duplicate"


class DuplicateBasis(StrEnum):
    SAME_NAME = "same_name"
    SIMILAR_NAME = "similar_name"
    SAME_EVENT = "same_event"
    FLAGGED_BY_OWNER = "flagged_by_owner"


class Report(Base):
    __tablename__ = "report"
    __table_args__ = (
        Index(
            "uq_report_open",
            "target_id",
            "target_type",
            "user_id",
            unique=True,
            postgresql_where=text("resolved_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID | None] = define_foreign_key("app_user", "SET NULL")
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    reason: Mapped[ReportReason]
    details: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]


class Block(Base):
    """Hides the DJ page, clips, brands and events of `blocked_user_id` from `user_id`'s lists."""

    __tablename__ = "block"

    user_id: Mapped[UUID] = define_foreign_key("app_user", "CASCADE", index=False, primary_key=True)
    blocked_user_id: Mapped[UUID] = define_foreign_key("app_user", "CASCADE", primary_key=True)
    # The API shows these three in place of the blocked account, which stays anonymous.
    public_id: Mapped[UUID] = mapped_column(default=uuid4)
    target_type: Mapped[ReportTargetType] = mapped_column(default=ReportTargetType.DJ)
    target_name: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime]


class ModerationAction(Base):
    """One log entry. It outlives its target, and keeps nothing about a deleted account."""

    __tablename__ = "moderation_action"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[PrimaryKey]
    moderator_id: Mapped[UUID | None] = define_foreign_key("app_user", "SET NULL")
    kind: Mapped[ActionKind]
    # NULL for an action on an account.
    target_type: Mapped[ReportTargetType | None]
    target_id: Mapped[UUID | None] = mapped_column(index=True)
    target_name: Mapped[str | None]
    # The claimant, the content's owner or the suspended account.
    account_id: Mapped[UUID | None] = define_foreign_key("app_user", "SET NULL")
    reason: Mapped[str | None]
    created_at: Mapped[datetime]
    undone_at: Mapped[datetime | None]


class DuplicatePair(Base):
    """Two pages that may be one DJ. A dismissed pair is kept, so it is not suggested again."""

    __tablename__ = "duplicate_pair"
    __table_args__ = (
        UniqueConstraint("first_dj_id", "second_dj_id"),
        CheckConstraint("first_dj_id < second_dj_id", name="order"),
        Index(
            "ix_duplicate_pair_open", "created_at", postgresql_where=text("dismissed_at IS NULL")
        ),
    )

    id: Mapped[PrimaryKey]
    first_dj_id: Mapped[UUID] = define_foreign_key("dj", "CASCADE", index=False)
    second_dj_id: Mapped[UUID] = define_foreign_key("dj", "CASCADE")
    basis: Mapped[DuplicateBasis]
    created_at: Mapped[datetime]
    dismissed_at: Mapped[datetime | None]


class DuplicateCheck(Base):
    """Marks a page that has been compared with its candidates."""

    __tablename__ = "duplicate_check"

    dj_id: Mapped[UUID] = define_foreign_key("dj", "CASCADE", index=False, primary_key=True)

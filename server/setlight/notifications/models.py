from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from setlight.core.database import Base, PrimaryKey, define_foreign_key
from setlight.core.tokens import generate_token


class NotificationKind(StrEnum):
    NEW_EVENT = "new_event"
    EVENT_CANCELLED = "event_cancelled"
    EVENT_REINSTATED = "event_reinstated"
    EVENT_MOVED = "event_moved"
    SET_TIMES_CHANGED = "set_times_changed"
    SLOT_ADDED = "slot_added"
    SLOT_REQUESTED = "slot_requested"
    SLOT_CONFIRMED = "slot_confirmed"
    SLOT_REJECTED = "slot_rejected"
    SLOT_DECLINED = "slot_declined"
    CLAIM_APPROVED = "claim_approved"
    CLAIM_REJECTED = "claim_rejected"
    CLIP_LIVE = "clip_live"
    CLIP_FAILED = "clip_failed"


class Notification(Base):
    __tablename__ = "notification"
    __table_args__ = (
        UniqueConstraint("user_id", "cause_key"),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notification_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index("ix_notification_digest", "user_id", postgresql_where=text("is_digest_pending")),
        Index("ix_notification_created_at", "created_at"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = define_foreign_key("app_user", "CASCADE", index=False)
    # Names what happened. A user gets one notification per key.
    cause_key: Mapped[str]
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    # A list of `TextSegment`.
    segments: Mapped[list[dict[str, Any]]]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
    is_digest_pending: Mapped[bool]

    # Without foreign keys, because a notification outlives a deleted or merged subject.
    event_id: Mapped[UUID | None]
    dj_id: Mapped[UUID | None]
    brand_id: Mapped[UUID | None]
    claim_id: Mapped[UUID | None]


class NotificationPreferences(Base):
    """A user without a row has every switch on."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[UUID] = define_foreign_key("app_user", "CASCADE", index=False, primary_key=True)
    new_events: Mapped[bool] = mapped_column(default=True)
    saved_event_changes: Mapped[bool] = mapped_column(default=True)
    lineup_changes: Mapped[bool] = mapped_column(default=True)
    claim_results: Mapped[bool] = mapped_column(default=True)
    clip_results: Mapped[bool] = mapped_column(default=True)
    update_emails: Mapped[bool] = mapped_column(default=True)
    digest_emails: Mapped[bool] = mapped_column(default=True)
    # Not hashed, because every email repeats it. It can only turn emails off.
    unsubscribe_token: Mapped[str] = mapped_column(unique=True, default=generate_token)

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from setlight.core.database import Base, PrimaryKey, define_foreign_key


class ClipStatus(StrEnum):
    PROCESSING = "processing"
    LIVE = "live"
    FAILED = "failed"
    REMOVED = "removed"


class Clip(Base):
    __tablename__ = "clip"
    __table_args__ = (
        CheckConstraint("duration_sec BETWEEN 0 AND 60", name="duration"),
        CheckConstraint("char_length(caption) <= 200", name="caption_length"),
        Index(None, "dj_id", "posted_at", "id"),
        Index("ix_clip_live", "dj_id", "posted_at", "id", postgresql_where=text("status = 'live'")),
    )

    id: Mapped[PrimaryKey]
    dj_id: Mapped[UUID] = define_foreign_key("dj", "CASCADE", index=False)
    event_id: Mapped[UUID | None] = define_foreign_key("event", "SET NULL")
    media_id: Mapped[UUID] = define_foreign_key("media", "CASCADE", unique=True)
    duration_sec: Mapped[int]
    caption: Mapped[str] = mapped_column(default="")
    status: Mapped[ClipStatus]
    failure_reason: Mapped[str | None]
    posted_at: Mapped[datetime]

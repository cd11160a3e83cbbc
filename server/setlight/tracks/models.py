from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped

from setlight.core.database import Base, PrimaryKey, define_foreign_key


class TrackStatus(StrEnum):
    PROCESSING = "processing"
    LIVE = "live"
    FAILED = "failed"


class Track(Base):
    __tablename__ = "track"

    id: Mapped[PrimaryKey]
    dj_id: Mapped[UUID] = define_foreign_key("dj", "CASCADE")
    media_id: Mapped[UUID] = define_foreign_key("media", "CASCADE", unique=True)
    title: Mapped[str]
    duration_sec: Mapped[int]
    status: Mapped[TrackStatus]
    added_at: Mapped[datetime]

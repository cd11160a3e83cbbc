from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from setlight.core.database import Base, PrimaryKey, define_foreign_key


class MediaKind(StrEnum):
    FLYER = "flyer"
    PHOTO = "photo"
    LOGO = "logo"
    CLIP = "clip"
    TRACK = "track"
    EVIDENCE = "evidence"


class Media(Base):
    __tablename__ = "media"

    id: Mapped[PrimaryKey]
    # A published event's flyer outlives its uploader's account.
    owner_id: Mapped[UUID | None] = define_foreign_key("app_user", "SET NULL")
    kind: Mapped[MediaKind]
    # Set for clips and tracks.
    duration_sec: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(index=True)

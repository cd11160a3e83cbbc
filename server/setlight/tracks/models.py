from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped

from setlight.core.database import Base, PrimaryKey, define_foreign_key


class Track(Base):
    """A titled excerpt. The full track is discarded during the upload."""

    __tablename__ = "track"

    id: Mapped[PrimaryKey]
    dj_id: Mapped[UUID] = define_foreign_key("dj", "CASCADE")
    media_id: Mapped[UUID] = define_foreign_key("media", "CASCADE", unique=True)
    title: Mapped[str]
    duration_sec: Mapped[int]
    added_at: Mapped[datetime]

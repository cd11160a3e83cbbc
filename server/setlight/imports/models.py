from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped

from setlight.core.database import Base, PrimaryKey, define_foreign_key


class SourceState(StrEnum):
    OK = "ok"
    FAILING = "failing"


class LinkedSource(Base):
    __tablename__ = "linked_source"

    id: Mapped[PrimaryKey]
    dj_id: Mapped[UUID] = define_foreign_key("dj", "CASCADE")
    url: Mapped[str]
    last_sync_at: Mapped[datetime | None]
    state: Mapped[SourceState]

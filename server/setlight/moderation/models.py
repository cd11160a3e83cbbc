from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped

from setlight.core.database import Base, PrimaryKey, define_foreign_key


class ReportTargetType(StrEnum):
    CLIP = "clip"
    DJ = "dj"
    EVENT = "event"
    BRAND = "brand"


class Report(Base):
    __tablename__ = "report"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID | None] = define_foreign_key("app_user", "SET NULL")
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    reason: Mapped[str]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]


class Block(Base):
    """Hides the DJ page, clips, brands and events of `blocked_user_id` from `user_id`'s lists."""

    __tablename__ = "block"

    user_id: Mapped[UUID] = define_foreign_key("app_user", "CASCADE", index=False, primary_key=True)
    blocked_user_id: Mapped[UUID] = define_foreign_key("app_user", "CASCADE", primary_key=True)
    created_at: Mapped[datetime]

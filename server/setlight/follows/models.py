from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from setlight.core.database import Base, define_foreign_key


class Follow:
    """Triggers on INSERT and DELETE keep the target's `follower_count` exact. Never UPDATE."""

    user_id: Mapped[UUID] = define_foreign_key(
        "app_user", "CASCADE", index=False, primary_key=True, sort_order=-1
    )
    created_at: Mapped[datetime]


class DjFollow(Follow, Base):
    __tablename__ = "dj_follow"
    __table_args__ = (Index(None, "target_id", "user_id"),)

    target_id: Mapped[UUID] = define_foreign_key("dj", "CASCADE", index=False, primary_key=True)


class BrandFollow(Follow, Base):
    __tablename__ = "brand_follow"
    __table_args__ = (Index(None, "target_id", "user_id"),)

    target_id: Mapped[UUID] = define_foreign_key("brand", "CASCADE", index=False, primary_key=True)

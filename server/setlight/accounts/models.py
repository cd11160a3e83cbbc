from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from setlight.core.database import Base, PrimaryKey, define_foreign_key


class Role(StrEnum):
    FAN = "fan"
    DJ = "dj"
    PROMOTER = "promoter"
    MODERATOR = "moderator"


class User(Base):
    __tablename__ = "app_user"

    id: Mapped[PrimaryKey]
    # Lowercase and verified. An Apple account may have none.
    email: Mapped[str | None] = mapped_column(unique=True)
    apple_subject: Mapped[str | None] = mapped_column(unique=True)
    apple_refresh_token: Mapped[str | None]
    display_name: Mapped[str]
    home_city_id: Mapped[UUID | None] = define_foreign_key("city", "RESTRICT", index=False)
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    roles: Mapped[list[str]] = mapped_column(default=lambda: [Role.FAN])
    genre_ids: Mapped[list[UUID]] = mapped_column(default=list)
    created_at: Mapped[datetime]
    terms_accepted_at: Mapped[datetime]
    onboarded_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]


class UserSession(Base):
    __tablename__ = "user_session"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = define_foreign_key("app_user", "CASCADE")
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SignInRequest(Base):
    """One emailed link and typed code."""

    __tablename__ = "sign_in_request"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column(index=True)

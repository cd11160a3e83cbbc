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


class VerificationPurpose(StrEnum):
    SIGN_IN = "sign_in"
    ACCOUNT_DELETION = "account_deletion"


class User(Base):
    __tablename__ = "app_user"

    id: Mapped[PrimaryKey]
    # Lowercase and verified. An Apple account may have none.
    email: Mapped[str | None] = mapped_column(unique=True)
    apple_subject: Mapped[str | None] = mapped_column(unique=True)
    # Account deletion revokes this token, which is bound to `apple_client_id`.
    apple_refresh_token: Mapped[str | None]
    apple_client_id: Mapped[str | None]
    # The secret in the URL of the calendar feed, which is off while this is NULL.
    calendar_token: Mapped[str | None] = mapped_column(unique=True)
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


class EmailVerification(Base):
    """One emailed link and typed code."""

    __tablename__ = "email_verification"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(index=True)
    purpose: Mapped[VerificationPurpose]
    token_hash: Mapped[str] = mapped_column(unique=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class UsedAppleNonce(Base):
    """Prevents the replay of an identity token."""

    __tablename__ = "used_apple_nonce"

    nonce_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from setlight.core.database import Base, PrimaryKey, define_foreign_key


class ClaimMethod(StrEnum):
    CODE = "code"
    EVIDENCE = "evidence"
    # The owner created the page. Such a claim is stored only to record its revocation.
    CREATED = "created"


class ClaimState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    REVOKED = "revoked"


class Claim(Base):
    __tablename__ = "claim"
    __table_args__ = (
        Index(
            "uq_claim_approved", "dj_id", unique=True, postgresql_where=text("state = 'approved'")
        ),
        Index(
            "uq_claim_pending",
            "dj_id",
            "user_id",
            unique=True,
            postgresql_where=text("state = 'pending'"),
        ),
        Index(
            "ix_claim_evidence_age",
            "decided_at",
            postgresql_where=text("evidence_media_id IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    dj_id: Mapped[UUID] = define_foreign_key("dj", "CASCADE")
    user_id: Mapped[UUID] = define_foreign_key("app_user", "CASCADE")
    method: Mapped[ClaimMethod]
    code: Mapped[str | None]
    # The page on which `code` is posted.
    evidence_url: Mapped[str | None]
    evidence_media_id: Mapped[UUID | None] = define_foreign_key("media", "SET NULL")
    note: Mapped[str] = mapped_column(default="")
    state: Mapped[ClaimState]
    decision_reason: Mapped[str | None]
    created_at: Mapped[datetime]
    decided_at: Mapped[datetime | None]


class ClaimCode(Base):
    """The code issued to one user for one page. It never changes, so a posted code stays valid."""

    __tablename__ = "claim_code"

    user_id: Mapped[UUID] = define_foreign_key("app_user", "CASCADE", index=False, primary_key=True)
    dj_id: Mapped[UUID] = define_foreign_key("dj", "CASCADE", primary_key=True)
    code: Mapped[str]


class WithheldContent(Base):
    """What `user_id` had posted on `dj_id` when a moderator revoked their ownership."""

    __tablename__ = "withheld_content"

    # A removed page that exists only to hold the content, so that no read needs a filter for it.
    archive_dj_id: Mapped[UUID] = define_foreign_key("dj", "CASCADE", index=False, primary_key=True)
    dj_id: Mapped[UUID] = define_foreign_key("dj", "CASCADE")
    user_id: Mapped[UUID] = define_foreign_key("app_user", "CASCADE")

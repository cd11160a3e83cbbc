from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped

from setlight.core.database import Base, PrimaryKey, define_foreign_key


class ClaimMethod(StrEnum):
    CODE = "code"
    EVIDENCE = "evidence"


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
    )

    id: Mapped[PrimaryKey]
    dj_id: Mapped[UUID] = define_foreign_key("dj", "CASCADE")
    user_id: Mapped[UUID] = define_foreign_key("app_user", "CASCADE")
    method: Mapped[ClaimMethod]
    code: Mapped[str | None]
    # The page on which `code` is posted.
    evidence_url: Mapped[str | None]
    evidence_media_id: Mapped[UUID | None] = define_foreign_key("media", "SET NULL")
    state: Mapped[ClaimState]
    decision_reason: Mapped[str | None]
    created_at: Mapped[datetime]
    decided_at: Mapped[datetime | None]

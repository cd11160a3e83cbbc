from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from pydantic import Field

from setlight.claims.models import ClaimMethod, ClaimState
from setlight.core.schemas import ApiModel, HttpsUrl
from setlight.djs.summary import DjSummary


class ClaimCodeRequest(ApiModel):
    dj_id: UUID


class IssuedClaimCode(ApiModel):
    code: str


class ClaimCreate(ApiModel):
    """The `code` method needs `evidenceUrl`, and the `evidence` method `evidenceMediaId`."""

    id: UUID = Field(default_factory=uuid4)
    dj_id: UUID
    method: Literal[ClaimMethod.CODE, ClaimMethod.EVIDENCE]
    evidence_url: HttpsUrl | None = None
    evidence_media_id: UUID | None = None
    note: str = Field(default="", max_length=500)


class ClaimDetail(ApiModel):
    id: UUID
    dj: DjSummary
    method: ClaimMethod
    code: str | None
    evidence_url: str | None
    note: str
    state: ClaimState
    decision_reason: str | None
    created_at: datetime
    decided_at: datetime | None

"""A user's own claims."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select

from setlight.claims.models import Claim
from setlight.core.context import Context
from setlight.core.json_queries import (
    USER_ID,
    Expression,
    RawJsonResponse,
    build_json_object,
    fetch_json_object,
    serialize_json,
)
from setlight.core.pagination import decode_time_cursor, fetch_json_page, paginate_by_time
from setlight.djs.models import Dj
from setlight.djs.summary import build_dj_summary


def build_claim_detail(**extra_fields: Expression) -> ColumnElement[Any]:
    """Build the JSON of `ClaimDetail` for `Claim`."""
    return build_json_object(
        id=Claim.id,
        dj=select(build_dj_summary()).where(Dj.id == Claim.dj_id).scalar_subquery(),
        method=Claim.method,
        code=Claim.code,
        evidenceUrl=Claim.evidence_url,
        note=Claim.note,
        state=Claim.state,
        decisionReason=Claim.decision_reason,
        createdAt=Claim.created_at,
        decidedAt=Claim.decided_at,
        **extra_fields,
    )


_OWN_CLAIMS = select(serialize_json(build_claim_detail())).where(Claim.user_id == USER_ID)
_OWN_CLAIM_PAGE = paginate_by_time(
    _OWN_CLAIMS, build_claim_detail(), Claim.created_at, Claim.id, descending=True
)


async def fetch_own_claim(context: Context, user_id: UUID, claim_id: UUID) -> RawJsonResponse:
    statement = _OWN_CLAIMS.where(Claim.id == claim_id)
    return await fetch_json_object(context, statement, "claim", user_id=user_id)


async def fetch_own_claim_page(
    context: Context, user_id: UUID, cursor: str | None, limit: int
) -> RawJsonResponse:
    parameters = decode_time_cursor(cursor, descending=True)
    return await fetch_json_page(context, _OWN_CLAIM_PAGE, limit, user_id=user_id, **parameters)

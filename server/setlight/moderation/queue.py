"""The review queue: pending claims, then reports by target, then duplicates, oldest first."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Integer, and_, exists, func, literal_column, or_, select, tuple_, union_all
from sqlalchemy.orm import aliased

from setlight.claims.models import Claim, ClaimState
from setlight.core.context import Context
from setlight.core.json_queries import (
    Expression,
    RawJsonResponse,
    build_json_object,
    fetch_json_object,
    inline_text,
    serialize_json,
)
from setlight.core.pagination import ROW_LIMIT, decode_cursor, fetch_json_page
from setlight.core.schemas import Instant
from setlight.djs.models import Dj
from setlight.moderation.content import CONTENT
from setlight.moderation.models import DuplicatePair, Report
from setlight.moderation.reviews import CLAIM_REVIEW, CONTENT_REVIEW, DUPLICATE_REVIEW
from setlight.moderation.schemas import QueueKind
from setlight.moderation.visibility import is_dj_public

_SORT_KEY: TypeAdapter[tuple[int, Instant, UUID]] = TypeAdapter(
    tuple[Annotated[int, Field(ge=0, lt=len(QueueKind))], Instant, UUID]
)


def _get_rank(kind: QueueKind) -> Expression:
    return literal_column(str(list(QueueKind).index(kind)), Integer).label("rank")


_first_dj, _second_dj = aliased(Dj), aliased(Dj)

_ENTRIES_BY_KIND = {
    QueueKind.CLAIM: select(_get_rank(QueueKind.CLAIM), Claim.created_at, Claim.id).where(
        Claim.state == inline_text(ClaimState.PENDING)
    ),
    QueueKind.REPORT: select(
        _get_rank(QueueKind.REPORT), func.min(Report.created_at), Report.target_id
    )
    .where(Report.resolved_at.is_(None))
    .group_by(Report.target_id)
    # Reports have no foreign key to their target, which its owner may have deleted.
    .having(exists().where(CONTENT.c.target_id == Report.target_id)),
    QueueKind.DUPLICATE: select(
        _get_rank(QueueKind.DUPLICATE), DuplicatePair.created_at, DuplicatePair.id
    )
    .join(_first_dj, and_(_first_dj.id == DuplicatePair.first_dj_id, is_dj_public(_first_dj)))
    .join(_second_dj, and_(_second_dj.id == DuplicatePair.second_dj_id, is_dj_public(_second_dj)))
    .where(
        DuplicatePair.dismissed_at.is_(None),
        # Pages with two owners cannot be merged.
        or_(_first_dj.claimed_by.is_(None), _second_dj.claimed_by.is_(None)),
    ),
}
_entry = union_all(*_ENTRIES_BY_KIND.values()).subquery("entry").c

_ITEM = build_json_object(
    id=_entry.id,
    createdAt=_entry.created_at,
    claim=select(CLAIM_REVIEW)
    .where(_entry.rank == _get_rank(QueueKind.CLAIM), Claim.id == _entry.id)
    .scalar_subquery(),
    report=select(CONTENT_REVIEW)
    .where(_entry.rank == _get_rank(QueueKind.REPORT), CONTENT.c.target_id == _entry.id)
    .limit(1)
    .scalar_subquery(),
    duplicate=select(DUPLICATE_REVIEW)
    .where(_entry.rank == _get_rank(QueueKind.DUPLICATE), DuplicatePair.id == _entry.id)
    .scalar_subquery(),
)
_SORT_COLUMNS = (_entry.rank, _entry.created_at, _entry.id)
_QUEUE = select(serialize_json(_ITEM), *_SORT_COLUMNS).order_by(*_SORT_COLUMNS).limit(ROW_LIMIT)

_COUNTS = build_json_object(
    **{
        kind.value: select(func.count()).select_from(entries.subquery()).scalar_subquery()
        for kind, entries in _ENTRIES_BY_KIND.items()
    }
)


async def fetch_queue_page(
    context: Context, moderator_id: UUID, kind: QueueKind | None, cursor: str | None, limit: int
) -> RawJsonResponse:
    statement = _QUEUE
    if kind is not None:
        statement = statement.where(_entry.rank == _get_rank(kind))
    if cursor:
        statement = statement.where(tuple_(*_SORT_COLUMNS) > decode_cursor(cursor, _SORT_KEY))
    return await fetch_json_page(context, statement, limit, user_id=moderator_id)


async def fetch_queue_counts(context: Context) -> RawJsonResponse:
    return await fetch_json_object(context, select(serialize_json(_COUNTS)), "queue")

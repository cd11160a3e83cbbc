"""Keyset pagination. A cursor is the sort key of the last item, encoded as an opaque string."""

import json
from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Annotated, Any, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import DateTime, Integer, Select, Uuid, bindparam, tuple_

from setlight.core.context import Context
from setlight.core.errors import InvalidFieldError
from setlight.core.json_queries import (
    Expression,
    RawJsonResponse,
    ReadQuery,
    fetch_rows,
    serialize_json,
)
from setlight.core.schemas import Instant

KeyT = TypeVar("KeyT")

DEFAULT_PAGE_SIZE = 30
MIN_TIME = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIME = datetime(2101, 1, 1, tzinfo=UTC)

Cursor = Annotated[str | None, Query(max_length=300)]
PageSize = Annotated[int, Query(ge=1, le=100)]

ROW_LIMIT = bindparam("row_limit", type_=Integer)
TIME_CURSOR = tuple_(
    bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid)
)

_TIME_KEY = TypeAdapter(tuple[Instant, UUID])


def encode_cursor(sort_key: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(sort_key, fallback=str)).decode()


def decode_cursor(cursor: str, key_type: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldError("cursor", "This list has changed. Refresh it.") from None


def decode_time_cursor(
    cursor: str | None, *, descending: bool = False, first_time: datetime | None = None
) -> dict[str, object]:
    """Return the parameters of `TIME_CURSOR`; without `cursor`, a key before the first row.

    PostgreSQL starts its index scan at this key and ignores other bounds on the same column, so
    an ascending list that excludes history passes its lower bound as `first_time`.
    """
    first_key = (first_time or (MAX_TIME if descending else MIN_TIME), UUID(int=0))
    time, row_id = decode_cursor(cursor, _TIME_KEY) if cursor else first_key
    return {"cursor_time": time, "cursor_id": row_id}


def paginate_by_time(
    source: Select[*tuple[Any, ...]],
    item: Expression,
    time: Expression,
    row_id: Expression,
    *,
    descending: bool = False,
) -> Select[*tuple[Any, ...]]:
    """Turn the rows of `source` into a statement for `fetch_json_page`, sorted by `time`."""
    sort_key = tuple_(time, row_id)
    return (
        source.with_only_columns(serialize_json(item), time, row_id, maintain_column_froms=True)
        .where(sort_key < TIME_CURSOR if descending else sort_key > TIME_CURSOR)
        .order_by(*((time.desc(), row_id.desc()) if descending else (time, row_id)))
        .limit(ROW_LIMIT)
    )


async def fetch_json_page(
    context: Context, query: ReadQuery, limit: int, /, **parameters: object
) -> RawJsonResponse:
    """Respond with a `Page`.

    `query` ends with `.limit(ROW_LIMIT)` and selects each item's JSON text, then its sort key.
    A query without sort key columns yields a single page.
    """
    rows = await fetch_rows(context, query, row_limit=limit + 1, **parameters)
    sort_key = rows[limit - 1][1:] if len(rows) > limit else None
    next_cursor = encode_cursor(sort_key) if sort_key else None
    items = ",".join(row[0] for row in rows[:limit])
    return RawJsonResponse(f'{{"items":[{items}],"nextCursor":{json.dumps(next_cursor)}}}')

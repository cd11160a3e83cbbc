"""Reads whose JSON is built by PostgreSQL and sent without parsing it in Python.

Their routes declare `response_model` for the OpenAPI file only; tests validate the bodies.
"""

from collections.abc import Sequence
from enum import StrEnum
from typing import Any

from fastapi import Response
from sqlalchemy import (
    ColumnElement,
    CursorResult,
    DateTime,
    Select,
    Text,
    Uuid,
    bindparam,
    cast,
    func,
    literal_column,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.sql.elements import SQLCoreOperations

from setlight.core.context import Context
from setlight.core.errors import NotFoundError
from setlight.core.prepared_queries import PreparedQuery

Expression = SQLCoreOperations[Any]
ReadQuery = Select[*tuple[Any, ...]] | PreparedQuery

# The first two are bound for every query. The caller passes `user_id`.
NOW = bindparam("now", type_=DateTime(timezone=True))
PUBLIC_BASE_URL = bindparam("public_base_url", type_=Text)
USER_ID = bindparam("user_id", type_=Uuid)


class RawJsonResponse(Response):
    media_type = "application/json"


def inline_text(constant: str | StrEnum) -> ColumnElement[str]:
    """Render a constant of the source code as an SQL literal. Never pass user input."""
    return literal_column(f"'{constant}'", Text)


def build_json_object(**fields: Expression) -> ColumnElement[Any]:
    return func.json_build_object(
        *(part for name, value in fields.items() for part in (inline_text(name), value))
    )


def aggregate_json_array(item: Expression, *order_by: Expression) -> ColumnElement[Any]:
    return func.coalesce(func.json_agg(aggregate_order_by(item, *order_by)), literal_column("'[]'"))


def serialize_json(value: Expression) -> ColumnElement[str]:
    return cast(value, Text)


async def execute_query(
    context: Context, statement: Select[*tuple[Any, ...]], **parameters: object
) -> CursorResult[*tuple[Any, ...]]:
    """Execute `statement` without the ORM's result processing."""
    await context.session.flush()
    connection = await context.session.connection()
    return await connection.execute(statement, _get_shared_parameters(context) | parameters)


async def fetch_rows(context: Context, query: ReadQuery, /, **parameters: object) -> Sequence[Any]:
    if isinstance(query, PreparedQuery):
        pool = context.resources.read_pool
        return await query.fetch_rows(pool, _get_shared_parameters(context) | parameters)
    return (await execute_query(context, query, **parameters)).all()


async def fetch_json_object(
    context: Context, query: ReadQuery, resource_name: str, /, **parameters: object
) -> RawJsonResponse:
    """Respond with the single value of `query`, or raise 404 for `resource_name`."""
    rows = await fetch_rows(context, query, **parameters)
    if not rows:
        raise NotFoundError(resource_name)
    return RawJsonResponse(rows[0][0])


def _get_shared_parameters(context: Context) -> dict[str, object]:
    return {"now": context.now, "public_base_url": context.settings.public_base_url}

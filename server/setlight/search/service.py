"""One search over DJs, upcoming events, genres and brands."""

import json
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    Text,
    bindparam,
    func,
    or_,
    select,
    union,
    update,
)
from sqlalchemy.orm import InstrumentedAttribute

from setlight.brands.models import Brand
from setlight.brands.summary import build_brand_summary
from setlight.core.context import Context
from setlight.core.errors import InvalidFieldError
from setlight.core.json_queries import (
    Expression,
    RawJsonResponse,
    build_json_object,
    execute_query,
    serialize_json,
)
from setlight.core.pagination import ROW_LIMIT
from setlight.core.text import normalize_name
from setlight.djs.models import Dj
from setlight.djs.summary import build_dj_summary
from setlight.events.card import build_event_card
from setlight.events.models import Event
from setlight.events.timeline import is_event_upcoming
from setlight.genres.models import Genre
from setlight.moderation.visibility import is_dj_public, is_event_listed, is_not_blocked
from setlight.search import patterns


@dataclass(frozen=True)
class _Group:
    id: InstrumentedAttribute[Any]
    names: InstrumentedAttribute[str]
    item: Expression
    conditions: list[ColumnElement[bool]]
    rank: list[Expression]
    pattern_prefix: str = ""

    def matches(self, pattern_name: str) -> ColumnElement[bool]:
        is_anchored = pattern_name in {"exact", "prefix"}
        name = self.pattern_prefix + pattern_name if is_anchored else pattern_name
        return self.names.like(bindparam(name, type_=Text))

    def select_ids(self, *conditions: ColumnElement[bool]) -> Select[Any]:
        return (
            select(self.id)
            .where(*self.conditions, *conditions)
            .order_by(*self.rank, self.id)
            .limit(ROW_LIMIT)
        )


_GROUPS = {
    "djs": _Group(
        id=Dj.id,
        names=Dj.search_text,
        item=build_dj_summary(),
        conditions=[is_dj_public(), is_not_blocked(Dj.claimed_by)],
        rank=[Dj.follower_count.desc()],
        pattern_prefix="line_",
    ),
    "events": _Group(
        id=Event.id,
        names=Event.search_name,
        item=build_event_card(),
        conditions=[
            ~Event.is_archived,
            is_event_listed(),
            is_event_upcoming(),
            is_not_blocked(Event.created_by),
        ],
        rank=[Event.starts_at],
    ),
    "genres": _Group(
        id=Genre.id,
        names=Genre.search_name,
        item=build_json_object(id=Genre.id, name=Genre.name, slug=Genre.slug),
        conditions=[],
        rank=[Genre.sort_index],
    ),
    "brands": _Group(
        id=Brand.id,
        names=Brand.search_name,
        item=build_brand_summary(),
        conditions=[Brand.removed_at.is_(None), is_not_blocked(Brand.owner_id)],
        rank=[Brand.follower_count.desc()],
    ),
}


def _select_matches(group: _Group) -> Select[Any]:
    """Exact matches, then prefixes, then substrings. Each tier reads at most one page."""
    is_exact, is_prefix = group.matches("exact"), group.matches("prefix")
    leading = union(group.select_ids(is_exact), group.select_ids(is_prefix)).cte()
    has_room = select(func.count()).select_from(leading).scalar_subquery() < ROW_LIMIT
    ids = union(select(leading), group.select_ids(has_room, group.matches("substring")))
    return (
        select(group.item)
        .where(group.id.in_(ids))
        .order_by(is_exact.desc(), is_prefix.desc(), *group.rank, group.id)
        .limit(ROW_LIMIT)
    )


def _select_typo_matches(group: _Group) -> Select[Any]:
    is_candidate = or_(*map(group.matches, ["prefix", "word_prefix", "substring"]))
    is_match = group.names.regexp_match(bindparam("regex", type_=Text))
    return group.select_ids(is_candidate, is_match).with_only_columns(group.item)


def _select_results(select_items: Callable[[_Group], Select[Any]]) -> Select[str]:
    arrays = {
        name: func.array(select_items(group).scalar_subquery()) for name, group in _GROUPS.items()
    }
    return select(serialize_json(build_json_object(**arrays)))


_SELECT_MATCHES = _select_results(_select_matches)
_SELECT_TYPO_MATCHES = _select_results(_select_typo_matches)


async def search_catalog(context: Context, user_id: UUID, text: str, limit: int) -> RawJsonResponse:
    """Return at most `limit` items per group. Typos are considered only when nothing matches."""

    async def fetch_results(statement: Select[str], parameters: dict[str, str]) -> str:
        result = await execute_query(
            context, statement, user_id=user_id, row_limit=limit, **parameters
        )
        return str(result.scalar_one())

    query = normalize_name(text)
    if len(query) < patterns.MIN_QUERY_LENGTH:
        raise InvalidFieldError("q", f"Type at least {patterns.MIN_QUERY_LENGTH} characters.")
    body = await fetch_results(_SELECT_MATCHES, patterns.build_match_patterns(query))
    if len(query) >= patterns.MIN_TYPO_QUERY_LENGTH and not any(json.loads(body).values()):
        body = await fetch_results(_SELECT_TYPO_MATCHES, patterns.build_typo_patterns(query))
    return RawJsonResponse(body)


async def archive_ended_events(context: Context) -> None:
    await context.session.execute(
        update(Event)
        .where(~Event.is_archived, Event.starts_at < context.now, Event.ends_at <= context.now)
        .values(is_archived=True)
    )

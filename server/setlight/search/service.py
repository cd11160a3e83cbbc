"""One search over DJs, upcoming events, genres and brands."""

import json
from collections.abc import Callable, Iterable, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select, update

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
from setlight.core.text import normalize_name
from setlight.djs.models import Dj
from setlight.djs.summary import build_dj_summary
from setlight.events.card import build_event_card
from setlight.events.models import Event
from setlight.events.timeline import is_event_upcoming
from setlight.genres.models import Genre
from setlight.moderation.visibility import is_dj_public, is_event_listed, is_not_blocked
from setlight.search import patterns
from setlight.search.name_search import NameSearch

_SEARCHES = {
    "djs": NameSearch(
        id=Dj.id,
        names=Dj.search_text,
        conditions=[is_dj_public(), is_not_blocked(Dj.claimed_by)],
        rank=[Dj.follower_count.desc()],
        has_one_name_per_line=True,
    ),
    "events": NameSearch(
        id=Event.id,
        names=Event.search_name,
        conditions=[
            ~Event.is_archived,
            is_event_listed(),
            is_event_upcoming(),
            is_not_blocked(Event.created_by),
        ],
        rank=[Event.starts_at],
    ),
    "genres": NameSearch(
        id=Genre.id, names=Genre.search_name, conditions=[], rank=[Genre.sort_index]
    ),
    "brands": NameSearch(
        id=Brand.id,
        names=Brand.search_name,
        conditions=[Brand.removed_at.is_(None), is_not_blocked(Brand.owner_id)],
        rank=[Brand.follower_count.desc()],
    ),
}
_ITEMS = {
    "djs": build_dj_summary(),
    "events": build_event_card(),
    "genres": build_json_object(id=Genre.id, name=Genre.name, slug=Genre.slug),
    "brands": build_brand_summary(),
}


def _select_results(
    select_items: Callable[[NameSearch, Expression], Select[Any]], groups: Iterable[str]
) -> Select[str]:
    arrays = {
        group: func.array(select_items(_SEARCHES[group], _ITEMS[group]).scalar_subquery())
        for group in groups
    }
    return select(serialize_json(build_json_object(**arrays)))


_SELECT_MATCHES = _select_results(NameSearch.select_matches, _SEARCHES)
_SELECT_TYPO_MATCHES = _select_results(NameSearch.select_typo_matches, _SEARCHES)
_SELECT_DJ_TYPO_MATCHES = _select_results(NameSearch.select_typo_matches, ["djs"])


async def search_catalog(context: Context, user_id: UUID, text: str, limit: int) -> RawJsonResponse:
    """Return at most `limit` items per group.

    One typo is allowed for DJs if no DJ matches, and for every group if nothing matches.
    """

    async def fetch_results(statement: Select[str], parameters: Mapping[str, object]) -> str:
        result = await execute_query(
            context, statement, user_id=user_id, row_limit=limit, **parameters
        )
        return str(result.scalar_one())

    query = normalize_name(text)
    if len(query) < patterns.MIN_QUERY_LENGTH:
        raise InvalidFieldError("q", f"Type at least {patterns.MIN_QUERY_LENGTH} characters.")
    body = await fetch_results(_SELECT_MATCHES, patterns.build_match_patterns(query))
    matches = json.loads(body)
    if matches["djs"] or len(query) < patterns.MIN_TYPO_QUERY_LENGTH:
        return RawJsonResponse(body)
    statement = _SELECT_DJ_TYPO_MATCHES if any(matches.values()) else _SELECT_TYPO_MATCHES
    typo_body = await fetch_results(statement, patterns.build_typo_patterns(query))
    return RawJsonResponse(json.dumps(matches | json.loads(typo_body)))


async def archive_ended_events(context: Context) -> None:
    await context.session.execute(
        update(Event)
        .where(~Event.is_archived, Event.starts_at < context.now, Event.ends_at <= context.now)
        .values(is_archived=True)
    )

"""The reads of the app's DJ pickers."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, select

from setlight.core.context import Context
from setlight.core.json_queries import (
    RawJsonResponse,
    execute_query,
    fetch_json_object,
    serialize_json,
)
from setlight.core.text import normalize_name
from setlight.djs.matching import DjMatch, build_dj_match, is_dj_selectable
from setlight.djs.models import Dj
from setlight.search import patterns
from setlight.search.name_search import NameSearch

_MAX_MATCH_COUNT = 10


class DjNameMatch(DjMatch):
    is_exact_match: bool


_SEARCH = NameSearch(
    id=Dj.id,
    names=Dj.search_text,
    conditions=[is_dj_selectable()],
    rank=[Dj.follower_count.desc()],
    has_one_name_per_line=True,
)
_ITEM = serialize_json(build_dj_match(isExactMatch=_SEARCH.matches_pattern("exact")))
_SELECT_MATCHES = _SEARCH.select_matches(_ITEM)
_SELECT_TYPO_MATCHES = _SEARCH.select_typo_matches(_ITEM)
_SELECT_DJ = select(serialize_json(build_dj_match())).where(
    Dj.id == bindparam("dj_id", type_=Uuid), is_dj_selectable()
)


async def fetch_dj_match(context: Context, user_id: UUID, dj_id: UUID) -> RawJsonResponse:
    return await fetch_json_object(context, _SELECT_DJ, "DJ", user_id=user_id, dj_id=dj_id)


async def list_name_matches(context: Context, user_id: UUID, name: str) -> list[DjNameMatch]:
    """Return the matches in the order of the catalog search, then the names with one typo."""
    query = normalize_name(name)
    if not query:
        return []
    parameters: dict[str, object] = {"user_id": user_id, "row_limit": _MAX_MATCH_COUNT}
    parameters |= patterns.build_match_patterns(query)
    items = list((await execute_query(context, _SELECT_MATCHES, **parameters)).scalars())
    # "DJ Nova" is probably the page "Nova".
    stem = query.removeprefix("dj ")
    if len(items) < _MAX_MATCH_COUNT and len(stem) >= patterns.MIN_TYPO_QUERY_LENGTH:
        parameters |= patterns.build_typo_patterns(stem)
        items += (await execute_query(context, _SELECT_TYPO_MATCHES, **parameters)).scalars()
    distinct_items = list(dict.fromkeys(items))[:_MAX_MATCH_COUNT]
    return [DjNameMatch.model_validate_json(item) for item in distinct_items]

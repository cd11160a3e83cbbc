"""Parses a pasted lineup and finds the DJ pages of its names."""

from collections import defaultdict
from collections.abc import Collection
from datetime import time
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, bindparam, func, or_, select, true
from sqlalchemy.dialects.postgresql import ARRAY, array

from setlight.core.context import Context
from setlight.core.errors import InvalidFieldError
from setlight.core.json_queries import execute_query, serialize_json
from setlight.core.text import normalize_name
from setlight.djs.matching import DjMatch, build_dj_match, has_any_name, is_dj_selectable
from setlight.djs.models import Dj
from setlight.lineups.layout import normalize_layout
from setlight.lineups.parser import list_name_candidates, parse_lineup
from setlight.lineups.schemas import MAX_ROOM_LENGTH, MAX_SLOT_COUNT, MatchedSlot

_SEARCH_NAMES = bindparam("search_names", type_=ARRAY(Text))
_REQUESTED_NAMES = func.unnest(_SEARCH_NAMES).table_valued("search_name").render_derived()
_REQUESTED_NAME = _REQUESTED_NAMES.c.search_name


def _select_candidates(condition: ColumnElement[bool], limit: int) -> Select[str, str]:
    """Select each requested name with the JSON of up to `limit` DJs that meet `condition`."""
    ranking = (
        func.similarity(Dj.search_name, _REQUESTED_NAME).desc(),
        Dj.follower_count.desc(),
        Dj.id,
    )
    candidates = (
        select(Dj.id)
        .where(condition, is_dj_selectable())
        .order_by(*ranking)
        .limit(limit)
        .correlate(_REQUESTED_NAMES)
        .lateral()
    )
    return (
        select(_REQUESTED_NAME, serialize_json(build_dj_match()))
        .join_from(_REQUESTED_NAMES, candidates, true())
        .join(Dj, Dj.id == candidates.c.id)
        .order_by(*ranking)
    )


_KNOWN_NAMES = select(func.array_append(Dj.search_aliases, Dj.search_name)).where(
    has_any_name(_SEARCH_NAMES), is_dj_selectable()
)
_EXACT_CANDIDATES = _select_candidates(
    or_(Dj.search_name == _REQUESTED_NAME, Dj.search_aliases.contains(array([_REQUESTED_NAME]))), 5
)
_SIMILAR_CANDIDATES = _select_candidates(Dj.search_name.bool_op("%")(_REQUESTED_NAME), 3)


async def match_lineup_text(context: Context, user_id: UUID, text: str) -> list[MatchedSlot]:
    text = normalize_layout(text)
    known_names = await _load_known_names(context, user_id, list_name_candidates(text))
    slots = parse_lineup(text, lambda name: normalize_name(name) in known_names)
    if len(slots) > MAX_SLOT_COUNT:
        raise InvalidFieldError("text", f"A lineup holds {MAX_SLOT_COUNT} sets at most.")
    names = {normalize_name(slot.name) for slot in slots}
    exact_djs = await _load_candidates(context, user_id, _EXACT_CANDIDATES, names & known_names)
    similar_djs = await _load_candidates(context, user_id, _SIMILAR_CANDIDATES, names - known_names)
    matched_slots = []
    for slot in slots:
        search_name = normalize_name(slot.name)
        namesakes = exact_djs[search_name]
        matched_slots.append(
            MatchedSlot(
                name=slot.name,
                start_time=_format_time(slot.start_time),
                end_time=_format_time(slot.end_time),
                room=slot.room and slot.room[:MAX_ROOM_LENGTH],
                b2b_group=slot.b2b_group,
                dj_id=namesakes[0].id if len(namesakes) == 1 else None,
                candidates=namesakes or similar_djs[search_name],
                has_exact_match=bool(namesakes),
            )
        )
    return matched_slots


async def _load_known_names(context: Context, user_id: UUID, names: set[str]) -> set[str]:
    search_names = [normalize_name(name) for name in names]
    rows = await execute_query(context, _KNOWN_NAMES, user_id=user_id, search_names=search_names)
    return {name for dj_names in rows.scalars() for name in dj_names}


async def _load_candidates(
    context: Context, user_id: UUID, statement: Select[str, str], search_names: Collection[str]
) -> defaultdict[str, list[DjMatch]]:
    rows = await execute_query(context, statement, user_id=user_id, search_names=list(search_names))
    candidates: defaultdict[str, list[DjMatch]] = defaultdict(list)
    for search_name, dj_json in rows:
        candidates[search_name].append(DjMatch.model_validate_json(dj_json))
    return candidates


def _format_time(value: time | None) -> str | None:
    return value.isoformat("minutes") if value else None

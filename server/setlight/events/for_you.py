"""For You: a city's events that score above zero, by night and then by score."""

from datetime import date, timedelta
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Integer,
    Select,
    Subquery,
    Uuid,
    any_,
    bindparam,
    case,
    cast,
    distinct,
    func,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased

from setlight.accounts.models import User
from setlight.brands.models import Brand
from setlight.core.context import Context
from setlight.core.json_queries import (
    USER_ID,
    Expression,
    RawJsonResponse,
    build_json_object,
    inline_text,
    serialize_json,
)
from setlight.core.pagination import MIN_TIME, ROW_LIMIT, decode_cursor, fetch_json_page
from setlight.core.prepared_queries import PreparedQuery
from setlight.core.schemas import Instant
from setlight.djs.models import Dj
from setlight.events.card import build_event_card
from setlight.events.listing_filter import MATCHES_FILTER, EventFilter
from setlight.events.models import Event, LineupSlot
from setlight.events.read_schemas import ReasonKind
from setlight.follows.queries import FOLLOWED_BRAND_IDS, FOLLOWED_DJ_IDS
from setlight.genres.models import Genre
from setlight.moderation.visibility import is_slot_confirmed
from setlight.saved_events.queries import SAVED_DJS, SAVED_EVENT_IDS

_FOLLOWED_DJ_POINTS = 3
_FOLLOWED_BRAND_POINTS = 2

# Night, negated score, start and id.
_SORT_KEY = TypeAdapter(tuple[date, Annotated[int, Field(ge=-10_000, le=0)], Instant, UUID])

_FOLLOWED_DJS = FOLLOWED_DJ_IDS.cte("followed_dj")
_FOLLOWED_BRANDS = FOLLOWED_BRAND_IDS.cte("followed_brand")
_USER_GENRE_IDS = cast(
    select(User.genre_ids).where(User.id == USER_ID).scalar_subquery(), ARRAY(Uuid)
)
_IS_DJ_FOLLOWED = LineupSlot.dj_id.in_(select(_FOLLOWED_DJS))


def _was_dj_saved_before(event: type[Event]) -> ColumnElement[bool]:
    """The slot's DJ plays a saved event other than `event`."""
    saved_dj_ids = select(SAVED_DJS.c.dj_id)
    return case(
        (
            event.id.in_(SAVED_EVENT_IDS),
            LineupSlot.dj_id.in_(saved_dj_ids.where(SAVED_DJS.c.event_count > 1)),
        ),
        else_=LineupSlot.dj_id.in_(saved_dj_ids),
    )


def _build_score() -> ColumnElement[int]:
    dj_count = func.count(distinct(LineupSlot.dj_id))
    dj_points = select(
        _FOLLOWED_DJ_POINTS * dj_count.filter(_IS_DJ_FOLLOWED)
        + dj_count.filter(_was_dj_saved_before(Event))
    ).where(LineupSlot.event_id == Event.id, is_slot_confirmed())
    is_brand_followed = Event.brand_id.in_(select(_FOLLOWED_BRANDS))
    brand_points = case((is_brand_followed, _FOLLOWED_BRAND_POINTS), else_=0)
    genre_id = func.unnest(Event.genre_ids).column_valued()
    genre_points = select(func.count()).where(genre_id == any_(_USER_GENRE_IDS))
    return (
        dj_points.correlate(Event).scalar_subquery()
        + brand_points
        + genre_points.correlate(Event).scalar_subquery()
    )


def _build_reason(event: type[Event]) -> Expression:
    dj_names = (
        select(Dj.name)
        .where(LineupSlot.event_id == event.id, is_slot_confirmed(), Dj.id == LineupSlot.dj_id)
        .order_by(LineupSlot.sort_index)
    )
    names_by_strength = {
        ReasonKind.FOLLOWED_DJ: dj_names.where(_IS_DJ_FOLLOWED),
        ReasonKind.FOLLOWED_BRAND: select(Brand.name).where(
            Brand.id == event.brand_id, event.brand_id.in_(select(_FOLLOWED_BRANDS))
        ),
        ReasonKind.GENRE: select(Genre.name)
        .where(Genre.id == any_(event.genre_ids), Genre.id == any_(_USER_GENRE_IDS))
        .order_by(func.array_position(event.genre_ids, Genre.id)),
        ReasonKind.SAVED_DJ: dj_names.where(_was_dj_saved_before(event)),
    }
    reasons = [
        names.with_only_columns(
            build_json_object(kind=inline_text(kind), name=names.selected_columns.name)
        )
        .limit(1)
        .scalar_subquery()
        for kind, names in names_by_strength.items()
    ]
    return func.coalesce(*reasons)


def _get_sort_key(events: Subquery) -> list[Expression]:
    return [events.c.night_date, -events.c.score, events.c.starts_at, events.c.id]


def _select_page() -> Select[*tuple[Any, ...]]:
    cursor_night = bindparam("cursor_night", type_=Date)
    cursor = tuple_(
        cursor_night,
        bindparam("cursor_rank", type_=Integer),
        bindparam("cursor_time", type_=DateTime(timezone=True)),
        bindparam("cursor_id", type_=Uuid),
    )
    # OFFSET 0 keeps PostgreSQL from copying the score's subqueries into each condition below.
    scored = (
        select(Event, _build_score().label("score"))
        .where(MATCHES_FILTER, Event.night_date >= cursor_night)
        .order_by(Event.night_date)
        .offset(0)
        .subquery("scored")
    )
    # WITH TIES completes the page's last night, and no later night is scored.
    leading = (
        select(scored)
        .where(scored.c.score > 0, tuple_(*_get_sort_key(scored)) > cursor)
        .order_by(scored.c.night_date)
        .fetch(ROW_LIMIT, with_ties=True)
        .subquery("leading_nights")
    )
    event = aliased(Event, leading)
    card = build_event_card(event, score=leading.c.score, reason=_build_reason(event))
    sort_key = _get_sort_key(leading)
    return select(serialize_json(card), *sort_key).order_by(*sort_key).limit(ROW_LIMIT)


_SELECT_PAGE = PreparedQuery(_select_page())


async def fetch_for_you_page(
    context: Context, event_filter: EventFilter, cursor: str | None, limit: int
) -> RawJsonResponse:
    # The UTC offset and the 06:00 boundary each put a night's date up to a day before the UTC date.
    night_before_range = event_filter.get_earliest_start(context.now).date() - timedelta(days=2)
    first_key = (night_before_range, 0, MIN_TIME, UUID(int=0))
    night, rank, time, event_id = decode_cursor(cursor, _SORT_KEY) if cursor else first_key
    return await fetch_json_page(
        context,
        _SELECT_PAGE,
        limit,
        cursor_night=night,
        cursor_rank=rank,
        cursor_time=time,
        cursor_id=event_id,
        **event_filter.build_parameters(context.now),
    )

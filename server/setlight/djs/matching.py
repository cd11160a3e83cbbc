"""The representation of a DJ with the details that tell namesakes apart."""

from collections.abc import Sequence
from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, and_, any_, func, or_, select
from sqlalchemy.orm import aliased

from setlight.core.json_queries import (
    NOW,
    USER_ID,
    Expression,
    aggregate_json_array,
    build_json_object,
)
from setlight.core.schemas import ApiModel
from setlight.djs.models import Dj
from setlight.djs.summary import DjSummary, build_dj_summary
from setlight.events.models import Event, LineupSlot
from setlight.genres.models import Genre
from setlight.moderation.visibility import is_event_listed, is_slot_confirmed
from setlight.venues.models import Venue


class LastEvent(ApiModel):
    title: str
    night_date: date
    venue_name: str


class DjMatch(DjSummary):
    genre_names: list[str]
    last_event: LastEvent | None


def has_any_name(search_names: ColumnElement[Sequence[str]]) -> ColumnElement[bool]:
    """The normalized name or an alias of `Dj` is in `search_names`."""
    return or_(Dj.search_name == any_(search_names), Dj.search_aliases.overlap(search_names))


def has_name(search_name: str) -> ColumnElement[bool]:
    """The normalized name or an alias of `Dj` equals `search_name`."""
    return or_(Dj.search_name == search_name, Dj.search_aliases.contains([search_name]))


def is_dj_selectable() -> ColumnElement[bool]:
    """`Dj` is public, or exists only for drafts of the user bound as `user_id`."""
    is_visible = or_(Dj.draft_owner_id.is_(None), Dj.draft_owner_id == USER_ID)
    return and_(is_visible, Dj.removed_at.is_(None))


def build_dj_match(**extra_fields: Expression) -> ColumnElement[Any]:
    """Build the JSON of `DjMatch` for `Dj`."""
    return build_dj_summary(genreNames=_GENRE_NAMES, lastEvent=_LAST_EVENT, **extra_fields)


def _build_last_event() -> Expression:
    slot, event, venue = aliased(LineupSlot), aliased(Event), aliased(Venue)
    event_json = build_json_object(
        title=event.title, nightDate=event.night_date, venueName=venue.name
    )
    return (
        select(event_json)
        .where(
            slot.dj_id == Dj.id,
            is_slot_confirmed(slot),
            slot.event_ends_at <= NOW,
            event.id == slot.event_id,
            is_event_listed(event),
            venue.id == event.venue_id,
        )
        .order_by(slot.event_ends_at.desc())
        .limit(1)
        .scalar_subquery()
    )


_LAST_EVENT = _build_last_event()
_GENRE_NAMES = (
    select(aggregate_json_array(Genre.name, func.array_position(Dj.genre_ids, Genre.id)))
    .where(Genre.id == any_(Dj.genre_ids))
    .scalar_subquery()
)

"""The content of the public pages. Drafts and removed content are never returned."""

from collections import defaultdict
from typing import Self
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import model_validator
from sqlalchemy import ARRAY, Uuid, any_, bindparam, select

from setlight.brands.models import Brand
from setlight.core.context import Context
from setlight.core.errors import NotFoundError
from setlight.core.json_queries import NOW, fetch_rows, serialize_json
from setlight.core.prepared_queries import PreparedQuery
from setlight.events.card import CardSlot, EventCard, build_event_card
from setlight.events.models import Event, LineupSlot
from setlight.events.timeline import is_event_upcoming
from setlight.genres.models import Genre
from setlight.moderation.visibility import is_event_public, is_slot_confirmed

MAX_LISTED_EVENT_COUNT = 20

_CARD = build_event_card(
    Event, description=Event.description, priceText=Event.price_text, minimumAge=Event.minimum_age
)
_SELECT_EVENTS = (
    select(serialize_json(_CARD))
    .select_from(Event)
    .where(is_event_public())
    .order_by(Event.starts_at, Event.id)
    .limit(MAX_LISTED_EVENT_COUNT)
)
_SUBJECT_ID = bindparam("subject_id", type_=Uuid)
_DJ_EVENT_IDS = select(LineupSlot.event_id).where(
    LineupSlot.dj_id == _SUBJECT_ID, is_slot_confirmed(), LineupSlot.event_ends_at > NOW
)
_SELECT_EVENT = PreparedQuery(_SELECT_EVENTS.where(Event.id == _SUBJECT_ID))
_SELECT_DJ_EVENTS = PreparedQuery(_SELECT_EVENTS.where(Event.id.in_(_DJ_EVENT_IDS)))
_SELECT_BRAND_EVENTS = PreparedQuery(
    _SELECT_EVENTS.where(Event.brand_id == _SUBJECT_ID, is_event_upcoming())
)
_SELECT_GENRE_NAMES = PreparedQuery(
    select(Genre.name)
    .where(Genre.id == any_(bindparam("ids", type_=ARRAY(Uuid))))
    .order_by(Genre.sort_index)
)


class PublicEvent(EventCard):
    """An event whose instants are in the venue's time zone."""

    description: str
    price_text: str | None
    minimum_age: int | None

    @model_validator(mode="after")
    def convert_to_venue_time(self) -> Self:
        zone = ZoneInfo(self.time_zone)
        self.starts_at = self.starts_at.astimezone(zone)
        self.ends_at = self.ends_at.astimezone(zone)
        for slot in self.lineup:
            slot.set_start = slot.set_start and slot.set_start.astimezone(zone)
        return self

    @property
    def sets(self) -> list[list[CardSlot]]:
        """The lineup, with the DJs who play back to back in one list."""
        slots_by_set: dict[int | UUID, list[CardSlot]] = defaultdict(list)
        for slot in self.lineup:
            slots_by_set[slot.id if slot.b2b_group is None else slot.b2b_group].append(slot)
        return list(slots_by_set.values())


async def get_event(context: Context, event_id: UUID) -> PublicEvent:
    events = await _fetch_events(context, _SELECT_EVENT, event_id)
    if not events:
        raise NotFoundError("event")
    return events[0]


async def get_brand(context: Context, brand_id: UUID) -> Brand:
    brand = await context.session.get(Brand, brand_id)
    if brand is None or brand.removed_at is not None:
        raise NotFoundError("brand")
    return brand


async def list_upcoming_dj_events(context: Context, dj_id: UUID) -> list[PublicEvent]:
    return await _fetch_events(context, _SELECT_DJ_EVENTS, dj_id)


async def list_upcoming_brand_events(context: Context, brand_id: UUID) -> list[PublicEvent]:
    return await _fetch_events(context, _SELECT_BRAND_EVENTS, brand_id)


async def list_genre_names(context: Context, genre_ids: list[UUID]) -> list[str]:
    return [row["name"] for row in await fetch_rows(context, _SELECT_GENRE_NAMES, ids=genre_ids)]


async def _fetch_events(
    context: Context, query: PreparedQuery, subject_id: UUID
) -> list[PublicEvent]:
    rows = await fetch_rows(context, query, subject_id=subject_id)
    return [PublicEvent.model_validate_json(row[0]) for row in rows]

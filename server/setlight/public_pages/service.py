"""The content of the public pages. Drafts and removed content are never returned."""

from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import model_validator
from sqlalchemy import ColumnElement, select

from setlight.brands.models import Brand
from setlight.core.context import Context
from setlight.core.json_queries import execute_query, serialize_json
from setlight.events.card import EventCard, build_event_card
from setlight.events.models import Event, LineupSlot, SlotState
from setlight.events.timeline import is_event_upcoming
from setlight.genres.models import Genre
from setlight.moderation.visibility import is_event_public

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


class PublicEvent(EventCard):
    """An event whose instants are in the venue's time zone."""

    description: str
    price_text: str | None
    minimum_age: int | None

    @model_validator(mode="after")
    def convert_to_venue_time(self) -> "PublicEvent":
        zone = ZoneInfo(self.time_zone)
        self.starts_at = self.starts_at.astimezone(zone)
        self.ends_at = self.ends_at.astimezone(zone)
        for slot in self.lineup:
            slot.set_start = slot.set_start and slot.set_start.astimezone(zone)
        return self


async def find_event(context: Context, event_id: UUID) -> PublicEvent | None:
    return next(iter(await _fetch_events(context, Event.id == event_id)), None)


async def find_brand(context: Context, brand_id: UUID) -> Brand | None:
    return await context.session.scalar(
        select(Brand).where(Brand.id == brand_id, Brand.removed_at.is_(None))
    )


async def list_upcoming_dj_events(context: Context, dj_id: UUID) -> list[PublicEvent]:
    event_ids = select(LineupSlot.event_id).where(
        LineupSlot.dj_id == dj_id,
        LineupSlot.state == SlotState.CONFIRMED,
        LineupSlot.event_ends_at > context.now,
    )
    return await _fetch_events(context, Event.id.in_(event_ids))


async def list_upcoming_brand_events(context: Context, brand_id: UUID) -> list[PublicEvent]:
    return await _fetch_events(context, Event.brand_id == brand_id, is_event_upcoming())


async def list_genre_names(context: Context, genre_ids: list[UUID]) -> list[str]:
    statement = select(Genre.name).where(Genre.id.in_(genre_ids)).order_by(Genre.sort_index)
    return list(await context.session.scalars(statement))


async def _fetch_events(context: Context, *conditions: ColumnElement[bool]) -> list[PublicEvent]:
    result = await execute_query(context, _SELECT_EVENTS.where(*conditions))
    return [PublicEvent.model_validate_json(event_json) for event_json in result.scalars()]

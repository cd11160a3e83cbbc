"""Statements that read events for their owner, who is bound as `user_id`."""

from sqlalchemy import Uuid, bindparam, func, select

from setlight.core.json_queries import (
    USER_ID,
    Expression,
    aggregate_json_array,
    inline_text,
    serialize_json,
)
from setlight.core.pagination import paginate_by_time
from setlight.djs.models import Dj
from setlight.events.card import build_event_card
from setlight.events.models import Event, EventStatus, LineupSlot, SlotState
from setlight.events.timeline import EventTimeline
from setlight.lineups.queries import build_managed_slot
from setlight.moderation.visibility import is_event_public
from setlight.saved_events.models import SavedEvent

_IS_VISIBLE_SLOT = (
    LineupSlot.event_id == Event.id,
    Dj.id == LineupSlot.dj_id,
    Dj.removed_at.is_(None),
)

_COUNT_FIELDS: dict[str, Expression] = {
    "saveCount": select(func.count()).where(SavedEvent.event_id == Event.id).scalar_subquery(),
    "ticketClickCount": Event.ticket_click_count,
    "requestCount": select(func.count())
    .where(*_IS_VISIBLE_SLOT, LineupSlot.state == inline_text(SlotState.REQUESTED))
    .scalar_subquery(),
}

_MANAGED_EVENT_JSON = build_event_card(
    Event,
    **_COUNT_FIELDS,
    venueId=Event.venue_id,
    brandId=Event.brand_id,
    seriesId=Event.series_id,
    flyerMediaId=Event.flyer_media_id,
    source=Event.source,
    description=Event.description,
    priceText=Event.price_text,
    minimumAge=Event.minimum_age,
    slots=select(aggregate_json_array(build_managed_slot(), LineupSlot.sort_index))
    .where(*_IS_VISIBLE_SLOT)
    .scalar_subquery(),
)

_OWNED_EVENTS = select(Event).where(Event.created_by == USER_ID, Event.removed_at.is_(None))

MANAGED_EVENT = _OWNED_EVENTS.with_only_columns(serialize_json(_MANAGED_EVENT_JSON)).where(
    Event.id == bindparam("event_id", type_=Uuid)
)

MANAGED_DRAFTS = paginate_by_time(
    _OWNED_EVENTS.where(Event.status == inline_text(EventStatus.DRAFT)),
    build_event_card(Event, **_COUNT_FIELDS),
    Event.starts_at,
    Event.id,
)

MANAGED_TIMELINE = EventTimeline(_OWNED_EVENTS.where(is_event_public()), **_COUNT_FIELDS)

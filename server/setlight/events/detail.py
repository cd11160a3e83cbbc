"""The event page."""

from uuid import UUID

from sqlalchemy import bindparam, exists, func, or_, select

from setlight.core.context import Context
from setlight.core.json_queries import (
    USER_ID,
    RawJsonResponse,
    aggregate_json_array,
    build_json_object,
    fetch_json_object,
    serialize_json,
)
from setlight.core.prepared_queries import PreparedQuery
from setlight.djs.models import Dj
from setlight.events.card import build_event_card
from setlight.events.models import Event, LineupSlot
from setlight.moderation.visibility import is_event_public, is_slot_confirmed
from setlight.tracks.models import Track

_IS_OWNER = func.coalesce(Event.created_by == USER_ID, False)
_LINEUP_DJ = build_json_object(
    id=Dj.id,
    genreIds=Dj.genre_ids,
    hasTrackPreviews=exists().where(Track.dj_id == Dj.id),
)
_LINEUP_DJ_IDS = (
    select(LineupSlot.dj_id)
    .where(LineupSlot.event_id == Event.id, is_slot_confirmed())
    .correlate(Event)
)
_DETAIL = build_event_card(
    description=Event.description,
    priceText=Event.price_text,
    minimumAge=Event.minimum_age,
    source=Event.source,
    isOwner=_IS_OWNER,
    lineupDjs=select(aggregate_json_array(_LINEUP_DJ, Dj.id))
    .where(Dj.id.in_(_LINEUP_DJ_IDS), Dj.removed_at.is_(None))
    .scalar_subquery(),
)
_SELECT_DETAIL = PreparedQuery(
    select(serialize_json(_DETAIL)).where(
        Event.id == bindparam("event_id"), or_(is_event_public(), _IS_OWNER)
    )
)


async def fetch_event_detail(context: Context, user_id: UUID, event_id: UUID) -> RawJsonResponse:
    """A draft or a removed event is found by its owner only."""
    return await fetch_json_object(
        context, _SELECT_DETAIL, "event", user_id=user_id, event_id=event_id
    )

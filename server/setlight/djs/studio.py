"""Reads of DJ Studio: the caller's own page, and the events whose lineups a DJ can join."""

from uuid import UUID

from sqlalchemy import ColumnElement, Text, Uuid, bindparam, func, or_, select

from setlight.clips.models import Clip
from setlight.core.context import Context
from setlight.core.json_queries import (
    NOW,
    USER_ID,
    Expression,
    RawJsonResponse,
    build_json_object,
    fetch_json_object,
    serialize_json,
)
from setlight.core.schemas import ApiModel
from setlight.core.text import normalize_name
from setlight.djs.models import Dj
from setlight.djs.summary import DjSummary, build_dj_summary
from setlight.events.card import EventCard
from setlight.events.models import Event, LineupSlot, SlotState
from setlight.events.timeline import EventTimeline, Period
from setlight.mixes.models import Mix
from setlight.moderation.visibility import is_clip_live, is_event_listed, is_slot_confirmed
from setlight.tracks.models import Track
from setlight.venues.models import Venue


class OwnDj(DjSummary):
    bio: str
    aliases: list[str]
    photo_media_id: UUID | None
    is_removed: bool
    live_clip_count: int
    upcoming_event_count: int
    track_count: int
    mix_count: int


class DjStudio(ApiModel):
    dj: OwnDj | None


class JoinableEvent(EventCard):
    slot_state: SlotState | None


def _count_rows(*conditions: ColumnElement[bool]) -> Expression:
    return select(func.count()).where(*conditions).scalar_subquery()


_UPCOMING_EVENT_COUNT = (
    select(func.count(Event.id.distinct()))
    .where(
        LineupSlot.dj_id == Dj.id,
        is_slot_confirmed(),
        LineupSlot.event_ends_at > NOW,
        Event.id == LineupSlot.event_id,
        is_event_listed(),
    )
    .scalar_subquery()
)
_OWN_DJ = select(
    build_dj_summary(
        bio=Dj.bio,
        aliases=Dj.aliases,
        photoMediaId=Dj.photo_media_id,
        isRemoved=Dj.removed_at.is_not(None),
        liveClipCount=_count_rows(Clip.dj_id == Dj.id, is_clip_live()),
        upcomingEventCount=_UPCOMING_EVENT_COUNT,
        trackCount=_count_rows(Track.dj_id == Dj.id),
        mixCount=_count_rows(Mix.dj_id == Dj.id),
    )
).where(Dj.claimed_by == USER_ID)
_DJ_STUDIO = select(serialize_json(build_json_object(dj=_OWN_DJ.scalar_subquery())))

_SEARCH_NAME = bindparam("search_name", type_=Text)
_JOINABLE_EVENTS = EventTimeline(
    select(Event)
    .join(Venue, Venue.id == Event.venue_id)
    .where(
        Event.city_id == bindparam("city_id", type_=Uuid),
        is_event_listed(),
        or_(
            func.strpos(Event.search_name, _SEARCH_NAME) > 0,
            func.strpos(Venue.search_name, _SEARCH_NAME) > 0,
        ),
    ),
    slotState=select(LineupSlot.state)
    .where(LineupSlot.event_id == Event.id, LineupSlot.dj_id == bindparam("dj_id", type_=Uuid))
    .order_by(is_slot_confirmed().desc())
    .limit(1)
    .scalar_subquery(),
)


async def fetch_dj_studio(context: Context, user_id: UUID) -> RawJsonResponse:
    return await fetch_json_object(context, _DJ_STUDIO, "DJ", user_id=user_id)


async def fetch_joinable_events(
    context: Context, dj: Dj, city_id: UUID, query: str, cursor: str | None, limit: int
) -> RawJsonResponse:
    """Respond with the city's upcoming events whose title or venue contains `query`."""
    parameters = {"dj_id": dj.id, "city_id": city_id, "search_name": normalize_name(query)}
    return await _JOINABLE_EVENTS.fetch_page(context, Period.UPCOMING, cursor, limit, **parameters)

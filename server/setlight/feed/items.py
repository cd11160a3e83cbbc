"""SQL expressions for the parts of a `FeedItem`."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, Uuid, bindparam, func, select
from sqlalchemy.orm import aliased

from setlight.accounts.models import User
from setlight.clips.models import Clip
from setlight.core.json_queries import NOW, USER_ID, Expression, build_json_object
from setlight.djs.models import Dj
from setlight.djs.summary import build_dj_summary
from setlight.events.card import build_event_card
from setlight.events.models import Event, LineupSlot
from setlight.media.urls import MediaVariant, build_media_url
from setlight.moderation.visibility import (
    is_event_listed,
    is_event_public,
    is_not_blocked,
    is_slot_confirmed,
)
from setlight.venues.models import Venue

_SELECTED_CITY_ID = func.coalesce(
    bindparam("city_id", type_=Uuid),
    select(User.home_city_id).where(User.id == USER_ID).scalar_subquery(),
)


def select_next_event(dj_id: Expression) -> Select[UUID, Any]:
    """Select the DJ's soonest event in the selected city, otherwise the soonest anywhere."""
    slot, event = aliased(LineupSlot), aliased(Event)
    return (
        select(event.id, event.published_at)
        .join(slot, slot.event_id == event.id)
        .where(
            slot.dj_id == dj_id,
            slot.event_ends_at > NOW,
            is_slot_confirmed(slot),
            is_event_listed(event),
            is_not_blocked(event.created_by),
        )
        .order_by((event.city_id == _SELECTED_CITY_ID).desc(), event.starts_at, event.id)
        .limit(1)
        .correlate_except(slot, event)
    )


def build_feed_item(entry: Subquery) -> ColumnElement[Any]:
    """`entry` has the columns `posted_at`, `dj_id` and `id`, which is a clip's or an event's."""
    next_event = select_next_event(entry.c.dj_id)
    next_event_id = next_event.with_only_columns(next_event.selected_columns.id).scalar_subquery()
    return build_json_object(
        id=entry.c.id,
        postedAt=entry.c.posted_at,
        dj=select(build_dj_summary()).where(Dj.id == entry.c.dj_id).scalar_subquery(),
        clip=select(_build_clip()).where(Clip.id == entry.c.id).scalar_subquery(),
        upcomingEvent=select(build_event_card()).where(Event.id == next_event_id).scalar_subquery(),
    )


def _build_clip() -> ColumnElement[Any]:
    source_event = build_json_object(
        id=Event.id, title=Event.title, venueName=Venue.name, nightDate=Event.night_date
    )
    return build_json_object(
        id=Clip.id,
        videoUrl=build_media_url(Clip.media_id, MediaVariant.VIDEO),
        posterUrl=build_media_url(Clip.media_id, MediaVariant.FULL),
        thumbUrl=build_media_url(Clip.media_id, MediaVariant.THUMB),
        durationSec=Clip.duration_sec,
        caption=Clip.caption,
        sourceEvent=select(source_event)
        .where(Event.id == Clip.event_id, is_event_public(), Venue.id == Event.venue_id)
        .scalar_subquery(),
    )

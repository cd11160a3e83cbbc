"""Reads of the caller's own clips."""

from uuid import UUID

from sqlalchemy import case, select

from setlight.clips.models import Clip, ClipStatus
from setlight.core.context import Context
from setlight.core.json_queries import (
    USER_ID,
    RawJsonResponse,
    build_json_object,
    fetch_json_object,
    serialize_json,
)
from setlight.core.pagination import decode_time_cursor, fetch_json_page, paginate_by_time
from setlight.djs.models import Dj
from setlight.events.models import Event
from setlight.media.urls import MediaVariant, build_media_url

_LIVE_MEDIA_ID = case((Clip.status == ClipStatus.LIVE, Clip.media_id))
_OWN_CLIP = build_json_object(
    id=Clip.id,
    djId=Clip.dj_id,
    eventId=Clip.event_id,
    eventTitle=select(Event.title).where(Event.id == Clip.event_id).scalar_subquery(),
    videoUrl=build_media_url(_LIVE_MEDIA_ID, MediaVariant.VIDEO),
    thumbUrl=build_media_url(_LIVE_MEDIA_ID, MediaVariant.THUMB),
    durationSec=Clip.duration_sec,
    caption=Clip.caption,
    status=Clip.status,
    failureReason=Clip.failure_reason,
    postedAt=Clip.posted_at,
)
_IS_OWN_CLIP = Clip.dj_id == select(Dj.id).where(Dj.claimed_by == USER_ID).scalar_subquery()
_OWN_CLIPS = paginate_by_time(
    select(Clip).where(_IS_OWN_CLIP), _OWN_CLIP, Clip.posted_at, Clip.id, descending=True
)


async def fetch_own_clip(context: Context, user_id: UUID, clip_id: UUID) -> RawJsonResponse:
    statement = select(serialize_json(_OWN_CLIP)).where(Clip.id == clip_id, _IS_OWN_CLIP)
    return await fetch_json_object(context, statement, "clip", user_id=user_id)


async def fetch_own_clips(
    context: Context, user_id: UUID, cursor: str | None, limit: int
) -> RawJsonResponse:
    cursor_parameters = decode_time_cursor(cursor, descending=True)
    return await fetch_json_page(context, _OWN_CLIPS, limit, user_id=user_id, **cursor_parameters)

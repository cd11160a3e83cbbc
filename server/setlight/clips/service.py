"""The life cycle of a clip: processing, then live or failed."""

import asyncio
from uuid import UUID

import structlog
from sqlalchemy import exists, or_, select

from setlight.clips.models import Clip, ClipStatus
from setlight.clips.schemas import ClipCreate
from setlight.core.context import Context
from setlight.core.errors import ConflictError, InvalidFieldError, NotFoundError
from setlight.core.rate_limits import RateLimit, enforce_rate_limit
from setlight.djs.ownership import get_own_dj
from setlight.events.models import Event, LineupSlot, SlotState
from setlight.media import storage
from setlight.media.errors import InvalidMediaError
from setlight.media.models import MediaKind
from setlight.media.service import delete_media, get_own_media
from setlight.media.video import write_clip_variants
from setlight.moderation.visibility import is_event_listed
from setlight.notifications.triggers import notify_clip_processed

TRANSCODE_CLIP = "transcode_clip"
DELETE_CLIP_ORIGINAL = "delete_clip_original"
RETRY_LIMIT = RateLimit("clip retries", 30)

logger = structlog.get_logger()


async def create_clip(context: Context, user_id: UUID, request: ClipCreate) -> Clip:
    """Add a clip and enqueue its transcoding. A repeated id or upload returns the first clip."""
    dj = await get_own_dj(context, user_id, request.dj_id)
    is_repeated = or_(Clip.id == request.id, Clip.media_id == request.media_id)
    existing_clip = await context.session.scalar(
        select(Clip).where(Clip.dj_id == dj.id, is_repeated)
    )
    if existing_clip is not None:
        return existing_clip
    media = await get_own_media(context, user_id, request.media_id, MediaKind.CLIP, "mediaId")
    if request.event_id is not None:
        await _validate_source_event(context, dj.id, request.event_id)
    clip = Clip(
        id=request.id,
        dj_id=dj.id,
        event_id=request.event_id,
        media_id=media.id,
        duration_sec=media.duration_sec,
        caption=request.caption,
    )
    _start_processing(context, clip)
    context.session.add(clip)
    await context.session.flush()
    return clip


async def retry_clip(context: Context, user_id: UUID, clip_id: UUID) -> None:
    clip = await _get_own_clip(context, user_id, clip_id)
    if clip.status is ClipStatus.PROCESSING:
        return
    if clip.status is not ClipStatus.FAILED:
        raise ConflictError("Only a clip that failed can be retried.")
    await enforce_rate_limit(context, RETRY_LIMIT, user_id)
    _start_processing(context, clip)


async def delete_clip(context: Context, user_id: UUID, clip_id: UUID) -> None:
    clip = await _get_own_clip(context, user_id, clip_id)
    await delete_media(context, [clip.media_id])


async def transcode_clip(context: Context, clip_id: UUID) -> None:
    """Make a processing clip live, or failed if its content is unusable.

    The row is locked only after ffmpeg has finished, so that deleting the clip never waits.
    """
    clip = await context.session.get(Clip, clip_id)
    if clip is None or clip.status is not ClipStatus.PROCESSING:
        return
    private_directory = storage.get_private_directory(context.settings, clip.media_id)
    public_directory = storage.get_public_directory(context.settings, clip.media_id)
    original_path = private_directory / storage.ORIGINAL_FILE_NAME
    with storage.open_staging_directory(context.settings) as staging_directory:
        try:
            await asyncio.to_thread(write_clip_variants, original_path, staging_directory)
        except InvalidMediaError as error:
            logger.warning("clip_unusable", clip_id=str(clip_id), cause=str(error.__cause__))
            await _finish_processing(context, clip_id, failure_reason=str(error))
            return
        if await _finish_processing(context, clip_id, failure_reason=None):
            storage.move_directory(staging_directory, public_directory)
            context.task_queue.enqueue(DELETE_CLIP_ORIGINAL, media_id=clip.media_id)


async def delete_clip_original(context: Context, media_id: UUID) -> None:
    """The original can contain the recording's location, so its deletion must survive a crash."""
    directory = storage.get_private_directory(context.settings, media_id)
    await asyncio.to_thread(storage.delete_directory, directory)


async def abandon_transcoding(context: Context, clip_id: UUID) -> None:
    reason = "Something went wrong on our side while processing this clip. Try again."
    await _finish_processing(context, clip_id, failure_reason=reason)


def _start_processing(context: Context, clip: Clip) -> None:
    clip.status = ClipStatus.PROCESSING
    clip.failure_reason = None
    clip.posted_at = context.now
    context.task_queue.enqueue(TRANSCODE_CLIP, clip_id=clip.id)


async def _finish_processing(context: Context, clip_id: UUID, failure_reason: str | None) -> bool:
    """Lock and update the clip. Return False if it was deleted or finished in the meantime."""
    clip = await context.session.get(Clip, clip_id, with_for_update=True, populate_existing=True)
    if clip is None or clip.status is not ClipStatus.PROCESSING:
        return False
    clip.status = ClipStatus.FAILED if failure_reason else ClipStatus.LIVE
    clip.failure_reason = failure_reason
    notify_clip_processed(context, clip)
    return True


async def _get_own_clip(context: Context, user_id: UUID, clip_id: UUID) -> Clip:
    clip = await context.session.get(Clip, clip_id)
    if clip is None:
        raise NotFoundError("clip")
    await get_own_dj(context, user_id, clip.dj_id)
    return clip


async def _validate_source_event(context: Context, dj_id: UUID, event_id: UUID) -> None:
    has_played = exists().where(
        Event.id == event_id,
        Event.starts_at <= context.now,
        is_event_listed(),
        LineupSlot.event_id == Event.id,
        LineupSlot.dj_id == dj_id,
        LineupSlot.state == SlotState.CONFIRMED,
    )
    if not await context.session.scalar(select(has_played)):
        raise InvalidFieldError("eventId", "Choose a past gig that you played.")

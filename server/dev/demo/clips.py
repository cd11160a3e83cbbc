"""Creates the demo clips."""

import asyncio
import shutil
from datetime import timedelta
from uuid import UUID, uuid4

from dev.demo.catalog import Catalog, upload_files
from dev.demo.djs import DemoDjs
from dev.demo.schedule import get_event_id
from setlight.clips.models import Clip, ClipStatus
from setlight.clips.schemas import ClipCreate
from setlight.clips.service import create_clip
from setlight.core.context import Context
from setlight.media.models import Media, MediaKind
from setlight.media.storage import get_public_directory

_CLIP_INTERVAL = timedelta(hours=5)
_OLDER_CLIP_MIN_AGE = timedelta(days=4)


async def post_clips(context: Context, catalog: Catalog, djs: DemoDjs) -> dict[str, UUID]:
    """Post each clip from the last occurrence of its event, and return the media ids by path."""
    media_ids = await upload_files(
        context, MediaKind.CLIP, {entry.file: djs.owner_ids[entry.dj] for entry in catalog.clips}
    )
    for index, entry in enumerate(catalog.clips):
        request = ClipCreate(
            dj_id=djs.ids[entry.dj],
            media_id=media_ids[entry.file],
            event_id=get_event_id(entry.event, occurrence=-1),
            caption=entry.caption,
        )
        clip = await create_clip(context, djs.owner_ids[entry.dj], request)
        clip.posted_at -= _CLIP_INTERVAL * (index + 1)
    return media_ids


async def insert_older_clips(
    context: Context, catalog: Catalog, djs: DemoDjs, media_ids: dict[str, UUID]
) -> None:
    """Copy the transcoded files of `media_ids`, since ffmpeg takes most of the loading time."""
    for index, entry in enumerate(catalog.older_clips):
        media = await _copy_media(context, media_ids[entry.file], djs.owner_ids[entry.dj])
        context.session.add(
            Clip(
                dj_id=djs.ids[entry.dj],
                event_id=get_event_id(entry.event, occurrence=-2),
                media_id=media.id,
                duration_sec=media.duration_sec,
                caption=entry.caption,
                status=ClipStatus.LIVE,
                posted_at=context.now - _OLDER_CLIP_MIN_AGE - _CLIP_INTERVAL * index,
            )
        )


async def _copy_media(context: Context, source_id: UUID, owner_id: UUID) -> Media:
    source = await context.session.get_one(Media, source_id)
    media = Media(
        id=uuid4(),
        owner_id=owner_id,
        kind=source.kind,
        duration_sec=source.duration_sec,
        created_at=context.now,
    )
    await asyncio.to_thread(
        shutil.copytree,
        get_public_directory(context.settings, source.id),
        get_public_directory(context.settings, media.id),
    )
    context.session.add(media)
    await context.session.flush()
    return media

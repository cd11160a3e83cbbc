"""Storage, ownership and deletion of uploads."""

import asyncio
import shutil
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, delete, exists, select

from setlight.core.context import Context
from setlight.core.errors import InvalidFieldError
from setlight.core.settings import Settings
from setlight.media import storage
from setlight.media.audio import write_track_excerpt
from setlight.media.errors import InvalidMediaError
from setlight.media.images import write_image_variants
from setlight.media.models import Media, MediaKind
from setlight.media.urls import MediaVariant
from setlight.media.video import inspect_video

DELETE_MEDIA_FILES = "delete_media_files"
# An unsent form on a phone can hold the id of an upload for days.
ORPHAN_RETENTION = timedelta(days=14)

_STAGING_RETENTION = timedelta(hours=6)
_ORPHAN_BATCH_SIZE = 5000
_PRIVATE_KINDS = (MediaKind.CLIP, MediaKind.EVIDENCE)

# Decoding one image can take 200 MB, so the thread count bounds the process's memory.
_conversion_executor = ThreadPoolExecutor(max_workers=3, thread_name_prefix="media")


async def store_media(
    context: Context, owner_id: UUID | None, kind: MediaKind, source: BinaryIO
) -> Media:
    """Convert `source`, store its files and add its row. Raise 422 for unusable content."""
    media = Media(id=uuid4(), owner_id=owner_id, kind=kind, created_at=context.now)
    try:
        media.duration_sec = await asyncio.get_running_loop().run_in_executor(
            _conversion_executor, _write_media_files, context.settings, media.id, kind, source
        )
    except InvalidMediaError as error:
        raise InvalidFieldError("file", str(error)) from error
    context.session.add(media)
    context.run_after_commit(
        lambda: asyncio.to_thread(storage.delete_commit_marker, context.settings, media.id)
    )
    return media


async def get_own_media(
    context: Context, user_id: UUID, media_id: UUID, kind: MediaKind, field_name: str
) -> Media:
    """Return the upload of `user_id`, or raise 422 for `field_name`.

    The row lock keeps the orphan clean-up from deleting it before the caller's commit.
    """
    media = await context.session.scalar(
        select(Media)
        .where(Media.id == media_id, Media.owner_id == user_id, Media.kind == kind)
        .with_for_update(read=True, key_share=True)
    )
    if media is None:
        raise InvalidFieldError(field_name, "We couldn’t find that upload. Add the file again.")
    return media


def get_media_path(settings: Settings, media: Media, variant: MediaVariant) -> Path:
    """Return the path of a converted file. The caller checks who may read evidence."""
    if media.kind is MediaKind.EVIDENCE:
        return storage.get_private_directory(settings, media.id) / variant
    return storage.get_public_directory(settings, media.id) / variant


async def delete_media(context: Context, media_ids: Iterable[UUID | None]) -> None:
    """Delete the rows, with their clips and tracks, and after the commit their files."""
    await _delete_matching_media(context, Media.id.in_(list(media_ids)))


async def delete_unused_media(context: Context, media_ids: Iterable[UUID | None]) -> None:
    """Like `delete_media`, but keep the rows that another row still references."""
    await _delete_matching_media(context, and_(Media.id.in_(list(media_ids)), _is_unreferenced()))


async def delete_media_files(context: Context, media_ids: list[UUID]) -> None:
    await asyncio.to_thread(storage.delete_media_directories, context.settings, media_ids)


async def delete_orphaned_media(context: Context) -> None:
    """Delete old uploads that nothing references, and files left by killed processes."""
    orphan_ids = await context.session.scalars(
        select(Media.id)
        .where(Media.created_at < context.now - ORPHAN_RETENTION, _is_unreferenced())
        .limit(_ORPHAN_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    await delete_unused_media(context, orphan_ids)
    await asyncio.to_thread(
        storage.delete_stale_staging_directories, context.settings, _STAGING_RETENTION
    )
    await _delete_uncommitted_files(context)


async def _delete_uncommitted_files(context: Context) -> None:
    """Delete the files of the uploads whose row was never committed.

    Only marked uploads are considered, so that a worker on the wrong database deletes no others.
    """
    settings = context.settings
    marked_ids = await asyncio.to_thread(storage.list_marked_ids, settings, _STAGING_RETENTION)
    for media_id in marked_ids:
        if await context.session.get(Media, media_id) is None:
            await delete_media_files(context, [media_id])
        await asyncio.to_thread(storage.delete_commit_marker, settings, media_id)


def _write_media_files(
    settings: Settings, media_id: UUID, kind: MediaKind, source: BinaryIO
) -> int | None:
    """Write all files of the upload or none, and return the duration of a clip or track."""
    is_private = kind in _PRIVATE_KINDS
    get_directory = storage.get_private_directory if is_private else storage.get_public_directory
    duration_sec = None
    with storage.open_staging_directory(settings) as directory:
        if kind is MediaKind.CLIP:
            duration_sec = inspect_video(_copy_original(source, directory)).clip_duration_seconds
        elif kind is MediaKind.TRACK:
            original_path = _copy_original(source, directory)
            duration_sec = write_track_excerpt(original_path, directory)
            original_path.unlink()
        else:
            write_image_variants(source, directory)
        storage.create_commit_marker(settings, media_id)
        storage.move_directory(directory, get_directory(settings, media_id))
    return duration_sec


def _copy_original(source: BinaryIO, directory: Path) -> Path:
    path = directory / storage.ORIGINAL_FILE_NAME
    with path.open("wb") as original_file:
        shutil.copyfileobj(source, original_file)
    return path


def _is_unreferenced() -> ColumnElement[bool]:
    """Derived from the foreign keys, so that a new reference to `media` needs no change here."""
    return and_(
        *(
            ~exists().where(foreign_key.parent == Media.id)
            for table in Media.metadata.tables.values()
            for foreign_key in table.foreign_keys
            if foreign_key.column.table is Media.__table__
        )
    )


async def _delete_matching_media(context: Context, condition: ColumnElement[bool]) -> None:
    await context.session.flush()
    statement = delete(Media).where(condition).returning(Media.id)
    media_ids = list(await context.session.scalars(statement))
    if media_ids:
        # The callback stops the files being served at once; the task survives a crash before it.
        context.run_after_commit(lambda: delete_media_files(context, media_ids))
        context.task_queue.enqueue(DELETE_MEDIA_FILES, media_ids=media_ids)

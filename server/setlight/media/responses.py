"""Sends a converted file, with support for Range requests."""

import asyncio
from uuid import UUID

from fastapi.responses import FileResponse

from setlight.core.errors import NotFoundError
from setlight.core.settings import Settings
from setlight.media import storage
from setlight.media.urls import MediaVariant

_CONTENT_TYPES = {
    MediaVariant.FULL: "image/jpeg",
    MediaVariant.THUMB: "image/jpeg",
    MediaVariant.VIDEO: "video/mp4",
    MediaVariant.AUDIO: "audio/mp4",
}


async def create_file_response(
    settings: Settings, media_id: UUID, variant: MediaVariant, cache_control: str
) -> FileResponse:
    """Raise 404 for a missing or private file. The caller checks who may read any other."""
    path = storage.get_public_directory(settings, media_id) / variant
    if not await asyncio.to_thread(path.is_file):
        raise NotFoundError("file")
    headers = {"Cache-Control": cache_control, "X-Content-Type-Options": "nosniff"}
    return FileResponse(path, media_type=_CONTENT_TYPES[variant], headers=headers)

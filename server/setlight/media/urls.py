"""Public addresses of media files, in Python and as an SQL expression."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, Text, cast

from setlight.core.json_queries import PUBLIC_BASE_URL, Expression, inline_text
from setlight.core.settings import Settings


class MediaVariant(StrEnum):
    FULL = "full.jpg"
    THUMB = "thumb.jpg"
    VIDEO = "video.mp4"
    AUDIO = "audio.m4a"


def get_media_url(settings: Settings, media_id: UUID | None, variant: MediaVariant) -> str | None:
    return f"{settings.public_base_url}/media/{media_id}/{variant}" if media_id else None


def build_media_url(media_id: Expression, variant: MediaVariant) -> ColumnElement[str]:
    """The result is NULL when `media_id` is NULL."""
    return (
        PUBLIC_BASE_URL + inline_text("/media/") + cast(media_id, Text) + inline_text(f"/{variant}")
    )

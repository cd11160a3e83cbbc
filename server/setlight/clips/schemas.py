from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from setlight.clips.models import ClipStatus
from setlight.core.schemas import ApiModel


class ClipCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    dj_id: UUID
    media_id: UUID
    event_id: UUID | None = None
    caption: str = Field(default="", max_length=200)


class OwnClip(ApiModel):
    """A clip as its DJ sees it, in any state. Only a live clip has URLs."""

    id: UUID
    dj_id: UUID
    event_id: UUID | None
    event_title: str | None
    video_url: str | None
    thumb_url: str | None
    duration_sec: int
    caption: str
    status: ClipStatus
    failure_reason: str | None
    posted_at: datetime

from datetime import date, datetime
from uuid import UUID

from setlight.core.schemas import ApiModel
from setlight.djs.summary import DjSummary
from setlight.events.card import EventCard


class SourceEvent(ApiModel):
    id: UUID
    title: str
    venue_name: str
    night_date: date


class FeedClip(ApiModel):
    id: UUID
    video_url: str
    poster_url: str
    thumb_url: str
    duration_sec: int
    caption: str
    source_event: SourceEvent | None


class FeedItem(ApiModel):
    """A clip, or without `clip` the flyer page of `upcoming_event`."""

    id: UUID
    posted_at: datetime
    dj: DjSummary
    clip: FeedClip | None
    upcoming_event: EventCard | None

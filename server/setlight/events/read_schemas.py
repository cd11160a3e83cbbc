from datetime import date
from enum import StrEnum
from uuid import UUID

from setlight.core.schemas import ApiModel
from setlight.events.card import EventCard
from setlight.events.models import EventSource


class EventView(StrEnum):
    ALL = "all"
    FOR_YOU = "forYou"


class ReasonKind(StrEnum):
    FOLLOWED_DJ = "followedDj"
    FOLLOWED_BRAND = "followedBrand"
    GENRE = "genre"
    SAVED_DJ = "savedDj"


class RecommendationReason(ApiModel):
    kind: ReasonKind
    name: str


class ListedEvent(EventCard):
    """`score` and `reason` are present in For You only."""

    score: int | None = None
    reason: RecommendationReason | None = None


class LineupDj(ApiModel):
    id: UUID
    genre_ids: list[UUID]
    has_track_previews: bool


class EventDetail(EventCard):
    description: str
    price_text: str | None
    minimum_age: int | None
    source: EventSource
    is_owner: bool
    lineup_djs: list[LineupDj]


class VenuePin(ApiModel):
    """A venue with events in the requested range. The event fields describe the first of them."""

    venue_id: UUID
    venue_name: str
    lat: float
    lng: float
    event_count: int
    event_id: UUID
    title: str
    night_date: date
    flyer_thumb_url: str | None

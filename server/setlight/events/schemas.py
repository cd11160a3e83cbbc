from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from setlight.core.schemas import ApiModel, HttpsUrl, Instant
from setlight.events.card import EventCard
from setlight.events.models import EventSource, EventStatus
from setlight.genres.service import MAX_GENRE_COUNT
from setlight.lineups.schemas import MAX_SLOT_COUNT, ManagedSlot, SlotInput

MAX_REPEAT_COUNT = 12
MAX_TITLE_LENGTH = 120

Title = Annotated[str, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
Description = Annotated[str, Field(max_length=4000)]
GenreIds = Annotated[list[UUID], Field(max_length=MAX_GENRE_COUNT)]
Lineup = Annotated[list[SlotInput], Field(max_length=MAX_SLOT_COUNT)]


class OptionalEventFields(ApiModel):
    brand_id: UUID | None = None
    flyer_media_id: UUID | None = None
    ticket_url: HttpsUrl | None = None
    price_text: Annotated[str, Field(max_length=60)] | None = None
    minimum_age: Annotated[int, Field(ge=1, le=99)] | None = None


class EventCreate(OptionalEventFields):
    id: UUID | None = None
    title: Title
    venue_id: UUID
    starts_at: Instant
    ends_at: Instant
    status: Literal["draft", "published"] = "draft"
    # "dj" marks a DJ's own gig, and puts the caller's page on the lineup.
    source: Literal["promoter", "dj"] = "promoter"
    description: Description = ""
    genre_ids: GenreIds = Field(default_factory=list)
    lineup: Lineup = Field(default_factory=list)


class EventUpdate(OptionalEventFields):
    """An omitted field keeps its value. Null clears an optional field, and is ignored elsewhere.

    `lineup` replaces the confirmed slots. Without it, set times move with `startsAt`.
    """

    title: Title | None = None
    venue_id: UUID | None = None
    starts_at: Instant | None = None
    ends_at: Instant | None = None
    status: EventStatus | None = None
    description: Description | None = None
    genre_ids: GenreIds | None = None
    lineup: Lineup | None = None


class EventDuplicate(ApiModel):
    id: UUID | None = None


class EventRepeat(ApiModel):
    week_count: Annotated[int, Field(ge=1, le=MAX_REPEAT_COUNT)]


class EventRepeatResult(ApiModel):
    # Without the weeks in which the series already had an event.
    created_event_ids: list[UUID]


class ManagedEventCard(EventCard):
    save_count: int
    ticket_click_count: int
    request_count: int


class ManagedEvent(ManagedEventCard):
    """An event as its owner edits it."""

    venue_id: UUID
    brand_id: UUID | None
    series_id: UUID | None
    flyer_media_id: UUID | None
    source: EventSource
    description: str
    price_text: str | None
    minimum_age: int | None
    # In every state, unlike `lineup`.
    slots: list[ManagedSlot]

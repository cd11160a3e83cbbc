from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from setlight.core.schemas import ApiModel, Instant
from setlight.djs.matching import DjMatch
from setlight.djs.schemas import DjName
from setlight.djs.summary import DjSummary
from setlight.events.card import EventCard
from setlight.events.models import SlotState

MAX_SLOT_COUNT = 200
MAX_ROOM_LENGTH = 40


class SlotInput(ApiModel):
    """A set by the DJ `djId`, or by an unlisted DJ, for whom a page called `name` is created."""

    dj_id: UUID | None = None
    name: DjName | None = None
    set_start: Instant | None = None
    set_end: Instant | None = None
    room: Annotated[str, Field(max_length=MAX_ROOM_LENGTH)] | None = None
    b2b_group: Annotated[int, Field(ge=0, le=MAX_SLOT_COUNT)] | None = None

    @model_validator(mode="after")
    def validate_dj(self) -> Self:
        if self.dj_id is None and self.name is None:
            raise ValueError("Choose a DJ or enter a name.")
        return self


class LineupRequestCreate(ApiModel):
    event_id: UUID
    # Defaults to the caller's page.
    dj_id: UUID | None = None


class SlotDetail(ApiModel):
    id: UUID
    event_id: UUID
    dj_id: UUID
    state: SlotState
    set_start: datetime | None
    set_end: datetime | None
    room: str | None
    b2b_group: int | None


class ManagedSlot(SlotDetail):
    dj: DjSummary
    # The DJ's page stays hidden until the event is published.
    is_new_page: bool


class DjSlot(SlotDetail):
    event: EventCard


class LineupText(ApiModel):
    text: Annotated[str, Field(max_length=10_000)]


class MatchedSlot(ApiModel):
    name: str
    # Wall-clock times as HH:MM, since the text names no date or time zone.
    start_time: str | None
    end_time: str | None
    room: str | None
    b2b_group: int | None
    # Set when exactly one page has this name or alias.
    dj_id: UUID | None
    # The pages with this name or alias; without any, pages with a similar name.
    candidates: list[DjMatch]
    has_exact_match: bool


class MatchedLineup(ApiModel):
    slots: list[MatchedSlot]

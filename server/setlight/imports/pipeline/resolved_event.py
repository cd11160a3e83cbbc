"""A parsed event whose venue, times and DJs are resolved against the catalog."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from setlight.djs.models import Dj
from setlight.events.models import EventStatus
from setlight.imports.pipeline.schedule import Schedule
from setlight.venues.models import Venue


@dataclass(frozen=True)
class ResolvedSlot:
    dj: Dj
    set_start: datetime | None = None
    set_end: datetime | None = None
    room: str | None = None
    # The index of the first slot of the b2b set.
    b2b_group: int | None = None


@dataclass(frozen=True)
class ResolvedEvent:
    title: str
    venue: Venue
    schedule: Schedule
    status: EventStatus
    ticket_url: str | None
    slots: list[ResolvedSlot]
    # Followers are notified of a series once, however many dates it has.
    series_id: UUID | None = None
    # The DJs who share a listed name. None of them is added, and none is removed.
    ambiguous_dj_ids: set[UUID] = field(default_factory=set)

    @property
    def dj_ids(self) -> set[UUID]:
        return {slot.dj.id for slot in self.slots}

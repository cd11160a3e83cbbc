"""What every parser returns. Reasons and error messages are shown to the person who imports."""

from dataclasses import dataclass, field
from datetime import date, datetime

from setlight.lineups.schemas import MAX_SLOT_COUNT

MIN_YEAR = 1971
MAX_YEAR = 2100
UNTITLED_EVENT_LABEL = "Untitled event"
OVERSIZED_LINEUP_REASON = f"Its lineup has more than {MAX_SLOT_COUNT} entries."


class ImportFileError(Exception):
    """The input as a whole cannot be imported."""


class InvalidItemError(Exception):
    """One event or row cannot be imported; the rest of the input can."""


@dataclass(frozen=True, slots=True)
class ParsedVenue:
    name: str | None = None
    address: str | None = None
    locality: str | None = None
    country: str | None = None
    # (latitude, longitude)
    coordinates: tuple[float, float] | None = None
    region: str | None = None


@dataclass(frozen=True, slots=True)
class ParsedSet:
    """One lineup entry as written. `artists` may name several DJs, as in "A b2b B"."""

    artists: str
    start: datetime | None = None
    end: datetime | None = None
    room: str | None = None


@dataclass(frozen=True, slots=True)
class ParsedEvent:
    """An event as its source states it. A naive datetime is local to the venue."""

    title: str
    start: date | datetime
    end: date | datetime | None = None
    venue: ParsedVenue = ParsedVenue()
    sets: tuple[ParsedSet, ...] = ()
    is_cancelled: bool = False
    ticket_url: str | None = None
    # Stays the same when the source edits the event.
    external_id: str | None = None
    # Shared by the occurrences of one recurrence rule.
    external_series_id: str | None = None
    # Searched for the name of the DJ who linked the source, and never stored.
    description: str = ""
    # Another reading of an ambiguous text, used if the venue of this one cannot be resolved.
    alternative: "ParsedEvent | None" = None

    @property
    def label(self) -> str:
        name = self.title or (self.sets[0].artists if self.sets else UNTITLED_EVENT_LABEL)
        return f"{name}, {self.start.day} {self.start:%b %Y}"


@dataclass(frozen=True, slots=True)
class SkippedItem:
    label: str
    reason: str


@dataclass(slots=True)
class ParseResult:
    events: list[ParsedEvent] = field(default_factory=list)
    skipped_items: list[SkippedItem] = field(default_factory=list)
    # URLs of event pages that a list page links to without describing them.
    event_links: list[str] = field(default_factory=list)
    # True for a calendar, which holds all of its events; a web page may show only some.
    is_exhaustive: bool = False

    @property
    def has_event_data(self) -> bool:
        """An empty calendar counts, since it states that there are no events."""
        return bool(self.events or self.skipped_items or self.is_exhaustive)

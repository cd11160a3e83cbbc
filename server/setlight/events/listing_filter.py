"""The filter that the city's list, For You and the map share."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, Uuid, and_, any_, bindparam, case, func, true

from setlight.core.errors import InvalidFieldError
from setlight.core.pagination import MAX_TIME
from setlight.events.models import MAX_EVENT_DURATION, Event
from setlight.moderation.visibility import is_event_listed, is_not_blocked

_VENUE_ID = bindparam("venue_id", type_=Uuid)
_GENRE_ID = bindparam("genre_id", type_=Uuid)
_INSTANT = DateTime(timezone=True)

_RANGE_END = bindparam("range_end", type_=_INSTANT)

# The optional conditions use CASE and COALESCE rather than OR, whose row estimates in a generic
# plan are so low that the planner stops using index order.
MATCHES_FILTER = and_(
    Event.city_id == bindparam("city_id"),
    is_event_listed(),
    Event.ends_at > bindparam("range_start", type_=_INSTANT),
    func.coalesce(Event.starts_at < _RANGE_END, true()),
    func.coalesce(Event.venue_id == _VENUE_ID, true()),
    case((_GENRE_ID.is_(None), true()), else_=any_(Event.genre_ids) == _GENRE_ID),
    is_not_blocked(Event.created_by),
)

# Implied by `MATCHES_FILTER`. It bounds a scan of the city's index on `starts_at`.
STARTS_IN_RANGE = Event.starts_at.between(bindparam("earliest_start", type_=_INSTANT), _RANGE_END)


@dataclass(frozen=True)
class EventFilter:
    """Selects the published events that overlap the range and have not ended."""

    user_id: UUID
    city_id: UUID
    range_start: datetime | None = None
    range_end: datetime | None = None
    venue_id: UUID | None = None
    genre_id: UUID | None = None

    def __post_init__(self) -> None:
        if self.range_start and self.range_end and self.range_end <= self.range_start:
            raise InvalidFieldError("to", "The end of the range must be after its start.")

    def get_earliest_start(self, now: datetime) -> datetime:
        """No matching event starts earlier, so indexes can skip the city's history."""
        return self._get_effective_start(now) - MAX_EVENT_DURATION

    def build_parameters(self, now: datetime) -> dict[str, object]:
        """Return the parameters of `MATCHES_FILTER` and `STARTS_IN_RANGE`."""
        return {
            "user_id": self.user_id,
            "city_id": self.city_id,
            "range_start": self._get_effective_start(now),
            "earliest_start": self.get_earliest_start(now),
            "range_end": self.range_end or MAX_TIME,
            "venue_id": self.venue_id,
            "genre_id": self.genre_id,
        }

    def _get_effective_start(self, now: datetime) -> datetime:
        return max(self.range_start or now, now)

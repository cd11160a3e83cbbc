"""Turns the times that a listing states into the instants that an event stores."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from setlight.events.models import MAX_EVENT_DURATION
from setlight.imports.parsers.types import MAX_YEAR, MIN_YEAR, InvalidItemError, ParsedEvent

_DEFAULT_START_TIME = time(22)
_DEFAULT_DURATION = timedelta(hours=6)
_DEFAULT_SET_DURATION = timedelta(hours=1)
_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Schedule:
    starts_at: datetime
    ends_at: datetime
    is_start_time_known: bool
    is_end_estimated: bool


def build_schedule(event: ParsedEvent, zone: ZoneInfo) -> Schedule:
    if not MIN_YEAR <= event.start.year < MAX_YEAR:
        raise InvalidItemError(f"Its year isn’t between {MIN_YEAR} and {MAX_YEAR}.")
    starts_at = convert_to_utc(event.start, zone)
    stated_end = _get_stated_end(event, starts_at, zone)
    set_ends = [
        convert_to_utc(item.start, zone) + _DEFAULT_SET_DURATION
        for item in event.sets
        if item.start
    ]
    ends_at = stated_end or max([starts_at + _DEFAULT_DURATION, *set_ends])
    return Schedule(
        starts_at=starts_at,
        ends_at=min(ends_at, starts_at + MAX_EVENT_DURATION),
        is_start_time_known=isinstance(event.start, datetime),
        is_end_estimated=stated_end is None or ends_at - starts_at > MAX_EVENT_DURATION,
    )


def convert_to_utc(value: date | datetime, zone: ZoneInfo) -> datetime:
    if not isinstance(value, datetime):
        value = datetime.combine(value, _DEFAULT_START_TIME)
    return value.replace(tzinfo=value.tzinfo or zone).astimezone(UTC)


def _get_stated_end(event: ParsedEvent, starts_at: datetime, zone: ZoneInfo) -> datetime | None:
    if event.end is None or not MIN_YEAR <= event.end.year <= MAX_YEAR:
        return None
    if not isinstance(event.end, datetime):
        # A date gives no closing time, but shows that a festival outlasts the maximum duration.
        is_festival = event.end - starts_at.astimezone(zone).date() > _DAY
        return convert_to_utc(event.end, zone) if is_festival else None
    ends_at = convert_to_utc(event.end, zone)
    if ends_at < starts_at:
        # Some listings keep the start's date for an end after midnight.
        ends_at = convert_to_utc(event.end + _DAY, zone)
    return ends_at if ends_at > starts_at else None

"""Parser for iCalendar feeds and files. Attendees and organizers are never read."""

import re
import time
from collections import defaultdict
from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, timedelta

import recurring_ical_events
from icalendar import Calendar, Component

from setlight.imports.fetching.urls import MAX_URL_LENGTH
from setlight.imports.parsers.text import (
    MAX_DESCRIPTION_LENGTH,
    clean_text,
    split_cancellation_mark,
)
from setlight.imports.parsers.types import (
    UNTITLED_EVENT_LABEL,
    ImportFileError,
    InvalidItemError,
    ParsedEvent,
    ParsedVenue,
    ParseResult,
    SkippedItem,
)
from setlight.imports.parsers.values import clean_url, parse_coordinates, parse_location_text

_RECURRENCE_HORIZON = timedelta(days=180)
# A rule that never matches costs seconds to evaluate, so a calendar's rules share a CPU budget.
_MAX_EXPANSION_SECONDS = 30
_FREQUENT_RULE = re.compile(r"FREQ=(SECONDLY|MINUTELY|HOURLY)|BY(HOUR|MINUTE|SECOND)=\d+,")
_RECURRENCE_PROPERTIES = ("RRULE", "RDATE")
# What icalendar and recurring-ical-events raise for malformed properties.
_MALFORMED_DATA_ERRORS = (ValueError, TypeError, LookupError, AttributeError, OverflowError)


@dataclass(frozen=True)
class RecurrenceWindow:
    start: datetime
    end: datetime

    @classmethod
    def from_now(cls, now: datetime, *, history: timedelta) -> "RecurrenceWindow":
        return cls(now - history, now + _RECURRENCE_HORIZON)


def parse_calendar(text: str, window: RecurrenceWindow) -> ParseResult:
    """Return every single event of the calendar, and the recurrences inside `window`."""
    components_by_uid: dict[str, list[Component]] = defaultdict(list)
    for index, component in enumerate(_read_components(text)):
        components_by_uid[_get_text(component, "UID") or f"#{index}"].append(component)
    result = ParseResult(is_exhaustive=True)
    expansion_seconds = 0.0
    for components in components_by_uid.values():
        try:
            if any(name in item for item in components for name in _RECURRENCE_PROPERTIES):
                if expansion_seconds > _MAX_EXPANSION_SECONDS:
                    # The events that this series imported earlier must not be withdrawn.
                    result.is_exhaustive = False
                    raise InvalidItemError("The calendar has too many repeating events.")
                started_at = time.thread_time()
                events = _expand_series(components, window)
                expansion_seconds += time.thread_time() - started_at
            else:
                events = [_parse_event(item) for item in _drop_old_revisions(components)]
            result.events += events
        except (InvalidItemError, *_MALFORMED_DATA_ERRORS) as error:
            is_explained = isinstance(error, InvalidItemError)
            reason = str(error) if is_explained else "Its date or repeat rule is damaged."
            label = clean_text(_get_text(components[0], "SUMMARY")) or UNTITLED_EVENT_LABEL
            result.skipped_items.append(SkippedItem(label, reason))
    return result


def _read_components(text: str) -> list[Component]:
    # Editors add blank lines and trailing spaces, which icalendar takes for content.
    unfolded_text = re.sub(r"\n[ \t]", "", re.sub(r"[\r\n]+", "\n", text))
    lines = "\n".join(line.strip() for line in unfolded_text.split("\n"))
    try:
        # Bytes, because `from_ical` may treat a string as a file path.
        calendars = Calendar.from_ical(lines.encode(errors="replace"), multiple=True)
    except _MALFORMED_DATA_ERRORS as error:
        raise ImportFileError("The calendar is damaged. Export it again.") from error
    if not calendars:
        raise ImportFileError("The calendar is cut off before its end. Export it again.")
    return [component for calendar in calendars for component in calendar.walk("VEVENT")]


def _drop_old_revisions(components: list[Component]) -> list[Component]:
    """Return the components of one UID that have the highest SEQUENCE for their occurrence."""
    ordered_components = sorted(components, key=lambda item: int(item.get("SEQUENCE", 0)))
    highest_sequence = int(ordered_components[-1].get("SEQUENCE", 0))
    return [
        item
        for item in components
        if "RECURRENCE-ID" in item or int(item.get("SEQUENCE", 0)) == highest_sequence
    ]


def _expand_series(components: list[Component], window: RecurrenceWindow) -> list[ParsedEvent]:
    series = Calendar()
    for component in components:
        if _FREQUENT_RULE.search(component.to_ical().decode().replace("\r\n ", "").upper()):
            raise InvalidItemError("It repeats more than once a day.")
        _check_component(component)
        series.add_component(component)
    occurrences = recurring_ical_events.of(series).between(window.start, window.end)
    uid = clean_text(_get_text(components[0], "UID")) or None
    return [replace(_parse_event(item), external_series_id=uid) for item in occurrences]


def _check_component(component: Component) -> None:
    if _get_text(component, "CLASS").upper() in ("PRIVATE", "CONFIDENTIAL"):
        raise InvalidItemError("It is marked private.")
    if "DTSTART" not in component:
        raise InvalidItemError("It has no date.")


def _parse_event(component: Component) -> ParsedEvent:
    _check_component(component)
    title, has_cancellation_mark = split_cancellation_mark(
        clean_text(_get_text(component, "SUMMARY"))
    )
    start = _get_date(component, "DTSTART")
    return ParsedEvent(
        title=title,
        start=start,
        end=_read_end(component, start),
        venue=_read_venue(component),
        is_cancelled=has_cancellation_mark or _get_text(component, "STATUS").upper() == "CANCELLED",
        ticket_url=clean_url(_get_text(component, "URL")[: MAX_URL_LENGTH + 1]),
        external_id=_read_external_id(component),
        description=clean_text(_get_text(component, "DESCRIPTION"), MAX_DESCRIPTION_LENGTH),
    )


def _read_end(component: Component, start: date | datetime) -> date | datetime | None:
    """Return None for an all-day entry, whose exclusive end says nothing about closing time."""
    if not isinstance(start, datetime):
        return None
    if "DTEND" in component:
        return _get_date(component, "DTEND")
    duration = getattr(component.get("DURATION"), "dt", None)
    if not isinstance(duration, timedelta):
        return None
    # A duration is elapsed time, whereas addition in a time zone is by wall-clock time.
    return (start.astimezone(UTC) if start.tzinfo else start) + duration


def _read_venue(component: Component) -> ParsedVenue:
    venue = parse_location_text(_get_text(component, "LOCATION"))
    position = component.get("GEO")
    coordinates = parse_coordinates(
        getattr(position, "latitude", None), getattr(position, "longitude", None)
    )
    return replace(venue, coordinates=coordinates or venue.coordinates)


def _read_external_id(component: Component) -> str | None:
    uid = clean_text(_get_text(component, "UID"))
    if not uid or "RECURRENCE-ID" not in component:
        return uid or None
    occurrence = _get_date(component, "RECURRENCE-ID")
    if isinstance(occurrence, datetime) and occurrence.tzinfo:
        occurrence = occurrence.astimezone(UTC)
    return f"{uid}/{occurrence.isoformat()}"


def _get_date(component: Component, name: str) -> date | datetime:
    value = getattr(component[name], "dt", None)
    if not isinstance(value, date):
        raise ValueError(f"{name} is {value!r}, not a date")
    return value


def _get_text(component: Component, name: str) -> str:
    value = component.get(name, "")
    return str(value[0] if isinstance(value, list) else value).strip()

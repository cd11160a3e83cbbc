"""Entry point for listings: picks the parser from the content, whatever the file is called."""

import re
from collections import Counter
from dataclasses import replace

from setlight.imports.parsers.calendar import RecurrenceWindow, parse_calendar
from setlight.imports.parsers.schema_org import parse_json_ld_document, parse_web_page
from setlight.imports.parsers.text import decode_text
from setlight.imports.parsers.types import ImportFileError, ParsedEvent, ParseResult

_CALENDAR_START = re.compile(r"\s*BEGIN:VCALENDAR", re.IGNORECASE)
_CALENDAR_PREFIX_BYTES = 1024


class NoEventDataError(ImportFileError):
    def __init__(self) -> None:
        super().__init__(
            "This page has no event data that we can read (schema.org or iCalendar). "
            "Link a calendar feed or upload an .ics file instead."
        )


def is_calendar(content: bytes) -> bool:
    """Check the first line only. Dropping null bytes makes UTF-16 comparable too."""
    prefix = content[:_CALENDAR_PREFIX_BYTES].replace(b"\0", b"").decode("ascii", errors="ignore")
    return _CALENDAR_START.match(prefix) is not None


def parse_listing(
    content: bytes, window: RecurrenceWindow, page_url: str | None = None
) -> ParseResult:
    """Parse a web page, a JSON-LD document or a calendar. Raise `ImportFileError` for others."""
    text = decode_text(content)
    if is_calendar(content):
        result = parse_calendar(text, window)
    elif text.lstrip().startswith(("{", "[")):
        result = parse_json_ld_document(text, page_url)
    else:
        result = parse_web_page(text, page_url)
    if not (result.events or result.skipped_items or result.event_links or result.is_exhaustive):
        raise NoEventDataError
    result.events = deduplicate_events(result.events)
    return result


def deduplicate_events(events: list[ParsedEvent]) -> list[ParsedEvent]:
    """Drop repeated events, and clear each `external_id` that several events share."""
    events_by_identity: dict[object, ParsedEvent] = {}
    for event in events:
        identity = (event.label.casefold(), event.start, event.venue.name, event.venue.locality)
        first_event = events_by_identity.setdefault(identity, event)
        if len(event.sets) > len(first_event.sets):
            events_by_identity[identity] = event
    id_counts = Counter(event.external_id for event in events_by_identity.values())
    return [
        event if id_counts[event.external_id] == 1 else replace(event, external_id=None)
        for event in events_by_identity.values()
    ]

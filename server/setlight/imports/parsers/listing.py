"""Entry point for listings: picks the parser from the content, whatever the file is called."""

from collections import Counter
from dataclasses import replace

from setlight.imports.parsers.calendar import RecurrenceWindow, parse_calendar
from setlight.imports.parsers.schema_org import parse_json_ld_document, parse_web_page
from setlight.imports.parsers.text import decode_text, is_calendar
from setlight.imports.parsers.types import ImportFileError, ParsedEvent, ParseResult


class NoEventDataError(ImportFileError):
    def __init__(self) -> None:
        super().__init__(
            "This page has no event data that we can read (schema.org or iCalendar). "
            "Link a calendar feed or upload an .ics file instead."
        )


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
    if not (result.has_event_data or result.event_links):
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

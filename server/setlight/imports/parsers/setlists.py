"""Parsers for setlist titles ("date - DJ @ venue, city") and cue sheets."""

import re
from dataclasses import replace

from setlight.imports.parsers.regions import is_region_only
from setlight.imports.parsers.spreadsheet_dates import DateOrder, detect_date_order, parse_start
from setlight.imports.parsers.table import find_table
from setlight.imports.parsers.text import clean_name, clean_text, decode_text
from setlight.imports.parsers.types import (
    ImportFileError,
    InvalidItemError,
    ParsedEvent,
    ParsedSet,
    ParsedVenue,
    ParseResult,
    SkippedItem,
)

_TITLE_FORMAT = "date - DJ @ venue, city"
_TITLE = re.compile(
    r"(?P<date>(?=.{0,12}\d{4}|\d\d?[-/.]\d\d?[-/.]\d\d).{4,30}?) [-–—] "
    r"(?P<artists>[^@]+?)(?: ?@ ?(?P<location>.+))?"
)
_TITLE_COLUMNS = dict.fromkeys(["mixtitle", "settitle", "setlisttitle", "setlist", "mix"], "Title")
_TRAILING_NOTE = re.compile(r" \([^()]*\)$")
_CUE_TRACK = re.compile(r"^[ \t]*TRACK[ \t]+\d+[ \t]+AUDIO", re.IGNORECASE | re.MULTILINE)
_CUE_COMMAND = re.compile(
    r"^[ \t]*(REM DATE|TITLE|PERFORMER)[ \t]+(.+)", re.IGNORECASE | re.MULTILINE
)


def parse_setlists(content: bytes, date_order: DateOrder | None = None) -> ParseResult:
    """Parse a cue sheet, a file with one title a line, or a table with a column of titles."""
    text = "\n".join(decode_text(content).splitlines())
    if track := _CUE_TRACK.search(text):
        return ParseResult(events=[_parse_cue_sheet(text[: track.start()], date_order)])
    line_numbers_by_title = _read_titles(text)
    matches = {title: _TITLE.fullmatch(title) for title in line_numbers_by_title}
    if not any(matches.values()):
        raise ImportFileError(
            f"The file names no gig. It needs titles of the form “{_TITLE_FORMAT}” or a cue "
            "sheet; a plain track list has no date, DJ or venue."
        )
    date_order = date_order or detect_date_order(
        (line_numbers_by_title[title], match["date"]) for title, match in matches.items() if match
    )
    result = ParseResult()
    for title, match in matches.items():
        try:
            if match is None:
                raise InvalidItemError(f"“{title}” doesn’t have the form “{_TITLE_FORMAT}”.")
            result.events.append(_parse_title(match, date_order))
        except InvalidItemError as error:
            label = f"Line {line_numbers_by_title[title]}"
            result.skipped_items.append(SkippedItem(label, str(error)))
    result.events = list(dict.fromkeys(result.events))
    return result


def _read_titles(text: str) -> dict[str, int]:
    """Return each distinct title with the number of its first line."""
    table = find_table(text, _TITLE_COLUMNS) or find_table(text, {"title": "Title"})
    if table and len(table.header) > 1:
        titles = [(row.line_number, row.cells["Title"]) for row in table.iterate_rows()]
    else:
        first_index = table.header_line_number if table else 0
        lines = list(enumerate(text.split("\n"), start=1))[first_index:]
        titles = [(line_number, clean_text(line).strip('"')) for line_number, line in lines]
    line_numbers_by_title: dict[str, int] = {}
    for line_number, title in titles:
        if title:
            line_numbers_by_title.setdefault(title, line_number)
    return line_numbers_by_title


def _parse_title(match: re.Match[str], date_order: DateOrder) -> ParsedEvent:
    """The location is "venue", "venue, city" or "party, venue, city", then maybe a country."""
    location = _TRAILING_NOTE.sub("", match["location"] or "")
    parts = [part.strip() for part in location.split(",")]
    region_count = 0
    while len(parts) - region_count > 2 and is_region_only(parts[-1 - region_count]):
        region_count += 1
    event = ParsedEvent(
        "", parse_start(match["date"], date_order), sets=(ParsedSet(match["artists"]),)
    )
    # "A, B, Italy" is a venue in the city B, or else a party at the known venue B.
    alternative = _locate_event(event, parts, 1) if region_count else None
    return replace(_locate_event(event, parts, region_count + 1), alternative=alternative)


def _locate_event(event: ParsedEvent, parts: list[str], locality_part_count: int) -> ParsedEvent:
    venue_index = max(len(parts) - locality_part_count - 1, 0)
    locality = ", ".join(parts[venue_index + 1 :])
    venue = ParsedVenue(name=clean_name(parts[venue_index]), locality=clean_name(locality))
    return replace(event, title=", ".join(parts[:venue_index]), venue=venue)


def _parse_cue_sheet(header: str, date_order: DateOrder | None) -> ParsedEvent:
    values = {
        name.upper(): clean_text(value).strip('"') for name, value in _CUE_COMMAND.findall(header)
    }
    title = _TITLE.fullmatch(values.get("TITLE", ""))
    date_text = title["date"] if title else values.get("REM DATE")
    artists = title["artists"] if title else clean_name(values.get("PERFORMER", ""))
    if not date_text or not artists:
        raise ImportFileError("The cue sheet needs REM DATE and PERFORMER above its first track.")
    date_order = date_order or detect_date_order([(1, date_text)])
    try:
        if title:
            return _parse_title(title, date_order)
        return ParsedEvent("", parse_start(date_text, date_order), sets=(ParsedSet(artists),))
    except InvalidItemError as error:
        raise ImportFileError(str(error)) from error

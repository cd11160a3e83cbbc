"""Parser for running orders: one row per set, grouped into events by title, date and venue."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping
from dataclasses import replace
from datetime import date, datetime
from typing import NamedTuple

from setlight.core.text import normalize_name
from setlight.imports.parsers.running_order import date_sets, split_sets
from setlight.imports.parsers.spreadsheet_dates import DateOrder, detect_date_order, parse_date_cell
from setlight.imports.parsers.table import Row, Table, find_table
from setlight.imports.parsers.text import clean_name, decode_text, split_cancellation_mark
from setlight.imports.parsers.types import (
    MAX_YEAR,
    MIN_YEAR,
    OVERSIZED_LINEUP_REASON,
    ImportFileError,
    InvalidItemError,
    ParsedEvent,
    ParsedSet,
    ParsedVenue,
    ParseResult,
    SkippedItem,
)
from setlight.lineups.schemas import MAX_SLOT_COUNT
from setlight.lineups.time_parser import OPEN_END

_HEADINGS_BY_COLUMN = {
    "Event": ["event", "eventname", "title", "party"],
    "Date": ["date", "eventdate"],
    "Venue": ["venue", "venuename", "club"],
    "City": ["city"],
    "Room": ["room", "floor", "stage"],
    "Artist": ["artist", "artists", "artistname", "dj"],
    "Set start": ["setstart", "start", "starttime"],
    "Set end": ["setend", "end", "endtime"],
}
_COLUMNS_BY_HEADING = {
    heading: column for column, headings in _HEADINGS_BY_COLUMN.items() for heading in headings
}
_EVENT_COLUMNS = ["Event", "Date", "Venue", "City"]
_REQUIRED_COLUMNS = [*_EVENT_COLUMNS, "Artist"]
_GROUPING_COLUMNS = {"Event", "Venue", "City", "Room"}
_DATE_COLUMNS = ["Date", "Set start", "Set end"]
_MAX_DAYS_FROM_EVENT_DATE = 7
_OPEN_END = re.compile(OPEN_END, re.IGNORECASE)
_SHORT_TIME = re.compile(r"midnight|(?P<hour>\d\d??)(?P<minute>\d\d)? ?(?:h|uhr)?", re.IGNORECASE)
# In an artist's cell, the text after "presents" names their show.
_SHOW_TITLE = re.compile(r" (?:presents?|pres\.) .*", re.IGNORECASE)


class _EventKey(NamedTuple):
    title: str
    day: date
    venue: ParsedVenue


class _Spellings:
    """Keeps the rows of an event together when a name varies in case, accents or punctuation."""

    def __init__(self) -> None:
        self._first_spellings: dict[tuple[str, ...], str] = {}

    def unify_row(self, row: Row) -> Row:
        cells = dict(row.cells)
        for column in cells.keys() & _GROUPING_COLUMNS:
            letters = re.sub(r"\W", "", normalize_name(cells[column])) or cells[column]
            key = (column, letters, row.cells["Date"])
            cells[column] = self._first_spellings.setdefault(key, cells[column])
        return replace(row, cells=cells)


def parse_lineup_csv(content: bytes, date_order: DateOrder | None = None) -> ParseResult:
    table = _find_lineup_table(decode_text(content))
    date_order = date_order or detect_date_order(
        (row.line_number, row.cells.get(column, ""))
        for row in table.iterate_rows()
        for column in _DATE_COLUMNS
    )
    result = ParseResult()
    spellings = _Spellings()
    sets_by_event: dict[_EventKey, list[ParsedSet]] = defaultdict(list)
    for row in _fill_merged_cells(table.iterate_rows()):
        try:
            key, parsed_set = _parse_row(spellings.unify_row(row), date_order)
            sets_by_event[key].append(parsed_set)
        except InvalidItemError as error:
            result.skipped_items.append(SkippedItem(f"Line {row.line_number}", str(error)))
    for key, listed_sets in sets_by_event.items():
        sets = _drop_repeated_sets(listed_sets)
        if len(sets) > MAX_SLOT_COUNT:
            label = f"{key.title}, {key.day}"
            result.skipped_items.append(SkippedItem(label, OVERSIZED_LINEUP_REASON))
            continue
        for part_index, part in enumerate(split_sets(date_sets(sets))):
            result.events.append(_build_event(key, part, part_index))
    if not result.events and not result.skipped_items:
        raise ImportFileError("The file has no rows below its header.")
    return result


def _find_lineup_table(text: str) -> Table:
    table = find_table(text, _COLUMNS_BY_HEADING)
    found_columns = table.indexes_by_column if table else {}
    missing_columns = [column for column in _REQUIRED_COLUMNS if column not in found_columns]
    if table is None or missing_columns:
        raise ImportFileError(
            f"The header row lacks these columns: {', '.join(missing_columns)}. "
            f"Save the sheet as CSV with the columns {', '.join(_HEADINGS_BY_COLUMN)}."
        )
    return table


def _fill_merged_cells(rows: Iterable[Row]) -> Iterator[Row]:
    """A spreadsheet saves a merged cell in its first row only, and leaves the others empty."""
    previous_cells: Mapping[str, str] = {}
    for row in rows:
        cells = dict(row.cells)
        is_continuation = not any(cells[column] for column in _EVENT_COLUMNS)
        # A number alone below the artists is a total.
        if is_continuation and previous_cells and not cells["Artist"].isdigit():
            for column in cells.keys() & {*_EVENT_COLUMNS, "Room"}:
                cells[column] = cells[column] or previous_cells[column]
        previous_cells = cells
        yield replace(row, cells=cells)


def _parse_row(row: Row, date_order: DateOrder) -> tuple[_EventKey, ParsedSet]:
    if row.has_extra_cells:
        raise InvalidItemError("It has more cells than the header. Quote cells with a separator.")
    day, _ = parse_date_cell(row.cells["Date"], date_order)
    if day is None:
        raise InvalidItemError("It has no date.")
    if not MIN_YEAR <= day.year <= MAX_YEAR:
        raise InvalidItemError(f"Its year isn’t between {MIN_YEAR} and {MAX_YEAR}.")
    artists = clean_name(row.cells["Artist"])
    if artists is None:
        raise InvalidItemError("It names no artist.")
    venue = ParsedVenue(name=clean_name(row.cells["Venue"]), locality=clean_name(row.cells["City"]))
    return _EventKey(row.cells["Event"], day, venue), ParsedSet(
        artists=_SHOW_TITLE.sub("", artists),
        start=_parse_set_time(row.cells.get("Set start", ""), day, date_order),
        end=_parse_set_time(row.cells.get("Set end", ""), day, date_order),
        room=clean_name(row.cells.get("Room", "")),
    )


def _parse_set_time(text: str, event_day: date, date_order: DateOrder) -> datetime | None:
    if _OPEN_END.fullmatch(text):
        return None
    if short_time := _SHORT_TIME.fullmatch(text):
        text = f"{short_time['hour'] or 0}:{short_time['minute'] or '00'}"
    day, clock_time = parse_date_cell(clean_name(text) or "", date_order)
    if day and abs((day - event_day).days) > _MAX_DAYS_FROM_EVENT_DATE:
        raise InvalidItemError(f"The set time “{text}” is far from the event’s date, {event_day}.")
    return None if clock_time is None else datetime.combine(day or event_day, clock_time)


def _drop_repeated_sets(sets: list[ParsedSet]) -> list[ParsedSet]:
    """Drop repeated rows, and the rows without a time of an artist who has one with a time."""
    timed_artists = {item.artists.casefold() for item in sets if item.start}
    return [
        item
        for item in dict.fromkeys(sets)
        if item.start or item.artists.casefold() not in timed_artists
    ]


def _build_event(key: _EventKey, sets: list[ParsedSet], part_index: int) -> ParsedEvent:
    title, is_cancelled = split_cancellation_mark(key.title)
    last_start = max((item.start for item in sets if item.start), default=None)
    last_end = max((item.end for item in sets if item.end), default=None)
    return ParsedEvent(
        title=title,
        start=sets[0].start or key.day,
        end=last_end if last_start and last_end and last_end > last_start else None,
        venue=key.venue,
        sets=tuple(sets),
        is_cancelled=is_cancelled,
        external_id=f"{normalize_name(title)}/{key.day}/{part_index}",
    )

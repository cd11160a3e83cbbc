import csv
import io
from contextlib import suppress
from datetime import UTC, date, datetime, time, timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from setlight.imports.parsers.calendar import RecurrenceWindow
from setlight.imports.parsers.lineup_csv import parse_lineup_csv
from setlight.imports.parsers.listing import parse_listing
from setlight.imports.parsers.running_order import date_sets, split_sets
from setlight.imports.parsers.setlists import parse_setlists
from setlight.imports.parsers.spreadsheet_dates import DateOrder, parse_date_cell
from setlight.imports.parsers.text import decode_text
from setlight.imports.parsers.types import ImportFileError, ParsedSet
from tests.imports.listings import (
    LINEUP_HEADER,
    build_calendar,
    build_entry,
    build_event_node,
    build_page,
)

WINDOW = RecurrenceWindow(datetime(2027, 1, 1, tzinfo=UTC), datetime(2027, 3, 1, tzinfo=UTC))
seeded = settings(derandomize=True, deadline=None, max_examples=60, database=None)
days = st.dates(date(1990, 1, 1), date(2040, 1, 1))
clock_times = st.builds(time, st.integers(0, 23), st.sampled_from([0, 30]))
property_names = st.sampled_from([*build_event_node(), "@id", "url", "offers", "address", "geo"])
json_values = st.recursive(
    st.none() | st.floats() | st.text(max_size=12),
    lambda values: st.lists(values, max_size=2) | st.dictionaries(property_names, values),
    max_leaves=6,
)


@seeded
@given(st.dictionaries(property_names.filter(lambda name: name != "@type"), json_values))
def test_event_with_any_property_values_is_parsed_or_skipped(overrides):
    result = parse_listing(build_page(build_event_node(**overrides)), WINDOW)

    assert len(result.events) + len(result.skipped_items) == 1


@seeded
@given(
    st.sampled_from(["DTSTART", "DTEND", "DURATION", "RRULE", "GEO", "URL", "LOCATION"]),
    st.text(st.characters(categories=["L", "N", "P"]), max_size=16),
)
def test_entry_with_any_property_value_is_parsed_or_skipped(name, value):
    result = parse_listing(build_calendar(build_entry(**{name: value})), WINDOW)

    assert len(result.events) + len(result.skipped_items) == 1


@seeded
@given(st.binary(max_size=60) | st.text(max_size=60).map(str.encode))
def test_arbitrary_content_yields_no_event(content):
    for parse in (parse_lineup_csv, parse_setlists, lambda data: parse_listing(data, WINDOW)):
        with suppress(ImportFileError):
            assert parse(content).events == []


@seeded
@given(
    days,
    clock_times,
    st.sampled_from(
        ["%Y-%m-%dT%H:%M:%S", "%d.%m.%Y %H.%M", "%b %d, %Y %I:%M %p", "%d/%m/%Y %H:%M"]
    ),
)
def test_date_spelling_round_trips(day, clock_time, pattern):
    text = datetime.combine(day, clock_time).strftime(pattern)

    assert parse_date_cell(text, DateOrder.DAY_FIRST) == (day, clock_time)


@seeded
@given(st.from_regex(r'DJ [a-zøé,;"|]{1,8}', fullmatch=True), st.sampled_from(",;\t|"), days)
def test_artist_round_trips_with_any_delimiter(artist, delimiter, day):
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter).writerows(
        [LINEUP_HEADER.split(","), ["Night", day, "Tiefbau", "Berlin", "", artist, "", ""]]
    )

    [event] = parse_lineup_csv(output.getvalue().encode()).events

    assert (event.start, event.sets[0].artists) == (day, artist)


@seeded
@given(days, st.lists(st.tuples(clock_times, clock_times, st.sampled_from("AB")), max_size=12))
def test_running_order_keeps_every_set_in_events_of_at_most_24_hours(day, rows):
    sets = [
        ParsedSet(str(index), datetime.combine(day, start), datetime.combine(day, end), room)
        for index, (start, end, room) in enumerate(rows)
    ]

    parts = split_sets(date_sets(sets))

    assert sorted(int(item.artists) for part in parts for item in part) == list(range(len(sets)))
    for part in parts:
        last_end = max(item.end or item.start for item in part)
        assert last_end - part[0].start <= timedelta(hours=24)


@seeded
@given(st.text("Røza €$¥\u00a0ÄШ", min_size=1), st.sampled_from(["utf-8", "utf-8-sig", "utf-16"]))
def test_unicode_text_is_never_misread(text, encoding):
    assert decode_text(text.encode(encoding)) == text

import json
from datetime import UTC, date, datetime, timedelta

import pytest

from setlight.imports.parsers import schema_org
from setlight.imports.parsers.calendar import RecurrenceWindow
from setlight.imports.parsers.listing import parse_listing
from setlight.imports.parsers.types import ImportFileError, ParsedVenue
from tests.imports.listings import build_calendar, build_entry, build_event_node, build_page

WINDOW = RecurrenceWindow(datetime(2027, 1, 1, tzinfo=UTC), datetime(2027, 6, 30, tzinfo=UTC))
MICRODATA = """<div itemscope itemtype="https://schema.org/Event"><b itemprop="name">Low Orbit</b>
<time itemprop="startDate" datetime="2027-02-05 22:00:00"></time>
<p itemprop="location" itemscope itemtype="https://schema.org/Place"><i itemprop="name">Tiefbau</i>
</p><meta itemprop="performer" content="Røza"></div>""".encode()
BERLIN_START = "DTSTART;TZID=Europe/Berlin:20270326T230000"


def parse_single_event(content, page_url=None):
    [event] = parse_listing(content, WINDOW, page_url).events
    return event


def parse_node(**overrides):
    return parse_single_event(
        build_page(build_event_node(**overrides)), "https://gigs.example/dates"
    )


@pytest.mark.parametrize(
    "document",
    [
        [[build_event_node()]],
        {"@graph": [{"@type": "MusicGroup", "subjectOf": [build_event_node()]}]},
        {"itemListElement": [{"@type": "ListItem", "item": build_event_node()}]},
        {"@type": "EventVenue", "name": "Kesselwerk", "event": build_event_node()},
        [build_event_node(), build_event_node()],
    ],
)
def test_event_is_found_once_at_any_depth(document):
    assert parse_single_event(build_page(document)).title == "Low Orbit"


def test_bare_json_ld_document_is_read():
    assert parse_single_event(json.dumps(build_event_node()).encode()).title == "Low Orbit"


def test_reference_resolves_across_blocks():
    page = build_page(build_event_node(performer={"@id": "#dj"}), {"@id": "#dj", "name": "Røza"})

    assert parse_single_event(page).sets[0].artists == "Røza"


def test_nested_event_inherits_its_venue():
    venue = {"name": "Tiefbau", "address": "Berlin", "event": [build_event_node(location=None)]}

    assert parse_single_event(build_page(venue)).venue.name == "Tiefbau"


def test_malformed_block_is_reported_and_the_others_are_read():
    page = b'<script type="application/ld+json">{"a": </script>' + build_page(build_event_node())

    result = parse_listing(page, WINDOW)

    assert (len(result.events), len(result.skipped_items)) == (1, 1)


def test_microdata_is_read():
    event = parse_single_event(MICRODATA)

    assert (event.venue.name, event.sets[0].artists) == ("Tiefbau", "Røza")


def test_json_ld_takes_precedence_over_microdata_for_the_same_event():
    assert parse_single_event(MICRODATA + build_page(build_event_node())).venue.name == "Kesselwerk"


def test_page_without_structured_data_names_the_alternatives():
    with pytest.raises(ImportFileError, match="calendar feed"):
        parse_listing(b"<h1>Friday: Madra Vey</h1>", WINDOW)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2027-02-05T23:00:00+0200", "2027-02-05T23:00:00+02:00"),
        ("2027-02-05T23:00:00.000Z", "2027-02-05T23:00:00+00:00"),
        ("2027-2-5 23:00", "2027-02-05T23:00:00"),
        ("2027-2-5T9:00+1:00", "2027-02-05T09:00:00+01:00"),
        ("2027-02-05T23:00+01:00[Europe/Berlin]", "2027-02-05T23:00:00+01:00"),
        ("February 5, 2027 11:00 PM", "2027-02-05T23:00:00"),
        ("2027-02-05", "2027-02-05"),
        ("20270205T2300", "2027-02-05T23:00:00"),
        ("Fri, 05 Feb 2027 23:00:00 +0100", "2027-02-05T23:00:00+01:00"),
        ("Fri, 05 Feb 2027 23:00:00 -0000", "2027-02-05T23:00:00+00:00"),
        ("5 Feb 2027 23:00 EST", "2027-02-05T23:00:00-05:00"),
        ("February 5, 2027 8:00 PM EST", "2027-02-05T20:00:00-05:00"),
        ("February 5, 2027 23:00 CET", "2027-02-05T23:00:00+01:00"),
        ("Fri Feb 05 2027 23:00:00 GMT+0100 (Central European Time)", "2027-02-05T23:00:00+01:00"),
        ("5 Feb 2027 23:00 IST", "2027-02-05"),
        ("Fri, 5 Feb 2027 11:00 PM", "2027-02-05T23:00:00"),
        ("Thurs 4th Feb 2027", "2027-02-04"),
        ("Freitag, 5. Februar 2027 um 23 Uhr", "2027-02-05T23:00:00"),
        ("mar. 5 janv. 2027 à 23h30", "2027-01-05T23:30:00"),
        ("viernes, 5 de febrero de 2027, 23:00", "2027-02-05T23:00:00"),
        ("5 lutego 2027", "2027-02-05"),
        ("25/02/2027 23:00", "2027-02-25T23:00:00"),
    ],
)
def test_start_is_read_in_each_format(text, expected):
    assert parse_node(startDate=text).start.isoformat() == expected


@pytest.mark.parametrize("door_time", ["23:00", "2027-02-05T23:00:00"])
def test_door_time_completes_a_date(door_time):
    event = parse_node(startDate="2027-02-05", doorTime=door_time)

    assert event.start.isoformat() == "2027-02-05T23:00:00"


def test_sub_event_inherits_its_venue():
    page = build_page(build_event_node(subEvent=build_event_node(name="Day 2", location=None)))

    assert [event.venue.name for event in parse_listing(page, WINDOW).events] == ["Kesselwerk"] * 2


def test_performer_inside_a_role_is_read():
    event = parse_node(performer={"@type": "PerformanceRole", "performer": {"name": "Røza"}})

    assert event.sets[0].artists == "Røza"


def test_address_inside_the_venue_name_is_split_off():
    event = parse_node(location={"name": "Tiefbau, Uferstr. 2, Berlin"})

    assert event.venue == ParsedVenue("Tiefbau", "Uferstr. 2, Berlin")


def test_false_zero_offset_is_dropped_for_a_site_known_to_write_it():
    event = parse_node(startDate="2027-06-05T23:00+00:00", url="https://www.skiddle.com/e/1")

    assert event.start.tzinfo is None


@pytest.mark.parametrize(
    "text",
    [
        "soon",
        "2027-11",
        "202711",
        "46000",
        "5. Februar",
        "03/04/2027",
        "Mardi 03/04/2027",
        "5 listopada 2027",
        "5 Feb 2027 23:00 +01",
    ],
)
def test_incomplete_or_ambiguous_date_is_skipped_with_its_text(text):
    [item] = parse_listing(build_page(build_event_node(startDate=text)), WINDOW).skipped_items

    assert f"“{text}”" in item.reason


def test_page_past_the_cpu_budget_is_refused(monkeypatch):
    monkeypatch.setattr(schema_org, "_MAX_PARSE_SECONDS", -1)

    with pytest.raises(ImportFileError, match="too many events"):
        parse_node()


@pytest.mark.parametrize(
    ("name", "expected_title"),
    [
        ('<b>Low</b> <span class="red">Orbit</span>', "Low Orbit"),
        ("Low&lt;br /&gt;Orbit", "Low Orbit"),
        ("Nova <live> <a secret set> <3", "Nova <live> <a secret set> <3"),
    ],
)
def test_only_html_tags_are_removed_from_a_title(name, expected_title):
    assert parse_node(name=name).title == expected_title


def test_placeholders_are_not_names():
    event = parse_node(performer=["", {"name": "Organization"}], location={"name": "TBA"})

    assert (event.sets, event.venue.name) == ((), None)


@pytest.mark.parametrize(
    "overrides",
    [
        {"eventStatus": "https://schema.org/EventCancelled"},
        {"name": "[CANCELED] Low Orbit"},
        {"name": "CANCELLED Low Orbit"},
    ],
)
def test_status_or_title_mark_cancels_the_event(overrides):
    event = parse_node(**overrides)

    assert (event.title, event.is_cancelled) == ("Low Orbit", True)


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("http://shop.example/t?id=4& utm_source=x", "https://shop.example/t?id=4"),
        ("/tickets/low orbit", "https://gigs.example/tickets/low%20orbit"),
        ("javascript:alert(1)", None),
    ],
)
def test_ticket_url_is_absolute_https(url, expected):
    assert parse_node(offers={"url": url}).ticket_url == expected


def test_url_shared_by_several_events_identifies_none():
    nodes = [build_event_node(name=name, url="https://gigs.example/") for name in "AB"]

    events = parse_listing(build_page(nodes), WINDOW).events

    assert [event.external_id for event in events] == [None, None]


@pytest.mark.parametrize(
    ("location", "expected"),
    [
        ("Ufer&amp; // Uferstr. 2, Berlin", ParsedVenue("Ufer&", "Uferstr. 2, Berlin")),
        ("52.5057\\, 13.4392", ParsedVenue(coordinates=(52.5057, 13.4392))),
        ("Tiefbau (Uferstr. 2\\, Berlin)", ParsedVenue("Tiefbau", "Uferstr. 2, Berlin")),
        ("TBC", ParsedVenue()),
    ],
)
def test_calendar_location_is_split_into_its_parts(location, expected):
    assert parse_single_event(build_calendar(build_entry(LOCATION=location))).venue == expected


def test_calendar_duration_gives_the_end():
    event = parse_single_event(build_calendar(build_entry("DURATION:PT3H")))

    assert event.end - event.start == timedelta(hours=3)


def test_calendar_duration_is_elapsed_time_across_a_clock_change():
    entry = build_entry("DTSTART;TZID=Europe/Berlin:20271030T230000", "DURATION:PT8H", DTSTART=None)

    event = parse_single_event(build_calendar(entry))

    assert event.end == datetime.fromisoformat("2027-10-31T06:00+01:00")


def test_all_day_entry_has_a_date_and_no_end():
    event = parse_single_event(build_calendar(build_entry(DTSTART="20270205", DTEND="20270206")))

    assert (event.start, event.end) == (date(2027, 2, 5), None)


def test_unbounded_rule_keeps_local_time_and_stops_at_the_window():
    entry = build_entry(BERLIN_START, "RRULE:FREQ=WEEKLY", "EXDATE:20270409T210000Z", DTSTART=None)

    starts = [event.start for event in parse_listing(build_calendar(entry), WINDOW).events]

    assert [f"{start:%d %b %H:%M}" for start in (*starts[:3], starts[-1])] == [
        "26 Mar 23:00",
        "02 Apr 23:00",
        "16 Apr 23:00",
        "25 Jun 23:00",
    ]


def test_override_cancels_one_occurrence():
    series = build_entry("RRULE:FREQ=DAILY;COUNT=3")
    override = build_entry(
        "RECURRENCE-ID:20270206T230000", "STATUS:CANCELLED", DTSTART="20270206T230000"
    )

    events = parse_listing(build_calendar(series, override), WINDOW).events

    assert [event.start.day for event in events if event.is_cancelled] == [6]


@pytest.mark.parametrize(
    ("entry", "expected_reason"),
    [
        (build_entry("CLASS:PRIVATE"), "private"),
        (build_entry("RRULE:FREQ=SECONDLY"), "more than once a day"),
        (build_entry(DTSTART="tomorrow"), "damaged"),
        (build_entry(DTSTART=None), "no date"),
    ],
)
def test_unusable_entry_is_skipped_and_the_others_are_read(entry, expected_reason):
    result = parse_listing(build_calendar(entry, build_entry(UID="a2")), WINDOW)

    assert len(result.events) == 1
    assert expected_reason in result.skipped_items[0].reason


def test_blank_lines_and_trailing_spaces_change_nothing():
    calendar = build_calendar(build_entry("STATUS:CANCELLED"))

    assert parse_single_event(calendar.replace(b"\r\n", b"  \n\n")) == parse_single_event(calendar)


def test_truncated_calendar_is_refused():
    with pytest.raises(ImportFileError, match="Export it again"):
        parse_listing(build_calendar(build_entry())[:-20], WINDOW)

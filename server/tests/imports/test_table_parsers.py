from datetime import date

import pytest

from setlight.imports.parsers.lineup_csv import parse_lineup_csv
from setlight.imports.parsers.setlists import parse_setlists
from setlight.imports.parsers.spreadsheet_dates import DateOrder
from setlight.imports.parsers.types import ImportFileError, ParsedVenue
from tests.imports.listings import LINEUP_HEADER, build_lineup_csv

ROW = "Säule,2019-03-15,Tiefbau,Berlin,Hall,Røza,2019-03-15 23:00,2019-03-16 01:30"
CLEAN_TEXT = f"{LINEUP_HEADER}\n{ROW}\n"
TITLE = "2019-03-15 - Røza @ Low Orbit, Tiefbau, Berlin"


def parse_sets(*times):
    """Return each event's set starts, for rows that all carry the event's date."""
    rows = [
        f"Night,2019-03-15,Tiefbau,Berlin,Hall,DJ {index},2019-03-15 {start},2019-03-15 {end}"
        for index, (start, end) in enumerate(times)
    ]
    events = parse_lineup_csv(build_lineup_csv(*rows)).events
    return [[f"{item.start:%d %H:%M}" for item in event.sets] for event in events]


@pytest.mark.parametrize(
    "content",
    [
        CLEAN_TEXT.replace(",", ";").encode("cp1252"),
        CLEAN_TEXT.replace(",", "\t").encode("utf-16"),
        CLEAN_TEXT.replace("\n", "\r\n").encode("utf-8-sig"),
        f"Running orders,,\n\n{LINEUP_HEADER.upper()}\n,,,,,,,\n{ROW}\n{ROW}\n\n".encode(),
        build_lineup_csv(ROW, "SAULE,2019-03-15,Tiefbau.,berlin,Hall,RØZA,,"),
        CLEAN_TEXT.replace("2019-03-15", "15.03.2019").encode(),
        CLEAN_TEXT.replace("2019-03-15", "3/15/19").replace("23:00", "11:00:00 PM").encode(),
        CLEAN_TEXT.replace("2019-03-15", "Fri 15 March 2019").encode(),
        CLEAN_TEXT.replace("2019-03-15", "Fr. 15.03.2019").encode(),
        CLEAN_TEXT.replace("2019-03-15", "15.03.2019 (Fr)", 1).encode(),
        CLEAN_TEXT.replace("2019-03-15", "2019-03-15 Fri", 1).encode(),
        CLEAN_TEXT.replace("2019-03-15", "2019 03 15", 1).encode(),
        CLEAN_TEXT.replace("2019-03-15", "15. März 2019").encode(),
        CLEAN_TEXT.replace("2019-03-15", "15-Mar-19").encode(),
        build_lineup_csv("Säule,2019-03-15,Tiefbau,Berlin,Hall,Røza,23h,0130"),
        build_lineup_csv("Säule,43539,Tiefbau,Berlin,Hall,Røza,43539.958333,43540.0625"),
        build_lineup_csv("Säule,2019-03-15,Tiefbau,Berlin,Hall,Røza,23:00,1:30"),
    ],
)
def test_spreadsheet_variant_gives_the_clean_result(content):
    assert parse_lineup_csv(content) == parse_lineup_csv(CLEAN_TEXT.encode())


def test_merged_cells_continue_the_event_above():
    [event] = parse_lineup_csv(build_lineup_csv(ROW, ",,,,,Nova,,", ",,,,,2,,")).events

    assert [(item.artists, item.room) for item in event.sets] == [
        ("Røza", "Hall"),
        ("Nova", "Hall"),
    ]


def test_open_end_keeps_the_set():
    [event] = parse_lineup_csv(build_lineup_csv(ROW.replace("2019-03-16 01:30", "close"))).events

    assert (event.sets[0].start.hour, event.sets[0].end) == (23, None)


@pytest.mark.parametrize("text", ["03/04/2019", "03 04 2019"])
def test_ambiguous_date_names_its_line_and_the_option(text):
    with pytest.raises(ImportFileError, match=rf"“{text}” on line 2 .*--date-order"):
        parse_lineup_csv(build_lineup_csv(f"Night,{text},Tiefbau,Berlin,,Røza,,"))


def test_month_name_that_differs_between_languages_is_skipped():
    result = parse_lineup_csv(build_lineup_csv("Night,5 listopada 2019,Tiefbau,Berlin,,Røza,,"))

    assert "depends on its language" in result.skipped_items[0].reason


def test_date_order_resolves_an_ambiguous_date():
    content = build_lineup_csv("Night,03/04/2019,Tiefbau,Berlin,,Røza,,")

    assert parse_lineup_csv(content, DateOrder.MONTH_FIRST).events[0].start == date(2019, 3, 4)


def test_missing_column_is_named():
    with pytest.raises(ImportFileError, match=r"lacks these columns: Artist\."):
        parse_lineup_csv(b"Event,Date,Venue,City\nNight,2019-03-15,Tiefbau,Berlin")


def test_unclosed_quote_names_its_line():
    with pytest.raises(ImportFileError, match="Line 2 has a quote"):
        parse_lineup_csv(build_lineup_csv(f'"{ROW}', ROW, ROW))


def test_bad_row_is_skipped_by_line_number():
    result = parse_lineup_csv(build_lineup_csv(ROW, "Night,March 2019,Tiefbau,Berlin,,Røza,,"))

    assert len(result.events) == 1
    assert [item.label for item in result.skipped_items] == ["Line 3"]


def test_sets_after_midnight_move_to_the_next_date():
    starts = parse_sets(("01:15", "03:00"), ("03:00", "06:00"), ("23:00", "01:00"))

    assert starts == [["15 23:00", "16 01:15", "16 03:00"]]


def test_sets_past_24_hours_form_a_second_event():
    starts = parse_sets(("02:00", "08:00"), ("11:00", "02:00"), ("23:00", "11:00"))

    assert starts == [["15 23:00"], ["16 11:00", "17 02:00"]]


@pytest.mark.parametrize(
    "text", [f"{TITLE}\n\n{TITLE}\n", f'Mix title;Track\n"{TITLE}";One\n"{TITLE}";Two\n']
)
def test_setlist_title_gives_one_event(text):
    [event] = parse_setlists(text.encode()).events

    assert (event.title, event.start) == ("Low Orbit", date(2019, 3, 15))
    assert event.venue == ParsedVenue("Tiefbau", locality="Berlin")
    assert event.sets[0].artists == "Røza"


@pytest.mark.parametrize(
    ("location", "expected_locality"),
    [
        ("Tiefbau, Berlin, Germany", "Berlin, Germany"),
        ("Tiefbau, Brooklyn, NY, USA", "Brooklyn, NY, USA"),
        ("Low Orbit, Tiefbau, New York", "New York"),
        ("Low Orbit, Tiefbau, Singapore", "Singapore"),
    ],
)
def test_country_after_the_city_is_not_the_city(location, expected_locality):
    [event] = parse_setlists(f"2019-03-15 - Nova @ {location}".encode()).events

    assert event.venue == ParsedVenue("Tiefbau", locality=expected_locality)


@pytest.mark.parametrize("text", ["2019-03", "2019-11", "201911", "2019"])
def test_setlist_title_with_a_partial_date_is_skipped(text):
    [item] = parse_setlists(f"{text} - Røza @ Tiefbau, Berlin".encode()).skipped_items

    assert "isn’t a complete date" in item.reason


def test_cue_sheet_names_the_dj_and_not_the_track_artists():
    text = 'REM DATE 2023-06-01 11:38 PM\nPERFORMER "Røza"\n\tTRACK 01 AUDIO\n\t\tPERFORMER "Other"'

    [event] = parse_setlists(text.encode()).events

    assert (event.sets[0].artists, event.start.isoformat()) == ("Røza", "2023-06-01T23:38:00")


def test_plain_track_list_is_refused_with_the_cause():
    with pytest.raises(ImportFileError, match="names no gig"):
        parse_setlists("#\tTrack Title\tArtist\n1\tWindfall\tRøza\n".encode("utf-16"))

from datetime import time

import pytest

from setlight.lineups.layout import normalize_layout
from setlight.lineups.parser import parse_lineup


def parse_slots(text):
    return parse_lineup(normalize_layout(text), lambda _: False)


@pytest.mark.parametrize(
    "text",
    [
        "FRIDAY 22 JANUARY\nNova\nOku\nPia\nTickets: £15 / £20\n18+",
        "Sat 23.01.2027\nNova, Oku, Pia\n🎟 Free entry before midnight\nwww.club.example",
        "Headliner: Nova\nGenre: Techno\nWarm-up: Oku\nPia\nVenue: Tiefbau",
        "Nova @nova_dj\nOku (@oku.mp3)\nPia\n#techno #berlin",
        "@Nova @Oku @Pia",
        "Nova - Oku - Pia",
        "Nova - live, Oku - all night long, Pia",
        "Nova \\ Oku \\ Pia",
        "with Nova, Oku hosted by Pia",
    ],
)
def test_announcement_gives_only_its_artists(text):
    slots = parse_slots(text)

    assert [(slot.name, slot.room) for slot in slots] == [
        ("Nova", None),
        ("Oku", None),
        ("Pia", None),
    ]


@pytest.mark.parametrize(
    "text",
    [
        "23:00\t00:00\tNova\n00:00\t02:00\tOku",
        "Nova\t23:00\t00:00\nOku\t00:00\t02:00",
        "23:00 → 00:00 Nova\n00:00~02:00 Oku",
        "23:00-00:00 Nova 00:00-02:00 Oku",
        "23:00 to 00:00 Nova\n00:00 - 02:00 - Oku - live",
        "11pm - midnight Nova\nMidnight - 2 Oku",
        "Nova\n23:00 - 00:00\nOku\n00:00 - 02:00",
        "23:00 - 00:00\nNova\n00:00 - 02:00\nOku",
        "Nova 23:00-00:00 (live)\nOku 00:00-02:00",
    ],
)
def test_timetable_gives_each_artist_their_times(text):
    assert [(slot.name, slot.start_time, slot.end_time) for slot in parse_slots(text)] == [
        ("Nova", time(23), time(0)),
        ("Oku", time(0), time(2)),
    ]


@pytest.mark.parametrize(
    ("text", "expected_room"),
    [("[Terrace]\nOku", "Terrace"), ("--- GARDEN ---\nOku", "GARDEN"), ("Room 2 - Oku", "Room 2")],
)
def test_decorated_heading_is_a_room(text, expected_room):
    assert [(slot.name, slot.room) for slot in parse_slots(text)] == [("Oku", expected_room)]


@pytest.mark.parametrize(
    "name", ["Midnight Drift", "Basement Cats", "May Oku", "!!!", "&YOU", "#1 Son"]
)
def test_name_that_resembles_a_heading_or_a_detail_is_kept(name):
    assert normalize_layout(name) == name

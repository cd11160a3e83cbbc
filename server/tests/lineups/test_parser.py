from datetime import time

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from setlight.lineups.parser import list_name_candidates, parse_lineup

seeded = settings(derandomize=True, max_examples=60, deadline=None, database=None)
artist_names = st.from_regex(r"[KNRZ][aeøü][knrz]{1,3}o( [KNRZ][aeøü][knrz]{1,3})?", fullmatch=True)


def parse_slots(text, known_names=()):
    return parse_lineup(text, lambda name: name in known_names)


def parse_names(text, known_names=()):
    return [slot.name for slot in parse_slots(text, known_names)]


@pytest.mark.parametrize(
    "text",
    [
        "Madra Vey\r\n\r\nJuno Akande",
        "Madra Vey , , Juno Akande,",
        "Madra Vey / Juno Akande",
        "Madra Vey/Juno Akande",
        "Madra Vey | Juno Akande",
        "Madra Vey & Juno Akande",
        "Madra Vey feat. Juno Akande",
        "Madra Vey \U0001d6232\U0001d623 Juno Akande",
        "- Madra Vey\n- Juno Akande\n- TBA",
        "1. Madra Vey\n2. Juno Akande",
        "🔥 Madra Vey\n🔥\u00a0Juno Akande + special guests",
        "Madra Vey (live, all vinyl), Juno Akande [DJ Set]",
        "Madra Vey LIVE & DJ-SET, Juno Akande *live*",
        "Madra Vey - all night long, Juno Akande aka Jay",
        "Madhouse presents: Madra Vey, Juno Akande and many more",
        "Basement Hours w/ Madra Vey, Juno Akande",
        "Lineup:\nMadra Vey\nJuno Akande B2B",
    ],
)
def test_separators_and_annotations_are_removed(text):
    assert parse_names(text) == ["Madra Vey", "Juno Akande"]


@pytest.mark.parametrize(
    "name",
    ["Ø [Drift]", "K/L/M", "&YOU", "B+++", "10:75PM", "2044", "2 Late Cats", "Kai & The Comets"],
)
def test_unusual_name_is_kept_whole(name):
    assert parse_names(name) == [name]


@pytest.mark.parametrize("name", ["Salt & Smoke", "Ira, The Second", "Long Live", "!!!", "Room 9"])
def test_known_name_is_kept_whole(name):
    assert parse_names(f"Nova, {name} (live), Oku", {name}) == ["Nova", name, "Oku"]


def test_known_artist_who_hosts_is_on_the_lineup():
    assert parse_names("Nova invites Oku", {"Nova"}) == ["Nova", "Oku"]


@pytest.mark.parametrize(
    ("text", "expected_start", "expected_end"),
    [
        ("23:00 Nova", time(23), None),
        ("23.30 - 01.00: Nova", time(23, 30), time(1)),
        ("22-1 Nova", time(22), time(1)),
        ("4-END Nova", time(4), None),
        ("2300-0130 Nova", time(23), time(1, 30)),
        ("11pm: Nova", time(23), None),
        ("11-1am Nova", time(23), time(1)),
        ("24:00 Uhr Nova", time(0), None),
        ("23h30 | Nova", time(23, 30), None),
        ("Nova - 02.00", time(2), None),
        ("Nova (02:00–04:00)", time(2), time(4)),
    ],
)
def test_set_times_are_read(text, expected_start, expected_end):
    (slot,) = parse_slots(text)

    assert (slot.name, slot.start_time, slot.end_time) == ("Nova", expected_start, expected_end)


def test_b2b_artists_share_a_group_and_a_time():
    slots = parse_slots("23:00 Nova b2b Oku\n01:00 Pia\n03:00 Kai vs. Juno")

    assert [(slot.b2b_group, slot.start_time.hour) for slot in slots] == [
        (1, 23),
        (1, 23),
        (None, 1),
        (2, 3),
        (2, 3),
    ]


def test_room_heading_applies_until_the_next_one():
    slots = parse_slots("Nova\nMain Room\nOku\nPia\nGarden: Kai")

    assert [slot.room for slot in slots] == [None, "Main Room", "Main Room", "Garden"]


def test_qualifier_is_kept_apart_from_the_name():
    slots = parse_slots("Nova (DE), Nova (2), Oku (AV)")

    assert [slot.qualifier for slot in slots] == ["DE", "2", None]


def test_decomposed_accents_are_composed():
    assert parse_names("Le\u0301a") == ["Léa"]


@seeded
@given(
    names=st.lists(artist_names, min_size=1, max_size=8),
    separator=st.sampled_from(["\n", ", ", " / ", " b2b ", " • "]),
    annotation=st.sampled_from(["", " (live)", " [UK]", " LIVE"]),
)
def test_joined_names_round_trip(names, separator, annotation):
    assert parse_names(separator.join(name + annotation for name in names)) == names


@seeded
@given(text=st.text(st.sampled_from("ab2x0139:.-/&,() \nhpm"), max_size=40) | st.text(max_size=40))
def test_every_parsed_name_is_a_trimmed_candidate(text):
    names = set(parse_names(text))

    assert names <= list_name_candidates(text)
    assert all(name == name.strip() for name in names)

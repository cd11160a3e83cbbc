from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from setlight.core.context import open_context
from setlight.djs.models import Dj
from setlight.imports.parsers.calendar import RecurrenceWindow
from setlight.imports.parsers.lineup_csv import parse_lineup_csv
from setlight.imports.parsers.listing import parse_listing
from setlight.imports.parsers.setlists import parse_setlists
from setlight.imports.pipeline.event_store import Outcome
from setlight.imports.pipeline.importer import import_events
from setlight.imports.pipeline.venue_resolver import LocationDefaults
from setlight.venues.models import Venue
from tests.imports.listings import build_event_node, build_lineup_csv, build_page

STARTS_AT = datetime(2027, 2, 5, 22, tzinfo=UTC)
WEEKEND_ROWS = [
    "Weekender,2019-03-16,Tiefbau,Berlin,Hall,Røza b2b Łukasz,2019-03-16 23:00,2019-03-16 11:00",
    "Weekender,2019-03-16,Tiefbau,Berlin,Hall,Tiger & Thorn,2019-03-16 11:00,2019-03-16 22:00",
    "Weekender,2019-03-16,Tiefbau,Berlin,Hall,ROZA,2019-03-16 22:00,2019-03-16 06:00",
]


@pytest.fixture
def run_import(resources):
    async def run(parse_result):
        async with open_context(resources) as context:
            return await import_events(context, parse_result, LocationDefaults())

    return run


@pytest.fixture
def import_node(run_import, clock):
    async def run(**overrides):
        window = RecurrenceWindow.from_now(clock.get_current_time(), history=timedelta(0))
        return await run_import(parse_listing(build_page(build_event_node(**overrides)), window))

    return run


async def count_rows(context, model):
    return await context.session.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize(
    ("location", "expected_hour"),
    [
        ({"address": {"addressLocality": "München", "addressCountry": "Deutschland"}}, 22),
        ({"address": "Uferstr. 2 10179 Berlin"}, 22),
        ({"address": "Chalk Lane, NW1 8EH London, UK"}, 23),
        ({"address": "1 Dock St, Brooklyn, NY 11201"}, 4),
        ({"address": "Somewhere", "geo": {"latitude": "53.484", "longitude": "-2.231"}}, 23),
    ],
)
async def test_time_without_offset_is_in_the_venue_zone(
    import_node, list_events, location, expected_hour
):
    await import_node(location={"name": "Tiefbau", **location})

    [event] = await list_events()
    assert event.starts_at.hour == expected_hour


@pytest.mark.parametrize(
    ("end", "expected_hours", "is_estimated"),
    [
        ("", 6, True),
        ("2027-02-05", 6, True),
        ("2027-02-05T23:00:00", 6, True),
        ("2027-02-05T04:00:00", 5, False),
        ("2027-02-06T23:00:00", 24, False),
        ("2028-02-06T04:00:00", 24, True),
        ("2027-02-08", 24, True),
    ],
)
async def test_end_is_stated_estimated_or_capped(
    import_node, list_events, end, expected_hours, is_estimated
):
    await import_node(endDate=end)

    [event] = await list_events()
    assert event.ends_at - event.starts_at == timedelta(hours=expected_hours)
    assert event.is_end_estimated == is_estimated


async def test_date_without_time_starts_at_22_and_is_marked(import_node, list_events):
    await import_node(startDate="2027-02-05")

    [event] = await list_events()
    assert (event.starts_at.hour, event.is_start_time_known) == (21, False)


@pytest.mark.parametrize(
    "location",
    [
        {"name": "THE KESSELWERK, Berlin", "address": "Berlin"},
        {"geo": {"latitude": 52.5058, "longitude": 13.4392}},
        {"name": "Kesselwerk", "address": {"addressCountry": "Germany"}},
        "Kesselwerk Berlin",
        "Kesselwerk Kreuzberg",
        "Kesselwerk, Kesselufer 18, 10997",
    ],
)
async def test_known_venue_is_reused(import_node, list_events, factory, location):
    venue = await factory.create_venue("Kesselwerk", lat=52.5057, lng=13.4392)

    await import_node(location=location)

    assert [event.venue_id for event in await list_events()] == [venue.id]


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"location": {"name": "TBA", "address": "Berlin"}}, "names no venue"),
        ({"location": {"name": "Tiefbau"}}, "which city Tiefbau is in"),
        ({"location": "Café Berlin"}, "which city Café Berlin is in"),
        ({"location": {"name": "Tiefbau", "address": "Berlin, Japan"}}, "which city"),
        ({"location": {"name": "Tiefbau", "address": "Hyderabad"}}, "could be"),
        ({"startDate": "0001-01-01"}, "year"),
        ({"performer": [f"DJ {index}" for index in range(201)]}, "more than 200"),
    ],
)
async def test_skipped_event_has_a_reason_and_stores_nothing(
    import_node, context, overrides, expected_reason
):
    report = await import_node(**overrides)

    assert expected_reason in report.skipped_items[0].reason
    assert (await count_rows(context, Dj), await count_rows(context, Venue)) == (0, 0)


@pytest.mark.parametrize("location", ["Kesselwerk", "Kesselwerk London", "Kesselwerk, Uferstr. 2"])
async def test_name_alone_does_not_identify_a_known_venue(
    import_node, list_events, factory, location
):
    await factory.create_venue("Kesselwerk")

    await import_node(location=location)

    assert await list_events() == []


async def test_name_that_ends_with_a_city_and_exists_elsewhere_is_skipped(
    import_node, list_events, factory
):
    await factory.create_venue("Studio")
    await factory.create_venue("Studio Berlin", city_name="London")

    await import_node(location="Studio Berlin")

    assert await list_events() == []


async def test_page_created_for_a_draft_is_no_namesake(import_node, list_events, factory, user):
    await factory.create_dj("Nova", draft_owner_id=user.id)
    public_dj = await factory.create_dj("Nova")

    await import_node(performer="Nova")

    [event] = await list_events()
    assert [slot.dj_id for slot in event.slots] == [public_dj.id]


async def test_page_created_for_a_draft_is_published_by_its_first_import(
    import_node, factory, user
):
    dj = await factory.create_dj("Nova", draft_owner_id=user.id)

    await import_node(performer="Nova")

    assert (await factory.reload_row(dj)).draft_owner_id is None


async def test_name_shared_by_two_djs_attaches_neither(import_node, list_events, factory):
    await factory.create_dj("Nova")
    await factory.create_dj("Nova")

    report = await import_node(performer="NOVA")

    assert [event.lineup for event in await list_events()] == [[]]
    assert "Several DJs are called NOVA" in report.skipped_items[0].reason


async def test_numbered_namesake_gets_one_page_of_their_own(import_node, factory, context):
    await factory.create_dj("Nova")

    await import_node(performer=["Nova (2)", "Nova (DE)"])
    await import_node(performer=["Nova (2)", "Nova"], startDate="2027-03-05")

    assert await count_rows(context, Dj) == 2


async def test_alias_matches_its_dj(import_node, list_events, factory):
    await factory.create_dj("Madra Vey", aliases=["M. Véy"])

    await import_node(performer="m. vey (live)")

    assert [event.lineup for event in await list_events()] == [["Madra Vey"]]


async def test_ampersand_splits_only_around_a_known_dj(import_node, list_events, factory):
    await factory.create_dj("Røza")

    await import_node(performer=["Røza & Łukasz", "Tiger & Thorn"])

    assert [event.lineup for event in await list_events()] == [["Røza", "Łukasz", "Tiger & Thorn"]]


async def test_operator_import_skips_a_promoter_event(import_node, list_events, factory):
    await factory.create_event("Low Orbit: the return", starts_at=STARTS_AT)

    report = await import_node()

    assert [event.lineup for event in await list_events()] == [[]]
    assert "already lists it" in report.skipped_items[0].reason


async def test_removed_event_is_not_recreated(import_node, list_events, factory):
    await factory.create_event("Low Orbit", starts_at=STARTS_AT, removed_at=factory.now)

    await import_node()

    assert len(await list_events()) == 1


async def test_weekend_becomes_two_events_with_their_sets(run_import, list_events):
    await run_import(parse_lineup_csv(build_lineup_csv(*WEEKEND_ROWS)))

    first_event, second_event = await list_events()
    assert first_event.lineup == ["Røza", "Łukasz", "Tiger & Thorn"]
    assert [slot.b2b_group for slot in first_event.slots] == [1, 1, None]
    assert second_event.slots[0].set_start == datetime(2019, 3, 17, 21, tzinfo=UTC)


async def test_second_run_changes_nothing(run_import):
    content = build_lineup_csv(*WEEKEND_ROWS, "The Weekender,2019-03-16,Tiefbau,Berlin,,Røza,,")
    await run_import(parse_lineup_csv(content))

    report = await run_import(parse_lineup_csv(content))

    assert report.outcome_counts == {Outcome.UNCHANGED: 3}
    assert (report.event_count, report.created_dj_count) == (2, 0)


async def test_two_rooms_at_one_time_stay_two_events(run_import, list_events):
    rows = [
        "Quartet,2019-03-16,Tiefbau,Berlin,Canteen,Røza,20:00,22:00",
        "Low Orbit,2019-03-16,Tiefbau,Berlin,Hall,Łukasz,20:00,22:00",
    ]

    await run_import(parse_lineup_csv(build_lineup_csv(*rows)))

    assert len(await list_events()) == 2


async def test_setlist_joins_the_event_of_its_night(run_import, list_events):
    await run_import(parse_lineup_csv(build_lineup_csv(WEEKEND_ROWS[0])))

    await run_import(parse_setlists("2019-03-16 - Røza @ Tiefbau, Berlin".encode()))

    assert [event.title for event in await list_events()] == ["Weekender"]


async def test_setlist_with_a_country_and_no_city_finds_the_known_venue(
    run_import, list_events, factory
):
    venue = await factory.create_venue("Tiefbau")

    await run_import(parse_setlists(b"2019-03-16 - Nova @ Low Orbit, Tiefbau, Germany"))

    [event] = await list_events()
    assert (event.title, event.venue_id) == ("Low Orbit", venue.id)


async def test_defaults_supply_the_venue_and_city(context, list_events, factory):
    defaults = LocationDefaults(venue_name="Tiefbau", city=await factory.get_city("Leipzig"))
    result = parse_setlists("2019-03-16 - Røza".encode())

    await import_events(context, result, defaults)

    assert [event.title for event in await list_events()] == ["Røza at Tiefbau"]

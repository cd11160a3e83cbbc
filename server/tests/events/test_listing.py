from datetime import date, datetime, timedelta

import pytest

from setlight.events.models import EventStatus, SlotState
from setlight.events.read_schemas import EventDetail, ListedEvent, VenuePin
from tests.responses import fetch_items, fetch_model

FRIDAY_NIGHT = {"from": "2027-01-15T06:00+01:00", "to": "2027-01-16T06:00+01:00"}
parse_time = datetime.fromisoformat


@pytest.fixture
def list_events(client, user):
    return lambda **params: fetch_items(
        client, "/events", ListedEvent, cityId=str(user.home_city_id), **params
    )


@pytest.fixture
def list_pins(client, user):
    return lambda **params: fetch_items(
        client, "/events/pins", VenuePin, cityId=str(user.home_city_id), **params
    )


@pytest.fixture
async def friday_event(factory):
    return await factory.create_event(
        starts_at=parse_time("2027-01-15T23:00+01:00"), ends_at=parse_time("2027-01-16T05:00+01:00")
    )


async def test_pages_list_each_event_once_in_start_order(list_events, factory):
    events = [
        await factory.create_event(starts_at=factory.now + timedelta(hours=hours))
        for hours in (9, 1, 5, 5, 5)
    ]

    listed_events = await list_events(limit=2)

    expected_events = sorted(events, key=lambda event: (event.starts_at, event.id))
    assert [event.id for event in listed_events] == [event.id for event in expected_events]


@pytest.mark.parametrize("status", [EventStatus.DRAFT, EventStatus.CANCELLED])
async def test_list_omits_events_that_are_not_published(list_events, factory, status):
    await factory.create_event(status=status)

    assert await list_events() == []


async def test_list_omits_removed_events(list_events, factory):
    await factory.create_event(removed_at=factory.now)

    assert await list_events() == []


async def test_list_omits_other_cities(list_events, factory):
    await factory.create_event(venue=await factory.create_venue(city_name="London"))

    assert await list_events() == []


async def test_list_omits_events_of_blocked_accounts(list_events, factory, user):
    promoter = await factory.create_user()
    await factory.create_event(created_by=promoter.id)
    await factory.create_block(user, promoter)

    assert await list_events() == []


async def test_event_at_midnight_belongs_to_the_previous_night(list_events, factory):
    await factory.create_event(starts_at=parse_time("2027-01-16T00:00+01:00"))

    [event] = await list_events(**FRIDAY_NIGHT)

    assert event.night_date == date(2027, 1, 15)


@pytest.mark.parametrize(("time", "expected_count"), [("02:00", 1), ("05:00", 0)])
async def test_event_is_listed_until_it_ends(
    list_events, friday_event, clock, time, expected_count
):
    clock.current_time = parse_time(f"2027-01-16T{time}+01:00")

    assert len(await list_events(**FRIDAY_NIGHT)) == expected_count


async def test_range_matches_an_event_that_started_before_it(list_events, friday_event):
    assert len(await list_events(**{"from": "2027-01-16T04:00+01:00"})) == 1


async def test_lineup_holds_confirmed_slots_in_set_order(list_events, factory, friday_event):
    for name, hours, state in [
        ("Closer", 4, SlotState.CONFIRMED),
        ("Opener", 0, SlotState.CONFIRMED),
        ("Applicant", 2, SlotState.REQUESTED),
    ]:
        set_start = friday_event.starts_at + timedelta(hours=hours)
        dj = await factory.create_dj(name)
        await factory.create_slot(friday_event, dj, state, set_start=set_start)

    [event] = await list_events()

    assert [slot.name for slot in event.lineup] == ["Opener", "Closer"]


async def test_malformed_cursor_names_the_field(client, user):
    params = {"cityId": str(user.home_city_id), "cursor": "nonsense"}

    response = await client.get("/events", params=params)

    assert list(response.json()["fieldErrors"]) == ["cursor"]


async def test_events_at_one_venue_share_one_pin(list_pins, factory):
    venue = await factory.create_venue()
    for title, hours in [("Second", 2), ("First", 1), ("Third", 3)]:
        starts_at = factory.now + timedelta(hours=hours)
        await factory.create_event(title, venue=venue, starts_at=starts_at)

    [pin] = await list_pins(**FRIDAY_NIGHT)

    assert (pin.event_count, pin.title) == (3, "First")


async def test_venue_without_a_position_has_no_pin(list_pins, factory):
    await factory.create_event(venue=await factory.create_venue(lat=None, lng=None))

    assert await list_pins(**FRIDAY_NIGHT) == []


@pytest.mark.parametrize(("end_date", "expected_status"), [("11-30", 200), ("12-01", 422)])
async def test_pins_span_at_most_90_nights(client, user, end_date, expected_status):
    params = {"from": "2027-09-01T06:00+02:00", "to": f"2027-{end_date}T06:00+01:00"}

    response = await client.get("/events/pins", params={"cityId": str(user.home_city_id), **params})

    assert response.status_code == expected_status


async def test_event_has_the_time_zone_and_night_of_its_venue(client, factory):
    venue = await factory.create_venue(city_name="London")
    # 06:30 in Berlin, the user's city, where the next night has begun.
    event = await factory.create_event(venue=venue, starts_at=parse_time("2027-01-16T05:30Z"))

    detail = await fetch_model(client, f"/events/{event.id}", EventDetail)

    assert (detail.time_zone, detail.night_date) == ("Europe/London", date(2027, 1, 15))


async def test_cancelled_event_keeps_its_page(client, factory):
    event = await factory.create_event(
        status=EventStatus.CANCELLED, djs=[await factory.create_dj()]
    )

    detail = await fetch_model(client, f"/events/{event.id}", EventDetail)

    assert detail.status is EventStatus.CANCELLED


async def test_owner_reads_a_draft(client, factory, user):
    draft = await factory.create_event(status=EventStatus.DRAFT, created_by=user.id)

    assert (await fetch_model(client, f"/events/{draft.id}", EventDetail)).is_owner


async def test_draft_is_not_found_by_other_accounts(client, factory):
    owner = await factory.create_user()
    draft = await factory.create_event(status=EventStatus.DRAFT, created_by=owner.id)

    assert (await client.get(f"/events/{draft.id}")).status_code == 404

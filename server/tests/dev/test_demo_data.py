from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from dev.demo.catalog import read_catalog
from dev.demo.loader import load_demo_data
from dev.demo.schedule import get_event_id, get_start_and_end
from setlight.events.models import Event, EventStatus
from setlight.events.nights import get_night_date


async def test_demo_events_are_upcoming_on_a_later_start(resources, context, factory, clock):
    await load_demo_data(resources)
    # The interval includes the change to summer time.
    clock.current_time += timedelta(days=100)

    await load_demo_data(resources)

    upcoming_event_ids = await context.session.scalars(
        select(Event.id).where(
            Event.city_id == (await factory.get_city("Berlin")).id,
            Event.status == EventStatus.PUBLISHED,
            Event.ends_at > clock.current_time,
        )
    )
    first_event = await context.session.get(Event, get_event_id("Hollow Frequencies"))
    assert len(upcoming_event_ids.all()) > 30
    assert first_event.starts_at.isoformat() == "2027-04-25T21:00:00+00:00"


@pytest.mark.parametrize(
    ("city_name", "time_zone"),
    [("Berlin", "Europe/Berlin"), ("London", "Europe/London"), ("New York", "America/New_York")],
)
def test_each_city_has_an_event_tonight_at_every_hour_of_a_year(city_name, time_zone):
    catalog = read_catalog()
    venue_names = {venue.name for venue in catalog.venues if venue.city == city_name}
    entries = [entry for entry in catalog.events if entry.venue in venue_names]

    def is_tonight(entry, now):
        starts_at, ends_at = get_start_and_end(entry, 0, now, time_zone)
        tonight = get_night_date(now, time_zone)
        return ends_at > now and get_night_date(starts_at, time_zone) == tonight

    first_instant = datetime(2027, 1, 1, 0, 59, tzinfo=UTC)
    instants = [first_instant + timedelta(hours=index) for index in range(365 * 24)]
    assert [now for now in instants if not any(is_tonight(entry, now) for entry in entries)] == []

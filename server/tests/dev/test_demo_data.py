from datetime import timedelta

from sqlalchemy import select

from dev.demo.loader import load_demo_data
from dev.demo.schedule import get_event_id
from setlight.events.models import Event, EventStatus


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

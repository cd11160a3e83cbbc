from datetime import date, timedelta

import pytest
from icalendar import Calendar

from setlight.events.models import EventStatus


@pytest.fixture
async def feed_url(client):
    return (await client.put("/me/calendar-feed")).json()["url"]


@pytest.fixture
def fetch_entries(anonymous_client):
    async def fetch_and_parse_calendar(url):
        response = await anonymous_client.get(url)
        assert response.headers["Content-Type"] == "text/calendar; charset=utf-8"
        return Calendar.from_ical(response.content).events

    return fetch_and_parse_calendar


async def test_event_file_holds_the_times_venue_and_lineup(fetch_entries, factory):
    event = await factory.create_event()
    await factory.create_slot(event, await factory.create_dj(), set_start=event.starts_at)

    [entry] = await fetch_entries(f"/calendar/events/{event.id}.ics")

    assert (entry.start, entry.end) == (event.starts_at, event.ends_at)
    assert entry["location"] == "Kesselwerk, Kesselufer 18, Berlin"
    assert entry["description"].startswith("23:00 Madra Vey\n")


async def test_location_names_the_city_once(fetch_entries, factory):
    event = await factory.create_event(venue=await factory.create_venue(address="Ufer 4, Berlin"))

    [entry] = await fetch_entries(f"/calendar/events/{event.id}.ics")

    assert entry["location"] == "Kesselwerk, Ufer 4, Berlin"


async def test_event_without_a_start_time_is_an_all_day_entry(fetch_entries, factory):
    event = await factory.create_event(is_start_time_known=False)

    [entry] = await fetch_entries(f"/calendar/events/{event.id}.ics")

    assert (entry.start, entry.end) == (date(2027, 1, 15), date(2027, 1, 16))


async def test_title_stays_text(fetch_entries, factory):
    title = "Røza; b2b, live\nEND:VEVENT\nBEGIN:VEVENT"
    event = await factory.create_event(title)

    entries = await fetch_entries(f"/calendar/events/{event.id}.ics")

    assert [entry["summary"] for entry in entries] == [title]


async def test_draft_has_no_event_file(anonymous_client, factory):
    event = await factory.create_event(status=EventStatus.DRAFT)

    assert (await anonymous_client.get(f"/calendar/events/{event.id}.ics")).status_code == 404


async def test_feed_is_off_by_default(client):
    assert (await client.get("/me/calendar-feed")).json() == {"url": None}


async def test_feed_holds_only_recent_and_upcoming_saves_of_its_owner(
    fetch_entries, feed_url, factory, user
):
    for event in [
        await factory.create_event("Saved"),
        await factory.create_event("Removed", removed_at=factory.now),
        await factory.create_event("Old", starts_at=factory.now - timedelta(days=91)),
    ]:
        await factory.create_save(user, event)
    await factory.create_save(await factory.create_user(), await factory.create_event("Other"))

    assert [entry["summary"] for entry in await fetch_entries(feed_url)] == ["Saved"]


async def test_cancellation_keeps_the_uid_and_raises_the_sequence(
    fetch_entries, feed_url, factory, user, sign_in
):
    promoter = await factory.create_user()
    event = await factory.create_event(created_by=promoter.id)
    await factory.create_save(user, event)
    [before] = await fetch_entries(feed_url)

    await (await sign_in(promoter)).patch(f"/events/{event.id}", json={"status": "cancelled"})

    [after] = await fetch_entries(feed_url)
    assert after["uid"] == before["uid"]
    assert after["sequence"] > before["sequence"]
    assert (after["status"], after["summary"]) == ("CANCELLED", "Cancelled: Hollow Frequencies")


async def test_enabling_the_feed_again_keeps_its_url(client, feed_url):
    assert (await client.put("/me/calendar-feed")).json()["url"] == feed_url


async def test_revoked_url_stays_invalid_after_a_new_one_is_made(
    client, anonymous_client, feed_url
):
    await client.delete("/me/calendar-feed")
    await client.put("/me/calendar-feed")

    assert (await anonymous_client.get(feed_url)).status_code == 404

"""Serialization of events as iCalendar (RFC 5545)."""

from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import icalendar

from setlight.calendars.schemas import CalendarEvent
from setlight.events.card import CardSlot
from setlight.events.models import EventStatus
from setlight.venues.address import format_full_address

REFRESH_INTERVAL = "PT1H"


def build_calendar(
    events: Iterable[CalendarEvent], base_url: str, now: datetime, feed_name: str | None = None
) -> bytes:
    """With `feed_name`, the result is a named calendar that clients poll for changes."""
    calendar = icalendar.Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Setlight//Events//EN")
    if feed_name is not None:
        calendar.add("x-wr-calname", feed_name)
        calendar.add("x-published-ttl", REFRESH_INTERVAL)
    for event in events:
        calendar.add_component(_build_component(event, base_url, now))
    return bytes(calendar.to_ical())


def _build_component(event: CalendarEvent, base_url: str, now: datetime) -> icalendar.Event:
    is_cancelled = event.status is EventStatus.CANCELLED
    page_url = f"{base_url}/e/{event.id}"
    venue = event.venue
    lineup_lines = [_format_slot(slot, event.time_zone) for slot in event.lineup]

    component = icalendar.Event()
    # Clients replace the entry that has the same UID and a lower SEQUENCE.
    component.add("uid", str(event.id))
    component.add("sequence", event.sequence)
    component.add("dtstamp", now.astimezone(UTC))
    # Some clients ignore STATUS, so the title repeats it.
    component.add("status", "CANCELLED" if is_cancelled else "CONFIRMED")
    component.add("summary", f"Cancelled: {event.title}" if is_cancelled else event.title)
    if event.is_start_time_known:
        component.add("dtstart", event.starts_at.astimezone(UTC))
        component.add("dtend", event.ends_at.astimezone(UTC))
    else:
        component.add("dtstart", event.night_date)
        component.add("dtend", event.night_date + timedelta(days=1))
    component.add(
        "location", f"{venue.name}, {format_full_address(venue.address, venue.city_name)}"
    )
    if venue.lat is not None:
        component.add("geo", (venue.lat, venue.lng))
    component.add("description", "\n".join([*lineup_lines, page_url]))
    component.add("url", page_url)
    return component


def _format_slot(slot: CardSlot, time_zone: str) -> str:
    if slot.set_start is None:
        return slot.name
    return f"{slot.set_start.astimezone(ZoneInfo(time_zone)):%H:%M} {slot.name}"

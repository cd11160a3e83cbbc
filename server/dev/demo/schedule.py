"""The dates of the demo events, which are relative to tonight in each venue's city."""

from datetime import UTC, datetime, time, timedelta
from uuid import NAMESPACE_URL, UUID, uuid5
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from dev.demo.catalog import Catalog, CatalogEvent
from setlight.core.context import Context
from setlight.events.models import Event
from setlight.events.nights import get_night_date
from setlight.events.wall_clock import WallClockShift
from setlight.lineups.service import move_set_times
from setlight.venues.models import Venue

# Occurrence 0 is tonight's or the next one.
OCCURRENCES = range(-2, 3)
_REPEAT_INTERVAL_DAYS = 10


def get_event_id(title: str, occurrence: int = 0) -> UUID:
    return uuid5(NAMESPACE_URL, f"setlight:demo-event:{title}:{occurrence}")


def list_event_ids(catalog: Catalog) -> list[UUID]:
    return [
        get_event_id(entry.title, occurrence)
        for entry in catalog.events
        for occurrence in OCCURRENCES
    ]


def get_start_and_end(
    entry: CatalogEvent, occurrence: int, now: datetime, time_zone: str
) -> tuple[datetime, datetime]:
    """The end has the same local time on every night, also when the clocks change."""
    day_count = entry.day_offset + occurrence * _REPEAT_INTERVAL_DAYS
    start_date = get_night_date(now, time_zone) + timedelta(days=day_count)
    local_start = datetime.combine(start_date, time(entry.start_hour), ZoneInfo(time_zone))
    local_end = local_start + timedelta(hours=entry.duration_hours)
    return local_start.astimezone(UTC), local_end.astimezone(UTC)


async def advance_events(context: Context, catalog: Catalog) -> None:
    """Move each demo event by the nights since its `created_at`, without notifying anyone."""
    events = await context.session.scalars(
        select(Event)
        .where(Event.id.in_(list_event_ids(catalog)))
        .options(joinedload(Event.venue).joinedload(Venue.city), selectinload(Event.slots))
    )
    for event in events:
        time_zone = event.venue.city.tz
        tonight = get_night_date(context.now, time_zone)
        shift = WallClockShift(
            time_zone, time_zone, tonight - get_night_date(event.created_at, time_zone)
        )
        event.set_schedule(
            event.venue, shift.move_instant(event.starts_at), shift.move_instant(event.ends_at)
        )
        move_set_times(event, shift)
        event.created_at = context.now

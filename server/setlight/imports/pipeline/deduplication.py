"""Decides whether a listing describes an event that is already stored."""

from collections.abc import Container
from datetime import timedelta
from uuid import UUID

from rapidfuzz import fuzz, utils
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from setlight.core.context import Context
from setlight.core.text import normalize_name
from setlight.events.models import MAX_EVENT_DURATION, Event, EventStatus
from setlight.events.nights import get_night_date
from setlight.imports.pipeline.resolved_event import ResolvedEvent

_SAME_START_TOLERANCE = timedelta(hours=1)
_MIN_TITLE_SIMILARITY = 90


async def find_matching_event(
    context: Context, listing: ResolvedEvent, imported_event_ids: Container[UUID]
) -> Event | None:
    """Return the event with its slots. `imported_event_ids` holds the same input's other events."""
    starts_at = listing.schedule.starts_at
    statement = (
        select(Event)
        .where(
            Event.venue_id == listing.venue.id,
            Event.starts_at.between(starts_at - MAX_EVENT_DURATION, starts_at + MAX_EVENT_DURATION),
            Event.status != EventStatus.DRAFT,
        )
        .options(joinedload(Event.slots))
    )
    matches = [
        event
        for event in (await context.session.scalars(statement)).unique()
        if _is_same_event(listing, event, is_from_same_input=event.id in imported_event_ids)
    ]
    return min(
        matches,
        key=lambda event: (
            not _has_common_details(listing, event),
            abs(event.starts_at - starts_at),
        ),
        default=None,
    )


def is_concurrent(listing: ResolvedEvent, event: Event) -> bool:
    """Return whether both are at one venue at one time, or on one night if a time is unknown."""
    schedule = listing.schedule
    if listing.venue.id != event.venue_id:
        return False
    if schedule.is_start_time_known and event.is_start_time_known:
        return schedule.starts_at < event.ends_at and event.starts_at < schedule.ends_at
    return get_night_date(schedule.starts_at, listing.venue.city.tz) == event.night_date


def _is_same_event(listing: ResolvedEvent, event: Event, *, is_from_same_input: bool) -> bool:
    has_same_start = abs(event.starts_at - listing.schedule.starts_at) <= _SAME_START_TOLERANCE
    if not is_concurrent(listing, event):
        return False
    if is_from_same_input:
        # An input that lists two events means two, such as the two days of a long weekend.
        has_both_times = listing.schedule.is_start_time_known and event.is_start_time_known
        return _has_common_details(listing, event) and (has_same_start or not has_both_times)
    # Each DJ's own listing titles the night differently and names only that DJ.
    has_both_lineups = len(listing.slots) > 1 and len(event.slots) > 1
    return _has_common_details(listing, event) or (has_same_start and not has_both_lineups)


def _has_common_details(listing: ResolvedEvent, event: Event) -> bool:
    title_similarity = fuzz.token_set_ratio(
        normalize_name(listing.title), event.search_name, processor=utils.default_process
    )
    has_common_dj = not listing.dj_ids.isdisjoint(slot.dj_id for slot in event.slots)
    return has_common_dj or title_similarity >= _MIN_TITLE_SIMILARITY

"""Duplicates and weekly repeats: copies of an event at the same local time in later weeks."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from setlight.core.context import Context
from setlight.core.errors import ConflictError
from setlight.core.retries import find_created_row
from setlight.events.access import lock_owned_event
from setlight.events.models import MAX_EVENT_DURATION, Event, EventStatus, LineupSlot
from setlight.events.revisions import announce_publication
from setlight.events.schemas import OptionalEventFields
from setlight.events.wall_clock import WallClockShift
from setlight.lineups.service import is_set_inside_event, list_confirmed_slots

_WEEK = timedelta(weeks=1)
_COPIED_FIELDS = (
    *OptionalEventFields.model_fields,
    "title",
    "description",
    "genre_ids",
    "source",
    "created_by",
)


async def duplicate_event(
    context: Context, user_id: UUID, event_id: UUID, duplicate_id: UUID | None = None
) -> Event:
    """Create a draft on the event's weekday, in the next week that is in the future."""
    event = await lock_owned_event(context, user_id, event_id)
    if existing_duplicate := await find_created_row(context, Event, duplicate_id):
        return await lock_owned_event(context, user_id, existing_duplicate.id)
    duplicate = _copy_event(context, event, _get_first_future_week(context, event))
    duplicate.status = EventStatus.DRAFT
    if duplicate_id:
        duplicate.id = duplicate_id
    context.session.add(duplicate)
    await context.session.flush()
    return duplicate


async def repeat_event_weekly(
    context: Context, user_id: UUID, event_id: UUID, week_count: int
) -> list[Event]:
    """Copy the event, with its status, into the next `week_count` weeks in the future.

    A night on which the series already has an event is skipped, so a retry creates nothing.
    """
    event = await lock_owned_event(context, user_id, event_id)
    if event.status is EventStatus.CANCELLED:
        raise ConflictError("A cancelled event can’t be repeated. Duplicate it instead.")
    event.series_id = event.series_id or event.id
    occupied_nights = set(
        await context.session.scalars(
            select(Event.night_date).where(
                Event.created_by == user_id,
                Event.starts_at > event.starts_at,
                Event.series_id == event.series_id,
            )
        )
    )
    first_week = _get_first_future_week(context, event)
    repeats = []
    for week_index in range(first_week, first_week + week_count):
        repeat = _copy_event(context, event, week_index)
        if repeat.night_date in occupied_nights:
            continue
        repeat.series_id = event.series_id
        context.session.add(repeat)
        await context.session.flush()
        if repeat.status is EventStatus.PUBLISHED:
            await announce_publication(context, repeat)
        repeats.append(repeat)
    return repeats


def _get_first_future_week(context: Context, event: Event) -> int:
    return max(1, (context.now - event.starts_at) // _WEEK + 1)


def _copy_event(context: Context, event: Event, week_index: int) -> Event:
    time_zone = event.venue.city.tz
    shift = WallClockShift(time_zone, time_zone, week_index * _WEEK)
    starts_at, ends_at = shift.move_instant(event.starts_at), shift.move_instant(event.ends_at)
    # A daylight-saving change can stretch the same local times past the limit, or invert them.
    if not starts_at < ends_at <= starts_at + MAX_EVENT_DURATION:
        ends_at = starts_at + (event.ends_at - event.starts_at)
    copy = Event(
        **{name: getattr(event, name) for name in _COPIED_FIELDS},
        status=event.status,
        created_at=context.now,
    )
    copy.set_schedule(event.venue, starts_at, ends_at)
    copy.slots = [_copy_slot(slot, copy, shift) for slot in list_confirmed_slots(event)]
    return copy


def _copy_slot(slot: LineupSlot, target_event: Event, shift: WallClockShift) -> LineupSlot:
    """The copy omits times that a daylight-saving change has made invalid."""
    set_start = slot.set_start and shift.move_instant(slot.set_start)
    set_end = slot.set_end and shift.move_instant(slot.set_end)
    if not is_set_inside_event(target_event, set_start, None):
        set_start = None
    if not (set_start and set_end and set_start < set_end <= target_event.ends_at):
        set_end = None
    return LineupSlot(
        dj_id=slot.dj_id,
        state=slot.state,
        set_start=set_start,
        set_end=set_end,
        room=slot.room,
        sort_index=slot.sort_index,
        b2b_group=slot.b2b_group,
    )

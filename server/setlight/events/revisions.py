"""Compares an event before and after an edit, to notify only those whom the edit concerns."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from setlight.core.context import Context
from setlight.events.models import Event, EventStatus, SlotState
from setlight.lineups.service import announce_lineup, list_confirmed_slots
from setlight.notifications.changes import EventChange
from setlight.notifications.triggers import notify_event_changed


@dataclass(frozen=True)
class EventRevision:
    """The values that calendar entries and notifications depend on."""

    status: EventStatus
    brand_id: UUID | None
    texts: tuple[str, str, str | None]
    schedule: tuple[UUID, datetime, datetime]
    timed_sets: frozenset[tuple[UUID, datetime, datetime | None]]
    confirmed_dj_ids: frozenset[UUID]
    requesting_dj_ids: frozenset[UUID]


def capture_revision(event: Event) -> EventRevision:
    slots = list_confirmed_slots(event)
    return EventRevision(
        status=event.status,
        brand_id=event.brand_id,
        texts=(event.title, event.description, event.ticket_url),
        schedule=(event.venue.id, event.starts_at, event.ends_at),
        timed_sets=frozenset(
            (slot.dj_id, slot.set_start, slot.set_end) for slot in slots if slot.set_start
        ),
        confirmed_dj_ids=frozenset(slot.dj_id for slot in slots),
        requesting_dj_ids=frozenset(
            slot.dj_id for slot in event.slots if slot.state is SlotState.REQUESTED
        ),
    )


async def announce_publication(context: Context, event: Event) -> None:
    event.published_at = context.now
    await announce_lineup(context, event)


async def announce_edit(context: Context, event: Event, previous: EventRevision) -> None:
    current = capture_revision(event)
    if current == previous or current.status is EventStatus.DRAFT:
        return
    if previous.status is EventStatus.DRAFT:
        await announce_publication(context, event)
        return
    event.sequence += 1
    if change := _classify_change(previous, current):
        notify_event_changed(context, event, change)
    has_new_audience = (
        not current.confirmed_dj_ids <= previous.confirmed_dj_ids
        or current.brand_id != previous.brand_id
        or change is EventChange.REINSTATED
    )
    if has_new_audience:
        await announce_lineup(context, event, previous.confirmed_dj_ids, previous.requesting_dj_ids)


def _classify_change(previous: EventRevision, current: EventRevision) -> EventChange | None:
    """Return the most important change for a fan who saved the event."""
    if current.status is EventStatus.CANCELLED:
        return EventChange.CANCELLED if previous.status is EventStatus.PUBLISHED else None
    if previous.status is EventStatus.CANCELLED:
        return EventChange.REINSTATED
    if current.schedule != previous.schedule:
        return EventChange.MOVED
    if not current.timed_sets <= previous.timed_sets:
        return EventChange.SET_TIMES
    return None

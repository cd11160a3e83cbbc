"""Applies a listing to an event and its lineup. Each function reports whether it changed a row."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from uuid import UUID, uuid4

from setlight.core.context import Context
from setlight.core.errors import ApiError
from setlight.djs.models import Dj
from setlight.events.models import Event, EventSource, EventStatus, LineupSlot, SlotState
from setlight.imports.parsers.types import InvalidItemError
from setlight.imports.pipeline.resolved_event import ResolvedEvent, ResolvedSlot
from setlight.lineups import requests
from setlight.lineups.schemas import MAX_SLOT_COUNT
from setlight.notifications import triggers
from setlight.notifications.changes import EventChange


def create_event(context: Context, listing: ResolvedEvent) -> Event:
    event = Event(
        id=uuid4(),
        source=EventSource.IMPORT,
        series_id=listing.series_id,
        created_at=context.now,
        published_at=context.now,
        slots=[],
        **_get_event_values(listing),
    )
    event.set_schedule(listing.venue, listing.schedule.starts_at, listing.schedule.ends_at)
    context.session.add(event)
    return event


def update_event(context: Context, event: Event, listing: ResolvedEvent) -> bool:
    schedule = listing.schedule
    changes = []
    if event.status != listing.status:
        is_cancelled = listing.status == EventStatus.CANCELLED
        changes.append(EventChange.CANCELLED if is_cancelled else EventChange.REINSTATED)
    stored_schedule = event.venue_id, event.starts_at, event.ends_at
    if stored_schedule != (listing.venue.id, schedule.starts_at, schedule.ends_at):
        changes.append(EventChange.MOVED)
        offset = schedule.starts_at - event.starts_at
        event.set_schedule(listing.venue, schedule.starts_at, schedule.ends_at)
        for slot in event.slots:
            set_start = slot.set_start and slot.set_start + offset
            set_end = slot.set_end and slot.set_end + offset
            _assign_values(slot, _fit_set_times(event, set_start, set_end))
    if not _assign_values(event, _get_event_values(listing)) and not changes:
        return False
    if changes and event.ends_at > context.now:
        triggers.notify_event_changed(context, event, changes[0])
        if EventChange.REINSTATED in changes:
            triggers.notify_event_published(context, event)
    return True


def write_lineup(
    context: Context, event: Event, listing: ResolvedEvent, *, is_primary: bool
) -> bool:
    """Add the listed DJs. A primary listing also sets the times of those already on the lineup."""
    stored_slots_by_dj: dict[UUID, list[LineupSlot]] = defaultdict(list)
    for stored_slot in event.slots:
        stored_slots_by_dj[stored_slot.dj_id].append(stored_slot)
    # The slots of other listings sort after those of the primary one, which may still grow.
    index_offset = 0 if is_primary else MAX_SLOT_COUNT + len(event.slots)
    has_changed = has_new_dj = False
    for index, slot in enumerate(listing.slots):
        values = _get_slot_values(event, slot, index, index_offset)
        stored_slots = stored_slots_by_dj.get(slot.dj.id)
        if stored_slots is not None and not is_primary:
            continue
        if stored_slots and any(item.state != SlotState.CONFIRMED for item in stored_slots):
            continue
        if stored_slots:
            has_changed |= _assign_values(stored_slots.pop(0), values)
        elif len(event.slots) < MAX_SLOT_COUNT:
            _assign_values(_append_slot(context, event, slot.dj), values)
            has_changed = has_new_dj = True
    if is_primary:
        surplus_slots = [item for dj_id in listing.dj_ids for item in stored_slots_by_dj[dj_id]]
        has_changed |= _remove_confirmed_slots(event, surplus_slots)
    if has_new_dj and event.status == EventStatus.PUBLISHED and event.ends_at > context.now:
        triggers.notify_event_published(context, event)
    return has_changed


def remove_djs(event: Event, dj_ids: Collection[UUID]) -> bool:
    return _remove_confirmed_slots(event, [slot for slot in event.slots if slot.dj_id in dj_ids])


async def request_slot(context: Context, event: Event, dj: Dj) -> bool:
    """Ask the event's owner to add `dj`, unless the DJ has a slot in any state."""
    if dj.claimed_by is None or any(slot.dj_id == dj.id for slot in event.slots):
        return False
    try:
        await requests.request_slot(context, dj.claimed_by, event.id)
    except ApiError as error:
        raise InvalidItemError(error.message) from error
    return True


def _append_slot(context: Context, event: Event, dj: Dj) -> LineupSlot:
    # A page that only a draft used becomes public with its first public event.
    dj.draft_owner_id = None
    context.session.add(dj)
    slot = LineupSlot(dj_id=dj.id, state=SlotState.CONFIRMED)
    event.slots.append(slot)
    return slot


def _remove_confirmed_slots(event: Event, slots: list[LineupSlot]) -> bool:
    """A declined or rejected slot stays, so that a later import does not add the DJ again."""
    confirmed_slots = [slot for slot in slots if slot.state == SlotState.CONFIRMED]
    for slot in confirmed_slots:
        event.slots.remove(slot)
    return bool(confirmed_slots)


def _get_event_values(listing: ResolvedEvent) -> dict[str, object]:
    return {
        "title": listing.title,
        "status": listing.status,
        "ticket_url": listing.ticket_url,
        "is_start_time_known": listing.schedule.is_start_time_known,
        "is_end_estimated": listing.schedule.is_end_estimated,
    }


def _get_slot_values(
    event: Event, slot: ResolvedSlot, index: int, index_offset: int
) -> dict[str, object]:
    """A listing without a set time or a room keeps the ones that are stored."""
    return {
        "sort_index": index_offset + index,
        "b2b_group": None if slot.b2b_group is None else index_offset + slot.b2b_group + 1,
        **({"room": slot.room} if slot.room else {}),
        **(_fit_set_times(event, slot.set_start, slot.set_end) if slot.set_start else {}),
    }


def _fit_set_times(event: Event, start: datetime | None, end: datetime | None) -> dict[str, object]:
    if start is None or not event.starts_at <= start < event.ends_at:
        return {"set_start": None, "set_end": None}
    return {"set_start": start, "set_end": min(end, event.ends_at) if end and end > start else None}


def _assign_values(row: Event | LineupSlot, values: dict[str, object]) -> bool:
    changed_values = {name: value for name, value in values.items() if getattr(row, name) != value}
    for name, value in changed_values.items():
        setattr(row, name, value)
    return bool(changed_values)

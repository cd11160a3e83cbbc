"""A DJ's request to join a lineup, the owner's answer, and a DJ's refusal of a slot."""

from uuid import UUID

from sqlalchemy import select

from setlight.core.context import Context
from setlight.core.errors import ConflictError, ForbiddenError, NotFoundError
from setlight.djs.models import Dj
from setlight.events.access import lock_owned_event, lock_visible_event
from setlight.events.models import Event, EventStatus, LineupSlot, SlotState
from setlight.lineups.schemas import MAX_SLOT_COUNT
from setlight.lineups.service import list_confirmed_slots
from setlight.moderation.visibility import is_dj_public
from setlight.notifications.changes import SlotChange
from setlight.notifications.triggers import notify_event_published, notify_slot_changed


async def get_claimed_dj(context: Context, user_id: UUID, dj_id: UUID | None = None) -> Dj:
    """Return the page of `user_id`. Raise 403 if there is none, or if it is not `dj_id`."""
    dj = await context.session.scalar(select(Dj).where(Dj.claimed_by == user_id, is_dj_public()))
    if dj is None or dj_id not in (None, dj.id):
        raise ForbiddenError("You can only do that for your own DJ page.")
    return dj


async def request_slot(
    context: Context, user_id: UUID, event_id: UUID, dj_id: UUID | None = None
) -> LineupSlot:
    """Add the user's page to the lineup: requested, or confirmed if there is nobody to ask."""
    dj = await get_claimed_dj(context, user_id, dj_id)
    event = await lock_visible_event(context, user_id, event_id)
    if event.status is not EventStatus.PUBLISHED:
        raise ConflictError("This event isn’t taking lineup requests.")
    slot = next((slot for slot in event.slots if slot.dj_id == dj.id), None)
    if slot is None:
        slot = LineupSlot(dj_id=dj.id, state=SlotState.REQUESTED)
        event.slots.append(slot)
    elif slot.state is SlotState.REJECTED:
        raise ConflictError("The promoter has already turned down your request for this event.")
    elif slot.state is SlotState.DECLINED:
        slot.state = SlotState.REQUESTED
    else:
        return slot
    await context.session.flush()
    if event.created_by in (None, user_id):
        _confirm_slot(context, event, slot)
    else:
        notify_slot_changed(context, slot, SlotChange.REQUESTED)
    return slot


async def confirm_request(context: Context, user_id: UUID, slot_id: UUID) -> LineupSlot:
    event = await lock_owned_event(context, user_id, await _get_event_id(context, slot_id))
    slot = _get_slot(event, slot_id)
    if slot.state is not SlotState.CONFIRMED:
        _validate_open_request(slot)
        _confirm_slot(context, event, slot)
        notify_slot_changed(context, slot, SlotChange.CONFIRMED)
    return slot


async def reject_request(context: Context, user_id: UUID, slot_id: UUID) -> LineupSlot:
    event = await lock_owned_event(context, user_id, await _get_event_id(context, slot_id))
    slot = _get_slot(event, slot_id)
    if slot.state is not SlotState.REJECTED:
        _validate_open_request(slot)
        slot.state = SlotState.REJECTED
        notify_slot_changed(context, slot, SlotChange.REJECTED)
    return slot


async def decline_slot(context: Context, user_id: UUID, slot_id: UUID) -> None:
    """Take the DJ off the lineup, with all their sets. An open request is withdrawn instead."""
    event = await lock_visible_event(context, user_id, await _get_event_id(context, slot_id))
    slot = _get_slot(event, slot_id)
    await get_claimed_dj(context, user_id, slot.dj_id)
    if slot.state is SlotState.REQUESTED:
        event.slots.remove(slot)
    elif slot.state is SlotState.CONFIRMED:
        event.slots = [other for other in event.slots if other is slot or other.dj_id != slot.dj_id]
        slot.state = SlotState.DECLINED
        slot.set_start = slot.set_end = slot.room = slot.b2b_group = None
        event.sequence += 1
        notify_slot_changed(context, slot, SlotChange.DECLINED)


async def _get_event_id(context: Context, slot_id: UUID) -> UUID:
    event_id = await context.session.scalar(
        select(LineupSlot.event_id).where(LineupSlot.id == slot_id)
    )
    if event_id is None:
        raise NotFoundError("lineup slot")
    return event_id


def _get_slot(event: Event, slot_id: UUID) -> LineupSlot:
    slot = next((slot for slot in event.slots if slot.id == slot_id), None)
    if slot is None:
        raise NotFoundError("lineup slot")
    return slot


def _validate_open_request(slot: LineupSlot) -> None:
    if slot.state is not SlotState.REQUESTED:
        raise ConflictError("That request is no longer open.")


def _confirm_slot(context: Context, event: Event, slot: LineupSlot) -> None:
    confirmed_slots = list_confirmed_slots(event)
    if len(confirmed_slots) >= MAX_SLOT_COUNT:
        raise ConflictError(f"A lineup holds {MAX_SLOT_COUNT} sets at most.")
    slot.state = SlotState.CONFIRMED
    slot.sort_index = max((other.sort_index for other in confirmed_slots), default=-1) + 1
    event.sequence += 1
    notify_event_published(context, event)

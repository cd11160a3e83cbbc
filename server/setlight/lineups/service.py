"""An event owner's changes to a lineup. Each `event` has its slots loaded."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm.attributes import flag_modified

from setlight.core.context import Context
from setlight.core.errors import InvalidFieldError
from setlight.djs.models import Dj
from setlight.djs.service import insert_djs
from setlight.events.models import Event, LineupSlot, SlotState
from setlight.events.wall_clock import WallClockShift
from setlight.lineups.schemas import SlotInput
from setlight.lineups.slot_djs import (
    delete_unused_draft_djs,
    publish_draft_djs,
    resolve_slot_djs,
)
from setlight.notifications.changes import SlotChange
from setlight.notifications.triggers import notify_event_published, notify_slots_changed


def list_confirmed_slots(event: Event) -> list[LineupSlot]:
    return [slot for slot in event.slots if slot.state is SlotState.CONFIRMED]


async def replace_lineup(
    context: Context, user_id: UUID, event: Event, slot_inputs: Sequence[SlotInput]
) -> None:
    """Make `slot_inputs` the confirmed slots. Other DJs' requests and refusals are kept."""
    djs = await resolve_slot_djs(context, user_id, event, slot_inputs)
    entries = list(enumerate(zip(slot_inputs, djs, strict=True)))
    slots_by_dj_id: defaultdict[UUID, list[LineupSlot]] = defaultdict(list)
    for slot in event.slots:
        slots_by_dj_id[slot.dj_id].append(slot)
    # Validation comes first, because a rollback does not refund the rate limit of new pages.
    for index, (slot_input, dj) in entries:
        _validate_set_times(event, slot_input, dj, f"lineup.{index}")
        if any(slot.state is SlotState.DECLINED for slot in slots_by_dj_id[dj.id]):
            raise InvalidFieldError(
                f"lineup.{index}.djId", f"{dj.name} declined this event and can’t be added again."
            )
    if new_djs := {dj for dj in djs if dj not in context.session}:
        await insert_djs(context, user_id, new_djs)
    for index, (slot_input, dj) in entries:
        if slots_by_dj_id[dj.id]:
            slot = slots_by_dj_id[dj.id].pop(0)
        else:
            slot = LineupSlot(dj_id=dj.id)
            event.slots.append(slot)
        _assign_slot(slot, slot_input, index)
    if unmatched_slots := [slot for slots in slots_by_dj_id.values() for slot in slots]:
        await _delete_confirmed_slots(context, event, unmatched_slots)
    await context.session.flush()


def move_set_times(event: Event, shift: WallClockShift) -> None:
    """Apply `shift` to every set, and raise 422 if one then lies outside the event."""
    for slot in list_confirmed_slots(event):
        slot.set_start = slot.set_start and shift.move_instant(slot.set_start)
        slot.set_end = slot.set_end and shift.move_instant(slot.set_end)
        # A start in the hour that the clocks skip can move past the end.
        if slot.set_start and slot.set_end and slot.set_end <= slot.set_start:
            slot.set_end = None
        if not is_set_inside_event(event, slot.set_start, slot.set_end):
            raise InvalidFieldError(
                "endsAt", "A set would fall outside these times. Change the set times too."
            )


def is_set_inside_event(event: Event, set_start: datetime | None, set_end: datetime | None) -> bool:
    is_start_inside = set_start is None or event.starts_at <= set_start < event.ends_at
    return is_start_inside and (set_end is None or event.starts_at < set_end <= event.ends_at)


async def announce_lineup(
    context: Context,
    event: Event,
    announced_dj_ids: Collection[UUID] = (),
    requesting_dj_ids: Collection[UUID] = (),
) -> None:
    """Publish the pages of the DJs not in `announced_dj_ids`, and notify them and followers."""
    new_dj_ids = {slot.dj_id for slot in list_confirmed_slots(event)} - set(announced_dj_ids)
    await publish_draft_djs(context, new_dj_ids)
    claimed_dj_ids = set(
        await context.session.scalars(
            select(Dj.id).where(Dj.id.in_(new_dj_ids), Dj.claimed_by != event.created_by)
        )
    )
    if added_dj_ids := claimed_dj_ids.difference(requesting_dj_ids):
        notify_slots_changed(context, event, added_dj_ids, SlotChange.ADDED)
    if accepted_dj_ids := claimed_dj_ids.intersection(requesting_dj_ids):
        notify_slots_changed(context, event, accepted_dj_ids, SlotChange.CONFIRMED)
    notify_event_published(context, event)


def _assign_slot(slot: LineupSlot, slot_input: SlotInput, sort_index: int) -> None:
    values = {
        "state": SlotState.CONFIRMED,
        "sort_index": sort_index,
        "set_start": slot_input.set_start,
        "set_end": slot_input.set_end,
        "room": slot_input.room or None,
        "b2b_group": slot_input.b2b_group,
    }
    if any(getattr(slot, name) != value for name, value in values.items()):
        for name, value in values.items():
            setattr(slot, name, value)
            # SQLAlchemy batches only the UPDATE statements that set the same columns.
            flag_modified(slot, name)


def _validate_set_times(event: Event, slot: SlotInput, dj: Dj, field_path: str) -> None:
    if not is_set_inside_event(event, slot.set_start, None):
        raise InvalidFieldError(
            f"{field_path}.setStart", f"{dj.name}’s set must start during the event."
        )
    if slot.set_end is None:
        return
    if slot.set_start is None or not slot.set_start < slot.set_end <= event.ends_at:
        raise InvalidFieldError(
            f"{field_path}.setEnd", f"{dj.name}’s set must end after it starts, during the event."
        )


async def _delete_confirmed_slots(context: Context, event: Event, slots: list[LineupSlot]) -> None:
    dj_ids = {slot.dj_id for slot in slots}
    # The editor does not show a page that a moderator removed, and a restore brings it back.
    removed_dj_ids = set(
        await context.session.scalars(
            select(Dj.id).where(Dj.id.in_(dj_ids), Dj.removed_at.is_not(None))
        )
    )
    for slot in slots:
        if slot.state is SlotState.CONFIRMED and slot.dj_id not in removed_dj_ids:
            event.slots.remove(slot)
    await context.session.flush()
    await delete_unused_draft_djs(context, dj_ids)

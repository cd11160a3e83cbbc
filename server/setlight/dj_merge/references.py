"""Moves the rows that reference a merged page to the kept page."""

from collections import defaultdict
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, literal, or_, select, true, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from setlight.claims.models import Claim, ClaimCode, ClaimState, WithheldContent
from setlight.clips.models import Clip
from setlight.djs.models import DjRedirect
from setlight.events.models import LineupSlot, SlotState
from setlight.follows.models import DjFollow
from setlight.imports.models import ImportRecord, LinkedSource
from setlight.mixes.models import Mix
from setlight.moderation.duplicates import build_pair_insert
from setlight.moderation.models import DuplicateCheck, DuplicatePair, Report
from setlight.tracks.models import Track

# The state that wins when both pages are on one lineup. A DJ's refusal is final.
_SLOT_STATE_PRECEDENCE = [
    SlotState.DECLINED,
    SlotState.CONFIRMED,
    SlotState.REQUESTED,
    SlotState.REJECTED,
]


@dataclass(frozen=True)
class Merge:
    session: AsyncSession
    kept_id: UUID
    merged_id: UUID


async def _move_rows(
    merge: Merge,
    dj_column: InstrumentedAttribute[UUID],
    unique_column: InstrumentedAttribute[Any] | None = None,
    unique_scope: ColumnElement[bool] | None = None,
) -> None:
    """Within `unique_scope`, delete the rows whose `unique_column` the kept page already has."""
    model = dj_column.class_
    if unique_column is not None:
        scope = true() if unique_scope is None else unique_scope
        kept_values = select(unique_column).where(dj_column == merge.kept_id, scope).correlate(None)
        await merge.session.execute(
            delete(model).where(dj_column == merge.merged_id, scope, unique_column.in_(kept_values))
        )
    await merge.session.execute(
        update(model).where(dj_column == merge.merged_id).values({dj_column: merge.kept_id})
    )


async def _move_follows(merge: Merge) -> None:
    """The triggers that count followers fire on INSERT and DELETE only."""
    follows = select(DjFollow.user_id, literal(merge.kept_id), DjFollow.created_at).where(
        DjFollow.target_id == merge.merged_id
    )
    await merge.session.execute(
        insert(DjFollow)
        .from_select(["user_id", "target_id", "created_at"], follows)
        .on_conflict_do_nothing()
    )
    await merge.session.execute(delete(DjFollow).where(DjFollow.target_id == merge.merged_id))


async def _move_slots(merge: Merge) -> None:
    is_either_dj = LineupSlot.dj_id.in_([merge.kept_id, merge.merged_id])
    shared_event_ids = (
        select(LineupSlot.event_id)
        .where(is_either_dj)
        .group_by(LineupSlot.event_id)
        .having(func.count(LineupSlot.dj_id.distinct()) > 1)
    )
    slots_by_event_id: dict[UUID, list[LineupSlot]] = defaultdict(list)
    for slot in await merge.session.scalars(
        select(LineupSlot)
        .where(is_either_dj, LineupSlot.event_id.in_(shared_event_ids))
        .order_by(LineupSlot.sort_index)
    ):
        slots_by_event_id[slot.event_id].append(slot)
    for slots in slots_by_event_id.values():
        for slot in set(slots) - set(_select_distinct_slots(slots)):
            await merge.session.delete(slot)
    await _move_rows(merge, LineupSlot.dj_id)


def _select_distinct_slots(slots: list[LineupSlot]) -> list[LineupSlot]:
    """Of the slots in the winning state, keep one per set time, or the first if none has a time."""
    state = min((slot.state for slot in slots), key=_SLOT_STATE_PRECEDENCE.index)
    candidates = [slot for slot in slots if slot.state is state]
    slots_by_start = {slot.set_start: slot for slot in reversed(candidates) if slot.set_start}
    return list(slots_by_start.values()) or candidates[:1]


async def _move_dismissed_pairs(merge: Merge) -> None:
    """Carry over each decision to keep both pages. Open pairs are deleted with the merged page."""
    pairs = await merge.session.scalars(
        select(DuplicatePair).where(
            DuplicatePair.dismissed_at.is_not(None),
            or_(
                DuplicatePair.first_dj_id == merge.merged_id,
                DuplicatePair.second_dj_id == merge.merged_id,
            ),
        )
    )
    for pair in pairs.all():
        for other_id in {pair.first_dj_id, pair.second_dj_id} - {merge.kept_id, merge.merged_id}:
            await merge.session.execute(
                build_pair_insert(merge.kept_id, other_id, pair.basis, pair.created_at)
                .values(dismissed_at=pair.dismissed_at)
                .on_conflict_do_nothing()
            )


async def _rewrite_import_records(merge: Merge) -> None:
    """A later sync removes the slots of the DJs in `dj_ids` that the entry no longer lists."""
    event_ids = select(LineupSlot.event_id).where(
        LineupSlot.dj_id.in_([merge.kept_id, merge.merged_id])
    )
    await merge.session.execute(
        update(ImportRecord)
        .where(ImportRecord.event_id.in_(event_ids))
        .values(dj_ids=func.array_replace(ImportRecord.dj_ids, merge.merged_id, merge.kept_id))
    )


async def _reset_duplicate_check(merge: Merge) -> None:
    """The kept page has new aliases, so it is compared again."""
    await merge.session.execute(delete(DuplicateCheck).filter_by(dj_id=merge.kept_id))


# Every table with a foreign key to `dj` needs an entry, or its rows are lost to the cascade.
# `import_record` and `report` hold DJ ids without a foreign key.
REFERENCE_HANDLERS: dict[str, Callable[[Merge], Awaitable[None]]] = {
    "claim": lambda merge: _move_rows(
        merge, Claim.dj_id, Claim.user_id, Claim.state == ClaimState.PENDING
    ),
    "claim_code": lambda merge: _move_rows(merge, ClaimCode.dj_id, ClaimCode.user_id),
    "clip": lambda merge: _move_rows(merge, Clip.dj_id),
    "dj_follow": _move_follows,
    "dj_redirect": lambda merge: _move_rows(merge, DjRedirect.dj_id),
    "duplicate_check": _reset_duplicate_check,
    "duplicate_pair": _move_dismissed_pairs,
    "import_record": _rewrite_import_records,
    "lineup_slot": _move_slots,
    "linked_source": lambda merge: _move_rows(merge, LinkedSource.dj_id, LinkedSource.url),
    "mix": lambda merge: _move_rows(merge, Mix.dj_id, Mix.url),
    "report": lambda merge: _move_rows(
        merge, Report.target_id, Report.user_id, Report.resolved_at.is_(None)
    ),
    "track": lambda merge: _move_rows(merge, Track.dj_id),
    "withheld_content": lambda merge: _move_rows(merge, WithheldContent.dj_id),
}

"""Suggests pairs of pages that may be one DJ.

Each page is compared once, with a bounded number of candidates that come from indexes: its
neighbours in name order, pages with one of its names, and its latest lineups. Checking n pages
therefore costs O(n log n), and reading the queue compares nothing.
"""

import re
from datetime import datetime
from uuid import UUID

from rapidfuzz.distance import OSA
from sqlalchemy import exists, or_, select, union
from sqlalchemy.dialects.postgresql import Insert, insert

from setlight.core.context import Context
from setlight.djs.models import Dj
from setlight.events.models import LineupSlot
from setlight.moderation.models import DuplicateBasis, DuplicateCheck, DuplicatePair
from setlight.moderation.visibility import is_dj_public

_BATCH_SIZE = 1000
_NEIGHBOUR_COUNT = 4
_MAX_NAMESAKE_COUNT = 10
_LINEUP_COUNT = 5
# One edit turns a shorter name into an unrelated one: "Nova", "Nora".
_MIN_TYPO_NAME_LENGTH = 6
_MIN_TWO_TYPO_NAME_LENGTH = 10
_NAME_AFFIX = re.compile(r"^dj | \(.*\)$| live$")


async def suggest_duplicates(context: Context) -> None:
    """Check a batch of the public pages that have not been checked."""
    unchecked_djs = await context.session.scalars(
        select(Dj)
        .where(is_dj_public(), ~exists().where(DuplicateCheck.dj_id == Dj.id))
        .limit(_BATCH_SIZE)
    )
    for dj in unchecked_djs.all():
        await _suggest_pairs(context, dj)
        await context.session.execute(
            insert(DuplicateCheck).values(dj_id=dj.id).on_conflict_do_nothing()
        )


async def flag_duplicate(context: Context, own_dj_id: UUID, other_dj_id: UUID) -> bool:
    """Queue the pair. Return False if a moderator has already decided to keep both pages."""
    basis = DuplicateBasis.FLAGGED_BY_OWNER
    dismissed_at = await context.session.scalar(
        build_pair_insert(own_dj_id, other_dj_id, basis, context.now)
        .on_conflict_do_update(
            index_elements=[DuplicatePair.first_dj_id, DuplicatePair.second_dj_id],
            set_={"basis": basis},
        )
        .returning(DuplicatePair.dismissed_at)
    )
    return dismissed_at is None


def build_pair_insert(
    dj_id: UUID, other_dj_id: UUID, basis: DuplicateBasis, created_at: datetime
) -> Insert:
    first_dj_id, second_dj_id = sorted([dj_id, other_dj_id])
    return insert(DuplicatePair).values(
        first_dj_id=first_dj_id, second_dj_id=second_dj_id, basis=basis, created_at=created_at
    )


def compare_names(dj: Dj, other_dj: Dj, *, shares_event: bool) -> DuplicateBasis | None:
    if _get_match_keys(dj) & _get_match_keys(other_dj):
        return DuplicateBasis.SAME_NAME
    key, other_key = _get_match_key(dj.search_name), _get_match_key(other_dj.search_name)
    length = min(len(key), len(other_key))
    max_edit_count = 2 if shares_event and length >= _MIN_TWO_TYPO_NAME_LENGTH else 1
    if length < _MIN_TYPO_NAME_LENGTH or OSA.distance(key, other_key) > max_edit_count:
        return None
    return DuplicateBasis.SAME_EVENT if shares_event else DuplicateBasis.SIMILAR_NAME


async def _suggest_pairs(context: Context, dj: Dj) -> None:
    latest_event_ids = (
        select(LineupSlot.event_id)
        .where(LineupSlot.dj_id == dj.id)
        .order_by(LineupSlot.event_ends_at.desc())
        .limit(_LINEUP_COUNT)
    )
    lineup_dj_ids = select(LineupSlot.dj_id).where(LineupSlot.event_id.in_(latest_event_ids))
    bare_name = _NAME_AFFIX.sub("", dj.search_name)
    names = [dj.search_name, bare_name, f"dj {bare_name}", *dj.search_aliases]
    has_name = or_(Dj.search_name.in_(names), Dj.search_aliases.contains([dj.search_name]))
    following_ids = select(Dj.id).where(Dj.search_name > dj.search_name).order_by(Dj.search_name)
    preceding_ids = (
        select(Dj.id).where(Dj.search_name < dj.search_name).order_by(Dj.search_name.desc())
    )
    candidate_ids = union(
        lineup_dj_ids,
        select(Dj.id).where(has_name).limit(_MAX_NAMESAKE_COUNT),
        following_ids.limit(_NEIGHBOUR_COUNT),
        preceding_ids.limit(_NEIGHBOUR_COUNT),
    ).subquery()
    candidates = await context.session.execute(
        select(Dj, Dj.id.in_(lineup_dj_ids))
        .join(candidate_ids, candidate_ids.c.dj_id == Dj.id)
        .where(Dj.id != dj.id, is_dj_public())
    )
    for candidate, shares_event in candidates.all():
        if basis := compare_names(dj, candidate, shares_event=shares_event):
            await context.session.execute(
                build_pair_insert(dj.id, candidate.id, basis, context.now).on_conflict_do_nothing()
            )


def _get_match_keys(dj: Dj) -> set[str]:
    return {_get_match_key(name) for name in [dj.search_name, *dj.search_aliases]}


def _get_match_key(search_name: str) -> str:
    """Drop affixes, spaces and punctuation, unless the name consists of nothing else."""
    return re.sub(r"[^a-z0-9]", "", _NAME_AFFIX.sub("", search_name)) or search_name

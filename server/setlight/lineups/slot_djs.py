"""Finds or builds the DJ pages of a lineup.

A page built here has a `draft_owner_id` until one of its events is published.
"""

from collections.abc import Collection, Sequence
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, or_, select, update

from setlight.core.context import Context
from setlight.core.errors import InvalidFieldError
from setlight.core.text import normalize_name
from setlight.djs.matching import is_dj_selectable
from setlight.djs.models import Dj, DjRedirect
from setlight.events.models import Event, LineupSlot
from setlight.lineups.schemas import SlotInput


async def resolve_slot_djs(
    context: Context, user_id: UUID, event: Event, slot_inputs: Sequence[SlotInput]
) -> list[Dj]:
    """Return the DJ of each item of `slot_inputs`. A new page is not stored yet."""
    listed_djs = await _load_listed_djs(
        context, user_id, {slot.dj_id for slot in slot_inputs if slot.dj_id}
    )
    unlisted_names = [slot.name for slot in slot_inputs if slot.name and not slot.dj_id]
    unlisted_djs = await _find_or_build_unlisted_djs(context, user_id, event, unlisted_names)
    djs = []
    for index, slot in enumerate(slot_inputs):
        if slot.name and not slot.dj_id:
            djs.append(unlisted_djs[normalize_name(slot.name)])
        elif slot.dj_id in listed_djs:
            djs.append(listed_djs[slot.dj_id])
        else:
            raise InvalidFieldError(
                f"lineup.{index}.djId", "This DJ’s page is no longer available."
            )
    return djs


async def publish_draft_djs(context: Context, dj_ids: Collection[UUID]) -> None:
    await context.session.execute(
        update(Dj)
        .where(Dj.id.in_(dj_ids), Dj.draft_owner_id.is_not(None))
        .values(draft_owner_id=None)
    )


async def delete_unused_draft_djs(context: Context, dj_ids: Collection[UUID]) -> None:
    has_slot = exists().where(LineupSlot.dj_id == Dj.id)
    await context.session.execute(
        delete(Dj).where(Dj.id.in_(dj_ids), Dj.draft_owner_id.is_not(None), ~has_slot)
    )


async def _load_listed_djs(context: Context, user_id: UUID, dj_ids: set[UUID]) -> dict[UUID, Dj]:
    """Return the selectable DJs by requested id, which may be that of a merged page."""
    djs = await context.session.scalars(
        select(Dj).where(Dj.id.in_(dj_ids), is_dj_selectable()), {"user_id": user_id}
    )
    djs_by_id = {dj.id: dj for dj in djs}
    if djs_by_id.keys() == dj_ids:
        return djs_by_id
    redirects = await context.session.execute(
        select(DjRedirect.merged_dj_id, Dj)
        .join(Dj, Dj.id == DjRedirect.dj_id)
        .where(DjRedirect.merged_dj_id.in_(dj_ids), is_dj_selectable()),
        {"user_id": user_id},
    )
    return djs_by_id | {row.merged_dj_id: row.Dj for row in redirects}


async def _find_or_build_unlisted_djs(
    context: Context, user_id: UUID, event: Event, names: Sequence[str]
) -> dict[str, Dj]:
    """Return one page per normalized name, reusing those of the event and of the user's drafts."""
    if not names:
        return {}
    is_reusable = or_(Dj.draft_owner_id == user_id, Dj.id.in_([slot.dj_id for slot in event.slots]))
    stored_djs = await context.session.scalars(
        select(Dj).where(is_reusable, Dj.search_name.in_([normalize_name(name) for name in names]))
    )
    djs_by_search_name = {dj.search_name: dj for dj in stored_djs}
    for name in names:
        new_dj = Dj(id=uuid4(), name=name, draft_owner_id=user_id, created_at=context.now)
        djs_by_search_name.setdefault(new_dj.search_name, new_dj)
    return djs_by_search_name

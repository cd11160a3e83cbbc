"""Finds or creates the DJ pages of a lineup.

A page created here has a `draft_owner_id` until one of its events is published.
"""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete, exists, or_, select, update

from setlight.core.context import Context
from setlight.core.errors import InvalidFieldError
from setlight.core.text import normalize_name
from setlight.djs.matching import is_dj_selectable
from setlight.djs.models import Dj, DjRedirect
from setlight.djs.schemas import DjCreate
from setlight.djs.service import create_unlisted_dj
from setlight.events.models import Event, LineupSlot
from setlight.lineups.schemas import SlotInput


async def resolve_slot_djs(
    context: Context, user_id: UUID, event: Event, slot_inputs: Sequence[SlotInput]
) -> list[Dj]:
    """Return the DJ of each item of `slot_inputs`, creating pages for the unlisted ones."""
    listed_djs = await _load_djs(
        context, user_id, {slot.dj_id for slot in slot_inputs if slot.dj_id}
    )
    djs = []
    for index, slot in enumerate(slot_inputs):
        if slot.dj_id is None and slot.name is not None:
            djs.append(await _find_or_create_unlisted_dj(context, user_id, event, slot.name))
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


async def _load_djs(context: Context, user_id: UUID, dj_ids: set[UUID]) -> dict[UUID, Dj]:
    """Return the selectable DJs by requested id, which may be that of a merged page."""
    djs = await context.session.scalars(
        select(Dj).where(Dj.id.in_(dj_ids), is_dj_selectable()),
        {"user_id": user_id},
    )
    redirects = await context.session.execute(
        select(DjRedirect.merged_dj_id, Dj)
        .join(Dj, Dj.id == DjRedirect.dj_id)
        .where(DjRedirect.merged_dj_id.in_(dj_ids), is_dj_selectable()),
        {"user_id": user_id},
    )
    return {dj.id: dj for dj in djs} | {row.merged_dj_id: row.Dj for row in redirects}


async def _find_or_create_unlisted_dj(
    context: Context, user_id: UUID, event: Event, name: str
) -> Dj:
    """A name gets one page, also when it recurs in the user's drafts or in a retried request."""
    is_reusable = or_(Dj.draft_owner_id == user_id, Dj.id.in_([slot.dj_id for slot in event.slots]))
    dj = await context.session.scalar(
        select(Dj).where(is_reusable, Dj.search_name == normalize_name(name))
    )
    return dj or await create_unlisted_dj(context, user_id, DjCreate(name=name, is_for_draft=True))

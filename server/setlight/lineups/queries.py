"""Statements that read lineup slots."""

from typing import Any

from sqlalchemy import ColumnElement, Uuid, bindparam, select

from setlight.core.json_queries import NOW, Expression, build_json_object
from setlight.core.pagination import paginate_by_time
from setlight.djs.models import Dj
from setlight.djs.summary import build_dj_summary
from setlight.events.card import build_event_card
from setlight.events.models import Event, LineupSlot
from setlight.moderation.visibility import is_event_public


def _build_slot(**extra_fields: Expression) -> ColumnElement[Any]:
    return build_json_object(
        id=LineupSlot.id,
        eventId=LineupSlot.event_id,
        djId=LineupSlot.dj_id,
        state=LineupSlot.state,
        setStart=LineupSlot.set_start,
        setEnd=LineupSlot.set_end,
        room=LineupSlot.room,
        b2bGroup=LineupSlot.b2b_group,
        **extra_fields,
    )


def build_managed_slot() -> ColumnElement[Any]:
    """Build the JSON of `ManagedSlot` from `LineupSlot` and `Dj`."""
    return _build_slot(dj=build_dj_summary(), isNewPage=Dj.draft_owner_id.is_not(None))


UPCOMING_DJ_SLOTS = paginate_by_time(
    select(LineupSlot)
    .join(Event, Event.id == LineupSlot.event_id)
    .where(
        LineupSlot.dj_id == bindparam("dj_id", type_=Uuid),
        LineupSlot.event_ends_at > NOW,
        is_event_public(),
    ),
    _build_slot(event=build_event_card()),
    Event.starts_at,
    LineupSlot.id,
)

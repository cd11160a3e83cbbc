"""Subqueries over what the user bound as `user_id` has saved."""

from sqlalchemy import distinct, func, select
from sqlalchemy.orm import aliased

from setlight.core.json_queries import USER_ID
from setlight.djs.lookup import REMOVED_DJ_IDS
from setlight.events.models import LineupSlot
from setlight.moderation.visibility import is_slot_confirmed
from setlight.saved_events.models import SavedEvent

_slot = aliased(LineupSlot)

SAVED_EVENT_IDS = select(SavedEvent.event_id).where(SavedEvent.user_id == USER_ID)

# The DJs on the lineups of saved events, with the number of those events.
SAVED_DJS = (
    select(_slot.dj_id, func.count(distinct(_slot.event_id)).label("event_count"))
    .where(
        _slot.event_id.in_(SAVED_EVENT_IDS),
        is_slot_confirmed(_slot),
        _slot.dj_id.not_in(REMOVED_DJ_IDS),
    )
    .group_by(_slot.dj_id)
    .cte("saved_dj")
)

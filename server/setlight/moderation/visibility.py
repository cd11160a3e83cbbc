"""SQL conditions that hide removed, unpublished and blocked content."""

from sqlalchemy import ColumnElement, and_, or_, select

from setlight.clips.models import Clip, ClipStatus
from setlight.core.json_queries import USER_ID, Expression, inline_text
from setlight.djs.models import Dj
from setlight.events.models import Event, EventStatus, LineupSlot, SlotState
from setlight.moderation.models import Block


def is_event_public(event: type[Event] = Event) -> ColumnElement[bool]:
    """Published or cancelled: the event has a page and appears on profiles."""
    return and_(event.status != inline_text(EventStatus.DRAFT), event.removed_at.is_(None))


def is_event_listed(event: type[Event] = Event) -> ColumnElement[bool]:
    """Published: the event also appears in lists, on the map and in the feed."""
    return and_(event.status == inline_text(EventStatus.PUBLISHED), event.removed_at.is_(None))


def is_dj_public(dj: type[Dj] = Dj) -> ColumnElement[bool]:
    return and_(dj.draft_owner_id.is_(None), dj.removed_at.is_(None))


def is_not_blocked(owner_id: Expression) -> ColumnElement[bool]:
    """The user bound as `user_id` has not blocked the account `owner_id`."""
    blocked_user_ids = select(Block.blocked_user_id).where(Block.user_id == USER_ID)
    return or_(owner_id.is_(None), owner_id.not_in(blocked_user_ids))


def is_slot_confirmed(slot: type[LineupSlot] = LineupSlot) -> ColumnElement[bool]:
    return slot.state == inline_text(SlotState.CONFIRMED)


def is_clip_live(clip: type[Clip] = Clip) -> ColumnElement[bool]:
    return clip.status == inline_text(ClipStatus.LIVE)

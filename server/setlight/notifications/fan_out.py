"""Delivers one notification to an audience of any size, one batch per task."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select
from sqlalchemy.orm import joinedload

from setlight.accounts.models import User
from setlight.core.context import Context
from setlight.core.json_queries import Expression
from setlight.djs.models import Dj
from setlight.events.models import Event, EventStatus, LineupSlot
from setlight.follows.models import BrandFollow, DjFollow
from setlight.moderation.models import Block
from setlight.moderation.visibility import is_event_public, is_slot_confirmed
from setlight.notifications.delivery import deliver_notification, has_user_id_in
from setlight.notifications.models import Notification, NotificationKind
from setlight.notifications.wording import NotificationContent
from setlight.saved_events.models import SavedEvent
from setlight.venues.models import Venue

BATCH_SIZE = 1000

_MIN_USER_ID = UUID(int=0)


class Audience(StrEnum):
    DJ_FOLLOWERS = "dj_followers"
    BRAND_FOLLOWERS = "brand_followers"
    SAVERS = "savers"
    LINEUP = "lineup"


# The owners of the confirmed DJs' pages, except the event's owner and those who block that owner.
_LINEUP_MEMBERS = (
    select(Dj.claimed_by.label("user_id"), LineupSlot.event_id)
    .join(Dj, Dj.id == LineupSlot.dj_id)
    .join(Event, Event.id == LineupSlot.event_id)
    .where(
        is_slot_confirmed(),
        Dj.claimed_by.is_distinct_from(Event.created_by),
        ~exists().where(Block.user_id == Dj.claimed_by, Block.blocked_user_id == Event.created_by),
    )
    .subquery()
)

# The user and target columns of each audience. An index on (target, user) serves the batches.
_MEMBERSHIP_COLUMNS: dict[Audience, tuple[Expression, Expression]] = {
    Audience.DJ_FOLLOWERS: (DjFollow.user_id, DjFollow.target_id),
    Audience.BRAND_FOLLOWERS: (BrandFollow.user_id, BrandFollow.target_id),
    Audience.SAVERS: (SavedEvent.user_id, SavedEvent.event_id),
    Audience.LINEUP: (_LINEUP_MEMBERS.c.user_id, _LINEUP_MEMBERS.c.event_id),
}
_FOLLOWER_AUDIENCES = {Audience.DJ_FOLLOWERS, Audience.BRAND_FOLLOWERS}


async def find_upcoming_event(context: Context, event_id: UUID | None) -> Event | None:
    """Return the event with its venue and city, unless it is a draft, removed or over."""
    return await context.session.scalar(
        select(Event)
        .where(Event.id == event_id, is_event_public(), Event.ends_at > context.now)
        .options(joinedload(Event.venue).joinedload(Venue.city))
    )


def enqueue_batch(
    context: Context,
    audience: Audience,
    target_id: UUID,
    content: NotificationContent,
    after_user_id: UUID = _MIN_USER_ID,
) -> None:
    """Without `after_user_id`, start with the audience's first member."""
    context.task_queue.enqueue(
        "deliver_notification_batch",
        audience=audience,
        target_id=target_id,
        content=content,
        after_user_id=after_user_id,
    )


async def deliver_batch(
    context: Context,
    audience: Audience,
    target_id: UUID,
    content: NotificationContent,
    after_user_id: UUID,
) -> None:
    """Deliver to the next `BATCH_SIZE` members, then enqueue the batch that follows."""
    event = await find_upcoming_event(context, content.event_id)
    if event is None or _is_outdated(content, event):
        return
    user_column, target_column = _MEMBERSHIP_COLUMNS[audience]
    user_ids = (
        await context.session.scalars(
            select(user_column)
            .where(target_column == target_id, user_column > after_user_id)
            .order_by(user_column)
            .limit(BATCH_SIZE)
        )
    ).all()

    is_recipient = has_user_id_in(user_ids)
    if audience in _FOLLOWER_AUDIENCES:
        is_recipient &= await _build_follower_filter(context, event, content.dj_id)
    await deliver_notification(context, content, is_recipient, _build_repeat_filter(content))
    if len(user_ids) == BATCH_SIZE:
        enqueue_batch(context, audience, target_id, content, after_user_id=user_ids[-1])


def _is_outdated(content: NotificationContent, event: Event) -> bool:
    """Only a cancellation is news about a cancelled event, and only while it stays cancelled."""
    is_cancellation = content.kind is NotificationKind.EVENT_CANCELLED
    return is_cancellation != (event.status is EventStatus.CANCELLED)


async def _build_follower_filter(
    context: Context, event: Event, dj_id: UUID | None
) -> ColumnElement[bool]:
    """Match users in the event's city, except its owner, the DJ and those who block either."""
    dj_owner_id = await context.session.scalar(select(Dj.claimed_by).where(Dj.id == dj_id))
    owner_ids = [owner_id for owner_id in (event.created_by, dj_owner_id) if owner_id]
    return and_(
        User.home_city_id == event.city_id,
        User.id.not_in(owner_ids),
        ~exists().where(Block.user_id == User.id, Block.blocked_user_id.in_(owner_ids)),
    )


def _build_repeat_filter(content: NotificationContent) -> ColumnElement[bool] | None:
    """Set times are often saved in several steps; one unread notification covers them all."""
    if content.kind is not NotificationKind.SET_TIMES_CHANGED:
        return None
    return ~exists().where(
        Notification.user_id == User.id,
        Notification.read_at.is_(None),
        Notification.kind == content.kind,
        Notification.event_id == content.event_id,
    )

"""The daily email of new gigs that a user has not seen in the app."""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, func, literal, select, update
from sqlalchemy.orm import joinedload

from setlight.accounts.models import User
from setlight.brands.models import Brand
from setlight.cities.models import City
from setlight.core.context import Context
from setlight.djs.models import Dj
from setlight.events.models import Event
from setlight.moderation.visibility import is_event_listed
from setlight.notifications.emails import create_email_event, send_list_email
from setlight.notifications.inbox import IS_VISIBLE
from setlight.notifications.models import Notification
from setlight.notifications.preferences import EmailList, create_missing_preferences

# Local time in the user's home city.
DIGEST_TIME = timedelta(hours=10)
USER_BATCH_SIZE = 200
MAX_ITEM_COUNT = 20


async def enqueue_due_digests(context: Context) -> None:
    """Enqueue a digest for a batch of users, then this task again while users remain.

    A notification is due once `DIGEST_TIME` has passed after it, which happens once a day.
    """
    is_due = (
        Notification.is_digest_pending,
        Notification.user_id == User.id,
        User.home_city_id == City.id,
        Notification.created_at < _build_latest_digest_time(context),
    )
    due_user_ids = select(Notification.user_id).where(*is_due).distinct().limit(USER_BATCH_SIZE)
    user_ids = (await context.session.scalars(due_user_ids)).all()
    rows = await context.session.execute(
        update(Notification)
        .where(*is_due, Notification.user_id.in_(user_ids))
        .values(is_digest_pending=False)
        .returning(Notification.user_id, Notification.id)
        .execution_options(synchronize_session=False)
    )
    notification_ids = defaultdict(list)
    for user_id, notification_id in rows:
        notification_ids[user_id].append(notification_id)
    await create_missing_preferences(context, notification_ids)
    for user_id, ids in notification_ids.items():
        context.task_queue.enqueue("send_digest_email", user_id=user_id, notification_ids=ids)
    if len(user_ids) == USER_BATCH_SIZE:
        context.task_queue.enqueue("enqueue_due_digests")


async def send_digest_email(context: Context, user_id: UUID, notification_ids: list[UUID]) -> None:
    """Events are described as they are now, since one can have moved after its announcement."""
    result = await context.session.execute(
        select(Event, func.coalesce(Dj.name, Brand.name))
        .select_from(Notification)
        .join(Event, Event.id == Notification.event_id)
        .outerjoin(Dj, Dj.id == Notification.dj_id)
        .outerjoin(Brand, Brand.id == Notification.brand_id)
        .where(
            Notification.id.in_(notification_ids),
            Notification.read_at.is_(None),
            Event.ends_at > context.now,
            is_event_listed(),
            IS_VISIBLE,
        )
        .order_by(Event.starts_at, Event.id)
        .options(joinedload(Event.venue))
    )
    rows = result.all()
    if not rows:
        return
    title = "A new gig for you" if len(rows) == 1 else f"{len(rows)} new gigs for you"
    items = [
        (create_email_event(context.settings, event), followed_name)
        for event, followed_name in rows[:MAX_ITEM_COUNT]
    ]
    await send_list_email(
        context,
        user_id,
        EmailList.DIGEST,
        # A notification is in one digest, and has no email of its own.
        message_id=notification_ids[0],
        subject=title,
        title=title,
        items=items,
        omitted_count=len(rows) - len(items),
    )


def _build_latest_digest_time(context: Context) -> ColumnElement[object]:
    """The most recent instant at which the clock of `City` showed `DIGEST_TIME`."""
    local_now = func.timezone(City.tz, literal(context.now, DateTime(timezone=True)))
    local_date = func.date_trunc("day", local_now - literal(DIGEST_TIME))
    return func.timezone(City.tz, local_date + literal(DIGEST_TIME))

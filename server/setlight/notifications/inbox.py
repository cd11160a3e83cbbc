"""Reads and marks a user's stored notifications."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, or_, select, update

from setlight.brands.models import Brand
from setlight.core.context import Context
from setlight.core.json_queries import (
    USER_ID,
    Expression,
    RawJsonResponse,
    build_json_object,
    fetch_rows,
)
from setlight.core.pagination import decode_time_cursor, fetch_json_page, paginate_by_time
from setlight.core.prepared_queries import PreparedQuery
from setlight.djs.models import Dj
from setlight.events.models import Event
from setlight.media.urls import MediaVariant, build_media_url
from setlight.notifications.delivery import send_invalidation
from setlight.notifications.models import Notification
from setlight.notifications.push_gateway import Topic

MAX_UNREAD_COUNT = 100
RETENTION_PERIOD = timedelta(days=180)


def _is_removed(model: type[Event | Dj | Brand], subject_id: Expression) -> ColumnElement[bool]:
    is_removed = exists().where(model.id == subject_id, model.removed_at.is_not(None))
    return is_removed.correlate(Notification)


# A notification repeats its subject's name, so it is hidden while a moderator has removed that.
IS_VISIBLE = ~or_(
    _is_removed(Event, Notification.event_id),
    _is_removed(Dj, Notification.dj_id),
    _is_removed(Brand, Notification.brand_id),
)

_EVENT = build_json_object(
    id=Event.id,
    title=Event.title,
    nightDate=Event.night_date,
    flyerThumbUrl=build_media_url(Event.flyer_media_id, MediaVariant.THUMB),
)
_DJ = build_json_object(
    id=Dj.id, name=Dj.name, imageUrl=build_media_url(Dj.photo_media_id, MediaVariant.THUMB)
)
_BRAND = build_json_object(
    id=Brand.id, name=Brand.name, imageUrl=build_media_url(Brand.logo_media_id, MediaVariant.THUMB)
)
_ITEM = build_json_object(
    id=Notification.id,
    kind=Notification.kind,
    segments=Notification.segments,
    createdAt=Notification.created_at,
    isRead=Notification.read_at.is_not(None),
    event=select(_EVENT).where(Event.id == Notification.event_id).scalar_subquery(),
    dj=select(_DJ).where(Dj.id == Notification.dj_id).scalar_subquery(),
    brand=select(_BRAND).where(Brand.id == Notification.brand_id).scalar_subquery(),
    claimId=Notification.claim_id,
)

_NOTIFICATIONS = select(Notification.id).where(Notification.user_id == USER_ID, IS_VISIBLE)
_SELECT_PAGE = PreparedQuery(
    paginate_by_time(
        _NOTIFICATIONS, _ITEM, Notification.created_at, Notification.id, descending=True
    )
)
_UNREAD = _NOTIFICATIONS.where(Notification.read_at.is_(None)).limit(MAX_UNREAD_COUNT)
_SELECT_UNREAD_COUNT = PreparedQuery(select(func.count()).select_from(_UNREAD.subquery()))


async def fetch_inbox_page(
    context: Context, user_id: UUID, cursor: str | None, limit: int
) -> RawJsonResponse:
    cursor_parameters = decode_time_cursor(cursor, descending=True)
    return await fetch_json_page(context, _SELECT_PAGE, limit, user_id=user_id, **cursor_parameters)


async def count_unread(context: Context, user_id: UUID) -> int:
    count: int = (await fetch_rows(context, _SELECT_UNREAD_COUNT, user_id=user_id))[0][0]
    return count


async def mark_read(context: Context, user_id: UUID, notification_id: UUID | None = None) -> None:
    """Mark one of the user's notifications as read, or all of them without `notification_id`."""
    statement = (
        update(Notification)
        .where(Notification.user_id == user_id, Notification.read_at.is_(None))
        .values(read_at=context.now)
    )
    if notification_id is not None:
        statement = statement.where(Notification.id == notification_id)
    await context.session.execute(statement)
    # For the user's other devices.
    send_invalidation(context, user_id, Topic.INBOX)


async def delete_expired_notifications(context: Context) -> None:
    await context.session.execute(
        delete(Notification).where(Notification.created_at < context.now - RETENTION_PERIOD)
    )

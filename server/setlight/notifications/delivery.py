"""Stores a notification for its recipients, then pushes and emails it."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, any_, func, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.types import Uuid

from setlight.accounts.models import User
from setlight.core.context import Context
from setlight.notifications.models import Notification
from setlight.notifications.models import NotificationKind as Kind
from setlight.notifications.models import NotificationPreferences as Preferences
from setlight.notifications.preferences import create_missing_preferences
from setlight.notifications.push_gateway import PushMessage, PushNotification, Topic
from setlight.notifications.wording import NotificationContent


@dataclass(frozen=True)
class _Policy:
    switch: InstrumentedAttribute[bool]
    topic: Topic
    is_emailed: bool = False


_SAVED_EVENT_CHANGE = _Policy(Preferences.saved_event_changes, Topic.EVENTS, is_emailed=True)
_LINEUP_CHANGE = _Policy(Preferences.lineup_changes, Topic.LINEUPS)
_CLAIM_RESULT = _Policy(Preferences.claim_results, Topic.CLAIMS, is_emailed=True)
_CLIP_RESULT = _Policy(Preferences.clip_results, Topic.CLIPS)

_POLICIES = {
    # No topic but the inbox: all followers refetching their lists at once would be a load spike.
    Kind.NEW_EVENT: _Policy(Preferences.new_events, Topic.INBOX),
    Kind.EVENT_CANCELLED: _SAVED_EVENT_CHANGE,
    Kind.EVENT_REINSTATED: _SAVED_EVENT_CHANGE,
    Kind.EVENT_MOVED: _SAVED_EVENT_CHANGE,
    Kind.SET_TIMES_CHANGED: _SAVED_EVENT_CHANGE,
    Kind.SLOT_ADDED: _LINEUP_CHANGE,
    Kind.SLOT_REQUESTED: _LINEUP_CHANGE,
    Kind.SLOT_CONFIRMED: _LINEUP_CHANGE,
    Kind.SLOT_REJECTED: _LINEUP_CHANGE,
    Kind.SLOT_DECLINED: _LINEUP_CHANGE,
    Kind.CLAIM_APPROVED: _CLAIM_RESULT,
    Kind.CLAIM_REJECTED: _CLAIM_RESULT,
    Kind.CLIP_LIVE: _CLIP_RESULT,
    Kind.CLIP_FAILED: _CLIP_RESULT,
}


def has_user_id_in(user_ids: Sequence[UUID]) -> ColumnElement[bool]:
    """Binds one array, where `IN` would bind a parameter per id."""
    return User.id == any_(literal(list(user_ids), ARRAY(Uuid)))


async def deliver_notification(
    context: Context,
    content: NotificationContent,
    is_recipient: ColumnElement[bool],
    is_notified: ColumnElement[bool] | None = None,
) -> None:
    """Deliver `content` to each `User` that matches `is_recipient` and does not have it yet.

    A recipient whose switch is off, or who does not match `is_notified`, only refetches.
    """
    policy = _POLICIES[content.kind]
    is_enabled = func.coalesce(policy.switch, True) & (
        true() if is_notified is None else is_notified
    )
    recipients = (
        await context.session.execute(
            select(User.id, is_enabled)
            .outerjoin(Preferences)
            .where(is_recipient, User.suspended_at.is_(None))
        )
    ).all()

    enabled_user_ids = [user_id for user_id, enabled in recipients if enabled]
    notification_ids = await _insert_notifications(context, content, enabled_user_ids)
    messages = {
        user_id: PushMessage(topic=policy.topic) for user_id, enabled in recipients if not enabled
    }
    for user_id, notification_id in notification_ids.items():
        notification = _build_push_notification(notification_id, content)
        messages[user_id] = PushMessage(topic=policy.topic, notification=notification)
    if policy.is_emailed:
        await create_missing_preferences(context, notification_ids)
        for notification_id in notification_ids.values():
            context.task_queue.enqueue("send_notification_email", notification_id=notification_id)
    # A lost push loses nothing: the app refetches whenever its socket reconnects.
    context.run_after_commit(lambda: context.dependencies.push_gateway.send_batch(messages))


def send_invalidation(context: Context, user_id: UUID | None, topic: Topic) -> None:
    if user_id is not None:
        message = PushMessage(topic=topic)
        context.run_after_commit(lambda: context.dependencies.push_gateway.send(user_id, message))


async def _insert_notifications(
    context: Context, content: NotificationContent, user_ids: Sequence[UUID]
) -> dict[UUID, UUID]:
    """Return the id of each new notification by user id."""
    values = content.model_dump() | {
        "created_at": context.now,
        "is_digest_pending": content.kind is Kind.NEW_EVENT,
    }
    columns = Notification.__table__.columns
    constants = [literal(value, columns[name].type) for name, value in values.items()]
    rows = (
        select(func.gen_random_uuid(), User.id, *constants)
        .where(has_user_id_in(user_ids))
        # Concurrent tasks with the same cause lock rows in the same order and cannot deadlock.
        .order_by(User.id)
    )
    result = await context.session.execute(
        insert(Notification)
        .from_select(["id", "user_id", *values], rows)
        .on_conflict_do_nothing()
        .returning(Notification.user_id, Notification.id)
    )
    return dict(result.all())


def _build_push_notification(
    notification_id: UUID, content: NotificationContent
) -> PushNotification:
    return PushNotification(
        id=notification_id,
        kind=content.kind,
        title=content.title,
        body="".join(segment.text for segment in content.segments),
        event_id=content.event_id,
        claim_id=content.claim_id,
    )

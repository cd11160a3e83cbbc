"""Each user's notification and email switches."""

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from setlight.core.context import Context
from setlight.notifications.models import NotificationPreferences
from setlight.notifications.schemas import NotificationSettings, NotificationSettingsUpdate


class EmailList(StrEnum):
    UPDATES = "updates"
    DIGEST = "digest"


async def read_settings(context: Context, user_id: UUID) -> NotificationSettings:
    preferences = await context.session.get(NotificationPreferences, user_id)
    return NotificationSettings.model_validate(preferences or {})


async def update_settings(
    context: Context, user_id: UUID, changes: NotificationSettingsUpdate
) -> NotificationSettings:
    preferences = await get_or_create_preferences(context, user_id)
    for name, is_on in changes.model_dump(by_alias=False, exclude_none=True).items():
        setattr(preferences, name, is_on)
    return NotificationSettings.model_validate(preferences)


async def get_or_create_preferences(context: Context, user_id: UUID) -> NotificationPreferences:
    await create_missing_preferences(context, [user_id])
    return await context.session.get_one(NotificationPreferences, user_id)


async def create_missing_preferences(context: Context, user_ids: Iterable[UUID]) -> None:
    """Store unsubscribe tokens ahead of the email tasks, which can send and then roll back."""
    # Concurrent tasks lock rows in the same order and cannot deadlock.
    if rows := [{"user_id": user_id} for user_id in sorted(user_ids)]:
        await context.session.execute(
            insert(NotificationPreferences).on_conflict_do_nothing(), rows
        )


async def find_preferences_by_token(context: Context, token: str) -> NotificationPreferences | None:
    if not token.isprintable():
        return None
    return await context.session.scalar(
        select(NotificationPreferences).where(NotificationPreferences.unsubscribe_token == token)
    )


def is_subscribed(preferences: NotificationPreferences, email_list: EmailList) -> bool:
    is_digest = email_list is EmailList.DIGEST
    return preferences.digest_emails if is_digest else preferences.update_emails


def unsubscribe_from_list(preferences: NotificationPreferences, email_list: EmailList) -> None:
    if email_list is EmailList.DIGEST:
        preferences.digest_emails = False
    else:
        preferences.update_emails = False

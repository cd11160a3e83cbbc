"""Notification emails. Each is its own task, so a failed delivery repeats no other email."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select

from setlight.accounts.models import User
from setlight.claims.models import Claim
from setlight.core.context import Context
from setlight.core.mail import send_email
from setlight.core.templates import render_email
from setlight.events.models import Event
from setlight.media.urls import MediaVariant, get_media_url
from setlight.notifications.inbox import IS_VISIBLE
from setlight.notifications.models import Notification
from setlight.notifications.preferences import EmailList, get_or_create_preferences, is_subscribed
from setlight.notifications.schemas import TextSegment


@dataclass(frozen=True)
class EmailItem:
    text: str
    segments: list[TextSegment]
    url: str
    # Both are None for a notification without an event.
    flyer_url: str | None
    night_date: date | None


async def create_email_item(context: Context, notification: Notification) -> EmailItem:
    """The link is the public page of the notification's event, or else of its DJ."""
    path = f"e/{notification.event_id}" if notification.event_id else f"d/{notification.dj_id}"
    segments = [TextSegment.model_validate(segment) for segment in notification.segments]
    event = (
        await context.session.get(Event, notification.event_id) if notification.event_id else None
    )
    flyer_media_id = event.flyer_media_id if event else None
    return EmailItem(
        text="".join(segment.text for segment in segments),
        segments=segments,
        url=f"{context.settings.public_base_url}/{path}",
        flyer_url=get_media_url(context.settings, flyer_media_id, MediaVariant.THUMB),
        night_date=event.night_date if event else None,
    )


async def send_notification_email(context: Context, notification_id: UUID) -> None:
    notification = await context.session.scalar(
        select(Notification).where(Notification.id == notification_id, IS_VISIBLE)
    )
    if notification is not None:
        item = await create_email_item(context, notification)
        await send_list_email(
            context,
            notification.user_id,
            EmailList.UPDATES,
            message_id=notification.id,
            subject=item.text.removesuffix("."),
            title=notification.title,
            item=item,
            reason=await context.session.scalar(
                select(Claim.decision_reason).where(Claim.id == notification.claim_id)
            ),
        )


async def send_list_email(
    context: Context,
    user_id: UUID,
    email_list: EmailList,
    message_id: UUID,
    subject: str,
    **values: object,
) -> None:
    """Render the templates of `email_list` with `values`; send them unless the user opted out."""
    user = await context.session.get(User, user_id)
    if user is None or user.email is None or user.suspended_at is not None:
        return
    preferences = await get_or_create_preferences(context, user_id)
    if not is_subscribed(preferences, email_list):
        return
    settings = context.settings
    url = f"{settings.public_base_url}/unsubscribe/{email_list}/{preferences.unsubscribe_token}"
    text, html = render_email(
        settings, f"notifications/{email_list}_email", unsubscribe_url=url, **values
    )
    # RFC 8058: a mail client unsubscribes with one POST to this URL.
    headers = {
        "List-Unsubscribe": f"<{url}>",
        "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    }
    await send_email(settings, user.email, subject, text, html, headers, message_id)

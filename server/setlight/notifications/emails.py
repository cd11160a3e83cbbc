"""Notification emails. Each is its own task, so a failed delivery repeats no other email."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from setlight.accounts.models import User
from setlight.claims.models import Claim
from setlight.core.context import Context
from setlight.core.mail import send_email
from setlight.core.settings import Settings
from setlight.core.templates import render_email
from setlight.events.models import Event
from setlight.media.urls import MediaVariant, get_media_url
from setlight.notifications.inbox import IS_VISIBLE
from setlight.notifications.models import Notification
from setlight.notifications.preferences import EmailList, get_or_create_preferences, is_subscribed
from setlight.notifications.wording import format_date


@dataclass(frozen=True)
class EmailEvent:
    title: str
    night_date: date
    date_and_venue: str
    url: str
    flyer_url: str | None


def create_email_event(settings: Settings, event: Event) -> EmailEvent:
    """Reads `event.venue`."""
    return EmailEvent(
        title=event.title,
        night_date=event.night_date,
        date_and_venue=f"{format_date(event.night_date)} · {event.venue.name}",
        url=f"{settings.public_base_url}/e/{event.id}",
        flyer_url=get_media_url(settings, event.flyer_media_id, MediaVariant.THUMB),
    )


async def send_notification_email(context: Context, notification_id: UUID) -> None:
    """Email a change of a saved event, or the decision of a claim."""
    result = await context.session.execute(
        select(Notification, Event, Claim.decision_reason)
        .outerjoin(Event, Event.id == Notification.event_id)
        .outerjoin(Claim, Claim.id == Notification.claim_id)
        .where(Notification.id == notification_id, IS_VISIBLE)
        .options(joinedload(Event.venue))
    )
    row = result.first()
    if row is None:
        return
    notification, event, reason = row
    settings = context.settings
    text = "".join(segment["text"] for segment in notification.segments)
    email_event = create_email_event(settings, event) if event else None
    dj_url = f"{settings.public_base_url}/d/{notification.dj_id}"
    await send_list_email(
        context,
        notification.user_id,
        EmailList.UPDATES,
        message_id=notification.id,
        # An inbox truncates the subject, so the change precedes a title of any length.
        subject=f"{notification.title}: {event.title}" if event else text.removesuffix("."),
        title=notification.title,
        text=text,
        segments=notification.segments,
        event=email_event,
        reason=reason,
        url=email_event.url if email_event else dj_url,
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

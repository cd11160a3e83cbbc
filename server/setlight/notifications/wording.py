"""The title and text of each kind of notification."""

from datetime import date
from string import Formatter
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import BaseModel

from setlight.events.models import Event
from setlight.notifications.models import NotificationKind as Kind
from setlight.notifications.schemas import TextSegment, TextStyle

_TEMPLATES = {
    Kind.NEW_EVENT: ("New gig", "{name:strong} {verb} {event:strong} {dates}."),
    Kind.EVENT_CANCELLED: ("Cancelled", "{event:strong} on {date} has been {state:danger}."),
    Kind.EVENT_REINSTATED: ("Back on", "{event:strong} on {date} is back on."),
    Kind.EVENT_MOVED: ("New time or venue", "{event:strong} is now on {schedule} at {venue}."),
    Kind.SET_TIMES_CHANGED: ("Set times", "New set times are up for {event:strong} on {date}."),
    Kind.SLOT_ADDED: ("You’re on a lineup", "You were added to {event:strong} on {date}."),
    Kind.SLOT_REQUESTED: ("Lineup request", "{name:strong} asked to join {event:strong}."),
    Kind.SLOT_CONFIRMED: ("Request confirmed", "You’re on the lineup of {event:strong} on {date}."),
    Kind.SLOT_REJECTED: ("Request declined", "Your request to join {event:strong} was declined."),
    Kind.SLOT_DECLINED: ("Lineup change", "{name:strong} won’t be playing {event:strong}."),
    Kind.CLAIM_APPROVED: ("Claim approved", "The {name:strong} page is now yours to edit."),
    Kind.CLAIM_REJECTED: ("Claim update", "Your claim for {name:strong} was {state:danger}."),
    Kind.CLIP_LIVE: ("Your clip is live", "Your new clip is live on the {name:strong} page."),
    Kind.CLIP_FAILED: ("Clip failed", "Your clip {state:danger}. {reason}"),
}


class NotificationContent(BaseModel):
    """The columns of `Notification` that are the same for all recipients."""

    cause_key: str
    kind: Kind
    title: str
    segments: list[TextSegment]
    event_id: UUID | None = None
    dj_id: UUID | None = None
    brand_id: UUID | None = None
    claim_id: UUID | None = None


def compose_content(
    kind: Kind, cause_key: str, values: dict[str, str], **subject_ids: UUID | None
) -> NotificationContent:
    """Fill the template of `kind` with `values`. A field's format spec is its `TextStyle`."""
    title, template = _TEMPLATES[kind]
    segments = []
    for literal, field_name, style, _ in Formatter().parse(template):
        segments.append(TextSegment(text=literal, style=TextStyle.PLAIN))
        if field_name:
            segments.append(TextSegment(text=values[field_name], style=style or TextStyle.PLAIN))
    return NotificationContent(
        cause_key=cause_key,
        kind=kind,
        title=title,
        segments=[segment for segment in segments if segment.text],
        **subject_ids,
    )


def describe_event(event: Event) -> dict[str, str]:
    """Return the template values of `event`, in its city's time zone. Reads `event.venue.city`."""
    time_zone = ZoneInfo(event.venue.city.tz)
    start, end = event.starts_at.astimezone(time_zone), event.ends_at.astimezone(time_zone)
    hours = f"{start:%H:%M}" if event.is_end_estimated else f"{start:%H:%M}–{end:%H:%M}"
    start_date = format_date(start.date())
    return {
        "event": event.title,
        "date": format_date(event.night_date),
        "schedule": f"{start_date}, {hours}," if event.is_start_time_known else start_date,
        "venue": event.venue.name,
    }


def format_date(day: date) -> str:
    return f"{day:%a} {day.day} {day:%b}"

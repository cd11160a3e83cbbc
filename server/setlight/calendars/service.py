"""The iCalendar file of one event, and the private feed of an account's saved events."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from setlight.accounts.models import User
from setlight.calendars.ical import build_calendar
from setlight.calendars.schemas import CalendarEvent, CalendarFeed
from setlight.core.context import Context
from setlight.core.errors import NotFoundError
from setlight.core.json_queries import execute_query, serialize_json
from setlight.core.tokens import generate_token
from setlight.events.card import build_event_card
from setlight.events.models import Event
from setlight.moderation.visibility import is_event_public
from setlight.saved_events.models import SavedEvent

FEED_NAME = "Setlight"
FEED_HISTORY = timedelta(days=90)
MAX_FEED_EVENT_COUNT = 1000

_SELECT_EVENTS = (
    select(serialize_json(build_event_card(Event, sequence=Event.sequence)))
    .select_from(Event)
    .where(is_event_public())
    .order_by(Event.starts_at.desc())
    .limit(MAX_FEED_EVENT_COUNT)
)


def get_feed(context: Context, user: User) -> CalendarFeed:
    token = user.calendar_token
    base_url = context.settings.public_base_url
    return CalendarFeed(url=f"{base_url}/calendar/feeds/{token}.ics" if token else None)


def enable_feed(user: User) -> None:
    """An enabled feed keeps its URL, so a repeated request breaks no subscription."""
    user.calendar_token = user.calendar_token or generate_token()


def revoke_feed(user: User) -> None:
    user.calendar_token = None


async def build_event_calendar(context: Context, event_id: UUID) -> bytes:
    events = await _fetch_events(context, Event.id == event_id)
    if not events:
        raise NotFoundError("event")
    return build_calendar(events, context.settings.public_base_url, context.now)


async def build_feed_calendar(context: Context, token: str) -> bytes:
    user_id = await context.session.scalar(
        select(User.id).where(User.calendar_token == token, User.suspended_at.is_(None))
    )
    if user_id is None:
        raise NotFoundError("calendar")
    events = await _fetch_events(
        context,
        Event.id.in_(select(SavedEvent.event_id).where(SavedEvent.user_id == user_id)),
        Event.ends_at > context.now - FEED_HISTORY,
    )
    return build_calendar(events, context.settings.public_base_url, context.now, FEED_NAME)


async def _fetch_events(context: Context, *conditions: ColumnElement[bool]) -> list[CalendarEvent]:
    result = await execute_query(context, _SELECT_EVENTS.where(*conditions))
    return [CalendarEvent.model_validate_json(event_json) for event_json in result.scalars()]

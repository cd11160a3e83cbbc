"""Paged event cards of one brand, venue, owner or fan, split into upcoming and past."""

from enum import StrEnum
from typing import Any

from sqlalchemy import ColumnElement, Select, and_

from setlight.core.context import Context
from setlight.core.json_queries import NOW, Expression, RawJsonResponse
from setlight.core.pagination import decode_time_cursor, fetch_json_page, paginate_by_time
from setlight.events.card import build_event_card
from setlight.events.models import MAX_EVENT_DURATION, Event


class Period(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


def is_event_upcoming(event: type[Event] = Event) -> ColumnElement[bool]:
    """The event has not ended. The implied bound on `starts_at` lets indexes skip the history."""
    return and_(event.ends_at > NOW, event.starts_at > NOW - MAX_EVENT_DURATION)


def decode_period_cursor(context: Context, period: Period, cursor: str | None) -> dict[str, object]:
    if period is Period.PAST:
        return decode_time_cursor(cursor, descending=True)
    return decode_time_cursor(cursor, first_time=context.now - MAX_EVENT_DURATION)


class EventTimeline:
    """Upcoming events soonest first, and past events latest first. Create it at module level.

    `events` selects from `Event` and applies the visibility rules.
    """

    def __init__(self, events: Select[*tuple[Any, ...]], **extra_card_fields: Expression) -> None:
        card = build_event_card(Event, **extra_card_fields)
        upcoming_events = events.where(is_event_upcoming())
        past_events = events.where(Event.ends_at <= NOW, Event.starts_at < NOW)
        self._statements = {
            Period.UPCOMING: paginate_by_time(upcoming_events, card, Event.starts_at, Event.id),
            Period.PAST: paginate_by_time(
                past_events, card, Event.starts_at, Event.id, descending=True
            ),
        }

    async def fetch_page(
        self, context: Context, period: Period, cursor: str | None, limit: int, **parameters: object
    ) -> RawJsonResponse:
        cursor_parameters = decode_period_cursor(context, period, cursor)
        return await fetch_json_page(
            context, self._statements[period], limit, **cursor_parameters, **parameters
        )

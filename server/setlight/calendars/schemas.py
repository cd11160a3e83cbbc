from setlight.core.schemas import ApiModel
from setlight.events.card import EventCard


class CalendarFeed(ApiModel):
    """`url` is null while the feed is off."""

    url: str | None


class CalendarEvent(EventCard):
    sequence: int

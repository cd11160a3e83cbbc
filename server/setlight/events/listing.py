"""A city's events in date order, as a list and as map pins."""

from datetime import timedelta

from sqlalchemy import func, null, select
from sqlalchemy.dialects.postgresql import distinct_on

from setlight.core.context import Context
from setlight.core.errors import InvalidFieldError
from setlight.core.json_queries import (
    RawJsonResponse,
    aggregate_json_array,
    build_json_object,
    fetch_json_object,
    serialize_json,
)
from setlight.core.pagination import decode_time_cursor, fetch_json_page, paginate_by_time
from setlight.core.prepared_queries import PreparedQuery
from setlight.events.card import build_event_card
from setlight.events.listing_filter import MATCHES_FILTER, STARTS_IN_RANGE, EventFilter
from setlight.events.models import Event
from setlight.media.urls import MediaVariant, build_media_url
from setlight.venues.models import Venue

_MAX_NIGHT_COUNT = 90
# The extra hour is the end of daylight saving time.
_MAX_PIN_RANGE = timedelta(days=_MAX_NIGHT_COUNT, hours=1)

_SELECT_EVENTS = PreparedQuery(
    paginate_by_time(
        select(Event).where(MATCHES_FILTER, STARTS_IN_RANGE),
        build_event_card(),
        Event.starts_at,
        Event.id,
    )
)

_FIRST_EVENTS = (
    select(
        Event.id,
        Event.venue_id,
        Event.title,
        Event.night_date,
        Event.flyer_media_id,
        func.count().over(partition_by=Event.venue_id).label("event_count"),
    )
    .where(MATCHES_FILTER, STARTS_IN_RANGE)
    .ext(distinct_on(Event.venue_id))
    .order_by(Event.venue_id, Event.starts_at, Event.id)
    .subquery()
)
_PIN = build_json_object(
    venueId=Venue.id,
    venueName=Venue.name,
    lat=Venue.lat,
    lng=Venue.lng,
    eventCount=_FIRST_EVENTS.c.event_count,
    eventId=_FIRST_EVENTS.c.id,
    title=_FIRST_EVENTS.c.title,
    nightDate=_FIRST_EVENTS.c.night_date,
    flyerThumbUrl=build_media_url(_FIRST_EVENTS.c.flyer_media_id, MediaVariant.THUMB),
)
_SELECT_PINS = PreparedQuery(
    select(
        serialize_json(
            build_json_object(items=aggregate_json_array(_PIN, Venue.id), nextCursor=null())
        )
    ).where(Venue.id == _FIRST_EVENTS.c.venue_id, Venue.lat.is_not(None))
)


async def fetch_event_page(
    context: Context, event_filter: EventFilter, cursor: str | None, limit: int
) -> RawJsonResponse:
    parameters = event_filter.build_parameters(context.now) | decode_time_cursor(
        cursor, first_time=event_filter.get_earliest_start(context.now)
    )
    return await fetch_json_page(context, _SELECT_EVENTS, limit, **parameters)


async def fetch_venue_pins(context: Context, event_filter: EventFilter) -> RawJsonResponse:
    start, end = event_filter.range_start, event_filter.range_end
    if start is None or end is None or end - start > _MAX_PIN_RANGE:
        raise InvalidFieldError("to", f"Choose a range of at most {_MAX_NIGHT_COUNT} nights.")
    parameters = event_filter.build_parameters(context.now)
    return await fetch_json_object(context, _SELECT_PINS, "city", **parameters)

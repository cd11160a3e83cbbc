from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from setlight.accounts.authentication import CurrentUserId
from setlight.core.context import RequestContext
from setlight.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from setlight.core.schemas import Instant, Page
from setlight.events.detail import fetch_event_detail
from setlight.events.for_you import fetch_for_you_page
from setlight.events.listing import fetch_event_page, fetch_venue_pins
from setlight.events.listing_filter import EventFilter
from setlight.events.read_schemas import EventDetail, EventView, ListedEvent, VenuePin

router = APIRouter(tags=["events"])

CityId = Annotated[UUID, Query(alias="cityId")]


@router.get("/events", response_model=Page[ListedEvent])
async def list_events(
    context: RequestContext,
    user_id: CurrentUserId,
    city_id: CityId,
    view: EventView = EventView.ALL,
    range_start: Annotated[Instant | None, Query(alias="from")] = None,
    range_end: Annotated[Instant | None, Query(alias="to")] = None,
    venue_id: Annotated[UUID | None, Query(alias="venueId")] = None,
    genre_id: Annotated[UUID | None, Query(alias="genreId")] = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    """List the published events that overlap the range and have not ended."""
    event_filter = EventFilter(user_id, city_id, range_start, range_end, venue_id, genre_id)
    fetch_page = fetch_for_you_page if view is EventView.FOR_YOU else fetch_event_page
    return await fetch_page(context, event_filter, cursor, limit)


@router.get("/events/pins", response_model=Page[VenuePin])
async def list_venue_pins(
    context: RequestContext,
    user_id: CurrentUserId,
    city_id: CityId,
    range_start: Annotated[Instant, Query(alias="from")],
    range_end: Annotated[Instant, Query(alias="to")],
) -> Response:
    """List one pin per venue, unpaged, for a range of at most 90 nights."""
    return await fetch_venue_pins(context, EventFilter(user_id, city_id, range_start, range_end))


@router.get("/events/{event_id:uuid}", response_model=EventDetail)
async def get_event(context: RequestContext, user_id: CurrentUserId, event_id: UUID) -> Response:
    return await fetch_event_detail(context, user_id, event_id)

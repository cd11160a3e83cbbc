from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from setlight.accounts.authentication import CurrentUserId
from setlight.core.context import RequestContext
from setlight.core.errors import NotFoundError
from setlight.core.rate_limits import RateLimit, enforce_rate_limit
from setlight.core.schemas import Latitude, Longitude, Page
from setlight.venues import service
from setlight.venues.models import Venue
from setlight.venues.schemas import MAX_VENUE_NAME_LENGTH, VenueCreate, VenueDetail

router = APIRouter(tags=["venues"])

NEW_VENUE_LIMIT = RateLimit("new venues", 60)


@router.get("/venues")
async def search_venues(
    context: RequestContext,
    user_id: CurrentUserId,
    q: Annotated[str, Query(max_length=MAX_VENUE_NAME_LENGTH)] = "",
    city_id: Annotated[UUID | None, Query(alias="cityId")] = None,
) -> Page[VenueDetail]:
    """Without `q`: the caller's recent venues, then others in the city."""
    if q.strip():
        return _serialize_page(await service.search_venues(context, q, city_id))
    return _serialize_page(await service.list_suggested_venues(context, user_id, city_id))


@router.get("/venues/similar")
async def list_similar_venues(
    context: RequestContext,
    _: CurrentUserId,
    name: Annotated[str, Query(min_length=1, max_length=MAX_VENUE_NAME_LENGTH)],
    city_id: Annotated[UUID, Query(alias="cityId")],
    lat: Latitude | None = None,
    lng: Longitude | None = None,
) -> Page[VenueDetail]:
    return _serialize_page(await service.list_similar_venues(context, name, city_id, lat, lng))


@router.post("/venues", status_code=201)
async def create_venue(
    context: RequestContext, user_id: CurrentUserId, body: VenueCreate
) -> VenueDetail:
    await enforce_rate_limit(context, NEW_VENUE_LIMIT, user_id)
    return _serialize_venue(await service.create_venue(context, user_id, body))


@router.get("/venues/{venue_id:uuid}")
async def get_venue(context: RequestContext, _: CurrentUserId, venue_id: UUID) -> VenueDetail:
    venue = await service.find_venue(context, venue_id)
    if venue is None:
        raise NotFoundError("venue")
    return _serialize_venue(venue)


def _serialize_venue(venue: Venue) -> VenueDetail:
    return VenueDetail(
        id=venue.id,
        name=venue.name,
        address=venue.address,
        city_id=venue.city_id,
        city_name=venue.city.name,
        lat=venue.lat,
        lng=venue.lng,
        time_zone=venue.city.tz,
    )


def _serialize_page(venues: Sequence[Venue]) -> Page[VenueDetail]:
    return Page(items=[_serialize_venue(venue) for venue in venues], next_cursor=None)

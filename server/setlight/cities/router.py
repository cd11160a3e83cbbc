from typing import Annotated

from fastapi import APIRouter, Query, Response

from setlight.accounts.authentication import CurrentUserId
from setlight.cities.listing import fetch_city_listings
from setlight.cities.schemas import CityListing, CitySummary
from setlight.cities.service import find_nearest_city
from setlight.core.context import RequestContext
from setlight.core.schemas import Latitude, Longitude, Page

router = APIRouter(tags=["cities"])


@router.get("/cities", response_model=Page[CityListing])
async def list_cities(
    context: RequestContext, _: CurrentUserId, q: Annotated[str, Query(max_length=100)] = ""
) -> Response:
    return await fetch_city_listings(context, q)


@router.get("/cities/nearest")
async def get_nearest_city(
    context: RequestContext, _: CurrentUserId, lat: Latitude, lng: Longitude
) -> CitySummary:
    return CitySummary.model_validate(await find_nearest_city(context, lat, lng))

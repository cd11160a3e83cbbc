from typing import Annotated
from uuid import UUID

from pydantic import Field

from setlight.core.schemas import ApiModel, Latitude, Longitude
from setlight.events.card import CardVenue

MAX_VENUE_NAME_LENGTH = 100


class VenueCreate(ApiModel):
    id: UUID | None = None
    name: Annotated[str, Field(min_length=1, max_length=MAX_VENUE_NAME_LENGTH)]
    address: Annotated[str, Field(min_length=1, max_length=200)]
    city_id: UUID
    lat: Latitude
    lng: Longitude


class VenueDetail(CardVenue):
    time_zone: str

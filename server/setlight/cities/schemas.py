from uuid import UUID

from setlight.core.schemas import ApiModel


class CitySummary(ApiModel):
    id: UUID
    name: str
    country: str
    lat: float
    lng: float
    tz: str


class CityListing(CitySummary):
    upcoming_event_count: int
    # The flyer of the city's next event that has one.
    image_url: str | None

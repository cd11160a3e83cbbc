import pytest

from setlight.cities.geonames import read_us_state_codes
from setlight.cities.models import City
from setlight.imports.parsers.types import ParsedVenue
from setlight.imports.pipeline import city_resolver
from setlight.imports.pipeline.city_resolver import CityResolver

# The centre of Bradford, 13 km from that of Leeds.
POSITION = (53.794, -1.752)


@pytest.mark.parametrize(
    ("locality", "expected_name"), [("Leeds", "Leeds"), ("London", "Bradford")]
)
async def test_nearby_named_city_precedes_the_nearest_one(context, locality, expected_name):
    venue = ParsedVenue(locality=locality, coordinates=POSITION)

    [city] = await CityResolver(context).list_candidates(venue)

    assert city.name == expected_name


@pytest.mark.parametrize(
    "venue", [ParsedVenue(locality="Portland", region="ME"), ParsedVenue(address="Portland, Maine")]
)
async def test_state_disambiguates_cities_of_one_name(context, monkeypatch, venue):
    positions = {state: position for position, state in read_us_state_codes().items()}
    oregon_city, maine_city = (
        City(lat=lat, lng=lng, country_code="US") for lat, lng in (positions["OR"], positions["ME"])
    )

    async def find_namesakes(*_):
        return [oregon_city, maine_city]

    monkeypatch.setattr(city_resolver, "find_cities_by_name", find_namesakes)

    assert await CityResolver(context).list_candidates(venue) == [maine_city]

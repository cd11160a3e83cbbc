import pytest

from setlight.cities.schemas import CityListing
from setlight.core.schemas import Page


async def search_cities(client, query):
    response = await client.get("/cities", params={"q": query})
    return Page[CityListing].model_validate_json(response.content).items


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("ber", "Berlin"),
        ("Cologne", "Köln"),
        ("München", "Munich"),
        ("new york", "New York"),
        ("Brooklyn", "New York"),
        ("Kreuzberg", "Berlin"),
    ],
)
async def test_search_finds_a_city_by_any_of_its_names(client, query, expected_name):
    assert (await search_cities(client, query))[0].name == expected_name


async def test_search_treats_wildcards_as_text(client):
    assert await search_cities(client, "%%") == []


async def test_empty_query_lists_the_cities_with_most_events_first(client, factory):
    london_venue = await factory.create_venue(city_name="London")
    await factory.create_event(venue=london_venue)
    await factory.create_event()
    await factory.create_event()

    cities = await search_cities(client, "")

    assert [(city.name, city.upcoming_event_count) for city in cities] == [
        ("Berlin", 2),
        ("London", 1),
    ]


@pytest.mark.parametrize(
    ("lat", "lng", "expected_name"),
    [(52.499, 13.403, "Berlin"), (51.474, -0.069, "London"), (40.678, -73.944, "New York")],
)
async def test_position_in_a_district_resolves_to_its_city(client, lat, lng, expected_name):
    response = await client.get("/cities/nearest", params={"lat": lat, "lng": lng})

    assert response.json()["name"] == expected_name


async def test_latitude_out_of_range_names_the_field(client):
    response = await client.get("/cities/nearest", params={"lat": 91, "lng": 0})

    assert list(response.json()["fieldErrors"]) == ["lat"]


async def test_exact_name_precedes_a_larger_city_that_also_matches(client):
    names = [city.name for city in await search_cities(client, "Hamm")]

    assert names[:2] == ["Hamm", "Hamburg"]

from uuid import uuid4

import pytest


@pytest.fixture
async def venue_body(factory):
    city = await factory.get_city()
    return {
        "name": "Tiefbau",
        "address": "Schachtweg 4",
        "cityId": str(city.id),
        "lat": 52.49,
        "lng": 13.44,
    }


async def list_venue_names(client, path, **params):
    return [venue["name"] for venue in (await client.get(path, params=params)).json()["items"]]


async def test_created_venue_has_the_time_zone_of_its_city(client, venue_body):
    venue_id = (await client.post("/venues", json=venue_body)).json()["id"]

    venue = (await client.get(f"/venues/{venue_id}")).json()

    assert venue == venue_body | {"id": venue_id, "cityName": "Berlin", "timeZone": "Europe/Berlin"}


async def test_retry_creates_one_venue(client, venue_body):
    body = venue_body | {"id": str(uuid4())}

    for _ in range(2):
        await client.post("/venues", json=body)

    assert await list_venue_names(client, "/venues", q="tief") == ["Tiefbau"]


async def test_pin_far_from_the_city_is_refused(client, venue_body):
    response = await client.post("/venues", json=venue_body | {"lat": 51.5, "lng": -0.1})

    assert list(response.json()["fieldErrors"]) == ["lat"]


async def test_search_lists_the_given_city_first(client, factory):
    await factory.create_venue("Kessel", city_name="London")
    venue = await factory.create_venue("Großes Kesselwerk")

    names = await list_venue_names(client, "/venues", q="kessel", cityId=str(venue.city_id))

    assert names == ["Großes Kesselwerk", "Kessel"]


async def test_search_treats_wildcards_as_text(client, factory):
    await factory.create_venue()

    assert await list_venue_names(client, "/venues", q="%%") == []


async def test_suggestions_start_with_the_callers_venues(client, user, factory):
    venue = await factory.create_venue("Ankerhalle")
    await factory.create_event(venue=await factory.create_venue("Zollhof"), created_by=user.id)

    names = await list_venue_names(client, "/venues", cityId=str(venue.city_id))

    assert names == ["Zollhof", "Ankerhalle"]


async def test_similar_venues_share_a_name_or_a_position(client, factory, venue_body):
    await factory.create_venue("Tiefbau Club")
    await factory.create_venue("Old Name", lat=52.4901, lng=13.4401)
    await factory.create_venue("Unrelated")
    await factory.create_venue("Tiefbau", city_name="London")

    names = await list_venue_names(client, "/venues/similar", **venue_body)

    assert names == ["Tiefbau Club", "Old Name"]

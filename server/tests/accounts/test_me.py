from uuid import uuid4

import pytest

from setlight.genres.reference_data import GENRE_NAMES
from tests.factories import get_genre_ids


def get_genre_id_strings(*names):
    return [str(genre_id) for genre_id in get_genre_ids(*names)]


async def test_onboarding_completes_with_genres_and_a_home_city(factory, sign_in):
    client = await sign_in(await factory.create_user(home_city_id=None, onboarded_at=None))
    london = await factory.get_city("London")

    after_genres = await client.patch("/me", json={"genreIds": get_genre_id_strings("Techno")})
    after_city = await client.patch("/me", json={"homeCityId": str(london.id)})

    assert after_genres.json()["isOnboarded"] is False
    assert after_city.json()["isOnboarded"] is True


async def test_me_names_the_home_city_and_the_claimed_dj(client, user, factory):
    dj = await factory.create_dj(claimed_by=user.id)

    me = (await client.get("/me")).json()

    assert (me["homeCity"]["name"], me["djId"]) == ("Berlin", str(dj.id))


@pytest.mark.parametrize(
    "update",
    [
        {"genreIds": []},
        {"genreIds": get_genre_id_strings(*GENRE_NAMES[:11])},
        {"genreIds": [str(uuid4())]},
        {"homeCityId": "00000000-0000-0000-0000-000000000000"},
        {"displayName": "  "},
        {"displayName": "x" * 61},
    ],
    ids=["no genre", "11 genres", "unknown genre", "unknown city", "blank name", "long name"],
)
async def test_invalid_update_names_its_field_and_stores_nothing(client, update):
    before = (await client.get("/me")).json()

    response = await client.patch("/me", json={"displayName": "Changed"} | update)

    assert list(response.json()["fieldErrors"]) == list(update)
    assert (await client.get("/me")).json() == before


async def test_position_is_stored_with_two_decimals(client, user, factory):
    await client.patch("/me", json={"position": {"lat": 52.50149, "lng": 13.41921}})

    await factory.reload_row(user)
    assert (user.lat, user.lng) == (52.5, 13.42)


@pytest.mark.parametrize(("update", "expected_lat"), [({"position": None}, None), ({}, 52.5)])
async def test_position_is_erased_only_by_null(client, user, factory, update, expected_lat):
    await factory.update_row(user, lat=52.5, lng=13.42)

    await client.patch("/me", json=update)

    assert (await factory.reload_row(user)).lat == expected_lat


async def test_anyone_can_take_the_dj_and_promoter_roles(client):
    response = await client.patch("/me", json={"roles": ["promoter", "dj"]})

    assert response.json()["roles"] == ["fan", "dj", "promoter"]


async def test_moderator_role_cannot_be_taken(client):
    assert (await client.patch("/me", json={"roles": ["moderator"]})).status_code == 403


async def test_moderator_keeps_the_role_when_changing_others(factory, sign_in):
    client = await sign_in(await factory.create_user(roles=["fan", "moderator"]))

    response = await client.patch("/me", json={"roles": ["dj"]})

    assert response.json()["roles"] == ["fan", "dj", "moderator"]

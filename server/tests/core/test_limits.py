"""Limits that no feature's own tests reach."""

from uuid import uuid4

import pytest
from limits import RateLimitItemPerHour

from setlight.accounts.email_verification import EMAILS_PER_CLIENT
from setlight.accounts.router import ATTEMPTS_PER_CLIENT
from setlight.events.router import NEW_EVENT_LIMIT
from tests.event_requests import build_event_body

CLIENT_ADDRESS = "127.0.0.1"


@pytest.fixture
def exhaust_limit(resources):
    def exhaust(limit, key):
        item = RateLimitItemPerHour(limit.max_per_hour)
        return resources.rate_limiter.hit(item, limit.plural_name, str(key), cost=item.amount)

    return exhaust


async def test_new_events_are_rate_limited(client, user, factory, exhaust_limit):
    await exhaust_limit(NEW_EVENT_LIMIT, user.id)

    response = await client.post("/events", json=build_event_body(await factory.create_venue()))

    assert response.status_code == 429
    assert "200 new events an hour" in response.json()["message"]


@pytest.mark.parametrize(
    ("limit", "path", "body"),
    [
        (EMAILS_PER_CLIENT, "/auth/email", {"email": "lena@example.com"}),
        (ATTEMPTS_PER_CLIENT, "/auth/code", {"email": "lena@example.com", "code": "123456"}),
    ],
)
async def test_sign_in_is_rate_limited_per_address(
    anonymous_client, exhaust_limit, limit, path, body
):
    await exhaust_limit(limit, CLIENT_ADDRESS)

    response = await anonymous_client.post(path, json=body)

    assert response.status_code == 429
    assert limit.plural_name in response.json()["message"]


async def test_lineup_of_201_slots_is_refused_with_the_limit(client, factory):
    lineup = [{"djId": str(uuid4())} for _ in range(201)]
    body = build_event_body(await factory.create_venue(), lineup=lineup)

    response = await client.post("/events", json=body)

    assert response.status_code == 422
    assert "at most 200" in response.json()["fieldErrors"]["lineup"]

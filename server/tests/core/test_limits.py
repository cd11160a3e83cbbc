"""The documented limits. Those of files are in `tests/media` and `tests/imports`."""

from uuid import uuid4

import pytest
from limits import RateLimitItemPerHour

from setlight.core.body_limit import KILOBYTE
from tests.authorization.route_table import ROUTES
from tests.event_requests import build_event_body
from tests.scenario import Scenario, build_request

CLIENT_ADDRESS = "127.0.0.1"


@pytest.fixture
def exhaust_limit(resources):
    def count_all_uses(max_per_hour, plural_name, key):
        item = RateLimitItemPerHour(max_per_hour)
        return resources.rate_limiter.hit(item, plural_name, str(key), cost=max_per_hour)

    return count_all_uses


async def stream_chunks(body):
    yield body


@pytest.mark.parametrize(
    ("method_and_path", "max_per_hour", "plural_name"),
    [
        ("POST /media", 120, "uploads"),
        ("POST /clips/{clip_id}/retry", 30, "clip retries"),
        ("POST /flyer-readings", 60, "flyer readings"),
        ("POST /events", 200, "new events"),
        ("POST /events/{event_id}/duplicates", 200, "new events"),
        ("PATCH /events/{event_id}", 600, "event edits"),
        ("POST /events/{event_id}/repeats", 30, "weekly repeats"),
        ("POST /events/{event_id}/ticket-clicks", 120, "ticket clicks"),
        ("POST /lineups/parse", 300, "pasted lineups"),
        ("POST /lineup-requests", 60, "lineup requests"),
        ("POST /djs", 300, "new DJ pages"),
        ("POST /me/dj", 300, "new DJ pages"),
        ("POST /venues", 60, "new venues"),
        ("POST /brands", 20, "new brands"),
        ("POST /linked-sources/{source_id}/sync", 60, "syncs"),
        ("POST /claims", 10, "claims"),
        ("POST /claims/code", 120, "claim codes"),
        ("POST /reports", 30, "reports"),
    ],
)
async def test_write_is_rate_limited_per_account(
    client, user, factory, exhaust_limit, method_and_path, max_per_hour, plural_name
):
    route = next(route for route in ROUTES if route.method_and_path == method_and_path)
    request = await build_request(route, Scenario(factory, user))
    await exhaust_limit(max_per_hour, plural_name, user.id)

    response = await client.request(**request)

    assert response.status_code == 429
    assert f"{max_per_hour} {plural_name} an hour" in response.json()["message"]


@pytest.mark.parametrize(
    ("path", "max_per_hour", "plural_name"),
    [
        ("/auth/email", 300, "emails from one network"),
        ("/auth/code", 600, "sign-in attempts from one network"),
        ("/auth/link", 600, "sign-in attempts from one network"),
        ("/auth/apple", 600, "sign-in attempts from one network"),
    ],
)
async def test_sign_in_is_rate_limited_per_address(
    anonymous_client, exhaust_limit, path, max_per_hour, plural_name
):
    await exhaust_limit(max_per_hour, plural_name, CLIENT_ADDRESS)

    response = await anonymous_client.post(path, json={"email": "lena@example.com"})

    assert response.status_code == 429
    assert f"{max_per_hour} {plural_name} an hour" in response.json()["message"]


async def test_deletion_page_names_the_email_limit(anonymous_client, exhaust_limit):
    await exhaust_limit(300, "emails from one network", CLIENT_ADDRESS)

    page = await anonymous_client.post("/delete-account", data={"email": "lena@example.com"})

    assert (page.status_code, "The limit is 300" in page.text) == (429, True)


async def test_body_of_exactly_256_kb_is_accepted(client):
    headers = {"Content-Type": "application/json"}

    response = await client.patch("/me", content=b"{}".ljust(256 * KILOBYTE), headers=headers)

    assert response.status_code == 200


@pytest.mark.parametrize("encode_body", [bytes, stream_chunks])
async def test_body_over_256_kb_is_refused_with_its_limit(client, encode_body):
    response = await client.post("/saved", content=encode_body(b" " * (256 * KILOBYTE + 1)))

    assert response.status_code == 413
    assert "256 KB" in response.json()["message"]


async def test_page_size_over_100_is_refused_with_its_limit(client):
    assert "100" in (await client.get("/feed?limit=101")).json()["fieldErrors"]["limit"]


def test_no_route_allows_a_page_size_over_100(session_app):
    max_page_sizes = [
        parameter["schema"]["maximum"]
        for operations in session_app.openapi()["paths"].values()
        for operation in operations.values()
        for parameter in operation.get("parameters", [])
        if parameter["name"] == "limit"
    ]

    assert max(max_page_sizes) == 100


async def test_lineup_of_201_slots_is_refused_with_the_limit(client, factory):
    lineup = [{"djId": str(uuid4())} for _ in range(201)]
    body = build_event_body(await factory.create_venue(), lineup=lineup)

    response = await client.post("/events", json=body)

    assert response.status_code == 422
    assert "at most 200" in response.json()["fieldErrors"]["lineup"]

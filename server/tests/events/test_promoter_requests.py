"""What the promoter's creating routes have in common: retries and rate limits."""

import asyncio
from dataclasses import replace
from uuid import uuid4

import pytest

from setlight.brands import router as brand_router
from setlight.djs import service as dj_service
from setlight.events import router as event_router
from setlight.venues import router as venue_router
from tests.event_requests import build_event_body, post_event


@pytest.fixture
async def bodies_by_path(factory):
    venue = await factory.create_venue()
    position = {"cityId": str(venue.city_id), "lat": venue.lat, "lng": venue.lng}
    return {
        "/events": build_event_body(venue),
        "/venues": {"name": "Tiefbau", "address": "Kesselufer 2", **position},
        "/brands": {"name": "Low Orbit", "kind": "series"},
        "/djs": {"name": "Pia Halden"},
    }


@pytest.mark.parametrize("path", ["/events", "/venues", "/brands", "/djs"])
async def test_retry_during_the_first_attempt_gets_the_same_response(client, bodies_by_path, path):
    body = bodies_by_path[path] | {"id": str(uuid4())}

    responses = await asyncio.gather(*(client.post(path, json=body) for _ in range(3)))

    assert {(item.status_code, item.json().get("id")) for item in responses} == {(201, body["id"])}


async def test_concurrent_edits_of_different_fields_are_both_kept(client, factory):
    event = await post_event(client, await factory.create_venue())
    changes = [{"title": "Attic Hours"}, {"priceText": "€9"}]

    await asyncio.gather(*(client.patch(f"/events/{event['id']}", json=item) for item in changes))

    stored_event = (await client.get(f"/events/{event['id']}")).json()
    assert (stored_event["title"], stored_event["priceText"]) == ("Attic Hours", "€9")


@pytest.mark.parametrize(
    ("path", "module", "limit_name"),
    [
        ("/events", event_router, "NEW_EVENT_LIMIT"),
        ("/venues", venue_router, "NEW_VENUE_LIMIT"),
        ("/brands", brand_router, "NEW_BRAND_LIMIT"),
        ("/djs", dj_service, "NEW_DJ_LIMIT"),
    ],
)
async def test_request_past_the_rate_limit_gets_429_with_the_limit(
    client, bodies_by_path, monkeypatch, path, module, limit_name
):
    limit = replace(getattr(module, limit_name), max_per_hour=1)
    monkeypatch.setattr(module, limit_name, limit)
    await client.post(path, json=bodies_by_path[path])

    response = await client.post(path, json=bodies_by_path[path])

    assert response.status_code == 429
    assert f"1 {limit.plural_name} an hour" in response.json()["message"]

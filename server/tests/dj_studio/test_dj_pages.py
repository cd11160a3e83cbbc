import asyncio
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from setlight.clips.models import ClipStatus
from setlight.djs import service
from setlight.djs.matching import DjMatch
from setlight.djs.picker import DjNameMatch
from setlight.djs.studio import DjStudio, JoinableEvent
from setlight.events.models import EventStatus, SlotState
from tests.factories import get_genre_ids
from tests.media_files import encode_image, upload_media
from tests.responses import fetch_items, fetch_model


async def list_matches(client, name):
    return await fetch_items(client, "/djs", DjNameMatch, q=name)


async def get_own_dj(client):
    return (await fetch_model(client, "/me/dj", DjStudio)).dj


async def list_joinable_events(client, factory, dj, query=""):
    path = f"/djs/{dj.id}/joinable-events"
    city_id = (await factory.get_city()).id
    return await fetch_items(client, path, JoinableEvent, cityId=str(city_id), q=query)


async def test_unlisted_dj_is_unclaimed(client):
    response = await client.post("/djs", json={"name": " Pia   Halden "})

    dj = DjMatch.model_validate_json(response.content, extra="forbid")
    assert (response.status_code, dj.name, dj.is_claimed) == (201, "Pia Halden", False)


async def test_repeated_request_creates_one_unlisted_dj(client):
    body = {"id": str(uuid4()), "name": "Pia Halden"}

    status_codes = [(await client.post("/djs", json=body)).status_code for _ in range(2)]

    assert (status_codes, len(await list_matches(client, "Pia Halden"))) == ([201, 201], 1)


async def test_dj_created_for_a_draft_is_hidden_from_others(client, other_client):
    await client.post("/djs", json={"name": "Pia Halden", "isForDraft": True})

    assert len(await list_matches(client, "Pia")) == 1
    assert await list_matches(other_client, "Pia") == []


@pytest.mark.parametrize("name", ["", "  ", "\u200b", "a" * 81])
async def test_invalid_name_is_refused(client, name):
    response = await client.post("/djs", json={"name": name})

    assert list(response.json()["fieldErrors"]) == ["name"]


async def test_new_pages_are_rate_limited(client, monkeypatch):
    monkeypatch.setattr(service, "NEW_DJ_LIMIT", replace(service.NEW_DJ_LIMIT, max_per_hour=1))
    await client.post("/djs", json={"name": "One"})

    assert (await client.post("/djs", json={"name": "Two"})).status_code == 429


async def test_account_without_a_page_has_an_empty_studio(client):
    assert await get_own_dj(client) is None


async def test_page_with_a_new_name_is_owned_at_once(client, factory, user):
    await client.post("/me/dj", json={"name": "Pia Halden"})

    assert (await get_own_dj(client)).is_claimed
    assert "dj" in (await factory.reload_row(user)).roles


@pytest.mark.parametrize("name", ["ROZA", "rosa k"])
async def test_existing_name_or_alias_needs_a_claim(client, factory, name):
    await factory.create_dj("Røza", aliases=["Rosa K"])

    response = await client.post("/me/dj", json={"name": name})

    assert (response.status_code, response.json()["code"]) == (409, "dj_name_taken")


async def test_account_cannot_create_a_second_page(client, dj):
    response = await client.post("/me/dj", json={"name": "Pia Halden"})

    assert (response.status_code, response.json()["code"]) == (409, "dj_already_owned")


async def test_simultaneous_requests_for_one_name_leave_one_owner(factory, sign_in):
    clients = [await sign_in(await factory.create_user()) for _ in range(3)]

    responses = await asyncio.gather(
        *(client.post("/me/dj", json={"name": "Nova"}) for client in clients)
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_simultaneous_requests_of_one_account_leave_one_page(client):
    responses = await asyncio.gather(
        *(client.post("/me/dj", json={"name": name}) for name in ("Nova", "Oku", "Pia"))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize("name", ["Nova", "Pia Halden"])
async def test_id_of_an_existing_page_cannot_become_the_own_page(client, factory, name):
    existing_dj = await factory.create_dj("Nova")

    response = await client.post("/me/dj", json={"id": str(existing_dj.id), "name": name})

    assert response.status_code == 409


async def test_update_changes_only_the_given_fields(client, factory, dj):
    await factory.update_row(dj, bio="Resident", aliases=["MV"])
    genre_ids = get_genre_ids("Techno")

    await client.patch(f"/djs/{dj.id}", json={"genreIds": [str(genre_ids[0])]})

    own_dj = await get_own_dj(client)
    assert (own_dj.bio, own_dj.aliases, own_dj.genre_ids) == ("Resident", ["MV"], genre_ids)


async def test_repeated_aliases_are_dropped(client, dj):
    await client.patch(f"/djs/{dj.id}", json={"aliases": ["Vey", "VEY", "madra vey"]})

    assert (await get_own_dj(client)).aliases == ["Vey"]


async def test_name_of_another_page_is_refused_as_an_alias(client, factory, dj):
    await factory.create_dj("Selva Marr")

    response = await client.patch(f"/djs/{dj.id}", json={"bio": "New", "aliases": ["selva marr"]})

    assert list(response.json()["fieldErrors"]) == ["aliases"]
    assert (await get_own_dj(client)).bio == ""


async def test_replaced_photo_is_deleted(client, dj):
    photos = [await upload_media(client, "photo", encode_image()) for _ in range(2)]

    for photo in photos:
        await client.patch(f"/djs/{dj.id}", json={"photoMediaId": photo["id"]})

    assert (await get_own_dj(client)).photo_url == photos[1]["url"]
    assert (await client.get(photos[0]["url"])).status_code == 404


async def test_photo_of_another_account_is_refused(client, other_client, dj):
    photo = await upload_media(other_client, "photo", encode_image())

    response = await client.patch(f"/djs/{dj.id}", json={"photoMediaId": photo["id"]})

    assert list(response.json()["fieldErrors"]) == ["photoMediaId"]


async def test_another_dj_cannot_edit_the_page(other_client, dj):
    assert (await other_client.patch(f"/djs/{dj.id}", json={"bio": "Mine"})).status_code == 403


async def test_studio_counts_followers_live_clips_and_upcoming_events(client, factory, dj):
    await factory.create_follow(await factory.create_user(), dj)
    for status in ClipStatus:
        await factory.create_clip(dj, status=status)
    await factory.create_event(djs=[dj, dj])
    await factory.create_event(djs=[dj], starts_at=factory.now - timedelta(days=2))

    own_dj = await get_own_dj(client)

    assert (own_dj.follower_count, own_dj.live_clip_count, own_dj.upcoming_event_count) == (1, 1, 1)


async def test_matches_rank_exact_then_prefix_then_typo(client, factory):
    for follower_count, name in enumerate(["Selva", "Selva Marr", "Selvo", "Juno Akande"]):
        await factory.create_dj(name, follower_count=follower_count)

    matches = await list_matches(client, "selva")

    assert [(match.name, match.is_exact_match) for match in matches] == [
        ("Selva", True),
        ("Selva Marr", False),
        ("Selvo", False),
    ]


async def test_name_with_a_dj_prefix_matches_the_page_without_it(client, factory):
    await factory.create_dj("Nova")

    assert [match.name for match in await list_matches(client, "DJ Nova")] == ["Nova"]


async def test_wildcards_match_literally(client, dj):
    assert await list_matches(client, "%%") == []


async def test_match_shows_genres_and_the_last_event(client, factory):
    dj = await factory.create_dj("Nova", genre_ids=get_genre_ids("Techno", "House"))
    for title, offset_days in [("Older", -9), ("Latest", -2), ("Upcoming", 3)]:
        await factory.create_event(title, djs=[dj], starts_at=factory.now + timedelta(offset_days))

    [match] = await list_matches(client, "nova")

    assert (match.genre_names, match.last_event.title) == (["Techno", "House"], "Latest")


@pytest.mark.parametrize("query", ["BASEMENT", "tiefbau"])
async def test_joinable_events_match_by_title_or_venue(client, factory, dj, query):
    await factory.create_event("Basement Hours", venue=await factory.create_venue("Tiefbäu"))
    await factory.create_event("Low Tide")

    events = await list_joinable_events(client, factory, dj, query)

    assert [event.title for event in events] == ["Basement Hours"]


async def test_only_upcoming_published_events_in_the_city_are_joinable(client, factory, dj):
    await factory.create_event(status=EventStatus.DRAFT)
    await factory.create_event(status=EventStatus.CANCELLED)
    await factory.create_event(starts_at=factory.now - timedelta(days=1))
    await factory.create_event(venue=await factory.create_venue(city_name="London"))

    assert await list_joinable_events(client, factory, dj) == []


async def test_joinable_event_shows_the_state_of_the_own_slot(client, factory, dj):
    event = await factory.create_event(djs=[await factory.create_dj("Selva Marr")])
    await factory.create_slot(event, dj, SlotState.REQUESTED)

    [joinable_event] = await list_joinable_events(client, factory, dj)

    assert joinable_event.slot_state is SlotState.REQUESTED

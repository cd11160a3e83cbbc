from uuid import uuid4

import pytest

from setlight.mixes import service

MIX = {"title": "Closing set", "url": "https://mixes.example.com/closing-set"}


async def list_mix_titles(client, dj):
    return [mix["title"] for mix in (await client.get(f"/djs/{dj.id}/mixes")).json()["items"]]


@pytest.mark.parametrize(
    ("url", "expected_is_playable"),
    [
        ("https://files.example.com/set.mp3", True),
        ("https://files.example.com/SET.M4A?token=1", True),
        ("https://files.example.com/set.mp3?dl=0", False),
        ("https://mixes.example.com/madra/set?ref=a.mp3", False),
    ],
)
async def test_only_direct_audio_is_playable(client, dj, url, expected_is_playable):
    response = await client.post(f"/djs/{dj.id}/mixes", json=MIX | {"url": url})

    assert response.json()["isPlayable"] is expected_is_playable


@pytest.mark.parametrize("url", ["http://example.com/a.mp3", "example.com", "file:///a.mp3"])
async def test_mix_url_must_be_https(client, dj, url):
    response = await client.post(f"/djs/{dj.id}/mixes", json=MIX | {"url": url})

    assert list(response.json()["fieldErrors"]) == ["url"]


async def test_repeated_request_creates_one_mix(client, dj):
    body = MIX | {"id": str(uuid4())}

    for _ in range(2):
        await client.post(f"/djs/{dj.id}/mixes", json=body)

    assert await list_mix_titles(client, dj) == ["Closing set"]


async def test_mix_count_is_limited(client, dj, monkeypatch):
    monkeypatch.setattr(service, "MAX_MIX_COUNT", 1)
    await client.post(f"/djs/{dj.id}/mixes", json=MIX)

    assert (await client.post(f"/djs/{dj.id}/mixes", json=MIX)).status_code == 422


async def test_owner_edits_a_mix(client, dj):
    mix = (await client.post(f"/djs/{dj.id}/mixes", json=MIX)).json()

    await client.put(f"/mixes/{mix['id']}", json=MIX | {"title": "Opening set"})

    assert await list_mix_titles(client, dj) == ["Opening set"]


async def test_owner_deletes_a_mix(client, dj):
    mix = (await client.post(f"/djs/{dj.id}/mixes", json=MIX)).json()

    await client.delete(f"/mixes/{mix['id']}")

    assert await list_mix_titles(client, dj) == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_another_dj_cannot_change_a_mix(client, other_client, dj, method):
    mix = (await client.post(f"/djs/{dj.id}/mixes", json=MIX)).json()

    response = await other_client.request(method, f"/mixes/{mix['id']}", json=MIX)

    assert response.status_code == 403

import pytest

from setlight.tracks import service
from setlight.tracks.schemas import TrackPreview
from tests.media_files import list_stored_files, upload_media, write_audio
from tests.responses import fetch_items


@pytest.fixture
def post_track(client, factory, user, dj):
    """Posts an upload that has a row and no file, unless `mediaId` is given."""

    async def post_upload(**values):
        media = await factory.create_media("track", owner_id=user.id, duration_sec=30)
        body = {"mediaId": str(media.id), "title": "Windfall"} | values
        return await client.post(f"/djs/{dj.id}/tracks", json=body)

    return post_upload


async def list_previews(client, dj):
    return await fetch_items(client, f"/djs/{dj.id}/previews", TrackPreview)


async def test_dj_without_tracks_has_no_previews(client, dj):
    assert await list_previews(client, dj) == []


async def test_only_a_30_second_preview_of_a_track_is_stored(
    client, other_client, dj, post_track, settings, tmp_path
):
    content = write_audio(tmp_path / "track.wav", seconds=50).read_bytes()
    media = await upload_media(client, "track", content)

    await post_track(mediaId=media["id"])

    [preview] = await list_previews(other_client, dj)
    assert (preview.title, preview.duration_sec) == ("Windfall", 30)
    assert (await other_client.get(preview.url)).headers["Content-Type"] == "audio/mp4"
    assert list_stored_files(settings) == [f"public/{media['id']}/audio.m4a"]


async def test_namesake_gets_no_previews(client, factory, dj, post_track):
    await post_track()

    assert await list_previews(client, await factory.create_dj(dj.name)) == []


async def test_repeated_request_creates_one_track(client, factory, user, dj, post_track):
    media = await factory.create_media("track", owner_id=user.id, duration_sec=30)

    status_codes = [(await post_track(mediaId=str(media.id))).status_code for _ in range(2)]

    assert (status_codes, len(await list_previews(client, dj))) == ([201, 201], 1)


async def test_track_count_is_limited(post_track, monkeypatch):
    monkeypatch.setattr(service, "MAX_TRACK_COUNT", 1)
    await post_track()

    assert "can have 1 tracks" in (await post_track()).json()["message"]


async def test_owner_deletes_a_track(client, dj, post_track):
    await client.delete(f"/tracks/{(await post_track()).json()['id']}")

    assert await list_previews(client, dj) == []


async def test_another_dj_cannot_delete_a_track(other_client, post_track):
    response = await other_client.delete(f"/tracks/{(await post_track()).json()['id']}")

    assert response.status_code == 403

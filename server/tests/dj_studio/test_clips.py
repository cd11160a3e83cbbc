import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from setlight.clips import service
from setlight.clips.models import Clip, ClipStatus
from setlight.clips.schemas import OwnClip
from setlight.core.task_queue import PendingTask
from setlight.events.models import EventStatus
from setlight.media.video import write_clip_variants
from tests.media_files import (
    encode_image,
    erase_video_payload,
    list_stored_files,
    upload_media,
    write_video,
)
from tests.responses import fetch_items

YESTERDAY = timedelta(days=-1)


@pytest.fixture(scope="module")
def video_content(tmp_path_factory):
    return write_video(tmp_path_factory.mktemp("clips") / "clip.mp4", seconds=3).read_bytes()


@pytest.fixture
def post_clip(client, dj, factory, user):
    """Posts an upload that has a row and no file, unless `mediaId` is given."""

    async def post_upload(**values):
        media = await factory.create_media("clip", owner_id=user.id, duration_sec=3)
        body = {"djId": dj.id, "mediaId": media.id} | values
        return await client.post("/clips", json={name: str(value) for name, value in body.items()})

    return post_upload


@pytest.fixture
async def uploaded_clip(client, post_clip, video_content):
    media = await upload_media(client, "clip", video_content)
    return (await post_clip(mediaId=media["id"])).json() | {"media": media}


async def list_own_clips(client):
    return await fetch_items(client, "/me/clips", OwnClip, limit=2)


async def test_new_clip_is_processing_and_not_served(client, uploaded_clip):
    assert (uploaded_clip["status"], uploaded_clip["videoUrl"]) == ("processing", None)
    assert (await client.get(uploaded_clip["media"]["url"])).status_code == 404


async def test_transcoding_makes_the_clip_live(client, uploaded_clip, run_pending_tasks):
    await run_pending_tasks()

    [clip] = await list_own_clips(client)
    assert (clip.status, clip.duration_sec) == (ClipStatus.LIVE, 3)
    assert (await client.get(clip.video_url)).headers["Content-Type"] == "video/mp4"


async def test_original_is_deleted_after_transcoding(settings, uploaded_clip, run_pending_tasks):
    await run_pending_tasks()

    directory = f"public/{uploaded_clip['media']['id']}"
    expected_files = [f"{directory}/{name}" for name in ("full.jpg", "thumb.jpg", "video.mp4")]
    assert list_stored_files(settings) == expected_files


async def test_corrupt_video_ends_as_failed(client, post_clip, run_pending_tasks, tmp_path):
    content = erase_video_payload(write_video(tmp_path / "corrupt.mp4")).read_bytes()
    await post_clip(mediaId=(await upload_media(client, "clip", content))["id"])

    await run_pending_tasks()

    [clip] = await list_own_clips(client)
    assert clip.status is ClipStatus.FAILED
    assert "damaged" in clip.failure_reason


@pytest.fixture
async def crashed_clip(factory, uploaded_clip, run_pending_tasks):
    await factory.update_row(await factory.session.scalar(select(PendingTask)), attempt_count=3)
    await run_pending_tasks()
    return uploaded_clip


async def test_clip_fails_after_repeated_crashes(client, crashed_clip):
    assert [clip.status for clip in await list_own_clips(client)] == [ClipStatus.FAILED]


async def test_retry_makes_a_failed_clip_live(client, crashed_clip, run_pending_tasks):
    await client.post(f"/clips/{crashed_clip['id']}/retry")
    await run_pending_tasks()

    [clip] = await list_own_clips(client)
    assert (clip.status, clip.failure_reason) == (ClipStatus.LIVE, None)


async def test_removed_clip_cannot_be_retried(client, factory, dj):
    clip = await factory.create_clip(dj, status=ClipStatus.REMOVED)

    assert (await client.post(f"/clips/{clip.id}/retry")).status_code == 409


async def test_files_of_a_removed_clip_are_not_served(
    client, factory, uploaded_clip, run_pending_tasks
):
    await run_pending_tasks()
    [clip] = await list_own_clips(client)

    await factory.update_row(await factory.session.get(Clip, clip.id), status=ClipStatus.REMOVED)

    assert (await client.get(clip.video_url)).status_code == 404
    assert (await client.get(clip.thumb_url)).status_code == 404


async def test_deletion_removes_the_clip_and_its_files(
    client, settings, uploaded_clip, run_pending_tasks
):
    await run_pending_tasks()

    await client.delete(f"/clips/{uploaded_clip['id']}")

    assert (await list_own_clips(client), list_stored_files(settings)) == ([], [])


async def test_deletion_during_transcoding_leaves_no_files(
    client, settings, uploaded_clip, run_pending_tasks, monkeypatch
):
    loop = asyncio.get_running_loop()

    def transcode_then_delete(*arguments):
        write_clip_variants(*arguments)
        deletion = client.delete(f"/clips/{uploaded_clip['id']}")
        asyncio.run_coroutine_threadsafe(deletion, loop).result(timeout=10)

    monkeypatch.setattr(service, "write_clip_variants", transcode_then_delete)

    await run_pending_tasks()

    assert (await list_own_clips(client), list_stored_files(settings)) == ([], [])


async def test_repeated_request_creates_one_clip(client, post_clip):
    clip_id = uuid4()

    await post_clip(id=clip_id)
    response = await post_clip(id=clip_id)

    assert UUID(response.json()["id"]) == clip_id
    assert len(await list_own_clips(client)) == 1


async def test_clip_names_the_past_event(post_clip, factory, dj):
    event = await factory.create_event("Tiefdruck", starts_at=factory.now + YESTERDAY, djs=[dj])

    assert (await post_clip(eventId=event.id)).json()["eventTitle"] == "Tiefdruck"


@pytest.mark.parametrize(
    ("start_offset", "is_on_lineup", "status"),
    [
        (timedelta(days=1), True, EventStatus.PUBLISHED),
        (YESTERDAY, False, EventStatus.PUBLISHED),
        (YESTERDAY, True, EventStatus.DRAFT),
    ],
    ids=["upcoming", "not played", "draft"],
)
async def test_event_must_have_been_played(
    post_clip, factory, dj, start_offset, is_on_lineup, status
):
    event = await factory.create_event(
        starts_at=factory.now + start_offset, djs=[dj] if is_on_lineup else [], status=status
    )

    assert list((await post_clip(eventId=event.id)).json()["fieldErrors"]) == ["eventId"]


async def test_caption_is_limited_to_200_characters(post_clip):
    assert list((await post_clip(caption="a" * 201)).json()["fieldErrors"]) == ["caption"]


async def test_upload_of_another_account_is_refused(post_clip, other_client, video_content):
    media = await upload_media(other_client, "clip", video_content)

    assert list((await post_clip(mediaId=media["id"])).json()["fieldErrors"]) == ["mediaId"]


async def test_upload_of_another_kind_is_refused(client, post_clip):
    media = await upload_media(client, "flyer", encode_image())

    assert list((await post_clip(mediaId=media["id"])).json()["fieldErrors"]) == ["mediaId"]


async def test_posting_on_an_unclaimed_page_is_forbidden(post_clip, factory):
    unclaimed_dj = await factory.create_dj("Selva Marr")

    assert (await post_clip(djId=unclaimed_dj.id)).status_code == 403


@pytest.mark.parametrize(("method", "suffix"), [("DELETE", ""), ("POST", "/retry")])
async def test_another_dj_cannot_change_a_clip(other_client, factory, dj, method, suffix):
    clip = await factory.create_clip(dj, status=ClipStatus.FAILED)

    assert (await other_client.request(method, f"/clips/{clip.id}{suffix}")).status_code == 403


async def test_own_list_has_every_state_newest_first(client, factory, dj):
    await factory.create_clip(await factory.create_dj("Selva Marr"))
    for age_days, status in enumerate(ClipStatus):
        await factory.create_clip(dj, status=status, posted_at=factory.now + age_days * YESTERDAY)

    assert [clip.status for clip in await list_own_clips(client)] == list(ClipStatus)

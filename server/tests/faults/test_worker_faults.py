from datetime import timedelta

import pytest

from setlight.accounts.models import EmailVerification, UserSession, VerificationPurpose
from setlight.media.models import Media
from setlight.media.service import ORPHAN_RETENTION
from setlight.notifications.models import Notification
from tests.faults.processes import wait_until
from tests.media_files import encode_image, upload_media


@pytest.fixture
async def ffmpeg_process(stack, post_clip, wait_for_tasks):
    """The running transcode of a new clip. A second attempt runs at full speed."""
    with stack.throttle_transcoding():
        await post_clip()
        process = await wait_until(lambda: find_throttled_ffmpeg(stack))
    yield process
    if process.is_running():
        process.kill()
    await wait_for_tasks()


def find_throttled_ffmpeg(stack):
    process = stack.media_worker.find_child("ffmpeg")
    return process if process and "-readrate" in process.cmdline() else None


async def test_clip_goes_live_once_after_the_worker_is_killed(
    stack, user, ffmpeg_process, wait_for_tasks, list_clip_statuses, count_rows
):
    stack.media_worker.kill()
    assert await list_clip_statuses() == ["processing"]

    stack.media_worker.start()
    await wait_for_tasks()

    assert await list_clip_statuses() == ["live"]
    assert await count_rows(Notification, user_id=user.id) == 1


async def test_clip_goes_live_after_ffmpeg_is_killed(
    ffmpeg_process, wait_for_tasks, list_clip_statuses
):
    ffmpeg_process.kill()
    await wait_for_tasks()

    assert await list_clip_statuses() == ["live"]


async def test_transcodes_do_not_delay_notifications(
    client, ffmpeg_process, post_clip, event_body, follower, count_rows, list_clip_statuses
):
    await post_clip()

    await client.post("/events", json=event_body)
    await wait_until(lambda: count_rows(Notification, user_id=follower.id))

    assert await list_clip_statuses() == ["processing", "processing"]


async def test_beat_deletes_expired_codes_and_sessions(factory, user, count_rows):
    values = {"token_hash": str(user.id), "expires_at": factory.now}
    await factory.insert_row(UserSession(user_id=user.id, **values))
    await factory.insert_row(
        EmailVerification(
            email=user.email, purpose=VerificationPurpose.SIGN_IN, code_hash="", **values
        )
    )

    async def are_deleted():
        return not any(
            [await count_rows(model, **values) for model in (UserSession, EmailVerification)]
        )

    assert await wait_until(are_deleted)


async def test_beat_deletes_orphaned_media(stack, client, factory):
    media_id = (await upload_media(client, "flyer", encode_image()))["id"]
    media = await factory.session.get(Media, media_id)

    await factory.update_row(media, created_at=factory.now - ORPHAN_RETENTION - timedelta(days=1))
    await wait_until(lambda: not (stack.media_directory / "public" / media_id).exists())

    assert await factory.reload_row(media) is None

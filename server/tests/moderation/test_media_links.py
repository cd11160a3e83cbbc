from datetime import timedelta
from uuid import UUID

import pytest
from httpx2 import URL

from setlight.accounts.models import Role
from setlight.clips.models import ClipStatus
from setlight.media import storage
from setlight.moderation.media_links import MAX_LIFETIME
from setlight.moderation.schemas import ContentReview
from tests.media_files import encode_image, upload_media
from tests.responses import fetch_model


@pytest.fixture
def create_removed_event(client, factory):
    async def create_event_with_flyer():
        flyer = await upload_media(client, "flyer", encode_image())
        return await factory.create_event(flyer_media_id=UUID(flyer["id"]), removed_at=factory.now)

    return create_event_with_flyer


@pytest.fixture
async def removed_event(create_removed_event):
    return await create_removed_event()


@pytest.fixture
async def image_url(moderator_client, removed_event):
    return (await fetch_review(moderator_client, "event", removed_event)).image_url


def fetch_review(client, target_type, target):
    return fetch_model(client, f"/moderation/content/{target_type}/{target.id}", ContentReview)


async def test_review_links_to_the_removed_image(anonymous_client, image_url):
    response = await anonymous_client.get(image_url)

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


async def test_review_links_to_a_seekable_removed_clip(
    anonymous_client, moderator_client, factory, settings, dj
):
    clip = await factory.create_clip(dj, status=ClipStatus.REMOVED)
    directory = storage.get_public_directory(settings, clip.media_id)
    directory.mkdir(parents=True)
    (directory / "video.mp4").write_bytes(b"0123")
    review = await fetch_review(moderator_client, "clip", clip)

    response = await anonymous_client.get(review.video_url, headers={"Range": "bytes=2-"})

    assert (response.status_code, response.content) == (206, b"23")


async def test_content_without_an_image_has_no_link(moderator_client, dj):
    assert (await fetch_review(moderator_client, "dj", dj)).image_url is None


async def test_file_is_not_cached(anonymous_client, image_url):
    assert (await anonymous_client.get(image_url)).headers["Cache-Control"] == "no-store"


async def test_refetch_keeps_the_link(moderator_client, removed_event, image_url, clock):
    clock.current_time += timedelta(minutes=30)

    assert (await fetch_review(moderator_client, "event", removed_event)).image_url == image_url


async def test_link_expires(anonymous_client, image_url, clock):
    clock.current_time += MAX_LIFETIME

    assert (await anonymous_client.get(image_url)).status_code == 404


async def test_sign_out_ends_the_link(anonymous_client, moderator_client, image_url):
    await moderator_client.delete("/auth/session")

    assert (await anonymous_client.get(image_url)).status_code == 404


async def test_loss_of_the_role_ends_the_link(anonymous_client, factory, moderator, image_url):
    await factory.update_row(moderator, roles=[Role.FAN])

    assert (await anonymous_client.get(image_url)).status_code == 404


@pytest.mark.parametrize(("name", "value"), [("expiresAt", 4_000_000_000), ("digest", "é")])
async def test_changed_query_is_refused(anonymous_client, image_url, name, value):
    response = await anonymous_client.get(URL(image_url).copy_set_param(name, value))

    assert response.status_code == 404


async def test_signature_opens_no_other_file(
    anonymous_client, removed_event, create_removed_event, image_url
):
    other_event = await create_removed_event()
    other_url = image_url.replace(
        str(removed_event.flyer_media_id), str(other_event.flyer_media_id)
    )

    assert (await anonymous_client.get(other_url)).status_code == 404

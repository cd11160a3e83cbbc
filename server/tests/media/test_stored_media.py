import os
import time
from datetime import timedelta
from io import BytesIO
from uuid import UUID

import pytest

from setlight.core.context import open_context
from setlight.media.models import MediaKind
from setlight.media.service import (
    ORPHAN_RETENTION,
    delete_media,
    delete_orphaned_media,
    store_media,
)
from tests.media_files import encode_image, list_stored_files, upload_media


@pytest.fixture
async def flyer(client):
    return await upload_media(client, "flyer", encode_image())


@pytest.fixture
def clean_up_after(resources, clock):
    async def clean_up(delay):
        clock.current_time += delay
        async with open_context(resources) as context:
            await delete_orphaned_media(context)

    return clean_up


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_public_file_is_cached_as_immutable(anonymous_client, flyer, method):
    response = await anonymous_client.request(method, flyer["url"])

    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


async def test_range_request_gets_partial_content(anonymous_client, flyer):
    response = await anonymous_client.get(flyer["url"], headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.content) == (206, b"\xff\xd8")


async def test_variant_of_another_kind_is_not_found(anonymous_client, flyer):
    response = await anonymous_client.get(f"/media/{flyer['id']}/video.mp4")

    assert response.status_code == 404


async def test_evidence_is_not_served(client):
    evidence = await upload_media(client, "evidence", encode_image())

    response = await client.get(f"/media/{evidence['id']}/full.jpg")

    assert (evidence["url"], response.status_code) == (None, 404)


@pytest.mark.parametrize(
    ("factory_method", "column_name"),
    [
        ("create_event", "flyer_media_id"),
        ("create_dj", "photo_media_id"),
        ("create_brand", "logo_media_id"),
    ],
)
async def test_image_of_removed_content_is_not_served(
    anonymous_client, factory, flyer, factory_method, column_name
):
    values = {column_name: UUID(flyer["id"]), "removed_at": factory.now}
    await getattr(factory, factory_method)(**values)

    assert (await anonymous_client.get(flyer["url"])).status_code == 404


async def test_flyer_is_served_while_one_of_its_events_remains(anonymous_client, factory, flyer):
    await factory.create_event(flyer_media_id=UUID(flyer["id"]), removed_at=factory.now)
    await factory.create_event(flyer_media_id=UUID(flyer["id"]))

    assert (await anonymous_client.get(flyer["url"])).status_code == 200


async def test_clip_of_a_removed_page_is_not_served(anonymous_client, factory, flyer):
    clip = await factory.create_clip(await factory.create_dj(removed_at=factory.now))
    await factory.update_row(clip, media_id=UUID(flyer["id"]))

    assert (await anonymous_client.get(flyer["url"])).status_code == 404


async def test_files_are_deleted_only_after_the_commit(resources, settings, flyer):
    async with open_context(resources) as context:
        await delete_media(context, [UUID(flyer["id"])])
        assert len(list_stored_files(settings)) == 2

    assert list_stored_files(settings) == []


async def test_files_are_deleted_after_a_crash(resources, settings, flyer, run_pending_tasks):
    async with open_context(resources) as context:
        context.run_after_commit = lambda callback: None
        await delete_media(context, [UUID(flyer["id"])])

    await run_pending_tasks()

    assert list_stored_files(settings) == []


async def test_clean_up_deletes_an_old_unused_upload(settings, flyer, clean_up_after):
    await clean_up_after(ORPHAN_RETENTION + timedelta(hours=1))

    assert list_stored_files(settings) == []


async def test_clean_up_keeps_a_recent_unused_upload(settings, flyer, clean_up_after):
    await clean_up_after(ORPHAN_RETENTION - timedelta(hours=1))

    assert len(list_stored_files(settings)) == 2


async def test_clean_up_keeps_a_referenced_upload(settings, factory, flyer, clean_up_after):
    await factory.create_event(flyer_media_id=UUID(flyer["id"]))

    await clean_up_after(ORPHAN_RETENTION + timedelta(hours=1))

    assert len(list_stored_files(settings)) == 2


async def test_clean_up_deletes_only_stale_staging_directories(settings, clean_up_after):
    for name, age in [("stale", timedelta(days=1)), ("active", timedelta(minutes=5))]:
        directory = settings.media_directory / "staging" / name
        directory.mkdir(parents=True)
        (directory / "video.mp4").touch()
        os.utime(directory, (0, time.time() - age.total_seconds()))

    await clean_up_after(timedelta())

    assert list_stored_files(settings) == ["staging/active/video.mp4"]


@pytest.mark.parametrize(
    ("is_committed", "age", "expected_file_count"),
    [(False, timedelta(days=1), 0), (False, timedelta(minutes=5), 2), (True, timedelta(days=1), 2)],
)
async def test_clean_up_after_a_crash_deletes_only_old_uncommitted_files(
    resources, settings, clean_up_after, is_committed, age, expected_file_count
):
    async with open_context(resources) as context:
        context.run_after_commit = lambda callback: None
        media = await store_media(context, None, MediaKind.FLYER, BytesIO(encode_image()))
        if not is_committed:
            await context.session.rollback()
    marker = settings.media_directory / "uncommitted" / str(media.id)
    os.utime(marker, (0, time.time() - age.total_seconds()))

    await clean_up_after(timedelta())

    assert len(list_stored_files(settings)) == expected_file_count

import tracemalloc
from io import BytesIO

import pytest
from PIL import ExifTags, Image
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from setlight.core.body_limit import MEGABYTE
from setlight.media.models import Media
from tests.media_files import (
    encode_image,
    list_stored_files,
    post_media,
    upload_media,
    write_video,
)

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}
PART_START = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
PART_END = b"\r\n--b--\r\n"


class EndlessBody:
    """A request body that counts the megabytes read from it."""

    read_megabytes = 0

    async def __aiter__(self):
        while True:
            self.read_megabytes += 1
            yield (PART_START if self.read_megabytes == 1 else b"") + bytes(MEGABYTE)


@pytest.fixture
def assert_nothing_stored(context, settings):
    async def assert_empty():
        assert await context.session.scalar(select(func.count(Media.id))) == 0
        assert list_stored_files(settings) == []

    return assert_empty


async def test_heic_named_as_jpeg_is_accepted(client):
    response = await post_media(client, "flyer", encode_image(image_format="HEIF"), "a.jpg")

    stored_file = await client.get(response.json()["url"])
    assert Image.open(BytesIO(stored_file.content)).format == "JPEG"


async def test_rotated_photo_with_gps_is_stored_upright_without_exif(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0)}
    media = await upload_media(
        client, "photo", encode_image(Image.new("RGB", (400, 300)), exif=exif)
    )

    image = Image.open(BytesIO((await client.get(media["url"])).content))

    assert (image.size, dict(image.getexif())) == ((300, 400), {})


async def test_flyer_of_exactly_10_mb_is_accepted(client):
    response = await post_media(client, "flyer", encode_image().ljust(10 * MEGABYTE))

    assert response.status_code == 201


async def test_flyer_1_byte_over_10_mb_is_refused(client, assert_nothing_stored):
    response = await post_media(client, "flyer", encode_image().ljust(10 * MEGABYTE + 1))

    assert response.status_code == 413
    assert response.json() == {
        "code": "too_large",
        "message": "Images can be up to 10 MB. Choose a smaller file.",
    }
    await assert_nothing_stored()


@pytest.mark.parametrize(("kind", "megabytes"), [("logo", 10), ("track", 50), ("clip", 100)])
async def test_declared_size_over_the_limit_is_refused_unread(client, kind, megabytes):
    body = EndlessBody()
    headers = MULTIPART_HEADERS | {"Content-Length": str((megabytes + 1) * MEGABYTE)}

    response = await client.post(f"/media?kind={kind}", content=body, headers=headers)

    assert (response.status_code, body.read_megabytes) == (413, 0)
    assert f"up to {megabytes} MB" in response.json()["message"]


async def test_chunked_body_is_cut_off_at_the_limit(client):
    body = EndlessBody()

    response = await client.post("/media?kind=flyer", content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, body.read_megabytes) == (413, 11)


async def test_signed_out_upload_is_refused_unread(anonymous_client):
    body = EndlessBody()

    response = await anonymous_client.post(
        "/media?kind=clip", content=body, headers=MULTIPART_HEADERS
    )

    assert (response.status_code, body.read_megabytes) == (401, 0)


async def test_image_over_50_megapixels_is_refused_with_the_limit(client):
    content = encode_image(Image.new("1", (10_000, 5_001)), "PNG")

    response = await post_media(client, "flyer", content)

    assert (response.status_code, "50 megapixels" in response.json()["message"]) == (422, True)


@pytest.mark.parametrize("kind", ["flyer", "clip", "track"])
@pytest.mark.parametrize("content", [b"", b"plain text"])
async def test_unusable_file_names_the_field(client, assert_nothing_stored, kind, content):
    response = await post_media(client, kind, content)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["file"])
    await assert_nothing_stored()


async def test_body_without_a_file_names_the_field(client):
    response = await client.post("/media?kind=flyer", json={"file": "a.jpg"})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["file"])


async def test_clip_of_60_03_seconds_is_accepted(client, tmp_path):
    path = write_video(tmp_path / "a.mp4", seconds=60.03, size="16x16", rate="100/3")

    assert (await post_media(client, "clip", path.read_bytes())).status_code == 201


@pytest.mark.parametrize("seconds", [60.6, 75])
async def test_longer_clip_is_refused(client, assert_nothing_stored, tmp_path, seconds):
    path = write_video(tmp_path / "a.mp4", seconds=seconds, size="16x16", has_audio=False)

    response = await post_media(client, "clip", path.read_bytes())

    assert response.status_code == 422
    assert "up to 60 seconds" in response.json()["message"]
    await assert_nothing_stored()


async def test_100_mb_upload_is_streamed_without_a_database_connection(client, resources, tmp_path):
    video = write_video(tmp_path / "a.mp4").read_bytes()
    idle_connection_count = resources.engine.pool.checkedout()
    connection_counts = set()

    async def stream_padded_video():
        yield PART_START + video.ljust(MEGABYTE, b"\0")
        for _ in range(99):
            connection_counts.add(resources.engine.pool.checkedout())
            yield bytes(MEGABYTE)
        yield PART_END

    tracemalloc.start()
    response = await client.post(
        "/media?kind=clip", content=stream_padded_video(), headers=MULTIPART_HEADERS
    )
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert response.status_code == 201
    assert peak_bytes < 20 * MEGABYTE
    assert connection_counts == {idle_connection_count}


async def test_aborted_upload_leaves_nothing(app, factory, user, assert_nothing_stored):
    token = await factory.create_session(user)
    headers = MULTIPART_HEADERS | {"Authorization": f"Bearer {token}"}
    scope = {
        "type": "http",
        "method": "POST",
        "path": "/media",
        "query_string": b"kind=clip",
        "headers": [(name.lower().encode(), value.encode()) for name, value in headers.items()],
    }
    incoming_messages = [
        {"type": "http.request", "body": PART_START + bytes(2 * MEGABYTE), "more_body": True},
        {"type": "http.disconnect"},
    ]
    outgoing_messages = []

    async def receive():
        return incoming_messages.pop(0)

    async def send(message):
        outgoing_messages.append(message)

    await app(scope, receive, send)

    assert outgoing_messages[0]["status"] == 422
    await assert_nothing_stored()


async def test_failed_write_answers_503_and_leaves_nothing(client, settings, assert_nothing_stored):
    settings.media_directory.mkdir()
    (settings.media_directory / "public").symlink_to("unmounted-volume")

    response = await post_media(client, "flyer", encode_image())

    assert response.status_code == 503
    await assert_nothing_stored()


async def test_failed_commit_leaves_no_files(client, monkeypatch, assert_nothing_stored):
    commit = AsyncSession.commit

    async def fail_to_commit_insertions(session):
        if session.new:
            raise ConnectionResetError
        await commit(session)

    monkeypatch.setattr(AsyncSession, "commit", fail_to_commit_insertions)

    response = await post_media(client, "flyer", encode_image())

    assert response.status_code == 503
    await assert_nothing_stored()

import asyncio
from contextlib import contextmanager

from setlight.core.body_limit import MEGABYTE
from setlight.media.models import Media
from tests.faults.processes import wait_until
from tests.media_files import encode_image, post_media

PARTIAL_UPLOAD = (
    "POST /media?kind=clip HTTP/1.1\r\n"
    "Host: localhost\r\n"
    "Authorization: Bearer {token}\r\n"
    "Content-Type: multipart/form-data; boundary=boundary\r\n"
    "Content-Length: {content_length}\r\n\r\n"
    "--boundary\r\n"
    'Content-Disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n'
)


@contextmanager
def block_directory(path):
    """Replace the directory with a file, since permissions would not stop root."""
    path.mkdir(parents=True, exist_ok=True)
    moved_path = path.rename(path.with_suffix(".moved"))
    path.touch()
    try:
        yield
    finally:
        path.unlink()
        moved_path.rename(path)


async def test_upload_aborted_halfway_leaves_nothing(stack, factory, user, count_rows):
    token = await factory.create_session(user)
    head = PARTIAL_UPLOAD.format(token=token, content_length=40 * MEGABYTE)
    previous_files, log_length = stack.list_media_files(), len(stack.api.read_log())

    _, writer = await asyncio.open_connection("127.0.0.1", stack.api.port)
    writer.write(head.encode() + bytes(20 * MEGABYTE))
    await writer.drain()
    writer.close()
    await wait_until(lambda: '"route": "/media"' in stack.api.read_log()[log_length:])

    assert '"level": "error"' not in stack.api.read_log()[log_length:]
    assert await count_rows(Media, owner_id=user.id) == 0
    assert stack.list_media_files() == previous_files


async def test_failed_upload_write_gives_503_and_leaves_nothing(stack, client, user, count_rows):
    previous_files = stack.list_media_files()

    with block_directory(stack.media_directory / "public"):
        response = await post_media(client, "flyer", encode_image())

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
    assert await count_rows(Media, owner_id=user.id) == 0
    assert stack.list_media_files() == previous_files


async def test_clip_goes_live_after_a_failed_write(
    stack, post_clip, wait_for_tasks, list_clip_statuses
):
    log_length = len(stack.media_worker.read_log())

    with block_directory(stack.media_directory / "public"):
        await post_clip()
        await wait_until(lambda: "task_failed" in stack.media_worker.read_log()[log_length:])
    assert await list_clip_statuses() == ["processing"]
    await wait_for_tasks()

    assert await list_clip_statuses() == ["live"]

"""The main journey, through a listening HTTP server and a Celery worker process."""

import asyncio
import os
import socket
import sys
from datetime import UTC, datetime, timedelta
from pathlib import Path

import pytest
import uvicorn
from httpx2 import AsyncClient

from dev.fakes.clock import FakeClock
from setlight.feed.schemas import FeedItem
from tests.media_files import encode_image, read_probe, upload_media, write_video
from tests.responses import fetch_items

SERVER_DIRECTORY = Path(__file__).parents[2]
WORKER_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


@pytest.fixture
def clock():
    """The worker process reads the system clock."""
    return FakeClock(datetime.now(UTC))


@pytest.fixture
async def server_url(app):
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        serving = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await serving


@pytest.fixture
async def create_client(server_url):
    clients = []

    def create_http_client(token):
        headers = {"Authorization": f"Bearer {token}"}
        clients.append(AsyncClient(base_url=server_url, headers=headers, timeout=60))
        return clients[-1]

    yield create_http_client
    for client in clients:
        await client.aclose()


@pytest.fixture
async def worker(resources, settings):
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_PREFIX": settings.redis_prefix,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(settings.smtp_port),
        "SMTP_SECURITY": settings.smtp_security,
    }
    process = await asyncio.create_subprocess_exec(
        sys.executable, "-m", "dev.worker", cwd=SERVER_DIRECTORY, env=environment
    )
    yield
    process.terminate()
    await process.wait()


async def create_resource(client, path, **body):
    response = await client.post(path, json=body)
    assert response.is_success, response.text
    return response.json() if response.content else None


async def wait_for_clip_in_feed(client):
    async with asyncio.timeout(WORKER_TIMEOUT_SECONDS):
        while True:
            for item in await fetch_items(client, "/feed", FeedItem):
                if item.clip:
                    return item
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def download_file(client, settings, url):
    return (await client.get(url.removeprefix(settings.public_base_url))).raise_for_status()


async def test_posted_video_and_flyer_reach_a_follower(
    worker, factory, sign_in, settings, tmp_path
):
    dj_client, promoter, fan = [await sign_in(await factory.create_user()) for _ in range(3)]
    venue = await factory.create_venue()
    dj_id = (await create_resource(dj_client, "/me/dj", name="Madra Vey"))["dj"]["id"]
    await create_resource(fan, "/follows", targetType="dj", targetId=dj_id)

    flyer = await upload_media(promoter, "flyer", encode_image(image_format="HEIF"))
    event = await create_resource(
        promoter,
        "/events",
        title="Hollow Frequencies",
        venueId=str(venue.id),
        startsAt=(factory.now + timedelta(hours=24)).isoformat(),
        endsAt=(factory.now + timedelta(hours=30)).isoformat(),
        status="published",
        flyerMediaId=flyer["id"],
        lineup=[{"djId": dj_id}],
    )
    video_path = write_video(tmp_path / "set.mov", seconds=2, size="1080x1920")
    video = await upload_media(dj_client, "clip", video_path.read_bytes())
    await create_resource(dj_client, "/clips", djId=dj_id, mediaId=video["id"])

    feed_item = await wait_for_clip_in_feed(fan)
    for_you = await fan.get("/events", params={"cityId": str(venue.city_id), "view": "forYou"})

    assert str(feed_item.upcoming_event.id) == event["id"]
    assert [card["flyerUrl"] for card in for_you.json()["items"]] == [flyer["url"]]
    for image_url in (flyer["url"], feed_item.clip.poster_url, feed_item.clip.thumb_url):
        assert (await download_file(fan, settings, image_url)).content.startswith(b"\xff\xd8")
    served_path = tmp_path / "served.mp4"
    served_path.write_bytes((await download_file(fan, settings, feed_item.clip.video_url)).content)
    stream = read_probe(served_path)["streams"][0]
    assert (stream["codec_name"], stream["width"], stream["height"]) == ("h264", 720, 1280)

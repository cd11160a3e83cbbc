"""One stack serves all tests. Each test creates its own rows and ends the fault that it causes."""

from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select, update

from dev.dependencies import create_fake_dependencies
from setlight.accounts.models import Role
from setlight.core.clock import SystemClock
from setlight.core.resources import open_resources
from setlight.core.settings import Settings
from setlight.core.task_queue import PendingTask
from tests.event_requests import build_event_body, build_slot_body
from tests.faults.database_proxy import DatabaseProxy
from tests.faults.processes import wait_until
from tests.faults.stack import Stack
from tests.media_files import upload_media, write_video


@pytest.fixture(scope="session")
def database_proxy(session_settings):
    return DatabaseProxy(session_settings.database_url)


@pytest.fixture(scope="session")
async def stack(session_settings, database_proxy, tmp_path_factory):
    async with (
        database_proxy.serve() as proxied_url,
        Stack(session_settings, tmp_path_factory.mktemp("stack"), proxied_url).run() as stack,
    ):
        yield stack


@pytest.fixture(scope="session")
async def resources(session_settings, stack):
    """The tests' own connections to the stack's database, Redis server and media directory."""
    settings = Settings(
        database_url=session_settings.database_url,
        redis_url=stack.environment["REDIS_URL"],
        redis_prefix=stack.environment["REDIS_PREFIX"],
        media_directory=stack.media_directory,
    )
    dependencies = create_fake_dependencies(settings, SystemClock())
    async with open_resources(settings, dependencies) as resources:
        yield resources


@pytest.fixture
def create_client(stack):
    return stack.create_client


@pytest.fixture
async def user(factory):
    return await factory.create_user(roles=[Role.FAN, Role.DJ, Role.PROMOTER])


@pytest.fixture
async def dj(factory, user):
    return await factory.create_dj(claimed_by=user.id)


@pytest.fixture
async def follower(factory, dj):
    follower = await factory.create_user()
    await factory.create_follow(follower, dj)
    return follower


@pytest.fixture
def count_rows(context):
    async def count_matching_rows(model, **values):
        return await context.session.scalar(
            select(func.count()).select_from(model).filter_by(**values)
        )

    return count_matching_rows


@pytest.fixture
def wait_for_tasks(context, count_rows):
    """Skips the backoff of pending tasks, and waits until beat and the workers complete all."""

    async def is_queue_empty():
        idle_task_ids = select(PendingTask.id).with_for_update(skip_locked=True)
        await context.session.execute(
            update(PendingTask)
            .where(PendingTask.id.in_(idle_task_ids))
            .values(republish_at=context.now)
        )
        return await count_rows(PendingTask) == 0

    return lambda: wait_until(is_queue_empty)


@pytest.fixture
async def event_body(factory, dj):
    start = datetime.now(UTC) + timedelta(days=7)
    return build_event_body(
        await factory.create_venue(),
        f"{start:%Y-%m-%d} 20:00",
        f"{start:%Y-%m-%d} 23:00",
        lineup=[build_slot_body(dj)],
    )


@pytest.fixture(scope="session")
def video_content(tmp_path_factory):
    """60 frames per second, so that it needs transcoding."""
    return write_video(tmp_path_factory.mktemp("video") / "a.mp4", seconds=5, rate=60).read_bytes()


@pytest.fixture
def post_clip(client, dj, video_content):
    async def upload_and_post_clip():
        media = await upload_media(client, "clip", video_content)
        response = await client.post("/clips", json={"djId": str(dj.id), "mediaId": media["id"]})
        assert response.status_code == 201, response.text

    return upload_and_post_clip


@pytest.fixture
def list_clip_statuses(client):
    async def list_statuses():
        response = await client.get("/me/clips")
        return [clip["status"] for clip in response.json()["items"]]

    return list_statuses

import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import text

from setlight.events.models import Event
from setlight.notifications.models import Notification
from tests.faults.processes import wait_until
from tests.faults.stack import PROXIED_DATABASE_TIMEOUT_SECONDS

# More than both pools hold, so that some requests wait for a connection.
CONCURRENT_REQUEST_COUNT = 30
TERMINATE_BACKENDS = """
    SELECT count(pg_terminate_backend(pid, 5000)) FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend'
        AND pid <> pg_backend_pid()
"""


@pytest.fixture
def drop_connections(context):
    """Terminates the stack's backends. The stack has a database of its own."""
    return lambda: context.session.scalar(text(TERMINATE_BACKENDS))


async def test_connections_dropped_under_load_lose_and_duplicate_nothing(
    client, user, follower, event_body, drop_connections, wait_for_tasks, count_rows
):
    responses = []

    async def publish_event():
        """Retry with the same id, as the app does."""
        body = event_body | {"id": str(uuid4())}

        async def is_accepted():
            response = await client.post("/events", json=body)
            responses.extend([response, await client.get("/feed")])
            return response.status_code != 503

        await wait_until(is_accepted)

    requests = asyncio.gather(*(publish_event() for _ in range(CONCURRENT_REQUEST_COUNT)))
    await wait_until(lambda: count_rows(Event, created_by=user.id))
    assert await drop_connections() > 0
    await requests
    await wait_for_tasks()

    assert {response.status_code for response in responses} <= {200, 201, 503}
    assert await count_rows(Event, created_by=user.id) == CONCURRENT_REQUEST_COUNT
    assert await count_rows(Notification, user_id=follower.id) == CONCURRENT_REQUEST_COUNT


async def test_first_request_after_idle_connections_were_dropped_succeeds(client, drop_connections):
    await client.get("/me")

    await drop_connections()

    assert (await client.get("/me")).status_code == 200


async def test_stalled_database_gives_503_until_it_answers_again(
    stack, database_proxy, factory, user
):
    client = stack.create_client(await factory.create_session(user), stack.proxied_api)
    # `/health` uses SQLAlchemy's pool, and `/feed` the read pool.
    paths = ["/health", "/feed"] * CONCURRENT_REQUEST_COUNT

    async def get_statuses(paths):
        responses = await asyncio.gather(*(client.get(path) for path in paths))
        return {response.status_code for response in responses}

    await get_statuses(paths[:4])
    with database_proxy.stall():
        async with asyncio.timeout(PROXIED_DATABASE_TIMEOUT_SECONDS * 5):
            stalled_statuses = await get_statuses(paths)

    assert (stalled_statuses, await get_statuses(paths[:4])) == ({503}, {200})


async def test_concurrent_follows_keep_the_follower_count_exact(stack, client, factory, dj):
    target = {"targetType": "dj", "targetId": str(dj.id)}
    tokens = [await factory.create_session(await factory.create_user()) for _ in range(12)]

    async def follow_twice(token, unfollows):
        clients = [stack.create_client(token, api) for api in (stack.api, stack.proxied_api)]
        await asyncio.gather(*(each.post("/follows", json=target) for each in clients))
        if unfollows:
            await asyncio.gather(*(each.delete(f"/follows/dj/{dj.id}") for each in clients))

    await asyncio.gather(*(follow_twice(token, index < 5) for index, token in enumerate(tokens)))

    assert (await client.get(f"/djs/{dj.id}")).json()["followerCount"] == 7

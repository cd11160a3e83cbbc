"""Runs two API servers on loopback ports, as two processes behind a load balancer would."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack, asynccontextmanager
from unittest.mock import AsyncMock

import pytest
import uvicorn
from sqlalchemy import delete
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from setlight.accounts.models import UserSession
from setlight.app import create_app
from setlight.core.prepared_queries import ReadPool
from setlight.notifications import socket_router
from setlight.notifications.changes import EventChange
from setlight.notifications.push_gateway import PushMessage, Topic
from setlight.notifications.triggers import notify_event_changed

RECEIVE_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def run_server(app):
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server.url = f"ws://127.0.0.1:{listener.getsockname()[1]}/socket"
        task = asyncio.create_task(server.serve([listener]))
        yield server
        server.should_exit = True
        await task


@pytest.fixture(scope="module")
async def servers(session_resources):
    settings, dependencies = session_resources.settings, session_resources.dependencies
    async with (
        run_server(create_app(settings, dependencies)) as first_server,
        run_server(create_app(settings, dependencies)) as second_server,
    ):
        yield [first_server, second_server]


@pytest.fixture
async def open_socket(servers):
    async with AsyncExitStack() as stack:

        async def send_first_message(message, server_index=0):
            url = servers[server_index].url
            connection = await stack.enter_async_context(connect(url, proxy=None))
            await connection.send(message)
            return connection

        yield send_first_message


@pytest.fixture
def connect_user(factory, open_socket):
    async def open_ready_socket(user, server_index=0):
        token = await factory.create_session(user)
        handshake = {"token": token, "installationId": f"phone-{server_index}"}
        connection = await open_socket(json.dumps(handshake), server_index)
        assert await receive_message(connection) == {"type": "ready"}
        return connection

    return open_ready_socket


async def receive_message(connection):
    return json.loads(await asyncio.wait_for(connection.recv(), RECEIVE_TIMEOUT_SECONDS))


async def receive_close_code(connection):
    with pytest.raises(ConnectionClosed) as error:
        await receive_message(connection)
    return error.value.rcvd.code


async def test_notification_reaches_the_users_sockets_on_both_servers(
    user, saved_event, connect_user, run_trigger
):
    connections = [await connect_user(user, server_index) for server_index in (0, 1)]

    await run_trigger(notify_event_changed, saved_event, EventChange.MOVED)

    for connection in connections:
        message = await receive_message(connection)
        assert message["topic"] == "events"
        assert message["notification"]["eventId"] == str(saved_event.id)


async def test_socket_receives_only_its_own_users_messages(
    factory, user, connect_user, push_gateway
):
    other_user = await factory.create_user()
    connection = await connect_user(user)
    await connect_user(other_user)

    await push_gateway.send(other_user.id, PushMessage(topic=Topic.CLAIMS))
    await push_gateway.send(user.id, PushMessage(topic=Topic.CLIPS))

    assert (await receive_message(connection))["topic"] == "clips"


async def test_batch_gives_each_user_their_own_message(factory, connect_user, push_gateway):
    offline_user, first_user, second_user = [await factory.create_user() for _ in range(3)]
    connections = [await connect_user(first_user), await connect_user(second_user)]

    await push_gateway.send_batch(
        {
            offline_user.id: PushMessage(topic=Topic.EVENTS),
            first_user.id: PushMessage(topic=Topic.CLAIMS),
            second_user.id: PushMessage(topic=Topic.CLIPS),
        }
    )

    topics = [(await receive_message(connection))["topic"] for connection in connections]
    assert topics == ["claims", "clips"]


async def test_open_socket_holds_no_database_connection(user, servers, connect_user):
    await connect_user(user)

    assert servers[0].config.app.state.resources.engine.pool.checkedout() == 0


async def test_idle_socket_receives_heartbeats(user, connect_user, monkeypatch):
    monkeypatch.setattr(socket_router, "HEARTBEAT_SECONDS", 0.01)

    assert await receive_message(await connect_user(user)) == {"type": "heartbeat"}


async def test_revoked_session_is_closed_without_the_message(
    context, user, connect_user, push_gateway
):
    connection = await connect_user(user)
    await context.session.execute(delete(UserSession))

    await push_gateway.send(user.id, PushMessage(topic=Topic.CLIPS))

    assert await receive_close_code(connection) == 4401


async def test_database_outage_closes_the_socket_with_1013(open_socket, monkeypatch):
    monkeypatch.setattr(ReadPool, "fetch_rows", AsyncMock(side_effect=ConnectionRefusedError))

    connection = await open_socket('{"token": "unchecked", "installationId": "phone"}')

    assert await receive_close_code(connection) == 1013


async def test_unknown_token_is_closed_with_4401(open_socket):
    connection = await open_socket('{"token": "unknown", "installationId": "phone"}')

    assert await receive_close_code(connection) == 4401


@pytest.mark.parametrize("message", ["not json", "{}", b"\xff"])
async def test_malformed_handshake_is_closed_with_1008(open_socket, message):
    assert await receive_close_code(await open_socket(message)) == 1008

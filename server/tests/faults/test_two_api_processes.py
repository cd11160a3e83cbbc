import asyncio
import json

import pytest
from websockets.asyncio.client import connect

from setlight.accounts.email_verification import EMAILS_PER_RECIPIENT
from tests.faults.processes import TIMEOUT_SECONDS, wait_until


@pytest.fixture
def clients(stack):
    return [stack.create_client(api=api) for api in (stack.api, stack.proxied_api)]


async def test_session_created_by_one_process_is_valid_in_the_other(stack, clients, user):
    await clients[0].post("/auth/email", json={"email": user.email})
    session = await clients[0].post("/auth/link", json={"token": stack.mailbox.get_last_token()})

    response = await stack.create_client(session.json()["token"], stack.proxied_api).get("/me")

    assert response.json()["id"] == str(user.id)


async def test_sign_out_in_one_process_applies_in_the_other(stack, factory, user):
    token = await factory.create_session(user)
    other_client = stack.create_client(token, stack.proxied_api)
    await other_client.get("/me")

    await stack.create_client(token).delete("/auth/session")

    assert (await other_client.get("/me")).status_code == 401


async def test_rate_limit_counts_the_requests_of_both_processes(clients, user):
    responses = [
        await clients[index % 2].post("/auth/email", json={"email": user.email})
        for index in range(EMAILS_PER_RECIPIENT.max_per_hour + 1)
    ]

    assert [response.status_code for response in responses[-2:]] == [204, 429]


async def test_write_in_one_process_reaches_a_socket_of_the_other(
    stack, client, factory, event_body, follower
):
    await wait_until(lambda: stack.count_push_subscribers() == 2)
    handshake = {"token": await factory.create_session(follower), "installationId": "phone"}
    url = f"ws://127.0.0.1:{stack.proxied_api.port}/socket"

    async with asyncio.timeout(TIMEOUT_SECONDS), connect(url, proxy=None) as socket:
        await socket.send(json.dumps(handshake))
        assert json.loads(await socket.recv()) == {"type": "ready"}
        event = (await client.post("/events", json=event_body)).json()
        message = json.loads(await socket.recv())

    assert message["notification"]["eventId"] == event["id"]

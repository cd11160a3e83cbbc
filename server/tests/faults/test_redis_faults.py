import pytest

from setlight.accounts.email_verification import EMAILS_PER_RECIPIENT
from setlight.notifications.models import Notification
from tests.faults.processes import wait_until


@pytest.fixture(autouse=True)
async def wait_for_recovery(anonymous_client):
    """The API avoids Redis for a moment after an outage, which must not affect other tests."""
    yield

    async def is_redis_available():
        return (await anonymous_client.get("/health")).json()["isRedisAvailable"]

    await wait_until(is_redis_available)


async def test_event_published_without_redis_notifies_once(
    stack, client, event_body, follower, wait_for_tasks, count_rows
):
    async with stack.stop_redis():
        response = await client.post("/events", json=event_body)
    await wait_for_tasks()

    assert response.status_code == 201
    assert await count_rows(Notification, user_id=follower.id) == 1


async def test_clip_uploaded_without_redis_goes_live(
    stack, post_clip, wait_for_tasks, list_clip_statuses
):
    async with stack.stop_redis():
        await post_clip()
    await wait_for_tasks()

    assert await list_clip_statuses() == ["live"]


async def test_sign_in_works_without_redis(stack, anonymous_client, user):
    async with stack.stop_redis():
        await anonymous_client.post("/auth/email", json={"email": user.email})
        body = {"email": user.email, "code": stack.mailbox.get_last_code()}
        response = await anonymous_client.post("/auth/code", json=body)

    assert response.json()["user"]["id"] == str(user.id)


async def test_sign_in_emails_stay_rate_limited_without_redis(stack, anonymous_client, user):
    async with stack.stop_redis():
        for _ in range(EMAILS_PER_RECIPIENT.max_per_hour + 1):
            response = await anonymous_client.post("/auth/email", json={"email": user.email})

    assert response.status_code == 429
    assert len(stack.list_emails(user.email)) == EMAILS_PER_RECIPIENT.max_per_hour


async def test_health_check_reports_a_stalled_redis(stack, anonymous_client):
    with stack.redis.suspend():
        response = await anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"isRedisAvailable": False})


async def test_stalled_redis_does_not_add_its_timeout_to_each_request(stack, client):
    log_length = len(stack.api.read_log())

    with stack.redis.suspend():
        responses = [await client.post("/djs", json={"name": f"DJ {index}"}) for index in range(8)]

    timeout_count = stack.api.read_log()[log_length:].count("rate_limit_unavailable")
    assert {response.status_code for response in responses} == {201}
    assert 0 < timeout_count < len(responses)


async def test_event_published_to_a_stalled_redis_notifies_once(
    stack, client, event_body, follower, wait_for_tasks, count_rows
):
    with stack.redis.suspend():
        response = await client.post("/events", json=event_body)
    await wait_for_tasks()

    assert response.status_code == 201
    assert await count_rows(Notification, user_id=follower.id) == 1

import pytest

from tests.faults.processes import wait_until


@pytest.fixture
async def saver(factory):
    return await factory.create_user()


async def test_sign_in_without_smtp_says_so_and_works_on_retry(stack, anonymous_client, user):
    with stack.stop_smtp_server():
        refusal = await anonymous_client.post("/auth/email", json={"email": user.email})
    await anonymous_client.post("/auth/email", json={"email": user.email})

    assert refusal.status_code == 503
    assert "couldn’t send the email" in refusal.json()["message"]
    assert len(stack.list_emails(user.email)) == 1


async def test_cancellation_email_arrives_once_after_smtp_returns(
    stack, client, factory, user, saver, wait_for_tasks
):
    event = await factory.create_event(created_by=user.id)
    await factory.create_save(saver, event)
    failure_count = stack.worker.read_log().count("ConnectionRefusedError")

    with stack.stop_smtp_server():
        await client.patch(f"/events/{event.id}", json={"status": "cancelled"})
        await wait_until(
            lambda: stack.worker.read_log().count("ConnectionRefusedError") > failure_count
        )
    await wait_for_tasks()

    assert len(stack.list_emails(saver.email)) == 1


async def test_email_repeated_by_a_killed_worker_has_the_same_message_id(
    stack, client, factory, user, saver, wait_for_tasks, monkeypatch
):
    event = await factory.create_event(created_by=user.id)
    await factory.create_save(saver, event)
    accept_message = stack.mailbox.handle_DATA

    async def kill_worker_and_accept(*arguments):
        stack.worker.kill()
        return await accept_message(*arguments)

    with monkeypatch.context() as patch:
        patch.setattr(stack.mailbox, "handle_DATA", kill_worker_and_accept)
        await client.patch(f"/events/{event.id}", json={"status": "cancelled"})
        await wait_until(lambda: stack.list_emails(saver.email))
    stack.worker.start()
    await wait_for_tasks()

    first_email, second_email = stack.list_emails(saver.email)
    assert first_email["Message-ID"] == second_email["Message-ID"]

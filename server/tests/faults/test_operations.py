import json
import re
import subprocess
import sys

import pytest

from tests.faults.processes import SERVER_DIRECTORY, wait_until

RUN_CLI = "from setlight.cli import main; main()"


def run_python(code, arguments, environment):
    return subprocess.run(
        [sys.executable, "-c", code, *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )


def read_records(process):
    return [json.loads(line) for line in process.read_log().splitlines()]


async def test_api_log_has_no_token_or_email_address(stack, anonymous_client, user):
    await anonymous_client.post("/auth/email", json={"email": user.email})
    link_token = stack.mailbox.get_last_token()
    await anonymous_client.get("/sign-in", params={"token": link_token})
    session = (await anonymous_client.post("/auth/link", json={"token": link_token})).json()

    response = await stack.create_client(session["token"]).get("/me")
    await wait_until(lambda: response.headers["x-request-id"] in stack.api.read_log())

    assert not re.search(f"{link_token}|{session['token']}|@example", stack.api.read_log())


async def test_worker_log_has_no_address_that_the_smtp_server_quotes(
    stack, client, factory, user, follower, wait_for_tasks, monkeypatch
):
    event = await factory.create_event(created_by=user.id)
    await factory.create_save(follower, event)

    with monkeypatch.context() as patch:
        patch.setattr(stack.mailbox, "reply", f"452 The mailbox <{follower.email}> is full")
        await client.patch(f"/events/{event.id}", json={"status": "cancelled"})
        await wait_until(lambda: "is full" in stack.worker.read_log())
    await wait_for_tasks()

    assert follower.email not in stack.worker.read_log()


async def test_unhandled_error_is_logged_with_its_request_id(stack, anonymous_client):
    response = await anonymous_client.get("/unhandled-error")
    await wait_until(lambda: "A defect in a route." in stack.api.read_log())

    [record] = [each for each in read_records(stack.api) if "A defect in a route." in str(each)]
    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert record["request_id"] == response.headers["x-request-id"]


@pytest.mark.parametrize("module_name", ["setlight.main", "setlight.worker"])
def test_entry_point_names_an_invalid_setting_in_one_line(stack, module_name):
    process = run_python(f"import {module_name}", [], stack.environment | {"REDIS_URL": ""})

    assert (process.returncode, process.stderr) == (1, "Invalid settings: REDIS_URL is required\n")


def test_command_reports_an_unknown_database_in_one_line(stack):
    database_url = re.sub(r"setlight_test_\w+", r"\g<0>_missing", stack.environment["DATABASE_URL"])

    process = run_python(RUN_CLI, ["migrate"], stack.environment | {"DATABASE_URL": database_url})

    assert (process.returncode, process.stdout) == (1, "")
    assert re.fullmatch(r"The command failed: .*does not exist\n", process.stderr)

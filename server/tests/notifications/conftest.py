import pytest

from setlight.notifications.schemas import InboxItem
from tests.responses import fetch_items


@pytest.fixture
def run_trigger(context, run_pending_tasks):
    """`await run_trigger(trigger, *arguments)` calls the trigger and runs the tasks that follow."""

    async def call_trigger_and_run_tasks(trigger, *arguments):
        trigger(context, *arguments)
        await context.session.flush()
        await run_pending_tasks()

    return call_trigger_and_run_tasks


@pytest.fixture
def read_inbox(sign_in):
    """`await read_inbox(user)` returns the text of each notification, newest first."""

    async def read_texts(user):
        items = await fetch_items(await sign_in(user), "/notifications", InboxItem)
        return ["".join(segment.text for segment in item.segments) for item in items]

    return read_texts


@pytest.fixture
def push_gateway(dependencies):
    return dependencies.push_gateway


@pytest.fixture
async def followed_dj(factory, user):
    dj = await factory.create_dj()
    await factory.create_follow(user, dj)
    return dj


@pytest.fixture
async def saved_event(factory, user):
    event = await factory.create_event()
    await factory.create_save(user, event)
    return event

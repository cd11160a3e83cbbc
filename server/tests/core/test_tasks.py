import asyncio
from contextlib import suppress
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from setlight.celery_app import TASKS
from setlight.core.context import open_context
from setlight.core.task_queue import QUEUES_BY_TASK_NAME, REPUBLISH_DELAY, PendingTask
from setlight.core.task_runner import Task, republish_overdue_tasks, run_pending_task

ROW_ID = uuid4()


@pytest.fixture
def list_task_ids(context):
    async def list_ids():
        return (await context.session.scalars(select(PendingTask.id))).all()

    return list_ids


@pytest.fixture
def count_messages(resources):
    return lambda: resources.redis.llen(f"{resources.settings.redis_prefix}celery")


@pytest.fixture
async def task_id(resources, list_task_ids):
    async with open_context(resources) as context:
        context.task_queue.enqueue("example", row_id=ROW_ID)
    [task_id] = await list_task_ids()
    return task_id


@pytest.fixture
def calls():
    return []


@pytest.fixture
def record_call(calls):
    async def append_row_id(context, row_id: UUID):
        calls.append(row_id)

    return append_row_id


async def raise_error(context, row_id):
    raise RuntimeError("The handler failed.")


async def test_task_is_published_after_the_commit(task_id, count_messages):
    assert await count_messages() == 1


async def test_rollback_discards_the_task(resources, list_task_ids, count_messages):
    with suppress(RuntimeError):
        async with open_context(resources) as context:
            context.task_queue.enqueue("example")
            raise RuntimeError("The request failed.")

    assert (await list_task_ids(), await count_messages()) == ([], 0)


async def test_duplicate_messages_run_the_handler_once(resources, task_id, record_call, calls):
    tasks = {"example": Task("example", record_call)}

    await asyncio.gather(*(run_pending_task(resources, tasks, task_id) for _ in range(4)))

    assert calls == [ROW_ID]


async def test_failed_task_stays_pending(resources, task_id, list_task_ids):
    with pytest.raises(RuntimeError):
        await run_pending_task(resources, {"example": Task("example", raise_error)}, task_id)

    assert await list_task_ids() == [task_id]


async def test_duplicate_message_does_not_retry_a_failed_task(
    resources, task_id, record_call, calls
):
    with suppress(RuntimeError):
        await run_pending_task(resources, {"example": Task("example", raise_error)}, task_id, 0)

    await run_pending_task(resources, {"example": Task("example", record_call)}, task_id, 0)

    assert calls == []


def test_each_routed_task_name_is_defined():
    assert QUEUES_BY_TASK_NAME.keys() <= TASKS.keys()


async def test_on_failure_runs_after_the_last_attempt(resources, task_id, record_call, calls):
    tasks = {"example": Task("example", raise_error, max_attempts=1, on_failure=record_call)}
    with suppress(RuntimeError):
        await run_pending_task(resources, tasks, task_id)

    await run_pending_task(resources, tasks, task_id)

    assert calls == [ROW_ID]


@pytest.mark.parametrize(("delay_count", "expected_message_count"), [(0, 1), (1, 2)])
async def test_task_is_republished_once_it_is_overdue(
    resources, task_id, clock, count_messages, delay_count, expected_message_count
):
    clock.current_time += REPUBLISH_DELAY * delay_count

    async with open_context(resources) as context:
        await republish_overdue_tasks(context)

    assert await count_messages() == expected_message_count

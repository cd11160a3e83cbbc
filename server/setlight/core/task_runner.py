"""Executes pending tasks, with retries and an attempt limit."""

from collections.abc import Awaitable, Callable, Mapping
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import structlog
from pydantic import ConfigDict, validate_call
from sqlalchemy import select

from setlight.core.context import Context, open_context
from setlight.core.resources import Resources
from setlight.core.task_queue import REPUBLISH_DELAY, PendingTask

TaskHandler = Callable[..., Awaitable[None]]

# 15 s * 2**8 is about an hour.
_MAX_BACKOFF_EXPONENT = 8
_REPUBLISH_BATCH_SIZE = 500

logger = structlog.get_logger()


@dataclass(frozen=True)
class Task:
    """`handler(context, **arguments)` runs in one transaction, which it must not commit.

    Arguments are converted to the handler's annotated types. After `max_attempts` failures or
    crashes, `on_failure` is called with the same arguments and the task is dropped.
    """

    name: str
    handler: TaskHandler
    max_attempts: int = 12
    on_failure: TaskHandler | None = None


@dataclass(frozen=True)
class PeriodicTask:
    """`handler(context)` is started by beat once per `interval`. Its runs may overlap."""

    name: str
    handler: Callable[[Context], Awaitable[None]]
    interval: timedelta


async def run_pending_task(
    resources: Resources,
    tasks: Mapping[str, Task],
    task_id: UUID,
    expected_attempt_count: int | None = None,
) -> None:
    """Run the task, unless it has completed or another worker holds its row lock.

    A backlog leaves several messages for one attempt. `expected_attempt_count` discards all but
    the first, which would otherwise use up the attempts of a failing task without any backoff.
    """
    # The attempt is committed first, so that it also counts when the process is killed.
    async with open_context(resources) as context:
        pending_task = await context.session.get(
            PendingTask, task_id, with_for_update={"skip_locked": True}
        )
        if pending_task is None or expected_attempt_count not in (None, pending_task.attempt_count):
            return
        structlog.contextvars.bind_contextvars(task_name=pending_task.name)
        delay = REPUBLISH_DELAY * 2 ** min(pending_task.attempt_count, _MAX_BACKOFF_EXPONENT)
        pending_task.republish_at = context.now + delay
        pending_task.attempt_count += 1

    async with open_context(resources) as context:
        pending_task = await context.session.get(PendingTask, task_id, with_for_update=True)
        if pending_task is not None:
            await _call_handler(context, tasks[pending_task.name], pending_task)
            await context.session.delete(pending_task)


async def republish_overdue_tasks(context: Context) -> None:
    """Announce again the tasks whose message was lost or whose last attempt failed."""
    locked_rows = await context.session.scalars(
        select(PendingTask)
        .where(PendingTask.republish_at <= context.now)
        .order_by(PendingTask.republish_at)
        .limit(_REPUBLISH_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    overdue_tasks = locked_rows.all()
    for pending_task in overdue_tasks:
        pending_task.republish_at = context.now + REPUBLISH_DELAY * 4
    context.run_after_commit(lambda: context.resources.task_publisher.publish_tasks(overdue_tasks))


async def _call_handler(context: Context, task: Task, pending_task: PendingTask) -> None:
    handler: TaskHandler | None = task.handler
    if pending_task.attempt_count > task.max_attempts:
        logger.error("task_abandoned", name=task.name, max_attempts=task.max_attempts)
        handler = task.on_failure
    if handler is not None:
        convert_arguments = validate_call(config=ConfigDict(arbitrary_types_allowed=True))
        await convert_arguments(handler)(context, **pending_task.arguments)

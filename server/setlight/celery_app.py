"""Builds the worker and the beat schedule."""

import asyncio
from collections.abc import Awaitable, Callable
from uuid import UUID

import structlog
from celery import Celery
from celery.signals import setup_logging
from kombu import Queue
from sqlalchemy import NullPool

from setlight.account_deletion import tasks as account_deletion_tasks
from setlight.accounts import tasks as accounts_tasks
from setlight.claims import tasks as claims_tasks
from setlight.clips import tasks as clips_tasks
from setlight.core import task_runner
from setlight.core.context import open_context
from setlight.core.resources import Resources, open_resources
from setlight.core.settings import Settings
from setlight.core.task_queue import (
    DEFAULT_QUEUE,
    QUEUES_BY_TASK_NAME,
    REPUBLISH_DELAY,
    RUN_PENDING_TASK,
    create_celery_client,
)
from setlight.core.task_runner import PeriodicTask, Task
from setlight.dependencies import Dependencies
from setlight.imports import tasks as imports_tasks
from setlight.media import tasks as media_tasks
from setlight.models import register_models
from setlight.moderation import tasks as moderation_tasks
from setlight.notifications import tasks as notifications_tasks
from setlight.search import tasks as search_tasks

_RUN_PERIODIC_TASK = "run_periodic_task"
_DATABASE_TIMEOUT_SECONDS = 300
_QUEUE_NAMES = sorted({DEFAULT_QUEUE, *QUEUES_BY_TASK_NAME.values()})

logger = structlog.get_logger()

_DEFINITIONS = [
    PeriodicTask("republish_overdue_tasks", task_runner.republish_overdue_tasks, REPUBLISH_DELAY),
    *account_deletion_tasks.TASKS,
    *accounts_tasks.TASKS,
    *claims_tasks.TASKS,
    *clips_tasks.TASKS,
    *imports_tasks.TASKS,
    *media_tasks.TASKS,
    *moderation_tasks.TASKS,
    *notifications_tasks.TASKS,
    *search_tasks.TASKS,
]
TASKS = {task.name: task for task in _DEFINITIONS if isinstance(task, Task)}
PERIODIC_TASKS = {task.name: task for task in _DEFINITIONS if isinstance(task, PeriodicTask)}


@setup_logging.connect
def keep_logging_configuration(**_: object) -> None:
    """While this signal has a receiver, Celery adds no plain-text log handlers of its own."""


def create_celery_app(settings: Settings, dependencies: Dependencies) -> Celery:
    register_models()
    celery = create_celery_client(settings)
    celery.conf.update(
        worker_prefetch_multiplier=1,
        # A worker without `--queues` consumes all of them.
        task_queues=[Queue(name) for name in _QUEUE_NAMES],
        beat_schedule={
            task.name: {
                "task": _RUN_PERIODIC_TASK,
                "args": [task.name],
                "schedule": task.interval,
            }
            for task in PERIODIC_TASKS.values()
        },
    )

    async def call_with_resources(function: Callable[[Resources], Awaitable[None]]) -> None:
        # Connections belong to one event loop, and each task runs in a new one.
        async with open_resources(
            settings,
            dependencies,
            database_timeout_seconds=_DATABASE_TIMEOUT_SECONDS,
            poolclass=NullPool,
        ) as resources:
            try:
                await function(resources)
            except Exception:
                # Logged here, where the task's name is bound. Beat starts the next attempt.
                logger.exception("task_failed")

    @celery.task(name=RUN_PENDING_TASK, shared=False)
    def run_pending_task(task_id: str, attempt_count: int) -> None:
        async def run_task(resources: Resources) -> None:
            structlog.contextvars.bind_contextvars(task_id=task_id)
            await task_runner.run_pending_task(resources, TASKS, UUID(task_id), attempt_count)

        asyncio.run(call_with_resources(run_task))

    @celery.task(name=_RUN_PERIODIC_TASK, shared=False)
    def run_periodic_task(name: str) -> None:
        async def run_task(resources: Resources) -> None:
            structlog.contextvars.bind_contextvars(task_name=name)
            async with open_context(resources) as context:
                await PERIODIC_TASKS[name].handler(context)

        asyncio.run(call_with_resources(run_task))

    return celery

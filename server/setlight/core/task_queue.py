"""Durable background work: a row in PostgreSQL, announced to the worker through Celery."""

import asyncio
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import uuid4

import structlog
from celery import Celery
from kombu.exceptions import OperationalError
from pydantic_core import to_jsonable_python
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from setlight.core.circuit_breaker import CircuitBreaker
from setlight.core.database import Base, PrimaryKey
from setlight.core.settings import Settings

RUN_PENDING_TASK = "run_pending_task"
REPUBLISH_DELAY = timedelta(seconds=15)

DEFAULT_QUEUE = "celery"
# Slow tasks have queues of their own, so that notifications and emails never wait behind them.
QUEUES_BY_TASK_NAME = {
    "transcode_clip": "media",
    "read_flyer": "media",
    "sync_linked_source": "imports",
}

logger = structlog.get_logger()


class PendingTask(Base):
    """Work that has not completed. The row is deleted in the transaction that does the work."""

    __tablename__ = "pending_task"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    arguments: Mapped[dict[str, Any]]
    attempt_count: Mapped[int] = mapped_column(default=0)
    republish_at: Mapped[datetime] = mapped_column(index=True)


def create_celery_client(settings: Settings) -> Celery:
    celery = Celery("setlight", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        task_ignore_result=True,
        task_publish_retry=False,
        broker_transport_options={
            "global_keyprefix": settings.redis_prefix,
            "socket_timeout": 1,
            "socket_connect_timeout": 1,
            "max_retries": 0,
        },
    )
    return celery


class TaskPublisher:
    def __init__(self, celery: Celery, redis_breaker: CircuitBreaker) -> None:
        self._celery = celery
        self._redis_breaker = redis_breaker

    async def publish_tasks(self, tasks: Sequence[PendingTask]) -> None:
        """Announce committed rows. During a Redis outage they stay pending for beat."""
        try:
            for task in tasks:
                await asyncio.to_thread(self._send_message, task)
        except OperationalError as error:
            self._redis_breaker.record_failure()
            logger.warning("task_publication_failed", error=str(error))

    def _send_message(self, task: PendingTask) -> None:
        if not self._redis_breaker.is_open:
            self._celery.send_task(
                RUN_PENDING_TASK,
                args=[str(task.id), task.attempt_count],
                queue=QUEUES_BY_TASK_NAME.get(task.name, DEFAULT_QUEUE),
            )


class TaskQueue:
    def __init__(self, session: AsyncSession, publisher: TaskPublisher, now: datetime) -> None:
        self._session = session
        self._publisher = publisher
        self._now = now
        self._unpublished_tasks: list[PendingTask] = []

    def enqueue(self, name: str, /, **arguments: object) -> None:
        """Store a task in the current transaction. `arguments` are ids and other plain values."""
        task = PendingTask(
            id=uuid4(),
            name=name,
            arguments=to_jsonable_python(arguments),
            attempt_count=0,
            republish_at=self._now + REPUBLISH_DELAY,
        )
        self._session.add(task)
        self._unpublished_tasks.append(task)

    async def publish(self) -> None:
        tasks, self._unpublished_tasks = self._unpublished_tasks, []
        await self._publisher.publish_tasks(tasks)

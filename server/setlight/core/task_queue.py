"""Durable background work: a row in PostgreSQL, announced to the worker through Celery."""

import asyncio
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

import structlog
from celery import Celery
from kombu.exceptions import OperationalError
from pydantic_core import to_jsonable_python
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from setlight.core.database import Base, PrimaryKey
from setlight.core.settings import Settings

RUN_PENDING_TASK = "run_pending_task"
REPUBLISH_DELAY = timedelta(seconds=15)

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


async def publish_tasks(celery: Celery, task_ids: Sequence[UUID]) -> None:
    """Announce committed rows. During a Redis outage they stay pending until beat republishes."""
    try:
        for task_id in task_ids:
            await asyncio.to_thread(celery.send_task, RUN_PENDING_TASK, args=[str(task_id)])
    except OperationalError as error:
        logger.warning("task_publication_failed", error=str(error))


class TaskQueue:
    def __init__(self, session: AsyncSession, celery: Celery, now: datetime) -> None:
        self._session = session
        self._celery = celery
        self._now = now
        self._unpublished_ids: list[UUID] = []

    def enqueue(self, name: str, /, **arguments: object) -> None:
        """Store a task in the current transaction. `arguments` are ids and other plain values."""
        task = PendingTask(
            id=uuid4(),
            name=name,
            arguments=to_jsonable_python(arguments),
            republish_at=self._now + REPUBLISH_DELAY,
        )
        self._session.add(task)
        self._unpublished_ids.append(task.id)

    async def publish(self) -> None:
        task_ids, self._unpublished_ids = self._unpublished_ids, []
        await publish_tasks(self._celery, task_ids)

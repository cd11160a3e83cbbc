"""One unit of work: what a service function needs in a route, a task or a command."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from functools import cached_property
from typing import Annotated

import structlog
from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from setlight.core.resources import Resources
from setlight.core.task_queue import TaskQueue

logger = structlog.get_logger()


class Context:
    def __init__(self, resources: Resources, *, autocommit: bool = False) -> None:
        self.resources = resources
        self.settings = resources.settings
        self.dependencies = resources.dependencies
        self.redis = resources.redis
        self.now = resources.dependencies.clock.get_current_time()
        self._engine = resources.autocommit_engine if autocommit else resources.engine
        self._session: AsyncSession | None = None
        self._commit_callbacks: list[Callable[[], Awaitable[object]]] = []

    @property
    def session(self) -> AsyncSession:
        """Created on first use, since a request that runs only prepared queries needs none."""
        if self._session is None:
            self._session = AsyncSession(self._engine, expire_on_commit=False)
        return self._session

    @cached_property
    def task_queue(self) -> TaskQueue:
        return TaskQueue(self.session, self.resources.task_publisher, self.now)

    def run_after_commit(self, callback: Callable[[], Awaitable[object]]) -> None:
        """Register a best-effort side effect. Work that must not be lost is a task."""
        self._commit_callbacks.append(callback)

    async def commit(self) -> None:
        """Commit and return the connection to the pool, then publish tasks and run callbacks."""
        if self._session is not None:
            await self._session.commit()
            await self.task_queue.publish()
        callbacks, self._commit_callbacks = self._commit_callbacks, []
        for callback in callbacks:
            try:
                await callback()
            except Exception:
                logger.exception("commit_callback_failed")

    async def close(self) -> None:
        """Roll back whatever is not committed."""
        if self._session is not None:
            await asyncio.shield(self._session.close())


@asynccontextmanager
async def open_context(resources: Resources, *, autocommit: bool = False) -> AsyncIterator[Context]:
    """Commit when the block ends, and roll back if it raises."""
    context = Context(resources, autocommit=autocommit)
    try:
        yield context
        await context.commit()
    finally:
        await context.close()


async def open_request_context(request: Request) -> AsyncIterator[Context]:
    # GET routes only read, so they skip the round trips of BEGIN and COMMIT.
    is_read = request.method == "GET"
    async with open_context(request.app.state.resources, autocommit=is_read) as context:
        yield context


# With scope="function" the commit precedes the response, so a failed commit is never a 200.
RequestContext = Annotated[Context, Depends(open_request_context, scope="function")]

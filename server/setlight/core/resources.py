"""The connections of one event loop."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Any

import asyncpg
from celery import Celery
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncEngine

from setlight.core.database import create_engine
from setlight.core.prepared_queries import create_read_pool
from setlight.core.settings import Settings
from setlight.core.task_queue import create_celery_client
from setlight.dependencies import Dependencies

_REDIS_TIMEOUT_SECONDS = 1


@dataclass(frozen=True)
class Resources:
    settings: Settings
    dependencies: Dependencies
    engine: AsyncEngine
    autocommit_engine: AsyncEngine
    read_pool: "asyncpg.Pool[asyncpg.Record]"
    redis: Redis
    rate_limiter: FixedWindowRateLimiter
    celery: Celery


@asynccontextmanager
async def open_resources(
    settings: Settings, dependencies: Dependencies, **engine_options: Any
) -> AsyncIterator[Resources]:
    engine = create_engine(settings.database_url, **engine_options)
    read_pool = await create_read_pool(settings.database_url)
    redis = Redis.from_url(
        settings.redis_url,
        socket_timeout=_REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=_REDIS_TIMEOUT_SECONDS,
    )
    rate_limit_storage = RedisStorage(
        f"async+{settings.redis_url}",
        implementation="redispy",
        key_prefix=f"{settings.redis_prefix}rate-limit",
        connection_pool=redis.connection_pool,  # type: ignore[arg-type]  # missing from its hints
    )
    celery = create_celery_client(settings)
    try:
        yield Resources(
            settings=settings,
            dependencies=dependencies,
            engine=engine,
            autocommit_engine=engine.execution_options(isolation_level="AUTOCOMMIT"),
            read_pool=read_pool,
            redis=redis,
            rate_limiter=FixedWindowRateLimiter(rate_limit_storage),
            celery=celery,
        )
    finally:
        celery.close()
        await redis.aclose()
        await read_pool.close()
        await engine.dispose()

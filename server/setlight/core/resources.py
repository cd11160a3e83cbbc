"""The connections of one event loop."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Any

from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncEngine

from setlight.core.circuit_breaker import CircuitBreaker
from setlight.core.database import create_engine
from setlight.core.prepared_queries import ReadPool, create_read_pool
from setlight.core.settings import Settings
from setlight.core.task_queue import TaskPublisher, create_celery_client
from setlight.dependencies import Dependencies

_REDIS_TIMEOUT_SECONDS = 1


@dataclass(frozen=True)
class Resources:
    settings: Settings
    dependencies: Dependencies
    engine: AsyncEngine
    autocommit_engine: AsyncEngine
    read_pool: ReadPool
    redis: Redis
    redis_breaker: CircuitBreaker
    rate_limiter: FixedWindowRateLimiter
    fallback_rate_limiter: FixedWindowRateLimiter
    task_publisher: TaskPublisher


@asynccontextmanager
async def open_resources(
    settings: Settings,
    dependencies: Dependencies,
    *,
    database_timeout_seconds: float | None = None,
    **engine_options: Any,
) -> AsyncIterator[Resources]:
    engine = create_engine(settings.database_url, database_timeout_seconds, **engine_options)
    read_pool = await create_read_pool(settings.database_url, database_timeout_seconds)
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
    redis_breaker = CircuitBreaker()
    celery = create_celery_client(settings)
    try:
        yield Resources(
            settings=settings,
            dependencies=dependencies,
            engine=engine,
            autocommit_engine=engine.execution_options(isolation_level="AUTOCOMMIT"),
            read_pool=read_pool,
            redis=redis,
            redis_breaker=redis_breaker,
            rate_limiter=FixedWindowRateLimiter(rate_limit_storage),
            fallback_rate_limiter=FixedWindowRateLimiter(MemoryStorage()),
            task_publisher=TaskPublisher(celery, redis_breaker),
        )
    finally:
        celery.close()
        await redis.aclose()
        read_pool.close()
        await engine.dispose()

"""Rate limits, counted in Redis and shared by all API processes."""

import math
import time
from dataclasses import dataclass

import structlog
from limits import RateLimitItemPerHour
from limits.aio.strategies import RateLimiter
from redis.exceptions import RedisError

from setlight.core.context import Context
from setlight.core.errors import ApiError

logger = structlog.get_logger()


@dataclass(frozen=True)
class RateLimit:
    """`plural_name` names what is counted in the user's words, such as "sign-in emails"."""

    plural_name: str
    max_per_hour: int


async def enforce_rate_limit(
    context: Context, limit: RateLimit, key: object, use_count: int = 1
) -> None:
    """Count `use_count` uses by `key` (an account id or an address) and raise 429 past `limit`.

    During a Redis outage each process counts in its own memory, so that the limits still hold
    and sign-in and publishing still work.
    """
    resources = context.resources
    if not resources.redis_breaker.is_open:
        try:
            return await _count_uses(resources.rate_limiter, limit, str(key), use_count)
        except RedisError as error:
            resources.redis_breaker.record_failure()
            logger.warning("rate_limit_unavailable", error=str(error))
    return await _count_uses(resources.fallback_rate_limiter, limit, str(key), use_count)


async def _count_uses(limiter: RateLimiter, limit: RateLimit, key: str, use_count: int) -> None:
    item = RateLimitItemPerHour(limit.max_per_hour)
    if await limiter.hit(item, limit.plural_name, key, cost=use_count):
        return
    window = await limiter.get_window_stats(item, limit.plural_name, key)
    raise ApiError(
        429,
        "rate_limited",
        f"The limit is {limit.max_per_hour} {limit.plural_name} an hour. Try again later.",
        headers={"Retry-After": str(math.ceil(window.reset_time - time.time()))},
    )

"""Rate limits, counted in Redis and shared by all API processes."""

import math
import time
from dataclasses import dataclass

import structlog
from limits import RateLimitItemPerHour
from redis.exceptions import RedisError

from setlight.core.context import Context
from setlight.core.errors import ApiError

logger = structlog.get_logger()


@dataclass(frozen=True)
class RateLimit:
    """`plural_name` names what is counted in the user's words, such as "sign-in emails"."""

    plural_name: str
    max_per_hour: int


async def enforce_rate_limit(context: Context, limit: RateLimit, key: object) -> None:
    """Count one use by `key` (an account id or an address) and raise 429 past `limit`.

    Requests are allowed during a Redis outage, which must not stop sign-in or publishing.
    """
    if context.resources.redis_breaker.is_open:
        return
    limiter = context.resources.rate_limiter
    item = RateLimitItemPerHour(limit.max_per_hour)
    try:
        if await limiter.hit(item, limit.plural_name, str(key)):
            return
        window = await limiter.get_window_stats(item, limit.plural_name, str(key))
    except RedisError as error:
        context.resources.redis_breaker.record_failure()
        logger.warning("rate_limit_unavailable", error=str(error))
        return
    raise ApiError(
        429,
        "rate_limited",
        f"The limit is {limit.max_per_hour} {limit.plural_name} an hour. Try again later.",
        headers={"Retry-After": str(math.ceil(window.reset_time - time.time()))},
    )

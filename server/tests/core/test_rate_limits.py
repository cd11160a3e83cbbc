from dataclasses import replace

import pytest

from setlight.core.circuit_breaker import CircuitBreaker
from setlight.core.context import Context
from setlight.core.errors import ApiError
from setlight.core.rate_limits import RateLimit, enforce_rate_limit

LIMIT = RateLimit("reports", max_per_hour=1)


async def test_use_past_the_limit_is_refused_with_the_limit(context):
    await enforce_rate_limit(context, LIMIT, "first")

    with pytest.raises(ApiError, match=r"429.*1 reports an hour"):
        await enforce_rate_limit(context, LIMIT, "first")


async def test_keys_are_counted_separately(context):
    await enforce_rate_limit(context, LIMIT, "first")

    assert await enforce_rate_limit(context, LIMIT, "second") is None


async def test_limit_holds_while_redis_is_avoided(resources):
    breaker = CircuitBreaker()
    breaker.record_failure()
    context = Context(replace(resources, redis_breaker=breaker))
    await enforce_rate_limit(context, LIMIT, "first")

    with pytest.raises(ApiError, match="429"):
        await enforce_rate_limit(context, LIMIT, "first")


async def test_refusal_says_when_to_retry(context):
    await enforce_rate_limit(context, LIMIT, "first")

    with pytest.raises(ApiError) as error:
        await enforce_rate_limit(context, LIMIT, "first")

    assert 3500 < int(error.value.headers["Retry-After"]) <= 3601

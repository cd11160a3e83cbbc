"""The health check of load balancers and of the app's connectivity poll."""

from fastapi import APIRouter
from redis.exceptions import RedisError
from sqlalchemy import select

from setlight.core.context import RequestContext
from setlight.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    is_redis_available: bool


@router.get("/health")
async def get_health(context: RequestContext) -> Health:
    """Answer 200 while PostgreSQL answers. A Redis outage only delays background work."""
    await context.session.execute(select(1))
    # Frees the database connection before Redis can stall the request.
    await context.commit()
    breaker = context.resources.redis_breaker
    try:
        if not breaker.is_open:
            await context.redis.time()
    except RedisError:
        breaker.record_failure()
    return Health(is_redis_available=not breaker.is_open)

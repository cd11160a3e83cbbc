"""Support for creating routes, which a client may retry with the same `id`."""

from typing import TypeVar
from uuid import UUID

from setlight.core.context import Context
from setlight.core.database import Base
from setlight.core.locks import acquire_lock

ModelT = TypeVar("ModelT", bound=Base)


async def find_created_row(
    context: Context, model: type[ModelT], row_id: UUID | None
) -> ModelT | None:
    """Return the row that an earlier attempt created, waiting for one that is still running."""
    if row_id is None:
        return None
    await acquire_lock(context, row_id)
    return await context.session.get(model, row_id)

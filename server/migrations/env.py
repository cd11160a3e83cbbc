"""Alembic environment. The database is DATABASE_URL, unless the caller passes `database_url`."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from setlight.core.database import create_engine
from setlight.core.settings import Settings
from setlight.models import register_models


def apply_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=register_models())
    context.run_migrations()


async def run_migrations() -> None:
    engine = create_engine(context.config.attributes.get("database_url", Settings().database_url))
    async with engine.begin() as connection:
        await connection.run_sync(apply_migrations)
    await engine.dispose()


asyncio.run(run_migrations())

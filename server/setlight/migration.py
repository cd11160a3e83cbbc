"""Brings a database to the current schema and loads the reference data."""

import asyncio
from collections.abc import Callable
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import exists, select

from setlight.cities.geonames import GeonamesPlace, read_places
from setlight.cities.models import City
from setlight.cities.reference_data import load_cities
from setlight.core.database import create_engine
from setlight.genres.reference_data import load_genres

_ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


async def migrate_database(
    database_url: str, get_places: Callable[[], list[GeonamesPlace]] = read_places
) -> None:
    """Safe to run repeatedly. Cities are loaded only once."""
    config = Config(_ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})
    await asyncio.to_thread(command.upgrade, config, "head")
    engine = create_engine(database_url)
    async with engine.begin() as connection:
        await load_genres(connection)
        if not await connection.scalar(select(exists(City))):
            await load_cities(connection, get_places())
    await engine.dispose()

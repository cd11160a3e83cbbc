"""Statements that run outside the application's database."""

from urllib.parse import urlsplit

import asyncpg

_CONNECT_TIMEOUT_SECONDS = 10


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.removeprefix("/")


async def execute_admin_statements(database_url: str, *statements: str) -> None:
    """Execute `statements` in the `postgres` database of the server at `database_url`."""
    connection = await asyncpg.connect(
        database_url, database="postgres", timeout=_CONNECT_TIMEOUT_SECONDS
    )
    try:
        for statement in statements:
            await connection.execute(statement)
    finally:
        await connection.close()


async def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    try:
        connection = await asyncpg.connect(database_url, timeout=_CONNECT_TIMEOUT_SECONDS)
    except asyncpg.InvalidCatalogNameError:
        await execute_admin_statements(
            database_url, f"CREATE DATABASE \"{name}\" ENCODING 'UTF8' TEMPLATE template0"
        )
    else:
        await connection.close()

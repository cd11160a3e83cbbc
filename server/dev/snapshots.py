"""Saves, restores and drops the data of an end-to-end test stack: `python -m dev.snapshots`.

It imports none of the application, so a restore before each test run takes little time.
"""

import asyncio
import shutil

import typer
from redis import Redis

from dev.databases import execute_admin_statements, get_database_name
from dev.settings import DevSettings

_TEST_DATABASE_PREFIX = "setlight_e2e_"

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)
settings = DevSettings()
database_name = get_database_name(settings.database_url)
snapshot_name = f"{database_name}_snapshot"
media_snapshot_directory = settings.media_directory.with_suffix(".snapshot")


@app.callback()
def require_test_database() -> None:
    if not database_name.startswith(_TEST_DATABASE_PREFIX):
        raise typer.BadParameter(f"DATABASE_URL must name a {_TEST_DATABASE_PREFIX}* database.")


@app.command("save")
def save_snapshot() -> None:
    """Turn the current database and media directory into the snapshot."""
    _execute_statements(f'ALTER DATABASE "{database_name}" RENAME TO "{snapshot_name}"')
    settings.media_directory.rename(media_snapshot_directory)


@app.command("restore")
def restore_snapshot() -> None:
    """Replace the data while the API and the worker keep running."""
    _execute_statements(
        _build_drop_statement(database_name),
        f'CREATE DATABASE "{database_name}" TEMPLATE "{snapshot_name}"',
        f'ALTER DATABASE "{database_name}" SET synchronous_commit = off',
    )
    shutil.rmtree(settings.media_directory, ignore_errors=True)
    shutil.copytree(media_snapshot_directory, settings.media_directory)
    # The running worker needs its queue bindings, whose names start with "_kombu".
    _delete_redis_keys("[^_]*")


@app.command("drop")
def drop_data() -> None:
    _execute_statements(_build_drop_statement(database_name), _build_drop_statement(snapshot_name))
    shutil.rmtree(settings.media_directory, ignore_errors=True)
    shutil.rmtree(media_snapshot_directory, ignore_errors=True)
    _delete_redis_keys("*")


def _build_drop_statement(name: str) -> str:
    return f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)'


def _execute_statements(*statements: str) -> None:
    asyncio.run(execute_admin_statements(settings.database_url, *statements))


def _delete_redis_keys(pattern: str) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(settings.redis_prefix + pattern, count=1000):
            redis.delete(key)


if __name__ == "__main__":
    app()

"""Checks the prerequisites, then creates, migrates and fills the development database."""

import asyncio
import shutil
import sys

import asyncpg
from redis import Redis, RedisError

from dev.databases import create_database_if_missing
from dev.demo.loader import load_demo_data
from dev.dependencies import create_fake_dependencies
from dev.settings import DevSettings
from setlight.core.clock import SystemClock
from setlight.core.resources import open_resources
from setlight.core.settings import Settings
from setlight.migration import migrate_database
from setlight.models import register_models

_REDIS_TIMEOUT_SECONDS = 5


class MissingPrerequisiteError(Exception):
    """The message is one line that names the prerequisite and its setting."""


def check_programs() -> None:
    for program in ("ffmpeg", "ffprobe"):
        if shutil.which(program) is None:
            raise MissingPrerequisiteError(f"{program} is not on PATH. Install ffmpeg.")
    if shutil.which("tesseract") is None:
        sys.stderr.write("tesseract is not on PATH. Install it to read lineups from flyers.\n")


def check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url, socket_connect_timeout=_REDIS_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except RedisError as error:
        raise MissingPrerequisiteError(
            f"Cannot connect to Redis. Start it, or set REDIS_URL. ({error})"
        ) from error


async def prepare_database(settings: Settings) -> None:
    check_programs()
    check_redis(settings.redis_url)
    try:
        await create_database_if_missing(settings.database_url)
    except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        raise MissingPrerequisiteError(
            f"Cannot connect to PostgreSQL. Start it, or set DATABASE_URL. ({error})"
        ) from error
    await migrate_database(settings.database_url)
    register_models()
    dependencies = create_fake_dependencies(settings, SystemClock())
    async with open_resources(settings, dependencies) as resources:
        await load_demo_data(resources)


if __name__ == "__main__":
    try:
        asyncio.run(prepare_database(DevSettings()))
    except MissingPrerequisiteError as error:
        sys.exit(str(error))

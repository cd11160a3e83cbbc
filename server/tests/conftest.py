"""Fixtures on real PostgreSQL and Redis, isolated by a database and a key prefix per process."""

import os
from dataclasses import replace
from datetime import UTC, datetime
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
from httpx2 import ASGITransport, AsyncClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import make_url, select, text

from dev.dependencies import create_fake_dependencies
from dev.fakes.clock import FakeClock
from setlight.app import create_app
from setlight.celery_app import TASKS
from setlight.cities.geonames import read_places
from setlight.core.context import open_context
from setlight.core.database import create_engine
from setlight.core.resources import open_resources
from setlight.core.settings import Settings
from setlight.core.task_queue import PendingTask
from setlight.core.task_runner import run_pending_task
from setlight.migration import migrate_database
from setlight.models import register_models
from tests.factories import Factory
from tests.mailbox import SMTP_HOST, Mailbox, serve_smtp
from tests.network_guard import install_network_guard

# Friday 15 January 2027, 20:00 in Berlin.
START_TIME = datetime(2027, 1, 15, 19, tzinfo=UTC)
BASE_URL = "https://setlight.example.com"
REFERENCE_TABLES = {"genre", "city", "city_name", "place"}

hypothesis_settings.register_profile("setlight", derandomize=True, deadline=None, max_examples=50)
hypothesis_settings.load_profile("setlight")


def pytest_configure():
    settings = Settings()
    install_network_guard(
        [make_url(settings.database_url).host, urlsplit(settings.redis_url).hostname]
    )


def read_test_places():
    """Germany, the United Kingdom and the largest cities elsewhere, which load in a second."""
    return [
        place
        for place in read_places()
        if place.country_code in {"DE", "GB"} or place.population > 1_000_000
    ]


@pytest.fixture(scope="session")
async def session_mailbox():
    """The SMTP server of the fixtures that outlive one test."""
    async with serve_smtp(Mailbox()) as mailbox:
        yield mailbox


@pytest.fixture(scope="session")
async def session_settings(session_mailbox):
    """The settings that all tests of this process share. Override `settings` to change them."""
    server_url = make_url(Settings().database_url)
    name = f"setlight_test_{os.getpid()}_{uuid4().hex[:6]}"
    admin_url = server_url.set(database="postgres").render_as_string(hide_password=False)
    database_url = server_url.set(database=name).render_as_string(hide_password=False)
    engine = create_engine(admin_url, isolation_level="AUTOCOMMIT")
    async with engine.connect() as connection:
        await connection.execute(text(f"CREATE DATABASE {name}"))
        try:
            await connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
            await migrate_database(database_url, read_test_places)
            yield Settings(
                database_url=database_url,
                redis_prefix=f"{name}:",
                public_base_url=BASE_URL,
                smtp_host=SMTP_HOST,
                smtp_port=session_mailbox.port,
                smtp_username=None,
                smtp_password=None,
                smtp_security="none",
            )
        finally:
            await connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
    await engine.dispose()


@pytest.fixture(scope="session")
async def session_resources(session_settings):
    dependencies = create_fake_dependencies(session_settings, FakeClock(START_TIME))
    async with open_resources(session_settings, dependencies, pool_size=10) as resources:
        yield resources


@pytest.fixture(scope="session")
def session_app(session_resources):
    return create_app(session_resources.settings, session_resources.dependencies)


@pytest.fixture
def clock():
    return FakeClock(START_TIME)


@pytest.fixture
async def mailbox():
    """This test's SMTP server, which `settings` points at."""
    async with serve_smtp(Mailbox()) as mailbox:
        yield mailbox


@pytest.fixture
def settings(session_settings, mailbox, tmp_path):
    overrides = {"media_directory": tmp_path / "media", "smtp_port": mailbox.port}
    return session_settings.model_copy(update=overrides)


@pytest.fixture
def dependencies(settings, clock):
    return create_fake_dependencies(settings, clock)


@pytest.fixture
async def resources(session_resources, settings, dependencies):
    """The shared connections with this test's settings and fakes. Deletes the test's data."""
    yield replace(session_resources, settings=settings, dependencies=dependencies)
    tables = reversed(register_models().sorted_tables)
    deletions = "".join(
        f"DELETE FROM {table.name};" for table in tables if table.name not in REFERENCE_TABLES
    )
    async with session_resources.engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {deletions} END $$"))
    async for key in session_resources.redis.scan_iter(f"{settings.redis_prefix}*", count=1000):
        await session_resources.redis.delete(key)


@pytest.fixture
def app(session_app, resources):
    session_app.state.resources = resources
    return session_app


@pytest.fixture
def create_client(app):
    def create_asgi_client(token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        return AsyncClient(transport=ASGITransport(app), base_url=BASE_URL, headers=headers)

    return create_asgi_client


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
async def context(resources):
    """An autocommit context, whose flushed rows are visible to the API. Its `now` is fixed."""
    async with open_context(resources, autocommit=True) as context:
        yield context


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
def sign_in(factory, create_client):
    """`await sign_in(user)` returns a client that sends the user's bearer token."""

    async def create_signed_in_client(user):
        return create_client(await factory.create_session(user))

    return create_signed_in_client


@pytest.fixture
async def user(factory):
    return await factory.create_user()


@pytest.fixture
async def client(sign_in, user):
    """A client that is signed in as `user`."""
    return await sign_in(user)


@pytest.fixture
def run_pending_tasks(resources):
    """`await run_pending_tasks()` runs every pending task in this process, and those they add."""

    async def run_tasks():
        while True:
            async with open_context(resources) as context:
                task_id = await context.session.scalar(select(PendingTask.id).limit(1))
            if task_id is None:
                return
            await run_pending_task(resources, TASKS, task_id)

    return run_tasks

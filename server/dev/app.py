"""Builds the development API: the production one with fakes, an inbox and the /dev routes."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, nullcontext

from fastapi import APIRouter, FastAPI

from dev.dependencies import create_fake_dependencies
from dev.inbox import Inbox
from dev.router import router
from dev.settings import INBOX_HOST
from setlight.app import create_app
from setlight.core.clock import SystemClock
from setlight.core.settings import Settings


def create_dev_app(settings: Settings) -> FastAPI:
    inbox = Inbox()

    @asynccontextmanager
    async def run_inbox(_: FastAPI) -> AsyncIterator[None]:
        uses_inbox = settings.smtp_host == INBOX_HOST
        with inbox.serve_smtp(settings.smtp_port) if uses_inbox else nullcontext():
            yield

    app = create_app(settings, create_fake_dependencies(settings, SystemClock()))
    app.state.inbox = inbox
    app.include_router(router)
    app.include_router(APIRouter(lifespan=run_inbox))
    return app

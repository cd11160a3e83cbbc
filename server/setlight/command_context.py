"""The unit of work of an operator command."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from setlight.core.context import Context, open_context
from setlight.core.resources import open_resources
from setlight.core.settings import Settings
from setlight.dependencies import create_production_dependencies
from setlight.models import register_models


@asynccontextmanager
async def open_command_context() -> AsyncIterator[Context]:
    register_models()
    settings = Settings()
    async with (
        open_resources(settings, create_production_dependencies(settings)) as resources,
        open_context(resources) as context,
    ):
        yield context

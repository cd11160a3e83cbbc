"""Loads the demo data."""

from dev.demo.accounts import DEMO_ACCOUNTS, create_demo_user
from dev.dependencies import create_fake_dependencies
from setlight.core.clock import SystemClock
from setlight.core.context import open_context
from setlight.core.resources import open_resources
from setlight.core.settings import Settings
from setlight.models import register_models


async def load_demo_data(settings: Settings) -> None:
    register_models()
    settings.media_directory.mkdir(parents=True, exist_ok=True)
    dependencies = create_fake_dependencies(settings, SystemClock())
    async with (
        open_resources(settings, dependencies) as resources,
        open_context(resources) as context,
    ):
        for account in DEMO_ACCOUNTS:
            await create_demo_user(context, account)

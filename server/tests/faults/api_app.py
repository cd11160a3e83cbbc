"""The API under test: production settings and logs, with fakes for Apple and fetched pages."""

from dev.dependencies import create_fake_dependencies
from setlight.app import create_app
from setlight.core.clock import SystemClock
from setlight.core.logs import configure_logging
from setlight.core.settings import ProductionSettings

configure_logging()
settings = ProductionSettings()
app = create_app(settings, create_fake_dependencies(settings, SystemClock()))


@app.get("/unhandled-error")
async def raise_unhandled_error():
    raise RuntimeError("A defect in a route.")

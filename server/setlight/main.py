"""Production entry point of the API: `uvicorn setlight.main:app`."""

from setlight.app import create_app
from setlight.core.logs import configure_logging
from setlight.core.settings import ProductionSettings
from setlight.dependencies import create_production_dependencies

configure_logging()
settings = ProductionSettings()
app = create_app(settings, create_production_dependencies(settings))

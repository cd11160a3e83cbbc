"""Production entry point of the API: `uvicorn setlight.main:app`."""

from setlight.app import create_app
from setlight.core.logs import configure_logging
from setlight.core.settings import ProductionSettings, load_settings
from setlight.dependencies import create_production_dependencies

configure_logging()
settings = load_settings(ProductionSettings)
app = create_app(settings, create_production_dependencies(settings))

"""Production entry point of the API: `uvicorn setlight.main:app`."""

from setlight.app import create_app
from setlight.core.settings import Settings
from setlight.dependencies import create_production_dependencies

settings = Settings()
app = create_app(settings, create_production_dependencies(settings))

"""Production entry point of the worker and of beat: `celery --app setlight.worker worker`."""

from setlight.celery_app import create_celery_app
from setlight.core.logs import configure_logging
from setlight.core.settings import ProductionSettings, load_settings
from setlight.dependencies import create_production_dependencies

configure_logging()
settings = load_settings(ProductionSettings)
app = create_celery_app(settings, create_production_dependencies(settings))

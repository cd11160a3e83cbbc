"""Development entry point of the API: `uvicorn dev.main:app`."""

import logging

from dev.app import create_dev_app
from dev.settings import DevSettings
from setlight.core.logs import configure_logging

configure_logging(logging.WARNING)
app = create_dev_app(DevSettings())

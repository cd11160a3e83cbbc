"""Development entry point of the API: `uvicorn dev.main:app`."""

from dev.app import create_dev_app
from dev.settings import DevSettings

app = create_dev_app(DevSettings())

"""The worker under test. Beat starts the periodic tasks below within seconds instead of hours."""

from dev.dependencies import create_fake_dependencies
from setlight.celery_app import create_celery_app
from setlight.core.clock import SystemClock
from setlight.core.logs import configure_logging
from setlight.core.settings import ProductionSettings

INTERVAL_SECONDS_BY_TASK_NAME = {
    "republish_overdue_tasks": 1,
    "delete_expired_credentials": 4,
    "delete_orphaned_media": 4,
}

configure_logging()
settings = ProductionSettings()
app = create_celery_app(settings, create_fake_dependencies(settings, SystemClock()))
for task_name, interval_seconds in INTERVAL_SECONDS_BY_TASK_NAME.items():
    app.conf.beat_schedule[task_name]["schedule"] = interval_seconds

"""Development entry point of the worker, with beat embedded: `python -m dev.worker`."""

import logging

from dev.dependencies import create_fake_dependencies
from dev.settings import DevSettings
from setlight.celery_app import create_celery_app
from setlight.core.clock import SystemClock
from setlight.core.logs import configure_logging

_WORKER_ARGUMENTS = [
    "--quiet",
    "worker",
    "--pool=threads",
    "--concurrency=2",
    "--beat",
    # This scheduler keeps its state in memory, so that stacks share no schedule file.
    "--scheduler=celery.beat.Scheduler",
    "--without-gossip",
    "--without-mingle",
    "--without-heartbeat",
]

if __name__ == "__main__":
    configure_logging(logging.WARNING)
    settings = DevSettings()
    celery = create_celery_app(settings, create_fake_dependencies(settings, SystemClock()))
    celery.worker_main(_WORKER_ARGUMENTS)

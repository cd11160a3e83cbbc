from datetime import timedelta

from setlight.claims import service
from setlight.core.task_runner import PeriodicTask, Task

TASKS: list[Task | PeriodicTask] = [
    PeriodicTask("delete_expired_evidence", service.delete_expired_evidence, timedelta(hours=1)),
]

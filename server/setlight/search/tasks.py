from datetime import timedelta

from setlight.core.task_runner import PeriodicTask, Task
from setlight.search.service import archive_ended_events

TASKS: list[Task | PeriodicTask] = [
    PeriodicTask("archive_ended_events", archive_ended_events, timedelta(hours=1)),
]

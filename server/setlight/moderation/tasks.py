from datetime import timedelta

from setlight.core.task_runner import PeriodicTask, Task
from setlight.moderation.duplicates import suggest_duplicates

TASKS: list[Task | PeriodicTask] = [
    PeriodicTask("suggest_duplicates", suggest_duplicates, timedelta(minutes=2)),
]

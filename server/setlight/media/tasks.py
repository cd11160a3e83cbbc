from datetime import timedelta

from setlight.core.task_runner import PeriodicTask, Task
from setlight.media import service

TASKS: list[Task | PeriodicTask] = [
    Task(service.DELETE_MEDIA_FILES, service.delete_media_files),
    PeriodicTask("delete_orphaned_media", service.delete_orphaned_media, timedelta(hours=6)),
]

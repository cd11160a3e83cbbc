from setlight.core.task_runner import PeriodicTask, Task
from setlight.imports import source_sync
from setlight.imports.flyers.reading import READ_FLYER_TASK, run_reading
from setlight.imports.service import SYNC_SOURCE_TASK

TASKS: list[Task | PeriodicTask] = [
    Task(
        SYNC_SOURCE_TASK,
        source_sync.sync_source,
        max_attempts=2,
        on_failure=source_sync.record_sync_failure,
    ),
    Task(READ_FLYER_TASK, run_reading, max_attempts=2),
    PeriodicTask(
        "sync_linked_sources", source_sync.enqueue_periodic_syncs, source_sync.SYNC_INTERVAL
    ),
]

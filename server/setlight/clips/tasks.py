from setlight.clips import service
from setlight.core.task_runner import PeriodicTask, Task

TASKS: list[Task | PeriodicTask] = [
    Task(
        service.TRANSCODE_CLIP,
        service.transcode_clip,
        max_attempts=3,
        on_failure=service.abandon_transcoding,
    ),
    Task(service.DELETE_CLIP_ORIGINAL, service.delete_clip_original),
]

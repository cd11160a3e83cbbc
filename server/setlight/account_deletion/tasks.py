from setlight.account_deletion import service
from setlight.core.task_runner import PeriodicTask, Task

TASKS: list[Task | PeriodicTask] = [Task(service.REVOKE_APPLE_TOKEN, service.revoke_apple_token)]

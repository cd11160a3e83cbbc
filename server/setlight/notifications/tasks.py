from setlight.core.task_runner import PeriodicTask, Task

TASKS: list[Task | PeriodicTask] = []

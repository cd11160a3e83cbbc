from datetime import timedelta

from sqlalchemy import delete

from setlight.accounts.models import EmailVerification, UsedAppleNonce, UserSession
from setlight.core.context import Context
from setlight.core.task_runner import PeriodicTask, Task


async def delete_expired_credentials(context: Context) -> None:
    for model in (EmailVerification, UsedAppleNonce, UserSession):
        await context.session.execute(delete(model).where(model.expires_at <= context.now))


TASKS: list[Task | PeriodicTask] = [
    PeriodicTask("delete_expired_credentials", delete_expired_credentials, timedelta(hours=1)),
]

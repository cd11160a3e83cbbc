"""Locks on values that have no row to lock."""

from sqlalchemy import func, select

from setlight.core.context import Context


async def acquire_lock(context: Context, key: object) -> None:
    """Wait for other transactions that hold `key`, and hold it until this one ends."""
    await context.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(str(key)))))

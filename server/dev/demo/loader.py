"""Loads the demo data once, and keeps its events upcoming on later starts."""

import asyncio
from uuid import UUID

from sqlalchemy import delete, exists, select

from dev.demo.accounts import DEMO_ACCOUNTS, create_demo_user
from dev.demo.activity import create_event_activity, create_moderation_queue
from dev.demo.audience import create_audience
from dev.demo.catalog import Catalog, read_catalog
from dev.demo.clips import insert_older_clips, post_clips
from dev.demo.djs import DemoDjs, create_djs
from dev.demo.events import create_brands, create_events
from dev.demo.schedule import advance_events, list_event_ids
from setlight.celery_app import TASKS
from setlight.core.context import Context, open_context
from setlight.core.resources import Resources
from setlight.core.task_queue import PendingTask
from setlight.core.task_runner import run_pending_task
from setlight.events.models import Event

_TASK_CONCURRENCY = 3


async def load_demo_data(resources: Resources) -> None:
    catalog = read_catalog()
    # Unlike `open_context`, this publishes no task: the worker is not running yet.
    context = Context(resources)
    async with context.session as session, session.begin():
        if await session.scalar(select(exists().where(Event.id.in_(list_event_ids(catalog))))):
            await advance_events(context, catalog)
            return
        djs = await _create_rows(context, catalog)
        clip_media_ids = await post_clips(context, catalog, djs)
    await _run_pending_tasks(resources)
    # Both steps need transcoded clips.
    async with open_context(resources) as context:
        await create_moderation_queue(context, djs)
        await insert_older_clips(context, catalog, djs, clip_media_ids)


async def _create_rows(context: Context, catalog: Catalog) -> DemoDjs:
    for account in DEMO_ACCOUNTS:
        await create_demo_user(context, account)
    djs = await create_djs(context, catalog)
    brands = await create_brands(context, catalog)
    await create_events(context, catalog, djs, brands)
    # These tasks would create a notification for every event.
    await context.session.execute(delete(PendingTask))

    await create_audience(context, catalog, djs, brands)
    await create_event_activity(context, djs, brands)
    return djs


async def _run_pending_tasks(resources: Resources) -> None:
    """Transcode the clips and write the notifications, so that the first screen is complete."""
    semaphore = asyncio.Semaphore(_TASK_CONCURRENCY)

    async def run_task(task_id: UUID) -> None:
        async with semaphore:
            await run_pending_task(resources, TASKS, task_id)

    while task_ids := await _discard_emails_and_list_tasks(resources):
        await asyncio.gather(*map(run_task, task_ids))


async def _discard_emails_and_list_tasks(resources: Resources) -> list[UUID]:
    """The SMTP server is not running yet, and the inbox should start empty."""
    async with resources.engine.begin() as connection:
        await connection.execute(delete(PendingTask).where(PendingTask.name.endswith("_email")))
        return list(await connection.scalars(select(PendingTask.id)))

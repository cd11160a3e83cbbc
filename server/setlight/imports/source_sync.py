"""The sync of one linked source, and the periodic job that starts them all."""

import asyncio
from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import undefer

from setlight.accounts.models import User
from setlight.cities.models import City
from setlight.core.context import Context
from setlight.djs.models import Dj
from setlight.imports.fetching.downloader import PageDownloader
from setlight.imports.fetching.page_fetcher import FetchError, SiteRefusedError
from setlight.imports.models import LinkedSource, SourceState
from setlight.imports.page_reader import read_page
from setlight.imports.parsers.calendar import RecurrenceWindow
from setlight.imports.parsers.listing import NoEventDataError, parse_listing
from setlight.imports.parsers.types import ImportFileError, ParseResult, SkippedItem
from setlight.imports.pipeline.importer import import_events
from setlight.imports.pipeline.venue_resolver import LocationDefaults
from setlight.imports.service import SYNC_SOURCE_TASK
from setlight.moderation.visibility import is_dj_public
from setlight.notifications.triggers import notify_source_synced

SYNC_INTERVAL = timedelta(hours=6)
MAX_EVENTS_PER_SOURCE = 1000

_MAX_STORED_SKIPPED_ITEMS = 100
# An unchanged calendar still gains recurrences as time passes.
_MAX_VALIDATOR_AGE = timedelta(days=7)


async def enqueue_periodic_syncs(context: Context) -> None:
    active_dj_ids = (
        select(Dj.id)
        .join(User, User.id == Dj.claimed_by)
        .where(is_dj_public(), User.suspended_at.is_(None))
    )
    source_ids = await context.session.scalars(
        update(LinkedSource)
        .where(
            LinkedSource.url.is_not(None),
            ~LinkedSource.is_syncing,
            LinkedSource.dj_id.in_(active_dj_ids),
        )
        .values(is_syncing=True)
        .returning(LinkedSource.id)
    )
    for source_id in source_ids:
        context.task_queue.enqueue(SYNC_SOURCE_TASK, source_id=source_id)


async def sync_source(context: Context, source_id: UUID) -> None:
    source = await context.session.get(LinkedSource, source_id)
    if source is None:
        return
    try:
        if source.url is None:
            await _sync_file(context, source_id)
        else:
            await _sync_url(context, source, source.url)
    except (FetchError, ImportFileError) as error:
        await record_sync_failure(context, source_id, error)


async def record_sync_failure(
    context: Context, source_id: UUID, error: Exception | None = None
) -> None:
    """Mark the source as failing. What it imported earlier stays."""
    if source := await _lock_source(context, source_id):
        source.state = SourceState.FAILING
        source.failing_since = source.failing_since or context.now
        source.error_message = str(error or "Something went wrong on our side. Try again later.")
        source.is_unsupported = isinstance(error, SiteRefusedError | NoEventDataError)
        _finish_sync(context, source)


async def _sync_url(context: Context, source: LinkedSource, url: str) -> None:
    downloader = PageDownloader(context.dependencies.page_fetcher)
    is_conditional = source.imported_at and context.now - source.imported_at < _MAX_VALIDATOR_AGE
    page = await downloader.download_page(
        url,
        etag=source.etag if is_conditional else None,
        last_modified=source.last_modified if is_conditional else None,
    )
    result = await read_page(downloader, page, _build_window(context)) if page else None
    # The row is locked only now, so that a slow site does not block the DJ's own changes.
    if await _lock_source(context, source.id) is None:
        return
    if page and result:
        await _import_result(context, source, result)
        # A list page can stay the same while the pages that it links to change.
        source.etag = None if result.event_links else page.etag
        source.last_modified = None if result.event_links else page.last_modified
    _record_sync_success(context, source)


async def _sync_file(context: Context, source_id: UUID) -> None:
    source = await _lock_source(context, source_id)
    if source and source.file_content is not None:
        result = await asyncio.to_thread(parse_listing, source.file_content, _build_window(context))
        await _import_result(context, source, result)
        _record_sync_success(context, source)


async def _import_result(context: Context, source: LinkedSource, result: ParseResult) -> None:
    _drop_oldest_events(result)
    home_city = await context.session.scalar(
        select(City)
        .join(User, User.home_city_id == City.id)
        .join(Dj, Dj.claimed_by == User.id)
        .where(Dj.id == source.dj_id)
    )
    defaults = LocationDefaults(home_city=home_city)
    report = await import_events(context, result, defaults, source=source)
    source.imported_at = context.now
    source.event_count = report.event_count
    source.skipped_count = len(report.skipped_items)
    source.skipped_items = [
        asdict(item) for item in report.skipped_items[:_MAX_STORED_SKIPPED_ITEMS]
    ]


def _drop_oldest_events(result: ParseResult) -> None:
    surplus_count = len(result.events) - MAX_EVENTS_PER_SOURCE
    if surplus_count > 0:
        result.events = sorted(result.events, key=lambda event: event.start.toordinal())
        del result.events[:surplus_count]
        result.is_exhaustive = False
        reason = f"A source can have up to {MAX_EVENTS_PER_SOURCE} events."
        result.skipped_items.insert(0, SkippedItem(f"The {surplus_count} earliest events", reason))


def _record_sync_success(context: Context, source: LinkedSource) -> None:
    source.state = SourceState.OK
    source.last_sync_at = context.now
    source.failing_since = source.error_message = None
    source.is_unsupported = False
    _finish_sync(context, source)


def _finish_sync(context: Context, source: LinkedSource) -> None:
    source.is_syncing = False
    source.file_content = None
    notify_source_synced(context, source)


def _build_window(context: Context) -> RecurrenceWindow:
    return RecurrenceWindow.from_now(context.now, history=timedelta(days=1))


async def _lock_source(context: Context, source_id: UUID) -> LinkedSource | None:
    return await context.session.get(
        LinkedSource,
        source_id,
        options=[undefer(LinkedSource.file_content)],
        with_for_update=True,
        populate_existing=True,
    )

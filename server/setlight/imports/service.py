"""Management of a DJ's linked sources."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select

from setlight.core.context import Context
from setlight.core.errors import ConflictError, InvalidFieldError, NotFoundError
from setlight.core.rate_limits import RateLimit, enforce_rate_limit
from setlight.djs.models import Dj
from setlight.djs.ownership import get_own_dj
from setlight.imports.models import LinkedSource
from setlight.imports.parsers.text import clean_text, is_calendar
from setlight.imports.schemas import LinkedSourceCreate
from setlight.moderation.visibility import is_dj_public

SYNC_SOURCE_TASK = "sync_linked_source"
MAX_SOURCES_PER_DJ = 10

_SYNC_RATE_LIMIT = RateLimit("syncs", max_per_hour=60)
_MAX_FILE_NAME_LENGTH = 120


async def list_sources(context: Context, user_id: UUID, dj_id: UUID) -> Sequence[LinkedSource]:
    return await _list_dj_sources(context, await get_own_dj(context, user_id, dj_id))


async def get_own_source(context: Context, user_id: UUID, source_id: UUID) -> LinkedSource:
    source = await context.session.scalar(
        select(LinkedSource)
        .join(Dj)
        .where(LinkedSource.id == source_id, Dj.claimed_by == user_id, is_dj_public())
    )
    if source is None:
        raise NotFoundError("source")
    return source


async def link_url(context: Context, user_id: UUID, body: LinkedSourceCreate) -> LinkedSource:
    """Linking a URL again syncs its existing source, so a retry creates nothing twice."""
    source = await _find_or_add_source(context, user_id, body.dj_id, url=body.url)
    source.is_own_schedule = body.is_own_schedule
    await request_sync(context, user_id, source)
    return source


async def upload_calendar(
    context: Context,
    user_id: UUID,
    dj_id: UUID,
    *,
    file_name: str,
    content: bytes,
    is_own_schedule: bool,
) -> LinkedSource:
    """A file with the name of an earlier one is its new version."""
    if not is_calendar(content):
        raise InvalidFieldError("file", "That isn’t a calendar file. Choose one that ends in .ics.")
    file_name = clean_text(file_name, _MAX_FILE_NAME_LENGTH) or "calendar.ics"
    source = await _find_or_add_source(context, user_id, dj_id, file_name=file_name)
    source.file_content = content
    source.is_own_schedule = is_own_schedule
    await _enqueue_sync(context, user_id, source)
    return source


async def request_sync(context: Context, user_id: UUID, source: LinkedSource) -> None:
    if source.url is None:
        raise ConflictError("A file can’t be synced. Upload its new version instead.")
    # The DJ expects a fresh result, so this request is not conditional.
    source.etag = source.last_modified = None
    await _enqueue_sync(context, user_id, source)


async def _list_dj_sources(context: Context, dj: Dj) -> Sequence[LinkedSource]:
    statement = (
        select(LinkedSource)
        .where(LinkedSource.dj_id == dj.id)
        .order_by(LinkedSource.created_at, LinkedSource.id)
    )
    return (await context.session.scalars(statement)).all()


async def _enqueue_sync(context: Context, user_id: UUID, source: LinkedSource) -> None:
    await enforce_rate_limit(context, _SYNC_RATE_LIMIT, user_id)
    source.is_syncing = True
    context.task_queue.enqueue(SYNC_SOURCE_TASK, source_id=source.id)
    await context.session.flush()


async def _find_or_add_source(
    context: Context,
    user_id: UUID,
    dj_id: UUID,
    *,
    url: str | None = None,
    file_name: str | None = None,
) -> LinkedSource:
    # Its row lock serializes the duplicate check and the limit.
    dj = await get_own_dj(context, user_id, dj_id)
    sources = await _list_dj_sources(context, dj)
    for source in sources:
        if (source.url, source.file_name) == (url, file_name):
            return source
    if len(sources) >= MAX_SOURCES_PER_DJ:
        message = f"You can link up to {MAX_SOURCES_PER_DJ} sources. Remove one first."
        raise InvalidFieldError("url" if url else "file", message)
    source = LinkedSource(
        id=uuid4(), dj_id=dj.id, url=url, file_name=file_name, created_at=context.now
    )
    context.session.add(source)
    return source

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from sqlalchemy import Uuid, bindparam, select

from setlight.accounts.authentication import CurrentUserId
from setlight.core.context import RequestContext
from setlight.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from setlight.core.schemas import Page
from setlight.events.card import EventCard
from setlight.events.models import Event
from setlight.events.timeline import EventTimeline, Period
from setlight.imports import service
from setlight.imports.fetching.http_fetcher import MAX_PAGE_MEGABYTES
from setlight.imports.models import ImportRecord
from setlight.imports.schemas import LinkedSourceCreate, LinkedSourceResponse, LinkedSourceUpdate
from setlight.media.multipart import OPENAPI_REQUEST_BODY, define_file_limit, open_file_part
from setlight.moderation.visibility import is_event_public

router = APIRouter(tags=["imports"])

DjId = Annotated[UUID, Query(alias="djId")]

_CALENDAR_FILE_LIMIT = define_file_limit("Calendar files", MAX_PAGE_MEGABYTES)
_SOURCE_EVENT_IDS = select(ImportRecord.event_id).where(
    ImportRecord.source_id == bindparam("source_id", type_=Uuid)
)
_SOURCE_EVENTS = EventTimeline(
    select(Event).where(Event.id.in_(_SOURCE_EVENT_IDS), is_event_public())
)


@router.get("/linked-sources")
async def list_linked_sources(
    context: RequestContext, user_id: CurrentUserId, dj_id: DjId
) -> Page[LinkedSourceResponse]:
    sources = await service.list_sources(context, user_id, dj_id)
    return Page(items=list(map(LinkedSourceResponse.model_validate, sources)), next_cursor=None)


@router.post("/linked-sources", status_code=201)
async def create_linked_source(
    context: RequestContext, user_id: CurrentUserId, body: LinkedSourceCreate
) -> LinkedSourceResponse:
    return LinkedSourceResponse.model_validate(await service.link_url(context, user_id, body))


@router.post(
    "/linked-sources/files", status_code=201, openapi_extra={"requestBody": OPENAPI_REQUEST_BODY}
)
async def upload_calendar_file(
    context: RequestContext,
    user_id: CurrentUserId,
    request: Request,
    dj_id: DjId,
    file_name: Annotated[str, Query(alias="fileName", max_length=255)],
    is_own_schedule: Annotated[bool, Query(alias="isOwnSchedule")] = False,
) -> LinkedSourceResponse:
    """Limit: 5 MB. A file with the `fileName` of an earlier one is its new version."""
    # Returns the database connection to the pool for the duration of the upload.
    await context.commit()
    async with open_file_part(request, _CALENDAR_FILE_LIMIT) as file:
        content = file.read()
    source = await service.upload_calendar(
        context,
        user_id,
        dj_id,
        file_name=file_name,
        content=content,
        is_own_schedule=is_own_schedule,
    )
    return LinkedSourceResponse.model_validate(source)


@router.patch("/linked-sources/{source_id:uuid}")
async def update_linked_source(
    context: RequestContext, user_id: CurrentUserId, source_id: UUID, body: LinkedSourceUpdate
) -> LinkedSourceResponse:
    """Change the setting of a URL source and sync it."""
    source = await service.get_own_source(context, user_id, source_id)
    source.is_own_schedule = body.is_own_schedule
    await service.request_sync(context, user_id, source)
    return LinkedSourceResponse.model_validate(source)


@router.post("/linked-sources/{source_id:uuid}/sync", status_code=202)
async def sync_linked_source(
    context: RequestContext, user_id: CurrentUserId, source_id: UUID
) -> LinkedSourceResponse:
    source = await service.get_own_source(context, user_id, source_id)
    await service.request_sync(context, user_id, source)
    return LinkedSourceResponse.model_validate(source)


@router.delete("/linked-sources/{source_id:uuid}", status_code=204)
async def delete_linked_source(
    context: RequestContext, user_id: CurrentUserId, source_id: UUID
) -> None:
    """The events that the source imported stay."""
    await context.session.delete(await service.get_own_source(context, user_id, source_id))


@router.get("/linked-sources/{source_id:uuid}/events", response_model=Page[EventCard])
async def list_linked_source_events(
    context: RequestContext,
    user_id: CurrentUserId,
    source_id: UUID,
    period: Period,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    await service.get_own_source(context, user_id, source_id)
    return await _SOURCE_EVENTS.fetch_page(context, period, cursor, limit, source_id=source_id)

from typing import Literal
from uuid import UUID

from fastapi import APIRouter, Response

from setlight.accounts.authentication import CurrentUserId
from setlight.core.context import Context, RequestContext
from setlight.core.json_queries import fetch_json_object
from setlight.core.pagination import (
    DEFAULT_PAGE_SIZE,
    Cursor,
    PageSize,
    decode_time_cursor,
    fetch_json_page,
)
from setlight.core.rate_limits import RateLimit, enforce_rate_limit
from setlight.core.schemas import Page
from setlight.events import copies, service
from setlight.events.managed_queries import MANAGED_DRAFTS, MANAGED_EVENT, MANAGED_TIMELINE
from setlight.events.schemas import (
    EventCreate,
    EventDuplicate,
    EventRepeat,
    EventRepeatResult,
    EventUpdate,
    ManagedEvent,
    ManagedEventCard,
)
from setlight.events.timeline import Period

router = APIRouter(tags=["events"])

NEW_EVENT_LIMIT = RateLimit("new events", 200)
REPEAT_LIMIT = RateLimit("weekly repeats", 30)
# Each edit can notify everyone who saved the event.
EVENT_EDIT_LIMIT = RateLimit("event edits", 600)
TICKET_CLICK_LIMIT = RateLimit("ticket clicks", 120)


@router.post("/events", status_code=201, response_model=ManagedEvent)
async def create_event(
    context: RequestContext, user_id: CurrentUserId, body: EventCreate
) -> Response:
    await enforce_rate_limit(context, NEW_EVENT_LIMIT, user_id)
    event = await service.create_event(context, user_id, body)
    return await _fetch_managed_event(context, user_id, event.id, status_code=201)


@router.patch("/events/{event_id:uuid}", response_model=ManagedEvent)
async def update_event(
    context: RequestContext, user_id: CurrentUserId, event_id: UUID, body: EventUpdate
) -> Response:
    await enforce_rate_limit(context, EVENT_EDIT_LIMIT, user_id)
    await service.update_event(context, user_id, event_id, body)
    return await _fetch_managed_event(context, user_id, event_id)


@router.delete("/events/{event_id:uuid}", status_code=204)
async def delete_draft_event(
    context: RequestContext, user_id: CurrentUserId, event_id: UUID
) -> None:
    await service.delete_draft(context, user_id, event_id)


@router.post("/events/{event_id:uuid}/duplicates", status_code=201, response_model=ManagedEvent)
async def duplicate_event(
    context: RequestContext, user_id: CurrentUserId, event_id: UUID, body: EventDuplicate
) -> Response:
    await enforce_rate_limit(context, NEW_EVENT_LIMIT, user_id)
    duplicate = await copies.duplicate_event(context, user_id, event_id, body.id)
    return await _fetch_managed_event(context, user_id, duplicate.id, status_code=201)


@router.post("/events/{event_id:uuid}/repeats", status_code=201)
async def repeat_event(
    context: RequestContext, user_id: CurrentUserId, event_id: UUID, body: EventRepeat
) -> EventRepeatResult:
    await enforce_rate_limit(context, REPEAT_LIMIT, user_id)
    repeats = await copies.repeat_event_weekly(context, user_id, event_id, body.week_count)
    return EventRepeatResult(created_event_ids=[repeat.id for repeat in repeats])


@router.post("/events/{event_id:uuid}/ticket-clicks", status_code=204)
async def record_ticket_click(
    context: RequestContext, user_id: CurrentUserId, event_id: UUID
) -> None:
    await enforce_rate_limit(context, TICKET_CLICK_LIMIT, user_id)
    await service.record_ticket_click(context, event_id)


@router.get("/me/events", response_model=Page[ManagedEventCard])
async def list_managed_events(
    context: RequestContext,
    user_id: CurrentUserId,
    group: Literal["draft", "upcoming", "past"] = "upcoming",
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    if group == "draft":
        return await fetch_json_page(
            context, MANAGED_DRAFTS, limit, user_id=user_id, **decode_time_cursor(cursor)
        )
    return await MANAGED_TIMELINE.fetch_page(context, Period(group), cursor, limit, user_id=user_id)


@router.get("/me/events/{event_id:uuid}", response_model=ManagedEvent)
async def get_managed_event(
    context: RequestContext, user_id: CurrentUserId, event_id: UUID
) -> Response:
    return await _fetch_managed_event(context, user_id, event_id)


async def _fetch_managed_event(
    context: Context, user_id: UUID, event_id: UUID, status_code: int = 200
) -> Response:
    response = await fetch_json_object(
        context, MANAGED_EVENT, "event", event_id=event_id, user_id=user_id
    )
    response.status_code = status_code
    return response

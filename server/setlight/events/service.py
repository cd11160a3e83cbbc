"""Creation, editing and deletion of events by their owners."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update

from setlight.brands.service import get_owned_brand
from setlight.core.context import Context
from setlight.core.errors import ApiError, ConflictError, InvalidFieldError, NotFoundError
from setlight.core.retries import find_created_row
from setlight.events.access import lock_owned_event
from setlight.events.models import MAX_EVENT_DURATION, Event, EventSource, EventStatus
from setlight.events.revisions import announce_edit, announce_publication, capture_revision
from setlight.events.schemas import EventCreate, EventUpdate, OptionalEventFields
from setlight.events.wall_clock import WallClockShift, get_wall_clock_time
from setlight.genres.service import validate_genre_ids
from setlight.lineups.requests import get_claimed_dj
from setlight.lineups.schemas import SlotInput
from setlight.lineups.service import move_set_times, replace_lineup
from setlight.lineups.slot_djs import delete_unused_draft_djs
from setlight.media.models import MediaKind
from setlight.media.service import get_own_media
from setlight.moderation.visibility import is_event_public
from setlight.venues.service import find_venue

_NEXT_STATUS = {
    EventStatus.DRAFT: EventStatus.PUBLISHED,
    EventStatus.PUBLISHED: EventStatus.CANCELLED,
    EventStatus.CANCELLED: EventStatus.PUBLISHED,
}


async def create_event(context: Context, user_id: UUID, body: EventCreate) -> Event:
    """Create the event, or return it unchanged if `body.id` was created by an earlier attempt."""
    if existing_event := await find_created_row(context, Event, body.id):
        return await lock_owned_event(context, user_id, existing_event.id)
    event = Event(
        id=body.id,
        created_by=user_id,
        status=EventStatus(body.status),
        source=EventSource(body.source),
        created_at=context.now,
        slots=[],
    )
    await _assign_schedule(context, event, body.venue_id, body.starts_at, body.ends_at)
    await _assign_details(context, user_id, event, body)
    context.session.add(event)
    slot_inputs = body.lineup
    if event.source is EventSource.DJ:
        dj = await get_claimed_dj(context, user_id)
        if all(slot.dj_id != dj.id for slot in slot_inputs):
            slot_inputs = [*slot_inputs, SlotInput(dj_id=dj.id)]
    await replace_lineup(context, user_id, event, slot_inputs)
    if event.status is EventStatus.PUBLISHED:
        await announce_publication(context, event)
    return event


async def update_event(context: Context, user_id: UUID, event_id: UUID, body: EventUpdate) -> Event:
    event = await lock_owned_event(context, user_id, event_id)
    previous_revision = capture_revision(event)
    previous_start, previous_time_zone = event.starts_at, event.venue.city.tz
    _assign_status(event, body.status or event.status)
    await _assign_details(context, user_id, event, body)
    await _assign_schedule(
        context,
        event,
        body.venue_id or event.venue_id,
        body.starts_at or event.starts_at,
        body.ends_at or event.ends_at,
    )
    if body.lineup is not None:
        await replace_lineup(context, user_id, event, body.lineup)
    elif body.starts_at or body.ends_at:
        time_zone = event.venue.city.tz
        offset = get_wall_clock_time(event.starts_at, time_zone) - get_wall_clock_time(
            previous_start, previous_time_zone
        )
        move_set_times(event, WallClockShift(previous_time_zone, time_zone, offset))
    await announce_edit(context, event, previous_revision)
    return event


async def delete_draft(context: Context, user_id: UUID, event_id: UUID) -> None:
    event = await lock_owned_event(context, user_id, event_id)
    if event.status is not EventStatus.DRAFT:
        raise ConflictError("Only drafts can be deleted. Cancel this event instead.")
    dj_ids = {slot.dj_id for slot in event.slots}
    await context.session.delete(event)
    await context.session.flush()
    await delete_unused_draft_djs(context, dj_ids)


async def record_ticket_click(context: Context, event_id: UUID) -> None:
    updated_id = await context.session.scalar(
        update(Event)
        .where(Event.id == event_id, is_event_public())
        .values(ticket_click_count=Event.ticket_click_count + 1)
        .returning(Event.id)
    )
    if updated_id is None:
        raise NotFoundError("event")


def _assign_status(event: Event, status: EventStatus) -> None:
    if status not in (event.status, _NEXT_STATUS[event.status]):
        raise InvalidFieldError(
            "status",
            "A draft can’t be cancelled. Delete it instead."
            if event.status is EventStatus.DRAFT
            else "A published event can’t become a draft again. Cancel it instead.",
        )
    event.status = status


async def _assign_schedule(
    context: Context, event: Event, venue_id: UUID, starts_at: datetime, ends_at: datetime
) -> None:
    venue = await find_venue(context, venue_id)
    if venue is None:
        raise InvalidFieldError("venueId", "Choose a venue from the list, or add one.")
    if ends_at <= starts_at:
        raise InvalidFieldError("endsAt", "The end must be after the start.")
    if ends_at - starts_at > MAX_EVENT_DURATION:
        raise InvalidFieldError("endsAt", "An event can last 24 hours at most.")
    event.set_schedule(venue, starts_at, ends_at)


async def _assign_details(
    context: Context, user_id: UUID, event: Event, body: EventCreate | EventUpdate
) -> None:
    if body.brand_id and body.brand_id != event.brand_id:
        await _validate_brand(context, user_id, body.brand_id)
    if body.flyer_media_id and body.flyer_media_id != event.flyer_media_id:
        await get_own_media(context, user_id, body.flyer_media_id, MediaKind.FLYER, "flyerMediaId")
    for field_name in body.model_fields_set & OptionalEventFields.model_fields.keys():
        setattr(event, field_name, getattr(body, field_name))
    if body.title is not None:
        event.title = body.title
    if body.description is not None:
        event.description = body.description
    if body.genre_ids is not None:
        event.genre_ids = await validate_genre_ids(context, body.genre_ids)


async def _validate_brand(context: Context, user_id: UUID, brand_id: UUID) -> None:
    try:
        await get_owned_brand(context, user_id, brand_id)
    except ApiError as error:
        error.field_errors = {"brandId": error.message}
        raise

"""Loads an event for a change. The row lock serializes changes to the event and its lineup."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from setlight.core.context import Context
from setlight.core.errors import ForbiddenError, NotFoundError
from setlight.events.models import Event, EventStatus
from setlight.venues.models import Venue


async def lock_visible_event(context: Context, user_id: UUID, event_id: UUID) -> Event:
    """Return the event with its slots, venue and city. Another account's draft raises 404."""
    event = await context.session.scalar(
        select(Event)
        .where(Event.id == event_id, Event.removed_at.is_(None))
        .options(joinedload(Event.venue).joinedload(Venue.city), selectinload(Event.slots))
        .with_for_update(of=Event, key_share=True)
        .execution_options(populate_existing=True)
    )
    if event is None or (event.status is EventStatus.DRAFT and event.created_by != user_id):
        raise NotFoundError("event")
    return event


async def lock_owned_event(context: Context, user_id: UUID, event_id: UUID) -> Event:
    event = await lock_visible_event(context, user_id, event_id)
    if event.created_by != user_id:
        raise ForbiddenError("Only the person who posted this event can change it.")
    return event

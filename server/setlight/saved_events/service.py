from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from setlight.core.context import Context
from setlight.core.errors import NotFoundError
from setlight.events.models import Event
from setlight.events.timeline import EventTimeline
from setlight.moderation.visibility import is_event_public
from setlight.saved_events.models import SavedEvent
from setlight.saved_events.queries import SAVED_EVENT_IDS

SAVED_TIMELINE = EventTimeline(
    select(Event).where(Event.id.in_(SAVED_EVENT_IDS), is_event_public())
)


async def save_event(context: Context, user_id: UUID, event_id: UUID) -> None:
    event_exists = exists().where(Event.id == event_id, is_event_public())
    if not await context.session.scalar(select(event_exists)):
        raise NotFoundError("event")
    await context.session.execute(
        insert(SavedEvent)
        .values(user_id=user_id, event_id=event_id, saved_at=context.now)
        .on_conflict_do_nothing()
    )


async def unsave_event(context: Context, user_id: UUID, event_id: UUID) -> None:
    await context.session.execute(delete(SavedEvent).filter_by(user_id=user_id, event_id=event_id))

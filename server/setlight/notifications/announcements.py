"""The handlers of the tasks that `triggers` stores. They decide who is told what."""

from uuid import UUID

from sqlalchemy import exists, select

from setlight.accounts.models import User
from setlight.brands.models import Brand
from setlight.claims.models import Claim, ClaimState
from setlight.clips.models import Clip, ClipStatus
from setlight.core.context import Context
from setlight.djs.models import Dj
from setlight.events.models import Event, EventStatus, LineupSlot
from setlight.moderation.models import Block
from setlight.moderation.visibility import is_dj_public, is_event_listed, is_slot_confirmed
from setlight.notifications.changes import EventChange, SlotChange
from setlight.notifications.delivery import deliver_notification, send_invalidation
from setlight.notifications.fan_out import Audience, enqueue_batch, find_upcoming_event
from setlight.notifications.models import NotificationKind as Kind
from setlight.notifications.push_gateway import Topic
from setlight.notifications.wording import compose_content, describe_event, format_date

_EVENT_CHANGE_KINDS = {
    EventChange.CANCELLED: Kind.EVENT_CANCELLED,
    EventChange.REINSTATED: Kind.EVENT_REINSTATED,
    EventChange.MOVED: Kind.EVENT_MOVED,
    EventChange.SET_TIMES: Kind.SET_TIMES_CHANGED,
}
_SLOT_CHANGE_KINDS = {
    SlotChange.ADDED: Kind.SLOT_ADDED,
    SlotChange.CONFIRMED: Kind.SLOT_CONFIRMED,
    SlotChange.REJECTED: Kind.SLOT_REJECTED,
    SlotChange.REQUESTED: Kind.SLOT_REQUESTED,
    SlotChange.DECLINED: Kind.SLOT_DECLINED,
}
_CHANGES_BY_DJ = {SlotChange.REQUESTED, SlotChange.DECLINED}
_CLIP_KINDS = {ClipStatus.LIVE: Kind.CLIP_LIVE, ClipStatus.FAILED: Kind.CLIP_FAILED}


async def announce_event(context: Context, event_id: UUID) -> None:
    event = await find_upcoming_event(context, event_id)
    if event is None or event.status is not EventStatus.PUBLISHED:
        return
    djs = await context.session.scalars(
        select(Dj).where(
            Dj.id.in_(
                select(LineupSlot.dj_id).where(LineupSlot.event_id == event.id, is_slot_confirmed())
            ),
            Dj.follower_count > 0,
            is_dj_public(),
        )
    )
    for dj in djs.all():
        await _announce_to_followers(context, event, dj)
    brand = await context.session.get(Brand, event.brand_id) if event.brand_id else None
    if brand is not None and brand.removed_at is None:
        await _announce_to_followers(context, event, brand)


async def announce_event_change(
    context: Context, event_id: UUID, change: EventChange, change_id: UUID
) -> None:
    event = await find_upcoming_event(context, event_id)
    if event is None:
        return
    content = compose_content(
        _EVENT_CHANGE_KINDS[change],
        f"event_change:{change_id}",
        describe_event(event) | {"state": "cancelled"},
        event_id=event.id,
    )
    enqueue_batch(context, Audience.SAVERS, event.id, content)
    enqueue_batch(context, Audience.LINEUP, event.id, content)


async def announce_slot_change(
    context: Context, event_id: UUID, dj_id: UUID, change: SlotChange
) -> None:
    event = await find_upcoming_event(context, event_id)
    dj = await context.session.get(Dj, dj_id)
    if event is None or dj is None or event.created_by == dj.claimed_by:
        return
    recipient_id, actor_id = dj.claimed_by, event.created_by
    if change in _CHANGES_BY_DJ:
        recipient_id, actor_id = actor_id, recipient_id
    # Being added to every date of a series is one cause; a request concerns one date.
    subject_id = (event.series_id if change is SlotChange.ADDED else None) or event.id
    content = compose_content(
        _SLOT_CHANGE_KINDS[change],
        f"slot_{change}:{subject_id}:{dj.id}",
        describe_event(event) | {"name": dj.name},
        event_id=event.id,
        dj_id=dj.id if change in _CHANGES_BY_DJ else None,
    )
    is_actor_blocked = exists().where(Block.user_id == User.id, Block.blocked_user_id == actor_id)
    await deliver_notification(context, content, User.id == recipient_id, ~is_actor_blocked)


async def announce_slot_changes(
    context: Context, event_id: UUID, dj_ids: list[UUID], change: SlotChange
) -> None:
    for dj_id in dj_ids:
        await announce_slot_change(context, event_id, dj_id, change)


async def announce_claim_decision(context: Context, claim_id: UUID) -> None:
    claim = await context.session.get(Claim, claim_id)
    if claim is None or claim.state is ClaimState.PENDING:
        return
    dj = await context.session.get_one(Dj, claim.dj_id)
    content = compose_content(
        Kind.CLAIM_APPROVED if claim.state is ClaimState.APPROVED else Kind.CLAIM_REJECTED,
        f"claim_{claim.state}:{claim.id}",
        {"name": dj.name, "state": claim.state},
        dj_id=dj.id,
        claim_id=claim.id,
    )
    await deliver_notification(context, content, User.id == claim.user_id)


async def announce_clip_result(context: Context, clip_id: UUID, change_id: UUID) -> None:
    clip = await context.session.get(Clip, clip_id)
    if clip is None or clip.status not in _CLIP_KINDS:
        return
    dj = await context.session.get_one(Dj, clip.dj_id)
    # A clip goes live once, but it can fail again after each retry.
    cause_id = clip.id if clip.status is ClipStatus.LIVE else change_id
    content = compose_content(
        _CLIP_KINDS[clip.status],
        f"clip_{clip.status}:{cause_id}",
        {"name": dj.name, "state": "couldn’t be posted", "reason": clip.failure_reason or ""},
        dj_id=dj.id,
    )
    await deliver_notification(context, content, User.id == dj.claimed_by)


async def announce_clip_moderation(context: Context, clip_id: UUID) -> None:
    owner_id = await context.session.scalar(
        select(Dj.claimed_by).join(Clip, Clip.dj_id == Dj.id).where(Clip.id == clip_id)
    )
    send_invalidation(context, owner_id, Topic.CLIPS)


async def announce_source_sync(context: Context, dj_id: UUID) -> None:
    owner_id = await context.session.scalar(select(Dj.claimed_by).where(Dj.id == dj_id))
    send_invalidation(context, owner_id, Topic.SOURCES)


async def _announce_to_followers(context: Context, event: Event, source: Dj | Brand) -> None:
    """Announce a series once, by the first of the dates on which `source` appears."""
    is_dj = isinstance(source, Dj)
    first_event, *later_events = await _list_series_events(context, event, source) or [event]
    if first_event.id != event.id:
        return
    dates = f"on {len(later_events) + 1} dates, from" if later_events else "on"
    content = compose_content(
        Kind.NEW_EVENT,
        f"new_event:{event.series_id or event.id}",
        {
            "name": source.name,
            "verb": "plays" if is_dj else "announced",
            "event": event.title,
            "dates": f"{dates} {format_date(event.night_date)}",
        },
        event_id=event.id,
        dj_id=source.id if is_dj else None,
        brand_id=None if is_dj else source.id,
    )
    audience = Audience.DJ_FOLLOWERS if is_dj else Audience.BRAND_FOLLOWERS
    enqueue_batch(context, audience, source.id, content)


async def _list_series_events(context: Context, event: Event, source: Dj | Brand) -> list[Event]:
    """Return the upcoming dates of the event's series that feature `source`, soonest first."""
    if event.series_id is None:
        return []
    features_source = (
        exists().where(
            LineupSlot.event_id == Event.id, is_slot_confirmed(), LineupSlot.dj_id == source.id
        )
        if isinstance(source, Dj)
        else Event.brand_id == source.id
    )
    events = await context.session.scalars(
        select(Event)
        .where(
            Event.created_by == event.created_by,
            Event.series_id == event.series_id,
            Event.city_id == event.city_id,
            Event.ends_at > context.now,
            is_event_listed(),
            features_source,
        )
        .order_by(Event.starts_at, Event.id)
    )
    return list(events)

"""What other domains call when users should learn of a change.

Each function only stores a task in the caller's transaction, so its cost does not depend on the
number of recipients. The rows passed in must have their ids. The task ignores drafts, removed
events and past events.
"""

from collections.abc import Collection
from uuid import UUID, uuid4

from setlight.claims.models import Claim
from setlight.clips.models import Clip
from setlight.core.context import Context
from setlight.events.models import Event, LineupSlot
from setlight.imports.models import LinkedSource
from setlight.notifications.changes import EventChange, SlotChange


def notify_event_published(context: Context, event: Event) -> None:
    """Tell the followers of the event's DJs and brand. Call it again after a lineup addition."""
    context.task_queue.enqueue("announce_event", event_id=event.id)


def notify_event_changed(context: Context, event: Event, change: EventChange) -> None:
    """Tell the users who saved `event`, and the DJs on its lineup."""
    context.task_queue.enqueue(
        "announce_event_change", event_id=event.id, change=change, change_id=uuid4()
    )


def notify_slot_changed(context: Context, slot: LineupSlot, change: SlotChange) -> None:
    """Tell the party that did not make the change: the DJ or the event's owner."""
    context.task_queue.enqueue(
        "announce_slot_change", event_id=slot.event_id, dj_id=slot.dj_id, change=change
    )


def notify_slots_changed(
    context: Context, event: Event, dj_ids: Collection[UUID], change: SlotChange
) -> None:
    """Like `notify_slot_changed`, with one task for any number of DJs."""
    context.task_queue.enqueue(
        "announce_slot_changes", event_id=event.id, dj_ids=sorted(dj_ids), change=change
    )


def notify_claim_decided(context: Context, claim: Claim) -> None:
    """Tell the claimant that `claim` was approved, rejected or revoked."""
    context.task_queue.enqueue("announce_claim_decision", claim_id=claim.id)


def notify_clip_processed(context: Context, clip: Clip) -> None:
    """Tell the DJ that `clip` is live or has failed."""
    context.task_queue.enqueue("announce_clip_result", clip_id=clip.id, change_id=uuid4())


def notify_clip_moderated(context: Context, clip_id: UUID) -> None:
    """Make the DJ's app refetch its clips after a removal or a restoration."""
    context.task_queue.enqueue("announce_clip_moderation", clip_id=clip_id)


def notify_source_synced(context: Context, source: LinkedSource) -> None:
    """Make the DJ's app refetch its linked sources. No notification is stored."""
    context.task_queue.enqueue("announce_source_sync", dj_id=source.dj_id)

"""The changes that other domains report through `triggers`."""

from enum import StrEnum


class EventChange(StrEnum):
    CANCELLED = "cancelled"
    REINSTATED = "reinstated"
    # The venue, the start or the end changed.
    MOVED = "moved"
    SET_TIMES = "set_times"


class SlotChange(StrEnum):
    # By the event's owner.
    ADDED = "added"
    CONFIRMED = "confirmed"
    REJECTED = "rejected"
    # By the DJ.
    REQUESTED = "requested"
    DECLINED = "declined"

from enum import StrEnum
from uuid import UUID

from setlight.core.schemas import Page
from setlight.djs.summary import DjSummary


class DjStatus(StrEnum):
    UNCLAIMED = "unclaimed"
    PENDING_CLAIM = "pending_claim"
    CLAIMED = "claimed"


class DjProfile(DjSummary):
    """`id` differs from the requested one when that page was merged into this one."""

    bio: str
    aliases: list[str]
    status: DjStatus
    is_owner: bool
    is_blocked: bool
    my_pending_claim_id: UUID | None
    upcoming_event_count: int


class DjSuggestions(Page[DjSummary]):
    # The number of DJs who play one of the requested genres; null without `genreIds`.
    total_count: int | None

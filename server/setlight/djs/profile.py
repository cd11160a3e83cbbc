"""A DJ's public page and the events on it."""

from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.orm import aliased

from setlight.claims.models import Claim, ClaimState
from setlight.core.context import Context
from setlight.core.json_queries import (
    NOW,
    USER_ID,
    RawJsonResponse,
    fetch_json_object,
    inline_text,
    serialize_json,
)
from setlight.core.pagination import fetch_json_page, paginate_by_time
from setlight.core.prepared_queries import PreparedQuery
from setlight.djs.lookup import CURRENT_DJ_ID
from setlight.djs.models import Dj
from setlight.djs.read_schemas import DjStatus
from setlight.djs.summary import build_dj_summary
from setlight.events.card import build_event_card
from setlight.events.models import Event, LineupSlot
from setlight.events.timeline import Period, decode_period_cursor
from setlight.moderation.visibility import (
    is_dj_public,
    is_event_public,
    is_not_blocked,
    is_slot_confirmed,
)

_other_slot = aliased(LineupSlot)

# These are scalar subqueries rather than joins, so that a page reads the DJ's slots in index order
# and stops at its limit, whatever the planner estimates.
_FIRST_SLOT_ID = (
    select(_other_slot.id)
    .where(
        _other_slot.event_id == LineupSlot.event_id,
        _other_slot.dj_id == LineupSlot.dj_id,
        is_slot_confirmed(_other_slot),
    )
    .order_by(_other_slot.id)
    .limit(1)
    .scalar_subquery()
)
_IS_EVENT_PUBLIC = (
    select(is_event_public()).where(Event.id == LineupSlot.event_id).scalar_subquery()
)
_EVENT_CARD = select(build_event_card()).where(Event.id == LineupSlot.event_id).scalar_subquery()

# A DJ may play two sets at one event, which is listed once.
_LISTED_SLOTS = select(LineupSlot).where(LineupSlot.id == _FIRST_SLOT_ID, _IS_EVENT_PUBLIC)
_IS_UPCOMING = LineupSlot.event_ends_at > NOW
_PUBLIC_DJ_ID = select(Dj.id).where(Dj.id == CURRENT_DJ_ID, is_dj_public()).scalar_subquery()

_SELECT_EVENTS = {
    period: PreparedQuery(
        paginate_by_time(
            _LISTED_SLOTS.where(LineupSlot.dj_id == _PUBLIC_DJ_ID, is_in_period),
            _EVENT_CARD,
            LineupSlot.event_ends_at,
            LineupSlot.event_id,
            descending=period is Period.PAST,
        )
    )
    for period, is_in_period in [(Period.UPCOMING, _IS_UPCOMING), (Period.PAST, ~_IS_UPCOMING)]
}

_PENDING_CLAIM_IDS = select(Claim.id).where(
    Claim.dj_id == Dj.id, Claim.state == inline_text(ClaimState.PENDING)
)
_PROFILE = build_dj_summary(
    bio=Dj.bio,
    aliases=Dj.aliases,
    status=case(
        (Dj.claimed_by.is_not(None), inline_text(DjStatus.CLAIMED)),
        (_PENDING_CLAIM_IDS.exists(), inline_text(DjStatus.PENDING_CLAIM)),
        else_=inline_text(DjStatus.UNCLAIMED),
    ),
    isOwner=func.coalesce(Dj.claimed_by == USER_ID, False),
    isBlocked=~is_not_blocked(Dj.claimed_by),
    myPendingClaimId=_PENDING_CLAIM_IDS.where(Claim.user_id == USER_ID).scalar_subquery(),
    upcomingEventCount=_LISTED_SLOTS.with_only_columns(func.count(), maintain_column_froms=True)
    .where(LineupSlot.dj_id == Dj.id, _IS_UPCOMING)
    .scalar_subquery(),
)
_SELECT_PROFILE = PreparedQuery(
    select(serialize_json(_PROFILE)).where(
        Dj.id == CURRENT_DJ_ID, is_dj_public() | (Dj.draft_owner_id == USER_ID)
    )
)


async def fetch_dj_profile(context: Context, user_id: UUID, dj_id: UUID) -> RawJsonResponse:
    return await fetch_json_object(context, _SELECT_PROFILE, "DJ", user_id=user_id, dj_id=dj_id)


async def fetch_dj_event_page(
    context: Context, dj_id: UUID, period: Period, cursor: str | None, limit: int
) -> RawJsonResponse:
    cursor_parameters = decode_period_cursor(context, period, cursor)
    return await fetch_json_page(
        context, _SELECT_EVENTS[period], limit, dj_id=dj_id, **cursor_parameters
    )

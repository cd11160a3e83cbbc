from uuid import UUID

from fastapi import APIRouter, Response

from setlight.accounts.authentication import CurrentUserId
from setlight.core.context import RequestContext
from setlight.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize, fetch_json_page
from setlight.core.rate_limits import RateLimit, enforce_rate_limit
from setlight.core.schemas import Page
from setlight.events.timeline import Period, decode_period_cursor
from setlight.lineups import requests
from setlight.lineups.matching import match_lineup_text
from setlight.lineups.queries import UPCOMING_DJ_SLOTS
from setlight.lineups.schemas import (
    DjSlot,
    LineupRequestCreate,
    LineupText,
    MatchedLineup,
    SlotDetail,
)

router = APIRouter(tags=["lineups"])

LINEUP_REQUEST_LIMIT = RateLimit("lineup requests", 60)
LINEUP_PARSE_LIMIT = RateLimit("pasted lineups", 300)


@router.post("/lineups/parse")
async def parse_lineup_text(
    context: RequestContext, user_id: CurrentUserId, body: LineupText
) -> MatchedLineup:
    await enforce_rate_limit(context, LINEUP_PARSE_LIMIT, user_id)
    return MatchedLineup(slots=await match_lineup_text(context, user_id, body.text))


@router.post("/lineup-requests", status_code=201)
async def create_lineup_request(
    context: RequestContext, user_id: CurrentUserId, body: LineupRequestCreate
) -> SlotDetail:
    await enforce_rate_limit(context, LINEUP_REQUEST_LIMIT, user_id)
    slot = await requests.request_slot(context, user_id, body.event_id, body.dj_id)
    return SlotDetail.model_validate(slot)


@router.post("/lineup-slots/{slot_id:uuid}/confirm")
async def confirm_lineup_slot(
    context: RequestContext, user_id: CurrentUserId, slot_id: UUID
) -> SlotDetail:
    return SlotDetail.model_validate(await requests.confirm_request(context, user_id, slot_id))


@router.post("/lineup-slots/{slot_id:uuid}/reject")
async def reject_lineup_slot(
    context: RequestContext, user_id: CurrentUserId, slot_id: UUID
) -> SlotDetail:
    return SlotDetail.model_validate(await requests.reject_request(context, user_id, slot_id))


@router.post("/lineup-slots/{slot_id:uuid}/decline", status_code=204)
async def decline_lineup_slot(
    context: RequestContext, user_id: CurrentUserId, slot_id: UUID
) -> None:
    await requests.decline_slot(context, user_id, slot_id)


@router.get("/djs/{dj_id:uuid}/lineup-slots", response_model=Page[DjSlot])
async def list_dj_lineup_slots(
    context: RequestContext,
    user_id: CurrentUserId,
    dj_id: UUID,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    """The upcoming slots of the caller's own page, in every state."""
    await requests.get_claimed_dj(context, user_id, dj_id)
    cursor_parameters = decode_period_cursor(context, Period.UPCOMING, cursor)
    return await fetch_json_page(
        context, UPCOMING_DJ_SLOTS, limit, dj_id=dj_id, **cursor_parameters
    )

from uuid import UUID

from fastapi import APIRouter, Response

from setlight.accounts.authentication import CurrentUserId
from setlight.claims import service
from setlight.claims.listing import fetch_own_claim, fetch_own_claim_page
from setlight.claims.schemas import ClaimCodeRequest, ClaimCreate, ClaimDetail, IssuedClaimCode
from setlight.core.context import RequestContext
from setlight.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from setlight.core.schemas import Page

router = APIRouter(tags=["claims"])


@router.post("/claims/code")
async def issue_claim_code(
    context: RequestContext, user_id: CurrentUserId, body: ClaimCodeRequest
) -> IssuedClaimCode:
    """The same user always gets the same code for a page."""
    return IssuedClaimCode(code=await service.issue_claim_code(context, user_id, body.dj_id))


@router.post("/claims", status_code=201, response_model=ClaimDetail)
async def create_claim(
    context: RequestContext, user_id: CurrentUserId, body: ClaimCreate
) -> Response:
    """Answers 409 `dj_claimed`, `dj_already_owned` or `claim_pending`."""
    claim = await service.submit_claim(context, user_id, body)
    response = await fetch_own_claim(context, user_id, claim.id)
    response.status_code = 201
    return response


@router.get("/claims", response_model=Page[ClaimDetail])
async def list_my_claims(
    context: RequestContext,
    user_id: CurrentUserId,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    """Newest first."""
    return await fetch_own_claim_page(context, user_id, cursor, limit)


@router.get("/claims/{claim_id:uuid}", response_model=ClaimDetail)
async def get_claim(context: RequestContext, user_id: CurrentUserId, claim_id: UUID) -> Response:
    return await fetch_own_claim(context, user_id, claim_id)


@router.delete("/claims/{claim_id:uuid}", status_code=204)
async def withdraw_claim(context: RequestContext, user_id: CurrentUserId, claim_id: UUID) -> None:
    await service.withdraw_claim(context, user_id, claim_id)

"""The claimant's side of a claim, and the retention of its evidence."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from setlight.claims.models import Claim, ClaimCode, ClaimMethod, ClaimState
from setlight.claims.schemas import ClaimCreate
from setlight.core.context import Context
from setlight.core.errors import ConflictError, InvalidFieldError, NotFoundError
from setlight.core.rate_limits import RateLimit, enforce_rate_limit
from setlight.core.retries import find_created_row
from setlight.djs.lookup import get_public_dj
from setlight.djs.models import Dj
from setlight.media.models import MediaKind
from setlight.media.service import delete_unused_media, get_own_media

CLAIM_LIMIT = RateLimit("claims", 10)
CODE_LIMIT = RateLimit("claim codes", 120)
EVIDENCE_RETENTION = timedelta(days=30)

# Without 0, O, 1, I and L, which are confused when typed from a screen.
_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


async def issue_claim_code(context: Context, user_id: UUID, dj_id: UUID) -> str:
    await enforce_rate_limit(context, CODE_LIMIT, user_id)
    dj = await _get_claimable_dj(context, user_id, dj_id)
    return await _get_or_create_code(context, user_id, dj.id)


async def submit_claim(context: Context, user_id: UUID, request: ClaimCreate) -> Claim:
    """Add a pending claim. A repeated `request.id` returns the first claim."""
    claims_of_user = select(Claim).where(Claim.user_id == user_id)
    repeated_claim = await find_created_row(context, Claim, request.id)
    if repeated_claim is not None and repeated_claim.user_id == user_id:
        return repeated_claim
    dj = await _get_claimable_dj(context, user_id, request.dj_id)
    if await context.session.scalar(
        claims_of_user.filter_by(dj_id=dj.id, state=ClaimState.PENDING)
    ):
        raise ConflictError("You already have a claim waiting on this page.", "claim_pending")
    claim = Claim(
        id=request.id,
        dj_id=dj.id,
        user_id=user_id,
        method=request.method,
        note=request.note,
        state=ClaimState.PENDING,
        created_at=context.now,
    )
    await _attach_proof(context, claim, request)
    await enforce_rate_limit(context, CLAIM_LIMIT, user_id)
    context.session.add(claim)
    await context.session.flush()
    return claim


async def withdraw_claim(context: Context, user_id: UUID, claim_id: UUID) -> None:
    claim = await context.session.scalar(
        select(Claim).filter_by(id=claim_id, user_id=user_id).with_for_update()
    )
    if claim is None:
        raise NotFoundError("claim")
    ensure_claim_pending(claim)
    await context.session.delete(claim)
    await delete_unused_media(context, [claim.evidence_media_id])


def ensure_claim_pending(claim: Claim) -> None:
    if claim.state is not ClaimState.PENDING:
        raise ConflictError(f"This claim has already been {claim.state}.", "claim_decided")


async def delete_expired_evidence(context: Context) -> None:
    claims = await context.session.scalars(
        select(Claim).where(
            Claim.evidence_media_id.is_not(None),
            Claim.decided_at <= context.now - EVIDENCE_RETENTION,
        )
    )
    media_ids = []
    for claim in claims:
        media_ids.append(claim.evidence_media_id)
        claim.evidence_media_id = None
    # A resubmitted claim can reference the same upload.
    await delete_unused_media(context, media_ids)


async def _get_claimable_dj(context: Context, user_id: UUID, dj_id: UUID) -> Dj:
    dj = await get_public_dj(context, dj_id)
    # Waits for a concurrent approval, which would otherwise leave the new claim pending.
    await context.session.refresh(dj, with_for_update={"read": True})
    if dj.claimed_by is not None:
        raise ConflictError("This page has already been claimed.", "dj_claimed")
    own_dj_name = await context.session.scalar(select(Dj.name).where(Dj.claimed_by == user_id))
    if own_dj_name is not None:
        raise ConflictError(
            f"You already have a DJ page: {own_dj_name}. If this one is yours too, "
            "flag it as a duplicate in DJ Studio.",
            "dj_already_owned",
        )
    return dj


async def _attach_proof(context: Context, claim: Claim, request: ClaimCreate) -> None:
    if request.method is ClaimMethod.CODE:
        if request.evidence_url is None:
            raise InvalidFieldError("evidenceUrl", "Add the link where you posted the code.")
        claim.evidence_url = request.evidence_url
        claim.code = await _get_or_create_code(context, claim.user_id, claim.dj_id)
        return
    if request.evidence_media_id is None:
        raise InvalidFieldError("evidenceMediaId", "Add a photo or screenshot.")
    await get_own_media(
        context, claim.user_id, request.evidence_media_id, MediaKind.EVIDENCE, "evidenceMediaId"
    )
    claim.evidence_media_id = request.evidence_media_id


async def _get_or_create_code(context: Context, user_id: UUID, dj_id: UUID) -> str:
    characters = "".join(secrets.choice(_CODE_ALPHABET) for _ in range(6))
    await context.session.execute(
        insert(ClaimCode)
        .values(user_id=user_id, dj_id=dj_id, code=f"SET-{characters[:4]}-{characters[4:]}")
        .on_conflict_do_nothing()
    )
    return (await context.session.get_one(ClaimCode, (user_id, dj_id))).code

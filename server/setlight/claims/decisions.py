"""A moderator's decisions on claims.

Rows are locked in the order account, DJ, claims, so that concurrent decisions do not deadlock.
"""

from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import or_, select

from setlight.accounts.models import Role, User
from setlight.accounts.service import grant_role
from setlight.claims.models import Claim, ClaimMethod, ClaimState
from setlight.claims.service import ensure_claim_pending
from setlight.claims.withheld_content import release_dj, restore_withheld_content
from setlight.core.context import Context
from setlight.core.errors import ConflictError, ForbiddenError, NotFoundError
from setlight.djs.lookup import CURRENT_DJ_ID
from setlight.djs.models import Dj
from setlight.moderation.action_log import record_dj_action
from setlight.moderation.blocks import delete_blocked_follows
from setlight.moderation.models import ActionKind
from setlight.notifications.triggers import notify_claim_decided

_PAGE_TAKEN_REASON = "Another claim on this page was approved."
_ACCOUNT_HAS_PAGE_REASON = "An account can have one DJ page, and you now have one."


async def approve_claim(context: Context, moderator_id: UUID, claim_id: UUID) -> None:
    """Give the page to the claimant, and reject the claims that this makes impossible."""
    session = context.session
    claim = await _get_decidable_claim(context, moderator_id, claim_id)
    claimant = await session.get(User, claim.user_id, with_for_update={"key_share": True})
    dj = await session.get(Dj, claim.dj_id, with_for_update={"key_share": True})
    pending_claims = await _lock_pending_claims(context, claim.dj_id, claim.user_id)
    if claimant is None or dj is None or claim not in pending_claims:
        raise ConflictError("This claim is no longer waiting for a decision.", "claim_decided")
    await _ensure_approvable(context, claimant, dj)

    dj.claimed_by = claimant.id
    await restore_withheld_content(context, dj)
    grant_role(claimant, Role.DJ)
    _decide_claim(context, claim, ClaimState.APPROVED)
    _reject_superseded_claims(context, dj, (item for item in pending_claims if item is not claim))
    await delete_blocked_follows(context, claimant.id)
    await record_dj_action(context, moderator_id, ActionKind.APPROVE_CLAIM, dj, claimant.id)


async def reject_claim(context: Context, moderator_id: UUID, claim_id: UUID, reason: str) -> None:
    claim = await _get_decidable_claim(context, moderator_id, claim_id, is_locked=True)
    _decide_claim(context, claim, ClaimState.REJECTED, reason)
    dj = await context.session.get_one(Dj, claim.dj_id)
    await record_dj_action(
        context, moderator_id, ActionKind.REJECT_CLAIM, dj, claim.user_id, reason
    )


async def revoke_claim(context: Context, moderator_id: UUID, dj_id: UUID, reason: str) -> None:
    """Revert the page to unclaimed and withhold its owner's content."""
    dj = await context.session.scalar(select(Dj).where(Dj.id == CURRENT_DJ_ID), {"dj_id": dj_id})
    if dj is None:
        raise NotFoundError("DJ")
    owner_id = dj.claimed_by
    if owner_id is None or not await _lock_ownership(context, owner_id, dj.id):
        raise ConflictError("This page is already unclaimed.")
    _ensure_other_claimant(moderator_id, owner_id)
    claim = await _get_or_create_approved_claim(context, owner_id, dj.id)
    _decide_claim(context, claim, ClaimState.REVOKED, reason)
    await release_dj(context, dj)
    await record_dj_action(context, moderator_id, ActionKind.REVOKE_CLAIM, dj, owner_id, reason)


async def reject_claims_on_owned_dj(context: Context, dj: Dj) -> None:
    if dj.claimed_by is not None:
        pending_claims = await _lock_pending_claims(context, dj.id, dj.claimed_by)
        _reject_superseded_claims(context, dj, pending_claims)


async def _lock_ownership(context: Context, owner_id: UUID, dj_id: UUID) -> bool:
    """Lock the account, then reload and lock the page. Return whether it still has that owner."""
    await context.session.get(User, owner_id, with_for_update={"key_share": True})
    dj = await context.session.get(Dj, dj_id, with_for_update=True, populate_existing=True)
    return dj is not None and dj.claimed_by == owner_id


async def _get_or_create_approved_claim(context: Context, owner_id: UUID, dj_id: UUID) -> Claim:
    """The creator of a page has no claim, and needs one to read the reason of a revocation."""
    values = {"dj_id": dj_id, "user_id": owner_id, "state": ClaimState.APPROVED}
    claim = await context.session.scalar(select(Claim).filter_by(**values))
    if claim is None:
        claim = Claim(id=uuid4(), method=ClaimMethod.CREATED, created_at=context.now, **values)
        context.session.add(claim)
    return claim


async def _get_decidable_claim(
    context: Context, moderator_id: UUID, claim_id: UUID, *, is_locked: bool = False
) -> Claim:
    claim = await context.session.get(Claim, claim_id, with_for_update=is_locked or None)
    if claim is None:
        raise NotFoundError("claim")
    _ensure_other_claimant(moderator_id, claim.user_id)
    ensure_claim_pending(claim)
    return claim


def _ensure_other_claimant(moderator_id: UUID, claimant_id: UUID) -> None:
    if moderator_id == claimant_id:
        raise ForbiddenError("Another moderator has to decide your own claim.")


async def _ensure_approvable(context: Context, claimant: User, dj: Dj) -> None:
    if dj.claimed_by is not None:
        raise ConflictError("This page has already been claimed.", "dj_claimed")
    if dj.removed_at is not None:
        raise ConflictError("This page was removed. Restore it first, or reject the claim.")
    if claimant.suspended_at is not None:
        raise ConflictError("This account is suspended. Reinstate it first, or reject the claim.")
    if name := await context.session.scalar(select(Dj.name).where(Dj.claimed_by == claimant.id)):
        raise ConflictError(f"This account already has a DJ page: {name}.", "dj_already_owned")


async def _lock_pending_claims(context: Context, dj_id: UUID, user_id: UUID) -> list[Claim]:
    """Return the pending claims that are on `dj_id` or by `user_id`."""
    claims = await context.session.scalars(
        select(Claim)
        .where(Claim.state == ClaimState.PENDING)
        .where(or_(Claim.dj_id == dj_id, Claim.user_id == user_id))
        .order_by(Claim.id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    return list(claims)


def _reject_superseded_claims(context: Context, dj: Dj, claims: Iterable[Claim]) -> None:
    for claim in claims:
        reason = _ACCOUNT_HAS_PAGE_REASON if claim.user_id == dj.claimed_by else _PAGE_TAKEN_REASON
        _decide_claim(context, claim, ClaimState.REJECTED, reason)


def _decide_claim(
    context: Context, claim: Claim, state: ClaimState, reason: str | None = None
) -> None:
    claim.state = state
    claim.decision_reason = reason
    # A revocation keeps the approval's time, from which the evidence's retention is counted.
    claim.decided_at = claim.decided_at or context.now
    notify_claim_decided(context, claim)

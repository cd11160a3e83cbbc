"""Deletion of an account and its data in one transaction.

Rows that reference the user are deleted or anonymized by their foreign keys. This module
removes what those keys do not reach: drafts, the content of the claimed DJ page, and files.
"""

from contextlib import suppress
from uuid import UUID

import structlog
from sqlalchemy import delete, select

from setlight.accounts import email_verification
from setlight.accounts.models import EmailVerification, User, VerificationPurpose
from setlight.claims.withheld_content import delete_withheld_content, release_dj
from setlight.core.apple import AppleRejectionError
from setlight.core.context import Context
from setlight.core.errors import ConflictError
from setlight.core.locks import acquire_lock
from setlight.djs.models import Dj
from setlight.events.models import Event, EventStatus, LineupSlot, SlotState
from setlight.lineups.requests import confirm_request
from setlight.media.models import Media
from setlight.media.service import delete_unused_media
from setlight.moderation.visibility import is_event_listed

REVOKE_APPLE_TOKEN = "revoke_apple_token"

logger = structlog.get_logger()


async def delete_account(context: Context, user: User) -> None:
    session = context.session
    # Concurrent deletions would lock the DJs and brands that they follow in different orders.
    await acquire_lock(context, "account deletion")
    # The lock blocks concurrent inserts that reference the user, which would escape deletion.
    if await session.get(User, user.id, with_for_update=True) is None:
        return  # A concurrent request has deleted the account.
    uploaded_media_ids = list(
        await session.scalars(select(Media.id).where(Media.owner_id == user.id))
    )

    if dj := await session.scalar(select(Dj).where(Dj.claimed_by == user.id).with_for_update()):
        await release_dj(context, dj)
    await delete_withheld_content(context, user.id)
    await session.execute(
        delete(Event).where(Event.created_by == user.id, Event.status == EventStatus.DRAFT)
    )
    await _confirm_lineup_requests(context, user.id)
    await session.execute(delete(EmailVerification).where(EmailVerification.email == user.email))
    if user.apple_refresh_token is not None:
        context.task_queue.enqueue(
            REVOKE_APPLE_TOKEN,
            refresh_token=user.apple_refresh_token,
            client_id=user.apple_client_id,
        )
    await session.delete(user)
    # The flyers of published events are still referenced, and therefore stay.
    await delete_unused_media(context, uploaded_media_ids)


async def _confirm_lineup_requests(context: Context, owner_id: UUID) -> None:
    """Nobody is left to answer them, and a request to an event without an owner is confirmed."""
    slot_ids = await context.session.scalars(
        select(LineupSlot.id)
        .join(Event, Event.id == LineupSlot.event_id)
        .where(Event.created_by == owner_id, is_event_listed())
        .where(LineupSlot.state == SlotState.REQUESTED)
    )
    for slot_id in slot_ids.all():
        # A full lineup must not prevent the deletion.
        with suppress(ConflictError):
            await confirm_request(context, owner_id, slot_id)


async def revoke_apple_token(context: Context, refresh_token: str, client_id: str) -> None:
    """An outage propagates, so that the task is retried. A rejection is final."""
    try:
        await context.dependencies.apple_client.revoke_refresh_token(refresh_token, client_id)
    except AppleRejectionError as error:
        logger.error("apple_revocation_rejected", error=str(error))


async def send_deletion_email(context: Context, email: str, client_address: str) -> None:
    token, _ = await email_verification.start_verification(
        context, email, VerificationPurpose.ACCOUNT_DELETION, client_address
    )
    await email_verification.send_verification_email(
        context,
        email,
        "Confirm that you want to delete your Setlight account",
        "account_deletion/email",
        confirmation_url=f"{context.settings.public_base_url}/delete-account/confirm?token={token}",
    )

"""Sign in with Apple. Accounts are keyed by the token's subject."""

from datetime import timedelta

import structlog
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from setlight.accounts.models import UsedAppleNonce, User
from setlight.accounts.schemas import AppleSignIn
from setlight.accounts.service import DEFAULT_DISPLAY_NAME, get_or_create_user, insert_user
from setlight.core.apple import AppleIdentity, AppleRejectionError, AppleUnavailableError
from setlight.core.context import Context
from setlight.core.errors import ApiError, ServiceUnavailableError
from setlight.core.tokens import hash_token

# Longer than the lifetime of an identity token.
NONCE_RETENTION = timedelta(days=2)

logger = structlog.get_logger()


class AppleSignInFailedError(ApiError):
    def __init__(self) -> None:
        super().__init__(400, "sign_in_failed", "Apple didn’t confirm it was you. Try again.")


async def authenticate_apple_credential(context: Context, credential: AppleSignIn) -> User:
    try:
        identity = await context.dependencies.apple_client.verify_identity_token(
            credential.identity_token, credential.nonce
        )
        refresh_token = await _fetch_refresh_token(context, credential, identity)
    except AppleRejectionError as error:
        logger.info("apple_identity_token_rejected", error=str(error))
        raise AppleSignInFailedError from error
    except AppleUnavailableError as error:
        logger.warning("apple_unavailable", error=str(error))
        raise ServiceUnavailableError("We can’t reach Apple. Try again, or use email.") from error

    await _consume_nonce(context, credential.nonce)
    user = await _get_or_create_apple_user(context, identity, credential.full_name)
    if refresh_token is not None:
        user.apple_refresh_token = refresh_token
        user.apple_client_id = identity.client_id
    return user


async def _fetch_refresh_token(
    context: Context, credential: AppleSignIn, identity: AppleIdentity
) -> str | None:
    """Only account deletion needs the refresh token, so a rejection does not stop the sign-in."""
    try:
        return await context.dependencies.apple_client.exchange_authorization_code(
            credential.authorization_code, identity.client_id
        )
    except AppleRejectionError as error:
        logger.error("apple_authorization_code_rejected", error=str(error))
        return None


async def _consume_nonce(context: Context, nonce: str) -> None:
    inserted_hash = await context.session.scalar(
        insert(UsedAppleNonce)
        .values(nonce_hash=hash_token(nonce), expires_at=context.now + NONCE_RETENTION)
        .on_conflict_do_nothing()
        .returning(UsedAppleNonce.nonce_hash)
    )
    if inserted_hash is None:
        raise AppleSignInFailedError


async def _get_or_create_apple_user(
    context: Context, identity: AppleIdentity, full_name: str | None
) -> User:
    select_user = select(User).where(User.apple_subject == identity.subject)
    if user := await context.session.scalar(select_user):
        return user
    if identity.verified_email is None:
        display_name = full_name or DEFAULT_DISPLAY_NAME
        await insert_user(context, display_name, apple_subject=identity.subject)
        return (await context.session.scalars(select_user)).one()
    user = await get_or_create_user(context, identity.verified_email.lower(), full_name)
    user.apple_subject = identity.subject
    return user

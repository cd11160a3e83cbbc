"""Single-use links and typed codes that prove control of an email address."""

import secrets
from datetime import timedelta

import structlog
from sqlalchemy import ColumnElement, delete, select

from setlight.accounts.models import EmailVerification, VerificationPurpose
from setlight.core.context import Context
from setlight.core.errors import ApiError, ServiceUnavailableError
from setlight.core.mail import MailDeliveryError, send_email
from setlight.core.rate_limits import RateLimit, enforce_rate_limit
from setlight.core.templates import render_email
from setlight.core.tokens import generate_token, hash_token

LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPT_COUNT = 5
EMAILS_PER_RECIPIENT = RateLimit("emails to one address", 10)
EMAILS_PER_CLIENT = RateLimit("emails from one network", 300)

logger = structlog.get_logger()


async def start_verification(
    context: Context, email: str, purpose: VerificationPurpose, client_address: str
) -> tuple[str, str]:
    """Commit a new verification and return its token and code.

    Earlier verifications stay valid, because emails can arrive out of order.
    """
    await enforce_rate_limit(context, EMAILS_PER_CLIENT, client_address)
    await enforce_rate_limit(context, EMAILS_PER_RECIPIENT, hash_token(email))
    token = generate_token()
    code = f"{secrets.randbelow(1_000_000):06d}"
    context.session.add(
        EmailVerification(
            email=email,
            purpose=purpose,
            token_hash=hash_token(token),
            code_hash=hash_token(code),
            expires_at=context.now + timedelta(minutes=LIFETIME_MINUTES),
        )
    )
    # The commit frees the database connection before the SMTP exchange.
    await context.commit()
    return token, code


async def send_verification_email(
    context: Context, email: str, subject: str, template_stem: str, **values: object
) -> None:
    """Send the `.txt` and `.html` templates of `template_stem`, or raise 503."""
    text, html = render_email(
        context.settings, template_stem, lifetime_minutes=LIFETIME_MINUTES, **values
    )
    try:
        await send_email(context.settings, email, subject, text, html)
    except MailDeliveryError as error:
        logger.error("verification_email_failed", error_type=type(error.__cause__).__name__)
        raise ServiceUnavailableError(
            "We couldn’t send the email. Check the address and try again."
        ) from error


async def find_token_email(
    context: Context, token: str, purpose: VerificationPurpose
) -> str | None:
    """Return the address of a valid `token` without consuming it."""
    return await context.session.scalar(
        select(EmailVerification.email).where(
            EmailVerification.token_hash == hash_token(token), _is_valid(context, purpose)
        )
    )


async def redeem_token(context: Context, token: str, purpose: VerificationPurpose) -> str | None:
    """Consume `token` and return its address, or None if it is not valid."""
    email = await find_token_email(context, token, purpose)
    if email is None:
        return None
    # Of two concurrent requests, only one deletes the row.
    deleted_hashes = await _delete_verifications(context, email, purpose)
    return email if hash_token(token) in deleted_hashes else None


async def redeem_code(
    context: Context, email: str, code: str, purpose: VerificationPurpose
) -> None:
    """Consume `code`, or raise 400. A wrong code counts against every open verification."""
    locked_rows = await context.session.scalars(
        select(EmailVerification)
        .where(EmailVerification.email == email, _is_valid(context, purpose))
        .order_by(EmailVerification.id)
        .with_for_update()
    )
    verifications = locked_rows.all()
    if any(secrets.compare_digest(row.code_hash, hash_token(code)) for row in verifications):
        await _delete_verifications(context, email, purpose)
        return

    for verification in verifications:
        verification.failed_attempt_count += 1
    # The error below rolls back whatever is not committed.
    await context.commit()
    if any(row.failed_attempt_count < MAX_FAILED_ATTEMPT_COUNT for row in verifications):
        message = "That code isn’t right. Check the email and try again."
        raise ApiError(400, "wrong_code", message, field_errors={"code": message})
    raise ApiError(400, "code_expired", "This code no longer works. Ask for a new email.")


def _is_valid(context: Context, purpose: VerificationPurpose) -> ColumnElement[bool]:
    return (
        (EmailVerification.purpose == purpose)
        & (EmailVerification.expires_at > context.now)
        & (EmailVerification.failed_attempt_count < MAX_FAILED_ATTEMPT_COUNT)
    )


async def _delete_verifications(
    context: Context, email: str, purpose: VerificationPurpose
) -> set[str]:
    """Return the token hashes of the deleted rows."""
    return set(
        await context.session.scalars(
            delete(EmailVerification)
            .where(EmailVerification.email == email, EmailVerification.purpose == purpose)
            .returning(EmailVerification.token_hash)
        )
    )

"""Sign-in with an emailed link or code. The account is created on first use."""

from setlight.accounts import email_verification
from setlight.accounts.models import User, VerificationPurpose
from setlight.accounts.service import get_or_create_user
from setlight.core.context import Context
from setlight.core.errors import ApiError


async def send_sign_in_email(context: Context, email: str, client_address: str) -> None:
    token, code = await email_verification.start_verification(
        context, email, VerificationPurpose.SIGN_IN, client_address
    )
    await email_verification.send_verification_email(
        context,
        email,
        f"{code} is your Setlight sign-in code",
        "accounts/sign_in_email",
        sign_in_url=f"{context.settings.public_base_url}/sign-in?token={token}",
        code=code,
    )


async def authenticate_link(context: Context, token: str) -> User:
    email = await email_verification.redeem_token(context, token, VerificationPurpose.SIGN_IN)
    if email is None:
        raise ApiError(400, "link_expired", "Link expired")
    return await get_or_create_user(context, email)


async def authenticate_code(context: Context, email: str, code: str) -> User:
    await email_verification.redeem_code(context, email, code, VerificationPurpose.SIGN_IN)
    return await get_or_create_user(context, email)

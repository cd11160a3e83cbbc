from typing import Annotated

from fastapi import APIRouter, Depends, Response
from fastapi.responses import HTMLResponse

from setlight.accounts import apple_sign_in, email_sign_in, email_verification, service, sessions
from setlight.accounts.authentication import BearerToken, ClientAddress, CurrentUser, CurrentUserId
from setlight.accounts.me import build_me, fetch_me
from setlight.accounts.models import User, VerificationPurpose
from setlight.accounts.schemas import (
    AppleSignIn,
    CodeSignIn,
    LinkSignIn,
    Me,
    MeUpdate,
    SessionCreated,
    SignInEmailRequest,
)
from setlight.core.context import Context, RequestContext
from setlight.core.errors import ForbiddenError
from setlight.core.rate_limits import RateLimit, enforce_rate_limit
from setlight.core.templates import render_page

ATTEMPTS_PER_CLIENT = RateLimit("sign-in attempts from one network", 600)

router = APIRouter(tags=["accounts"])


async def limit_sign_in_attempts(context: RequestContext, client_address: ClientAddress) -> Context:
    await enforce_rate_limit(context, ATTEMPTS_PER_CLIENT, client_address)
    return context


SignInContext = Annotated[Context, Depends(limit_sign_in_attempts)]


@router.post("/auth/email", status_code=204)
async def request_sign_in_email(
    context: RequestContext, client_address: ClientAddress, body: SignInEmailRequest
) -> None:
    """Email a link and a code. The response is the same whether or not the account exists."""
    await email_sign_in.send_sign_in_email(context, body.email, client_address)


@router.post("/auth/link")
async def sign_in_with_link(context: SignInContext, body: LinkSignIn) -> SessionCreated:
    user = await email_sign_in.authenticate_link(context, body.token)
    return await _start_session(context, user)


@router.post("/auth/code")
async def sign_in_with_code(context: SignInContext, body: CodeSignIn) -> SessionCreated:
    user = await email_sign_in.authenticate_code(context, body.email, body.code)
    return await _start_session(context, user)


@router.post("/auth/apple")
async def sign_in_with_apple(context: SignInContext, body: AppleSignIn) -> SessionCreated:
    user = await apple_sign_in.authenticate_apple_credential(context, body)
    return await _start_session(context, user)


@router.delete("/auth/session", status_code=204)
async def sign_out(context: RequestContext, token: BearerToken) -> None:
    await sessions.revoke_session(context, token)


@router.get("/me", response_model=Me)
async def get_me(context: RequestContext, user_id: CurrentUserId) -> Response:
    return await fetch_me(context, user_id)


@router.patch("/me")
async def update_me(context: RequestContext, user: CurrentUser, body: MeUpdate) -> Me:
    await service.update_user(context, user, body)
    return await build_me(context, user)


@router.api_route("/sign-in", methods=["GET", "HEAD"], include_in_schema=False)
async def show_sign_in_page(context: RequestContext, token: str = "") -> HTMLResponse:
    """Mail scanners open this page, so it must not consume `token`."""
    email = await email_verification.find_token_email(context, token, VerificationPurpose.SIGN_IN)
    return render_page(
        context.settings,
        "accounts/sign_in_page.html",
        app_url=f"setlight://sign-in?token={token}" if email else None,
        lifetime_minutes=email_verification.LIFETIME_MINUTES,
    )


async def _start_session(context: Context, user: User) -> SessionCreated:
    if user.suspended_at is not None:
        raise ForbiddenError(
            f"This account is suspended. To appeal, write to {context.settings.support_email}.",
            "account_suspended",
        )
    token = sessions.create_session(context, user)
    return SessionCreated(token=token, user=await build_me(context, user))

"""Deletion from the app, and from a web page that confirms the address by email."""

from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from setlight.account_deletion import service
from setlight.accounts import email_verification
from setlight.accounts.authentication import ClientAddress, CurrentUser
from setlight.accounts.models import VerificationPurpose
from setlight.accounts.schemas import normalize_email
from setlight.accounts.service import find_user_by_email
from setlight.core.context import Context, RequestContext
from setlight.core.errors import ApiError
from setlight.core.schemas import ApiModel
from setlight.core.templates import render_page

PURPOSE = VerificationPurpose.ACCOUNT_DELETION

FormText = Annotated[str, Form()]

router = APIRouter(tags=["accountDeletion"])


class AccountDeleted(ApiModel):
    # True when the server holds no Apple token to revoke, so the user must do it in Settings.
    needs_manual_apple_revocation: bool


@router.delete("/me")
async def delete_me(context: RequestContext, user: CurrentUser) -> AccountDeleted:
    needs_manual_revocation = user.apple_subject is not None and user.apple_refresh_token is None
    await service.delete_account(context, user)
    return AccountDeleted(needs_manual_apple_revocation=needs_manual_revocation)


@router.get("/delete-account", include_in_schema=False)
async def show_deletion_page(context: RequestContext) -> HTMLResponse:
    return _render_request_page(context)


@router.post("/delete-account", include_in_schema=False)
async def request_deletion_email(
    context: RequestContext, client_address: ClientAddress, email: FormText = ""
) -> HTMLResponse:
    """The response is the same whether or not the account exists."""
    try:
        normalized_email = normalize_email(email)
    except ValueError as error:
        return _render_request_page(context, 422, email, str(error))
    try:
        await service.send_deletion_email(context, normalized_email, client_address)
    except ApiError as error:
        return _render_request_page(context, error.status_code, email, error.message)
    return _render_result_page(context, "email_sent", normalized_email)


@router.api_route("/delete-account/confirm", methods=["GET", "HEAD"], include_in_schema=False)
async def show_confirmation_page(context: RequestContext, token: str = "") -> HTMLResponse:
    """Mail scanners open this page, so only its form deletes the account."""
    email = await email_verification.find_token_email(context, token, PURPOSE)
    if email is None:
        return _render_result_page(context, "link_expired")
    if await find_user_by_email(context, email) is None:
        return _render_result_page(context, "no_account", email)
    return render_page(
        context.settings, "account_deletion/confirmation_page.html", email=email, token=token
    )


@router.post("/delete-account/confirm", include_in_schema=False)
async def confirm_deletion(context: RequestContext, token: FormText = "") -> HTMLResponse:
    email = await email_verification.redeem_token(context, token, PURPOSE)
    if email is None:
        return _render_result_page(context, "link_expired")
    user = await find_user_by_email(context, email)
    if user is None:
        return _render_result_page(context, "no_account", email)
    await service.delete_account(context, user)
    return _render_result_page(context, "deleted")


def _render_request_page(
    context: Context, status_code: int = 200, email: str = "", error: str | None = None
) -> HTMLResponse:
    template_name = "account_deletion/request_page.html"
    return render_page(context.settings, template_name, status_code, email=email, error=error)


def _render_result_page(context: Context, result: str, email: str = "") -> HTMLResponse:
    template_name = "account_deletion/result_page.html"
    return render_page(context.settings, template_name, result=result, email=email)

import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from setlight.accounts.email_verification import EMAILS_PER_RECIPIENT
from setlight.accounts.models import EmailVerification

EMAIL = "lena.kraus@example.com"


@pytest.fixture
def request_email(anonymous_client):
    return lambda email=EMAIL: anonymous_client.post("/auth/email", json={"email": email})


@pytest.fixture
def redeem_link(anonymous_client):
    return lambda token: anonymous_client.post("/auth/link", json={"token": token})


@pytest.fixture
def redeem_code(anonymous_client):
    def post_code(code, email=EMAIL):
        return anonymous_client.post("/auth/code", json={"email": email, "code": code})

    return post_code


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_link_creates_an_account_that_needs_onboarding(
    request_email, redeem_link, mailbox, create_client
):
    await request_email()

    session = (await redeem_link(mailbox.get_last_token())).json()

    me = (await create_client(session["token"]).get("/me")).json()
    assert me == session["user"]
    assert (me["email"], me["displayName"], me["isOnboarded"]) == (EMAIL, "Lena Kraus", False)


async def test_code_signs_in_to_the_existing_account(request_email, redeem_code, mailbox, factory):
    user = await factory.create_user(email=EMAIL)
    await request_email()

    response = await redeem_code(mailbox.get_last_code())

    assert response.json()["user"]["id"] == str(user.id)


async def test_address_ignores_case_and_surrounding_spaces(request_email, redeem_code, mailbox):
    await request_email("  Lena.Kraus@Example.COM ")

    response = await redeem_code(mailbox.get_last_code(), "LENA.KRAUS@example.com")

    assert response.json()["user"]["email"] == EMAIL


async def test_response_does_not_reveal_whether_the_account_exists(request_email, user):
    known, unknown = await request_email(user.email), await request_email()

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_link_survives_a_mail_scanner_and_works_once(
    request_email, redeem_link, mailbox, anonymous_client
):
    await request_email()
    for method in ("HEAD", "GET", "GET"):
        assert (await anonymous_client.request(method, mailbox.get_last_url())).status_code == 200

    first, second = [await redeem_link(mailbox.get_last_token()) for _ in range(2)]

    assert first.status_code == 200
    assert second.json() == {"code": "link_expired", "message": "Link expired"}


async def test_concurrent_redemptions_create_one_session(request_email, redeem_link, mailbox):
    await request_email()

    responses = await asyncio.gather(*(redeem_link(mailbox.get_last_token()) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


async def test_landing_page_links_to_the_app(request_email, mailbox, anonymous_client):
    await request_email()

    page = await anonymous_client.get(mailbox.get_last_url())

    assert f'href="setlight://sign-in?token={mailbox.get_last_token()}"' in page.text


async def test_landing_page_of_an_unknown_token_says_link_expired(anonymous_client):
    page = await anonymous_client.get("/sign-in", params={"token": "<b>"})

    assert "Link expired" in page.text
    assert "<b>" not in page.text


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(899, 200), (900, 400)])
async def test_link_expires_after_15_minutes(
    request_email, redeem_link, mailbox, clock, elapsed_seconds, expected_status
):
    await request_email()
    clock.current_time += timedelta(seconds=elapsed_seconds)

    assert (await redeem_link(mailbox.get_last_token())).status_code == expected_status


async def test_code_consumes_the_link(request_email, redeem_code, redeem_link, mailbox):
    await request_email()
    await redeem_code(mailbox.get_last_code())

    assert (await redeem_link(mailbox.get_last_token())).json()["code"] == "link_expired"


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
async def test_five_wrong_codes_void_the_code(
    request_email, redeem_code, mailbox, wrong_count, expected_status
):
    await request_email()
    code = mailbox.get_last_code()
    await asyncio.gather(*(redeem_code(get_wrong_code(code)) for _ in range(wrong_count)))

    assert (await redeem_code(code)).status_code == expected_status


async def test_code_works_only_for_its_own_address(request_email, redeem_code, mailbox):
    await request_email()

    assert (await redeem_code(mailbox.get_last_code(), "other@example.com")).status_code == 400


async def test_earlier_email_still_works_after_a_resend(request_email, redeem_code, mailbox):
    await request_email()
    first_code = mailbox.get_last_code()
    await request_email()

    assert (await redeem_code(first_code)).status_code == 200


async def test_token_is_stored_hashed(request_email, mailbox, context):
    await request_email()

    stored_hash = await context.session.scalar(select(EmailVerification.token_hash))

    assert mailbox.get_last_token() not in stored_hash


async def test_emails_to_one_address_are_rate_limited(request_email, mailbox):
    for _ in range(EMAILS_PER_RECIPIENT.max_per_hour):
        await request_email()

    assert (await request_email()).status_code == 429
    assert len(mailbox.messages) == EMAILS_PER_RECIPIENT.max_per_hour


@pytest.mark.parametrize("email", ["", "lena", "a@example.com\nBcc: b@example.com"])
async def test_malformed_address_is_refused_on_its_field(request_email, mailbox, email):
    response = await request_email(email)

    assert list(response.json()["fieldErrors"]) == ["email"]
    assert mailbox.messages == []


async def test_internationalized_domain_receives_the_email(request_email, mailbox):
    response = await request_email("lena@münchen.example.com")

    assert response.status_code == 204
    assert mailbox.messages[0]["To"] == "lena@xn--mnchen-3ya.example.com"


async def test_smtp_failure_is_reported(request_email, mailbox):
    mailbox.reply = "451 Temporary failure"

    assert (await request_email()).status_code == 503


async def test_suspended_account_cannot_sign_in(request_email, redeem_link, mailbox, factory):
    await factory.create_user(email=EMAIL, suspended_at=factory.now)
    await request_email()

    response = await redeem_link(mailbox.get_last_token())

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")

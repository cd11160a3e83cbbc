from unittest.mock import AsyncMock
from uuid import uuid4

import pytest

from setlight.core.apple import AppleIdentity, AppleRejectionError, AppleUnavailableError

EMAIL = "alex@example.com"


@pytest.fixture
def sign_in_with_apple(anonymous_client):
    def post_credential(**overrides):
        credential = {
            "identityToken": f"preview:{EMAIL}",
            "authorizationCode": "code-1",
            "nonce": uuid4().hex,
        }
        return anonymous_client.post("/auth/apple", json=credential | overrides)

    return post_credential


@pytest.fixture
def apple_client(dependencies):
    return dependencies.apple_client


async def test_first_sign_in_creates_an_account_with_the_name(sign_in_with_apple):
    user = (await sign_in_with_apple(fullName="Alex Morgan")).json()["user"]

    assert (user["email"], user["displayName"]) == (EMAIL, "Alex Morgan")


async def test_account_is_found_by_subject_after_the_email_changes(sign_in_with_apple, factory):
    user = await factory.create_user(apple_subject=f"subject:{EMAIL}", email="old@example.com")

    assert (await sign_in_with_apple()).json()["user"]["id"] == str(user.id)


async def test_verified_email_links_to_the_existing_account(sign_in_with_apple, factory):
    user = await factory.create_user(email=EMAIL)

    assert (await sign_in_with_apple()).json()["user"]["id"] == str(user.id)


async def test_identity_without_a_verified_email_gets_its_own_account(
    sign_in_with_apple, apple_client, factory
):
    await factory.create_user(email=EMAIL)
    identity = AppleIdentity("001.abc", "app.setlight", verified_email=None)
    apple_client.verify_identity_token = AsyncMock(return_value=identity)

    assert (await sign_in_with_apple()).json()["user"]["email"] is None


async def test_invalid_token_is_refused(sign_in_with_apple):
    response = await sign_in_with_apple(identityToken="invalid")

    assert (response.status_code, response.json()["code"]) == (400, "sign_in_failed")


async def test_nonce_is_accepted_once(sign_in_with_apple):
    responses = [await sign_in_with_apple(nonce="same") for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 400]


async def test_apple_outage_is_a_503(sign_in_with_apple, apple_client):
    apple_client.verify_identity_token = AsyncMock(side_effect=AppleUnavailableError)

    assert (await sign_in_with_apple()).status_code == 503


async def test_deletion_revokes_the_refresh_token(
    sign_in_with_apple, create_client, apple_client, run_pending_tasks
):
    token = (await sign_in_with_apple()).json()["token"]

    await create_client(token).delete("/me")
    await run_pending_tasks()

    assert apple_client.revoked_refresh_tokens == ["refresh:code-1"]


async def test_deletion_without_a_refresh_token_asks_for_manual_revocation(
    sign_in_with_apple, create_client, apple_client
):
    apple_client.exchange_authorization_code = AsyncMock(side_effect=AppleRejectionError)
    token = (await sign_in_with_apple()).json()["token"]

    response = await create_client(token).delete("/me")

    assert response.json() == {"needsManualAppleRevocation": True}

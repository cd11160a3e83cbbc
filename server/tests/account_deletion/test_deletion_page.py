import pytest


@pytest.fixture
def request_deletion(anonymous_client):
    return lambda email: anonymous_client.post("/delete-account", data={"email": email})


@pytest.fixture
def confirm_deletion(anonymous_client):
    return lambda token: anonymous_client.post("/delete-account/confirm", data={"token": token})


async def test_emailed_link_deletes_the_account_after_confirmation(
    request_deletion, confirm_deletion, mailbox, user, factory
):
    await request_deletion(user.email)

    page = await confirm_deletion(mailbox.get_last_token())

    assert "Your account is deleted" in page.text
    assert await factory.reload_row(user) is None


async def test_opening_the_link_deletes_nothing(
    request_deletion, anonymous_client, mailbox, user, factory
):
    await request_deletion(user.email)

    page = await anonymous_client.get(mailbox.get_last_url())

    assert "Delete this account?" in page.text
    assert await factory.reload_row(user) is not None


async def test_response_does_not_reveal_whether_the_account_exists(request_deletion, user):
    known_page = await request_deletion(user.email)
    unknown_page = await request_deletion("nobody@example.com")

    assert known_page.text.replace(user.email, "nobody@example.com") == unknown_page.text


async def test_sign_in_link_cannot_delete(anonymous_client, confirm_deletion, mailbox, user):
    await anonymous_client.post("/auth/email", json={"email": user.email})

    assert "Link expired" in (await confirm_deletion(mailbox.get_last_token())).text


async def test_deletion_link_cannot_sign_in(request_deletion, anonymous_client, mailbox, user):
    await request_deletion(user.email)

    response = await anonymous_client.post("/auth/link", json={"token": mailbox.get_last_token()})

    assert response.json()["code"] == "link_expired"


async def test_malformed_address_is_shown_again_as_text(request_deletion):
    page = await request_deletion('"><b>')

    assert page.status_code == 422
    assert 'value="&#34;&gt;&lt;b&gt;"' in page.text

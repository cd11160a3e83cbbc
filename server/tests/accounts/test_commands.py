import asyncio

import pytest
from typer.testing import CliRunner

from setlight.cli import app as cli


@pytest.fixture
def grant_moderator(settings):
    # The command starts its own event loop, so it runs in another thread.
    return lambda email: asyncio.to_thread(
        CliRunner().invoke,
        cli,
        ["grant-moderator", email],
        env={"DATABASE_URL": settings.database_url},
    )


async def test_grant_moderator_adds_the_role(grant_moderator, user, client):
    await grant_moderator(user.email.upper())

    assert (await client.get("/me")).json()["roles"] == ["fan", "moderator"]


async def test_grant_moderator_fails_for_an_unknown_address(grant_moderator):
    result = await grant_moderator("nobody@example.com")

    assert result.exit_code == 2
    assert "No account has the email" in result.output

import asyncio

import typer

from setlight.accounts.models import Role
from setlight.accounts.schemas import normalize_email
from setlight.accounts.service import find_user_by_email, grant_role
from setlight.command_context import open_command_context

app = typer.Typer()


@app.command()
def grant_moderator(email: str) -> None:
    """Give the moderator role to the account of EMAIL, which must have signed in before."""
    try:
        normalized_email = normalize_email(email)
    except ValueError:
        raise typer.BadParameter(f"{email!r} is not an email address") from None
    asyncio.run(_grant_moderator(normalized_email))
    typer.echo(f"{normalized_email} is a moderator.")


async def _grant_moderator(email: str) -> None:
    async with open_command_context() as context:
        user = await find_user_by_email(context, email)
        if user is None:
            raise typer.BadParameter(f"No account has the email {email!r}")
        grant_role(user, Role.MODERATOR)

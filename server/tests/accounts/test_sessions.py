from datetime import timedelta

from sqlalchemy import func, select

from setlight.accounts.models import UserSession
from setlight.accounts.sessions import SESSION_LIFETIME
from setlight.accounts.tasks import delete_expired_credentials


async def test_sign_out_revokes_only_its_own_session(client, user, sign_in):
    other_client = await sign_in(user)

    await client.delete("/auth/session")

    assert (await client.get("/me")).status_code == 401
    assert (await other_client.get("/me")).status_code == 200


async def test_session_expires(client, clock):
    clock.current_time += SESSION_LIFETIME

    assert (await client.get("/me")).status_code == 401


async def test_suspension_ends_existing_sessions(client, user, factory):
    await factory.update_row(user, suspended_at=factory.now)

    assert (await client.get("/me")).status_code == 401


async def test_clean_up_deletes_only_expired_sessions(context, factory, user):
    for token_hash, offset in (("expired", timedelta(0)), ("valid", timedelta(seconds=1))):
        await factory.insert_row(
            UserSession(token_hash=token_hash, user_id=user.id, expires_at=context.now + offset)
        )

    await delete_expired_credentials(context)

    assert await context.session.scalar(select(func.array_agg(UserSession.token_hash))) == ["valid"]

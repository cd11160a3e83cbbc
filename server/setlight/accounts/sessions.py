"""Sessions: random bearer tokens that are stored hashed, expire and can be revoked."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select

from setlight.accounts.models import User, UserSession
from setlight.core.context import Context
from setlight.core.json_queries import NOW, fetch_rows
from setlight.core.prepared_queries import PreparedQuery
from setlight.core.tokens import generate_token, hash_token

SESSION_LIFETIME = timedelta(days=180)

_SELECT_SESSION_USER_ID = PreparedQuery(
    select(User.id)
    .join(UserSession, UserSession.user_id == User.id)
    .where(
        UserSession.token_hash == bindparam("token_hash"),
        UserSession.expires_at > NOW,
        User.suspended_at.is_(None),
    )
)


def create_session(context: Context, user: User) -> str:
    """Return the bearer token of a new session."""
    token = generate_token()
    expires_at = context.now + SESSION_LIFETIME
    context.session.add(
        UserSession(token_hash=hash_token(token), user_id=user.id, expires_at=expires_at)
    )
    return token


async def find_session_user_id(context: Context, token: str) -> UUID | None:
    rows = await fetch_rows(context, _SELECT_SESSION_USER_ID, token_hash=hash_token(token))
    return rows[0]["id"] if rows else None


async def revoke_session(context: Context, token: str) -> None:
    await context.session.execute(
        delete(UserSession).where(UserSession.token_hash == hash_token(token))
    )

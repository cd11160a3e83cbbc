"""Expiring addresses at which a moderator views files, including those of removed content.

Image and video players send no bearer token, so an address is signed instead. The key is the
stored hash of the moderator's session token: ending the session also ends its addresses.
"""

import hmac
from datetime import datetime, timedelta
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy import select

from setlight.accounts.models import Role, User, UserSession
from setlight.core.context import Context
from setlight.core.schemas import ApiModel
from setlight.core.tokens import hash_token
from setlight.media.urls import MediaVariant

MAX_LIFETIME = timedelta(hours=2)


class MediaSignature(ApiModel):
    """The query of a signed address. `expires_at` is a Unix time."""

    moderator_id: UUID
    expires_at: int
    digest: str


def sign_media_path(
    now: datetime, moderator_id: UUID, session_token: str, media_id: UUID, variant: MediaVariant
) -> str:
    # The address stays the same within an hour, so that a refetch does not restart a video.
    start_of_hour = now.replace(minute=0, second=0, microsecond=0)
    expires_at = int((start_of_hour + MAX_LIFETIME).timestamp())
    digest = _calculate_digest(hash_token(session_token), media_id, expires_at)
    signature = MediaSignature(moderator_id=moderator_id, expires_at=expires_at, digest=digest)
    return f"/moderation/media/{media_id}/{variant}?{urlencode(signature.model_dump())}"


async def is_signature_valid(context: Context, media_id: UUID, signature: MediaSignature) -> bool:
    if signature.expires_at <= context.now.timestamp():
        return False
    token_hashes = await context.session.scalars(
        select(UserSession.token_hash)
        .join(User)
        .where(
            User.id == signature.moderator_id,
            User.roles.contains([Role.MODERATOR]),
            UserSession.expires_at > context.now,
        )
    )
    return any(
        hmac.compare_digest(
            _calculate_digest(token_hash, media_id, signature.expires_at).encode(),
            signature.digest.encode(),
        )
        for token_hash in token_hashes
    )


def _calculate_digest(token_hash: str, media_id: UUID, expires_at: int) -> str:
    return hmac.digest(token_hash.encode(), f"{media_id}:{expires_at}".encode(), "sha256").hex()

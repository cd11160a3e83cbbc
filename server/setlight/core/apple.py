"""Interface to Sign in with Apple."""

from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class AppleIdentity:
    """The claims of a verified identity token."""

    subject: str
    client_id: str
    verified_email: str | None


class AppleRejectionError(Exception):
    """An identity token, authorization code or refresh token is invalid."""


class AppleUnavailableError(Exception):
    """Apple's server timed out or returned a server error; a retry may succeed."""


class AppleClient(Protocol):
    """Each method raises `AppleRejectionError` or `AppleUnavailableError` on failure."""

    async def verify_identity_token(self, identity_token: str, nonce: str) -> AppleIdentity:
        """Verify `identity_token`, whose nonce claim must be the SHA-256 of `nonce`."""

    async def exchange_authorization_code(self, authorization_code: str, client_id: str) -> str:
        """Return the refresh token for `authorization_code`."""

    async def revoke_refresh_token(self, refresh_token: str, client_id: str) -> None:
        """Revoke the user's authorization of the app."""

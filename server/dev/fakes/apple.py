"""Fake Sign in with Apple for the preview and the tests."""

from setlight.core.apple import AppleIdentity, AppleRejectionError

IDENTITY_TOKEN_PREFIX = "preview:"
CLIENT_ID = "app.setlight"


class FakeAppleClient:
    """Accepts the identity token `preview:EMAIL` and records revoked refresh tokens."""

    def __init__(self) -> None:
        self.revoked_refresh_tokens: list[str] = []

    async def verify_identity_token(self, identity_token: str, nonce: str) -> AppleIdentity:
        if not identity_token.startswith(IDENTITY_TOKEN_PREFIX):
            raise AppleRejectionError(f"identity_token must start with {IDENTITY_TOKEN_PREFIX!r}")
        email = identity_token.removeprefix(IDENTITY_TOKEN_PREFIX)
        return AppleIdentity(subject=f"subject:{email}", client_id=CLIENT_ID, verified_email=email)

    async def exchange_authorization_code(self, authorization_code: str, client_id: str) -> str:
        return f"refresh:{authorization_code}"

    async def revoke_refresh_token(self, refresh_token: str, client_id: str) -> None:
        self.revoked_refresh_tokens.append(refresh_token)

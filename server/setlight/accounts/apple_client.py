"""`AppleClient` implementation that calls Apple's REST API."""

import asyncio
import hashlib
from datetime import UTC, datetime, timedelta
from typing import Any

import httpx2
import jwt

from setlight.core.apple import AppleIdentity, AppleRejectionError, AppleUnavailableError
from setlight.core.settings import Settings

APPLE_ISSUER = "https://appleid.apple.com"
REQUEST_TIMEOUT_SECONDS = 5
CLOCK_SKEW_LEEWAY = timedelta(minutes=1)
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class HttpAppleClient:
    def __init__(self, settings: Settings, base_url: str = APPLE_ISSUER) -> None:
        self._settings = settings
        self._base_url = base_url
        self._key_client = jwt.PyJWKClient(f"{base_url}/auth/keys", timeout=REQUEST_TIMEOUT_SECONDS)

    async def verify_identity_token(self, identity_token: str, nonce: str) -> AppleIdentity:
        # PyJWKClient fetches the key set with blocking I/O.
        claims = await asyncio.to_thread(self._decode_identity_token, identity_token)
        if claims["nonce"] != hashlib.sha256(nonce.encode()).hexdigest():
            raise AppleRejectionError("The nonce claim is not the SHA-256 of the request's nonce")
        # Apple encodes email_verified as a boolean or as a string.
        is_email_verified = claims.get("email_verified") in (True, "true")
        return AppleIdentity(
            subject=claims["sub"],
            client_id=claims["aud"],
            verified_email=claims.get("email") if is_email_verified else None,
        )

    async def exchange_authorization_code(self, authorization_code: str, client_id: str) -> str:
        form = {"grant_type": "authorization_code", "code": authorization_code}
        response = await self._post_form("/auth/token", form, client_id)
        return str(response.json()["refresh_token"])

    async def revoke_refresh_token(self, refresh_token: str, client_id: str) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        await self._post_form("/auth/revoke", form, client_id)

    def _decode_identity_token(self, identity_token: str) -> dict[str, Any]:
        try:
            return jwt.decode(
                identity_token,
                self._key_client.get_signing_key_from_jwt(identity_token),
                algorithms=["RS256"],
                audience=self._settings.apple_client_ids,
                issuer=APPLE_ISSUER,
                leeway=CLOCK_SKEW_LEEWAY,
                options={"require": ["sub", "aud", "exp", "nonce"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            raise AppleUnavailableError(f"GET /auth/keys failed: {error}") from error
        except jwt.PyJWTError as error:
            raise AppleRejectionError(f"Invalid identity token: {error}") from error

    async def _post_form(self, path: str, form: dict[str, str], client_id: str) -> httpx2.Response:
        credentials = {"client_id": client_id, "client_secret": self._sign_client_secret(client_id)}
        try:
            async with httpx2.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS) as client:
                response = await client.post(self._base_url + path, data=form | credentials)
        except httpx2.TransportError as error:
            raise AppleUnavailableError(f"POST {path} failed: {error!r}") from error
        if response.status_code == httpx2.codes.BAD_REQUEST:
            raise AppleRejectionError(f"POST {path} returned 400: {response.text}")
        if not response.is_success:
            raise AppleUnavailableError(f"POST {path} returned {response.status_code}")
        return response

    def _sign_client_secret(self, client_id: str) -> str:
        settings = self._settings
        if not (settings.apple_team_id and settings.apple_key_id and settings.apple_private_key):
            raise AppleRejectionError("APPLE_TEAM_ID, APPLE_KEY_ID or APPLE_PRIVATE_KEY is not set")
        issued_at = datetime.now(UTC)
        claims = {
            "iss": settings.apple_team_id,
            "sub": client_id,
            "aud": APPLE_ISSUER,
            "iat": issued_at,
            "exp": issued_at + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(
            claims,
            jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256"),
            algorithm="ES256",
            headers={"kid": settings.apple_key_id},
        )

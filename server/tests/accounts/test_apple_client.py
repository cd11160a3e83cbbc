"""Tests of `HttpAppleClient` against a loopback server, with generated keys."""

import hashlib
import json
import threading
import time
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qsl

import jwt
import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from pydantic import SecretStr

from setlight.accounts.apple_client import APPLE_ISSUER, HttpAppleClient
from setlight.core.apple import AppleIdentity, AppleRejectionError, AppleUnavailableError

CLIENT_ID = "app.setlight"
NONCE = "raw-nonce"
SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
DEVELOPER_KEY = ec.generate_private_key(ec.SECP256R1())


class AppleRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        key = jwt.algorithms.RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
        self.send_json({"keys": [key | {"kid": "key-1", "alg": "RS256", "use": "sig"}]})

    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        self.server.posted_forms[self.path] = dict(parse_qsl(body))
        self.send_json({"refresh_token": "refresh-1"})

    def send_json(self, body):
        self.send_response(self.server.status_code)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


@pytest.fixture
def apple_server():
    with HTTPServer(("127.0.0.1", 0), AppleRequestHandler) as server:
        server.status_code = 200
        server.posted_forms = {}
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


@pytest.fixture
def http_apple_client(apple_server, settings):
    private_key = DEVELOPER_KEY.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    apple_settings = {
        "apple_client_ids": [CLIENT_ID],
        "apple_team_id": "TEAM1",
        "apple_key_id": "DEVELOPER1",
        "apple_private_key": SecretStr(private_key.decode()),
    }
    base_url = f"http://127.0.0.1:{apple_server.server_port}"
    return HttpAppleClient(settings.model_copy(update=apple_settings), base_url)


def sign_identity_token(key=SIGNING_KEY, key_id="key-1", algorithm="RS256", **overrides):
    claims = {
        "iss": APPLE_ISSUER,
        "aud": CLIENT_ID,
        "sub": "001.abc",
        "exp": time.time() + 600,
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
        "email": "lena@example.com",
        "email_verified": True,
    }
    signing_key = key and jwt.Key.load(key, algorithm)
    return jwt.encode(claims | overrides, signing_key, algorithm, headers={"kid": key_id})


async def test_valid_token_gives_the_identity(http_apple_client):
    identity = await http_apple_client.verify_identity_token(sign_identity_token(), NONCE)

    assert identity == AppleIdentity("001.abc", CLIENT_ID, "lena@example.com")


@pytest.mark.parametrize(
    ("claim", "expected_email"), [("true", "lena@example.com"), ("false", None), (False, None)]
)
async def test_email_is_returned_only_when_verified(http_apple_client, claim, expected_email):
    token = sign_identity_token(email_verified=claim)

    identity = await http_apple_client.verify_identity_token(token, NONCE)

    assert identity.verified_email == expected_email


@pytest.mark.parametrize(
    "overrides",
    [
        {"aud": "com.example.other"},
        {"iss": "https://example.com"},
        {"exp": 1},
        {"nonce": NONCE},
        {"nonce": None},
        {"key_id": "unknown"},
        {"key": rsa.generate_private_key(public_exponent=65537, key_size=2048)},
        {"key": None, "algorithm": "none"},
    ],
    ids=["audience", "issuer", "expired", "raw nonce", "no nonce", "key id", "key", "unsigned"],
)
async def test_invalid_token_is_rejected(http_apple_client, overrides):
    with pytest.raises(AppleRejectionError):
        await http_apple_client.verify_identity_token(sign_identity_token(**overrides), NONCE)


async def test_key_set_outage_is_not_a_rejection(http_apple_client, apple_server):
    apple_server.status_code = 503

    with pytest.raises(AppleUnavailableError):
        await http_apple_client.verify_identity_token(sign_identity_token(), NONCE)


async def test_authorization_code_is_exchanged_for_a_refresh_token(http_apple_client, apple_server):
    refresh_token = await http_apple_client.exchange_authorization_code("code-1", CLIENT_ID)

    assert refresh_token == "refresh-1"
    assert apple_server.posted_forms["/auth/token"]["code"] == "code-1"


async def test_revocation_is_signed_with_the_developer_key(http_apple_client, apple_server):
    await http_apple_client.revoke_refresh_token("refresh-1", CLIENT_ID)

    form = apple_server.posted_forms["/auth/revoke"]
    public_key = jwt.Key.load(DEVELOPER_KEY.public_key(), "ES256")
    claims = jwt.decode(form["client_secret"], public_key, ["ES256"], audience=APPLE_ISSUER)
    assert (form["token"], claims["iss"], claims["sub"]) == ("refresh-1", "TEAM1", CLIENT_ID)


@pytest.mark.parametrize(
    ("status_code", "expected_error"), [(400, AppleRejectionError), (500, AppleUnavailableError)]
)
async def test_failed_exchange_tells_rejection_from_outage(
    http_apple_client, apple_server, status_code, expected_error
):
    apple_server.status_code = status_code

    with pytest.raises(expected_error):
        await http_apple_client.exchange_authorization_code("code-1", CLIENT_ID)

"""Sign-in emails through an SMTP server that requires TLS and a password."""

import ssl
import subprocess
from contextlib import AsyncExitStack

import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from tests.mailbox import Mailbox, serve_smtp

USERNAME = "setlight"
PASSWORD = "correct horse"


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A PEM file with a self-signed certificate for 127.0.0.1 and its key."""
    path = tmp_path_factory.mktemp("smtp") / "server.pem"
    command = "openssl req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:P-256 -subj /CN=smtp"
    options = ["-addext", "subjectAltName=IP:127.0.0.1", "-keyout", path, "-out", path]
    subprocess.run([*command.split(), *options], check=True, capture_output=True)
    return path


def check_credentials(server, session, envelope, mechanism, credentials):
    is_valid = (credentials.login.decode(), credentials.password.decode()) == (USERNAME, PASSWORD)
    return AuthResult(success=is_valid, handled=False)


@pytest.fixture
async def start_secure_server(settings, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(certificate_path)
    options_by_security = {
        "starttls": {"tls_context": tls_context, "require_starttls": True},
        # aiosmtpd recognizes only STARTTLS as encryption.
        "tls": {"ssl": tls_context, "auth_require_tls": False},
    }
    async with AsyncExitStack() as stack:

        async def start_server(security):
            mailbox = Mailbox()
            options = options_by_security[security] | {"authenticator": check_credentials}
            await stack.enter_async_context(serve_smtp(mailbox, **options))
            settings.smtp_port, settings.smtp_security = mailbox.port, security
            settings.smtp_username, settings.smtp_password = USERNAME, SecretStr(PASSWORD)
            return mailbox

        yield start_server


def request_email(client):
    return client.post("/auth/email", json={"email": "lena@example.com"})


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_email_is_delivered(anonymous_client, start_secure_server, security):
    mailbox = await start_secure_server(security)

    await request_email(anonymous_client)

    assert [message["To"] for message in mailbox.messages] == ["lena@example.com"]


async def test_wrong_password_is_reported(anonymous_client, start_secure_server, settings):
    mailbox = await start_secure_server("starttls")
    settings.smtp_password = SecretStr("wrong")

    response = await request_email(anonymous_client)

    assert (response.status_code, mailbox.messages) == (503, [])


async def test_untrusted_certificate_is_refused(anonymous_client, start_secure_server, monkeypatch):
    mailbox = await start_secure_server("starttls")
    monkeypatch.delenv("SSL_CERT_FILE")

    response = await request_email(anonymous_client)

    assert (response.status_code, mailbox.messages) == (503, [])

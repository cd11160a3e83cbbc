"""Email delivery over SMTP."""

import asyncio
from collections.abc import Mapping
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, parseaddr
from urllib.parse import urlsplit
from uuid import UUID, uuid4

import aiosmtplib

from setlight.core.settings import Settings

# Below the app's 15 s sign-in timeout. aiosmtplib's own timeout applies per socket operation.
DELIVERY_TIMEOUT_SECONDS = 10

# The default limit of 78 characters turns a long List-Unsubscribe URL into encoded words,
# which mail clients do not parse. 998 is the limit of RFC 5322.
HEADER_POLICY = SMTP.clone(max_line_length=998)


class MailDeliveryError(Exception):
    """The SMTP server was unreachable, timed out or refused the message."""


async def send_email(
    settings: Settings,
    to: str,
    subject: str,
    text: str,
    html: str,
    headers: Mapping[str, str] | None = None,
    message_id: UUID | None = None,
) -> None:
    """Send one multipart message to `to`, or raise `MailDeliveryError`.

    A task passes the same `message_id` in every attempt, so that a mailbox can discard a repeat.
    """
    message = EmailMessage()
    message.set_content(text, cte="quoted-printable")
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    message["From"] = settings.smtp_sender
    message["To"] = to
    # A subject can contain users' text, and a header value cannot contain a line break.
    message["Subject"] = " ".join(subject.split())
    message["Date"] = formatdate(usegmt=True)
    host_name = urlsplit(settings.public_base_url).hostname
    message["Message-ID"] = f"<{message_id or uuid4()}@{host_name}>"
    for name, value in (headers or {}).items():
        message[name] = value

    password = settings.smtp_password
    try:
        async with asyncio.timeout(DELIVERY_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                message.as_bytes(policy=HEADER_POLICY),
                sender=parseaddr(settings.smtp_sender)[1],
                recipients=[to],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        raise MailDeliveryError(
            f"Delivery through {settings.smtp_host}:{settings.smtp_port} failed: {error!r}"
        ) from error

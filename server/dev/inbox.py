"""An SMTP server that keeps the received messages in memory."""

from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage
from itertools import count

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.settings import INBOX_HOST
from setlight.core.schemas import ApiModel

_MAX_EMAIL_COUNT = 200
_STARTUP_TIMEOUT_SECONDS = 30


class ReceivedEmail(ApiModel):
    id: int
    recipient: str
    subject: str
    text: str
    html: str


class Inbox:
    def __init__(self) -> None:
        self._emails: deque[ReceivedEmail] = deque(maxlen=_MAX_EMAIL_COUNT)
        self._ids = count(1)

    def list_emails(self) -> list[ReceivedEmail]:
        """Newest first."""
        return list(self._emails)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        email = ReceivedEmail(
            id=next(self._ids),
            recipient=envelope.rcpt_tos[0],
            subject=str(message["Subject"]),
            text=_read_part(message, "plain"),
            html=_read_part(message, "html"),
        )
        self._emails.appendleft(email)
        return "250 OK"

    @contextmanager
    def serve_smtp(self, port: int) -> Iterator[None]:
        controller = Controller(
            self, hostname=INBOX_HOST, port=port, ready_timeout=_STARTUP_TIMEOUT_SECONDS
        )
        controller.start()
        try:
            yield
        finally:
            controller.stop()


def _read_part(message: EmailMessage, subtype: str) -> str:
    part = message.get_body(preferencelist=[subtype])
    return part.get_content() if part else ""

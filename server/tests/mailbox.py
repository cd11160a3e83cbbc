"""The tests' SMTP server, whose handler keeps each message whole."""

import asyncio
import re
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP

SMTP_HOST = "127.0.0.1"


class Mailbox:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"
        self.port = None

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.original_content, policy=policy.default))
        return self.reply

    def get_last_text(self):
        return self.messages[-1].get_body(["plain"]).get_content()

    def get_last_url(self):
        return re.search(r"https://\S+", self.get_last_text())[0]

    def get_last_token(self):
        return self.get_last_url().partition("token=")[2]

    def get_last_code(self):
        return re.search(r"app: (\d{6})", self.get_last_text())[1]


@asynccontextmanager
async def serve_smtp(mailbox, *, ssl=None, **smtp_options):
    """Deliver to `mailbox` on a free loopback port, which becomes `mailbox.port`."""
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(mailbox, hostname="localhost", **smtp_options), SMTP_HOST, 0, ssl=ssl
    )
    mailbox.port = server.sockets[0].getsockname()[1]
    try:
        yield mailbox
    finally:
        server.close()

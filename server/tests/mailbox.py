"""The handler of the tests' SMTP server, which keeps each message whole."""

import re
from email import message_from_bytes, policy


class Mailbox:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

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

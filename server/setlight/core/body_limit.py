"""Limits request bodies while they are read, and answers in the API's error format."""

from dataclasses import dataclass

from fastapi import Request
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from setlight.core.errors import PayloadTooLargeError

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE

_SCOPE_KEY = "setlight.body_limit"


@dataclass(frozen=True)
class BodyLimit:
    max_bytes: int
    message: str


_DEFAULT_LIMIT = BodyLimit(256 * KILOBYTE, "That’s too much to send at once. The limit is 256 KB.")


def set_body_limit(request: Request, limit: BodyLimit) -> None:
    """Replace the default limit of `request`. Call it before the body is read."""
    request.scope[_SCOPE_KEY] = limit


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            limit: BodyLimit = scope.get(_SCOPE_KEY, _DEFAULT_LIMIT)
            if byte_count > limit.max_bytes:
                raise PayloadTooLargeError(limit.message)

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)

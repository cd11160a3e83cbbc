"""The WebSocket that delivers push messages to a running app.

The app sends `{token, installationId}`. The server answers `{"type": "ready"}`, then sends each
`PushMessage`, and `{"type": "heartbeat"}` when it has been silent for `HEARTBEAT_SECONDS`.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import asyncpg
from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import Field, ValidationError
from redis.exceptions import RedisError

from setlight.accounts.sessions import find_session_user_id
from setlight.core.context import open_context
from setlight.core.resources import Resources
from setlight.core.schemas import ApiModel
from setlight.notifications.socket_hub import MessageQueue, SocketHub

HANDSHAKE_TIMEOUT_SECONDS = 10
HEARTBEAT_SECONDS = 25
UNAUTHORIZED_CLOSE_CODE = 4401


class SocketHandshake(ApiModel):
    token: str = Field(max_length=200)
    installation_id: str = Field(min_length=1, max_length=200)


@asynccontextmanager
async def _run_socket_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.socket_hub = SocketHub(app.state.resources)
    task = asyncio.create_task(app.state.socket_hub.run())
    yield
    task.cancel()
    await asyncio.wait([task])


router = APIRouter(lifespan=_run_socket_hub)


@router.websocket("/socket")
async def serve_socket(websocket: WebSocket) -> None:
    resources: Resources = websocket.app.state.resources
    hub: SocketHub = websocket.app.state.socket_hub
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        handshake = await _receive_handshake(websocket)
        user_id = await _authenticate_token(resources, handshake.token)
        with hub.subscribe(user_id, handshake.installation_id) as queue:
            await _register_installation(resources, user_id, handshake.installation_id)
            await websocket.send_json({"type": "ready"})
            await _relay_messages(websocket, resources, handshake.token, queue)


async def _receive_handshake(websocket: WebSocket) -> SocketHandshake:
    try:
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
            frame = await websocket.receive()
        if frame["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return SocketHandshake.model_validate_json(frame.get("text") or "")
    except (TimeoutError, ValidationError):
        raise WebSocketException(
            status.WS_1008_POLICY_VIOLATION,
            "Expected {token, installationId} first.",
        ) from None


async def _authenticate_token(resources: Resources, token: str) -> UUID:
    """Borrows a database connection for one query; an open socket holds none."""
    try:
        async with open_context(resources, autocommit=True) as context:
            user_id = await find_session_user_id(context, token)
    except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError):
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from None
    if user_id is None:
        raise WebSocketException(UNAUTHORIZED_CLOSE_CODE, "The session is not valid.")
    return user_id


async def _register_installation(resources: Resources, user_id: UUID, token: str) -> None:
    try:
        await resources.dependencies.push_gateway.register(user_id, token)
    except RedisError:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from None


async def _relay_messages(
    websocket: WebSocket, resources: Resources, token: str, queue: MessageQueue
) -> None:
    """Return when the app disconnects or sends anything more."""
    next_frame = asyncio.create_task(websocket.receive())
    next_frame.add_done_callback(lambda _: queue.put_nowait(None))
    try:
        while (text := await _wait_for_text(queue)) is not None:
            # Checked before each send, so that a revoked session receives nothing.
            await _authenticate_token(resources, token)
            if next_frame.done():
                return
            await websocket.send_text(text)
        if not next_frame.done():
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
    finally:
        next_frame.cancel()


async def _wait_for_text(queue: MessageQueue) -> str | None:
    try:
        async with asyncio.timeout(HEARTBEAT_SECONDS):
            message = await queue.get()
    except TimeoutError:
        return '{"type": "heartbeat"}'
    return message.model_dump_json() if message else None

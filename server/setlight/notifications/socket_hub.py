"""Forwards push messages from one Redis subscription to this process's WebSockets."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import structlog
from redis.exceptions import RedisError

from setlight.core.resources import Resources
from setlight.notifications.push_gateway import PushEnvelope, PushMessage, get_push_channel

_RECONNECT_DELAY_SECONDS = 1
_PING_INTERVAL_SECONDS = 30

# None means that messages may have been missed, so the app must reconnect and refetch.
MessageQueue = asyncio.Queue[PushMessage | None]

logger = structlog.get_logger()


class SocketHub:
    def __init__(self, resources: Resources) -> None:
        self._resources = resources
        # For each user, the queue of each open socket with its installation's token.
        self._queues: dict[UUID, dict[MessageQueue, str]] = {}

    @contextmanager
    def subscribe(self, user_id: UUID, token: str) -> Iterator[MessageQueue]:
        queue = MessageQueue()
        user_queues = self._queues.setdefault(user_id, {})
        user_queues[queue] = token
        try:
            yield queue
        finally:
            del user_queues[queue]
            if not user_queues:
                del self._queues[user_id]

    async def run(self) -> None:
        """Forward messages until cancelled, subscribing again after each Redis failure."""
        while True:
            try:
                await self._forward_messages()
            except RedisError as error:
                logger.warning("push_subscription_failed", error=str(error))
                await asyncio.sleep(_RECONNECT_DELAY_SECONDS)

    async def _forward_messages(self) -> None:
        async with self._resources.redis.pubsub() as subscription:
            await subscription.subscribe(get_push_channel(self._resources.settings))
            while True:
                event = await subscription.get_message(timeout=_PING_INTERVAL_SECONDS)
                if event is None:
                    # A write is what reveals a dropped connection.
                    await subscription.ping()
                elif event["type"] == "message":
                    self._dispatch_envelope(PushEnvelope.model_validate_json(event["data"]))
                elif event["type"] == "subscribe":
                    self._reset_sockets()

    def _dispatch_envelope(self, envelope: PushEnvelope) -> None:
        for queue, token in self._queues.get(envelope.user_id, {}).items():
            if token in envelope.tokens:
                queue.put_nowait(envelope.message)

    def _reset_sockets(self) -> None:
        for user_queues in self._queues.values():
            for queue in user_queues:
                queue.put_nowait(None)

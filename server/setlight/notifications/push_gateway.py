"""The interface through which messages reach phones, and its implementation over Redis."""

import asyncio
from collections.abc import Mapping
from datetime import timedelta
from enum import StrEnum
from typing import Literal, Protocol
from uuid import UUID

from redis import Redis

from setlight.core.schemas import ApiModel
from setlight.core.settings import Settings

_MAX_INSTALLATIONS_PER_USER = 10
# The app registers again each time that it connects.
_REGISTRATION_LIFETIME = timedelta(days=7)
_REDIS_TIMEOUT_SECONDS = 1


class Topic(StrEnum):
    """Names the data that the app must refetch."""

    CLAIMS = "claims"
    CLIPS = "clips"
    EVENTS = "events"
    INBOX = "inbox"
    LINEUPS = "lineups"
    SOURCES = "sources"


class PushNotification(ApiModel):
    id: UUID
    kind: str
    title: str
    body: str
    event_id: UUID | None
    claim_id: UUID | None


class PushMessage(ApiModel):
    """Without `notification`, the app refetches `topic` and displays nothing."""

    type: Literal["update"] = "update"
    topic: Topic
    notification: PushNotification | None = None


class PushGateway(Protocol):
    async def register(self, user_id: UUID, token: str) -> None:
        """Record that the installation identified by `token` receives the user's messages."""

    async def send(self, user_id: UUID, message: PushMessage) -> None:
        """Deliver `message` to the user's installations, at most once each."""

    async def send_batch(self, messages_by_user_id: Mapping[UUID, PushMessage]) -> None:
        """Like `send` for each entry, with a constant number of network round trips."""


class PushEnvelope(ApiModel):
    """What `RedisPushGateway` publishes to the API processes."""

    user_id: UUID
    tokens: list[str]
    message: PushMessage


def get_push_channel(settings: Settings) -> str:
    return f"{settings.redis_prefix}push"


class RedisPushGateway:
    """Publishes to every API process, which forwards to the WebSockets that it holds.

    The client is synchronous and runs in threads, because an asynchronous client belongs to one
    event loop and the worker starts a new loop for each task.
    """

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._redis = Redis.from_url(
            settings.redis_url,
            decode_responses=True,
            socket_timeout=_REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=_REDIS_TIMEOUT_SECONDS,
        )

    async def register(self, user_id: UUID, token: str) -> None:
        key = self._get_installations_key(user_id)
        pipeline = self._redis.pipeline()
        pipeline.lrem(key, 0, token)
        pipeline.lpush(key, token)
        pipeline.ltrim(key, 0, _MAX_INSTALLATIONS_PER_USER - 1)
        pipeline.expire(key, _REGISTRATION_LIFETIME)
        await asyncio.to_thread(pipeline.execute)

    async def send(self, user_id: UUID, message: PushMessage) -> None:
        await self.send_batch({user_id: message})

    async def send_batch(self, messages_by_user_id: Mapping[UUID, PushMessage]) -> None:
        await asyncio.to_thread(self._publish_messages, messages_by_user_id)

    def _publish_messages(self, messages_by_user_id: Mapping[UUID, PushMessage]) -> None:
        pipeline = self._redis.pipeline(transaction=False)
        for user_id in messages_by_user_id:
            pipeline.lrange(self._get_installations_key(user_id), 0, -1)
        token_lists = pipeline.execute()
        for (user_id, message), tokens in zip(
            messages_by_user_id.items(), token_lists, strict=True
        ):
            if tokens:
                envelope = PushEnvelope(user_id=user_id, tokens=tokens, message=message)
                pipeline.publish(get_push_channel(self._settings), envelope.model_dump_json())
        pipeline.execute()

    def _get_installations_key(self, user_id: UUID) -> str:
        return f"{self._settings.redis_prefix}installations:{user_id}"

"""A push gateway that records its calls."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from uuid import UUID

from setlight.notifications.push_gateway import PushGateway, PushMessage


@dataclass
class RecordingPushGateway:
    """Each call is also passed to `delegate`, so that the running app still receives it."""

    delegate: PushGateway
    registrations: list[tuple[UUID, str]] = field(default_factory=list)
    messages: list[tuple[UUID, PushMessage]] = field(default_factory=list)

    async def register(self, user_id: UUID, token: str) -> None:
        self.registrations.append((user_id, token))
        await self.delegate.register(user_id, token)

    async def send(self, user_id: UUID, message: PushMessage) -> None:
        self.messages.append((user_id, message))
        await self.delegate.send(user_id, message)

    async def send_batch(self, messages_by_user_id: Mapping[UUID, PushMessage]) -> None:
        self.messages.extend(messages_by_user_id.items())
        await self.delegate.send_batch(messages_by_user_id)

    def get_messages(self, user_id: UUID) -> list[PushMessage]:
        return [message for recipient_id, message in self.messages if recipient_id == user_id]

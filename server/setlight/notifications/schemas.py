from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import ConfigDict

from setlight.core.schemas import ApiModel
from setlight.notifications.models import NotificationKind


class TextStyle(StrEnum):
    PLAIN = "plain"
    STRONG = "strong"
    DANGER = "danger"


class TextSegment(ApiModel):
    model_config = ConfigDict(str_strip_whitespace=False)

    text: str
    style: TextStyle


class NotificationEvent(ApiModel):
    id: UUID
    title: str
    night_date: date
    flyer_thumb_url: str | None


class NotificationActor(ApiModel):
    id: UUID
    name: str
    image_url: str | None


class InboxItem(ApiModel):
    id: UUID
    kind: NotificationKind
    segments: list[TextSegment]
    created_at: datetime
    is_read: bool
    event: NotificationEvent | None
    dj: NotificationActor | None
    brand: NotificationActor | None
    claim_id: UUID | None


class UnreadCount(ApiModel):
    """`count` stops at 100."""

    count: int


class NotificationSettings(ApiModel):
    new_events: bool = True
    saved_event_changes: bool = True
    lineup_changes: bool = True
    claim_results: bool = True
    clip_results: bool = True
    update_emails: bool = True
    digest_emails: bool = True

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class NotificationSettingsUpdate(ApiModel):
    new_events: bool | None = None
    saved_event_changes: bool | None = None
    lineup_changes: bool | None = None
    claim_results: bool | None = None
    clip_results: bool | None = None
    update_emails: bool | None = None
    digest_emails: bool | None = None

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field, field_validator

from setlight.core.schemas import ApiModel
from setlight.imports.fetching.page_fetcher import FetchError
from setlight.imports.fetching.urls import MAX_URL_LENGTH, normalize_source_url
from setlight.imports.models import SourceState


class LinkedSourceCreate(ApiModel):
    dj_id: UUID
    url: str = Field(max_length=MAX_URL_LENGTH)
    is_own_schedule: bool = False

    @field_validator("url")
    @classmethod
    def normalize_url(cls, url: str) -> str:
        try:
            return normalize_source_url(url)
        except FetchError as error:
            raise ValueError(str(error)) from error


class LinkedSourceUpdate(ApiModel):
    is_own_schedule: bool


class SkippedListing(ApiModel):
    label: str
    reason: str


class LinkedSourceResponse(ApiModel):
    id: UUID
    dj_id: UUID
    url: str | None
    file_name: str | None
    is_own_schedule: bool
    state: SourceState
    is_syncing: bool
    last_sync_at: datetime | None
    failing_since: datetime | None
    error_message: str | None
    is_unsupported: bool
    event_count: int
    skipped_count: int
    skipped_items: list[SkippedListing]


class FlyerReadingCreate(ApiModel):
    media_id: UUID


class FlyerReadingState(StrEnum):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class FlyerReading(ApiModel):
    state: FlyerReadingState
    dj_names: list[str]
    other_names: list[str]
    error_message: str | None

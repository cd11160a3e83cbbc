from uuid import UUID, uuid4

from pydantic import Field

from setlight.core.schemas import ApiModel


class TrackCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    media_id: UUID
    title: str = Field(min_length=1, max_length=120)


class TrackPreview(ApiModel):
    id: UUID
    dj_id: UUID
    title: str
    url: str
    duration_sec: int

from uuid import UUID

from pydantic import Field

from setlight.core.schemas import ApiModel


class UploadedMedia(ApiModel):
    id: UUID
    url: str | None = Field(
        description="Null for evidence, which is private. A clip's URL answers once it is live."
    )

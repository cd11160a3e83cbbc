from enum import StrEnum
from uuid import UUID

from setlight.core.schemas import ApiModel


class FollowTargetType(StrEnum):
    DJ = "dj"
    BRAND = "brand"


class FollowCreate(ApiModel):
    target_type: FollowTargetType
    target_id: UUID


class Library(ApiModel):
    followed_dj_ids: list[UUID]
    followed_brand_ids: list[UUID]
    saved_event_ids: list[UUID]

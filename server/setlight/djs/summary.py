"""The representation of a DJ in lists."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement

from setlight.core.json_queries import Expression, build_json_object
from setlight.core.schemas import ApiModel
from setlight.djs.models import Dj
from setlight.media.urls import MediaVariant, build_media_url


class DjSummary(ApiModel):
    id: UUID
    name: str
    photo_url: str | None
    photo_thumb_url: str | None
    genre_ids: list[UUID]
    follower_count: int
    is_claimed: bool


def build_dj_summary(dj: type[Dj] = Dj, /, **extra_fields: Expression) -> ColumnElement[Any]:
    return build_json_object(
        id=dj.id,
        name=dj.name,
        photoUrl=build_media_url(dj.photo_media_id, MediaVariant.FULL),
        photoThumbUrl=build_media_url(dj.photo_media_id, MediaVariant.THUMB),
        genreIds=dj.genre_ids,
        followerCount=dj.follower_count,
        isClaimed=dj.claimed_by.is_not(None),
        **extra_fields,
    )

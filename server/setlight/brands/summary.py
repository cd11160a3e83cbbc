"""The representation of a brand in lists."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement

from setlight.brands.models import Brand, BrandKind
from setlight.core.json_queries import Expression, build_json_object
from setlight.core.schemas import ApiModel
from setlight.media.urls import MediaVariant, build_media_url


class BrandSummary(ApiModel):
    id: UUID
    name: str
    kind: BrandKind
    logo_url: str | None
    follower_count: int


def build_brand_summary(**extra_fields: Expression) -> ColumnElement[Any]:
    return build_json_object(
        id=Brand.id,
        name=Brand.name,
        kind=Brand.kind,
        logoUrl=build_media_url(Brand.logo_media_id, MediaVariant.THUMB),
        followerCount=Brand.follower_count,
        **extra_fields,
    )

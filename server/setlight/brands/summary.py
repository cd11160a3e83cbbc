"""The representation of a brand in lists."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import aliased

from setlight.brands.models import Brand, BrandKind
from setlight.cities.models import City
from setlight.core.json_queries import Expression, build_json_object
from setlight.core.schemas import ApiModel
from setlight.events.models import Event
from setlight.media.urls import MediaVariant, build_media_url
from setlight.moderation.visibility import is_event_public

_CITY_EVENT_LIMIT = 10


class BrandSummary(ApiModel):
    id: UUID
    name: str
    kind: BrandKind
    logo_url: str | None
    follower_count: int
    # The most frequent city of the brand's latest events.
    city_name: str | None


def build_brand_summary(**extra_fields: Expression) -> ColumnElement[Any]:
    return build_json_object(
        id=Brand.id,
        name=Brand.name,
        kind=Brand.kind,
        logoUrl=build_media_url(Brand.logo_media_id, MediaVariant.THUMB),
        followerCount=Brand.follower_count,
        cityName=_build_city_name(),
        **extra_fields,
    )


def _build_city_name() -> Expression:
    event, city = aliased(Event), aliased(City)
    latest_cities = (
        select(city.name)
        .join(event, event.city_id == city.id)
        .where(event.brand_id == Brand.id, is_event_public(event))
        .order_by(event.starts_at.desc())
        .limit(_CITY_EVENT_LIMIT)
        .correlate(Brand)
        .subquery()
    )
    return select(func.mode().within_group(latest_cities.c.name)).scalar_subquery()

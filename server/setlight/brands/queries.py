"""Statements that read brands and their events."""

from sqlalchemy import Uuid, bindparam, select

from setlight.brands.models import Brand
from setlight.brands.summary import build_brand_summary
from setlight.clips.models import Clip
from setlight.core.json_queries import NOW, USER_ID, Expression, serialize_json
from setlight.core.pagination import paginate_by_time
from setlight.djs.lookup import REMOVED_DJ_IDS
from setlight.events.models import Event
from setlight.events.timeline import EventTimeline
from setlight.media.urls import MediaVariant, build_media_url
from setlight.moderation.visibility import is_clip_live, is_event_public, is_not_blocked

_BRAND_ID = bindparam("brand_id", type_=Uuid)
# Bounds the search for a cover, so that it does not slow as the brand's history grows.
_COVER_EVENT_LIMIT = 50


def _build_cover_url() -> Expression:
    latest_event_ids = (
        select(Event.id)
        .where(Event.brand_id == Brand.id, Event.starts_at < NOW, is_event_public())
        .order_by(Event.starts_at.desc())
        .limit(_COVER_EVENT_LIMIT)
        .correlate(Brand)
    )
    return (
        select(build_media_url(Clip.media_id, MediaVariant.THUMB))
        .where(
            Clip.event_id.in_(latest_event_ids), is_clip_live(), Clip.dj_id.not_in(REMOVED_DJ_IDS)
        )
        .order_by(Clip.posted_at.desc())
        .limit(1)
        .scalar_subquery()
    )


_BRAND_DETAIL_JSON = build_brand_summary(
    description=Brand.description,
    logoMediaId=Brand.logo_media_id,
    isOwner=Brand.owner_id == USER_ID,
    isBlocked=~is_not_blocked(Brand.owner_id),
    coverUrl=_build_cover_url(),
)

BRAND_DETAIL = select(serialize_json(_BRAND_DETAIL_JSON)).where(
    Brand.id == _BRAND_ID, Brand.removed_at.is_(None)
)

OWNED_BRANDS = paginate_by_time(
    select(Brand).where(Brand.owner_id == USER_ID, Brand.removed_at.is_(None)),
    build_brand_summary(),
    Brand.created_at,
    Brand.id,
)

BRAND_EVENTS = EventTimeline(select(Event).where(Event.brand_id == _BRAND_ID, is_event_public()))

"""What a user follows and has saved."""

from uuid import UUID

from sqlalchemy import func, select

from setlight.brands.models import Brand
from setlight.brands.summary import build_brand_summary
from setlight.core.context import Context
from setlight.core.json_queries import (
    USER_ID,
    RawJsonResponse,
    build_json_object,
    fetch_json_object,
    serialize_json,
)
from setlight.core.pagination import decode_time_cursor, fetch_json_page, paginate_by_time
from setlight.core.prepared_queries import PreparedQuery
from setlight.djs.models import Dj
from setlight.djs.summary import build_dj_summary
from setlight.events.models import Event
from setlight.follows.models import BrandFollow, DjFollow
from setlight.follows.queries import FOLLOWED_BRAND_IDS, FOLLOWED_DJ_IDS
from setlight.follows.schemas import FollowTargetType
from setlight.moderation.visibility import is_dj_public, is_event_public
from setlight.saved_events.queries import SAVED_EVENT_IDS

_SELECT_LIBRARY = PreparedQuery(
    select(
        serialize_json(
            build_json_object(
                followedDjIds=func.array(FOLLOWED_DJ_IDS.scalar_subquery()),
                followedBrandIds=func.array(FOLLOWED_BRAND_IDS.scalar_subquery()),
                savedEventIds=func.array(
                    SAVED_EVENT_IDS.join(Event).where(is_event_public()).scalar_subquery()
                ),
            )
        )
    )
)

_SELECT_FOLLOWED = {
    FollowTargetType.DJ: paginate_by_time(
        select(Dj).join(DjFollow).where(DjFollow.user_id == USER_ID, is_dj_public()),
        build_dj_summary(),
        DjFollow.created_at,
        Dj.id,
        descending=True,
    ),
    FollowTargetType.BRAND: paginate_by_time(
        select(Brand)
        .join(BrandFollow)
        .where(BrandFollow.user_id == USER_ID, Brand.removed_at.is_(None)),
        build_brand_summary(),
        BrandFollow.created_at,
        Brand.id,
        descending=True,
    ),
}


async def fetch_library(context: Context, user_id: UUID) -> RawJsonResponse:
    return await fetch_json_object(context, _SELECT_LIBRARY, "account", user_id=user_id)


async def fetch_followed_page(
    context: Context, user_id: UUID, target_type: FollowTargetType, cursor: str | None, limit: int
) -> RawJsonResponse:
    """Page through the followed DJs or brands, most recently followed first."""
    cursor_parameters = decode_time_cursor(cursor, descending=True)
    return await fetch_json_page(
        context, _SELECT_FOLLOWED[target_type], limit, user_id=user_id, **cursor_parameters
    )

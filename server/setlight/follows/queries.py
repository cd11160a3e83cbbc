"""Subqueries over what the user bound as `user_id` follows."""

from sqlalchemy import select
from sqlalchemy.orm import aliased

from setlight.brands.models import Brand
from setlight.core.json_queries import USER_ID
from setlight.djs.lookup import REMOVED_DJ_IDS
from setlight.follows.models import BrandFollow, DjFollow

_brand = aliased(Brand)

FOLLOWED_DJ_IDS = select(DjFollow.target_id).where(
    DjFollow.user_id == USER_ID, DjFollow.target_id.not_in(REMOVED_DJ_IDS)
)
FOLLOWED_BRAND_IDS = (
    select(BrandFollow.target_id)
    .join(_brand, _brand.id == BrandFollow.target_id)
    .where(BrandFollow.user_id == USER_ID, _brand.removed_at.is_(None))
)

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from setlight.brands.service import get_public_brand
from setlight.core.context import Context
from setlight.core.errors import ConflictError
from setlight.djs.lookup import CURRENT_DJ_ID, get_public_dj
from setlight.follows.models import BrandFollow, DjFollow
from setlight.follows.schemas import FollowTargetType
from setlight.moderation.models import Block


async def create_follow(
    context: Context, user_id: UUID, target_type: FollowTargetType, target_id: UUID
) -> None:
    if target_type is FollowTargetType.DJ:
        dj = await get_public_dj(context, target_id)
        await _insert_follow(context, DjFollow, user_id, dj.id, dj.claimed_by)
        return
    brand = await get_public_brand(context, target_id)
    await _insert_follow(context, BrandFollow, user_id, brand.id, brand.owner_id)


async def delete_follow(
    context: Context, user_id: UUID, target_type: FollowTargetType, target_id: UUID
) -> None:
    if target_type is FollowTargetType.DJ:
        await context.session.execute(
            delete(DjFollow).where(
                DjFollow.user_id == user_id, DjFollow.target_id == CURRENT_DJ_ID
            ),
            {"dj_id": target_id},
        )
        return
    await context.session.execute(
        delete(BrandFollow).filter_by(user_id=user_id, target_id=target_id)
    )


async def _insert_follow(
    context: Context,
    model: type[DjFollow | BrandFollow],
    user_id: UUID,
    target_id: UUID,
    owner_id: UUID | None,
) -> None:
    block = select(Block).filter_by(user_id=user_id, blocked_user_id=owner_id)
    if await context.session.scalar(select(block.exists())):
        raise ConflictError("You’ve blocked this account. Unblock it in Settings to follow.")
    await context.session.execute(
        insert(model)
        .values(user_id=user_id, target_id=target_id, created_at=context.now)
        .on_conflict_do_nothing()
    )

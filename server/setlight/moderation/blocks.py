"""Blocks. Callers name content, never an account, so account ids stay private."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from setlight.brands.models import Brand
from setlight.core.context import Context
from setlight.core.errors import ConflictError
from setlight.core.json_queries import USER_ID, RawJsonResponse, build_json_object
from setlight.core.pagination import decode_time_cursor, fetch_json_page, paginate_by_time
from setlight.djs.models import Dj
from setlight.follows.models import BrandFollow, DjFollow
from setlight.moderation.content import Content
from setlight.moderation.models import Block

_BLOCK_PAGE = paginate_by_time(
    select(Block).where(Block.user_id == USER_ID),
    build_json_object(
        id=Block.public_id,
        targetType=Block.target_type,
        targetName=Block.target_name,
        createdAt=Block.created_at,
    ),
    Block.created_at,
    Block.public_id,
    descending=True,
)


async def block_owner(context: Context, user_id: UUID, content: Content) -> None:
    if content.owner_id is None:
        raise ConflictError("No account is behind this, so there’s nobody to block.", "no_owner")
    if content.owner_id == user_id:
        raise ConflictError("You can’t block yourself.")
    await context.session.execute(
        insert(Block)
        .values(
            user_id=user_id,
            blocked_user_id=content.owner_id,
            target_type=content.target_type,
            target_name=content.name,
            created_at=context.now,
        )
        .on_conflict_do_nothing()
    )
    await delete_blocked_follows(context, content.owner_id)


async def unblock_owner(context: Context, user_id: UUID, content: Content) -> None:
    await context.session.execute(
        delete(Block).filter_by(user_id=user_id, blocked_user_id=content.owner_id)
    )


async def delete_block(context: Context, user_id: UUID, public_id: UUID) -> None:
    await context.session.execute(delete(Block).filter_by(user_id=user_id, public_id=public_id))


async def delete_blocked_follows(context: Context, owner_id: UUID) -> None:
    """Unfollow the DJ page and brands of `owner_id` for every user who has blocked that account.

    The feed and notifications rely on it, so it also runs when a page gains an owner.
    """
    await context.session.flush()
    blocker_ids = select(Block.user_id).where(Block.blocked_user_id == owner_id)
    for model, target_ids in (
        (DjFollow, select(Dj.id).where(Dj.claimed_by == owner_id)),
        (BrandFollow, select(Brand.id).where(Brand.owner_id == owner_id)),
    ):
        await context.session.execute(
            delete(model).where(model.user_id.in_(blocker_ids), model.target_id.in_(target_ids))
        )


async def fetch_block_page(
    context: Context, user_id: UUID, cursor: str | None, limit: int
) -> RawJsonResponse:
    parameters = decode_time_cursor(cursor, descending=True)
    return await fetch_json_page(context, _BLOCK_PAGE, limit, user_id=user_id, **parameters)

"""Creation and editing of DJ pages."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from setlight.accounts.models import Role, User
from setlight.accounts.service import grant_role
from setlight.core.context import Context
from setlight.core.errors import ConflictError, InvalidFieldError
from setlight.core.locks import acquire_lock
from setlight.core.rate_limits import RateLimit, enforce_rate_limit
from setlight.core.retries import find_created_row
from setlight.core.text import normalize_name
from setlight.djs.matching import has_name
from setlight.djs.models import Dj
from setlight.djs.ownership import get_own_dj
from setlight.djs.schemas import DjCreate, DjUpdate, OwnDjCreate
from setlight.genres.service import validate_genre_ids
from setlight.media.models import MediaKind
from setlight.media.service import delete_unused_media, get_own_media
from setlight.moderation.visibility import is_dj_public

# Above the 200 slots of one lineup.
NEW_DJ_LIMIT = RateLimit("new DJ pages", 300)


async def create_unlisted_dj(context: Context, user_id: UUID, request: DjCreate) -> Dj:
    """Create an unclaimed page. Two DJs can share a name, so existing names are allowed."""
    existing_dj = await find_created_row(context, Dj, request.id)
    if existing_dj is not None:
        if existing_dj.name != request.name or existing_dj.draft_owner_id not in (None, user_id):
            raise ConflictError("That DJ was already added under another name.")
        return existing_dj
    dj = Dj(
        id=request.id,
        name=request.name,
        draft_owner_id=user_id if request.is_for_draft else None,
        created_at=context.now,
    )
    await insert_djs(context, user_id, [dj])
    return dj


async def create_own_dj(context: Context, user: User, request: OwnDjCreate) -> Dj:
    """Create a page that `user` owns at once. A name that is in use needs a claim instead."""
    search_name = normalize_name(request.name)
    # Concurrent requests of one user, or for one name, must see each other's pages.
    await acquire_lock(context, user.id)
    await acquire_lock(context, search_name)
    own_dj = await context.session.scalar(select(Dj).where(Dj.claimed_by == user.id))
    if own_dj is not None:
        if own_dj.search_name == search_name:
            return own_dj
        raise ConflictError(f"You already have a DJ page: {own_dj.name}.", "dj_already_owned")
    namesake = await _find_namesake(context, request.name)
    if namesake is not None:
        raise ConflictError(
            f"{namesake.name} already has a page. If that’s you, claim it.", "dj_name_taken"
        )
    if await find_created_row(context, Dj, request.id):
        raise ConflictError("That DJ was already added under another name.")
    grant_role(user, Role.DJ)
    dj = Dj(id=request.id, name=request.name, claimed_by=user.id, created_at=context.now)
    await insert_djs(context, user.id, [dj])
    return dj


async def update_dj(context: Context, user_id: UUID, dj_id: UUID, changes: DjUpdate) -> Dj:
    dj = await get_own_dj(context, user_id, dj_id)
    if "bio" in changes.model_fields_set:
        dj.bio = changes.bio
    if "genre_ids" in changes.model_fields_set:
        dj.genre_ids = await validate_genre_ids(context, changes.genre_ids)
    if "aliases" in changes.model_fields_set:
        dj.aliases = await _validate_aliases(context, dj, changes.aliases)
    if "photo_media_id" in changes.model_fields_set:
        await _replace_photo(context, user_id, dj, changes.photo_media_id)
    return dj


async def insert_djs(context: Context, user_id: UUID, djs: Collection[Dj]) -> None:
    """Store `djs` with one statement, and count each against the rate limit of `user_id`."""
    await enforce_rate_limit(context, NEW_DJ_LIMIT, user_id, use_count=len(djs))
    context.session.add_all(djs)
    await context.session.flush()


async def _find_namesake(context: Context, name: str) -> Dj | None:
    statement = select(Dj).where(has_name(normalize_name(name)), is_dj_public()).limit(1)
    return await context.session.scalar(statement)


async def _validate_aliases(context: Context, dj: Dj, aliases: list[str]) -> list[str]:
    """Drop repetitions. Refuse another page's name, which would attract that DJ's lineups."""
    distinct_aliases = dj.get_distinct_aliases(aliases)
    for alias in distinct_aliases:
        is_new = normalize_name(alias) not in dj.search_aliases
        if is_new and await _find_namesake(context, alias):
            raise InvalidFieldError(
                "aliases", f"“{alias}” has its own page. If it’s yours, flag it as a duplicate."
            )
    return distinct_aliases


async def _replace_photo(context: Context, user_id: UUID, dj: Dj, media_id: UUID | None) -> None:
    previous_media_id = dj.photo_media_id
    if media_id == previous_media_id:
        return
    if media_id is not None:
        await get_own_media(context, user_id, media_id, MediaKind.PHOTO, "photoMediaId")
    dj.photo_media_id = media_id
    await delete_unused_media(context, [previous_media_id])

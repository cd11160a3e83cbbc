from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from setlight.core.context import Context
from setlight.core.errors import InvalidFieldError, NotFoundError
from setlight.djs.lookup import get_public_dj
from setlight.djs.ownership import get_own_dj
from setlight.mixes.models import Mix
from setlight.mixes.schemas import MixCreate, MixUpdate

MAX_MIX_COUNT = 50


async def list_mixes(context: Context, dj_id: UUID) -> Sequence[Mix]:
    return await _get_mixes(context, (await get_public_dj(context, dj_id)).id)


async def add_mix(context: Context, user_id: UUID, dj_id: UUID, request: MixCreate) -> Mix:
    dj = await get_own_dj(context, user_id, dj_id)
    mixes_by_id = {mix.id: mix for mix in await _get_mixes(context, dj.id)}
    if request.id in mixes_by_id:
        return await update_mix(context, user_id, request.id, request)
    if len(mixes_by_id) >= MAX_MIX_COUNT:
        raise InvalidFieldError(
            "url", f"A page can have {MAX_MIX_COUNT} mixes. Delete one to add another."
        )
    mix = Mix(
        id=request.id, dj_id=dj.id, title=request.title, url=request.url, added_at=context.now
    )
    context.session.add(mix)
    await context.session.flush()
    return mix


async def update_mix(context: Context, user_id: UUID, mix_id: UUID, request: MixUpdate) -> Mix:
    mix = await _get_own_mix(context, user_id, mix_id)
    mix.title = request.title
    mix.url = request.url
    return mix


async def delete_mix(context: Context, user_id: UUID, mix_id: UUID) -> None:
    await context.session.delete(await _get_own_mix(context, user_id, mix_id))


async def _get_mixes(context: Context, dj_id: UUID) -> Sequence[Mix]:
    statement = select(Mix).where(Mix.dj_id == dj_id).order_by(Mix.added_at.desc(), Mix.id)
    return (await context.session.scalars(statement)).all()


async def _get_own_mix(context: Context, user_id: UUID, mix_id: UUID) -> Mix:
    mix = await context.session.get(Mix, mix_id)
    if mix is None:
        raise NotFoundError("mix")
    await get_own_dj(context, user_id, mix.dj_id)
    return mix

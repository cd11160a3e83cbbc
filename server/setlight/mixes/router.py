from uuid import UUID

from fastapi import APIRouter

from setlight.accounts.authentication import CurrentUserId
from setlight.core.context import RequestContext
from setlight.core.schemas import Page
from setlight.mixes import service
from setlight.mixes.schemas import DjMix, MixCreate, MixUpdate

router = APIRouter(tags=["mixes"])


@router.get("/djs/{dj_id:uuid}/mixes")
async def list_mixes(context: RequestContext, _: CurrentUserId, dj_id: UUID) -> Page[DjMix]:
    """All of the DJ's mixes, newest first."""
    mixes = await service.list_mixes(context, dj_id)
    return Page(items=[DjMix.model_validate(mix) for mix in mixes], next_cursor=None)


@router.post("/djs/{dj_id:uuid}/mixes", status_code=201)
async def add_mix(
    context: RequestContext, user_id: CurrentUserId, dj_id: UUID, body: MixCreate
) -> DjMix:
    return DjMix.model_validate(await service.add_mix(context, user_id, dj_id, body))


@router.put("/mixes/{mix_id:uuid}")
async def update_mix(
    context: RequestContext, user_id: CurrentUserId, mix_id: UUID, body: MixUpdate
) -> DjMix:
    return DjMix.model_validate(await service.update_mix(context, user_id, mix_id, body))


@router.delete("/mixes/{mix_id:uuid}", status_code=204)
async def delete_mix(context: RequestContext, user_id: CurrentUserId, mix_id: UUID) -> None:
    await service.delete_mix(context, user_id, mix_id)

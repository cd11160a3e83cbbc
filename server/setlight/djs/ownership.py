from uuid import UUID

from setlight.core.context import Context
from setlight.core.errors import ForbiddenError
from setlight.djs.lookup import get_public_dj
from setlight.djs.models import Dj


async def get_own_dj(context: Context, user_id: UUID, dj_id: UUID) -> Dj:
    """Raise 404 unless the page is public, and 403 unless `user_id` owns it.

    The row lock keeps the owner from changing until the transaction ends.
    """
    dj = await get_public_dj(context, dj_id)
    await context.session.refresh(dj, with_for_update={"key_share": True})
    if dj.claimed_by != user_id:
        raise ForbiddenError("Only the DJ who owns this page can do that.")
    return dj

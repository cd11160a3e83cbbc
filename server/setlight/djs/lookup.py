"""Finds a DJ by an id that may belong to a merged page."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select

from setlight.core.context import Context
from setlight.core.errors import NotFoundError
from setlight.djs.models import Dj, DjRedirect
from setlight.moderation.visibility import is_dj_public

_REQUESTED_ID = bindparam("dj_id", type_=Uuid)

# The parameter `dj_id`, or the id of the page that it was merged into.
CURRENT_DJ_ID = func.coalesce(
    select(DjRedirect.dj_id).where(DjRedirect.merged_dj_id == _REQUESTED_ID).scalar_subquery(),
    _REQUESTED_ID,
)

# Few pages are removed, so excluding this set is cheaper than joining each DJ's row.
REMOVED_DJ_IDS = select(Dj.id).where(Dj.removed_at.is_not(None)).correlate(None)


async def get_public_dj(context: Context, dj_id: UUID) -> Dj:
    statement = select(Dj).where(Dj.id == CURRENT_DJ_ID, is_dj_public())
    dj = await context.session.scalar(statement, {"dj_id": dj_id})
    if dj is None:
        raise NotFoundError("DJ")
    return dj

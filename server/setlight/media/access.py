"""Decides which stored files anyone may download."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, exists, or_, select

from setlight.brands.models import Brand
from setlight.clips.models import Clip
from setlight.core.context import Context
from setlight.core.json_queries import fetch_rows
from setlight.core.prepared_queries import PreparedQuery
from setlight.djs.models import Dj
from setlight.events.models import Event
from setlight.media.models import Media
from setlight.moderation.visibility import is_clip_live
from setlight.tracks.models import Track

_MEDIA_ID = bindparam("media_id", type_=Uuid)
_IS_DJ_REMOVED = Dj.removed_at.is_not(None)
_HAS_FLYER = Event.flyer_media_id == _MEDIA_ID

_IS_HIDDEN = or_(
    exists().where(
        Clip.media_id == _MEDIA_ID, Dj.id == Clip.dj_id, ~is_clip_live() | _IS_DJ_REMOVED
    ),
    exists().where(Track.media_id == _MEDIA_ID, Dj.id == Track.dj_id, _IS_DJ_REMOVED),
    exists().where(Dj.photo_media_id == _MEDIA_ID, _IS_DJ_REMOVED),
    exists().where(Brand.logo_media_id == _MEDIA_ID, Brand.removed_at.is_not(None)),
    # The dates of a series share one flyer, which is hidden once all of them are removed.
    exists().where(_HAS_FLYER) & ~exists().where(_HAS_FLYER, Event.removed_at.is_(None)),
)
_SELECT_PUBLIC_MEDIA = PreparedQuery(select(Media.id).where(Media.id == _MEDIA_ID, ~_IS_HIDDEN))


async def is_media_public(context: Context, media_id: UUID) -> bool:
    """False for an unknown id, a clip that is not live, and the files of removed content."""
    return bool(await fetch_rows(context, _SELECT_PUBLIC_MEDIA, media_id=media_id))

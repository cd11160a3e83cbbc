from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from setlight.core.context import Context
from setlight.core.errors import InvalidFieldError, NotFoundError
from setlight.djs.lookup import get_public_dj
from setlight.djs.ownership import get_own_dj
from setlight.media.models import MediaKind
from setlight.media.service import delete_media, get_own_media
from setlight.tracks.models import Track
from setlight.tracks.schemas import TrackCreate

MAX_TRACK_COUNT = 20


async def list_tracks(context: Context, dj_id: UUID) -> Sequence[Track]:
    dj = await get_public_dj(context, dj_id)
    statement = select(Track).where(Track.dj_id == dj.id).order_by(Track.added_at.desc(), Track.id)
    return (await context.session.scalars(statement)).all()


async def add_track(context: Context, user_id: UUID, dj_id: UUID, request: TrackCreate) -> Track:
    """An upload becomes one track, so a repeated request returns the first one's result."""
    dj = await get_own_dj(context, user_id, dj_id)
    media = await get_own_media(context, user_id, request.media_id, MediaKind.TRACK, "mediaId")
    existing_track = await context.session.scalar(select(Track).where(Track.media_id == media.id))
    if existing_track is not None:
        return existing_track
    track_count = await context.session.execute(select(func.count()).where(Track.dj_id == dj.id))
    if track_count.scalar_one() >= MAX_TRACK_COUNT:
        raise InvalidFieldError(
            "mediaId", f"A page can have {MAX_TRACK_COUNT} tracks. Delete one to add another."
        )
    dj.music_artist_ref = dj.music_artist_ref or f"setlight:{dj.id}"
    track = Track(
        id=request.id,
        dj_id=dj.id,
        media_id=media.id,
        title=request.title,
        duration_sec=media.duration_sec,
        added_at=context.now,
    )
    context.session.add(track)
    await context.session.flush()
    return track


async def delete_track(context: Context, user_id: UUID, track_id: UUID) -> None:
    track = await context.session.get(Track, track_id)
    if track is None:
        raise NotFoundError("track")
    await get_own_dj(context, user_id, track.dj_id)
    await delete_media(context, [track.media_id])

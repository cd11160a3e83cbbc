from uuid import UUID

from fastapi import APIRouter

from setlight.accounts.authentication import CurrentUserId
from setlight.core.context import Context, RequestContext
from setlight.core.schemas import Page
from setlight.media.urls import MediaVariant, get_media_url
from setlight.tracks import service
from setlight.tracks.models import Track
from setlight.tracks.schemas import TrackCreate, TrackPreview

router = APIRouter(tags=["tracks"])


@router.get("/djs/{dj_id:uuid}/previews")
async def list_track_previews(
    context: RequestContext, _: CurrentUserId, dj_id: UUID
) -> Page[TrackPreview]:
    """All of the DJ's previews, newest first; empty when the DJ has uploaded no track."""
    tracks = await service.list_tracks(context, dj_id)
    return Page(items=[_build_preview(context, track) for track in tracks], next_cursor=None)


@router.post("/djs/{dj_id:uuid}/tracks", status_code=201)
async def add_track(
    context: RequestContext, user_id: CurrentUserId, dj_id: UUID, body: TrackCreate
) -> TrackPreview:
    return _build_preview(context, await service.add_track(context, user_id, dj_id, body))


@router.delete("/tracks/{track_id:uuid}", status_code=204)
async def delete_track(context: RequestContext, user_id: CurrentUserId, track_id: UUID) -> None:
    await service.delete_track(context, user_id, track_id)


def _build_preview(context: Context, track: Track) -> TrackPreview:
    return TrackPreview(
        id=track.id,
        dj_id=track.dj_id,
        title=track.title,
        url=get_media_url(context.settings, track.media_id, MediaVariant.AUDIO),
        duration_sec=track.duration_sec,
    )

"""Takes an owner's content off a DJ page, and returns it when that account owns the page again."""

from uuid import UUID, uuid4

from sqlalchemy import delete, select, update

from setlight.claims.models import WithheldContent
from setlight.clips.models import Clip
from setlight.core.context import Context
from setlight.djs.models import Dj
from setlight.imports.models import LinkedSource
from setlight.mixes.models import Mix
from setlight.tracks.models import Track


async def release_dj(context: Context, dj: Dj) -> None:
    """Revert the locked `dj` to unclaimed and withhold its content. Slots and followers stay."""
    # Imports match removed pages by name too, so the archive has a name of its own.
    name = f"Withheld from {dj.name}"
    archive_dj = Dj(id=uuid4(), name=name, created_at=context.now, removed_at=context.now)
    context.session.add(archive_dj)
    await _move_content(context, dj, archive_dj)
    context.session.add(
        WithheldContent(archive_dj_id=archive_dj.id, dj_id=dj.id, user_id=dj.claimed_by)
    )
    # A source is a setting rather than content, and it must stop importing.
    await context.session.execute(delete(LinkedSource).where(LinkedSource.dj_id == dj.id))
    dj.claimed_by = None


async def restore_withheld_content(context: Context, dj: Dj) -> None:
    """Return to `dj` what its current owner had posted on it before a revocation."""
    archive_djs = await context.session.scalars(
        select(Dj)
        .join(WithheldContent, WithheldContent.archive_dj_id == Dj.id)
        .where(WithheldContent.dj_id == dj.id, WithheldContent.user_id == dj.claimed_by)
    )
    for archive_dj in archive_djs.all():
        await _move_content(context, archive_dj, dj)
        await context.session.delete(archive_dj)


async def delete_withheld_content(context: Context, user_id: UUID) -> None:
    """Delete the rows. The caller deletes the uploads, which belong to `user_id`."""
    archive_dj_ids = select(WithheldContent.archive_dj_id).where(WithheldContent.user_id == user_id)
    await context.session.execute(delete(Dj).where(Dj.id.in_(archive_dj_ids)))


async def _move_content(context: Context, source_dj: Dj, target_dj: Dj) -> None:
    """Where both pages have a bio or a photo, `target_dj` keeps its own."""
    target_dj.bio = target_dj.bio or source_dj.bio
    target_dj.photo_media_id = target_dj.photo_media_id or source_dj.photo_media_id
    target_dj.music_artist_ref = target_dj.music_artist_ref or source_dj.music_artist_ref
    source_dj.bio = ""
    source_dj.photo_media_id = None
    source_dj.music_artist_ref = None
    await context.session.flush()
    for model in (Clip, Track, Mix):
        await context.session.execute(
            update(model).where(model.dj_id == source_dj.id).values(dj_id=target_dj.id)
        )

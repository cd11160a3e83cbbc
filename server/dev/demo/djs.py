"""Creates the demo DJ pages with their tracks and mixes."""

from dataclasses import dataclass, field
from uuid import UUID

from dev.demo.accounts import DJ, PROMOTER, get_user_id
from dev.demo.catalog import Catalog, CatalogDj, get_genre_ids, upload_files
from setlight.accounts.service import get_or_create_user
from setlight.core.context import Context
from setlight.djs.schemas import DjCreate, DjUpdate, OwnDjCreate
from setlight.djs.service import create_own_dj, create_unlisted_dj, update_dj
from setlight.media.models import MediaKind
from setlight.mixes.schemas import MixCreate
from setlight.mixes.service import add_mix
from setlight.tracks.schemas import TrackCreate
from setlight.tracks.service import add_track

_MIX_TITLES = ["Closing set, recorded live", "Guest mix for Nachtfunk Radio"]


@dataclass
class DemoDjs:
    """Both mappings are keyed by the DJ's name. An unclaimed page has no owner."""

    ids: dict[str, UUID] = field(default_factory=dict)
    owner_ids: dict[str, UUID] = field(default_factory=dict)


async def create_djs(context: Context, catalog: Catalog) -> DemoDjs:
    djs = DemoDjs()
    promoter_id = await get_user_id(context, PROMOTER)
    for entry in catalog.djs:
        if entry.portrait is None:
            dj = await create_unlisted_dj(context, promoter_id, DjCreate(name=entry.name))
            dj.genre_ids = get_genre_ids(entry.genres)
        else:
            email = DJ.email if entry.name == DJ.display_name else f"{entry.slug}@example.com"
            owner = await get_or_create_user(context, email, entry.name)
            dj = await create_own_dj(context, owner, OwnDjCreate(name=entry.name))
            djs.owner_ids[entry.name] = owner.id
        djs.ids[entry.name] = dj.id

    entries_by_portrait = {entry.portrait: entry for entry in catalog.djs if entry.portrait}
    photo_ids = await upload_files(
        context,
        MediaKind.PHOTO,
        {path: djs.owner_ids[entry.name] for path, entry in entries_by_portrait.items()},
    )
    for path, entry in entries_by_portrait.items():
        await _fill_page(context, djs, entry, photo_ids[path])
    await _add_tracks(context, catalog, djs)
    return djs


async def _fill_page(context: Context, djs: DemoDjs, entry: CatalogDj, photo_id: UUID) -> None:
    owner_id, dj_id = djs.owner_ids[entry.name], djs.ids[entry.name]
    changes = DjUpdate(
        bio=entry.bio, photo_media_id=photo_id, genre_ids=get_genre_ids(entry.genres)
    )
    await update_dj(context, owner_id, dj_id, changes)
    for number, title in enumerate(_MIX_TITLES, start=1):
        url = f"https://mixes.example.com/{entry.slug}/{number}"
        await add_mix(context, owner_id, dj_id, MixCreate(title=title, url=url))


async def _add_tracks(context: Context, catalog: Catalog, djs: DemoDjs) -> None:
    media_ids = await upload_files(
        context, MediaKind.TRACK, {entry.file: djs.owner_ids[entry.dj] for entry in catalog.tracks}
    )
    for entry in catalog.tracks:
        request = TrackCreate(media_id=media_ids[entry.file], title=entry.title)
        await add_track(context, djs.owner_ids[entry.dj], djs.ids[entry.dj], request)

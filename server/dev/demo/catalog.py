"""The invented DJs, brands, venues, events, clips and tracks of data/catalog.json."""

import asyncio
from collections.abc import Iterable
from io import BytesIO
from pathlib import Path
from uuid import UUID

from pydantic import BaseModel

from setlight.brands.models import BrandKind
from setlight.core.context import Context
from setlight.genres.reference_data import get_genre_id
from setlight.media.models import MediaKind
from setlight.media.service import store_media

_DATA_DIRECTORY = Path(__file__).parent / "data"


class CatalogDj(BaseModel):
    name: str
    slug: str
    genres: list[str]
    # Both are absent for an unclaimed page.
    portrait: str | None = None
    bio: str = ""


class CatalogBrand(BaseModel):
    name: str
    slug: str
    kind: BrandKind
    logo: str
    description: str


class CatalogVenue(BaseModel):
    name: str
    address: str
    city: str
    lat: float
    lng: float


class CatalogEvent(BaseModel):
    title: str
    slug: str
    flyer: str
    venue: str
    brand: str
    genres: list[str]
    lineup: list[str]
    # The DJs of a second room.
    cellar_lineup: list[str] = []
    description: str
    # Null for an event without tickets.
    price: str | None
    # The next occurrence starts at `start_hour`, local time, `day_offset` nights from tonight.
    day_offset: int
    start_hour: int
    duration_hours: int


class CatalogClip(BaseModel):
    file: str
    caption: str
    dj: str
    event: str


class CatalogTrack(BaseModel):
    file: str
    title: str
    dj: str


class Catalog(BaseModel):
    djs: list[CatalogDj]
    brands: list[CatalogBrand]
    venues: list[CatalogVenue]
    events: list[CatalogEvent]
    clips: list[CatalogClip]
    # Each uses the file of an entry in `clips`.
    older_clips: list[CatalogClip]
    tracks: list[CatalogTrack]


def read_catalog() -> Catalog:
    return Catalog.model_validate_json((_DATA_DIRECTORY / "catalog.json").read_bytes())


def get_genre_ids(names: Iterable[str]) -> list[UUID]:
    return [get_genre_id(name) for name in names]


async def upload_files(
    context: Context, kind: MediaKind, owner_ids_by_path: dict[str, UUID]
) -> dict[str, UUID]:
    """Convert files of the data directory concurrently, and return their media ids by path."""
    uploads = [
        store_media(context, owner_id, kind, BytesIO((_DATA_DIRECTORY / path).read_bytes()))
        for path, owner_id in owner_ids_by_path.items()
    ]
    media_rows = await asyncio.gather(*uploads)
    await context.session.flush()
    return {path: media.id for path, media in zip(owner_ids_by_path, media_rows, strict=True)}

"""The genre list, in the order in which the app shows it."""

import re
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from setlight.core.text import normalize_name
from setlight.genres.models import Genre

# fmt: off
GENRE_NAMES = [
    "Techno", "House", "UK garage", "Trance", "Dub techno", "Electro", "Drum & bass", "Disco",
    "Minimal", "Acid", "Amapiano", "Ambient", "Deep house", "Breaks", "Jungle", "Afro house",
    "Hard groove", "Italo", "Dubstep", "Garage house", "EBM", "Tech house", "Hard techno",
    "Melodic techno", "Progressive house", "Psytrance", "Hardcore", "Industrial", "Bass", "Grime",
    "Footwork", "Jersey club", "Baile funk", "Reggaeton", "Dancehall", "Hip-hop", "Funk & soul",
    "Balearic", "Experimental", "Madchester",
]
# fmt: on


def get_genre_id(name: str) -> UUID:
    """Ids derive from the slug, so they are equal in every database."""
    return uuid5(NAMESPACE_URL, f"setlight:genre:{_create_slug(name)}")


async def load_genres(connection: AsyncConnection) -> None:
    rows = [
        {
            "id": get_genre_id(name),
            "name": name,
            "slug": _create_slug(name),
            "search_name": normalize_name(name),
            "sort_index": index,
        }
        for index, name in enumerate(GENRE_NAMES)
    ]
    await connection.execute(insert(Genre).on_conflict_do_nothing(), rows)


def _create_slug(name: str) -> str:
    return re.sub(r"[^a-z0-9]+", "-", normalize_name(name))

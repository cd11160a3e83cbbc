from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from setlight.core.context import Context
from setlight.core.errors import InvalidFieldError
from setlight.genres.models import Genre

MAX_GENRE_COUNT = 10


async def list_genres(context: Context) -> Sequence[Genre]:
    return (await context.session.scalars(select(Genre).order_by(Genre.sort_index))).all()


async def validate_genre_ids(context: Context, genre_ids: list[UUID]) -> list[UUID]:
    """Return `genre_ids` without duplicates, or raise 422 if one is unknown."""
    unique_ids = list(dict.fromkeys(genre_ids))
    known_count = await context.session.scalar(select(func.count()).where(Genre.id.in_(unique_ids)))
    if known_count != len(unique_ids):
        raise InvalidFieldError("genreIds", "Choose genres from the list.")
    return unique_ids

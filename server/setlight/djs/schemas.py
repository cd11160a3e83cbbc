from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from setlight.core.schemas import ApiModel
from setlight.core.text import normalize_name
from setlight.genres.service import MAX_GENRE_COUNT

MAX_DJ_NAME_LENGTH = 80


def _validate_name(name: str) -> str:
    if "\x00" in name or not normalize_name(name):
        raise ValueError("Enter a name.")
    return " ".join(name.split())


DjName = Annotated[str, Field(max_length=MAX_DJ_NAME_LENGTH), AfterValidator(_validate_name)]


class OwnDjCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: DjName


class DjCreate(OwnDjCreate):
    is_for_draft: bool = Field(
        default=False, description="Hides the page from others until its event is published."
    )


class DjUpdate(ApiModel):
    """Omitted fields keep their values. A null `photoMediaId` removes the photo."""

    bio: str = Field(default_factory=str, max_length=1000)
    photo_media_id: UUID | None = None
    genre_ids: list[UUID] = Field(default_factory=list, max_length=MAX_GENRE_COUNT)
    aliases: list[DjName] = Field(default_factory=list, max_length=20)

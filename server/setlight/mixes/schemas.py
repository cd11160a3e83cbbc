from datetime import datetime
from urllib.parse import parse_qsl, urlsplit
from uuid import UUID, uuid4

from pydantic import Field, computed_field

from setlight.core.schemas import ApiModel, HttpsUrl

# The formats that both iOS and Android play.
_AUDIO_EXTENSIONS = (".mp3", ".m4a", ".aac", ".wav", ".flac")


class MixUpdate(ApiModel):
    title: str = Field(min_length=1, max_length=120)
    url: HttpsUrl


class MixCreate(MixUpdate):
    id: UUID = Field(default_factory=uuid4)


class DjMix(ApiModel):
    id: UUID
    dj_id: UUID
    title: str
    url: str
    added_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def is_playable(self) -> bool:
        """`url` is an audio file, which the app plays, and not a page, which opens outside."""
        url = urlsplit(self.url)
        # File hosts share a page named like the file, and mark it with `dl=0`.
        is_download_page = ("dl", "0") in parse_qsl(url.query)
        return url.path.lower().endswith(_AUDIO_EXTENSIONS) and not is_download_page

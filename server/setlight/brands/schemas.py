from typing import Annotated
from uuid import UUID

from pydantic import Field

from setlight.brands.models import BrandKind
from setlight.brands.summary import BrandSummary
from setlight.core.schemas import ApiModel

BrandName = Annotated[str, Field(min_length=1, max_length=80)]
BrandDescription = Annotated[str, Field(max_length=1000)]


class BrandCreate(ApiModel):
    id: UUID | None = None
    name: BrandName
    kind: BrandKind
    description: BrandDescription = ""
    logo_media_id: UUID | None = None


class BrandUpdate(ApiModel):
    """An omitted field keeps its value. Null removes the logo, and is ignored elsewhere."""

    name: BrandName | None = None
    kind: BrandKind | None = None
    description: BrandDescription | None = None
    logo_media_id: UUID | None = None


class BrandDetail(BrandSummary):
    description: str
    logo_media_id: UUID | None
    is_owner: bool
    is_blocked: bool
    # The still of the newest clip from the brand's latest events.
    cover_url: str | None

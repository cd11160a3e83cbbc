from uuid import UUID

from setlight.core.schemas import ApiModel


class GenreSummary(ApiModel):
    id: UUID
    name: str
    slug: str

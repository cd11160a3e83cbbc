from uuid import UUID

from setlight.core.schemas import ApiModel


class SavedEventCreate(ApiModel):
    event_id: UUID

from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from setlight.core.database import Base, define_foreign_key


class SavedEvent(Base):
    __tablename__ = "saved_event"
    __table_args__ = (Index(None, "event_id", "user_id"),)

    user_id: Mapped[UUID] = define_foreign_key("app_user", "CASCADE", index=False, primary_key=True)
    event_id: Mapped[UUID] = define_foreign_key("event", "CASCADE", index=False, primary_key=True)
    saved_at: Mapped[datetime]

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped

from setlight.core.database import Base, PrimaryKey, define_foreign_key


class Mix(Base):
    __tablename__ = "mix"

    id: Mapped[PrimaryKey]
    dj_id: Mapped[UUID] = define_foreign_key("dj", "CASCADE")
    title: Mapped[str]
    url: Mapped[str]
    added_at: Mapped[datetime]

from sqlalchemy.orm import Mapped, mapped_column

from setlight.core.database import Base, PrimaryKey


class Genre(Base):
    __tablename__ = "genre"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    slug: Mapped[str] = mapped_column(unique=True)
    search_name: Mapped[str]
    sort_index: Mapped[int]

from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, relationship

from setlight.cities.models import City
from setlight.core.database import Base, PrimaryKey, define_foreign_key, define_trigram_index
from setlight.core.named_model import NamedModel


class Venue(NamedModel, Base):
    __tablename__ = "venue"
    __table_args__ = (
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="complete_position"),
        define_trigram_index("venue", "search_name"),
    )

    id: Mapped[PrimaryKey]
    address: Mapped[str]
    city_id: Mapped[UUID] = define_foreign_key("city", "RESTRICT")
    # An imported venue may have no position.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    created_by: Mapped[UUID | None] = define_foreign_key("app_user", "SET NULL")

    city: Mapped[City] = relationship(lazy="raise")

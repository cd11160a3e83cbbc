from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from setlight.core.database import Base, PrimaryKey, define_foreign_key

# From this size, a city's own name outranks a district or an alternate name of another city.
LARGE_CITY_POPULATION = 100_000


class City(Base):
    __tablename__ = "city"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    search_name: Mapped[str]
    country: Mapped[str]
    country_code: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    tz: Mapped[str]
    population: Mapped[int]


class CityName(Base):
    """A normalized name of a city or of one of its districts, in any language."""

    __tablename__ = "city_name"

    # The C collation lets the primary key serve prefix searches.
    search_name: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    city_id: Mapped[UUID] = define_foreign_key("city", "CASCADE", index=False, primary_key=True)


class Place(Base):
    """The centre of a city or of one of its districts."""

    __tablename__ = "place"

    geoname_id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    city_id: Mapped[UUID] = define_foreign_key("city", "CASCADE", index=False)
    lat: Mapped[float]
    lng: Mapped[float]

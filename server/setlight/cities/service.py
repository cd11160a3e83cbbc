import math
from collections.abc import Sequence

from sqlalchemy import func, select

from setlight.cities.models import City, CityName, Place
from setlight.core.context import Context
from setlight.core.text import normalize_name


async def find_cities_by_name(context: Context, name: str) -> Sequence[City]:
    """Return the cities known as `name` or with a district of that name, most populous first."""
    statement = (
        select(City)
        .join(CityName)
        .where(CityName.search_name == normalize_name(name))
        .order_by(City.population.desc())
    )
    return (await context.session.scalars(statement)).all()


async def find_nearest_city(context: Context, lat: float, lng: float) -> City:
    """Return the metropolitan city of the place nearest to the position."""
    angular_distance_cosine = func.sind(Place.lat) * math.sin(math.radians(lat)) + (
        func.cosd(Place.lat) * math.cos(math.radians(lat)) * func.cosd(Place.lng - lng)
    )
    city_id = select(Place.city_id).order_by(angular_distance_cosine.desc()).limit(1)
    statement = select(City).where(City.id == city_id.scalar_subquery())
    return (await context.session.scalars(statement)).one()

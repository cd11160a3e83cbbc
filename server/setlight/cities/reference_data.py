"""Stores the cities, their names and their districts."""

from functools import cache
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from setlight.cities.districts import assign_cities
from setlight.cities.geonames import GeonamesPlace
from setlight.cities.models import City, CityName, Place
from setlight.core.database import copy_rows
from setlight.core.text import normalize_name


async def load_cities(connection: AsyncConnection, places: list[GeonamesPlace]) -> None:
    assignments = assign_cities(places)
    city_rows = [_build_city_row(city) for place, city in assignments if place is city]
    place_rows = [
        {
            "geoname_id": place.geoname_id,
            "city_id": _get_city_id(city.geoname_id),
            "lat": place.lat,
            "lng": place.lng,
        }
        for place, city in assignments
    ]
    names = {
        (normalize_name(name), city.geoname_id)
        for place, city in assignments
        for name in [place.name, *place.alternate_names]
    }
    name_rows = [
        {"search_name": search_name, "city_id": _get_city_id(geoname_id)}
        for search_name, geoname_id in sorted(names)
        if search_name
    ]
    await copy_rows(connection, City, city_rows)
    await copy_rows(connection, Place, place_rows)
    await copy_rows(connection, CityName, name_rows)
    await connection.execute(text("ANALYZE city, place, city_name"))


@cache
def _get_city_id(geoname_id: int) -> UUID:
    """Ids derive from the GeoNames id, so they are equal in every database."""
    return uuid5(NAMESPACE_URL, f"setlight:city:{geoname_id}")


def _build_city_row(city: GeonamesPlace) -> dict[str, object]:
    return {
        "id": _get_city_id(city.geoname_id),
        "name": city.name,
        "search_name": normalize_name(city.name),
        "country": city.country,
        "country_code": city.country_code,
        "lat": city.lat,
        "lng": city.lng,
        "tz": city.tz,
        "population": city.population,
    }

"""GeoNames lists districts as places. This module assigns each place to its metropolitan city."""

import math
from bisect import bisect_left, bisect_right, insort
from collections import defaultdict
from operator import attrgetter

from setlight.cities.geonames import GeonamesPlace
from setlight.core.geography import calculate_distance_km

_MIN_RADIUS_KM = 5
_MAX_RADIUS_KM = 25
_MAX_RADIUS_DEGREES = _MAX_RADIUS_KM / 110

_get_latitude = attrgetter("lat")


def assign_cities(places: list[GeonamesPlace]) -> list[tuple[GeonamesPlace, GeonamesPlace]]:
    """Return (place, city) pairs.

    A place within the radius of a more populous city in the same country is its district.
    Any other place is its own city.
    """
    cities_by_country: dict[str, list[GeonamesPlace]] = defaultdict(list)
    assignments = []
    for place in sorted(places, key=attrgetter("population"), reverse=True):
        cities = cities_by_country[place.country_code]
        city = _find_enclosing_city(place, cities)
        if city is None:
            insort(cities, place, key=_get_latitude)
        assignments.append((place, city or place))
    return assignments


def _find_enclosing_city(
    place: GeonamesPlace, cities_by_latitude: list[GeonamesPlace]
) -> GeonamesPlace | None:
    start = bisect_left(cities_by_latitude, place.lat - _MAX_RADIUS_DEGREES, key=_get_latitude)
    end = bisect_right(cities_by_latitude, place.lat + _MAX_RADIUS_DEGREES, key=_get_latitude)
    enclosing_cities = [
        city
        for city in cities_by_latitude[start:end]
        if calculate_distance_km(place.lat, place.lng, city.lat, city.lng) <= _get_radius_km(city)
    ]
    return max(enclosing_cities, key=attrgetter("population"), default=None)


def _get_radius_km(city: GeonamesPlace) -> float:
    return min(max(math.sqrt(city.population) / 90, _MIN_RADIUS_KM), _MAX_RADIUS_KM)

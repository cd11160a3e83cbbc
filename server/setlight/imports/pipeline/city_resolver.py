"""Finds the cities that a listing's locality or free-text address can mean."""

import re
from collections.abc import Sequence

from setlight.cities.geonames import read_us_state_codes
from setlight.cities.models import LARGE_CITY_POPULATION, City
from setlight.cities.service import find_cities_by_name, find_nearest_city
from setlight.core.context import Context
from setlight.core.geography import calculate_distance_km
from setlight.core.text import normalize_name
from setlight.imports.parsers.regions import find_country_code, find_state_code, list_country_codes
from setlight.imports.parsers.types import ParsedVenue

_DOMINANT_POPULATION_RATIO = 4
_MAX_ADDRESS_PARTS = 5
_MAX_CITY_NAME_WORDS = 3
_POSTAL_CODE = re.compile(r"\S*\d\S*(?: [A-Z]{2}\b)?")
_ADDRESS_SEPARATOR = re.compile(r",| - | (?=\d{4,5} [A-Z])")
_MAX_NAMED_CITY_DISTANCE_KM = 20


class CityResolver:
    """Caches its queries, so an instance serves one import."""

    def __init__(self, context: Context) -> None:
        self._context = context
        self._cities_by_name: dict[str, Sequence[City]] = {}

    async def list_candidates(self, venue: ParsedVenue) -> list[City]:
        """Return the cities that `venue` can lie in, most populous first."""
        named_cities = await self._list_named_cities(venue)
        if venue.coordinates is None:
            return named_cities
        # At the edge of a city, the nearest centre is often that of its neighbour.
        for city in named_cities:
            distance_km = calculate_distance_km(*venue.coordinates, city.lat, city.lng)
            if distance_km <= _MAX_NAMED_CITY_DISTANCE_KM:
                return [city]
        return [await find_nearest_city(self._context, *venue.coordinates)]

    async def list_trailing_cities(self, text: str) -> list[tuple[str, City]]:
        """Return each reading of `text` as a name and a city, as in "Tiefbau Berlin"."""
        words = text.split()
        return [
            (" ".join(words[:index]), city)
            for index in range(max(1, len(words) - _MAX_CITY_NAME_WORDS), len(words))
            for city in await self._find_cities(" ".join(words[index:]))
        ]

    async def _list_named_cities(self, venue: ParsedVenue) -> list[City]:
        # The order is from the widest area to the narrowest.
        parts = _split_address(venue.locality) + _split_address(venue.address)
        country_codes = list_venue_countries(venue)
        names = [part for part in parts if not list_country_codes(part)]
        # "New York" and "Singapore" are cities too, if no other part names one.
        for name in names + [part for part in parts if len(part) > len("USA")]:
            cities = [
                city
                for city in await self._find_cities(name)
                if not country_codes or city.country_code in country_codes
            ]
            if cities:
                regions = [venue.region or "", *(part for part in parts if part != name)]
                return _prefer_primary_name(_prefer_state(cities, regions), name)
        return []

    async def _find_cities(self, name: str) -> Sequence[City]:
        if name not in self._cities_by_name:
            self._cities_by_name[name] = await find_cities_by_name(self._context, name)
        return self._cities_by_name[name]


def list_venue_countries(venue: ParsedVenue) -> set[str]:
    """Return the codes of the countries that `venue` can lie in; none if it names none."""
    if country_code := find_country_code(venue.country or ""):
        return {country_code}
    last_parts = _split_address(venue.locality)[:1] + _split_address(venue.address)[:1]
    return next(filter(None, map(list_country_codes, last_parts)), set())


def choose_dominant_city(cities: Sequence[City]) -> City | None:
    """Return the first of `cities` if it is several times as large as the second."""
    if len(cities) > 1 and cities[0].population < cities[1].population * _DOMINANT_POPULATION_RATIO:
        return None
    return cities[0] if cities else None


def _prefer_state(cities: list[City], regions: list[str]) -> list[City]:
    """Tell Portland, ME from Portland, OR."""
    state_codes = set(filter(None, map(find_state_code, regions)))
    if len(cities) == 1 or not state_codes:
        return cities
    states_by_position = read_us_state_codes()
    return [
        city for city in cities if states_by_position.get((city.lat, city.lng)) in state_codes
    ] or cities


def _prefer_primary_name(cities: list[City], name: str) -> list[City]:
    """A large city called `name` outranks a larger one that has a district of that name."""
    return [
        city
        for city in cities
        if city.search_name == normalize_name(name) and city.population >= LARGE_CITY_POPULATION
    ] or cities


def _split_address(address: str | None) -> list[str]:
    """Return the parts of `address` without postal codes and house numbers, last part first."""
    parts = _ADDRESS_SEPARATOR.split(address or "")[::-1][:_MAX_ADDRESS_PARTS]
    return [name for part in parts if (name := " ".join(_POSTAL_CODE.sub("", part).split()))]

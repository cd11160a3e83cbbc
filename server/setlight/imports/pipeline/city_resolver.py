"""Finds the cities that a listing's locality or free-text address can mean."""

import re
from collections.abc import Sequence
from functools import cache

from sqlalchemy import select

from setlight.cities.geonames import read_us_states
from setlight.cities.models import LARGE_CITY_POPULATION, City
from setlight.cities.service import find_cities_by_name, find_nearest_city
from setlight.core.context import Context
from setlight.core.text import normalize_name
from setlight.imports.parsers.types import ParsedVenue

_DOMINANT_POPULATION_RATIO = 4
_MAX_ADDRESS_PARTS = 5
_POSTAL_CODE = re.compile(r"\S*\d\S*(?: [A-Z]{2}\b)?")
# Names that listings use besides the English name and the ISO code.
_COUNTRY_ALIASES = {
    "AT": ["osterreich"],
    "BE": ["belgie", "belgique"],
    "BR": ["brasil"],
    "CH": ["schweiz", "suisse"],
    "DE": ["deutschland", "bundesrepublik deutschland"],
    "ES": ["espana"],
    "GB": ["uk", "great britain", "england", "scotland", "wales", "northern ireland"],
    "IT": ["italia"],
    "NL": ["netherlands", "the netherlands", "nederland"],
    "PL": ["polska"],
    "US": ["usa", "united states of america"],
}


class CityResolver:
    """Caches its queries, so an instance serves one import."""

    def __init__(self, context: Context) -> None:
        self._context = context
        self._codes_by_country_name: dict[str, str] = {}
        self._cities_by_name: dict[str, Sequence[City]] = {}

    async def list_candidates(self, venue: ParsedVenue) -> list[City]:
        """Return the cities that `venue` can lie in, most populous first."""
        if venue.coordinates:
            return [await find_nearest_city(self._context, *venue.coordinates)]
        # The order is from the widest area to the narrowest.
        parts = _split_address(venue.locality) + _split_address(venue.address)
        country_codes = await self.find_country_codes(venue)
        names = [part for part in parts if not await self._get_country_codes(part)]
        # "New York" and "Singapore" are cities too, if no other part names one.
        for name in names + [part for part in parts if len(part) > len("USA")]:
            cities = [
                city
                for city in await self._find_cities(name)
                if not country_codes or city.country_code in country_codes
            ]
            if cities:
                return _prefer_primary_name(cities, name)
        return []

    async def find_country_codes(self, venue: ParsedVenue) -> set[str]:
        """Return the countries that `venue` can lie in; an empty set if it names none."""
        country_codes = await self._get_country_codes(venue.country or "", includes_states=False)
        last_parts = _split_address(venue.locality)[:1] + _split_address(venue.address)[:1]
        for part in last_parts:
            country_codes = country_codes or await self._get_country_codes(part)
        return country_codes

    async def _get_country_codes(self, name: str, *, includes_states: bool = True) -> set[str]:
        if not self._codes_by_country_name:
            statement = select(City.country, City.country_code).distinct()
            self._codes_by_country_name = {
                normalize_name(country_name): code
                for country, code in await self._context.session.execute(statement)
                for country_name in [country, code, *_COUNTRY_ALIASES.get(code, [])]
            }
        key = normalize_name(name).replace(".", "")
        codes = {self._codes_by_country_name[key]} if key in self._codes_by_country_name else set()
        return codes | {"US"} if includes_states and key in _load_us_state_keys() else codes

    async def _find_cities(self, name: str) -> Sequence[City]:
        if name not in self._cities_by_name:
            self._cities_by_name[name] = await find_cities_by_name(self._context, name)
        return self._cities_by_name[name]


def choose_dominant_city(cities: Sequence[City]) -> City | None:
    """Return the first of `cities` if it is several times as large as the second."""
    if len(cities) > 1 and cities[0].population < cities[1].population * _DOMINANT_POPULATION_RATIO:
        return None
    return cities[0] if cities else None


def _prefer_primary_name(cities: list[City], name: str) -> list[City]:
    """A large city called `name` outranks a larger one that has a district of that name."""
    return [
        city
        for city in cities
        if city.search_name == normalize_name(name) and city.population >= LARGE_CITY_POPULATION
    ] or cities


def _split_address(address: str | None) -> list[str]:
    """Return the parts of `address` without postal codes and house numbers, last part first."""
    parts = re.split(",| - ", address or "")[::-1][:_MAX_ADDRESS_PARTS]
    return [name for part in parts if (name := " ".join(_POSTAL_CODE.sub("", part).split()))]


@cache
def _load_us_state_keys() -> frozenset[str]:
    return frozenset(normalize_name(name) for state in read_us_states().items() for name in state)

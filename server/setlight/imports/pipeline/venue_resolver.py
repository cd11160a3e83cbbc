"""Matches a listing's venue to a stored one, or builds a new one."""

import re
from dataclasses import dataclass, replace
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from setlight.cities.models import City
from setlight.core.context import Context
from setlight.core.geography import calculate_distance_km
from setlight.core.text import normalize_name
from setlight.imports.parsers.types import InvalidItemError, ParsedVenue
from setlight.imports.pipeline.city_resolver import (
    CityResolver,
    choose_dominant_city,
    list_venue_countries,
)
from setlight.venues.models import Venue

_MAX_NAME_LENGTH = 120
_SAME_BUILDING_DISTANCE_KM = 0.05


@dataclass(frozen=True)
class LocationDefaults:
    """What applies to an event that does not state its own venue or city."""

    venue_name: str | None = None
    city: City | None = None
    # Searched for a known venue only. A new venue is never assumed to lie there.
    home_city: City | None = None


class VenueResolver:
    def __init__(self, context: Context, defaults: LocationDefaults) -> None:
        self._context = context
        self._defaults = defaults
        self._city_resolver = CityResolver(context)
        self._venues_by_city: dict[UUID, dict[str, Venue]] = {}
        self._resolved_venues: dict[ParsedVenue, Venue] = {}
        self._cities_by_venue: dict[ParsedVenue, list[City]] = {}

    async def resolve_venue(self, parsed_venue: ParsedVenue) -> Venue:
        """Return the venue with its city loaded. A new one is stored along with its first event."""
        if parsed_venue.name is None:
            parsed_venue = replace(parsed_venue, name=self._defaults.venue_name)
        if parsed_venue not in self._resolved_venues:
            self._resolved_venues[parsed_venue] = await self._find_or_build_venue(parsed_venue)
        return self._resolved_venues[parsed_venue]

    async def _find_or_build_venue(self, parsed_venue: ParsedVenue) -> Venue:
        if parsed_venue not in self._cities_by_venue:
            candidates = await self._city_resolver.list_candidates(parsed_venue)
            self._cities_by_venue[parsed_venue] = candidates
        cities = self._cities_by_venue[parsed_venue]
        default_city = self._defaults.city
        if default_city and (not cities or default_city in cities):
            cities = [default_city]
        if parsed_venue.name is None:
            return await self._find_venue_by_position(parsed_venue, cities)
        name = parsed_venue.name[:_MAX_NAME_LENGTH]
        if cities:
            known_venues = await self._find_known_venues([(name, city) for city in cities])
        else:
            known_venues = await self._find_venues_without_city(parsed_venue, name)
        if len(known_venues) == 1:
            return _complete_position(known_venues.pop(), parsed_venue)
        city = choose_dominant_city(cities)
        if city is None:
            raise InvalidItemError(_describe_unresolved_city(parsed_venue, cities))
        new_venue = Venue(
            id=uuid4(),
            name=name,
            address=parsed_venue.address or city.name,
            city_id=city.id,
            city=city,
        )
        venue = (await self._load_venues(city)).setdefault(_build_key(name, city), new_venue)
        return _complete_position(venue, parsed_venue)

    async def _find_venues_without_city(self, parsed_venue: ParsedVenue, name: str) -> set[Venue]:
        """Only a known venue can match, since a new "Café Berlin" could be in Madrid."""
        namesakes = await self._find_namesakes(name)
        if country_codes := list_venue_countries(parsed_venue):
            return {venue for venue in namesakes if venue.city.country_code in country_codes}
        if parsed_venue.locality:
            return set()
        street = _build_street_key(parsed_venue.address or "")
        if venues := {
            item for item in namesakes if street and street == _build_street_key(item.address)
        }:
            return venues
        readings = await self._city_resolver.list_trailing_cities(name)
        if venues := await self._find_known_venues(
            [(text, city) for short_name, city in readings for text in (short_name, name)]
        ):
            return venues | namesakes
        home_city = self._defaults.home_city
        return await self._find_known_venues([(name, home_city)] if home_city else [])

    async def _find_known_venues(self, names_and_cities: list[tuple[str, City]]) -> set[Venue]:
        return {
            venue
            for name, city in names_and_cities
            if (venue := (await self._load_venues(city)).get(_build_key(name, city)))
        }

    async def _find_namesakes(self, name: str) -> set[Venue]:
        """Return one venue called `name` from each city that has one."""
        city_ids = select(Venue.city_id).where(Venue.search_name == normalize_name(name))
        cities = await self._context.session.scalars(select(City).where(City.id.in_(city_ids)))
        return await self._find_known_venues([(name, city) for city in cities])

    async def _find_venue_by_position(self, parsed_venue: ParsedVenue, cities: list[City]) -> Venue:
        if parsed_venue.coordinates is None:
            raise InvalidItemError("It names no venue.")
        nearby_venues = [
            venue
            for venue in (await self._load_venues(cities[0])).values()
            if venue.lat is not None
            and venue.lng is not None
            and calculate_distance_km(*parsed_venue.coordinates, venue.lat, venue.lng)
            <= _SAME_BUILDING_DISTANCE_KM
        ]
        if len(nearby_venues) != 1:
            raise InvalidItemError("It has a position but no venue name, and matches no one venue.")
        return nearby_venues[0]

    async def _load_venues(self, city: City) -> dict[str, Venue]:
        if city.id not in self._venues_by_city:
            venues = await self._context.session.scalars(
                select(Venue)
                .where(Venue.city_id == city.id)
                .options(joinedload(Venue.city))
                .order_by(Venue.id)
            )
            self._venues_by_city[city.id] = {_build_key(item.name, city): item for item in venues}
        return self._venues_by_city[city.id]


def _build_key(name: str, city: City) -> str:
    """Make "The Tiefbau", "Tiefbau Club" and "TIEFBAU, Berlin" equal."""
    search_name = normalize_name(name)
    core_name = re.sub(rf"^the |( club)?(\W+{re.escape(city.search_name)}\)?)?$", "", search_name)
    return re.sub(r"\W", "", core_name) or search_name


def _build_street_key(address: str) -> str:
    return re.sub(r"\W", "", normalize_name(address.partition(",")[0]))


def _complete_position(venue: Venue, parsed_venue: ParsedVenue) -> Venue:
    if venue.lat is None and parsed_venue.coordinates:
        venue.lat, venue.lng = parsed_venue.coordinates
    return venue


def _describe_unresolved_city(parsed_venue: ParsedVenue, cities: list[City]) -> str:
    if cities:
        options = " or ".join(f"{city.name} ({city.country})" for city in cities[:2])
        return f"Its city could be {options}. The address needs a country or a position."
    if parsed_venue.locality:
        return f"We don’t know the city “{parsed_venue.locality}”."
    return f"It doesn’t say which city {parsed_venue.name} is in. Write it as “venue, city”."

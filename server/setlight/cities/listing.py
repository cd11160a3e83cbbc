"""The rows of the city picker."""

from sqlalchemy import ColumnElement, Select, bindparam, func, select, true, union

from setlight.cities.models import LARGE_CITY_POPULATION, City, CityName
from setlight.core.context import Context
from setlight.core.json_queries import (
    Expression,
    RawJsonResponse,
    build_json_object,
    serialize_json,
)
from setlight.core.pagination import ROW_LIMIT, fetch_json_page
from setlight.core.text import escape_like_pattern, normalize_name
from setlight.events.models import Event
from setlight.events.timeline import is_event_upcoming
from setlight.media.urls import MediaVariant, build_media_url
from setlight.moderation.visibility import is_event_listed
from setlight.venues.models import Venue

_MAX_CITY_COUNT = 20

_UPCOMING_EVENTS = select(Event).where(
    Event.city_id == City.id, is_event_listed(), is_event_upcoming()
)
_UPCOMING_TOTALS = _UPCOMING_EVENTS.with_only_columns(func.count().label("event_count")).lateral()
_EVENT_COUNT = _UPCOMING_TOTALS.c.event_count
_NEXT_FLYER_ID = (
    _UPCOMING_EVENTS.with_only_columns(Event.flyer_media_id)
    .where(Event.flyer_media_id.is_not(None))
    .order_by(Event.starts_at)
    .limit(1)
    .scalar_subquery()
)


def _select_listings(condition: ColumnElement[bool], *leading_rank: Expression) -> Select[str]:
    listing = build_json_object(
        id=City.id,
        name=City.name,
        country=City.country,
        lat=City.lat,
        lng=City.lng,
        tz=City.tz,
        upcomingEventCount=_EVENT_COUNT,
        imageUrl=build_media_url(_NEXT_FLYER_ID, MediaVariant.THUMB),
    )
    return (
        select(serialize_json(listing))
        .join_from(City, _UPCOMING_TOTALS, true())
        .where(condition)
        .order_by(*leading_rank, _EVENT_COUNT.desc(), City.population.desc())
        .limit(ROW_LIMIT)
    )


_SELECT_ACTIVE_CITIES = _select_listings(City.id.in_(select(Venue.city_id).distinct()))

_NAME = bindparam("name", type_=City.search_name.type)
_PREFIX = bindparam("prefix", type_=City.search_name.type)
_EXACT_CITY_IDS = select(CityName.city_id).where(CityName.search_name == _NAME)
# A prefix of another language's name matches too many cities, so those need 4 characters.
_MATCHING_CITY_IDS = union(
    _EXACT_CITY_IDS,
    select(CityName.city_id)
    .join(City)
    .where(
        CityName.search_name.like(_PREFIX),
        (CityName.search_name == City.search_name.collate("C")) | (func.length(_NAME) >= 4),
    ),
)
_SELECT_MATCHING_CITIES = _select_listings(
    City.id.in_(_MATCHING_CITY_IDS),
    ((City.search_name == _NAME) & (City.population >= LARGE_CITY_POPULATION)).desc(),
    City.id.in_(_EXACT_CITY_IDS).desc(),
)


async def fetch_city_listings(context: Context, query: str) -> RawJsonResponse:
    """List the cities that match `query`, or those with venues: exact names, then most events."""
    name = normalize_name(query)
    if not name:
        return await fetch_json_page(context, _SELECT_ACTIVE_CITIES, _MAX_CITY_COUNT)
    prefix = f"{escape_like_pattern(name)}%"
    return await fetch_json_page(
        context, _SELECT_MATCHING_CITIES, _MAX_CITY_COUNT, name=name, prefix=prefix
    )

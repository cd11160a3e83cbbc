from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, false, func, or_, select
from sqlalchemy.orm import joinedload

from setlight.cities.models import City
from setlight.core.context import Context
from setlight.core.errors import ConflictError, InvalidFieldError
from setlight.core.geography import calculate_distance_km
from setlight.core.retries import find_created_row
from setlight.core.text import normalize_name
from setlight.events.models import Event
from setlight.venues.models import Venue
from setlight.venues.schemas import VenueCreate

_RESULT_LIMIT = 10
_RECENT_EVENT_LIMIT = 50
# The city decides the venue's time zone and listing, so a pin far from it is a mistake.
_MAX_CITY_DISTANCE_KM = 150
# About 55 m of latitude.
_SAME_POSITION_DEGREES = 0.0005


async def find_venue(context: Context, venue_id: UUID) -> Venue | None:
    """Return the venue with its `city` loaded."""
    return await context.session.scalar(_select_venues().where(Venue.id == venue_id))


async def create_venue(context: Context, user_id: UUID, body: VenueCreate) -> Venue:
    if existing_venue := await find_created_row(context, Venue, body.id):
        if existing_venue.created_by != user_id:
            raise ConflictError("That venue already exists.")
        await context.session.refresh(existing_venue, ["city"])
        return existing_venue
    city = await context.session.get(City, body.city_id)
    if city is None:
        raise InvalidFieldError("cityId", "Choose a city from the list.")
    if calculate_distance_km(body.lat, body.lng, city.lat, city.lng) > _MAX_CITY_DISTANCE_KM:
        raise InvalidFieldError(
            "lat", f"The pin is too far from {city.name}. Move it, or choose another city."
        )
    venue = Venue(**body.model_dump(by_alias=False), city=city, created_by=user_id)
    context.session.add(venue)
    await context.session.flush()
    return venue


async def search_venues(context: Context, query: str, city_id: UUID | None) -> Sequence[Venue]:
    """Return venues anywhere whose name resembles `query`, those in `city_id` first."""
    search_name = normalize_name(query)
    statement = _select_venues().where(_has_similar_name(search_name))
    return await _fetch_venues(
        context,
        statement.order_by(
            (Venue.city_id == city_id).desc(),
            func.similarity(Venue.search_name, search_name).desc(),
        ),
    )


async def list_suggested_venues(
    context: Context, user_id: UUID, city_id: UUID | None
) -> Sequence[Venue]:
    """Return the venues of the user's latest events, then other venues in `city_id`."""
    recent_venue_ids = await context.session.scalars(
        select(Event.venue_id)
        .where(Event.created_by == user_id)
        .order_by(Event.starts_at.desc())
        .limit(_RECENT_EVENT_LIMIT)
    )
    is_recent = Venue.id.in_(set(recent_venue_ids))
    statement = _select_venues().where(or_(is_recent, Venue.city_id == city_id))
    return await _fetch_venues(context, statement.order_by(is_recent.desc(), Venue.search_name))


async def list_similar_venues(
    context: Context, name: str, city_id: UUID, lat: float | None, lng: float | None
) -> Sequence[Venue]:
    """Return the venues in `city_id` that a new one with this name and position may duplicate."""
    search_name = normalize_name(name)
    is_at_position: ColumnElement[bool] = false()
    if lat is not None and lng is not None:
        is_at_position = and_(
            func.abs(Venue.lat - lat) < _SAME_POSITION_DEGREES,
            func.abs(Venue.lng - lng) < _SAME_POSITION_DEGREES,
        )
    statement = _select_venues().where(
        Venue.city_id == city_id, or_(_has_similar_name(search_name), is_at_position)
    )
    return await _fetch_venues(
        context, statement.order_by(func.similarity(Venue.search_name, search_name).desc())
    )


def _select_venues() -> Select[Venue]:
    return select(Venue).options(joinedload(Venue.city))


def _has_similar_name(search_name: str) -> ColumnElement[bool]:
    return or_(
        Venue.search_name.contains(search_name, autoescape=True),
        Venue.search_name.bool_op("%")(search_name),
    )


async def _fetch_venues(context: Context, statement: Select[Venue]) -> Sequence[Venue]:
    return (await context.session.scalars(statement.order_by(Venue.id).limit(_RESULT_LIMIT))).all()

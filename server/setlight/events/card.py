"""The event card: the one representation of an event that every response embeds."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import aliased

from setlight.brands.models import Brand
from setlight.cities.models import City
from setlight.core.json_queries import (
    Expression,
    aggregate_json_array,
    build_json_object,
)
from setlight.core.schemas import ApiModel
from setlight.djs.models import Dj
from setlight.events.models import Event, EventStatus, LineupSlot
from setlight.media.urls import MediaVariant, build_media_url
from setlight.moderation.visibility import is_slot_confirmed
from setlight.venues.models import Venue


class CardVenue(ApiModel):
    id: UUID
    name: str
    address: str
    city_id: UUID
    city_name: str
    lat: float | None
    lng: float | None


class CardBrand(ApiModel):
    id: UUID
    name: str
    logo_url: str | None


class CardSlot(ApiModel):
    id: UUID
    dj_id: UUID
    name: str
    photo_thumb_url: str | None
    set_start: datetime | None
    set_end: datetime | None
    room: str | None
    b2b_group: int | None


class EventCard(ApiModel):
    id: UUID
    title: str
    status: EventStatus
    starts_at: datetime
    ends_at: datetime
    night_date: date
    time_zone: str
    is_start_time_known: bool
    is_end_estimated: bool
    flyer_url: str | None
    flyer_thumb_url: str | None
    ticket_url: str | None
    genre_ids: list[UUID]
    venue: CardVenue
    brand: CardBrand | None
    lineup: list[CardSlot]


def build_event_card(
    event: type[Event] = Event, /, **extra_fields: Expression
) -> ColumnElement[Any]:
    """Build the JSON of `EventCard` for `event`, which is in the enclosing query's FROM clause."""
    city = aliased(City)
    return build_json_object(
        id=event.id,
        title=event.title,
        status=event.status,
        startsAt=event.starts_at,
        endsAt=event.ends_at,
        nightDate=event.night_date,
        timeZone=select(city.tz).where(city.id == event.city_id).scalar_subquery(),
        isStartTimeKnown=event.is_start_time_known,
        isEndEstimated=event.is_end_estimated,
        flyerUrl=build_media_url(event.flyer_media_id, MediaVariant.FULL),
        flyerThumbUrl=build_media_url(event.flyer_media_id, MediaVariant.THUMB),
        ticketUrl=event.ticket_url,
        genreIds=event.genre_ids,
        venue=_build_venue(event),
        brand=_build_brand(event),
        lineup=_build_lineup(event),
        **extra_fields,
    )


def _build_venue(event: type[Event]) -> Expression:
    venue, city = aliased(Venue), aliased(City)
    venue_json = build_json_object(
        id=venue.id,
        name=venue.name,
        address=venue.address,
        cityId=venue.city_id,
        cityName=city.name,
        lat=venue.lat,
        lng=venue.lng,
    )
    return (
        select(venue_json)
        .where(venue.id == event.venue_id, city.id == venue.city_id)
        .scalar_subquery()
    )


def _build_brand(event: type[Event]) -> Expression:
    brand = aliased(Brand)
    logo_url = build_media_url(brand.logo_media_id, MediaVariant.THUMB)
    return (
        select(build_json_object(id=brand.id, name=brand.name, logoUrl=logo_url))
        .where(brand.id == event.brand_id, brand.removed_at.is_(None))
        .scalar_subquery()
    )


def _build_lineup(event: type[Event]) -> Expression:
    slot, dj = aliased(LineupSlot), aliased(Dj)
    slot_json = build_json_object(
        id=slot.id,
        djId=dj.id,
        name=dj.name,
        photoThumbUrl=build_media_url(dj.photo_media_id, MediaVariant.THUMB),
        setStart=slot.set_start,
        setEnd=slot.set_end,
        room=slot.room,
        b2bGroup=slot.b2b_group,
    )
    return (
        select(aggregate_json_array(slot_json, slot.set_start, slot.sort_index))
        .where(
            slot.event_id == event.id,
            is_slot_confirmed(slot),
            dj.id == slot.dj_id,
            dj.removed_at.is_(None),
        )
        .scalar_subquery()
    )

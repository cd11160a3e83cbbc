"""schema.org descriptions of the public pages, as JSON-LD."""

from typing import Any

from setlight.events.card import CardBrand, CardVenue
from setlight.events.models import EventStatus
from setlight.public_pages.service import PublicEvent

JsonLd = dict[str, Any]


def describe_event(event: PublicEvent, base_url: str) -> JsonLd:
    is_cancelled = event.status is EventStatus.CANCELLED
    start = event.starts_at if event.is_start_time_known else event.night_date
    names_by_dj_id = {slot.dj_id: slot.name for slot in event.lineup}
    has_tickets = event.ticket_url is not None and not is_cancelled
    return _create_node(
        "MusicEvent",
        name=event.title,
        url=f"{base_url}/e/{event.id}",
        description=event.description,
        image=event.flyer_url,
        startDate=start.isoformat(),
        endDate=None if event.is_end_estimated else event.ends_at.isoformat(),
        eventStatus=f"https://schema.org/Event{'Cancelled' if is_cancelled else 'Scheduled'}",
        location=_describe_venue(event.venue),
        performer=[
            _create_node("MusicGroup", name=name, url=f"{base_url}/d/{dj_id}")
            for dj_id, name in names_by_dj_id.items()
        ],
        organizer=_describe_brand(event.brand, base_url) if event.brand else None,
        offers=_create_node("Offer", url=event.ticket_url) if has_tickets else None,
    )


def describe_profile(
    schema_type: str, events: list[PublicEvent], base_url: str, **properties: object
) -> JsonLd:
    """`schema_type` is `MusicGroup` for a DJ and `Organization` for a brand."""
    return _create_node(
        schema_type, event=[describe_event(event, base_url) for event in events], **properties
    )


def _describe_brand(brand: CardBrand, base_url: str) -> JsonLd:
    return _create_node("Organization", name=brand.name, url=f"{base_url}/b/{brand.id}")


def _describe_venue(venue: CardVenue) -> JsonLd:
    position = {"@type": "GeoCoordinates", "latitude": venue.lat, "longitude": venue.lng}
    return _create_node(
        "Place",
        name=venue.name,
        address=_create_node(
            "PostalAddress", streetAddress=venue.address, addressLocality=venue.city_name
        ),
        geo=None if venue.lat is None else position,
    )


def _create_node(schema_type: str, **properties: object) -> JsonLd:
    """Properties with an empty value are left out."""
    return {"@type": schema_type} | {name: value for name, value in properties.items() if value}

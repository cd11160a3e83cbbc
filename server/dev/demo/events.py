"""Creates the demo brands, venues and events."""

from datetime import datetime, timedelta
from uuid import UUID

from dev.demo.accounts import PROMOTER, get_user_id
from dev.demo.catalog import Catalog, CatalogEvent, get_genre_ids, upload_files
from dev.demo.djs import DemoDjs
from dev.demo.schedule import OCCURRENCES, get_event_id, get_start_and_end
from setlight.accounts.models import Role
from setlight.accounts.service import get_or_create_user, grant_role
from setlight.brands.models import Brand
from setlight.brands.schemas import BrandCreate
from setlight.brands.service import create_brand
from setlight.cities.service import find_cities_by_name
from setlight.core.context import Context
from setlight.events.schemas import EventCreate
from setlight.events.service import create_event
from setlight.lineups.schemas import SlotInput
from setlight.media.models import MediaKind
from setlight.venues.models import Venue
from setlight.venues.schemas import VenueCreate
from setlight.venues.service import create_venue

_PROMOTER_BRAND_NAME = "Madhouse Nights"
# (title, occurrence)
_DRAFT = ("Nachtregen", 2)
_EVENT_WITH_MISSPELLED_DJ = ("Null Signal", -2)
_MISSPELLED_LINEUP = ["Oku Lindquist", "Madra Vey"]
# Later occurrences have no set times yet.
_LAST_OCCURRENCE_WITH_SET_TIMES = 0
_CELLAR_OPENING_DELAY = timedelta(minutes=30)
# Before the recent clips, so that a feed starts with clips.
_PUBLICATION_AGE = timedelta(days=3)


async def create_brands(context: Context, catalog: Catalog) -> dict[str, Brand]:
    """Return the brands by name. Each has its own owner."""
    owner_ids = {}
    for entry in catalog.brands:
        is_promoter_brand = entry.name == _PROMOTER_BRAND_NAME
        email = PROMOTER.email if is_promoter_brand else f"{entry.slug}@example.com"
        owner = await get_or_create_user(context, email, entry.name)
        grant_role(owner, Role.PROMOTER)
        owner_ids[entry.logo] = owner.id

    logo_ids = await upload_files(context, MediaKind.LOGO, owner_ids)
    brands = {}
    for entry in catalog.brands:
        body = BrandCreate(
            name=entry.name,
            kind=entry.kind,
            description=entry.description,
            logo_media_id=logo_ids[entry.logo],
        )
        brands[entry.name] = await create_brand(context, owner_ids[entry.logo], body)
    return brands


async def create_events(
    context: Context, catalog: Catalog, djs: DemoDjs, brands: dict[str, Brand]
) -> None:
    venues = await _create_venues(context, catalog)
    flyer_ids = await upload_files(
        context,
        MediaKind.FLYER,
        {entry.flyer: brands[entry.brand].owner_id for entry in catalog.events},
    )
    for entry in catalog.events:
        brand, venue = brands[entry.brand], venues[entry.venue]
        for occurrence in OCCURRENCES:
            starts_at, ends_at = get_start_and_end(entry, occurrence, context.now, venue.city.tz)
            body = EventCreate(
                id=get_event_id(entry.title, occurrence),
                title=entry.title,
                description=entry.description,
                status="draft" if (entry.title, occurrence) == _DRAFT else "published",
                brand_id=brand.id,
                venue_id=venue.id,
                starts_at=starts_at,
                ends_at=ends_at,
                flyer_media_id=flyer_ids[entry.flyer],
                ticket_url=entry.price and f"https://tickets.example.com/{entry.slug}",
                price_text=entry.price,
                minimum_age=21 if venue.city.country == "US" else 18,
                genre_ids=get_genre_ids(entry.genres),
                lineup=_build_lineup(entry, occurrence, starts_at, ends_at, djs.ids),
            )
            event = await create_event(context, brand.owner_id, body)
            event.published_at = event.published_at and context.now - _PUBLICATION_AGE


async def _create_venues(context: Context, catalog: Catalog) -> dict[str, Venue]:
    promoter_id = await get_user_id(context, PROMOTER)
    venues = {}
    for entry in catalog.venues:
        city = (await find_cities_by_name(context, entry.city))[0]
        body = VenueCreate(
            name=entry.name, address=entry.address, city_id=city.id, lat=entry.lat, lng=entry.lng
        )
        venues[entry.name] = await create_venue(context, promoter_id, body)
    return venues


def _build_lineup(
    entry: CatalogEvent,
    occurrence: int,
    starts_at: datetime,
    ends_at: datetime,
    dj_ids: dict[str, UUID],
) -> list[SlotInput]:
    is_misspelled = (entry.title, occurrence) == _EVENT_WITH_MISSPELLED_DJ
    names = _MISSPELLED_LINEUP if is_misspelled else entry.lineup
    main_dj_ids = [dj_ids[name] for name in names]
    cellar_dj_ids = [dj_ids[name] for name in entry.cellar_lineup]
    if occurrence > _LAST_OCCURRENCE_WITH_SET_TIMES:
        return [SlotInput(dj_id=dj_id) for dj_id in main_dj_ids + cellar_dj_ids]

    if not cellar_dj_ids:
        return _build_sets(main_dj_ids, starts_at, ends_at, room=None)
    return [
        *_build_sets(main_dj_ids, starts_at, ends_at, room="Main Hall"),
        *_build_sets(cellar_dj_ids, starts_at + _CELLAR_OPENING_DELAY, ends_at, room="Cellar"),
    ]


def _build_sets(
    dj_ids: list[UUID], starts_at: datetime, ends_at: datetime, room: str | None
) -> list[SlotInput]:
    """The first of `dj_ids` is the headliner, who plays last, until `ends_at`."""
    set_duration = timedelta(hours=(ends_at - starts_at) // timedelta(hours=len(dj_ids)))
    set_starts = [starts_at + set_duration * index for index in range(len(dj_ids))]
    set_ends = [*set_starts[1:], ends_at]
    return [
        SlotInput(dj_id=dj_id, set_start=set_start, set_end=set_end, room=room)
        for dj_id, set_start, set_end in zip(reversed(dj_ids), set_starts, set_ends, strict=True)
    ]

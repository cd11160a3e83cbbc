"""Creates the demo follows, saves and ticket clicks."""

from collections.abc import Sequence
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import func, insert, select, update

from dev.demo.accounts import FAN, get_user_id
from dev.demo.catalog import Catalog
from dev.demo.djs import DemoDjs
from dev.demo.schedule import get_event_id
from setlight.accounts.models import User
from setlight.brands.models import Brand
from setlight.core.context import Context
from setlight.events.models import Event, EventStatus
from setlight.follows.models import BrandFollow, DjFollow
from setlight.saved_events.models import SavedEvent

_FOLLOWER_COUNT = 400
_MIN_SAMPLE_SIZE = 12
_MIN_TICKET_CLICK_COUNT = 7

_FAN_DJ_NAMES = [
    "Madra Vey",
    "Oku Lindqvist",
    "Tamsin Roe",
    "Selva Marr",
    "Ines Okoro",
    "Nomad Ilse",
    "Juno Akande",
    "Søren Halvik",
]
_FAN_BRAND_NAMES = ["Madhouse Nights", "Hollow Records"]
# (title, occurrence)
_FAN_SAVES = [
    ("Hollow Frequencies", 0),
    ("Acid Orchard", 0),
    ("Null Signal", 0),
    ("Quicksilver", 0),
    ("Tiefdruck", 0),
    ("Low Tide", -1),
    ("Velvet Static", -1),
]

# (user id, id of the followed or saved row)
Pairs = list[tuple[UUID, UUID]]


async def create_audience(
    context: Context, catalog: Catalog, djs: DemoDjs, brands: dict[str, Brand]
) -> None:
    """Insert the rows in bulk, since one service call each would take most of a minute."""
    follower_ids = await _insert_followers(context)
    fan_id = await get_user_id(context, FAN)

    dj_follows = _sample_pairs(follower_ids, list(djs.ids.values()))
    dj_follows += [(fan_id, djs.ids[name]) for name in _FAN_DJ_NAMES]
    await _insert_follows(context, DjFollow, dj_follows)

    brand_follows = _sample_pairs(follower_ids, [brand.id for brand in brands.values()])
    brand_follows += [(fan_id, brands[name].id) for name in _FAN_BRAND_NAMES]
    await _insert_follows(context, BrandFollow, brand_follows)

    event_ids = [get_event_id(entry.title) for entry in catalog.events]
    saves = _sample_pairs(follower_ids[: _FOLLOWER_COUNT // 3], event_ids)
    saves += [(fan_id, get_event_id(title, occurrence)) for title, occurrence in _FAN_SAVES]
    await context.session.execute(
        insert(SavedEvent).values(saved_at=context.now),
        [{"user_id": user_id, "event_id": event_id} for user_id, event_id in saves],
    )
    await _set_ticket_click_counts(context)


async def _set_ticket_click_counts(context: Context) -> None:
    save_count = select(func.count()).where(SavedEvent.event_id == Event.id).scalar_subquery()
    await context.session.execute(
        update(Event)
        .where(Event.status == EventStatus.PUBLISHED, Event.ticket_url.is_not(None))
        .values(ticket_click_count=_MIN_TICKET_CLICK_COUNT + 2 * save_count)
    )


async def _insert_followers(context: Context) -> list[UUID]:
    """They have no email address, so nothing for them reaches the inbox."""
    user_ids = [uuid4() for _ in range(_FOLLOWER_COUNT)]
    await context.session.execute(
        insert(User).values(
            display_name="Setlight fan", created_at=context.now, terms_accepted_at=context.now
        ),
        [{"id": user_id} for user_id in user_ids],
    )
    return user_ids


def _sample_pairs(user_ids: Sequence[UUID], target_ids: Sequence[UUID]) -> Pairs:
    """Earlier targets get more users."""
    random = Random(0)
    pairs = []
    for index, target_id in enumerate(target_ids):
        sample_size = max(_MIN_SAMPLE_SIZE, int(len(user_ids) * 0.96 * 0.87**index))
        pairs += [(user_id, target_id) for user_id in random.sample(user_ids, sample_size)]
    return pairs


async def _insert_follows(
    context: Context, model: type[DjFollow | BrandFollow], pairs: Pairs
) -> None:
    await context.session.execute(
        insert(model).values(created_at=context.now),
        [{"user_id": user_id, "target_id": target_id} for user_id, target_id in pairs],
    )

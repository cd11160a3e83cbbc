"""Inserts rows with defaults, so that a test states only the values that matter to it."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy.orm import joinedload

from setlight.accounts.models import User
from setlight.accounts.sessions import create_session
from setlight.brands.models import Brand, BrandKind
from setlight.cities.service import find_cities_by_name
from setlight.clips.models import Clip, ClipStatus
from setlight.djs.models import Dj
from setlight.events.models import Event, EventSource, EventStatus, LineupSlot, SlotState
from setlight.follows.models import BrandFollow, DjFollow
from setlight.genres.reference_data import get_genre_id
from setlight.media.models import Media, MediaKind
from setlight.moderation.models import Block
from setlight.saved_events.models import SavedEvent
from setlight.venues.models import Venue


def get_genre_ids(*names):
    return [get_genre_id(name) for name in names]


class Factory:
    def __init__(self, context):
        self.context = context
        self.session = context.session
        self.now = context.now
        self._cities_by_name = {}

    async def insert_row(self, row):
        self.session.add(row)
        await self.session.flush()
        return row

    async def update_row(self, row, **values):
        for name, value in values.items():
            setattr(row, name, value)
        await self.session.flush()

    async def reload_row(self, row):
        """Return the row's current state in the database, or None if it was deleted."""
        return await self.session.get(type(row), row.id, populate_existing=True)

    async def get_city(self, name="Berlin"):
        if name not in self._cities_by_name:
            self._cities_by_name[name] = (await find_cities_by_name(self.context, name))[0]
        return self._cities_by_name[name]

    async def create_user(self, **values):
        defaults = {
            "email": f"{uuid4().hex[:10]}@example.com",
            "display_name": "Lena Kraus",
            "home_city_id": (await self.get_city()).id,
            "created_at": self.now,
            "terms_accepted_at": self.now,
            "onboarded_at": self.now,
        }
        return await self.insert_row(User(**defaults | values))

    async def create_session(self, user):
        token = create_session(self.context, user)
        await self.session.flush()
        return token

    async def create_media(self, kind=MediaKind.FLYER, **values):
        """Insert the row only, without files."""
        return await self.insert_row(Media(kind=kind, **{"created_at": self.now} | values))

    async def create_dj(self, name="Madra Vey", **values):
        return await self.insert_row(Dj(name=name, **{"created_at": self.now} | values))

    async def create_brand(self, name="Madhouse Nights", *, owner=None, **values):
        owner = owner or await self.create_user()
        defaults = {"owner_id": owner.id, "kind": BrandKind.SERIES, "created_at": self.now}
        return await self.insert_row(Brand(name=name, **defaults | values))

    async def create_venue(self, name="Kesselwerk", *, city_name="Berlin", **values):
        city = await self.get_city(city_name)
        defaults = {"address": "Kesselufer 18", "city": city, "lat": city.lat, "lng": city.lng}
        return await self.insert_row(Venue(name=name, **defaults | values))

    async def create_event(
        self, title="Hollow Frequencies", *, venue=None, starts_at=None, djs=(), **values
    ):
        """By default: published, in Berlin, starting in 3 hours and lasting 6."""
        venue = venue or await self.create_venue()
        await self.session.get(
            Venue, venue.id, options=[joinedload(Venue.city)], populate_existing=True
        )
        starts_at = starts_at or self.now + timedelta(hours=3)
        ends_at = values.pop("ends_at", starts_at + timedelta(hours=6))
        defaults = {
            "status": EventStatus.PUBLISHED,
            "source": EventSource.PROMOTER,
            "created_at": self.now,
            "published_at": self.now,
        }
        event = Event(title=title, **defaults | values)
        event.set_schedule(venue, starts_at, ends_at)
        await self.insert_row(event)
        for sort_index, dj in enumerate(djs):
            await self.create_slot(event, dj, sort_index=sort_index)
        return event

    async def create_slot(self, event, dj, state=SlotState.CONFIRMED, **values):
        return await self.insert_row(
            LineupSlot(
                event_id=event.id, event_ends_at=event.ends_at, dj_id=dj.id, state=state, **values
            )
        )

    async def create_clip(self, dj, **values):
        media = await self.create_media(MediaKind.CLIP, owner_id=dj.claimed_by)
        defaults = {"duration_sec": 45, "status": ClipStatus.LIVE, "posted_at": self.now}
        return await self.insert_row(Clip(dj_id=dj.id, media_id=media.id, **defaults | values))

    async def create_follow(self, user, target):
        model = DjFollow if isinstance(target, Dj) else BrandFollow
        await self.insert_row(model(user_id=user.id, target_id=target.id, created_at=self.now))

    async def create_save(self, user, event):
        await self.insert_row(SavedEvent(user_id=user.id, event_id=event.id, saved_at=self.now))

    async def create_block(self, user, blocked_user):
        await self.insert_row(
            Block(user_id=user.id, blocked_user_id=blocked_user.id, created_at=self.now)
        )

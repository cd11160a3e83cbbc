from datetime import date, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKeyConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from setlight.core.database import Base, PrimaryKey, define_foreign_key, define_trigram_index
from setlight.core.text import normalize_name
from setlight.events.nights import get_night_date
from setlight.venues.models import Venue

MAX_EVENT_DURATION = timedelta(hours=24)

_IS_PUBLISHED = text("status = 'published'")
_IS_DRAFT = text("status = 'draft'")
_IS_NOT_ARCHIVED = text("NOT is_archived")


class EventStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    CANCELLED = "cancelled"


class EventSource(StrEnum):
    PROMOTER = "promoter"
    DJ = "dj"
    IMPORT = "import"


class SlotState(StrEnum):
    CONFIRMED = "confirmed"
    REQUESTED = "requested"
    REJECTED = "rejected"
    DECLINED = "declined"


class Event(Base):
    __tablename__ = "event"
    __table_args__ = (
        CheckConstraint(
            "ends_at > starts_at AND ends_at - starts_at <= interval '24 hours'", name="duration"
        ),
        UniqueConstraint("id", "ends_at"),
        # No index on `starts_at` alone covers all events: the planner would prefer it to these two.
        Index(
            "ix_event_city_start",
            "city_id",
            "starts_at",
            "id",
            # With these, the city picker counts upcoming events without reading their rows.
            postgresql_include=["ends_at", "removed_at"],
            postgresql_where=_IS_PUBLISHED,
        ),
        Index("ix_event_city_night", "city_id", "night_date", postgresql_where=_IS_PUBLISHED),
        Index("ix_event_unarchived_start", "starts_at", "id", postgresql_where=_IS_NOT_ARCHIVED),
        define_trigram_index("event", "search_name", postgresql_where=_IS_NOT_ARCHIVED),
        Index(None, "venue_id", "starts_at", "id"),
        Index(None, "brand_id", "starts_at", "id"),
        Index(None, "created_by", "starts_at", "id"),
        Index("ix_event_owner_draft", "created_by", "starts_at", "id", postgresql_where=_IS_DRAFT),
    )

    id: Mapped[PrimaryKey]
    brand_id: Mapped[UUID | None] = define_foreign_key("brand", "SET NULL", index=False)
    created_by: Mapped[UUID | None] = define_foreign_key("app_user", "SET NULL", index=False)
    series_id: Mapped[UUID | None]
    title: Mapped[str]
    search_name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    price_text: Mapped[str | None]
    minimum_age: Mapped[int | None]
    flyer_media_id: Mapped[UUID | None] = define_foreign_key("media", "SET NULL")
    ticket_url: Mapped[str | None]
    genre_ids: Mapped[list[UUID]] = mapped_column(default=list)
    status: Mapped[EventStatus]
    source: Mapped[EventSource]
    # The iCalendar SEQUENCE.
    sequence: Mapped[int] = mapped_column(default=0)
    ticket_click_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime]
    published_at: Mapped[datetime | None]
    removed_at: Mapped[datetime | None]

    # Assigned together by `set_schedule`.
    venue_id: Mapped[UUID] = define_foreign_key("venue", "RESTRICT", index=False)
    city_id: Mapped[UUID] = define_foreign_key("city", "RESTRICT", index=False)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    night_date: Mapped[date]
    # A periodic task sets it after the event has ended, which drops it from the search indexes.
    is_archived: Mapped[bool] = mapped_column(default=False)

    is_start_time_known: Mapped[bool] = mapped_column(default=True)
    is_end_estimated: Mapped[bool] = mapped_column(default=False)

    venue: Mapped[Venue] = relationship(lazy="raise")
    slots: Mapped[list["LineupSlot"]] = relationship(
        lazy="raise",
        cascade="all, delete-orphan",
        passive_deletes=True,
        order_by="LineupSlot.sort_index",
    )

    @validates("title")
    def update_search_name(self, _: str, title: str) -> str:
        self.search_name = normalize_name(title)
        return title

    def set_schedule(self, venue: Venue, starts_at: datetime, ends_at: datetime) -> None:
        """Assign the venue, the times and the columns derived from them. Reads `venue.city`."""
        self.venue = venue
        self.city_id = venue.city_id
        self.starts_at = starts_at
        self.ends_at = ends_at
        self.night_date = get_night_date(starts_at, venue.city.tz)
        self.is_archived = False


class LineupSlot(Base):
    """One set. A DJ who plays twice at an event has two slots."""

    __tablename__ = "lineup_slot"
    __table_args__ = (
        ForeignKeyConstraint(
            ["event_id", "event_ends_at"],
            ["event.id", "event.ends_at"],
            ondelete="CASCADE",
            onupdate="CASCADE",
        ),
        Index(None, "event_id", "dj_id"),
        Index(None, "dj_id", "event_ends_at", "event_id"),
    )

    id: Mapped[PrimaryKey]
    event_id: Mapped[UUID]
    # A copy that lets a DJ's upcoming events be read without their history. The foreign key
    # keeps it current.
    event_ends_at: Mapped[datetime]
    dj_id: Mapped[UUID] = define_foreign_key("dj", "CASCADE", index=False)
    state: Mapped[SlotState]
    set_start: Mapped[datetime | None]
    set_end: Mapped[datetime | None]
    room: Mapped[str | None]
    sort_index: Mapped[int] = mapped_column(default=0)
    # Slots of one event with the same value play back to back.
    b2b_group: Mapped[int | None]

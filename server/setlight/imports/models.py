from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, LargeBinary, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from setlight.core.database import Base, PrimaryKey, define_foreign_key


class SourceState(StrEnum):
    # The first sync has not finished.
    PENDING = "pending"
    OK = "ok"
    FAILING = "failing"


class LinkedSource(Base):
    """A URL that is synced periodically, or a calendar file that was uploaded."""

    __tablename__ = "linked_source"
    __table_args__ = (CheckConstraint("(url IS NULL) <> (file_name IS NULL)", name="url_or_file"),)

    id: Mapped[PrimaryKey]
    dj_id: Mapped[UUID] = define_foreign_key("dj", "CASCADE")
    url: Mapped[str | None]
    file_name: Mapped[str | None]
    # Deleted by the sync that reads it, because a calendar may hold private entries.
    file_content: Mapped[bytes | None] = mapped_column(LargeBinary, deferred=True)
    # The DJ states that the events without a lineup are theirs too.
    is_own_schedule: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    state: Mapped[SourceState] = mapped_column(default=SourceState.PENDING)
    is_syncing: Mapped[bool] = mapped_column(default=False)
    last_sync_at: Mapped[datetime | None]
    failing_since: Mapped[datetime | None]
    error_message: Mapped[str | None]
    # The site refuses automated requests or has no event data, so another source is needed.
    is_unsupported: Mapped[bool] = mapped_column(default=False)

    # From the last sync that imported content.
    imported_at: Mapped[datetime | None]
    etag: Mapped[str | None]
    last_modified: Mapped[str | None]
    event_count: Mapped[int] = mapped_column(default=0)
    skipped_count: Mapped[int] = mapped_column(default=0)
    skipped_items: Mapped[list[dict[str, Any]]] = mapped_column(default=list)


class ImportRecord(Base):
    """Links one entry of a source or of an operator's file to its event."""

    __tablename__ = "import_record"
    __table_args__ = (UniqueConstraint("key"),)

    id: Mapped[PrimaryKey]
    # A digest of the entry's identity, including its source.
    key: Mapped[str]
    # None for an operator's file.
    source_id: Mapped[UUID | None] = define_foreign_key("linked_source", "CASCADE")
    event_id: Mapped[UUID] = define_foreign_key("event", "CASCADE")
    # Only an event's primary record changes its title, times, venue and status.
    is_primary: Mapped[bool]
    # The DJs that the entry listed when it was last imported.
    dj_ids: Mapped[list[UUID]] = mapped_column(default=list)

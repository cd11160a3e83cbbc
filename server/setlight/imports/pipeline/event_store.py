"""Stores resolved listings, and records which entry each event came from."""

from collections.abc import Set
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from setlight.core.context import Context
from setlight.djs.models import Dj
from setlight.events.models import Event, EventSource, EventStatus
from setlight.imports.models import ImportRecord
from setlight.imports.parsers.types import InvalidItemError
from setlight.imports.pipeline import event_writer
from setlight.imports.pipeline.deduplication import find_matching_event, is_concurrent
from setlight.imports.pipeline.resolved_event import ResolvedEvent
from setlight.saved_events.models import SavedEvent


class Outcome(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"


class EventStore:
    """Serves one import. `source_id` and `linking_dj` are None for an operator's file."""

    def __init__(self, context: Context, source_id: UUID | None, linking_dj: Dj | None) -> None:
        self._context = context
        self._session = context.session
        self._source_id = source_id
        self._linking_dj = linking_dj
        self.event_ids: set[UUID] = set()

    async def store_listing(self, key: str, listing: ResolvedEvent, keys: Set[str]) -> Outcome:
        """Store the entry `key`, which is one of the input's `keys`."""
        record = await self._session.scalar(select(ImportRecord).where(ImportRecord.key == key))
        event = await self._load_event(record.event_id) if record else None
        if record and event and not self._is_still_same_event(record, event, listing):
            if event.starts_at > self._context.now:
                await self._withdraw_entry(record, event)
            else:
                await self._session.delete(record)
            record = event = None
        event = event or await find_matching_event(self._context, listing, self.event_ids)
        is_new = event is None
        if event is None:
            event = event_writer.create_event(self._context, listing)
        elif event.removed_at is not None:
            raise InvalidItemError("A moderator removed this event.")
        elif event.source != EventSource.IMPORT and self._linking_dj is None:
            raise InvalidItemError(f"Its organiser already lists it as “{event.title}”.")
        other_records = [] if is_new else await self._list_other_records(event, key)
        record = record or ImportRecord(
            key=key, source_id=self._source_id, event_id=event.id, is_primary=False, dj_ids=[]
        )
        if self._linking_dj and event.source != EventSource.IMPORT:
            has_changed = listing.status == event.status == EventStatus.PUBLISHED and (
                await event_writer.request_slot(self._context, event, self._linking_dj)
            )
        else:
            self._assign_primary_record(record, other_records, keys)
            has_changed = self._apply_listing(event, listing, record, other_records, is_new=is_new)
        # The record has no relationship to its event, which therefore has to be inserted first.
        await self._session.flush()
        self._session.add(record)
        self.event_ids.add(event.id)
        if is_new:
            return Outcome.CREATED
        return Outcome.UPDATED if has_changed else Outcome.UNCHANGED

    async def withdraw_entries(self, listed_keys: Set[str] | None, refused_keys: Set[str]) -> None:
        """Withdraw the source's entries that are no longer the DJ's.

        Those are the ones in `refused_keys`, and the upcoming ones outside `listed_keys`, which is
        None for a source that may show only some of its entries.
        """
        rows = await self._session.execute(
            select(ImportRecord, Event.starts_at > self._context.now)
            .join(Event)
            .where(ImportRecord.source_id == self._source_id)
        )
        for record, is_upcoming in rows.all():
            is_missing = listed_keys is not None and record.key not in listed_keys
            if record.key in refused_keys or (is_missing and is_upcoming):
                await self._withdraw_entry(record, await self._load_event(record.event_id))

    def _is_still_same_event(
        self, record: ImportRecord, event: Event, listing: ResolvedEvent
    ) -> bool:
        """A primary entry can move its event until it is over; then its id names a new edition."""
        can_move_event = record.is_primary and event.ends_at > self._context.now
        return can_move_event or is_concurrent(listing, event)

    def _assign_primary_record(
        self, record: ImportRecord, other_records: list[ImportRecord], keys: Set[str]
    ) -> None:
        """`record` succeeds a primary record that is gone, or whose entry changed its identity."""
        primary = next((item for item in other_records if item.is_primary), None)
        is_same_source = primary and self._source_id and primary.source_id == self._source_id
        if primary and is_same_source and primary.key not in keys:
            record.dj_ids, primary.dj_ids = primary.dj_ids, []
            primary.is_primary = False
        record.is_primary = primary is None or not primary.is_primary

    def _apply_listing(
        self,
        event: Event,
        listing: ResolvedEvent,
        record: ImportRecord,
        other_records: list[ImportRecord],
        *,
        is_new: bool,
    ) -> bool:
        has_changed = False
        listed_dj_ids: set[UUID] = set()
        if record.is_primary and not is_new:
            has_changed = event_writer.update_event(self._context, event, listing)
        # When another entry cancels an event that goes ahead, only its own DJs are off.
        if listing.status == EventStatus.PUBLISHED or event.status == EventStatus.CANCELLED:
            listed_dj_ids = listing.dj_ids | listing.ambiguous_dj_ids.intersection(record.dj_ids)
            has_changed |= event_writer.write_lineup(
                self._context, event, listing, is_primary=record.is_primary
            )
        has_changed |= _remove_unlisted_djs(
            event, set(record.dj_ids) - listed_dj_ids, other_records
        )
        record.dj_ids = sorted(listed_dj_ids)
        if has_changed and not is_new:
            event.sequence += 1
        return has_changed

    async def _withdraw_entry(self, record: ImportRecord, event: Event) -> None:
        """Take the entry's DJs off the lineup, and delete the event if nothing else needs it."""
        other_records = await self._list_other_records(event, record.key)
        _remove_unlisted_djs(event, set(record.dj_ids), other_records)
        await self._session.delete(record)
        await self._session.flush()
        is_needed = other_records or event.slots or event.removed_at
        if event.source == EventSource.IMPORT and not is_needed:
            saves = select(SavedEvent).where(SavedEvent.event_id == event.id)
            if not await self._session.scalar(select(saves.exists())):
                await self._session.delete(event)

    async def _load_event(self, event_id: UUID) -> Event:
        statement = select(Event).where(Event.id == event_id).options(joinedload(Event.slots))
        return (await self._session.scalars(statement)).unique().one()

    async def _list_other_records(self, event: Event, key: str) -> list[ImportRecord]:
        statement = select(ImportRecord).where(
            ImportRecord.event_id == event.id, ImportRecord.key != key
        )
        return list(await self._session.scalars(statement))


def _remove_unlisted_djs(
    event: Event, dj_ids: set[UUID], other_records: list[ImportRecord]
) -> bool:
    return event_writer.remove_djs(
        event, dj_ids.difference(*(record.dj_ids for record in other_records))
    )

"""Resolves the venue, the times and the lineup of a parsed event."""

from contextlib import suppress
from zoneinfo import ZoneInfo

from setlight.djs.models import Dj
from setlight.events.models import EventStatus
from setlight.events.schemas import MAX_TITLE_LENGTH
from setlight.imports.parsers.types import (
    OVERSIZED_LINEUP_REASON,
    InvalidItemError,
    ParsedEvent,
    ParsedSet,
    SkippedItem,
)
from setlight.imports.pipeline.dj_resolver import DjResolver, is_dj_mentioned
from setlight.imports.pipeline.resolved_event import ResolvedEvent, ResolvedSlot
from setlight.imports.pipeline.schedule import build_schedule, convert_to_utc
from setlight.imports.pipeline.venue_resolver import VenueResolver
from setlight.lineups.parser import ParsedSlot
from setlight.lineups.schemas import MAX_SLOT_COUNT
from setlight.venues.models import Venue

_Entry = tuple[ParsedSet, list[ParsedSlot]]


class DjNotListedError(InvalidItemError):
    """The event is on a DJ's linked source, but it is not theirs."""


class EventResolver:
    def __init__(
        self,
        venue_resolver: VenueResolver,
        dj_resolver: DjResolver,
        linking_dj: Dj | None,
        *,
        is_own_schedule: bool,
    ) -> None:
        self._venue_resolver = venue_resolver
        self._dj_resolver = dj_resolver
        self._linking_dj = linking_dj
        self._is_own_schedule = is_own_schedule

    async def resolve_event(
        self, event: ParsedEvent, skipped_items: list[SkippedItem]
    ) -> ResolvedEvent:
        """Append the names that are left out to `skipped_items`. A new DJ is not stored yet."""
        entries = [(item, self._dj_resolver.split_entry(item.artists)) for item in event.sets]
        if self._linking_dj:
            entries = self._include_linking_dj(self._linking_dj, event, entries)
        if sum(len(slots) for _, slots in entries) > MAX_SLOT_COUNT:
            raise InvalidItemError(OVERSIZED_LINEUP_REASON)
        event, venue = await self._resolve_location(event)
        zone = ZoneInfo(venue.city.tz)
        title = event.title or f"{event.sets[0].artists if event.sets else 'Night'} at {venue.name}"
        resolved_event = ResolvedEvent(
            title=title[:MAX_TITLE_LENGTH],
            venue=venue,
            schedule=build_schedule(event, zone),
            status=EventStatus.CANCELLED if event.is_cancelled else EventStatus.PUBLISHED,
            ticket_url=event.ticket_url,
            slots=[],
        )
        for parsed_set, parsed_slots in entries:
            reasons = self._append_slots(resolved_event, parsed_set, parsed_slots, zone)
            skipped_items.extend(SkippedItem(event.label, reason) for reason in reasons)
        return resolved_event

    async def _resolve_location(self, event: ParsedEvent) -> tuple[ParsedEvent, Venue]:
        """Return the reading of `event` whose venue resolves, with that venue."""
        try:
            return event, await self._venue_resolver.resolve_venue(event.venue)
        except InvalidItemError:
            if event.alternative:
                with suppress(InvalidItemError):
                    return await self._resolve_location(event.alternative)
            raise

    def _include_linking_dj(
        self, dj: Dj, event: ParsedEvent, entries: list[_Entry]
    ) -> list[_Entry]:
        if any(dj in self._dj_resolver.find_djs(slot) for _, slots in entries for slot in slots):
            return entries
        # Beside a stated lineup, a mention in the description may be of a past or similar artist.
        has_lineup = any(slots for _, slots in entries)
        text = event.title if has_lineup else f"{event.title} {event.description}"
        if is_dj_mentioned(dj, text) or (self._is_own_schedule and not has_lineup):
            return [(ParsedSet(dj.name), [ParsedSlot(dj.name)]), *entries]
        raise DjNotListedError(f"It doesn’t name {dj.name}.")

    def _append_slots(
        self,
        event: ResolvedEvent,
        parsed_set: ParsedSet,
        parsed_slots: list[ParsedSlot],
        zone: ZoneInfo,
    ) -> list[str]:
        """Return the reason for each name that is left out."""
        reasons = [] if parsed_slots else [f"“{parsed_set.artists}” isn’t an artist’s name."]
        first_index = len(event.slots)
        for parsed_slot in parsed_slots:
            djs = self._dj_resolver.find_djs(parsed_slot) or [
                self._dj_resolver.build_dj(parsed_slot)
            ]
            visible_djs = [dj for dj in djs if dj.removed_at is None]
            if len(visible_djs) > 1:
                event.ambiguous_dj_ids.update(dj.id for dj in visible_djs)
                reasons.append(f"Several DJs are called {parsed_slot.name}, so none was added.")
            elif visible_djs:
                slot = ResolvedSlot(
                    dj=visible_djs[0],
                    set_start=parsed_set.start and convert_to_utc(parsed_set.start, zone),
                    set_end=parsed_set.end and convert_to_utc(parsed_set.end, zone),
                    room=parsed_set.room,
                    b2b_group=first_index if parsed_slot.b2b_group else None,
                )
                if slot not in event.slots:
                    event.slots.append(slot)
        return reasons

"""The pipeline of every import: resolve venue, times and DJs, deduplicate, and store."""

import hashlib
from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass, field, replace
from datetime import datetime
from uuid import NAMESPACE_URL, UUID, uuid5

from setlight.core.context import Context
from setlight.core.locks import acquire_lock
from setlight.core.text import normalize_name
from setlight.djs.models import Dj
from setlight.imports.models import LinkedSource
from setlight.imports.parsers.types import InvalidItemError, ParsedEvent, ParseResult, SkippedItem
from setlight.imports.pipeline.dj_resolver import DjResolver
from setlight.imports.pipeline.event_resolver import DjNotListedError, EventResolver
from setlight.imports.pipeline.event_store import EventStore, Outcome
from setlight.imports.pipeline.resolved_event import ResolvedEvent
from setlight.imports.pipeline.venue_resolver import LocationDefaults, VenueResolver

# Called once per parsed event, with None for one that is skipped.
ProgressCallback = Callable[[ResolvedEvent | None], None]

_IMPORT_LOCK_NAME = "setlight.imports"


@dataclass
class ImportReport:
    outcome_counts: Counter[Outcome] = field(default_factory=Counter)
    skipped_items: list[SkippedItem] = field(default_factory=list)
    # Distinct events: two entries can describe one.
    event_count: int = 0
    created_dj_count: int = 0


async def import_events(
    context: Context,
    parse_result: ParseResult,
    defaults: LocationDefaults,
    *,
    source: LinkedSource | None = None,
    on_progress: ProgressCallback = lambda _: None,
) -> ImportReport:
    """Import into the transaction of `context`. Without `source`, the input is an operator's."""
    # Concurrent imports would each create the same venue, DJ or event.
    await acquire_lock(context, _IMPORT_LOCK_NAME)
    linking_dj = await context.session.get_one(Dj, source.dj_id) if source else None
    dj_resolver = DjResolver(context, linking_dj)
    await dj_resolver.load_djs(item.artists for event in parse_result.events for item in event.sets)
    event_resolver = EventResolver(
        VenueResolver(context, defaults),
        dj_resolver,
        linking_dj,
        is_own_schedule=source is not None and source.is_own_schedule,
    )
    store = EventStore(context, source.id if source else None, linking_dj)
    report = ImportReport(skipped_items=list(parse_result.skipped_items))
    keys = {_build_key(event, source, defaults) for event in parse_result.events}
    refused_keys = set()
    # Entries with a time go first, so that they become the primary ones among duplicates.
    for event in sorted(parse_result.events, key=lambda item: not isinstance(item.start, datetime)):
        key = _build_key(event, source, defaults)
        try:
            listing = await event_resolver.resolve_event(event, report.skipped_items)
            listing = replace(listing, series_id=_build_series_id(event, source, defaults))
            report.outcome_counts[await store.store_listing(key, listing, keys)] += 1
            on_progress(listing)
        except InvalidItemError as error:
            if isinstance(error, DjNotListedError):
                refused_keys.add(key)
            report.skipped_items.append(SkippedItem(event.label, str(error)))
            on_progress(None)
    if source:
        await store.withdraw_entries(keys if parse_result.is_exhaustive else None, refused_keys)
    await context.session.flush()
    report.event_count = len(store.event_ids)
    report.created_dj_count = dj_resolver.count_created_djs()
    return report


def _build_key(event: ParsedEvent, source: LinkedSource | None, defaults: LocationDefaults) -> str:
    """An external id is unique within a source. Operators' files may share one, as in "1"."""
    venue_name = normalize_name(event.venue.name or defaults.venue_name or "")
    if event.external_id is None:
        identity = [normalize_name(event.label), event.start.isoformat(), venue_name]
    else:
        identity = [event.external_id] if source else [event.external_id, venue_name]
    scope = [str(source.id)] if source else [normalize_name(event.venue.locality or "")]
    return hashlib.sha256("\n".join(scope + identity).encode()).hexdigest()


def _build_series_id(
    event: ParsedEvent, source: LinkedSource | None, defaults: LocationDefaults
) -> UUID | None:
    if event.external_series_id is None:
        return None
    series_key = _build_key(replace(event, external_id=event.external_series_id), source, defaults)
    return uuid5(NAMESPACE_URL, f"setlight:series:{series_key}")

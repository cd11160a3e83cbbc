"""Dating of the sets of one event, for files that do not advance the date after midnight."""

from collections import defaultdict
from dataclasses import replace
from datetime import datetime, time, timedelta

from setlight.events.models import MAX_EVENT_DURATION
from setlight.imports.parsers.types import ParsedSet

_DAY = timedelta(days=1)

# The start and the end of a timed set, with the set itself. A set without an end has no length.
_TimedSet = tuple[datetime, datetime, ParsedSet]
_Chain = list[_TimedSet]


def date_sets(sets: list[ParsedSet]) -> list[ParsedSet]:
    """Return `sets` in playing order with corrected dates, and the sets without times last.

    An end before its start lies on the next day. When all starts have one date, a set follows the
    set of its room that ends as it starts, and the event opens where that makes it shortest.
    """
    timed_sets = sorted(
        ((item.start, _get_end(item.start, item.end), item) for item in sets if item.start),
        key=lambda timed_set: timed_set[0],
    )
    if len({start.date() for start, _, _ in timed_sets}) == 1:
        timed_sets = _align_chains(_build_chains(timed_sets))
    dated_sets = [
        replace(item, start=start, end=end if end > start else None)
        for start, end, item in sorted(timed_sets, key=lambda timed_set: timed_set[0])
    ]
    return dated_sets + [replace(item, end=None) for item in sets if item.start is None]


def split_sets(dated_sets: list[ParsedSet]) -> list[list[ParsedSet]]:
    """Split the result of `date_sets` into events of at most 24 hours."""
    parts: list[list[ParsedSet]] = []
    remaining_sets = dated_sets
    while remaining_sets:
        first_set, *later_sets = remaining_sets
        if first_set.start is None:
            return [*parts, remaining_sets]
        limit = first_set.start + MAX_EVENT_DURATION
        parts.append([first_set, *(item for item in later_sets if _ends_by(item, limit))])
        remaining_sets = [item for item in later_sets if not _ends_by(item, limit)]
    return parts


def _ends_by(item: ParsedSet, limit: datetime) -> bool:
    return item.start is None or (item.start < limit and (item.end or item.start) <= limit)


def _get_end(start: datetime, written_end: datetime | None) -> datetime:
    if written_end is None:
        return start
    return written_end if written_end >= start else start + (written_end - start) % _DAY


def _build_chains(timed_sets: list[_TimedSet]) -> list[_Chain]:
    """Group the sets into runs without a break, each dated onwards from its first set."""
    sets_by_start: dict[tuple[str | None, time], list[_TimedSet]] = defaultdict(list)
    for timed_set in timed_sets:
        sets_by_start[timed_set[2].room, timed_set[0].time()].append(timed_set)
    end_keys = {(item.room, end.time()) for start, end, item in timed_sets if end > start}
    chains = []
    # Sets that follow no other set come first. Any that are left over form a 24-hour cycle.
    for key in sorted(sets_by_start, key=lambda key: key in end_keys):
        chain = sets_by_start.pop(key, [])
        # The loop also visits the sets that it appends.
        for _, previous_end, previous_set in chain:
            successors = sets_by_start.pop((previous_set.room, previous_end.time()), [])
            chain += [
                (previous_end, previous_end + (end - start), item)
                for start, end, item in successors
            ]
        if chain:
            chains.append(chain)
    return chains


def _align_chains(chains: list[_Chain]) -> list[_TimedSet]:
    """Move the chains that start before the opening time to the next day."""

    def arrange_sets(opening: datetime) -> list[_TimedSet]:
        return [
            (start + _DAY, end + _DAY, item) if chain[0][0] < opening else (start, end, item)
            for chain in chains
            for start, end, item in chain
        ]

    def measure_duration(opening: datetime) -> timedelta:
        return max(end for _, end, _ in arrange_sets(opening)) - opening

    return arrange_sets(min(sorted(chain[0][0] for chain in chains), key=measure_duration))

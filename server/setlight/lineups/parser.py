"""Parser for lineups as promoters write them. It is pure: callers supply the known names.

Text is split into lines, a line into items (one set each), and an item into artists. At every
level a known name wins over a separator, so "Lexy & K-Paul" stays whole when that act is known.
"""

import re
import unicodedata
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import time

from setlight.lineups.name_cleanup import (
    find_qualifier,
    is_artist_name,
    strip_annotations,
    strip_brackets,
)
from setlight.lineups.time_parser import SetTimes, extract_set_times

NamePredicate = Callable[[str], bool]

_ITEM_SEPARATOR = re.compile(r"[,;•·|]| /+ |//+ |(?<=[^\W\d]{3})/(?=[^/]{3})")
_B2B_SEPARATOR = re.compile(
    r" (?:b[2-4]b\.?|f2f|back[ -](?:to|2)[ -]back)(?: |$)|^b2b | (?:vs\.?|x|×) ", re.IGNORECASE
)
# "Nova & The Comets" is one act, and "Nova live & DJ set" is one artist.
_GUEST_SEPARATOR = re.compile(
    r" (?:feat\.?|ft\.?|featuring|w/|hosted by) "
    r"| (?:[&+]|and) (?!the |live\b|dj[ -]?set\b)",
    re.IGNORECASE,
)
_BULLET = re.compile(r"^(?:(?:[-–—*>+&~]+|/+|\d{1,2}[.)]|and|plus) )+", re.IGNORECASE)
_HOST = re.compile(r"^(.+?) (?:(?:presents?|pres\.?|invites?) ?:?|w/)(?: |$)", re.IGNORECASE)
# A label starts with a letter, since "11pm: Nova" starts with a time.
_LABEL = re.compile(r"^([^\W\d][^:()]*):(?: |$)")
_ROOM = re.compile(r"(?:room|floor|stage) ?\w{1,3}|.+[ -](?:room|floor|stage)", re.IGNORECASE)
_GENERIC_LABEL = re.compile(
    r"line[ -]?up|djs?|artists|music|support|timetable|set times|with|featuring|live"
    r"|headliners?|(?:special )?guests?|residents?|warm[ -]?up",
    re.IGNORECASE,
)
_BRACKETED = re.compile(r"\([^()]*\)|\[[^\[\]]*\]")
_MATHEMATICAL_LETTERS = re.compile("[\U0001d400-\U0001d7ff]+")
_PICTOGRAPHS = re.compile("[\u2190-\u21ff\u25a0-\u27bf\u2b00-\u2bff\U0001f000-\U0001faff]")
_INVISIBLE_CHARACTERS = re.compile("[\x00\u200b\u200d\u2060\ufe0f\ufeff]")
_MAX_PARTS_PER_NAME = 3


@dataclass(frozen=True)
class ParsedSlot:
    name: str
    qualifier: str | None = None
    start_time: time | None = None
    end_time: time | None = None
    room: str | None = None
    b2b_group: int | None = None


def parse_lineup(text: str, is_known_name: NamePredicate) -> list[ParsedSlot]:
    """Return one slot per artist mention in `text`, in order of appearance."""
    slots: list[ParsedSlot] = []
    room: str | None = None
    b2b_group_count = 0
    pending_times = SetTimes()
    for raw_item in _iterate_items(text, is_known_name):
        item, room = _extract_room(raw_item, room, is_known_name)
        item, times = (item, SetTimes()) if is_known_name(item) else extract_set_times(item)
        if not item and times.start is not None:
            # In "23:00 | Nova" the times are an item of their own and belong to the next one.
            pending_times = times
            continue
        if times.start is None:
            times = pending_times
        pending_times = SetTimes()
        sides = _split_artists(_strip_host(item, is_known_name), is_known_name)
        is_b2b = len(sides) > 1
        b2b_group_count += is_b2b
        b2b_group = b2b_group_count if is_b2b else None
        slots.extend(
            ParsedSlot(name, qualifier, times.start, times.end, room, b2b_group)
            for side in sides
            for name, qualifier in side
        )
    return slots


def list_name_candidates(text: str) -> set[str]:
    """Return the strings that `parse_lineup` looks up, so one query can load the known ones."""
    candidates: set[str] = set()

    def record_candidate(name: str) -> bool:
        candidates.add(name)
        return False

    slots = parse_lineup(text, record_candidate)
    return (candidates | {slot.name for slot in slots}) - {""}


def _iterate_items(text: str, is_known_name: NamePredicate) -> Iterator[str]:
    text = _INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", text))
    text = _MATHEMATICAL_LETTERS.sub(lambda match: unicodedata.normalize("NFKC", match[0]), text)
    for line in _PICTOGRAPHS.sub(" ", text).splitlines():
        for item in _split_text(" ".join(line.split()), _ITEM_SEPARATOR, is_known_name):
            yield _BULLET.sub("", item)


def _split_text(text: str, separator: re.Pattern[str], is_known_name: NamePredicate) -> list[str]:
    """Split `text` at each `separator` that lies neither in brackets nor in a known name."""
    masked_text = _BRACKETED.sub(lambda match: "#" * len(match[0]), text)
    matches = list(separator.finditer(masked_text))
    starts = [0, *(match.end() for match in matches)]
    ends = [*(match.start() for match in matches), len(text)]
    parts = []
    first_index = 0
    while first_index < len(starts):
        last_index = min(first_index + _MAX_PARTS_PER_NAME, len(starts)) - 1
        while last_index > first_index and not _is_known_item(
            text[starts[first_index] : ends[last_index]].strip(), is_known_name
        ):
            last_index -= 1
        parts.append(text[starts[first_index] : ends[last_index]].strip())
        first_index = last_index + 1
    return [part for part in parts if part]


def _is_known_item(item: str, is_known_name: NamePredicate) -> bool:
    """Return whether `item` is one known name, apart from its times, bracketed notes and "live"."""
    name, _ = extract_set_times(_BULLET.sub("", item))
    name = strip_brackets(name)
    return is_known_name(name) or is_known_name(re.sub(r"(?i) live$", "", name))


def _extract_room(
    item: str, room: str | None, is_known_name: NamePredicate
) -> tuple[str, str | None]:
    """Return `item` without its room heading, and the room that applies from `item` on."""
    if is_known_name(item):
        return item, room
    if _ROOM.fullmatch(item):
        return "", item
    label = _LABEL.match(item)
    if label is None or _HOST.match(item):
        return item, room
    return item[label.end() :], room if _GENERIC_LABEL.fullmatch(label[1]) else label[1].strip()


def _strip_host(item: str, is_known_name: NamePredicate) -> str:
    """Drop the party from "Party presents Nova" or "Party w/ Nova", unless it is a known artist."""
    host = _HOST.match(item)
    if host is None or is_known_name(item):
        return item
    guests = item[host.end() :]
    return f"{host[1]} w/ {guests}" if is_known_name(host[1]) else guests


def _split_artists(item: str, is_known_name: NamePredicate) -> list[list[tuple[str, str | None]]]:
    """Return the (name, qualifier) pairs of `item`, grouped by their side of a b2b."""
    sides = []
    for side in _split_text(item, _B2B_SEPARATOR, is_known_name):
        artists = []
        for mention in _split_text(side, _GUEST_SEPARATOR, is_known_name):
            known_names = filter(is_known_name, (mention, strip_brackets(mention)))
            name = next(known_names, strip_annotations(mention))
            if is_known_name(name) or is_artist_name(name):
                artists.append((name, None if name == mention else find_qualifier(mention)))
        if artists:
            sides.append(artists)
    return sides

"""Extraction of a set's wall-clock times from one lineup item, such as "23:00-01:00 Nova"."""

import re
from dataclasses import dataclass
from datetime import time

_HOUR = r"(?:[01]?\d|2[0-4])"
_MINUTE = r"[0-5]\d"
_SUFFIX = r" ?(?:am|pm|uhr|h)\b"
EXPLICIT_TIME = rf"{_HOUR}(?:[:.h]{_MINUTE}(?:{_SUFFIX})?|{_SUFFIX})"
# A bare number is a time only in a range: "22-1 Nova" has times, "2 Bad Mice" has none.
_RANGE_TIME = rf"(?:{EXPLICIT_TIME}|[0-2]\d{_MINUTE}|{_HOUR})"
OPEN_END = r"(?:ende?|fin(?:ish)?|close|late|open end|\?+)"
_TIMES = (
    rf"(?:(?P<start>{_RANGE_TIME}) ?(?:[-–—]|to|till?) ?(?:(?P<end>{_RANGE_TIME})|{OPEN_END})"
    rf"|(?P<single>{EXPLICIT_TIME}))"
)
_LEADING_TIMES = re.compile(rf"^[(\[]?{_TIMES}[)\]]?(?:$|[ :|–—-]+(?!\d\d\b))", re.IGNORECASE)
_TRAILING_TIMES = re.compile(rf"(?: [@|–—-])? [(\[]?{_TIMES}[)\]]?$", re.IGNORECASE)
_TIME_FIELDS = re.compile(r"(\d{1,2}?)[:.h]?(\d\d)? ?(am|pm|uhr|h)?", re.IGNORECASE)


@dataclass(frozen=True)
class SetTimes:
    start: time | None = None
    end: time | None = None


def extract_set_times(item: str) -> tuple[str, SetTimes]:
    """Return `item` without its leading or trailing times, and those times."""
    match = _LEADING_TIMES.search(item) or _TRAILING_TIMES.search(item)
    if match is None:
        return item, SetTimes()
    remainder = (item[: match.start()] + item[match.end() :]).strip()
    start_text = match["start"] or match["single"]
    start = _parse_time(start_text)
    if match["end"] is None:
        return remainder, SetTimes(start)
    end = _parse_time(match["end"])
    if _has_meridiem(match["end"]) and not _has_meridiem(start_text):
        start = _infer_meridiem(start, end)
    return remainder, SetTimes(start, end)


def _has_meridiem(text: str) -> bool:
    return text.lower().endswith(("am", "pm"))


def _parse_time(text: str) -> time:
    fields = _TIME_FIELDS.fullmatch(text)
    assert fields is not None, f"text={text!r} matched _TIMES but not _TIME_FIELDS"
    hour = int(fields[1])
    if _has_meridiem(text) and hour <= 12:
        hour = hour % 12 + (12 if text.lower().endswith("pm") else 0)
    return time(hour % 24, int(fields[2] or 0))


def _infer_meridiem(start: time, end: time) -> time:
    """Return the reading of `start` within 12 hours before `end`: "11-1am" starts at 23:00."""
    if (end.hour - start.hour) % 24 < 12:
        return start
    return start.replace(hour=(start.hour + 12) % 24)

"""Parser for the dates of schema.org events, which sites write in many formats."""

import re
from datetime import date, datetime, timedelta
from email.utils import parsedate_to_datetime

from dateutil.parser import isoparse

from setlight.imports.parsers.spreadsheet_dates import parse_unambiguous_start

# These sites write the venue's local time with the offset +00:00.
_FALSE_UTC_HOSTS = {"skiddle.com"}
_ISO_DATE = re.compile(r"(?P<date>\d{4}-\d\d?-\d\d?|\d{8})(?:[T ]+(?P<time>\d[^\[]*)(?:\[.+\])?)?")
_RFC_822_DATE = re.compile(
    r"(?:\w{3}, )?\d\d? \w{3} \d{2,4} \d\d?:\d\d(?::\d\d)? (?:[+-]\d{4}|GMT|UTC?|Z|[ECMP][SD]T)"
)
_SINGLE_DIGIT = re.compile(r"(?<!\d)(?=\d(?!\d))")
_SINGLE_DIGIT_HOUR = re.compile(r"(?<![\d:])(?=\d:\d\d)")


def parse_listing_date(text: str, host: str) -> date | datetime | None:
    """Return None for a `text` that is unreadable, incomplete or ambiguous."""
    try:
        value = _parse_date(text)
    except (ValueError, OverflowError):
        return None
    if (
        host in _FALSE_UTC_HOSTS
        and isinstance(value, datetime)
        and value.utcoffset() == timedelta(0)
    ):
        return value.replace(tzinfo=None)
    return value


def _parse_date(text: str) -> date | datetime | None:
    if match := _ISO_DATE.fullmatch(text):
        return _parse_iso_date(match["date"], match["time"])
    if _RFC_822_DATE.fullmatch(text):
        # "-0000" is UTC as well, but would give a naive datetime.
        return parsedate_to_datetime(text.replace("-0000", "+0000"))
    # A number alone would be read as a spreadsheet's serial number.
    return None if text.isdigit() else parse_unambiguous_start(text)


def _parse_iso_date(date_text: str, time_text: str | None) -> date | datetime:
    """Leading zeros may be missing, and the offset may follow a space."""
    day = date.fromisoformat(_SINGLE_DIGIT.sub("0", date_text))
    if time_text is None:
        return day
    clock_time = _SINGLE_DIGIT_HOUR.sub("0", time_text.replace(" ", "").replace("UTC", "Z"))
    return isoparse(f"{day}T{clock_time}")

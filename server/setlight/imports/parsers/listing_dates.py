"""Parser for the dates of schema.org events, which sites write in many formats."""

import re
from datetime import date, datetime, timedelta

from dateutil.parser import isoparse

from setlight.imports.parsers.spreadsheet_dates import parse_unambiguous_start

# These sites write the venue's local time with the offset +00:00.
_FALSE_UTC_HOSTS = {"skiddle.com"}
_ISO_DATE = re.compile(r"(?P<date>\d{4}-\d\d?-\d\d?|\d{8})(?:[T ]+(?P<time>\d[^\[]*)(?:\[.+\])?)?")
# The zone is "+0100", an abbreviation, or JavaScript's "GMT+0100 (Central European Time)".
_ZONED_DATE = re.compile(
    r"(?P<local_text>.+\d(?: ?[AaPp][Mm])?) (?:GMT(?=[+-]))?"
    r"(?P<zone>[+-]\d{4}|[A-Z]{2,3}T|UTC?|Z)(?: \(.+\))?"
)
# fmt: off
_OFFSETS_BY_ZONE = {
    "Z": "+0000", "UT": "+0000", "UTC": "+0000", "GMT": "+0000", "CET": "+0100", "CEST": "+0200",
    "EST": "-0500", "EDT": "-0400", "CST": "-0600", "CDT": "-0500",
    "MST": "-0700", "MDT": "-0600", "PST": "-0800", "PDT": "-0700",
}
# fmt: on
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
    if match := _ZONED_DATE.fullmatch(text):
        return _parse_zoned_date(match["local_text"], match["zone"])
    # A number alone would be read as a spreadsheet's serial number.
    return None if text.isdigit() else parse_unambiguous_start(text)


def _parse_iso_date(date_text: str, time_text: str | None) -> date | datetime:
    """Leading zeros may be missing, and the offset may follow a space."""
    day = date.fromisoformat(_SINGLE_DIGIT.sub("0", date_text))
    if time_text is None:
        return day
    clock_time = _SINGLE_DIGIT_HOUR.sub("0", time_text.replace(" ", "").replace("UTC", "Z"))
    return isoparse(f"{day}T{clock_time}")


def _parse_zoned_date(local_text: str, zone: str) -> date | datetime | None:
    """Return only the date for a `zone` such as "IST", whose offset is unknown."""
    value = parse_unambiguous_start(local_text)
    if not isinstance(value, datetime):
        return value
    offset = _OFFSETS_BY_ZONE.get(zone, zone)
    return value.date() if offset.isalpha() else isoparse(value.isoformat() + offset)

"""Parser for dates and times as people and spreadsheets spell them."""

import re
from collections.abc import Iterable
from datetime import date, datetime, time, timedelta
from enum import StrEnum
from functools import lru_cache

import dateparser
from dateutil.parser import parserinfo

from setlight.imports.parsers.types import ImportFileError, InvalidItemError

_SPREADSHEET_EPOCH = datetime.combine(date(1899, 12, 30), time())
_SERIAL_NUMBER = re.compile(r"(?:\d{5}(?:[.,]\d+)?|0[.,]\d{3,})")
_YEAR_FIRST_DATE = re.compile(r"(\d{4})[-/. ] ?(\d\d?)[-/. ] ?(\d\d?)\.?|(\d{4})(\d\d)(\d\d)")
_YEAR_LAST_DATE = re.compile(r"(\d\d?)([-/. ]) ?(\d\d?)[-/. ] ?(\d{4}|\d{2})\b")
_CLOCK_TIME = re.compile(
    r"(?:^|,? (?:at )?|(?<=\d)T)(?P<hour>\d{1,2})(?=[:.h]\d\d| ?(?:[ap]\.?m|uhr|h))"
    r"(?:[:.h](?P<minute>\d\d)(?::\d\d(?:[.,]\d+)?)?)? ?(?:(?P<half>[ap])\.?m\.?)?(?: ?(?:uhr|h))?"
    r"(?P<offset> ?(?:Z|UTC|[+-]\d\d:?\d\d))?$",
    re.IGNORECASE,
)
_WEEKDAY = re.compile(
    r"^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? "
    # A word beside a numeric date is its weekday, in any language.
    r"|^[^\W\d]+\.?,? (?=\d+[-/.] ?\d+[-/.] ?\d)"
    r"|(?:(?<=[-/.]\d{4})|(?<=[-/.]\d\d[-/.]\d\d)),? \(?[^\W\d]+\.?\)?$",
    re.IGNORECASE,
)
# A day and a year are the only numbers, so the month is a word and cannot be taken for the day.
_SPELLED_DATE = re.compile(r"\D{0,30}\d{1,4}\D{1,30}\d{1,4}\D{0,30}")
# fmt: off
_LANGUAGES = [
    "en", "cs", "da", "de", "el", "es", "fi", "fr", "hr", "hu",
    "it", "nb", "nl", "pl", "pt", "ro", "ru", "sv", "tr", "uk",
]
# fmt: on
_DATEPARSER_SETTINGS = {"PARSERS": ["absolute-time"], "STRICT_PARSING": True, "DATE_ORDER": "DMY"}


class DateOrder(StrEnum):
    DAY_FIRST = "day-first"
    MONTH_FIRST = "month-first"


def detect_date_order(texts: Iterable[tuple[int, str]]) -> DateOrder:
    """Return the order that the numeric dates in `texts` (line number, text) have in common.

    Raise `ImportFileError` if they contradict each other, or if both orders fit and differ.
    """
    examples_by_order: dict[DateOrder, str] = {}
    ambiguous_example = None
    for line_number, text in texts:
        if not (match := _YEAR_LAST_DATE.match(_WEEKDAY.sub("", text))):
            continue
        first_number, second_number = int(match[1]), int(match[3])
        example = f"“{text}” on line {line_number}"
        if second_number > 12 >= first_number:
            examples_by_order.setdefault(DateOrder.MONTH_FIRST, example)
        elif first_number > 12 >= second_number or match[2] == ".":
            examples_by_order.setdefault(DateOrder.DAY_FIRST, example)
        elif first_number != second_number:
            ambiguous_example = ambiguous_example or example
    if len(examples_by_order) > 1:
        raise ImportFileError(
            f"The dates mix day-first ({examples_by_order[DateOrder.DAY_FIRST]}) and month-first "
            f"({examples_by_order[DateOrder.MONTH_FIRST]}). Write them as YYYY-MM-DD."
        )
    if ambiguous_example and not examples_by_order:
        raise ImportFileError(
            f"The date {ambiguous_example} is ambiguous. "
            "Pass --date-order day-first or --date-order month-first."
        )
    return next(iter(examples_by_order), DateOrder.DAY_FIRST)


def parse_date_cell(text: str, order: DateOrder) -> tuple[date | None, time | None]:
    """Return the date and the time of day in `text`, either of which may be absent."""
    try:
        if _SERIAL_NUMBER.fullmatch(text):
            return _parse_serial_number(float(text.replace(",", ".")))
        clock = _CLOCK_TIME.search(text)
        date_text = _WEEKDAY.sub("", text[: clock.start()] if clock else text)
        day = _parse_date(date_text, order) if date_text else None
        if clock is None:
            return day, None
        if clock["offset"]:
            raise InvalidItemError(f"“{text}” has a UTC offset. Write the venue’s local time.")
        hour = int(clock["hour"])
        if clock["half"]:
            hour = hour % 12 + (12 if clock["half"].lower() == "p" else 0)
        if hour == 24:
            return day and day + timedelta(days=1), time(0, int(clock["minute"]))
        return day, time(hour, int(clock["minute"] or 0))
    except (ValueError, ArithmeticError) as error:
        raise InvalidItemError(f"“{text}” isn’t a complete date or time.") from error


def parse_start(text: str, date_order: DateOrder) -> date | datetime:
    day, clock_time = parse_date_cell(text, date_order)
    if day is None:
        raise InvalidItemError("It has no date.")
    return day if clock_time is None else datetime.combine(day, clock_time)


def parse_unambiguous_start(text: str) -> date | datetime | None:
    """Return None for a `text` that is no date, or whose order of day and month is unknown."""
    try:
        return parse_start(text, detect_date_order([(1, text)]))
    except (InvalidItemError, ImportFileError):
        return None


def _parse_serial_number(day_count: float) -> tuple[date | None, time | None]:
    value = _SPREADSHEET_EPOCH + timedelta(minutes=round(day_count * 24 * 60))
    return value.date() if day_count >= 1 else None, value.time()


def _parse_date(text: str, order: DateOrder) -> date:
    if match := _YEAR_FIRST_DATE.fullmatch(text):
        return date(*(int(number) for number in match.groups() if number))
    if match := _YEAR_LAST_DATE.fullmatch(text.removesuffix(".")):
        day, month = (match[1], match[3]) if order is DateOrder.DAY_FIRST else (match[3], match[1])
        return date(parserinfo().convertyear(int(match[4])), int(month), int(day))
    dates = _list_spelled_dates(text) if _SPELLED_DATE.fullmatch(text) else ()
    if len(dates) > 1:
        raise InvalidItemError(f"The month of “{text}” depends on its language. Use YYYY-MM-DD.")
    if not dates:
        raise ValueError(f"text={text!r} lacks a day, a month or a year")
    return dates[0]


@lru_cache(maxsize=1024)
def _list_spelled_dates(text: str) -> tuple[date, ...]:
    """Return each language's reading: "listopada" is November in Polish, October in Croatian."""
    values = (
        dateparser.parse(text, languages=[language], settings=_DATEPARSER_SETTINGS)
        for language in _LANGUAGES
    )
    return tuple({value.date() for value in values if value})

"""Decoding and cleanup of the text in imported files."""

import html
import re
import unicodedata

from bs4 import UnicodeDammit

from setlight.imports.parsers.types import ImportFileError

MAX_TEXT_LENGTH = 500
MAX_DESCRIPTION_LENGTH = 5000

_CALENDAR_START = re.compile(r"\s*BEGIN:VCALENDAR", re.IGNORECASE)
_CALENDAR_PREFIX_BYTES = 1024
_ENCODINGS = ["utf-8", "windows-1252"]
# Control characters, lone surrogates, zero-width spaces and stray byte order marks.
_UNPRINTABLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1b\x7f\ud800-\udfff\u200b\u2060\ufeff]")
# `html.unescape` also replaces entities without a semicolon, which would corrupt "Rock&noted".
_HTML_ENTITY = re.compile(r"&#?\w{1,30};")
# Only known tags are removed, because titles use angle brackets too, as in "Nova <live>".
_HTML_BREAK = re.compile(r"</?(?:br|div|li|p)(?: [^<>]*)?/?>", re.IGNORECASE)
_HTML_INLINE_TAG = re.compile(r"</?(?:a|b|em|i|span|strong|u)(?: [\w-]+=[^<>]*)?>", re.IGNORECASE)
_PLACEHOLDER = re.compile(
    r"(?:(?:venue|location) )?(?:t\.?b\.?[acd]\.?|to be (?:announced|confirmed))(?: [-–(].*)?"
    r"|#?n/?a|null|unknown|unbekannt|organi[sz]ation|various(?: artists)?|[-–—?]*",
    re.IGNORECASE,
)
_CANCELLED = r"(?:cancell?ed|abgesagt|annulée?|cancelad[oa]|annullato|afgelast)"
_CANCELLATION_MARK = re.compile(
    rf"[\[(*]+ ?{_CANCELLED}!? ?[\])*]+:?|^{_CANCELLED} ?[-–—:|!/]+| [-–—|/]+ {_CANCELLED}!?$"
    # In capitals, the word is a mark without punctuation too.
    r"|(?-i:^CANCELL?ED (?=.*[a-z])|(?<=[a-z]) CANCELL?ED$)",
    re.IGNORECASE,
)


def decode_text(content: bytes) -> str:
    """Decode by the byte order mark, or else with the first of `_ENCODINGS` that fits."""
    if not content:
        raise ImportFileError("The file or page is empty.")
    return UnicodeDammit(content, user_encodings=_ENCODINGS).unicode_markup or ""


def is_calendar(content: bytes) -> bool:
    """Check the first line only. Dropping null bytes makes UTF-16 comparable too."""
    prefix = content[:_CALENDAR_PREFIX_BYTES].replace(b"\0", b"").decode("ascii", errors="ignore")
    return _CALENDAR_START.match(prefix) is not None


def clean_text(text: str, max_length: int = MAX_TEXT_LENGTH) -> str:
    """Return `text` in NFC on one line, with HTML entities decoded and tags removed."""
    unescaped_text = _HTML_ENTITY.sub(lambda match: html.unescape(match[0]), text[:max_length])
    plain_text = _HTML_INLINE_TAG.sub("", _HTML_BREAK.sub(" ", unescaped_text))
    printable_text = _UNPRINTABLE_CHARACTERS.sub("", plain_text)
    return " ".join(unicodedata.normalize("NFC", printable_text).split())


def clean_name(text: str) -> str | None:
    """Return the cleaned `text`, or None if it is empty or a placeholder such as "TBA"."""
    name = clean_text(text)
    return None if _PLACEHOLDER.fullmatch(name) else name


def split_cancellation_mark(title: str) -> tuple[str, bool]:
    """Return `title` without a mark such as "[CANCELLED]", and whether it had one."""
    unmarked_title, mark_count = _CANCELLATION_MARK.subn(" ", title)
    return " ".join(unmarked_title.split()), mark_count > 0

"""Normalization of names for matching and search."""

import unicodedata

from anyascii import anyascii


def normalize_name(name: str) -> str:
    """Return `name` in lowercase ASCII with single spaces: "RØDHÅD " becomes "rodhad".

    Punctuation is kept, because some artist names consist of nothing else.
    """
    ascii_name = anyascii(unicodedata.normalize("NFC", name)).replace("$", "s")
    return " ".join(ascii_name.lower().split())


def escape_like_pattern(text: str) -> str:
    """Escape `text` so that SQL LIKE matches it literally."""
    return text.replace("\\", "\\\\").replace("%", "\\%").replace("_", "\\_")

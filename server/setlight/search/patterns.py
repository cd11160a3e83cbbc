"""Turns a normalized query into the SQL patterns that match names."""

from setlight.core.text import escape_like_pattern

MIN_QUERY_LENGTH = 2
MIN_TYPO_QUERY_LENGTH = 4

_TRIGRAM_LENGTH = 3


def build_match_patterns(query: str) -> dict[str, str]:
    """Return LIKE patterns for a single name, and with `line_` for one name per line."""
    text = escape_like_pattern(query)
    return {
        "exact": text,
        "prefix": f"{text}%",
        "line_exact": f"%\n{text}\n%",
        "line_prefix": f"%\n{text}%",
        # The trigram index finds a shorter text only at the start of a word.
        "substring": f"%{text}%" if len(query) >= _TRIGRAM_LENGTH else f"% {text}%",
    }


def build_typo_patterns(query: str) -> dict[str, str | list[str]]:
    """Return, as `variants`, the LIKE patterns for a word that starts with `query` after one edit.

    One edit leaves the head or the tail of `query` intact. The patterns for those parts
    let the trigram index select the candidates.
    """
    head_length = max(1, min(len(query) - 1 - _TRIGRAM_LENGTH, (len(query) - 1) // 2))
    head = escape_like_pattern(query[:head_length])
    tail = escape_like_pattern(query[min(head_length + 1, len(query) - _TRIGRAM_LENGTH) :])
    return {
        "prefix": f"{head}%",
        "line_prefix": f"%\n{head}%",
        "word_prefix": f"% {head}%",
        "substring": f"%{tail}%",
        "variants": [f"% {edit}%" for edit in dict.fromkeys(_list_edits(query))],
    }


def _list_edits(query: str) -> list[str]:
    edits = []
    for index in range(len(query)):
        before, current = escape_like_pattern(query[:index]), escape_like_pattern(query[index])
        after = escape_like_pattern(query[index + 1 :])
        wrong_character = f"{before}_{after}"
        extra_character = f"{before}{after}"
        missing_character = f"{before}_{current}{after}"
        swapped_characters = before + escape_like_pattern(
            query[index + 1 : index + 2] + query[index] + query[index + 2 :]
        )
        edits += [wrong_character, extra_character, missing_character, swapped_characters]
    return edits

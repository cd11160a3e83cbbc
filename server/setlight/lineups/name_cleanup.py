"""Removal of the annotations that lineups put around an artist's name."""

import re

_PERFORMANCE_START = (
    r"(?:live|dj[ -]?set|dj(?= [+&] live)|hybrid|a/v|all (?:night|day)(?: long)?|open to close"
    r"|(?:extended|vinyl|opening|closing|\d+ ?h(?:ou)?rs?) set|vinyl only)"
)
_PERFORMANCE_WORD = r"(?:live|dj|set|hybrid|act|concert|show|pa|a/?v|audio|visual|[+&])"
_PERFORMANCE = rf"{_PERFORMANCE_START}(?:[ -]{_PERFORMANCE_WORD}){{0,5}}(?: with .*)?"
_PERFORMANCE_SUFFIX = re.compile(rf"(?:^| )[*_]?{_PERFORMANCE}[*_!]?$", re.IGNORECASE)
_PARENTHESES = re.compile(r" ?\([^()]*\)")
# One character before square brackets is not a whole name: "Ø [Phase]" keeps them.
_SQUARE_BRACKETS = re.compile(r"(?<=.\S) ?\[[^\[\]]*\]|^\[[^\[\]]*\] ")
_ALIAS_OR_SUBTITLE = re.compile(r" (?:a\.?k\.?a\.?|f\.?k\.?a\.?|alias|[-–—]) .*$", re.IGNORECASE)
_QUALIFIER = re.compile(r"\((\d{1,2}|[A-Z]{2,3})\)")
_PERFORMANCE_ABBREVIATIONS = {"AV", "DJ", "MC", "PA", "VJ"}
_PLACEHOLDER = re.compile(
    r"(?:more )?(?:t\.?b\.?[acd]\.?|to be (?:announced|confirmed))"
    r"|(?:many |much )?more(?: to come)?[.!…]*"
    r"|(?:very )?(?:secret |special |surprise )?(?:guests?|headliners?|line[ -]?up)(?: tb[acd])?"
    r"|(?:friends|residents|support|doors(?: open)?|curfew|timetable|set times|etc\.?)"
    r"|(?:hosted|presented|powered|visuals|lights|sound) by .*"
    r"|https?:.*",
    re.IGNORECASE,
)
_MAX_NAME_WORDS = 6


def strip_brackets(text: str) -> str:
    return _SQUARE_BRACKETS.sub("", _PARENTHESES.sub("", text)).strip()


def strip_annotations(text: str) -> str:
    """Return `text` without "(live)", "[DE]", "all night long", "aka Other" and the like."""
    name = _ALIAS_OR_SUBTITLE.sub("", strip_brackets(text))
    return _PERFORMANCE_SUFFIX.sub("", name).strip(" *_–—-")


def find_qualifier(text: str) -> str | None:
    """Return the "2" or "DE" by which listing sites tell artists of one name apart."""
    qualifiers: list[str] = _QUALIFIER.findall(text)
    return next((item for item in qualifiers if item not in _PERFORMANCE_ABBREVIATIONS), None)


def is_artist_name(name: str) -> bool:
    """Return False for an empty `name`, a placeholder such as "TBA", or a sentence."""
    return (
        any(character.isalnum() for character in name)
        and len(name.split()) <= _MAX_NAME_WORDS
        and _PLACEHOLDER.fullmatch(name) is None
    )

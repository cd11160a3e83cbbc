"""Matching of recognized text to the names of known DJs."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from setlight.core.text import normalize_name
from setlight.imports.flyers.ocr import TextLine
from setlight.lineups.name_cleanup import is_artist_name

_MAX_NAME_WORDS = 4
_CHARACTERS_PER_MISREAD = 6
_MAX_MISREAD_COUNT = 2
_MIN_NAME_LENGTH = 3
_MIN_CONFIDENCE = 70
_LOOKALIKE_CHARACTERS = str.maketrans("01l|!58", "oiiiisb")
_ITEM_SEPARATOR = re.compile(r" [-–—+/|•·*«»]+ |, ")
_DATE_OR_DETAIL = re.compile(
    r"\d[:.]\d|\d ?[ap]m\b|\d\+|[@€£$]|\w\.\w\w|\b(?:presents?|tickets?|doors|entry|till|late"
    r"|(?:mon|tues|wednes|thurs|fri|satur|sun)days?)\b",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class FlyerNames:
    known_names: list[str]
    # Legible text that could be a name but matches no DJ, such as a newcomer or the party's name.
    other_names: list[str]


def match_names(lines: list[TextLine], dj_names: Iterable[str]) -> FlyerNames:
    index = _NameIndex(dj_names)
    known_names: dict[str, str] = {}
    other_names: dict[str, str] = {}
    for line in lines:
        for item in _ITEM_SEPARATOR.split(line.text):
            matched_names = list(_find_names(item.split(), index))
            known_names |= {_build_key(name): name for name in matched_names}
            if not matched_names and line.confidence >= _MIN_CONFIDENCE and _is_name_like(item):
                other_names.setdefault(_build_key(item), item)
    return FlyerNames(
        known_names=list(known_names.values()),
        other_names=[
            name
            for key, name in other_names.items()
            if not any(key in known_key for known_key in known_names)
        ],
    )


class _NameIndex:
    def __init__(self, names: Iterable[str]) -> None:
        self._names_by_key = {_build_key(name): name for name in names}
        self._keys_by_length: dict[int, list[str]] = defaultdict(list)
        for key in self._names_by_key:
            self._keys_by_length[len(key)].append(key)

    def find_name(self, text: str) -> tuple[int, str] | None:
        """Return the closest name with its edit distance. A short name allows no misread."""
        key = _build_key(text)
        if len(key) < _MIN_NAME_LENGTH:
            return None
        max_distance = min(len(key) // _CHARACTERS_PER_MISREAD, _MAX_MISREAD_COUNT)
        matches = (
            process.extractOne(
                key,
                self._keys_by_length[length],
                scorer=Levenshtein.distance,
                score_cutoff=max_distance,
            )
            for length in range(len(key) - max_distance, len(key) + max_distance + 1)
        )
        return min(
            ((int(match[1]), self._names_by_key[match[0]]) for match in matches if match),
            default=None,
        )


def _find_names(words: list[str], index: _NameIndex) -> Iterator[str]:
    """Yield the names in `words`. Of overlapping matches, the one with most right letters wins."""
    matches = []
    for start in range(len(words)):
        for end in range(start + 1, min(start + _MAX_NAME_WORDS, len(words)) + 1):
            if match := index.find_name("".join(words[start:end])):
                distance, name = match
                matches.append((distance - len(_build_key(name)), start, end, name))
    names_by_word_index: dict[int, str] = {}
    for _, start, end, name in sorted(matches):
        if names_by_word_index.keys().isdisjoint(range(start, end)):
            names_by_word_index |= dict.fromkeys(range(start, end), name)
    yield from dict.fromkeys(name for _, name in sorted(names_by_word_index.items()))


def _build_key(text: str) -> str:
    return re.sub("[^a-z0-9]", "", normalize_name(text).translate(_LOOKALIKE_CHARACTERS))


def _is_name_like(text: str) -> bool:
    return (
        sum(character.isalpha() for character in text) > _MIN_NAME_LENGTH
        and len(text.split()) <= _MAX_NAME_WORDS
        and is_artist_name(text)
        and _DATE_OR_DETAIL.search(text) is None
    )

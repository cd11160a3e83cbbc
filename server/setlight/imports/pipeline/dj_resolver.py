"""Splits lineup entries into names and matches them to DJ pages."""

import re
from collections import defaultdict
from collections.abc import Iterable
from functools import lru_cache
from uuid import uuid4

from sqlalchemy import Text, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from setlight.core.context import Context
from setlight.core.text import normalize_name
from setlight.djs.matching import has_any_name
from setlight.djs.models import Dj
from setlight.djs.schemas import MAX_DJ_NAME_LENGTH
from setlight.lineups.name_cleanup import find_qualifier, is_artist_name, strip_annotations
from setlight.lineups.parser import ParsedSlot, list_name_candidates, parse_lineup

_CONJUNCTION = re.compile(r" (?:[&+]|and) ", re.IGNORECASE)
_SEARCH_NAMES = bindparam("search_names", type_=ARRAY(Text))

_normalize_name = lru_cache(maxsize=4096)(normalize_name)


class DjResolver:
    """`linking_dj` linked the source, so their name there means them even if others share it."""

    def __init__(self, context: Context, linking_dj: Dj | None) -> None:
        self._context = context
        self._linking_dj = linking_dj
        self._djs_by_name: dict[str, list[Dj]] = defaultdict(list)
        self._known_names: set[str] = set()
        self._new_djs: list[Dj] = []

    async def load_djs(self, entries: Iterable[str]) -> None:
        """Load, in one query, every DJ that `entries` can name."""
        search_names = {self._linking_dj.search_name} if self._linking_dj else set()
        standalone_names = set()
        for entry in set(entries):
            slots = parse_lineup(entry, lambda _: False)
            names = list_name_candidates(entry) | set(map(_get_qualified_name, slots))
            search_names |= set(map(_normalize_name, names | {strip_annotations(entry)}))
            if len(slots) == 1:
                standalone_names.add(_normalize_name(slots[0].name))
        statement = (
            select(Dj)
            .where(has_any_name(_SEARCH_NAMES))
            .order_by(Dj.draft_owner_id.is_not(None), Dj.created_at)
        )
        parameters = {"search_names": list(search_names)}
        for dj in await self._context.session.scalars(statement, parameters):
            # A page that only a draft uses is matched only if no other page has its name.
            if dj.draft_owner_id is None or dj.search_name not in self._djs_by_name:
                self._register_dj(dj)
        # This set is fixed for the whole import, so the order of the entries changes nothing.
        self._known_names = standalone_names | set(self._djs_by_name)

    def split_entry(self, entry: str) -> list[ParsedSlot]:
        """An entry like "A & B" is one act, unless A or B is known as a DJ of their own."""
        slots = parse_lineup(entry, self._is_known_name)
        whole_name = strip_annotations(entry)
        names = [slot.name for slot in slots]
        is_one_act = (
            len(names) > 1
            and names == _CONJUNCTION.split(whole_name)
            and not any(map(self._is_known_name, names))
            and is_artist_name(whole_name)
        )
        slots = [ParsedSlot(whole_name)] if is_one_act else slots
        return [slot for slot in slots if len(slot.name) <= MAX_DJ_NAME_LENGTH]

    def find_djs(self, slot: ParsedSlot) -> list[Dj]:
        """Return every DJ that `slot` can mean."""
        djs = self._djs_by_name.get(_normalize_name(slot.name), [])
        if self._linking_dj in djs:
            return [self._linking_dj]
        unqualified_djs = [dj for dj in djs if not any(map(find_qualifier, dj.aliases))]
        if slot.qualifier is None:
            return unqualified_djs or djs
        qualified_djs = self._djs_by_name.get(_normalize_name(_get_qualified_name(slot)), [])
        # "(2)" always marks a namesake, while "(DE)" may only say where a known DJ is from.
        return qualified_djs or ([] if slot.qualifier.isdigit() else unqualified_djs)

    def build_dj(self, slot: ParsedSlot) -> Dj:
        """Return a new unclaimed DJ, which is stored along with its first slot."""
        aliases = [_get_qualified_name(slot)] if slot.qualifier else []
        dj = Dj(id=uuid4(), name=slot.name, aliases=aliases, created_at=self._context.now)
        self._register_dj(dj)
        self._new_djs.append(dj)
        return dj

    def count_created_djs(self) -> int:
        return sum(dj in self._context.session for dj in self._new_djs)

    def _register_dj(self, dj: Dj) -> None:
        for search_name in {dj.search_name, *dj.search_aliases}:
            self._djs_by_name[search_name].append(dj)

    def _is_known_name(self, name: str) -> bool:
        return _normalize_name(name) in self._known_names


def is_dj_mentioned(dj: Dj, text: str) -> bool:
    """Return whether `text` holds the DJ's name or an alias as whole words."""
    names = "|".join(map(re.escape, [dj.search_name, *dj.search_aliases]))
    return re.search(rf"(?<!\w)(?:{names})(?!\w)", normalize_name(text)) is not None


def _get_qualified_name(slot: ParsedSlot) -> str:
    return f"{slot.name} ({slot.qualifier})" if slot.qualifier else slot.name

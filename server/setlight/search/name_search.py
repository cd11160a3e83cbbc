"""Statements that find the rows of one table by name. `patterns` builds their parameters."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Select, Text, any_, bindparam, func, or_, select, union
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute

from setlight.core.json_queries import Expression, inline_text
from setlight.core.pagination import ROW_LIMIT


@dataclass(frozen=True)
class NameSearch:
    id: InstrumentedAttribute[Any]
    names: InstrumentedAttribute[str]
    conditions: list[ColumnElement[bool]]
    rank: list[Expression]
    has_one_name_per_line: bool = False

    def matches_pattern(self, pattern_name: str) -> ColumnElement[bool]:
        if self.has_one_name_per_line and pattern_name in {"exact", "prefix"}:
            pattern_name = f"line_{pattern_name}"
        return self.names.like(bindparam(pattern_name, type_=Text))

    def select_matches(self, item: Expression) -> Select[Any]:
        """Exact matches, then prefixes, then substrings. Each tier reads at most one page."""
        is_exact, is_prefix = self.matches_pattern("exact"), self.matches_pattern("prefix")
        leading = union(self._select_ids(is_exact), self._select_ids(is_prefix)).cte()
        is_page_incomplete = select(func.count()).select_from(leading).scalar_subquery() < ROW_LIMIT
        substring_ids = self._select_ids(is_page_incomplete, self.matches_pattern("substring"))
        return (
            select(item)
            .where(self.id.in_(union(select(leading), substring_ids)))
            .order_by(is_exact.desc(), is_prefix.desc(), *self.rank, self.id)
            .limit(ROW_LIMIT)
        )

    def select_typo_matches(self, item: Expression) -> Select[Any]:
        is_candidate = or_(*map(self.matches_pattern, ["prefix", "word_prefix", "substring"]))
        words = inline_text(" ").concat(func.replace(self.names, "\n", " "))
        is_match = words.like(any_(bindparam("variants", type_=ARRAY(Text))))
        return self._select_ids(is_candidate, is_match).with_only_columns(item)

    def _select_ids(self, *conditions: ColumnElement[bool]) -> Select[Any]:
        return (
            select(self.id)
            .where(*self.conditions, *conditions)
            .order_by(*self.rank, self.id)
            .limit(ROW_LIMIT)
        )

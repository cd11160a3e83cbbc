"""Keeps a model's `search_name` equal to its normalized `name`."""

from sqlalchemy.orm import Mapped, validates

from setlight.core.text import normalize_name


class NamedModel:
    name: Mapped[str]
    search_name: Mapped[str]

    @validates("name")
    def update_search_name(self, _: str, name: str) -> str:
        self.search_name = normalize_name(name)
        return name

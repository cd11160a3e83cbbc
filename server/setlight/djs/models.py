from datetime import datetime
from uuid import UUID

from sqlalchemy import Computed, Index, text
from sqlalchemy.orm import Mapped, mapped_column, validates

from setlight.core.database import Base, PrimaryKey, define_foreign_key, define_trigram_index
from setlight.core.named_model import NamedModel
from setlight.core.text import normalize_name


class Dj(NamedModel, Base):
    __tablename__ = "dj"
    __table_args__ = (
        Index("ix_dj_search_name", "search_name"),
        define_trigram_index("dj", "search_name"),
        Index("ix_dj_search_aliases", "search_aliases", postgresql_using="gin"),
        Index("ix_dj_removed", "id", postgresql_where=text("removed_at IS NOT NULL")),
        Index("ix_dj_genre_ids", "genre_ids", postgresql_using="gin"),
        define_trigram_index("dj", "search_text"),
        Index(
            "ix_dj_rank",
            text("follower_count DESC"),
            "id",
            postgresql_include=[
                "search_text",
                "genre_ids",
                "claimed_by",
                "draft_owner_id",
                "removed_at",
            ],
        ),
    )

    id: Mapped[PrimaryKey]
    aliases: Mapped[list[str]] = mapped_column(default=list)
    search_aliases: Mapped[list[str]] = mapped_column(default=list)
    # The normalized name and aliases, each between two newlines.
    search_text: Mapped[str] = mapped_column(
        Computed("join_lines(array_prepend(search_name, search_aliases))", persisted=True)
    )
    bio: Mapped[str] = mapped_column(default="")
    photo_media_id: Mapped[UUID | None] = define_foreign_key("media", "SET NULL")
    genre_ids: Mapped[list[UUID]] = mapped_column(default=list)
    claimed_by: Mapped[UUID | None] = define_foreign_key("app_user", "SET NULL", unique=True)
    music_artist_ref: Mapped[str | None]
    # Maintained by a trigger on `dj_follow`.
    follower_count: Mapped[int] = mapped_column(default=0)
    # Set while the page exists only for this user's drafts, which hides it from everyone else.
    draft_owner_id: Mapped[UUID | None] = define_foreign_key("app_user", "CASCADE")
    created_at: Mapped[datetime]
    removed_at: Mapped[datetime | None]

    @validates("aliases")
    def update_search_aliases(self, _: str, aliases: list[str]) -> list[str]:
        self.search_aliases = [normalize_name(alias) for alias in aliases]
        return aliases

    def get_distinct_aliases(self, aliases: list[str]) -> list[str]:
        """Return the first spelling of each item of `aliases`, without the DJ's own name."""
        aliases_by_search_name: dict[str, str] = {}
        for alias in aliases:
            aliases_by_search_name.setdefault(normalize_name(alias), alias)
        aliases_by_search_name.pop(self.search_name, None)
        return list(aliases_by_search_name.values())


class DjRedirect(Base):
    """The id of a page that was merged into `dj_id`."""

    __tablename__ = "dj_redirect"

    merged_dj_id: Mapped[UUID] = mapped_column(primary_key=True)
    dj_id: Mapped[UUID] = define_foreign_key("dj", "CASCADE")

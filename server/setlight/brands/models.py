from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from setlight.core.database import Base, PrimaryKey, define_foreign_key, define_trigram_index
from setlight.core.named_model import NamedModel


class BrandKind(StrEnum):
    LABEL = "label"
    COLLECTIVE = "collective"
    SERIES = "series"


class Brand(NamedModel, Base):
    __tablename__ = "brand"
    __table_args__ = (
        define_trigram_index("brand", "search_name"),
        Index(
            "ix_brand_rank",
            text("follower_count DESC"),
            "id",
            postgresql_include=["search_name", "owner_id", "removed_at"],
        ),
    )

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = define_foreign_key("app_user", "CASCADE")
    kind: Mapped[BrandKind]
    logo_media_id: Mapped[UUID | None] = define_foreign_key("media", "SET NULL")
    description: Mapped[str] = mapped_column(default="")
    # Maintained by a trigger on `brand_follow`.
    follower_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    removed_at: Mapped[datetime | None]

"""Add the columns that the city picker's counts read to the index of a city's events."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    _recreate_index(included_columns=["ends_at", "removed_at"])


def downgrade() -> None:
    _recreate_index(included_columns=[])


def _recreate_index(included_columns: list[str]) -> None:
    op.drop_index("ix_event_city_start")
    op.create_index(
        "ix_event_city_start",
        "event",
        ["city_id", "starts_at", "id"],
        postgresql_include=included_columns,
        postgresql_where="status = 'published'",
    )

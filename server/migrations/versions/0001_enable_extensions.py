"""Create the extension and the function that search uses."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    # A generated column needs an immutable function, which `array_to_string` is not declared to be.
    op.execute("""
        CREATE FUNCTION join_lines(lines text[]) RETURNS text IMMUTABLE
        RETURN chr(10) || array_to_string(lines, chr(10)) || chr(10)
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION join_lines")
    op.execute("DROP EXTENSION pg_trgm")

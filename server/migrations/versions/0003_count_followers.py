"""Maintain `follower_count` with triggers, so that cascades and merges keep it exact too."""

from alembic import op

revision = "0003"
down_revision = "0002"

TARGET_TABLES = ["dj", "brand"]
TRANSITION_TABLES = {"insert": "NEW", "delete": "OLD"}


def upgrade() -> None:
    for table in TARGET_TABLES:
        op.execute(f"""
            CREATE FUNCTION count_{table}_followers() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                UPDATE {table}
                SET follower_count = follower_count
                    + CASE TG_OP WHEN 'INSERT' THEN change.row_count ELSE -change.row_count END
                FROM (
                    SELECT target_id, count(*) AS row_count FROM changed_rows GROUP BY target_id
                ) AS change
                WHERE {table}.id = change.target_id;
                RETURN NULL;
            END $$
        """)
        for operation, transition_table in TRANSITION_TABLES.items():
            op.execute(f"""
                CREATE TRIGGER count_followers_after_{operation} AFTER {operation} ON {table}_follow
                REFERENCING {transition_table} TABLE AS changed_rows
                FOR EACH STATEMENT EXECUTE FUNCTION count_{table}_followers()
            """)


def downgrade() -> None:
    for table in TARGET_TABLES:
        op.execute(f"DROP FUNCTION count_{table}_followers CASCADE")

"""Replace each pending `announce_revocation` task with a revoked claim and its announcement."""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.execute("""
        INSERT INTO claim (
            id, dj_id, user_id, method, note, state, decision_reason, created_at, decided_at
        )
        SELECT DISTINCT ON (task.id) task.id, dj.id, action.account_id, 'created', '', 'revoked',
            action.reason, action.created_at, action.created_at
        FROM pending_task AS task
        JOIN dj ON dj.id = (task.arguments ->> 'dj_id')::uuid
        JOIN moderation_action AS action ON action.kind = 'revoke_claim'
            AND action.target_id = dj.id
            AND action.account_id = (task.arguments ->> 'user_id')::uuid
        WHERE task.name = 'announce_revocation'
        ORDER BY task.id, action.created_at DESC
    """)
    op.execute("""
        UPDATE pending_task
        SET name = 'announce_claim_decision', arguments = jsonb_build_object('claim_id', id)
        WHERE name = 'announce_revocation'
    """)


def downgrade() -> None:
    op.execute("DELETE FROM claim WHERE method = 'created'")

"""Writes the log of moderator actions."""

from uuid import UUID

from sqlalchemy import update

from setlight.core.context import Context
from setlight.djs.models import Dj
from setlight.moderation.content import Content
from setlight.moderation.models import ActionKind, ModerationAction, ReportTargetType

# For each reversing action: the kind that it undoes, and the column that both entries share.
_REVERSALS = {
    ActionKind.RESTORE_CONTENT: (ActionKind.REMOVE_CONTENT, ModerationAction.target_id),
    ActionKind.REINSTATE_ACCOUNT: (ActionKind.SUSPEND_ACCOUNT, ModerationAction.account_id),
    ActionKind.REVOKE_CLAIM: (ActionKind.APPROVE_CLAIM, ModerationAction.account_id),
}


async def record_content_action(
    context: Context,
    moderator_id: UUID,
    kind: ActionKind,
    content: Content,
    reason: str | None = None,
) -> None:
    action = ModerationAction(
        moderator_id=moderator_id,
        kind=kind,
        target_type=content.target_type,
        target_id=content.target_id,
        target_name=content.name,
        account_id=content.owner_id,
        reason=reason,
    )
    await _insert_action(context, action)


async def record_dj_action(
    context: Context,
    moderator_id: UUID,
    kind: ActionKind,
    dj: Dj,
    account_id: UUID | None,
    reason: str | None = None,
) -> None:
    content = Content(ReportTargetType.DJ, dj.id, dj.name, account_id, dj.removed_at is not None)
    await record_content_action(context, moderator_id, kind, content, reason)


async def record_account_action(
    context: Context, moderator_id: UUID, kind: ActionKind, account_id: UUID, reason: str
) -> None:
    await _insert_action(
        context,
        ModerationAction(
            moderator_id=moderator_id, kind=kind, account_id=account_id, reason=reason
        ),
    )


async def _insert_action(context: Context, action: ModerationAction) -> None:
    if action.kind in _REVERSALS:
        undone_kind, shared_column = _REVERSALS[action.kind]
        await context.session.execute(
            update(ModerationAction)
            .filter_by(kind=undone_kind, undone_at=None)
            .where(shared_column == getattr(action, shared_column.key))
            .values(undone_at=context.now)
        )
    action.created_at = context.now
    context.session.add(action)
    await context.session.flush()

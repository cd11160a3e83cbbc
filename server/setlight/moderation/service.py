"""A moderator's actions on content, accounts and suggested duplicates. Each one is logged."""

from uuid import UUID

from sqlalchemy import update

from setlight.accounts.models import Role, User
from setlight.brands.models import Brand
from setlight.clips.models import Clip, ClipStatus
from setlight.core.context import Context
from setlight.core.errors import ConflictError, ForbiddenError, NotFoundError
from setlight.djs.models import Dj
from setlight.events.models import Event
from setlight.moderation.action_log import (
    record_account_action,
    record_content_action,
    record_dj_action,
)
from setlight.moderation.content import Content
from setlight.moderation.models import ActionKind, DuplicatePair, Report, ReportTargetType
from setlight.moderation.reports import resolve_reports
from setlight.notifications.triggers import notify_clip_moderated

_REMOVABLE_MODELS: dict[ReportTargetType, type[Dj | Event | Brand]] = {
    ReportTargetType.DJ: Dj,
    ReportTargetType.EVENT: Event,
    ReportTargetType.BRAND: Brand,
}


async def dismiss_reports(context: Context, moderator_id: UUID, content: Content) -> None:
    _ensure_other_owner(moderator_id, content)
    if not await resolve_reports(context, Report.target_id == content.target_id):
        raise ConflictError("These reports have already been handled.")
    await record_content_action(context, moderator_id, ActionKind.DISMISS_REPORTS, content)


async def remove_content(
    context: Context, moderator_id: UUID, content: Content, reason: str
) -> None:
    """Hide `content` and close its reports. Nothing is deleted."""
    _ensure_other_owner(moderator_id, content)
    if content.is_removed:
        raise ConflictError("This has already been removed.")
    await _set_removed(context, content, is_removed=True)
    await resolve_reports(context, Report.target_id == content.target_id)
    await record_content_action(context, moderator_id, ActionKind.REMOVE_CONTENT, content, reason)


async def restore_content(
    context: Context, moderator_id: UUID, content: Content, reason: str
) -> None:
    _ensure_other_owner(moderator_id, content)
    if not content.is_removed:
        raise ConflictError("This has already been restored.")
    await _set_removed(context, content, is_removed=False)
    await record_content_action(context, moderator_id, ActionKind.RESTORE_CONTENT, content, reason)


async def suspend_account(context: Context, moderator_id: UUID, user_id: UUID, reason: str) -> None:
    """Refuse the account's sessions and sign-ins. Its content stays until it is removed."""
    user = await _lock_user(context, user_id)
    if Role.MODERATOR in user.roles:
        raise ConflictError("A moderator’s account can’t be suspended.")
    if user.suspended_at is not None:
        raise ConflictError("This account is already suspended.")
    user.suspended_at = context.now
    await record_account_action(context, moderator_id, ActionKind.SUSPEND_ACCOUNT, user.id, reason)


async def reinstate_account(
    context: Context, moderator_id: UUID, user_id: UUID, reason: str
) -> None:
    user = await _lock_user(context, user_id)
    if user.suspended_at is None:
        raise ConflictError("This account isn’t suspended.")
    user.suspended_at = None
    await record_account_action(
        context, moderator_id, ActionKind.REINSTATE_ACCOUNT, user.id, reason
    )


async def dismiss_duplicate(context: Context, moderator_id: UUID, pair_id: UUID) -> None:
    pair = await context.session.get(DuplicatePair, pair_id, with_for_update=True)
    if pair is None:
        raise NotFoundError("suggestion")
    if pair.dismissed_at is not None:
        return
    first_dj = await context.session.get_one(Dj, pair.first_dj_id)
    second_dj = await context.session.get_one(Dj, pair.second_dj_id)
    if moderator_id in (first_dj.claimed_by, second_dj.claimed_by):
        raise ForbiddenError("Another moderator has to review your own page.")
    pair.dismissed_at = context.now
    reason = f"Not the same DJ as {second_dj.name}."
    await record_dj_action(
        context, moderator_id, ActionKind.DISMISS_DUPLICATE, first_dj, None, reason
    )


def _ensure_other_owner(moderator_id: UUID, content: Content) -> None:
    if content.owner_id == moderator_id:
        raise ForbiddenError("Another moderator has to review your own content.")


async def _set_removed(context: Context, content: Content, *, is_removed: bool) -> None:
    if content.target_type is ReportTargetType.CLIP:
        status = ClipStatus.REMOVED if is_removed else ClipStatus.LIVE
        statement = update(Clip).values(status=status)
        notify_clip_moderated(context, content.target_id)
    else:
        model = _REMOVABLE_MODELS[content.target_type]
        statement = update(model).values(removed_at=context.now if is_removed else None)
    await context.session.execute(statement.filter_by(id=content.target_id))


async def _lock_user(context: Context, user_id: UUID) -> User:
    user = await context.session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise NotFoundError("account")
    return user

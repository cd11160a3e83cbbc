from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.dialects.postgresql import insert

from setlight.core.context import Context
from setlight.core.errors import ConflictError
from setlight.core.rate_limits import RateLimit, enforce_rate_limit
from setlight.djs.models import Dj
from setlight.moderation.content import Content, get_public_content
from setlight.moderation.duplicates import flag_duplicate
from setlight.moderation.models import Report, ReportReason, ReportTargetType
from setlight.moderation.schemas import ReportCreate

REPORT_LIMIT = RateLimit("reports", 30)


async def create_report(context: Context, user_id: UUID, request: ReportCreate) -> None:
    """A user has one open report per target, which a later report replaces."""
    await enforce_rate_limit(context, REPORT_LIMIT, user_id)
    content = await get_public_content(context, request.target_type, request.target_id)
    if content.owner_id == user_id:
        raise ConflictError("This is yours, so you can edit it instead of reporting it.")
    if request.reason is ReportReason.DUPLICATE and await _suggest_merge(context, user_id, content):
        return
    complaint = {"reason": request.reason, "details": request.details}
    await context.session.execute(
        insert(Report)
        .values(
            user_id=user_id,
            target_type=content.target_type,
            target_id=content.target_id,
            created_at=context.now,
            **complaint,
        )
        .on_conflict_do_update(
            index_elements=[Report.target_id, Report.target_type, Report.user_id],
            index_where=Report.resolved_at.is_(None),
            set_=complaint,
        )
    )


async def resolve_reports(context: Context, *conditions: ColumnElement[bool]) -> int:
    """Close the open reports that match `conditions`, and return their count."""
    report_ids = await context.session.scalars(
        update(Report)
        .where(Report.resolved_at.is_(None), *conditions)
        .values(resolved_at=context.now)
        .returning(Report.id)
    )
    return len(report_ids.all())


async def _suggest_merge(context: Context, user_id: UUID, content: Content) -> bool:
    """Pair an unclaimed page with the reporter's own. Return whether the pair is in the queue."""
    if content.target_type is not ReportTargetType.DJ or content.owner_id is not None:
        return False
    own_dj_id = await context.session.scalar(select(Dj.id).where(Dj.claimed_by == user_id))
    return own_dj_id is not None and await flag_duplicate(context, own_dj_id, content.target_id)

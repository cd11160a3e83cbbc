"""One view of everything that can be reported: clips, DJ pages, events and brands."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Uuid, cast, null, select, union_all

from setlight.brands.models import Brand
from setlight.clips.models import Clip, ClipStatus
from setlight.core.context import Context
from setlight.core.errors import NotFoundError
from setlight.core.json_queries import inline_text
from setlight.djs.models import Dj, DjRedirect
from setlight.events.models import Event, EventStatus
from setlight.moderation.models import ReportTargetType

_NO_VIDEO = cast(null(), Uuid)

# Includes removed content, and excludes drafts and clips that have never been live.
CONTENT = union_all(
    select(
        inline_text(ReportTargetType.CLIP).label("target_type"),
        Clip.id.label("target_id"),
        select(Dj.name).where(Dj.id == Clip.dj_id).scalar_subquery().label("name"),
        select(Dj.claimed_by).where(Dj.id == Clip.dj_id).scalar_subquery().label("owner_id"),
        (Clip.status == inline_text(ClipStatus.REMOVED)).label("is_removed"),
        Clip.caption.label("text"),
        Clip.media_id.label("image_media_id"),
        Clip.media_id.label("video_media_id"),
    ).where(Clip.status.in_([inline_text(ClipStatus.LIVE), inline_text(ClipStatus.REMOVED)])),
    select(
        inline_text(ReportTargetType.DJ),
        Dj.id,
        Dj.name,
        Dj.claimed_by,
        Dj.removed_at.is_not(None),
        Dj.bio,
        Dj.photo_media_id,
        _NO_VIDEO,
    ).where(Dj.draft_owner_id.is_(None)),
    select(
        inline_text(ReportTargetType.EVENT),
        Event.id,
        Event.title,
        Event.created_by,
        Event.removed_at.is_not(None),
        Event.description,
        Event.flyer_media_id,
        _NO_VIDEO,
    ).where(Event.status != inline_text(EventStatus.DRAFT)),
    select(
        inline_text(ReportTargetType.BRAND),
        Brand.id,
        Brand.name,
        Brand.owner_id,
        Brand.removed_at.is_not(None),
        Brand.description,
        Brand.logo_media_id,
        _NO_VIDEO,
    ),
).subquery("content")


@dataclass(frozen=True)
class Content:
    """A clip has the name and the owner of its DJ page."""

    target_type: ReportTargetType
    target_id: UUID
    name: str
    owner_id: UUID | None
    is_removed: bool


async def get_content(context: Context, target_type: ReportTargetType, target_id: UUID) -> Content:
    if target_type is ReportTargetType.DJ:
        redirect = await context.session.get(DjRedirect, target_id)
        target_id = redirect.dj_id if redirect else target_id
    result = await context.session.execute(
        select(CONTENT.c.name, CONTENT.c.owner_id, CONTENT.c.is_removed).where(
            CONTENT.c.target_type == target_type, CONTENT.c.target_id == target_id
        )
    )
    row = result.first()
    if row is None:
        raise _create_not_found_error(target_type)
    return Content(target_type, target_id, row.name, row.owner_id, row.is_removed)


async def get_public_content(
    context: Context, target_type: ReportTargetType, target_id: UUID
) -> Content:
    content = await get_content(context, target_type, target_id)
    if content.is_removed:
        raise _create_not_found_error(target_type)
    return content


def _create_not_found_error(target_type: ReportTargetType) -> NotFoundError:
    return NotFoundError("DJ" if target_type is ReportTargetType.DJ else target_type)

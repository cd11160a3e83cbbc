"""Merges two pages of one DJ in one transaction."""

from uuid import UUID

from sqlalchemy import select

from setlight.claims.decisions import reject_claims_on_owned_dj
from setlight.claims.withheld_content import restore_withheld_content
from setlight.core.context import Context
from setlight.core.errors import ConflictError, ForbiddenError, InvalidFieldError, NotFoundError
from setlight.dj_merge.references import REFERENCE_HANDLERS, Merge
from setlight.djs.models import Dj, DjRedirect
from setlight.genres.service import MAX_GENRE_COUNT
from setlight.moderation.action_log import record_dj_action
from setlight.moderation.blocks import delete_blocked_follows
from setlight.moderation.models import ActionKind, Report, ReportReason
from setlight.moderation.reports import resolve_reports
from setlight.moderation.visibility import is_dj_public


async def merge_djs(context: Context, moderator_id: UUID, kept_id: UUID, merged_id: UUID) -> None:
    """Move everything from `merged_id` to `kept_id`, and redirect the merged page's id."""
    kept_dj, merged_dj = await _lock_mergeable_djs(context, moderator_id, kept_id, merged_id)
    merge = Merge(context.session, kept_id, merged_id)
    for move_references in REFERENCE_HANDLERS.values():
        await move_references(merge)
    # `claimed_by` is unique, so the merged page is deleted before its owner is copied.
    await context.session.delete(merged_dj)
    await context.session.flush()
    _combine_profiles(kept_dj, merged_dj)
    context.session.add(DjRedirect(merged_dj_id=merged_id, dj_id=kept_id))

    await reject_claims_on_owned_dj(context, kept_dj)
    if kept_dj.claimed_by is not None:
        await restore_withheld_content(context, kept_dj)
        await delete_blocked_follows(context, kept_dj.claimed_by)
    await resolve_reports(
        context, Report.target_id == kept_id, Report.reason == ReportReason.DUPLICATE
    )
    reason = f"{merged_dj.name} was the same DJ."
    await record_dj_action(
        context, moderator_id, ActionKind.MERGE_DJS, kept_dj, kept_dj.claimed_by, reason
    )


async def _lock_mergeable_djs(
    context: Context, moderator_id: UUID, kept_id: UUID, merged_id: UUID
) -> tuple[Dj, Dj]:
    """The locks also block inserts that reference either page until the commit."""
    if kept_id == merged_id:
        raise InvalidFieldError("mergedDjId", "Choose two different pages.")
    djs = await context.session.scalars(
        select(Dj)
        .where(Dj.id.in_([kept_id, merged_id]), is_dj_public())
        .order_by(Dj.id)
        .with_for_update()
    )
    djs_by_id = {dj.id: dj for dj in djs}
    if len(djs_by_id) < 2:
        raise NotFoundError("DJ")
    owner_ids = {dj.claimed_by for dj in djs_by_id.values()} - {None}
    if len(owner_ids) > 1:
        raise ConflictError(
            "These pages have different owners. Revoke one claim first.", "owners_differ"
        )
    if moderator_id in owner_ids:
        raise ForbiddenError("Another moderator has to merge your own page.")
    return djs_by_id[kept_id], djs_by_id[merged_id]


def _combine_profiles(kept_dj: Dj, merged_dj: Dj) -> None:
    """Where both pages have a value, the claimed page's wins, and otherwise the kept page's."""
    primary, secondary = (merged_dj, kept_dj) if merged_dj.claimed_by else (kept_dj, merged_dj)
    kept_dj.claimed_by = primary.claimed_by
    kept_dj.bio = primary.bio or secondary.bio
    kept_dj.photo_media_id = primary.photo_media_id or secondary.photo_media_id
    kept_dj.music_artist_ref = primary.music_artist_ref or secondary.music_artist_ref
    genre_ids = dict.fromkeys([*primary.genre_ids, *secondary.genre_ids])
    kept_dj.genre_ids = list(genre_ids)[:MAX_GENRE_COUNT]
    aliases = [*kept_dj.aliases, merged_dj.name, *merged_dj.aliases]
    kept_dj.aliases = kept_dj.get_distinct_aliases(aliases)

"""The feed and a DJ's clips: both are pages of `FeedItem`, newest first."""

from typing import Any
from uuid import UUID

from sqlalchemy import CompoundSelect, Select, exists, select, true, tuple_
from sqlalchemy.dialects.postgresql import distinct_on

from setlight.clips.models import Clip
from setlight.core.context import Context
from setlight.core.json_queries import Expression, RawJsonResponse, serialize_json
from setlight.core.pagination import ROW_LIMIT, TIME_CURSOR, decode_time_cursor, fetch_json_page
from setlight.core.prepared_queries import PreparedQuery
from setlight.djs.lookup import CURRENT_DJ_ID
from setlight.djs.models import Dj
from setlight.feed.items import build_feed_item, select_next_event
from setlight.follows.queries import FOLLOWED_DJ_IDS
from setlight.moderation.visibility import is_clip_live, is_dj_public, is_not_blocked

Statement = Select[*tuple[Any, ...]]

_FOLLOWED_DJS = FOLLOWED_DJ_IDS.cte("followed_dj")


def _select_newest_clips(dj_id: Expression) -> Statement:
    return (
        select(Clip.id, Clip.posted_at, Clip.dj_id)
        .where(Clip.dj_id == dj_id, is_clip_live(), tuple_(Clip.posted_at, Clip.id) < TIME_CURSOR)
        .order_by(Clip.posted_at.desc(), Clip.id.desc())
        .limit(ROW_LIMIT)
    )


def _select_followed_clips() -> Statement:
    """One page per DJ is read from the index, so the cost does not grow with their history."""
    clips = _select_newest_clips(_FOLLOWED_DJS.c.target_id).lateral()
    return select(clips).select_from(_FOLLOWED_DJS.join(clips, true()))


def _select_flyer_pages() -> Statement:
    """The next event of each followed DJ who has no clip. A shared event appears once."""
    dj_id = _FOLLOWED_DJS.c.target_id
    event = select_next_event(dj_id).lateral()
    return (
        select(event.c.id, event.c.published_at, dj_id)
        .select_from(_FOLLOWED_DJS.join(event, true()))
        .where(
            ~exists().where(Clip.dj_id == dj_id, is_clip_live()),
            tuple_(event.c.published_at, event.c.id) < TIME_CURSOR,
        )
        .ext(distinct_on(event.c.id))
        .order_by(event.c.id, dj_id)
    )


def _select_page(entries: Statement | CompoundSelect[*tuple[Any, ...]]) -> Statement:
    entry = entries.subquery()
    return (
        select(serialize_json(build_feed_item(entry)), entry.c.posted_at, entry.c.id)
        .order_by(entry.c.posted_at.desc(), entry.c.id.desc())
        .limit(ROW_LIMIT)
    )


_SELECT_FEED = PreparedQuery(
    _select_page(_select_followed_clips().union_all(_select_flyer_pages()))
)
_VISIBLE_DJ_ID = select(Dj.id).where(
    Dj.id == CURRENT_DJ_ID, is_dj_public(), is_not_blocked(Dj.claimed_by)
)
_SELECT_DJ_CLIPS = PreparedQuery(
    _select_page(_select_newest_clips(_VISIBLE_DJ_ID.scalar_subquery()))
)


async def fetch_feed_page(
    context: Context,
    user_id: UUID,
    city_id: UUID | None,
    cursor: str | None,
    limit: int,
    *,
    dj_id: UUID | None = None,
) -> RawJsonResponse:
    """Page through the clips of `dj_id`, or without it through the user's feed."""
    return await fetch_json_page(
        context,
        _SELECT_DJ_CLIPS if dj_id else _SELECT_FEED,
        limit,
        user_id=user_id,
        city_id=city_id,
        dj_id=dj_id,
        **decode_time_cursor(cursor, descending=True),
    )

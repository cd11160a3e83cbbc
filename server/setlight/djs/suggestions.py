"""Ranks DJs by shared genres, then relatedness, then having clips, then followers.

Only candidates are ranked: the related DJs, the most followed of each genre and the most
followed overall. That bounds the cost, whatever the size of the catalog.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    Boolean,
    ColumnElement,
    CompoundSelect,
    Select,
    Uuid,
    any_,
    bindparam,
    case,
    cast,
    exists,
    func,
    null,
    select,
    true,
    union,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased

from setlight.accounts.models import User
from setlight.clips.models import Clip
from setlight.core.context import Context
from setlight.core.json_queries import (
    USER_ID,
    RawJsonResponse,
    build_json_object,
    fetch_json_object,
    serialize_json,
)
from setlight.core.pagination import ROW_LIMIT
from setlight.djs.lookup import CURRENT_DJ_ID
from setlight.djs.models import Dj
from setlight.djs.summary import build_dj_summary
from setlight.events.models import Event, LineupSlot
from setlight.follows.models import DjFollow
from setlight.follows.queries import FOLLOWED_DJ_IDS
from setlight.moderation.visibility import (
    is_clip_live,
    is_dj_public,
    is_event_public,
    is_not_blocked,
    is_slot_confirmed,
)
from setlight.saved_events.queries import SAVED_DJS

_POPULAR_CANDIDATE_COUNT = 60
_RECENT_FOLLOW_COUNT = 20
_EVENT_COUNT_PER_FOLLOW = 4
_SIMILAR_DJ_EVENT_COUNT = 10

_GENRE_IDS_TYPE = ARRAY(Uuid)
_REQUESTED_GENRE_IDS = bindparam("genre_ids", type_=_GENRE_IDS_TYPE)


def _select_co_performer_ids(dj_ids: Select[UUID], event_count: int) -> Select[UUID]:
    """Select the DJs on the latest `event_count` lineups of each DJ in `dj_ids`."""
    djs, own_slot = dj_ids.subquery(), aliased(LineupSlot)
    events = (
        select(own_slot.event_id)
        .join(Event, Event.id == own_slot.event_id)
        .where(own_slot.dj_id == djs.c[0], is_slot_confirmed(own_slot), is_event_public())
        .order_by(own_slot.event_ends_at.desc())
        .limit(event_count)
        .lateral()
    )
    return (
        select(LineupSlot.dj_id)
        .select_from(djs.join(events, true()))
        .join(LineupSlot, LineupSlot.event_id == events.c.event_id)
        .where(is_slot_confirmed())
    )


def _select_popular_ids(genre_ids: ColumnElement[Any]) -> CompoundSelect[UUID]:
    dj = aliased(Dj)
    popular = (
        select(dj.id).order_by(dj.follower_count.desc(), dj.id).limit(_POPULAR_CANDIDATE_COUNT)
    )
    genres = func.unnest(genre_ids).table_valued("id").render_derived()
    # ANY walks the rank index and stops at the limit, where @> would sort the whole genre.
    in_genre = popular.where(any_(dj.genre_ids) == genres.c.id).lateral()
    return union(popular, select(in_genre).select_from(genres.join(in_genre, true())))


def _build_ranking(
    genre_ids: ColumnElement[Any],
    related_ids: Select[UUID] | CompoundSelect[UUID],
    condition: ColumnElement[bool],
) -> ColumnElement[Any]:
    related = related_ids.cte("related_dj")
    candidate_ids = union(select(related), select(_select_popular_ids(genre_ids).subquery()))
    genre_id = func.unnest(Dj.genre_ids).column_valued()
    shared_genre_count = select(func.count()).where(genre_id == any_(genre_ids)).correlate(Dj)
    summaries = (
        select(build_dj_summary())
        .where(Dj.id == any_(func.array(candidate_ids.scalar_subquery())))
        .where(is_dj_public(), is_not_blocked(Dj.claimed_by), condition)
        .order_by(
            shared_genre_count.scalar_subquery().desc(),
            Dj.id.in_(select(related)).desc(),
            exists().where(Clip.dj_id == Dj.id, is_clip_live()).desc(),
            Dj.follower_count.desc(),
            Dj.id,
        )
        .limit(ROW_LIMIT)
    )
    return func.array(summaries.scalar_subquery())


def _select_suggestions() -> Select[str]:
    user_genre_ids = select(User.genre_ids).where(User.id == USER_ID).scalar_subquery()
    recent_follows = FOLLOWED_DJ_IDS.order_by(DjFollow.created_at.desc())
    ranking = _build_ranking(
        func.coalesce(_REQUESTED_GENRE_IDS, user_genre_ids),
        union(
            select(SAVED_DJS.c.dj_id),
            _select_co_performer_ids(
                recent_follows.limit(_RECENT_FOLLOW_COUNT), _EVENT_COUNT_PER_FOLLOW
            ),
        ),
        (bindparam("include_followed", type_=Boolean) | Dj.id.not_in(FOLLOWED_DJ_IDS))
        & Dj.claimed_by.is_distinct_from(USER_ID),
    )
    dj_count = select(func.count()).where(
        Dj.genre_ids.overlap(_REQUESTED_GENRE_IDS), is_dj_public()
    )
    total_count = case((_REQUESTED_GENRE_IDS.is_not(None), dj_count.scalar_subquery()))
    page = build_json_object(items=ranking, nextCursor=null(), totalCount=total_count)
    return select(serialize_json(page))


def _select_similar() -> Select[str]:
    dj = aliased(Dj)
    dj_genre_ids = select(dj.genre_ids).where(dj.id == CURRENT_DJ_ID).scalar_subquery()
    genre_ids = cast(dj_genre_ids, _GENRE_IDS_TYPE)
    co_performer_ids = _select_co_performer_ids(select(CURRENT_DJ_ID), _SIMILAR_DJ_EVENT_COUNT)
    is_similar = Dj.genre_ids.overlap(genre_ids) | Dj.id.in_(co_performer_ids)
    ranking = _build_ranking(genre_ids, co_performer_ids, is_similar & (Dj.id != CURRENT_DJ_ID))
    return select(serialize_json(build_json_object(items=ranking, nextCursor=null())))


_SELECT_SUGGESTIONS = _select_suggestions()
_SELECT_SIMILAR = _select_similar()


async def fetch_suggested_djs(
    context: Context,
    user_id: UUID,
    genre_ids: list[UUID] | None,
    include_followed: bool,
    limit: int,
) -> RawJsonResponse:
    """`genre_ids` replaces the user's genres."""
    return await fetch_json_object(
        context,
        _SELECT_SUGGESTIONS,
        "account",
        user_id=user_id,
        genre_ids=genre_ids,
        include_followed=include_followed,
        row_limit=limit,
    )


async def fetch_similar_djs(
    context: Context, user_id: UUID, dj_id: UUID, limit: int
) -> RawJsonResponse:
    return await fetch_json_object(
        context, _SELECT_SIMILAR, "DJ", user_id=user_id, dj_id=dj_id, row_limit=limit
    )

"""Flyer reading for the event editor. A result waits in Redis and expires; no row is written."""

import asyncio
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from redis.exceptions import RedisError
from sqlalchemy import func, select

from setlight.core.context import Context
from setlight.core.errors import NotFoundError, ServiceUnavailableError
from setlight.core.rate_limits import RateLimit, enforce_rate_limit
from setlight.djs.models import Dj
from setlight.imports.flyers.name_matching import FlyerNames, match_names
from setlight.imports.flyers.ocr import FlyerReadingError, recognize_lines
from setlight.imports.schemas import FlyerReading, FlyerReadingState
from setlight.media.models import Media, MediaKind
from setlight.media.storage import get_public_directory
from setlight.media.urls import MediaVariant
from setlight.moderation.visibility import is_dj_public

READ_FLYER_TASK = "read_flyer"

_RESULT_LIFETIME = timedelta(minutes=30)
_RATE_LIMIT = RateLimit("flyer readings", max_per_hour=60)
_PENDING_READING = FlyerReading(
    state=FlyerReadingState.PENDING, dj_names=[], other_names=[], error_message=None
)


async def read_flyer_names(context: Context, image_path: Path) -> FlyerNames:
    lines = await asyncio.to_thread(recognize_lines, image_path)
    statement = select(func.unnest(Dj.aliases.concat(Dj.name))).where(is_dj_public())
    return match_names(lines, await context.session.scalars(statement))


async def start_reading(context: Context, user_id: UUID, media_id: UUID) -> FlyerReading:
    await _check_flyer_owner(context, user_id, media_id)
    await enforce_rate_limit(context, _RATE_LIMIT, user_id)
    try:
        await _save_reading(context, media_id, _PENDING_READING)
    except RedisError as error:
        raise ServiceUnavailableError from error
    context.task_queue.enqueue(READ_FLYER_TASK, media_id=media_id)
    return _PENDING_READING


async def get_reading(context: Context, user_id: UUID, media_id: UUID) -> FlyerReading:
    await _check_flyer_owner(context, user_id, media_id)
    try:
        stored_reading = await context.redis.get(_build_key(context, media_id))
    except RedisError as error:
        raise ServiceUnavailableError from error
    if stored_reading is None:
        raise NotFoundError("flyer reading")
    return FlyerReading.model_validate_json(stored_reading)


async def run_reading(context: Context, media_id: UUID) -> None:
    try:
        image_path = get_public_directory(context.settings, media_id) / MediaVariant.FULL
        names = await read_flyer_names(context, image_path)
    except FlyerReadingError as error:
        reading = FlyerReading(
            state=FlyerReadingState.FAILED, dj_names=[], other_names=[], error_message=str(error)
        )
    else:
        reading = FlyerReading(
            state=FlyerReadingState.DONE,
            dj_names=names.known_names,
            other_names=names.other_names,
            error_message=None,
        )
    await _save_reading(context, media_id, reading)


async def _check_flyer_owner(context: Context, user_id: UUID, media_id: UUID) -> None:
    media = await context.session.get(Media, media_id)
    if media is None or media.owner_id != user_id or media.kind != MediaKind.FLYER:
        raise NotFoundError("flyer")


async def _save_reading(context: Context, media_id: UUID, reading: FlyerReading) -> None:
    key = _build_key(context, media_id)
    await context.redis.set(key, reading.model_dump_json(), ex=_RESULT_LIFETIME)


def _build_key(context: Context, media_id: UUID) -> str:
    return f"{context.settings.redis_prefix}flyer-reading:{media_id}"

"""Builds the HTTP API."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from fastapi.staticfiles import StaticFiles

from setlight.account_deletion.router import router as account_deletion_router
from setlight.accounts.router import router as accounts_router
from setlight.brands.router import router as brands_router
from setlight.calendars.router import router as calendars_router
from setlight.cities.router import router as cities_router
from setlight.claims.router import router as claims_router
from setlight.clips.router import router as clips_router
from setlight.core.body_limit import BodyLimitMiddleware
from setlight.core.error_handlers import register_error_handlers
from setlight.core.health import router as health_router
from setlight.core.logs import RequestLogMiddleware
from setlight.core.resources import open_resources
from setlight.core.schemas import ErrorResponse, convert_to_camel_case
from setlight.core.settings import Settings
from setlight.dependencies import Dependencies
from setlight.djs.read_router import router as dj_read_router
from setlight.djs.router import router as djs_router
from setlight.events.read_router import router as event_read_router
from setlight.events.router import router as events_router
from setlight.feed.router import router as feed_router
from setlight.follows.router import router as follows_router
from setlight.genres.router import router as genres_router
from setlight.imports.flyers.router import router as flyer_readings_router
from setlight.imports.router import router as imports_router
from setlight.lineups.router import router as lineups_router
from setlight.media.router import router as media_router
from setlight.mixes.router import router as mixes_router
from setlight.models import register_models
from setlight.moderation.router import router as moderation_router
from setlight.notifications.router import router as notifications_router
from setlight.public_pages.router import router as public_pages_router
from setlight.saved_events.router import router as saved_events_router
from setlight.search.router import router as search_router
from setlight.tracks.router import router as tracks_router
from setlight.venues.router import router as venues_router

_POOL_SIZE = 16

# Routes are matched in order, so the most frequent reads come first.
_ROUTERS = [
    event_read_router,
    feed_router,
    search_router,
    dj_read_router,
    account_deletion_router,
    accounts_router,
    brands_router,
    calendars_router,
    cities_router,
    claims_router,
    clips_router,
    djs_router,
    events_router,
    follows_router,
    genres_router,
    imports_router,
    flyer_readings_router,
    lineups_router,
    media_router,
    mixes_router,
    moderation_router,
    notifications_router,
    public_pages_router,
    saved_events_router,
    tracks_router,
    venues_router,
    health_router,
]


def create_app(settings: Settings, dependencies: Dependencies) -> FastAPI:
    register_models()

    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        async with open_resources(
            settings,
            dependencies,
            database_timeout_seconds=settings.database_timeout_seconds,
            pool_timeout=settings.database_timeout_seconds,
            pool_size=_POOL_SIZE,
            max_overflow=0,
        ) as app.state.resources:
            # A full collection of the objects created at start-up would pause requests.
            gc.freeze()
            yield

    app = FastAPI(
        title="Setlight",
        version="1.1.0",
        lifespan=manage_resources,
        generate_unique_id_function=_get_operation_id,
        responses={"default": {"model": ErrorResponse}},
        # The interactive pages load scripts from third-party hosts.
        docs=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in _ROUTERS:
        app.include_router(router)
    app.mount("/static", StaticFiles(packages=[("setlight", "static")]))
    return app


def _get_operation_id(route: APIRoute) -> str:
    return convert_to_camel_case(route.name)

"""Server-rendered pages that need no account."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import RedirectResponse

from setlight.core.context import RequestContext
from setlight.core.templates import render_page
from setlight.djs.lookup import get_public_dj
from setlight.media.urls import MediaVariant, get_media_url
from setlight.public_pages import app_links, service
from setlight.public_pages.structured_data import describe_event, describe_profile
from setlight.venues.address import format_full_address

# Link preview crawlers send HEAD first.
PAGE_METHODS = ["GET", "HEAD"]

router = APIRouter(tags=["publicPages"], include_in_schema=False)
router.include_router(app_links.router)


@router.api_route("/e/{event_id:uuid}", methods=PAGE_METHODS)
async def show_event_page(context: RequestContext, event_id: UUID) -> Response:
    event = await service.get_event(context, event_id)
    return render_page(
        context.settings,
        "public_pages/event.html",
        event=event,
        address=format_full_address(event.venue.address, event.venue.city_name),
        has_ended=event.ends_at <= context.now,
        genre_names=await service.list_genre_names(context, event.genre_ids),
        app_url=f"setlight://events/{event.id}",
        json_ld=describe_event(event, context.settings.public_base_url),
    )


@router.api_route("/d/{dj_id:uuid}", methods=PAGE_METHODS)
async def show_dj_page(context: RequestContext, dj_id: UUID) -> Response:
    dj = await get_public_dj(context, dj_id)
    base_url = context.settings.public_base_url
    page_url = f"{base_url}/d/{dj.id}"
    if dj.id != dj_id:
        return RedirectResponse(page_url, HTTPStatus.MOVED_PERMANENTLY)
    events = await service.list_upcoming_dj_events(context, dj.id)
    genre_names = await service.list_genre_names(context, dj.genre_ids)
    return render_page(
        context.settings,
        "public_pages/profile.html",
        profile_id=dj.id,
        badges=genre_names,
        events=events,
        follower_count=dj.follower_count,
        app_url=f"setlight://djs/{dj.id}",
        json_ld=describe_profile(
            "MusicGroup",
            events,
            base_url,
            name=dj.name,
            url=page_url,
            description=dj.bio,
            image=get_media_url(context.settings, dj.photo_media_id, MediaVariant.FULL),
            genre=genre_names,
        ),
    )


@router.api_route("/b/{brand_id:uuid}", methods=PAGE_METHODS)
async def show_brand_page(context: RequestContext, brand_id: UUID) -> Response:
    brand = await service.get_brand(context, brand_id)
    base_url = context.settings.public_base_url
    events = await service.list_upcoming_brand_events(context, brand.id)
    return render_page(
        context.settings,
        "public_pages/profile.html",
        profile_id=brand.id,
        badges=[brand.kind.capitalize()],
        events=events,
        follower_count=brand.follower_count,
        app_url=f"setlight://brands/{brand.id}",
        json_ld=describe_profile(
            "Organization",
            events,
            base_url,
            name=brand.name,
            url=f"{base_url}/b/{brand.id}",
            description=brand.description,
            image=get_media_url(context.settings, brand.logo_media_id, MediaVariant.FULL),
        ),
    )


@router.api_route("/", methods=PAGE_METHODS)
async def show_home_page(context: RequestContext) -> Response:
    return render_page(context.settings, "public_pages/home.html")


@router.api_route("/terms", methods=PAGE_METHODS)
async def show_terms_page(context: RequestContext) -> Response:
    return render_page(context.settings, "public_pages/terms.html")


@router.api_route("/privacy", methods=PAGE_METHODS)
async def show_privacy_page(context: RequestContext) -> Response:
    return render_page(context.settings, "public_pages/privacy.html")

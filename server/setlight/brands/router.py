from uuid import UUID

from fastapi import APIRouter, Response

from setlight.accounts.authentication import CurrentUserId
from setlight.brands import service
from setlight.brands.queries import BRAND_DETAIL, BRAND_EVENTS, OWNED_BRANDS
from setlight.brands.schemas import BrandCreate, BrandDetail, BrandUpdate
from setlight.brands.summary import BrandSummary
from setlight.core.context import RequestContext
from setlight.core.json_queries import fetch_json_object
from setlight.core.pagination import (
    DEFAULT_PAGE_SIZE,
    Cursor,
    PageSize,
    decode_time_cursor,
    fetch_json_page,
)
from setlight.core.rate_limits import RateLimit, enforce_rate_limit
from setlight.core.schemas import Page
from setlight.events.card import EventCard
from setlight.events.timeline import Period

router = APIRouter(tags=["brands"])

NEW_BRAND_LIMIT = RateLimit("new brands", 20)


@router.get("/brands/{brand_id:uuid}", response_model=BrandDetail)
async def get_brand(context: RequestContext, user_id: CurrentUserId, brand_id: UUID) -> Response:
    return await fetch_json_object(
        context, BRAND_DETAIL, "brand", brand_id=brand_id, user_id=user_id
    )


@router.get("/brands/{brand_id:uuid}/events", response_model=Page[EventCard])
async def list_brand_events(
    context: RequestContext,
    _: CurrentUserId,
    brand_id: UUID,
    period: Period = Period.UPCOMING,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    await service.get_public_brand(context, brand_id)
    return await BRAND_EVENTS.fetch_page(context, period, cursor, limit, brand_id=brand_id)


@router.get("/me/brands", response_model=Page[BrandSummary])
async def list_owned_brands(
    context: RequestContext,
    user_id: CurrentUserId,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    return await fetch_json_page(
        context, OWNED_BRANDS, limit, user_id=user_id, **decode_time_cursor(cursor)
    )


@router.post("/brands", status_code=201, response_model=BrandDetail)
async def create_brand(
    context: RequestContext, user_id: CurrentUserId, body: BrandCreate
) -> Response:
    await enforce_rate_limit(context, NEW_BRAND_LIMIT, user_id)
    brand = await service.create_brand(context, user_id, body)
    response = await get_brand(context, user_id, brand.id)
    response.status_code = 201
    return response


@router.patch("/brands/{brand_id:uuid}", response_model=BrandDetail)
async def update_brand(
    context: RequestContext, user_id: CurrentUserId, brand_id: UUID, body: BrandUpdate
) -> Response:
    await service.update_brand(context, user_id, brand_id, body)
    return await get_brand(context, user_id, brand_id)

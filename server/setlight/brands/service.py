from uuid import UUID

from setlight.brands.models import Brand
from setlight.brands.schemas import BrandCreate, BrandUpdate
from setlight.core.context import Context
from setlight.core.errors import ForbiddenError, NotFoundError
from setlight.core.retries import find_created_row
from setlight.media.models import MediaKind
from setlight.media.service import get_own_media


async def get_public_brand(context: Context, brand_id: UUID) -> Brand:
    brand = await context.session.get(Brand, brand_id)
    if brand is None or brand.removed_at is not None:
        raise NotFoundError("brand")
    return brand


async def get_owned_brand(context: Context, user_id: UUID, brand_id: UUID) -> Brand:
    brand = await get_public_brand(context, brand_id)
    if brand.owner_id != user_id:
        raise ForbiddenError("That brand belongs to another account.")
    return brand


async def create_brand(context: Context, user_id: UUID, body: BrandCreate) -> Brand:
    if existing_brand := await find_created_row(context, Brand, body.id):
        return await get_owned_brand(context, user_id, existing_brand.id)
    await _validate_logo(context, user_id, body.logo_media_id)
    brand = Brand(**body.model_dump(by_alias=False), owner_id=user_id, created_at=context.now)
    context.session.add(brand)
    await context.session.flush()
    return brand


async def update_brand(context: Context, user_id: UUID, brand_id: UUID, body: BrandUpdate) -> Brand:
    brand = await get_owned_brand(context, user_id, brand_id)
    if "logo_media_id" in body.model_fields_set:
        await _validate_logo(context, user_id, body.logo_media_id)
        brand.logo_media_id = body.logo_media_id
    for name, value in body.model_dump(by_alias=False, exclude_none=True).items():
        setattr(brand, name, value)
    return brand


async def _validate_logo(context: Context, user_id: UUID, media_id: UUID | None) -> None:
    if media_id is not None:
        await get_own_media(context, user_id, media_id, MediaKind.LOGO, "logoMediaId")

from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from setlight.accounts.authentication import CurrentUserId
from setlight.core.context import RequestContext
from setlight.core.errors import NotFoundError
from setlight.core.rate_limits import RateLimit, enforce_rate_limit
from setlight.media import service
from setlight.media.access import is_media_public
from setlight.media.models import MediaKind
from setlight.media.multipart import OPENAPI_REQUEST_BODY, open_uploaded_file
from setlight.media.responses import create_file_response
from setlight.media.schemas import UploadedMedia
from setlight.media.urls import MediaVariant, get_media_url

UPLOAD_LIMIT = RateLimit("uploads", 120)

_PRIMARY_VARIANTS = {
    MediaKind.FLYER: MediaVariant.FULL,
    MediaKind.PHOTO: MediaVariant.FULL,
    MediaKind.LOGO: MediaVariant.FULL,
    MediaKind.CLIP: MediaVariant.VIDEO,
    MediaKind.TRACK: MediaVariant.AUDIO,
}
_CACHE_CONTROL = "public, max-age=31536000, immutable"
_FILE_PATH = "/media/{media_id:uuid}/{variant}"

router = APIRouter(tags=["media"])


@router.post("/media", status_code=201, openapi_extra={"requestBody": OPENAPI_REQUEST_BODY})
async def upload_media(
    context: RequestContext, user_id: CurrentUserId, request: Request, kind: MediaKind
) -> UploadedMedia:
    """Limits: images 10 MB and 50 megapixels, clips 100 MB and 60 s, tracks 50 MB."""
    await enforce_rate_limit(context, UPLOAD_LIMIT, user_id)
    # Returns the database connection to the pool for the duration of the upload.
    await context.commit()
    async with open_uploaded_file(request, kind) as source:
        media = await service.store_media(context, user_id, kind, source)
    try:
        await context.commit()
    except Exception:
        await service.delete_media_files(context, [media.id])
        raise
    variant = _PRIMARY_VARIANTS.get(kind)
    url = get_media_url(context.settings, media.id, variant) if variant else None
    return UploadedMedia(id=media.id, url=url)


@router.head(_FILE_PATH, include_in_schema=False)
@router.get(_FILE_PATH, include_in_schema=False)
async def get_media_file(
    context: RequestContext, media_id: UUID, variant: MediaVariant
) -> FileResponse:
    if not await is_media_public(context, media_id):
        raise NotFoundError("file")
    return await create_file_response(context.settings, media_id, variant, _CACHE_CONTROL)

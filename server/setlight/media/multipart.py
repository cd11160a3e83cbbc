"""Reads the one file of a multipart request, within a size limit."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from typing import BinaryIO

from fastapi import Request
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from setlight.core.body_limit import KILOBYTE, MEGABYTE, BodyLimit, set_body_limit
from setlight.core.errors import InvalidFieldError, PayloadTooLargeError
from setlight.media.models import MediaKind

# Declared by hand, because FastAPI reads a `File` parameter before it authenticates the caller.
OPENAPI_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": ["file"],
                "properties": {"file": {"type": "string", "format": "binary"}},
            }
        }
    },
}

_MULTIPART_OVERHEAD_BYTES = 16 * KILOBYTE


def define_file_limit(plural_name: str, megabytes: int) -> BodyLimit:
    message = f"{plural_name} can be up to {megabytes} MB. Choose a smaller file."
    return BodyLimit(megabytes * MEGABYTE, message)


_IMAGE_LIMIT = define_file_limit("Images", 10)
_FILE_LIMITS = {
    MediaKind.CLIP: define_file_limit("Clips", 100),
    MediaKind.TRACK: define_file_limit("Tracks", 50),
}


@asynccontextmanager
async def open_file_part(request: Request, limit: BodyLimit) -> AsyncIterator[BinaryIO]:
    """Yield the `file` part, which Starlette spools to an anonymous temporary file."""
    set_body_limit(request, BodyLimit(limit.max_bytes + _MULTIPART_OVERHEAD_BYTES, limit.message))
    try:
        async with request.form(max_files=1, max_fields=8, max_part_size=KILOBYTE) as form:
            upload = form.get("file")
            if not isinstance(upload, UploadFile) or not upload.size:
                raise InvalidFieldError("file", "That file is missing or empty. Choose it again.")
            if upload.size > limit.max_bytes:
                raise PayloadTooLargeError(limit.message)
            yield upload.file
    except ClientDisconnect:
        raise InvalidFieldError("file", "The upload was interrupted. Try again.") from None


def open_uploaded_file(request: Request, kind: MediaKind) -> AbstractAsyncContextManager[BinaryIO]:
    return open_file_part(request, _FILE_LIMITS.get(kind, _IMAGE_LIMIT))

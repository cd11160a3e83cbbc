"""Conversion of an uploaded image to upright sRGB JPEG files without metadata."""

from io import BytesIO
from pathlib import Path
from typing import BinaryIO

import pillow_heif
from PIL import Image, ImageCms, ImageOps, ImageStat, UnidentifiedImageError

from setlight.media.errors import InvalidMediaError
from setlight.media.urls import MediaVariant

pillow_heif.register_heif_opener()

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_MEGAPIXELS = 50
FULL_IMAGE_BOUNDS = (2048, 2048)
THUMBNAIL_BOUNDS = (512, 512)
JPEG_QUALITY = 85
DARK_BACKGROUND = "#1A1D23"
LIGHT_BACKGROUND = "#FFFFFF"
DARK_ARTWORK_MAX_LUMINANCE = 96

TOO_MANY_PIXELS_MESSAGE = f"Images can be up to {MAX_MEGAPIXELS} megapixels. Choose a smaller one."


def write_image_variants(source: BinaryIO, output_directory: Path) -> None:
    """Write the full image and the thumbnail of `source`, whose type is detected from content.

    Raises `InvalidMediaError` for bad content and `OSError` for a failed write.
    """
    image = _decode_image(source)
    image.save(output_directory / MediaVariant.FULL, quality=JPEG_QUALITY)
    image.thumbnail(THUMBNAIL_BOUNDS)
    image.save(output_directory / MediaVariant.THUMB, quality=JPEG_QUALITY)


def _decode_image(source: BinaryIO) -> Image.Image:
    try:
        image = Image.open(source, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise InvalidMediaError(TOO_MANY_PIXELS_MESSAGE)
        return _normalize_image(image)
    except Image.DecompressionBombError as error:
        raise InvalidMediaError(TOO_MANY_PIXELS_MESSAGE) from error
    except UnidentifiedImageError as error:
        raise InvalidMediaError("Choose a JPEG, PNG, WebP or HEIC image.") from error
    except (OSError, SyntaxError, ValueError, EOFError, RuntimeError) as error:
        raise InvalidMediaError(
            "This image is damaged. Save it again or choose another."
        ) from error


def _normalize_image(image: Image.Image) -> Image.Image:
    image = _expand_to_8_bit_channels(image)
    image.thumbnail(FULL_IMAGE_BOUNDS)
    upright_image = ImageOps.exif_transpose(image)
    rgb_image = _convert_to_srgb(upright_image)
    if upright_image.has_transparency_data:
        rgb_image = _flatten_transparency(rgb_image, upright_image.convert("RGBA").getchannel("A"))
    # Pillow copies some entries of `info`, such as the JPEG comment, into saved files.
    rgb_image.info.clear()
    return rgb_image


def _expand_to_8_bit_channels(image: Image.Image) -> Image.Image:
    """Convert the modes that Pillow clips (16-bit gray) or resamples badly (1-bit, palette)."""
    if image.mode.startswith("I"):
        return image.point(lambda value: value / 256).convert("L")
    if image.mode in ("1", "P"):
        return image.convert("RGBA" if image.has_transparency_data else "RGB")
    return image


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    """Apply the embedded ICC profile, so that Display P3 and CMYK colours survive its removal."""
    opaque_image = image if image.mode == "CMYK" else image.convert("RGB")
    icc_profile = image.info.get("icc_profile")
    if not icc_profile:
        return opaque_image.convert("RGB")
    try:
        srgb_image = ImageCms.profileToProfile(
            opaque_image,
            ImageCms.getOpenProfile(BytesIO(icc_profile)),
            ImageCms.createProfile("sRGB"),
            outputMode="RGB",
        )
    except ImageCms.PyCMSError:
        # Viewers also ignore a profile that is invalid or describes another colour space.
        return opaque_image.convert("RGB")
    assert srgb_image is not None
    return srgb_image


def _flatten_transparency(rgb_image: Image.Image, alpha: Image.Image) -> Image.Image:
    """Composite onto a background that contrasts with the artwork, since JPEG has no alpha."""
    luminance = ImageStat.Stat(rgb_image.convert("L"), mask=alpha).mean[0]
    color = LIGHT_BACKGROUND if luminance <= DARK_ARTWORK_MAX_LUMINANCE else DARK_BACKGROUND
    return Image.composite(rgb_image, Image.new("RGB", rgb_image.size, color), alpha)

from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from setlight.media.errors import InvalidMediaError
from setlight.media.images import write_image_variants
from tests.media_files import encode_image


@pytest.fixture
def convert_image(tmp_path):
    def write_and_open_variant(content, variant="full.jpg"):
        write_image_variants(BytesIO(content), tmp_path)
        return Image.open(BytesIO((tmp_path / variant).read_bytes()))

    return write_and_open_variant


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_accepted_format_is_stored_as_jpeg(convert_image, image_format):
    image = convert_image(encode_image(image_format=image_format))

    assert (image.format, image.size) == ("JPEG", (80, 100))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_exif_orientation_is_applied(convert_image, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    content = encode_image(Image.new("RGB", (400, 300)), image_format, exif=exif.tobytes())

    assert convert_image(content).size == (300, 400)


@pytest.mark.parametrize("variant", ["full.jpg", "thumb.jpg"])
def test_metadata_is_removed(convert_image, variant):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0)}
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    content = encode_image(exif=exif, comment="home", xmp=b"<x/>", icc_profile=icc_profile)

    image = convert_image(content, variant)

    assert image.info.keys().isdisjoint({"exif", "comment", "xmp", "icc_profile"})


@pytest.mark.parametrize(
    ("variant", "expected_size"), [("full.jpg", (2048, 1024)), ("thumb.jpg", (512, 256))]
)
def test_large_image_is_scaled_down(convert_image, variant, expected_size):
    content = encode_image(Image.new("RGB", (3000, 1500)))

    assert convert_image(content, variant).size == expected_size


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_pixel"),
    [
        ("CMYK", (0, 255, 255, 0), "JPEG", (255, 0, 0)),
        ("I;16", 32768, "PNG", (128, 128, 128)),
        ("P", (0, 0, 255), "PNG", (0, 0, 255)),
        ("LA", (200, 255), "PNG", (200, 200, 200)),
        ("1", 1, "PNG", (255, 255, 255)),
    ],
)
def test_color_survives_conversion(convert_image, mode, color, image_format, expected_pixel):
    image = convert_image(encode_image(Image.new(mode, (16, 16), color), image_format))

    assert image.getpixel((8, 8)) == pytest.approx(expected_pixel, abs=3)


def test_invalid_color_profile_is_ignored(convert_image):
    image = convert_image(encode_image(icc_profile=b"not a profile"))

    assert image.getpixel((8, 8)) == pytest.approx((255, 0, 0), abs=3)


@pytest.mark.parametrize(
    ("logo_color", "expected_background"), [("black", (255, 255, 255)), ("white", (26, 29, 35))]
)
def test_transparent_logo_gets_a_contrasting_background(
    convert_image, logo_color, expected_background
):
    logo = Image.new("RGBA", (64, 64))
    logo.paste(logo_color, (32, 32, 64, 64))

    image = convert_image(encode_image(logo, "PNG"))

    assert image.getpixel((4, 4)) == pytest.approx(expected_background, abs=3)


def test_fully_transparent_image_is_accepted(convert_image):
    assert convert_image(encode_image(Image.new("RGBA", (8, 8)), "PNG")).size == (8, 8)


def test_image_over_50_megapixels_is_refused(convert_image):
    with pytest.raises(InvalidMediaError, match="50 megapixels"):
        convert_image(encode_image(Image.new("1", (10_000, 5_001)), "PNG"))


@pytest.mark.parametrize("content", [b"", b"%PDF-1.7", b"<svg/>", encode_image(image_format="GIF")])
def test_other_file_type_is_refused(convert_image, content):
    with pytest.raises(InvalidMediaError, match="JPEG, PNG, WebP or HEIC"):
        convert_image(content)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
def test_truncated_image_is_refused(convert_image, image_format):
    content = encode_image(Image.effect_noise((128, 128), 80).convert("RGB"), image_format)

    with pytest.raises(InvalidMediaError, match="damaged"):
        convert_image(content[: len(content) // 2])

from io import BytesIO

import pytest
from PIL import ExifTags, Image

from redloop.errors import ErrorCode, ServiceError
from redloop.media.photos import render_photo_variants
from tests.image_files import encode_image


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_exif_orientation_is_applied(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image(Image.new("RGB", (128, 64)), image_format, exif=exif.tobytes())

    variants = render_photo_variants(content)

    assert Image.open(BytesIO(variants.display_jpeg)).size == (64, 128)
    assert Image.open(BytesIO(variants.thumbnail_jpeg)).size == (64, 128)


def test_large_photo_is_downscaled():
    variants = render_photo_variants(encode_image(Image.new("RGB", (4032, 3024)), "JPEG"))

    assert Image.open(BytesIO(variants.display_jpeg)).size == (2016, 1512)
    assert Image.open(BytesIO(variants.thumbnail_jpeg)).size == (504, 378)


def test_transparent_pixels_become_white():
    variants = render_photo_variants(encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert Image.open(BytesIO(variants.display_jpeg)).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("width", [10_001, 20_000])
def test_photo_over_100_megapixels_is_refused(width):
    content = encode_image(Image.new("1", (width, 10_000)), "PNG")

    with pytest.raises(ServiceError) as refusal:
        render_photo_variants(content)

    assert refusal.value.code is ErrorCode.LIMIT_EXCEEDED

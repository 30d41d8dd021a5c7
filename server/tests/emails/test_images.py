from io import BytesIO

import pytest
from PIL import Image

from redloop.emails.images import downscale_image
from tests.image_files import encode_image


@pytest.mark.parametrize(
    ("max_byte_count", "expected_size"),
    [(1_000_000, (1200, 1600)), (100_000, (768, 1024)), (20_000, (384, 512))],
)
def test_image_size_follows_the_available_byte_count(max_byte_count, expected_size):
    photo = encode_image(Image.new("RGB", (1536, 2048), "red"), "JPEG")

    jpeg = downscale_image(photo, max_byte_count)

    assert Image.open(BytesIO(jpeg)).size == expected_size


def test_small_image_is_not_enlarged():
    photo = encode_image(Image.new("RGB", (300, 200), "red"), "JPEG")

    jpeg = downscale_image(photo, max_byte_count=1_000_000)

    assert Image.open(BytesIO(jpeg)).size == (300, 200)


def test_noisy_image_shrinks_until_it_fits():
    photo = encode_image(Image.effect_noise((1024, 768), sigma=100), "JPEG")

    jpeg = downscale_image(photo, max_byte_count=60_000)

    assert len(jpeg) <= 60_000

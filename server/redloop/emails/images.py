from collections.abc import Mapping
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from itertools import repeat
from math import sqrt
from pathlib import Path

from PIL import Image, ImageOps

MAX_IMAGE_EDGE_PIXELS = 1600
MIN_IMAGE_EDGE_PIXELS = 64
JPEG_QUALITY = 72
# A smooth photo at JPEG_QUALITY; it gives the first size to try.
PIXELS_PER_BYTE = 20
DOWNSCALING_THREAD_COUNT = 4

# One pool for the process bounds the memory and CPU that concurrent exports take.
_downscaling_pool = ThreadPoolExecutor(DOWNSCALING_THREAD_COUNT)


def downscale_images(sources: Mapping[str, Path | bytes], max_byte_count: int) -> dict[str, bytes]:
    """`max_byte_count` applies to each image."""
    jpegs = _downscaling_pool.map(downscale_image, sources.values(), repeat(max_byte_count))
    return dict(zip(sources, jpegs, strict=True))


def downscale_image(source: Path | bytes, max_byte_count: int) -> bytes:
    """Return an upright JPEG without metadata, within `max_byte_count` or at the minimum size."""
    edge = min(MAX_IMAGE_EDGE_PIXELS, int(sqrt(max_byte_count * PIXELS_PER_BYTE)))
    with Image.open(BytesIO(source) if isinstance(source, bytes) else source) as original:
        original.thumbnail((edge, edge), reducing_gap=1)
        image = ImageOps.exif_transpose(original).convert("RGB")
    while True:
        output = BytesIO()
        image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
        if output.tell() <= max_byte_count or max(image.size) <= MIN_IMAGE_EDGE_PIXELS:
            return output.getvalue()
        scale = min(0.9, sqrt(max_byte_count / output.tell()))
        edge = max(MIN_IMAGE_EDGE_PIXELS, int(max(image.size) * scale))
        image.thumbnail((edge, edge))


def calculate_display_size(image_bytes: bytes, max_width: int, max_height: int) -> tuple[int, int]:
    """Outlook ignores CSS size limits, so an image needs width and height attributes."""
    with Image.open(BytesIO(image_bytes)) as image:
        scale = min(1, max_width / image.width, max_height / image.height)
        return max(1, round(image.width * scale)), max(1, round(image.height * scale))

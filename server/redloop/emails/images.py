from collections.abc import Mapping
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from itertools import repeat
from math import sqrt
from pathlib import Path

from PIL import Image, ImageOps

from redloop.media.photos import set_decoding_scale

# The first edge to try is the longest whose byte count is available. libjpeg decodes a 2,048-pixel
# photo directly to the two shorter ones, which avoids resampling when there are many photos.
MIN_BYTE_COUNTS_BY_EDGE = {1600: 500_000, 1024: 60_000, 512: 0}
MIN_IMAGE_EDGE_PIXELS = 64
JPEG_QUALITY = 72
DOWNSCALING_THREAD_COUNT = 4

# One pool for the process bounds the memory and CPU that concurrent exports take.
_downscaling_pool = ThreadPoolExecutor(DOWNSCALING_THREAD_COUNT)


def downscale_images(sources: Mapping[str, Path | bytes], max_byte_count: int) -> dict[str, bytes]:
    """`max_byte_count` applies to each image."""
    jpegs = _downscaling_pool.map(downscale_image, sources.values(), repeat(max_byte_count))
    return dict(zip(sources, jpegs, strict=True))


def downscale_image(source: Path | bytes, max_byte_count: int) -> bytes:
    """Return an upright JPEG without metadata, within `max_byte_count` or at the minimum size."""
    edge = max(edge for edge, count in MIN_BYTE_COUNTS_BY_EDGE.items() if count <= max_byte_count)
    with Image.open(BytesIO(source) if isinstance(source, bytes) else source) as original:
        set_decoding_scale(original, edge)
        original.thumbnail((edge, edge), Image.Resampling.HAMMING)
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

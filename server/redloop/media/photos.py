"""Validates photos and renders their smaller variants."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from redloop.errors import ErrorCode, ServiceError
from redloop.limits import MAX_PHOTO_PIXEL_COUNT

PHOTO_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
IMAGE_DECODING_ERRORS = (OSError, SyntaxError, ValueError, EOFError, RuntimeError)
MAX_DISPLAY_EDGE = 2048
# Under half of a 12-megapixel photo's edge, so libjpeg's half-scale output needs no resampling.
MIN_DISPLAY_EDGE = 1600
MAX_THUMBNAIL_EDGE = 512
JPEG_QUALITY = 82

register_heif_opener()


@dataclass(frozen=True)
class PhotoVariants:
    original_content_type: str
    display_jpeg: bytes
    thumbnail_jpeg: bytes


def decode_photo(content: bytes) -> tuple[Image.Image, str]:
    """Return an upright RGB image within MAX_DISPLAY_EDGE, and the MIME type of `content`."""
    try:
        image = Image.open(BytesIO(content), formats=PHOTO_FORMATS)
        content_type = image.get_format_mimetype() or "application/octet-stream"
        return _decode_display_image(image), content_type
    except Image.DecompressionBombError as error:
        raise _build_pixel_limit_error() from error
    except IMAGE_DECODING_ERRORS as error:
        detail = "file is not a complete JPEG, PNG, WebP or HEIC image"
        raise ServiceError(ErrorCode.MEDIA_INVALID, detail) from error


def render_photo_variants(content: bytes) -> PhotoVariants:
    display, content_type = decode_photo(content)
    thumbnail = display.reduce(max(1, round(max(display.size) / MAX_THUMBNAIL_EDGE)))
    thumbnail.thumbnail((MAX_THUMBNAIL_EDGE, MAX_THUMBNAIL_EDGE))
    return PhotoVariants(content_type, _encode_jpeg(display), _encode_jpeg(thumbnail))


def _decode_display_image(image: Image.Image) -> Image.Image:
    if image.width * image.height > MAX_PHOTO_PIXEL_COUNT:
        raise _build_pixel_limit_error()
    set_decoding_scale(image, MIN_DISPLAY_EDGE)
    ImageOps.exif_transpose(image, in_place=True)
    image = convert_to_rgb(image)
    image.thumbnail((MAX_DISPLAY_EDGE, MAX_DISPLAY_EDGE))
    return image


def set_decoding_scale(image: Image.Image, min_edge: int) -> None:
    """Make a JPEG decode at the smallest scale whose longer edge is at least `min_edge`."""
    scale = min_edge / max(image.size)
    image.draft("RGB", (max(1, int(image.width * scale)), max(1, int(image.height * scale))))


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    if image.mode == "RGB":
        return image
    # A grayscale or CMYK profile does not describe the converted pixels.
    image.info.pop("icc_profile", None)
    return image.convert("RGB")


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))
    return output.getvalue()


def _build_pixel_limit_error() -> ServiceError:
    detail = f"pixel count exceeds MAX_PHOTO_PIXEL_COUNT={MAX_PHOTO_PIXEL_COUNT}"
    return ServiceError(ErrorCode.LIMIT_EXCEEDED, detail)

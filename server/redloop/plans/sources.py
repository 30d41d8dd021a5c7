"""Stores and validates uploaded plan files. An image becomes a PDF of one page."""

import os
import shutil
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from PIL import Image, ImageOps, UnidentifiedImageError

from redloop.errors import ErrorCode
from redloop.limits import MAX_PHOTO_PIXEL_COUNT, MAX_PLAN_PAGE_INCHES
from redloop.media.photos import IMAGE_DECODING_ERRORS, PHOTO_FORMATS, convert_to_rgb
from redloop.media.storage import fsync_directory, write_file_atomically_sync
from redloop.plans.pdf import PlanFileError, build_image_pdf, open_pdf
from redloop.plans.rendering import TILE_DPI
from redloop.plans.storage import get_source_directory, get_source_image_path, get_source_path
from redloop.settings import Settings

PIXEL_LIMIT_MESSAGE = f"The image is larger than {MAX_PHOTO_PIXEL_COUNT // 1_000_000} megapixels."


def store_source(settings: Settings, source_id: UUID, file: BinaryIO) -> int:
    """Copy `file` to storage in chunks, check its structure and return its page count."""
    if _has_valid_image_header(file):
        _copy_file(file, get_source_image_path(settings, source_id))
        return 1
    source_path = get_source_path(settings, source_id)
    _copy_file(file, source_path)
    with open_pdf(source_path) as document:
        return len(document)


def ensure_source_pdf(settings: Settings, source_id: UUID) -> None:
    source_path = get_source_path(settings, source_id)
    if source_path.exists():
        return
    image_path = get_source_image_path(settings, source_id)
    with _translate_image_errors(), Image.open(image_path, formats=PHOTO_FORMATS) as image:
        ImageOps.exif_transpose(image, in_place=True)
        # One pixel of the image is one pixel of a tile, up to the largest page size.
        dpi = max(TILE_DPI, max(image.size) / MAX_PLAN_PAGE_INCHES)
        is_grayscale = image.mode in ("1", "L") and not image.has_transparency_data
        opaque_image = image.convert("L") if is_grayscale else convert_to_rgb(image)
        pdf_bytes = build_image_pdf(opaque_image, dpi)
    write_file_atomically_sync(settings, source_path, pdf_bytes)


def delete_sources(settings: Settings, source_ids: Iterable[UUID]) -> None:
    for source_id in source_ids:
        shutil.rmtree(get_source_directory(settings, source_id), ignore_errors=True)


@contextmanager
def prefix_file_errors(location: str) -> Iterator[None]:
    """Start the message of a PlanFileError with `location`, such as a file name."""
    try:
        yield
    except PlanFileError as error:
        raise PlanFileError(error.code, f"{location}: {error.detail}") from error


def _has_valid_image_header(file: BinaryIO) -> bool:
    with _translate_image_errors():
        try:
            width, height = Image.open(file, formats=PHOTO_FORMATS).size
        except UnidentifiedImageError:
            return False
    if width * height > MAX_PHOTO_PIXEL_COUNT:
        raise PlanFileError(ErrorCode.LIMIT_EXCEEDED, PIXEL_LIMIT_MESSAGE)
    return True


@contextmanager
def _translate_image_errors() -> Iterator[None]:
    try:
        yield
    except Image.DecompressionBombError as error:
        raise PlanFileError(ErrorCode.LIMIT_EXCEEDED, PIXEL_LIMIT_MESSAGE) from error
    except IMAGE_DECODING_ERRORS as error:
        message = "The image is damaged. Download or export it again."
        raise PlanFileError(ErrorCode.FILE_DAMAGED, message) from error


def _copy_file(file: BinaryIO, path: Path) -> None:
    path.parent.mkdir(parents=True)
    file.seek(0)
    with path.open("wb") as output:
        shutil.copyfileobj(file, output)
        output.flush()
        os.fsync(output.fileno())
    fsync_directory(path.parent)
    fsync_directory(path.parent.parent)

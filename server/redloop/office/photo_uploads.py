"""The `photos` field of a form, which `render_photo_input` in macros/fields.html draws."""

import asyncio
from typing import BinaryIO
from uuid import UUID, uuid4

from redloop.errors import ErrorCode, ServiceError
from redloop.forms import FormRejectedError
from redloop.limits import (
    MAX_ATTACHED_PHOTO_COUNT,
    MAX_MEDIA_BYTES,
    MAX_PHOTO_PIXEL_COUNT,
    MEGABYTE,
    MULTIPART_OVERHEAD_BYTES,
)
from redloop.media.photos import decode_photo
from redloop.media.schemas import MediaUploadFields
from redloop.media.service import write_media_files
from redloop.models.media import MediaFile, MediaKind
from redloop.office.page import OfficePage

FIELD_NAME = "photos"
MAX_PHOTO_FORM_BYTES = MAX_ATTACHED_PHOTO_COUNT * (MAX_MEDIA_BYTES + MULTIPART_OVERHEAD_BYTES)
IMAGE_ERROR_MESSAGES = {
    ErrorCode.MEDIA_INVALID: "That file is damaged, or isn’t a PNG, JPEG, WebP or HEIC image.",
    ErrorCode.LIMIT_EXCEEDED: f"That image is over {MAX_PHOTO_PIXEL_COUNT // 10**6} megapixels.",
}


def parse_photos(page: OfficePage) -> dict[UUID, BinaryIO]:
    """Validate the chosen photos and give each an id. Nothing is stored."""
    files = page.form.list_files(FIELD_NAME)
    if len(files) > MAX_ATTACHED_PHOTO_COUNT:
        raise FormRejectedError(f"Choose up to {MAX_ATTACHED_PHOTO_COUNT} photos.", FIELD_NAME)
    for file_name, file in files:
        if problem := _find_photo_problem(file):
            raise FormRejectedError(f"{file_name}: {problem} Choose the photos again.", FIELD_NAME)
    return {uuid4(): file for _file_name, file in files}


def write_photos(
    page: OfficePage, project_id: UUID, photos: dict[UUID, BinaryIO]
) -> list[MediaFile]:
    """Write the files of `parse_photos`, and return the rows to insert."""
    media_files = []
    for photo_id, file in photos.items():
        fields = MediaUploadFields(id=photo_id, project_id=project_id, kind=MediaKind.PHOTO)
        file.seek(0)
        write = write_media_files(page.runtime.settings, page.actor.id, fields, file.read())
        media_files.append(asyncio.run(write))
    return media_files


def _find_photo_problem(file: BinaryIO) -> str | None:
    content = file.read(MAX_MEDIA_BYTES + 1)
    if len(content) > MAX_MEDIA_BYTES:
        return f"That file is over {MAX_MEDIA_BYTES // MEGABYTE} MB."
    try:
        decode_photo(content)
    except ServiceError as error:
        return IMAGE_ERROR_MESSAGES[error.code]
    return None

from uuid import UUID

from fastapi.responses import FileResponse
from sqlalchemy.orm import Session

from redloop.access import Actor, load_project_record
from redloop.errors import ErrorCode, ServiceError
from redloop.media.storage import MediaVariant, get_media_path
from redloop.models.media import MediaFile
from redloop.settings import Settings

IMMUTABLE_FILE_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}


def build_media_response(
    session: Session, settings: Settings, actor: Actor, media_id: UUID, variant: MediaVariant
) -> FileResponse:
    """Authorize `actor` and serve the file, with support for range requests."""
    media_file = load_project_record(session, actor, MediaFile, media_id)
    path = get_media_path(settings, media_file, variant)
    if not path.is_file():
        raise ServiceError(ErrorCode.NOT_FOUND, f"media_id={media_id} has no variant={variant}")
    content_type = media_file.content_type if variant is MediaVariant.ORIGINAL else "image/jpeg"
    return FileResponse(path, media_type=content_type, headers=IMMUTABLE_FILE_HEADERS)

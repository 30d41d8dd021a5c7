from pathlib import Path
from urllib.parse import quote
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
    content_type = media_file.content_type if variant is MediaVariant.ORIGINAL else "image/jpeg"
    return build_file_response(get_media_path(settings, media_file, variant), content_type)


def build_file_response(path: Path, content_type: str) -> FileResponse:
    if not path.is_file():
        raise ServiceError(ErrorCode.NOT_FOUND, f"file_name={path.name} does not exist")
    return FileResponse(path, media_type=content_type, headers=IMMUTABLE_FILE_HEADERS)


def build_download_headers(file_name: str) -> dict[str, str]:
    return {
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}",
        "Cache-Control": "private, no-store",
    }

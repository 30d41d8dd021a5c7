from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import FileResponse
from pydantic import ValidationError
from starlette.datastructures import UploadFile

from redloop.dependencies import CurrentActor, CurrentRuntime, DatabaseSession
from redloop.errors import ErrorCode, ServiceError
from redloop.limits import MAX_MEDIA_BYTES
from redloop.media import service
from redloop.media.responses import build_media_response
from redloop.media.schemas import MediaReceipt, MediaUploadFields
from redloop.media.storage import MediaVariant

MULTIPART_OVERHEAD_BYTES = 16 * 1024
UPLOAD_BODY_SCHEMA = {
    "type": "object",
    "required": ["id", "projectId", "kind", "file"],
    "properties": {
        "id": {"type": "string", "format": "uuid"},
        "projectId": {"type": "string", "format": "uuid"},
        "kind": {"$ref": "#/components/schemas/MediaKind"},
        "file": {"type": "string", "format": "binary"},
    },
}

router = APIRouter(tags=["media"])


# With declared form parameters FastAPI would read the whole body before authentication.
@router.post(
    "/media",
    max_body_size=MAX_MEDIA_BYTES + MULTIPART_OVERHEAD_BYTES,
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": UPLOAD_BODY_SCHEMA}},
        }
    },
)
async def upload_media(
    request: Request, runtime: CurrentRuntime, actor: CurrentActor
) -> MediaReceipt:
    async with request.form(max_files=1) as form:
        try:
            fields = MediaUploadFields.model_validate(dict(form))
        except ValidationError as error:
            raise RequestValidationError(error.errors()) from error
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise ServiceError(ErrorCode.VALIDATION_FAILED, "file: a file part is required")
        await service.store_upload(runtime, actor, fields, await file.read())
    return MediaReceipt(remote_key=fields.id)


@router.get("/media/{media_id}/{variant}", response_class=FileResponse)
def download_media(
    media_id: UUID,
    variant: MediaVariant,
    runtime: CurrentRuntime,
    session: DatabaseSession,
    actor: CurrentActor,
) -> FileResponse:
    return build_media_response(session, runtime.settings, actor, media_id, variant)

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import FileResponse
from pydantic import ValidationError
from starlette.datastructures import FormData, UploadFile

from redloop.dependencies import CurrentActor, CurrentRuntime, DatabaseSession
from redloop.errors import ErrorCode, ServiceError
from redloop.limits import MAX_MEDIA_BYTES, MULTIPART_OVERHEAD_BYTES
from redloop.media import service
from redloop.media.responses import build_media_response
from redloop.media.schemas import MediaReceipt, MediaUploadFields
from redloop.media.storage import MediaVariant

# Further uploads wait in their temporary files, which bounds memory and leaves threads free.
MAX_CONCURRENT_UPLOAD_COUNT = 4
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


async def receive_upload(request: Request, _actor: CurrentActor) -> AsyncIterator[FormData]:
    """With declared form parameters FastAPI would read the whole body before authentication."""
    async with request.form(max_files=1) as form:
        yield form


UploadForm = Annotated[FormData, Depends(receive_upload)]


async def read_upload_content(form: UploadForm) -> AsyncIterator[bytes]:
    """This yields, so that the concurrency limit applies until the route has returned."""
    file = form.get("file")
    if not isinstance(file, UploadFile):
        raise ServiceError(ErrorCode.VALIDATION_FAILED, "file: a file part is required")
    if file.size and file.size > MAX_MEDIA_BYTES:
        detail = f"byte_size={file.size} exceeds MAX_MEDIA_BYTES={MAX_MEDIA_BYTES}"
        raise ServiceError(ErrorCode.BODY_TOO_LARGE, detail)
    yield await file.read()


UploadContent = Annotated[
    bytes,
    Depends(read_upload_content, scope="function", max_concurrency=MAX_CONCURRENT_UPLOAD_COUNT),
]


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
    form: UploadForm, content: UploadContent, runtime: CurrentRuntime, actor: CurrentActor
) -> MediaReceipt:
    try:
        fields = MediaUploadFields.model_validate(dict(form))
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error
    await service.store_upload(runtime, actor, fields, content)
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

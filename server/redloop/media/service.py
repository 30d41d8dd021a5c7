import asyncio
from collections.abc import Collection, Sequence
from hashlib import sha256
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from redloop.access import Actor, load_project, load_project_for_write
from redloop.errors import ErrorCode, ServiceError
from redloop.media.audio import detect_audio_content_type
from redloop.media.photos import render_photo_variants
from redloop.media.schemas import MediaUploadFields
from redloop.media.storage import MediaVariant, get_media_path, write_file_atomically
from redloop.models.media import MediaFile, MediaKind
from redloop.runtime import Runtime
from redloop.settings import Settings
from redloop.walks.progress import record_file_arrival


async def store_upload(
    runtime: Runtime, actor: Actor, fields: MediaUploadFields, content: bytes
) -> None:
    """Write the files before the row, so that a row always has its files. A replay succeeds."""
    await asyncio.to_thread(_authorize_upload, runtime, actor, fields, content)
    media_file = await write_media_files(runtime.settings, actor.id, fields, content)
    await asyncio.to_thread(_insert_media_file, runtime, actor, fields, media_file)


async def write_media_files(
    settings: Settings, uploader_id: UUID, fields: MediaUploadFields, content: bytes
) -> MediaFile:
    """Validate `content`, write each of its variants, and return the row to insert."""
    media_file, variants = await asyncio.to_thread(_process_content, uploader_id, fields, content)
    await asyncio.gather(
        *(
            write_file_atomically(
                settings, get_media_path(settings, media_file, variant), variant_content
            )
            for variant, variant_content in variants.items()
        )
    )
    return media_file


def list_uploaded_photos(
    session: Session, project_id: UUID, media_ids: Collection[UUID | None]
) -> Sequence[MediaFile]:
    return session.scalars(
        select(MediaFile).where(
            MediaFile.id.in_(media_ids),
            MediaFile.project_id == project_id,
            MediaFile.kind == MediaKind.PHOTO,
            ~MediaFile.is_deleted,
        )
    ).all()


def find_photo_paths(
    session: Session,
    settings: Settings,
    project_id: UUID,
    media_ids: Collection[UUID],
) -> dict[UUID, Path]:
    """Return the display image of each of `media_ids` that is a photo of `project_id`."""
    photos = list_uploaded_photos(session, project_id, media_ids)
    return {photo.id: get_media_path(settings, photo, MediaVariant.DISPLAY) for photo in photos}


def _authorize_upload(
    runtime: Runtime, actor: Actor, fields: MediaUploadFields, content: bytes
) -> None:
    with runtime.session_factory() as session:
        load_project(session, actor, fields.project_id)
        stored_file = session.get(MediaFile, fields.id)
    if stored_file:
        _require_same_upload(stored_file, fields, sha256(content).hexdigest())


def _process_content(
    uploader_id: UUID, fields: MediaUploadFields, content: bytes
) -> tuple[MediaFile, dict[MediaVariant, bytes]]:
    variants = {MediaVariant.ORIGINAL: content}
    if fields.kind is MediaKind.PHOTO:
        photo = render_photo_variants(content)
        content_type = photo.original_content_type
        variants[MediaVariant.DISPLAY] = photo.display_jpeg
        variants[MediaVariant.THUMBNAIL] = photo.thumbnail_jpeg
    else:
        content_type = detect_audio_content_type(content)
    media_file = MediaFile(
        id=fields.id,
        project_id=fields.project_id,
        uploader_id=uploader_id,
        kind=fields.kind,
        content_type=content_type,
        byte_size=len(content),
        sha256=sha256(content).hexdigest(),
    )
    return media_file, variants


def _insert_media_file(
    runtime: Runtime, actor: Actor, fields: MediaUploadFields, media_file: MediaFile
) -> None:
    with runtime.session_factory.begin() as session:
        load_project_for_write(session, actor, fields.project_id)
        if stored_file := session.get(MediaFile, fields.id):
            _require_same_upload(stored_file, fields, media_file.sha256)
        else:
            session.add(media_file)
        record_file_arrival(session, stored_file or media_file)


def _require_same_upload(stored_file: MediaFile, fields: MediaUploadFields, digest: str) -> None:
    stored_values = (stored_file.project_id, stored_file.kind, stored_file.sha256)
    if stored_values != (fields.project_id, fields.kind, digest):
        detail = f"media_id={fields.id} already identifies a different file"
        raise ServiceError(ErrorCode.ID_CONFLICT, detail)

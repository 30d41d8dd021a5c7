import asyncio
from pathlib import Path
from uuid import UUID, uuid4

from dev.server.seed.context import SAMPLES_DIRECTORY, SeedContext
from redloop.media.schemas import MediaUploadFields
from redloop.media.service import write_media_files
from redloop.models.accounts import User
from redloop.models.media import MediaKind
from redloop.models.projects import Project


def store_sample_photo(context: SeedContext, project: Project, uploader: User, name: str) -> UUID:
    """Store the sample photo whose file stem is `name`, such as "box-set", and return its id."""
    path = SAMPLES_DIRECTORY / "photos" / f"{name}.jpg"
    return store_sample_file(context, project, uploader, MediaKind.PHOTO, path)


def store_sample_file(
    context: SeedContext, project: Project, uploader: User, kind: MediaKind, path: Path
) -> UUID:
    fields = MediaUploadFields(id=uuid4(), project_id=project.id, kind=kind)
    media_file = asyncio.run(
        write_media_files(context.runtime.settings, uploader.id, fields, path.read_bytes())
    )
    context.session.add(media_file)
    return media_file.id

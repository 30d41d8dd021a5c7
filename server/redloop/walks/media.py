"""Lists a walk's media, and deletes the files of media that the user removed."""

import shutil
from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from redloop.jobs.service import JobClaim, complete_job, enqueue_job
from redloop.media.storage import get_media_directory
from redloop.models.media import MediaFile, MediaKind
from redloop.models.walks import SiteWalk, WalkMedia
from redloop.runtime import Runtime

FILE_DELETION_JOB_KIND = "walk_file_deletion"


def list_walk_media(session: Session, walk_id: UUID) -> Sequence[WalkMedia]:
    """Return the media that has not been removed, in capture order."""
    statement = select(WalkMedia).where(WalkMedia.walk_id == walk_id, ~WalkMedia.is_deleted)
    return session.scalars(statement.order_by(WalkMedia.taken_at, WalkMedia.created_at)).all()


def list_photo_ids(session: Session, walk_id: UUID) -> list[UUID]:
    walk_media = list_walk_media(session, walk_id)
    return [media.id for media in walk_media if media.kind is MediaKind.PHOTO]


def discard_media(session: Session, walk: SiteWalk, removed_media: Sequence[WalkMedia]) -> None:
    # A walk can name any file of its project, but must not delete another user's upload.
    media_files = session.scalars(
        select(MediaFile).where(
            MediaFile.id.in_([media.id for media in removed_media]),
            MediaFile.project_id == walk.project_id,
            MediaFile.uploader_id == walk.author_id,
        )
    ).all()
    for row in (*removed_media, *media_files):
        row.is_deleted = True
    if media_files:
        enqueue_job(session, FILE_DELETION_JOB_KIND, walk.id)


def delete_discarded_files(runtime: Runtime, claim: JobClaim) -> None:
    """Runs as a job, so that no file is deleted before its tombstone has been committed."""
    with complete_job(runtime, claim) as session:
        media_files = session.scalars(
            select(MediaFile)
            .join(WalkMedia, WalkMedia.id == MediaFile.id)
            .where(WalkMedia.walk_id == claim.subject_id, MediaFile.is_deleted)
        )
        for media_file in media_files:
            with suppress(FileNotFoundError):
                shutil.rmtree(get_media_directory(runtime.settings, media_file))

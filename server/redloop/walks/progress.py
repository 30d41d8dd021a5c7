"""Advances a walk to drafting as its files, metadata and transcripts arrive in any order.

Callers hold the project's write lock, so exactly one of them observes the last arrival.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from redloop.jobs.service import enqueue_job
from redloop.models.media import MediaFile, MediaKind
from redloop.models.walks import SiteWalk, TranscriptionStatus, WalkMedia, WalkStatus
from redloop.walks.media import discard_media

TRANSCRIPTION_JOB_KIND = "walk_transcription"
DRAFTING_JOB_KIND = "walk_drafting"


def record_file_arrival(session: Session, media_file: MediaFile) -> None:
    """Update the walk that refers to `media_file`, if there is one."""
    media = session.get(WalkMedia, media_file.id)
    refers_to_file = (
        SiteWalk.id == media.walk_id
        if media
        else SiteWalk.missing_media_ids.contains([media_file.id])
    )
    walk = session.scalar(
        select(SiteWalk).where(SiteWalk.project_id == media_file.project_id, refers_to_file)
    )
    if walk:
        attach_file(session, walk, media, media_file)
        set_missing_media(session, walk, set(walk.missing_media_ids) - {media_file.id})


def attach_file(
    session: Session, walk: SiteWalk, media: WalkMedia | None, media_file: MediaFile
) -> None:
    """`media` is None when Finish listed a file whose metadata never arrived. Safe to repeat."""
    media = media or add_default_metadata(session, walk, media_file.id)
    media.kind = media_file.kind
    if media.is_deleted:
        discard_media(session, walk, [media])
    elif media.kind is MediaKind.AUDIO and media.transcription_status is None:
        media.transcription_status = TranscriptionStatus.PENDING
        enqueue_job(session, TRANSCRIPTION_JOB_KIND, media.id)


def add_default_metadata(session: Session, walk: SiteWalk, media_id: UUID) -> WalkMedia:
    media = WalkMedia(
        id=media_id,
        project_id=walk.project_id,
        walk_id=walk.id,
        kind=MediaKind.PHOTO,
        taken_at=walk.ended_at or walk.started_at,
    )
    session.add(media)
    return media


def set_missing_media(session: Session, walk: SiteWalk, missing_ids: set[UUID]) -> None:
    if walk.status is not WalkStatus.UPLOADING or walk.is_deleted:
        return
    walk.missing_media_ids = sorted(missing_ids)
    if not missing_ids:
        start_drafting(session, walk)


def start_drafting(session: Session, walk: SiteWalk) -> None:
    """While a transcription is pending, the drafting job is left for its completion to enqueue."""
    walk.status = WalkStatus.DRAFTING
    pending_segments = select(WalkMedia.id).where(
        WalkMedia.walk_id == walk.id, WalkMedia.transcription_status == TranscriptionStatus.PENDING
    )
    if not session.scalar(select(pending_segments.exists())):
        enqueue_job(session, DRAFTING_JOB_KIND, walk.id)

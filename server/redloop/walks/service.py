"""The capture of a walk: its creation, media, Finish and deletion."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from redloop.access import (
    Actor,
    load_project_for_write,
    load_record_for_delete,
    load_record_for_write,
    require_author,
    require_author_or_supervisor,
    require_project_media,
    require_unused_id,
)
from redloop.errors import ErrorCode, ServiceError
from redloop.limits import MAX_WALK_MEDIA_COUNT, MAX_WALK_NARRATION_SECONDS, MAX_WALK_PHOTO_COUNT
from redloop.models.media import MediaFile, MediaKind
from redloop.models.walks import SiteWalk, WalkMedia, WalkStatus
from redloop.walks import progress, reports
from redloop.walks.media import discard_media, list_walk_media
from redloop.walks.schemas import WalkFinishInput, WalkInput, WalkMediaInput

# A recorder stops slightly late, so the segment that crosses the limit is still accepted.
NARRATION_TOLERANCE_SECONDS = 120


def create_walk(session: Session, actor: Actor, project_id: UUID, walk: WalkInput) -> None:
    load_project_for_write(session, actor, project_id)
    require_unused_id(session, SiteWalk, walk.id)
    session.add(
        SiteWalk(id=walk.id, project_id=project_id, author_id=actor.id, started_at=walk.started_at)
    )


def add_walk_media(session: Session, actor: Actor, walk_id: UUID, metadata: WalkMediaInput) -> None:
    walk = load_record_for_write(session, actor, SiteWalk, walk_id)
    require_author(actor, walk.author_id)
    is_new = _find_walk_media(session, walk, metadata.id) is None
    if is_new and walk.status not in (WalkStatus.CAPTURING, WalkStatus.UPLOADING):
        detail = f"walk_id={walk_id} with status={walk.status} accepts no new media"
        raise ServiceError(ErrorCode.STATUS_CONFLICT, detail)
    values = metadata.model_dump(by_alias=False)
    media = session.merge(WalkMedia(project_id=walk.project_id, walk_id=walk_id, **values))
    _require_within_limits(session, walk)
    if media_file := session.get(MediaFile, media.id):
        progress.attach_file(session, walk, media, media_file)
    elif walk.status is WalkStatus.UPLOADING and not media.is_deleted:
        progress.set_missing_media(session, walk, {*walk.missing_media_ids, media.id})


def remove_walk_media(session: Session, actor: Actor, walk_id: UUID, media_id: UUID) -> None:
    walk = load_record_for_write(session, actor, SiteWalk, walk_id)
    require_author_or_supervisor(actor, walk.author_id)
    reports.require_editable(walk)
    # An unknown id gets a tombstone too, so that its late metadata or file does not restore it.
    media = _find_walk_media(session, walk, media_id) or progress.add_default_metadata(
        session, walk, media_id
    )
    discard_media(session, walk, [media])
    reports.remove_report_photo(walk, media_id)
    progress.set_missing_media(session, walk, set(walk.missing_media_ids) - {media_id})


def finish_walk(session: Session, actor: Actor, walk_id: UUID, finish: WalkFinishInput) -> None:
    """Media that `finish` does not list stays in the walk; only a removal deletes media."""
    walk = load_record_for_write(session, actor, SiteWalk, walk_id)
    require_author(actor, walk.author_id)
    if walk.status is not WalkStatus.CAPTURING:
        return
    _require_own_media(session, walk, finish.media_ids)
    walk.ended_at = max(finish.ended_at, walk.started_at)
    walk.status = WalkStatus.UPLOADING

    all_media = session.scalars(select(WalkMedia).where(WalkMedia.walk_id == walk_id))
    media_by_id = {media.id: media for media in all_media}
    removed_ids = {media.id for media in media_by_id.values() if media.is_deleted}
    missing_ids = {*finish.media_ids, *media_by_id} - removed_ids
    # An id that was unused when its metadata arrived may now identify another project's file.
    arrived_files = select(MediaFile).where(
        MediaFile.id.in_(missing_ids), MediaFile.project_id == walk.project_id
    )
    for media_file in session.scalars(arrived_files).all():
        progress.attach_file(session, walk, media_by_id.get(media_file.id), media_file)
        missing_ids.remove(media_file.id)
    _require_within_limits(session, walk)
    progress.set_missing_media(session, walk, missing_ids)


def delete_walk(session: Session, actor: Actor, walk_id: UUID) -> None:
    walk = load_record_for_delete(session, actor, SiteWalk, walk_id)
    require_author_or_supervisor(actor, walk.author_id)
    walk.is_deleted = True
    walk.missing_media_ids = []
    discard_media(session, walk, list_walk_media(session, walk_id))


def _find_walk_media(session: Session, walk: SiteWalk, media_id: UUID) -> WalkMedia | None:
    _require_own_media(session, walk, [media_id])
    return session.get(WalkMedia, media_id)


def _require_own_media(session: Session, walk: SiteWalk, media_ids: list[UUID]) -> None:
    require_project_media(session, walk.project_id, media_ids)
    foreign_id = session.scalar(
        select(WalkMedia.id).where(WalkMedia.id.in_(media_ids), WalkMedia.walk_id != walk.id)
    )
    if foreign_id is not None:
        raise ServiceError(ErrorCode.ID_CONFLICT, f"media_id={foreign_id} is in another walk")


def _require_within_limits(session: Session, walk: SiteWalk) -> None:
    media_count, photo_count, seconds = session.execute(
        select(
            func.count(),
            func.count().filter(WalkMedia.kind == MediaKind.PHOTO),
            func.sum(WalkMedia.duration_seconds),
        ).where(WalkMedia.walk_id == walk.id, ~WalkMedia.is_deleted)
    ).one()
    if photo_count > MAX_WALK_PHOTO_COUNT:
        detail = f"{photo_count=} exceeds {MAX_WALK_PHOTO_COUNT=}"
    elif seconds and seconds >= MAX_WALK_NARRATION_SECONDS + NARRATION_TOLERANCE_SECONDS:
        detail = f"narration_seconds={seconds:.0f} exceeds {MAX_WALK_NARRATION_SECONDS=}"
    elif media_count > MAX_WALK_MEDIA_COUNT:
        detail = f"{media_count=} exceeds {MAX_WALK_MEDIA_COUNT=}"
    else:
        return
    raise ServiceError(ErrorCode.LIMIT_EXCEEDED, detail)

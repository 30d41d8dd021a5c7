"""Reads and edits the report document of a walk."""

from collections import Counter
from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from redloop.access import (
    Actor,
    load_project_record,
    load_record_for_write,
    require_author_or_supervisor,
    require_project_media,
)
from redloop.errors import ErrorCode, ServiceError
from redloop.models.walks import ReportSendStatus, SiteWalk, WalkStatus
from redloop.settings import Settings
from redloop.walks.media import list_photo_ids
from redloop.walks.progress import start_drafting
from redloop.walks.rendering.view import load_report_view, render_report_html
from redloop.walks.schemas import (
    ReportDocument,
    ReportPhoto,
    ReportSaveInput,
    ReportSection,
    WalkDetail,
    WalkRecord,
)

MANUAL_REPORT_FAILURE_COUNT = 3


def load_walk_detail(
    session: Session, settings: Settings, actor: Actor, walk_id: UUID
) -> WalkDetail:
    walk = load_project_record(session, actor, SiteWalk, walk_id)
    report_html = None
    if walk.report:
        view = load_report_view(session, settings, walk)
        image_urls = {media_id: f"/media/{media_id}/display" for media_id in view.photo_paths}
        report_html = render_report_html(view, image_urls)
    return WalkDetail(**dict(WalkRecord.model_validate(walk)), report_html=report_html)


def request_report_draft(session: Session, actor: Actor, walk_id: UUID) -> None:
    """Retry a failed draft. Any other finished walk has its report or is already getting one."""
    walk = load_record_for_write(session, actor, SiteWalk, walk_id)
    require_author_or_supervisor(actor, walk.author_id)
    if walk.status is WalkStatus.CAPTURING:
        raise ServiceError(ErrorCode.STATUS_CONFLICT, f"walk_id={walk_id} is not finished")
    if walk.status is WalkStatus.FAILED:
        start_drafting(session, walk)


def save_report(session: Session, actor: Actor, walk_id: UUID, edit: ReportSaveInput) -> None:
    walk = load_record_for_write(session, actor, SiteWalk, walk_id)
    require_author_or_supervisor(actor, walk.author_id)
    require_editable(walk)
    require_report_version(walk, edit.base_version)
    if walk.report is None and walk.draft_failure_count < MANUAL_REPORT_FAILURE_COUNT:
        detail = f"failure_count={walk.draft_failure_count} is below {MANUAL_REPORT_FAILURE_COUNT=}"
        raise ServiceError(ErrorCode.STATUS_CONFLICT, detail)
    require_project_media(session, walk.project_id, list(_count_photos(edit.document)))
    _include_each_photo_once(edit.document, list_photo_ids(session, walk_id))
    store_report(walk, edit.document)


def store_report(walk: SiteWalk, document: ReportDocument) -> None:
    walk.report = document.model_dump(mode="json")
    walk.report_version += 1
    walk.status = WalkStatus.READY


def remove_report_photo(walk: SiteWalk, media_id: UUID) -> None:
    if walk.report is None:
        return
    document = ReportDocument.model_validate(walk.report)
    photo_ids = _count_photos(document).keys()
    if media_id in photo_ids:
        retain_photos(document, photo_ids - {media_id})
        store_report(walk, document)


def retain_photos(document: ReportDocument, photo_ids: Collection[UUID]) -> None:
    for section in document.sections:
        section.photos = [photo for photo in section.photos if photo.media_id in photo_ids]


def require_editable(walk: SiteWalk) -> None:
    if is_sent_or_sending(walk):
        detail = f"the report of walk_id={walk.id} is sent or being sent"
        raise ServiceError(ErrorCode.REPORT_READ_ONLY, detail)


def is_sent_or_sending(walk: SiteWalk) -> bool:
    return walk.status is WalkStatus.SENT or walk.send_status is ReportSendStatus.SENDING


def require_report_version(walk: SiteWalk, expected_version: int) -> None:
    if walk.report_version != expected_version:
        detail = f"{expected_version=} differs from report_version={walk.report_version}"
        raise ServiceError(ErrorCode.VERSION_CONFLICT, detail)


def _include_each_photo_once(document: ReportDocument, photo_ids: list[UUID]) -> None:
    """Refuse a repeated or foreign photo, and append those that `document` omits."""
    photo_counts = _count_photos(document)
    if excess_ids := list(photo_counts - Counter(photo_ids)):
        detail = f"media_id={excess_ids[0]} is repeated or is not a photo of the walk"
        raise ServiceError(ErrorCode.VALIDATION_FAILED, detail)
    omitted_photos = [
        ReportPhoto(media_id=photo_id, caption="")
        for photo_id in photo_ids
        if photo_id not in photo_counts
    ]
    if omitted_photos:
        section = ReportSection(id=uuid4(), heading="More photos", text="", photos=omitted_photos)
        document.sections.append(section)


def _count_photos(document: ReportDocument) -> Counter[UUID]:
    return Counter(photo.media_id for section in document.sections for photo in section.photos)

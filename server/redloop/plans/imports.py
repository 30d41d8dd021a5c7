"""A plan import is uploaded, rendered by a job, reviewed, and then published or discarded."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from pathlib import PurePath
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, defer

from redloop.access import MANAGER_ROLES, Actor, load_project, load_record_for_write, require_role
from redloop.errors import ErrorCode, ServiceError
from redloop.jobs.service import enqueue_job
from redloop.models.plans import PlanImport, PlanImportPage, PlanImportStatus, SheetRevision
from redloop.plans.pdf import require_page_count
from redloop.plans.schemas import SheetDetails
from redloop.plans.service import normalize_sheet_number, publish_revisions
from redloop.plans.sources import delete_sources, prefix_file_errors, store_source
from redloop.settings import Settings
from redloop.versioning import begin_project_write

RENDER_JOB_KIND = "render_plan_import"
CLEANUP_JOB_KIND = "clean_up_plan_import"


@dataclass(frozen=True)
class PlanUpload:
    file_name: str
    file: BinaryIO
    source_id: UUID = field(default_factory=uuid4)


class DuplicateSheetNumberError(ServiceError):
    def __init__(self, first_pages_by_duplicate: dict[int, int]) -> None:
        detail = f"page_numbers={list(first_pages_by_duplicate)} repeat an earlier sheet_number"
        super().__init__(ErrorCode.LABEL_CONFLICT, detail)
        self.first_pages_by_duplicate = first_pages_by_duplicate


def start_plan_import(
    session: Session,
    settings: Settings,
    actor: Actor,
    project_id: UUID,
    uploads: Sequence[PlanUpload],
) -> PlanImport:
    """Store `uploads` and enqueue their rendering. If one is refused, none is kept."""
    require_role(actor, MANAGER_ROLES)
    load_project(session, actor, project_id)
    file_names = [upload.file_name for upload in uploads]
    plan_import = PlanImport(id=uuid4(), project_id=project_id, file_names=file_names)
    try:
        pages = _store_uploads(settings, plan_import.id, uploads)
    except Exception:
        delete_sources(settings, (upload.source_id for upload in uploads))
        raise
    begin_project_write(session, project_id)
    session.add(plan_import)
    session.flush()
    session.add_all(pages)
    enqueue_job(session, RENDER_JOB_KIND, plan_import.id)
    return plan_import


def list_open_imports(session: Session, project_id: UUID) -> Sequence[PlanImport]:
    return session.scalars(
        select(PlanImport)
        .where(PlanImport.project_id == project_id, ~PlanImport.is_deleted)
        .where(PlanImport.status != PlanImportStatus.PUBLISHED)
        .order_by(PlanImport.created_at)
    ).all()


def list_import_pages(session: Session, import_id: UUID) -> Sequence[PlanImportPage]:
    return session.scalars(
        select(PlanImportPage)
        .where(PlanImportPage.import_id == import_id)
        .order_by(PlanImportPage.page_number)
    ).all()


def map_revisions_by_page_number(session: Session, import_id: UUID) -> dict[int, SheetRevision]:
    rows = session.execute(
        select(PlanImportPage.page_number, SheetRevision)
        .join(SheetRevision)
        .where(PlanImportPage.import_id == import_id)
        .options(defer(SheetRevision.text))
    )
    return dict(rows.all())


def publish_plan_import(
    session: Session,
    actor: Actor,
    import_id: UUID,
    details_by_page_number: Mapping[int, SheetDetails],
) -> None:
    """Turn the given pages into sheets, or revisions of sheets, and discard the other pages."""
    plan_import = _load_open_import(session, actor, import_id)
    if plan_import.status is not PlanImportStatus.READY:
        detail = f"import_id={import_id} has status={plan_import.status}"
        raise ServiceError(ErrorCode.STATUS_CONFLICT, detail)
    _require_distinct_sheet_numbers(details_by_page_number)
    revisions = map_revisions_by_page_number(session, import_id)
    publish_revisions(
        session,
        plan_import.project_id,
        [(revisions[number], details) for number, details in details_by_page_number.items()],
    )
    # The cleanup job deletes the images of every page row that remains.
    session.execute(
        delete(PlanImportPage).where(
            PlanImportPage.import_id == import_id,
            PlanImportPage.page_number.in_(list(details_by_page_number)),
        )
    )
    plan_import.status = PlanImportStatus.PUBLISHED
    enqueue_job(session, CLEANUP_JOB_KIND, import_id)


def discard_plan_import(session: Session, actor: Actor, import_id: UUID) -> None:
    plan_import = _load_open_import(session, actor, import_id)
    plan_import.is_deleted = True
    # In the other states the render job enqueues the cleanup, once it has stopped writing files.
    if plan_import.status is PlanImportStatus.READY:
        enqueue_job(session, CLEANUP_JOB_KIND, import_id)


def _load_open_import(session: Session, actor: Actor, import_id: UUID) -> PlanImport:
    require_role(actor, MANAGER_ROLES)
    plan_import = load_record_for_write(session, actor, PlanImport, import_id)
    if plan_import.status is PlanImportStatus.PUBLISHED:
        raise ServiceError(ErrorCode.STATUS_CONFLICT, f"import_id={import_id} is published")
    return plan_import


def _store_uploads(
    settings: Settings, import_id: UUID, uploads: Sequence[PlanUpload]
) -> list[PlanImportPage]:
    pages: list[PlanImportPage] = []
    for upload in uploads:
        with prefix_file_errors(upload.file_name):
            page_count = store_source(settings, upload.source_id, upload.file)
        require_page_count(len(pages) + page_count)
        pages += [
            PlanImportPage(
                import_id=import_id,
                page_number=len(pages) + page_index + 1,
                file_name=upload.file_name,
                source_id=upload.source_id,
                page_index=page_index,
                # A scan has no text, but a file of one sheet is usually named after it.
                sheet_number=PurePath(upload.file_name).stem if page_count == 1 else "",
            )
            for page_index in range(page_count)
        ]
    return pages


def _require_distinct_sheet_numbers(details_by_page_number: Mapping[int, SheetDetails]) -> None:
    first_pages_by_sheet_number: dict[str, int] = {}
    first_pages_by_duplicate = {}
    for page_number, details in details_by_page_number.items():
        sheet_number = normalize_sheet_number(details.sheet_number)
        first_page_number = first_pages_by_sheet_number.setdefault(sheet_number, page_number)
        if first_page_number != page_number:
            first_pages_by_duplicate[page_number] = first_page_number
    if first_pages_by_duplicate:
        raise DuplicateSheetNumberError(first_pages_by_duplicate)

import shutil
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from redloop.jobs.service import (
    JobClaim,
    JobHandler,
    begin_job_transaction,
    complete_job,
    enqueue_job,
)
from redloop.models.plans import PlanImport, PlanImportPage, PlanImportStatus, SheetRevision
from redloop.plans import imports
from redloop.plans.pdf import PlanFileError, open_pdf
from redloop.plans.rendering import render_revision
from redloop.plans.sources import delete_sources, ensure_source_pdf, prefix_file_errors
from redloop.plans.storage import get_page_directory, get_source_path
from redloop.plans.title_block import read_title_block
from redloop.runtime import Runtime
from redloop.versioning import begin_project_write, lock_record

SERVER_FAILURE_MESSAGE = "The server stopped while preparing the sheets. Upload the files again."


def render_plan_import(runtime: Runtime, claim: JobClaim) -> None:
    """Commit page by page, so that progress is visible and a new attempt resumes."""
    with runtime.session_factory() as session:
        pages = imports.list_import_pages(session, claim.subject_id)
    for page in pages:
        with runtime.session_factory() as session:
            plan_import = session.get_one(PlanImport, claim.subject_id)
        if plan_import.is_deleted:
            break
        if page.revision_id is None:
            _render_page(runtime, claim, plan_import.project_id, page)
    with complete_job(runtime, claim) as session:
        plan_import = lock_record(session, PlanImport, claim.subject_id)
        plan_import.status = PlanImportStatus.READY
        if plan_import.is_deleted:
            enqueue_job(session, imports.CLEANUP_JOB_KIND, plan_import.id)


def record_render_failure(session: Session, import_id: UUID, error: Exception) -> None:
    plan_import = lock_record(session, PlanImport, import_id)
    plan_import.status = PlanImportStatus.FAILED
    plan_import.failure_message = (
        error.detail if isinstance(error, PlanFileError) else SERVER_FAILURE_MESSAGE
    )
    enqueue_job(session, imports.CLEANUP_JOB_KIND, import_id)


def clean_up_plan_import(runtime: Runtime, claim: JobClaim) -> None:
    """Delete the unpublished pages, and each source of which no page was published."""
    with complete_job(runtime, claim) as session:
        revisions = imports.map_revisions_by_page_number(session, claim.subject_id).values()
        delete_pages = delete(PlanImportPage).where(PlanImportPage.import_id == claim.subject_id)
        source_ids = set(session.scalars(delete_pages.returning(PlanImportPage.source_id)))
        for revision in revisions:
            shutil.rmtree(get_page_directory(runtime.settings, revision), ignore_errors=True)
            session.delete(revision)
        published_source_ids = session.scalars(
            select(SheetRevision.source_id).where(SheetRevision.source_id.in_(source_ids))
        )
        delete_sources(runtime.settings, source_ids.difference(published_source_ids))


def _render_page(runtime: Runtime, claim: JobClaim, project_id: UUID, page: PlanImportPage) -> None:
    with prefix_file_errors(f"{page.file_name}, page {page.page_index + 1}"):
        ensure_source_pdf(runtime.settings, page.source_id)
        revision = render_revision(runtime.settings, project_id, page.source_id, page.page_index)
        with open_pdf(get_source_path(runtime.settings, page.source_id)) as document:
            title_block = read_title_block(document[page.page_index])
    with begin_job_transaction(runtime, claim) as session:
        begin_project_write(session, project_id)
        session.add_all([revision, page])
        session.flush()
        page.revision_id = revision.id
        page.sheet_number = title_block.sheet_number or page.sheet_number
        page.title = title_block.title
        page.kind = title_block.kind


JOB_HANDLERS = {
    imports.RENDER_JOB_KIND: JobHandler(render_plan_import, record_render_failure),
    imports.CLEANUP_JOB_KIND: JobHandler(clean_up_plan_import),
}

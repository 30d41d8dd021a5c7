from collections.abc import Sequence
from uuid import UUID

from fastapi import APIRouter, Depends, Response
from fastapi.responses import RedirectResponse

from redloop.access import load_project, load_referenced_record
from redloop.forms import INVALID_FIELDS_MESSAGE, FormRejectedError, HtmlForm
from redloop.limits import MAX_PLAN_BYTES, MAX_PLAN_PAGE_COUNT
from redloop.models.plans import PlanImport, PlanImportPage, PlanImportStatus
from redloop.office.cookies import redirect_with_notice
from redloop.office.guards import require_manager
from redloop.office.page import CurrentPage
from redloop.office.plans import build_plans_url
from redloop.plans import imports, service
from redloop.plans.pdf import PlanFileError
from redloop.plans.schemas import PlanReview, SheetDetails

# Each page may be a file with its own part headers.
MAX_PLAN_BODY_BYTES = MAX_PLAN_BYTES + 1024 * MAX_PLAN_PAGE_COUNT
TEMPLATES_BY_STATUS = {
    PlanImportStatus.RENDERING: "office/plans/progress.html",
    PlanImportStatus.READY: "office/plans/review.html",
    PlanImportStatus.FAILED: "office/plans/failure.html",
}

router = APIRouter(prefix="/projects/{project_id}/plans", dependencies=[Depends(require_manager)])


@router.get("/import")
def show_upload_form(project_id: UUID, page: CurrentPage) -> Response:
    project = load_project(page.session, page.actor, project_id)
    return page.render_template("office/plans/upload.html", project=project)


@router.post("/import", max_body_size=MAX_PLAN_BODY_BYTES)
def start_plan_import(project_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission() as session:
        files = page.form.require_files("files", "Choose a PDF or images.")
        uploads = [imports.PlanUpload(file_name, file) for file_name, file in files]
        try:
            plan_import = imports.start_plan_import(
                session, page.runtime.settings, page.actor, project_id, uploads
            )
        except PlanFileError as error:
            raise FormRejectedError(error.detail) from error
        import_url = f"{build_plans_url(project_id)}/imports/{plan_import.id}"
        return RedirectResponse(import_url, status_code=303)
    return show_upload_form(project_id, page)


@router.get("/imports/{import_id}")
def show_plan_import(project_id: UUID, import_id: UUID, page: CurrentPage) -> Response:
    project = load_project(page.session, page.actor, project_id)
    plan_import = load_referenced_record(page.session, project_id, PlanImport, import_id)
    if plan_import.status is PlanImportStatus.PUBLISHED:
        return redirect_with_notice(build_plans_url(project_id), "These sheets are already saved.")
    import_pages = imports.list_import_pages(page.session, import_id)
    sheets_by_number = service.map_sheets_by_number(page.session, project_id)
    return page.render_template(
        TEMPLATES_BY_STATUS[plan_import.status],
        project=project,
        plan_import=plan_import,
        import_url=f"{build_plans_url(project_id)}/imports/{import_id}",
        pages=import_pages,
        revisions=imports.map_revisions_by_page_number(page.session, import_id),
        current_sheets={
            row.page_number: sheets_by_number.get(service.normalize_sheet_number(row.sheet_number))
            for row in import_pages
        },
    )


@router.post("/imports/{import_id}")
def publish_plan_import(project_id: UUID, import_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission() as session:
        review = _parse_review(page.form, imports.list_import_pages(session, import_id))
        try:
            imports.publish_plan_import(session, page.actor, import_id, review.pages)
        except imports.DuplicateSheetNumberError as error:
            for number, first_number in error.first_pages_by_duplicate.items():
                message = f"Page {first_number} has this number too."
                page.form.field_errors[f"pages.{number}.sheet_number"] = message
            raise FormRejectedError(INVALID_FIELDS_MESSAGE) from error
        notice = (
            "1 sheet saved." if len(review.pages) == 1 else f"{len(review.pages)} sheets saved."
        )
        return redirect_with_notice(build_plans_url(project_id), notice)
    return show_plan_import(project_id, import_id, page)


@router.post("/imports/{import_id}/discard")
def discard_plan_import(project_id: UUID, import_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission() as session:
        imports.discard_plan_import(session, page.actor, import_id)
        if "retry" in page.form.values:
            return RedirectResponse(f"{build_plans_url(project_id)}/import", status_code=303)
        return redirect_with_notice(build_plans_url(project_id), "Upload discarded.")
    return show_plan_import(project_id, import_id, page)


def _parse_review(form: HtmlForm, import_pages: Sequence[PlanImportPage]) -> PlanReview:
    """A blank kind leaves a page out; a fourth field a page would pass the parser's 1,000."""
    fields_by_page_number = {
        row.page_number: {
            name: value
            for name in SheetDetails.model_fields
            if (value := str(form.values.get(f"pages.{row.page_number}.{name}", "")).strip())
        }
        for row in import_pages
        if form.values.get(f"pages.{row.page_number}.kind")
    }
    if not fields_by_page_number:
        raise FormRejectedError("Every page is left out. Keep at least one, or discard the upload.")
    return PlanReview.model_validate({"pages": fields_by_page_number}, by_alias=False, by_name=True)

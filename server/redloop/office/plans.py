from uuid import UUID

from fastapi import APIRouter, Response

from redloop.access import load_project, load_project_record, load_referenced_record
from redloop.dependencies import CurrentRuntime, DatabaseSession
from redloop.errors import ErrorCode
from redloop.models.plans import PlanSheet, SheetRevision
from redloop.office.cookies import redirect_with_notice
from redloop.office.page import CurrentPage, OfficeActor
from redloop.plans import service
from redloop.plans.imports import list_open_imports
from redloop.plans.router import build_sheet_image_response
from redloop.plans.schemas import SheetDetails
from redloop.plans.storage import get_thumbnail_path

SHEET_ERROR_MESSAGES = {
    ErrorCode.LABEL_CONFLICT: "Another sheet of this project already has that number.",
    ErrorCode.STATUS_CONFLICT: "This sheet has devices or RFIs on it, so it can’t be removed.",
}

router = APIRouter()


def build_plans_url(project_id: UUID) -> str:
    return f"/office/projects/{project_id}/plans"


@router.get("/projects/{project_id}/plans")
def show_plans(project_id: UUID, page: CurrentPage) -> Response:
    return page.render_template(
        "office/plans/list.html",
        project=load_project(page.session, page.actor, project_id),
        sheets=service.list_sheets(page.session, project_id),
        marker_counts=service.count_markers_by_sheet(page.session, project_id),
        open_imports=list_open_imports(page.session, project_id),
    )


@router.get("/projects/{project_id}/plans/sheets/{sheet_id}")
def show_sheet(project_id: UUID, sheet_id: UUID, page: CurrentPage) -> Response:
    return page.render_template(
        "office/plans/sheet.html",
        project=load_project(page.session, page.actor, project_id),
        sheet=load_referenced_record(page.session, project_id, PlanSheet, sheet_id),
        marker_count=service.count_markers_by_sheet(page.session, project_id).get(sheet_id, 0),
    )


@router.post("/projects/{project_id}/plans/sheets/{sheet_id}")
def update_sheet(project_id: UUID, sheet_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission(SHEET_ERROR_MESSAGES) as session:
        service.update_sheet(session, page.actor, sheet_id, page.form.parse_model(SheetDetails))
        return redirect_with_notice(build_plans_url(project_id), "Sheet saved.")
    return show_sheet(project_id, sheet_id, page)


@router.post("/projects/{project_id}/plans/sheets/{sheet_id}/delete")
def delete_sheet(project_id: UUID, sheet_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission(SHEET_ERROR_MESSAGES) as session:
        service.delete_sheet(session, page.actor, sheet_id)
        return redirect_with_notice(build_plans_url(project_id), "Sheet removed.")
    return show_sheet(project_id, sheet_id, page)


@router.get("/sheet-revisions/{revision_id}/thumbnail")
def get_sheet_thumbnail(
    revision_id: UUID, runtime: CurrentRuntime, session: DatabaseSession, actor: OfficeActor
) -> Response:
    revision = load_project_record(session, actor, SheetRevision, revision_id)
    return build_sheet_image_response(get_thumbnail_path(runtime.settings, revision))

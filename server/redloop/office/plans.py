from uuid import UUID

from fastapi import APIRouter, Response

from redloop.access import load_project, load_referenced_record
from redloop.errors import ErrorCode
from redloop.forms import ErrorMessages, FieldMessage
from redloop.models.plans import PlanSheet
from redloop.office.cookies import redirect_with_notice
from redloop.office.page import CurrentPage
from redloop.plans import service
from redloop.plans.imports import list_open_imports
from redloop.plans.schemas import SheetDetails

SHEET_ERROR_MESSAGES: ErrorMessages = {
    ErrorCode.LABEL_CONFLICT: FieldMessage(
        "sheet_number", "Another sheet of this project already has that number."
    ),
    ErrorCode.STATUS_CONFLICT: "This sheet has devices or RFIs on it, so it can’t be removed.",
}

router = APIRouter(prefix="/projects/{project_id}/plans")


def build_plans_url(project_id: UUID) -> str:
    return f"/office/projects/{project_id}/plans"


@router.get("")
def show_plans(project_id: UUID, page: CurrentPage) -> Response:
    return page.render_template(
        "office/plans/list.html",
        project=load_project(page.session, page.actor, project_id),
        sheets=service.list_sheets(page.session, project_id),
        marker_counts=service.count_markers_by_sheet(page.session, project_id),
        open_imports=list_open_imports(page.session, project_id),
    )


@router.get("/sheets/{sheet_id}")
def show_sheet(project_id: UUID, sheet_id: UUID, page: CurrentPage) -> Response:
    return page.render_template(
        "office/plans/sheet.html",
        project=load_project(page.session, page.actor, project_id),
        sheet=load_referenced_record(page.session, project_id, PlanSheet, sheet_id),
        marker_count=service.count_markers_by_sheet(page.session, project_id).get(sheet_id, 0),
    )


@router.post("/sheets/{sheet_id}")
def update_sheet(project_id: UUID, sheet_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission(SHEET_ERROR_MESSAGES) as session:
        service.update_sheet(session, page.actor, sheet_id, page.form.parse_model(SheetDetails))
        return redirect_with_notice(build_plans_url(project_id), "Sheet saved.")
    return show_sheet(project_id, sheet_id, page)


@router.post("/sheets/{sheet_id}/delete")
def delete_sheet(project_id: UUID, sheet_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission(SHEET_ERROR_MESSAGES) as session:
        service.delete_sheet(session, page.actor, sheet_id)
        return redirect_with_notice(build_plans_url(project_id), "Sheet removed.")
    return show_sheet(project_id, sheet_id, page)

from uuid import UUID

from fastapi import APIRouter, Response

from redloop.access import load_project, load_referenced_record
from redloop.models.plans import PlanSheet
from redloop.office.activity import list_recent_activity
from redloop.office.page import CurrentPage
from redloop.projects.field_records import filter_uploaded_photos
from redloop.projects.progress import calculate_progress, list_pins

router = APIRouter(prefix="/projects/{project_id}/progress")


@router.get("")
def show_progress(project_id: UUID, page: CurrentPage, sheet_id: UUID | None = None) -> Response:
    project = load_project(page.session, page.actor, project_id)
    progress = calculate_progress(page.session, project_id)
    sheet = progress.find_current_sheet()
    if sheet_id:
        sheet = load_referenced_record(page.session, project_id, PlanSheet, sheet_id)
    activity = list_recent_activity(page.session, project_id)
    photo_ids = [entry.photo_id for entry in activity]
    return page.render_template(
        "office/progress/overview.html",
        project=project,
        progress=progress,
        sheet=sheet,
        pins=list_pins(page.session, sheet) if sheet else [],
        activity=activity,
        uploaded_photo_ids=filter_uploaded_photos(page.session, project_id, photo_ids),
    )


@router.get("/{sheet_id}")
def show_enlarged_sheet(project_id: UUID, sheet_id: UUID, page: CurrentPage) -> Response:
    project = load_project(page.session, page.actor, project_id)
    sheet = load_referenced_record(page.session, project_id, PlanSheet, sheet_id)
    pins = list_pins(page.session, sheet)
    return page.render_template(
        "office/progress/enlarged.html", project=project, sheet=sheet, pins=pins
    )

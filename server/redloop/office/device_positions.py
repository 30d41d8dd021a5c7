"""Placing a device on a sheet by hand."""

from uuid import UUID

from fastapi import APIRouter, Response

from redloop.access import SUPERVISOR_ROLES, load_project, load_referenced_record, require_role
from redloop.device_import import search
from redloop.device_import.service import list_candidate_positions
from redloop.markers.schemas import MarkerPositionInput
from redloop.markers.service import set_marker_position
from redloop.models.markers import Marker
from redloop.models.plans import PlanSheet, SheetKind
from redloop.office.cookies import redirect_with_notice
from redloop.office.page import CurrentPage
from redloop.plans.service import list_sheets

router = APIRouter(prefix="/projects/{project_id}")


@router.get("/devices/{marker_id}/position")
def show_device_position(
    project_id: UUID, marker_id: UUID, page: CurrentPage, sheet_id: UUID | None = None
) -> Response:
    project = load_project(page.session, page.actor, project_id)
    require_role(page.actor, SUPERVISOR_ROLES)
    marker = load_referenced_record(page.session, project_id, Marker, marker_id)
    sheets = {sheet.id: sheet for sheet in list_sheets(page.session, project_id)}
    candidates = list_candidate_positions(page.session, marker)
    candidate_sheet_ids = [candidate_sheet_id for candidate_sheet_id, _ in candidates]
    return page.render_template(
        "office/devices/position.html",
        project=project,
        marker=marker,
        sheets=sheets.values(),
        sheet=_choose_sheet(sheets, [sheet_id, marker.sheet_id, *candidate_sheet_ids]),
        candidates=candidates,
        candidate_sheet_ids=candidate_sheet_ids,
        next_marker_id=search.find_next_unplaced_id(page.session, marker),
    )


@router.post("/devices/{marker_id}/position")
def submit_device_position(project_id: UUID, marker_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission() as session:
        load_project(session, page.actor, project_id)
        marker = load_referenced_record(session, project_id, Marker, marker_id)
        next_marker_id = search.find_next_unplaced_id(session, marker)
        position = page.form.parse_model(MarkerPositionInput)
        set_marker_position(session, page.actor, marker_id, position)
        devices_url = f"/office/projects/{project_id}/devices"
        next_path = f"{next_marker_id}/position" if next_marker_id else marker_id
        return redirect_with_notice(f"{devices_url}/{next_path}", f"{marker.label} placed.")
    return show_device_position(project_id, marker_id, page)


def _choose_sheet(
    sheets: dict[UUID, PlanSheet], preferred_ids: list[UUID | None]
) -> PlanSheet | None:
    preferred_sheets = [sheets[sheet_id] for sheet_id in preferred_ids if sheet_id in sheets]
    floor_plans = [sheet for sheet in sheets.values() if sheet.kind is SheetKind.FLOOR_PLAN]
    return next(iter(preferred_sheets or floor_plans or sheets.values()), None)

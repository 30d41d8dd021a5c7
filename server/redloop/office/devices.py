"""The Devices tab: the list, its export, and placing a device on a sheet."""

from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Depends, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from redloop.access import SUPERVISOR_ROLES, load_project, load_referenced_record, require_role
from redloop.device_import import search
from redloop.device_import.export import export_device_list
from redloop.device_import.search import DeviceFilter
from redloop.device_import.service import list_candidate_positions
from redloop.markers.schemas import MarkerPositionInput
from redloop.markers.service import set_marker_position
from redloop.media.responses import build_download_headers
from redloop.models.markers import Marker
from redloop.models.plans import PlanSheet, SheetKind
from redloop.office.cookies import redirect_with_notice
from redloop.office.page import CurrentPage
from redloop.office.paging import PageNumber, paginate_items
from redloop.plans.service import list_sheets

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

router = APIRouter(prefix="/projects/{project_id}")


async def parse_device_filter(request: Request) -> DeviceFilter:
    # The filter form submits its unused fields as empty strings.
    values = {name: value for name, value in request.query_params.items() if value}
    try:
        return DeviceFilter.model_validate(values)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error


@router.get("/devices")
def show_devices(
    project_id: UUID,
    page: CurrentPage,
    criteria: Annotated[DeviceFilter, Depends(parse_device_filter)],
    page_number: PageNumber = 1,
) -> Response:
    project = load_project(page.session, page.actor, project_id)
    marker_ids = search.search_marker_ids(page.session, project_id, criteria)
    sheets = list_sheets(page.session, project_id)
    item_page = paginate_items(page.request, marker_ids, page_number)
    return page.render_template(
        "office/devices/list.html",
        project=project,
        criteria=criteria,
        item_page=item_page,
        markers=search.load_markers(page.session, list(item_page.items)),
        unplaced_ids=search.search_marker_ids(
            page.session, project_id, DeviceFilter(is_placed=False)
        ),
        sheet_numbers={sheet.id: sheet.sheet_number for sheet in sheets},
    )


@router.get("/devices.xlsx")
def download_device_list(project_id: UUID, page: CurrentPage) -> Response:
    project = load_project(page.session, page.actor, project_id)
    content = export_device_list(page.session, project_id, ZoneInfo(page.user.company.time_zone))
    headers = build_download_headers(f"{project.name} devices.xlsx")
    return Response(content, media_type=XLSX_MEDIA_TYPE, headers=headers)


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
        next_url = f"{devices_url}/{next_marker_id}/position" if next_marker_id else devices_url
        return redirect_with_notice(next_url, f"{marker.label} placed.")
    return show_device_position(project_id, marker_id, page)


def _choose_sheet(
    sheets: dict[UUID, PlanSheet], preferred_ids: list[UUID | None]
) -> PlanSheet | None:
    preferred_sheets = [sheets[sheet_id] for sheet_id in preferred_ids if sheet_id in sheets]
    floor_plans = [sheet for sheet in sheets.values() if sheet.kind is SheetKind.FLOOR_PLAN]
    return next(iter(preferred_sheets or floor_plans or sheets.values()), None)

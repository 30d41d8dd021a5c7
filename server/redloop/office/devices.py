"""The Devices tab: the list, its export, and the page of one device."""

from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Depends, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from redloop.access import load_project, load_referenced_record
from redloop.device_import import search
from redloop.device_import.export import export_device_list
from redloop.device_import.search import DeviceFilter
from redloop.markers.events import PHASE_ORDER
from redloop.media.responses import build_download_headers
from redloop.models.markers import Marker
from redloop.models.plans import PlanSheet
from redloop.office.page import CurrentPage
from redloop.office.paging import PageNumber, paginate_items
from redloop.plans.service import list_sheets
from redloop.projects.field_records import filter_uploaded_photos, list_marker_events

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


@router.get("/devices/{marker_id}")
def show_device(project_id: UUID, marker_id: UUID, page: CurrentPage) -> Response:
    project = load_project(page.session, page.actor, project_id)
    marker = load_referenced_record(page.session, project_id, Marker, marker_id)
    events = list_marker_events(page.session, marker_id)
    photo_ids = [photo_id for event in events for photo_id in event.photo_keys]
    return page.render_template(
        "office/devices/detail.html",
        project=project,
        marker=marker,
        sheet=page.session.get(PlanSheet, marker.sheet_id) if marker.sheet_id else None,
        events=events,
        phase_order=PHASE_ORDER,
        uploaded_photo_ids=filter_uploaded_photos(page.session, project_id, photo_ids),
    )

"""Uploading a device list, reviewing where its devices land, and saving them."""

from collections import Counter
from uuid import UUID

from fastapi import APIRouter, Depends, Response
from fastapi.responses import RedirectResponse

from redloop.access import load_project
from redloop.device_import import service
from redloop.device_import.review import ReviewGroup, build_review_rows, list_scanned_sheet_numbers
from redloop.device_import.spreadsheet import DeviceListError
from redloop.forms import FormRejectedError
from redloop.limits import MAX_DEVICE_LIST_BYTES, MULTIPART_OVERHEAD_BYTES
from redloop.models.device_imports import DeviceImportStatus
from redloop.models.plans import SheetKind
from redloop.office.cookies import redirect_with_notice
from redloop.office.guards import require_manager
from redloop.office.page import CurrentPage
from redloop.office.paging import PageNumber, paginate_items
from redloop.plans.service import list_sheets

router = APIRouter(
    prefix="/projects/{project_id}/devices/import", dependencies=[Depends(require_manager)]
)


@router.get("")
def show_device_import_form(project_id: UUID, page: CurrentPage) -> Response:
    project = load_project(page.session, page.actor, project_id)
    sheets = list_sheets(page.session, project_id)
    return page.render_template(
        "office/devices/import.html",
        project=project,
        floor_plan_count=sum(sheet.kind is SheetKind.FLOOR_PLAN for sheet in sheets),
    )


@router.post("", max_body_size=MAX_DEVICE_LIST_BYTES + MULTIPART_OVERHEAD_BYTES)
def upload_device_list(project_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission() as session:
        file_name, file = page.form.require_files("file", "Choose a CSV or XLSX file.")[0]
        try:
            import_id = service.start_device_import(
                session, page.actor, project_id, file_name, file.read()
            )
        except DeviceListError as error:
            raise FormRejectedError(error.detail, "file") from error
        return RedirectResponse(f"{page.request.url.path}/{import_id}", status_code=303)
    return show_device_import_form(project_id, page)


@router.get("/{import_id}")
def show_device_import(
    project_id: UUID,
    import_id: UUID,
    page: CurrentPage,
    group: ReviewGroup | None = None,
    sheet_id: UUID | None = None,
    page_number: PageNumber = 1,
) -> Response:
    project = load_project(page.session, page.actor, project_id)
    device_import = service.load_device_import(page.session, page.actor, project_id, import_id)
    if device_import.status is not DeviceImportStatus.READY:
        return page.render_template(
            "office/devices/import_status.html", project=project, device_import=device_import
        )
    rows = build_review_rows(page.session, device_import)
    rows_by_group = {name: [row for row in rows if row.group is name] for name in ReviewGroup}
    group = group or next(name for name in ReviewGroup if rows_by_group[name])
    sheets = {sheet.id: sheet for sheet in list_sheets(page.session, project_id)}
    placed_counts = Counter(row.updated.sheet_id for row in rows_by_group[ReviewGroup.PLACED])
    if sheet_id not in placed_counts:
        sheet_id = next(filter(placed_counts.get, sheets), None)
    shown_rows = rows_by_group[group]
    if group is ReviewGroup.PLACED:
        shown_rows = [row for row in shown_rows if row.updated.sheet_id == sheet_id]
    return page.render_template(
        "office/devices/review.html",
        project=project,
        device_import=device_import,
        device_count=len(rows),
        new_count=sum(row.stored is None for row in rows),
        unchanged_count=sum(row.stored == row.updated for row in rows),
        rows_by_group=rows_by_group,
        group=group,
        sheets=sheets,
        sheet_id=sheet_id,
        placed_counts=placed_counts,
        shown_rows=shown_rows,
        item_page=paginate_items(page.request, shown_rows, page_number),
        scanned_sheet_numbers=list_scanned_sheet_numbers(page.session, device_import),
    )


@router.post("/{import_id}")
def submit_device_import(project_id: UUID, import_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission() as session:
        service.save_device_import(session, page.actor, project_id, import_id)
        notice = "Devices saved. Crews get them with their next sync."
        return redirect_with_notice(f"/office/projects/{project_id}/devices", notice)
    return show_device_import(project_id, import_id, page)

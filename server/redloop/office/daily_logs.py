from uuid import UUID

from fastapi import APIRouter, Response

from redloop.access import load_project
from redloop.models.daily_logs import DailyLog
from redloop.office.page import CurrentPage
from redloop.office.paging import PAGE_SIZE, PageNumber, paginate_items
from redloop.projects.field_records import count_records, filter_uploaded_photos, list_daily_logs

router = APIRouter(prefix="/projects/{project_id}/logs")


@router.get("")
def show_daily_logs(project_id: UUID, page: CurrentPage, page_number: PageNumber = 1) -> Response:
    project = load_project(page.session, page.actor, project_id)
    log_count = count_records(page.session, project_id, DailyLog)
    item_page = paginate_items(page.request, range(log_count), page_number)
    logs = list_daily_logs(page.session, project_id, item_page.offset, PAGE_SIZE)
    photo_ids = [photo_id for log in logs for photo_id in log.photo_keys]
    return page.render_template(
        "office/daily_logs.html",
        project=project,
        logs=logs,
        item_page=item_page,
        uploaded_photo_ids=filter_uploaded_photos(page.session, project_id, photo_ids),
    )

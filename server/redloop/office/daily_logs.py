from uuid import UUID

from fastapi import APIRouter, Response

from redloop.access import load_project
from redloop.office.page import CurrentPage
from redloop.office.pagination import CurrentListWindow
from redloop.projects.field_records import filter_uploaded_photos, list_daily_logs

router = APIRouter(prefix="/projects/{project_id}/logs")


@router.get("")
def show_daily_logs(project_id: UUID, page: CurrentPage, window: CurrentListWindow) -> Response:
    project = load_project(page.session, page.actor, project_id)
    logs = list_daily_logs(page.session, project_id, window.rows)
    photo_ids = [photo_id for log in logs for photo_id in log.photo_keys]
    return page.render_template(
        "office/daily_logs.html",
        project=project,
        logs=logs,
        window=window,
        uploaded_photo_ids=filter_uploaded_photos(page.session, project_id, photo_ids),
    )

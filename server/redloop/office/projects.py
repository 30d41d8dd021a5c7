from fastapi import APIRouter, Response

from redloop.office.page import CurrentPage
from redloop.projects import service

router = APIRouter(prefix="/projects")


@router.get("")
def show_projects(page: CurrentPage) -> Response:
    summaries = service.list_project_summaries(page.session, page.actor)
    return page.render_template("office/projects/list.html", summaries=summaries)

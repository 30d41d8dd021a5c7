"""The project list, and a project's details and team."""

from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import RedirectResponse

from redloop.access import MANAGER_ROLES, load_project
from redloop.accounts.service import list_users
from redloop.errors import ErrorCode
from redloop.models.accounts import User
from redloop.office.cookies import redirect_with_notice
from redloop.office.page import CurrentPage, OfficePage
from redloop.projects import management, service
from redloop.projects.schemas import ProjectInput

PROJECT_ERROR_MESSAGES = {
    ErrorCode.VALIDATION_FAILED: "Choose a project manager or an admin as the PM."
}

router = APIRouter(prefix="/projects")


@router.get("")
def show_projects(page: CurrentPage) -> Response:
    summaries = service.list_project_summaries(page.session, page.actor)
    return page.render_template("office/projects/list.html", summaries=summaries)


@router.get("/new")
def show_new_project_form(page: CurrentPage) -> Response:
    users = list_users(page.session, page.actor)
    return page.render_template(
        "office/projects/new.html",
        project=None,
        team=[],
        users=users,
        pm_names=_map_pm_names(users),
    )


@router.post("/new")
def create_project(page: CurrentPage) -> Response:
    with page.begin_submission(PROJECT_ERROR_MESSAGES) as session:
        project = management.create_project(session, page.actor, _parse_project(page))
        return redirect_with_notice(f"/office/projects/{project.id}/progress", "Project created.")
    return show_new_project_form(page)


@router.get("/{project_id}")
async def redirect_to_progress(project_id: UUID) -> Response:
    return RedirectResponse(f"/office/projects/{project_id}/progress", status_code=303)


@router.get("/{project_id}/team")
def show_team(project_id: UUID, page: CurrentPage) -> Response:
    users = list_users(page.session, page.actor) if page.actor.role in MANAGER_ROLES else []
    return page.render_template(
        "office/projects/team.html",
        project=load_project(page.session, page.actor, project_id),
        team=management.list_team(page.session, project_id),
        users=users,
        pm_names=_map_pm_names(users),
    )


@router.post("/{project_id}/team")
def update_project(project_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission(PROJECT_ERROR_MESSAGES) as session:
        management.update_project(session, page.actor, project_id, _parse_project(page))
        return redirect_with_notice(page.request.url.path, "Project saved.")
    return show_team(project_id, page)


def _map_pm_names(users: list[User]) -> dict[UUID, str]:
    return {user.id: user.name for user in users if management.is_eligible_pm(user)}


def _parse_project(page: OfficePage) -> ProjectInput:
    team_user_ids = page.form.values.getlist("team_user_ids")
    return page.form.parse_model(ProjectInput, team_user_ids=team_user_ids)

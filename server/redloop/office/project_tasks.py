from uuid import UUID, uuid4

from fastapi import APIRouter, Response

from redloop.access import load_project, load_referenced_record
from redloop.errors import ErrorCode
from redloop.models.base import get_current_time
from redloop.models.project_tasks import ProjectTask
from redloop.office.cookies import redirect_with_notice
from redloop.office.page import CurrentPage, OfficePage
from redloop.project_tasks import management, service
from redloop.project_tasks.schemas import TaskCommentInput, TaskCompletionInput, TaskInput
from redloop.projects.management import list_team

TASK_ERROR_MESSAGES = {
    ErrorCode.VALIDATION_FAILED: "Assign the task to someone on this project’s team."
}

router = APIRouter(prefix="/projects/{project_id}/tasks")


@router.get("")
def show_tasks(project_id: UUID, page: CurrentPage) -> Response:
    return page.render_template(
        "office/tasks/list.html",
        project=load_project(page.session, page.actor, project_id),
        tasks=management.list_tasks(page.session, project_id),
        assignee_names=_map_assignee_names(page, project_id),
    )


@router.post("")
def create_task(project_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission(TASK_ERROR_MESSAGES) as session:
        management.create_task(session, page.actor, project_id, page.form.parse_model(TaskInput))
        return redirect_with_notice(_build_tasks_url(project_id), "Task added.")
    return show_tasks(project_id, page)


@router.get("/{task_id}")
def show_task(project_id: UUID, task_id: UUID, page: CurrentPage) -> Response:
    project = load_project(page.session, page.actor, project_id)
    task = load_referenced_record(page.session, project_id, ProjectTask, task_id)
    assignee_names = _map_assignee_names(page, project_id) | {task.assignee_id: task.assignee_name}
    return page.render_template(
        "office/tasks/detail.html",
        project=project,
        task=task,
        comments=management.list_comments(page.session, task_id),
        assignee_names=assignee_names,
    )


@router.post("/{task_id}")
def update_task(project_id: UUID, task_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission(TASK_ERROR_MESSAGES) as session:
        management.update_task(session, page.actor, task_id, page.form.parse_model(TaskInput))
        return redirect_with_notice(_build_tasks_url(project_id), "Task saved.")
    return show_task(project_id, task_id, page)


@router.post("/{task_id}/completion")
def set_task_completion(project_id: UUID, task_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission() as session:
        completion = page.form.parse_model(TaskCompletionInput, at=get_current_time())
        service.set_task_completion(session, page.actor, task_id, completion)
        notice = "Task marked done." if completion.done else "Task reopened."
        return redirect_with_notice(_build_tasks_url(project_id), notice)
    return show_tasks(project_id, page)


@router.post("/{task_id}/comments")
def add_task_comment(project_id: UUID, task_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission() as session:
        comment = page.form.parse_model(TaskCommentInput, id=uuid4(), at=get_current_time())
        service.add_task_comment(session, page.actor, task_id, comment)
        return redirect_with_notice(f"{_build_tasks_url(project_id)}/{task_id}", "Comment added.")
    return show_task(project_id, task_id, page)


@router.post("/{task_id}/delete")
def delete_task(project_id: UUID, task_id: UUID, page: CurrentPage) -> Response:
    management.delete_task(page.session, page.actor, task_id)
    return redirect_with_notice(_build_tasks_url(project_id), "Task deleted.")


def _map_assignee_names(page: OfficePage, project_id: UUID) -> dict[UUID, str]:
    team = list_team(page.session, project_id)
    return {user.id: user.name for user in team if not user.is_disabled}


def _build_tasks_url(project_id: UUID) -> str:
    return f"/office/projects/{project_id}/tasks"

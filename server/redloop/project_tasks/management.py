"""Lists and edits tasks for the office."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from redloop.access import (
    MANAGER_ROLES,
    Actor,
    load_company_record,
    load_record_for_write,
    require_role,
)
from redloop.errors import ErrorCode, ServiceError
from redloop.models.accounts import User
from redloop.models.project_tasks import ProjectTask, TaskComment
from redloop.models.projects import ProjectAssignment
from redloop.project_tasks.schemas import TaskInput
from redloop.projects.management import load_managed_project


def list_tasks(session: Session, project_id: UUID) -> list[ProjectTask]:
    """Return the tasks of an authorized project: open ones first, each group by due date."""
    tasks = select(ProjectTask).where(ProjectTask.project_id == project_id, ~ProjectTask.is_deleted)
    order = (ProjectTask.done, ProjectTask.due_date.nulls_last(), ProjectTask.created_at)
    return list(session.scalars(tasks.order_by(*order)))


def list_comments(session: Session, task_id: UUID) -> list[TaskComment]:
    comments = select(TaskComment).where(TaskComment.task_id == task_id, ~TaskComment.is_deleted)
    return list(session.scalars(comments.order_by(TaskComment.sequence)))


def create_task(session: Session, actor: Actor, project_id: UUID, details: TaskInput) -> None:
    load_managed_project(session, actor, project_id)
    _require_team_member(session, actor, project_id, details.assignee_id)
    session.add(ProjectTask(project_id=project_id, **dict(details)))


def update_task(session: Session, actor: Actor, task_id: UUID, details: TaskInput) -> None:
    task = _load_managed_task(session, actor, task_id)
    if details.assignee_id != task.assignee_id:
        _require_team_member(session, actor, task.project_id, details.assignee_id)
    task.title = details.title
    task.due_date = details.due_date
    task.assignee_id = details.assignee_id


def delete_task(session: Session, actor: Actor, task_id: UUID) -> None:
    _load_managed_task(session, actor, task_id).is_deleted = True
    for comment in list_comments(session, task_id):
        comment.is_deleted = True


def _load_managed_task(session: Session, actor: Actor, task_id: UUID) -> ProjectTask:
    require_role(actor, MANAGER_ROLES)
    return load_record_for_write(session, actor, ProjectTask, task_id)


def _require_team_member(session: Session, actor: Actor, project_id: UUID, user_id: UUID) -> None:
    load_company_record(session, actor, User, user_id)
    if session.get(ProjectAssignment, (project_id, user_id)) is None:
        detail = f"assignee_id={user_id} is not assigned to project_id={project_id}"
        raise ServiceError(ErrorCode.VALIDATION_FAILED, detail)

from uuid import UUID

from sqlalchemy.orm import Session

from redloop.access import Actor, load_record_for_write, require_unused_id
from redloop.models.project_tasks import ProjectTask, TaskComment
from redloop.project_tasks.schemas import TaskCommentInput, TaskCompletionInput


def set_task_completion(
    session: Session, actor: Actor, task_id: UUID, completion: TaskCompletionInput
) -> None:
    task = load_record_for_write(session, actor, ProjectTask, task_id)
    if task.done != completion.done:
        task.done = completion.done
        task.done_at = completion.at if completion.done else None


def add_task_comment(
    session: Session, actor: Actor, task_id: UUID, comment: TaskCommentInput
) -> None:
    task = load_record_for_write(session, actor, ProjectTask, task_id)
    require_unused_id(session, TaskComment, comment.id)
    session.add(
        TaskComment(
            id=comment.id,
            project_id=task.project_id,
            task_id=task.id,
            text=comment.text,
            user_id=actor.id,
            at=comment.at,
        )
    )

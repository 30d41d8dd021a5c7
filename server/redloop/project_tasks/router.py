from uuid import UUID

from fastapi import APIRouter

from redloop.project_tasks import service
from redloop.project_tasks.schemas import TaskCommentInput, TaskCompletionInput
from redloop.sync.idempotency import OperationReceipt
from redloop.sync.operations import CurrentOperation

router = APIRouter(tags=["tasks"])


@router.put("/tasks/{task_id}/completion")
def set_task_completion(
    task_id: UUID, completion: TaskCompletionInput, operation: CurrentOperation
) -> OperationReceipt:
    return operation.commit_change(service.set_task_completion, task_id, completion)


@router.post("/tasks/{task_id}/comments")
def add_task_comment(
    task_id: UUID, comment: TaskCommentInput, operation: CurrentOperation
) -> OperationReceipt:
    return operation.commit_change(service.add_task_comment, task_id, comment)

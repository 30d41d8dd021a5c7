from uuid import UUID

from fastapi import APIRouter

from redloop.dependencies import CurrentActor, DatabaseSession, OperationId
from redloop.project_tasks import service
from redloop.project_tasks.schemas import TaskCommentInput, TaskCompletionInput
from redloop.sync.idempotency import OperationReceipt, claim_operation

router = APIRouter(tags=["tasks"])


@router.put("/tasks/{task_id}/completion")
def set_task_completion(
    task_id: UUID,
    completion: TaskCompletionInput,
    operation_id: OperationId,
    session: DatabaseSession,
    actor: CurrentActor,
) -> OperationReceipt:
    if claim_operation(session, actor, operation_id):
        service.set_task_completion(session, actor, task_id, completion)
    return OperationReceipt(operation_id=operation_id)


@router.post("/tasks/{task_id}/comments")
def add_task_comment(
    task_id: UUID,
    comment: TaskCommentInput,
    operation_id: OperationId,
    session: DatabaseSession,
    actor: CurrentActor,
) -> OperationReceipt:
    if claim_operation(session, actor, operation_id):
        service.add_task_comment(session, actor, task_id, comment)
    return OperationReceipt(operation_id=operation_id)

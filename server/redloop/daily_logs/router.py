from uuid import UUID

from fastapi import APIRouter

from redloop.daily_logs import service
from redloop.daily_logs.schemas import DailyLogContent, DailyLogInput
from redloop.dependencies import CurrentActor, DatabaseSession, OperationId
from redloop.sync.idempotency import OperationReceipt, claim_operation

router = APIRouter(tags=["dailyLogs"])


@router.post("/projects/{project_id}/daily-logs")
def create_daily_log(
    project_id: UUID,
    log: DailyLogInput,
    operation_id: OperationId,
    session: DatabaseSession,
    actor: CurrentActor,
) -> OperationReceipt:
    if claim_operation(session, actor, operation_id):
        service.create_daily_log(session, actor, project_id, log)
    return OperationReceipt(operation_id=operation_id)


@router.put("/daily-logs/{log_id}")
def update_daily_log(
    log_id: UUID,
    content: DailyLogContent,
    operation_id: OperationId,
    session: DatabaseSession,
    actor: CurrentActor,
) -> OperationReceipt:
    if claim_operation(session, actor, operation_id):
        service.update_daily_log(session, actor, log_id, content)
    return OperationReceipt(operation_id=operation_id)


@router.delete("/daily-logs/{log_id}")
def delete_daily_log(
    log_id: UUID, operation_id: OperationId, session: DatabaseSession, actor: CurrentActor
) -> OperationReceipt:
    if claim_operation(session, actor, operation_id):
        service.delete_daily_log(session, actor, log_id)
    return OperationReceipt(operation_id=operation_id)

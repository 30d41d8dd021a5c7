from uuid import UUID

from fastapi import APIRouter

from redloop.daily_logs import service
from redloop.daily_logs.schemas import DailyLogContent, DailyLogInput
from redloop.sync.idempotency import OperationReceipt
from redloop.sync.operations import CurrentOperation

router = APIRouter(tags=["dailyLogs"])


@router.post("/projects/{project_id}/daily-logs")
def create_daily_log(
    project_id: UUID, log: DailyLogInput, operation: CurrentOperation
) -> OperationReceipt:
    return operation.commit_change(service.create_daily_log, project_id, log)


@router.put("/daily-logs/{log_id}")
def update_daily_log(
    log_id: UUID, content: DailyLogContent, operation: CurrentOperation
) -> OperationReceipt:
    return operation.commit_change(service.update_daily_log, log_id, content)


@router.delete("/daily-logs/{log_id}")
def delete_daily_log(log_id: UUID, operation: CurrentOperation) -> OperationReceipt:
    return operation.commit_change(service.delete_daily_log, log_id)

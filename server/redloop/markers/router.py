from uuid import UUID

from fastapi import APIRouter

from redloop.dependencies import CurrentActor, DatabaseSession, OperationId
from redloop.markers import events, service
from redloop.markers.schemas import (
    MarkerEventBatch,
    MarkerEventBatchReceipt,
    MarkerInput,
    MarkerPositionInput,
)
from redloop.sync.idempotency import OperationReceipt, claim_operation

router = APIRouter(tags=["markers"])


@router.post("/projects/{project_id}/marker-events")
def record_marker_events(
    project_id: UUID,
    batch: MarkerEventBatch,
    operation_id: OperationId,
    session: DatabaseSession,
    actor: CurrentActor,
) -> MarkerEventBatchReceipt:
    if claim_operation(session, actor, operation_id):
        events.record_marker_events(session, actor, project_id, batch.events)
    results = events.list_event_results(session, actor, [event.id for event in batch.events])
    return MarkerEventBatchReceipt(operation_id=operation_id, results=results)


@router.post("/projects/{project_id}/markers")
def add_marker(
    project_id: UUID,
    marker: MarkerInput,
    operation_id: OperationId,
    session: DatabaseSession,
    actor: CurrentActor,
) -> OperationReceipt:
    if claim_operation(session, actor, operation_id):
        service.add_marker(session, actor, project_id, marker)
    return OperationReceipt(operation_id=operation_id)


@router.put("/markers/{marker_id}/position")
def set_marker_position(
    marker_id: UUID,
    position: MarkerPositionInput,
    operation_id: OperationId,
    session: DatabaseSession,
    actor: CurrentActor,
) -> OperationReceipt:
    if claim_operation(session, actor, operation_id):
        service.set_marker_position(session, actor, marker_id, position)
    return OperationReceipt(operation_id=operation_id)

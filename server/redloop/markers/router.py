from uuid import UUID

from fastapi import APIRouter

from redloop.markers import events, service
from redloop.markers.schemas import (
    MarkerEventBatch,
    MarkerEventBatchReceipt,
    MarkerInput,
    MarkerPositionInput,
)
from redloop.sync.idempotency import OperationReceipt
from redloop.sync.operations import CurrentOperation

router = APIRouter(tags=["markers"])


@router.post("/projects/{project_id}/marker-events")
def record_marker_events(
    project_id: UUID, batch: MarkerEventBatch, operation: CurrentOperation
) -> MarkerEventBatchReceipt:
    operation.commit_change(events.record_marker_events, project_id, batch.events)
    event_ids = [event.id for event in batch.events]
    with operation.runtime.session_factory.begin() as session:
        results = events.list_event_results(session, operation.actor, event_ids)
    return MarkerEventBatchReceipt(operation_id=operation.id, results=results)


@router.post("/projects/{project_id}/markers")
def add_marker(
    project_id: UUID, marker: MarkerInput, operation: CurrentOperation
) -> OperationReceipt:
    return operation.commit_change(service.add_marker, project_id, marker)


@router.put("/markers/{marker_id}/position")
def set_marker_position(
    marker_id: UUID, position: MarkerPositionInput, operation: CurrentOperation
) -> OperationReceipt:
    return operation.commit_change(service.set_marker_position, marker_id, position)

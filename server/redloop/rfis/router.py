from uuid import UUID

from fastapi import APIRouter, Response

from redloop.dependencies import CurrentActor, CurrentRuntime, DatabaseSession
from redloop.media.responses import IMMUTABLE_FILE_HEADERS
from redloop.rfis import email_service, service
from redloop.rfis.schemas import (
    RfiEmailInput,
    RfiEmailPreview,
    RfiEmailRecord,
    RfiInput,
    RfiResponseInput,
    RfiStatusInput,
)
from redloop.rfis.snapshots import load_rfi_snapshot
from redloop.sync.idempotency import OperationReceipt
from redloop.sync.operations import CurrentOperation

router = APIRouter(tags=["rfis"])


@router.post("/projects/{project_id}/rfis")
def create_rfi(project_id: UUID, rfi: RfiInput, operation: CurrentOperation) -> OperationReceipt:
    return operation.commit_change(service.create_rfi, project_id, rfi)


@router.put("/rfis/{rfi_id}/status")
def set_rfi_status(
    rfi_id: UUID, change: RfiStatusInput, operation: CurrentOperation
) -> OperationReceipt:
    return operation.commit_change(service.set_rfi_status, rfi_id, change.status)


@router.post("/rfis/{rfi_id}/responses")
def add_rfi_response(
    rfi_id: UUID, response: RfiResponseInput, operation: CurrentOperation
) -> OperationReceipt:
    return operation.commit_change(service.add_rfi_response, rfi_id, response)


@router.delete("/rfi-responses/{response_id}")
def delete_rfi_response(response_id: UUID, operation: CurrentOperation) -> OperationReceipt:
    return operation.commit_change(service.delete_rfi_response, response_id)


@router.get("/rfis/{rfi_id}/snapshot", response_class=Response)
def get_rfi_snapshot(rfi_id: UUID, runtime: CurrentRuntime, actor: CurrentActor) -> Response:
    """A PNG of the sheet revision that the author saw, with a pin at the center."""
    snapshot_png = load_rfi_snapshot(runtime, actor, rfi_id)
    return Response(snapshot_png, media_type="image/png", headers=IMMUTABLE_FILE_HEADERS)


@router.get("/rfis/{rfi_id}/email-preview")
def get_rfi_email_preview(
    rfi_id: UUID, runtime: CurrentRuntime, actor: CurrentActor
) -> RfiEmailPreview:
    """The message as it is sent, with images as data URLs. `media_pending` while photos upload."""
    return email_service.build_email_preview(runtime, actor, rfi_id)


@router.post("/rfis/{rfi_id}/email")
def send_rfi_email(
    rfi_id: UUID, email: RfiEmailInput, operation: CurrentOperation, session: DatabaseSession
) -> RfiEmailRecord:
    """The email's id is the Idempotency-Key. A replay returns its current status."""
    operation.commit_change(
        email_service.queue_email, operation.runtime, rfi_id, operation.id, email
    )
    return email_service.load_email_record(session, operation.actor, operation.id)

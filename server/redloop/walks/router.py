from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Response

from redloop.access import load_project_record
from redloop.dependencies import CurrentActor, CurrentRuntime, DatabaseSession, OperationId
from redloop.models.walks import SiteWalk
from redloop.sync.idempotency import OperationReceipt, claim_operation
from redloop.walks import reports, sending, service
from redloop.walks.rendering.pdf import export_report_pdf
from redloop.walks.rendering.view import load_report_view
from redloop.walks.schemas import (
    ReportSaveInput,
    ReportSendInput,
    WalkDetail,
    WalkFinishInput,
    WalkInput,
    WalkMediaInput,
)

router = APIRouter(tags=["walks"])


class PdfResponse(Response):
    media_type = "application/pdf"


@router.post("/projects/{project_id}/walks")
def create_walk(
    project_id: UUID,
    walk: WalkInput,
    operation_id: OperationId,
    session: DatabaseSession,
    actor: CurrentActor,
) -> OperationReceipt:
    if claim_operation(session, actor, operation_id):
        service.create_walk(session, actor, project_id, walk)
    return OperationReceipt(operation_id=operation_id)


@router.get("/walks/{walk_id}")
def get_walk(
    walk_id: UUID, runtime: CurrentRuntime, session: DatabaseSession, actor: CurrentActor
) -> WalkDetail:
    return reports.load_walk_detail(session, runtime.settings, actor, walk_id)


@router.delete("/walks/{walk_id}")
def delete_walk(
    walk_id: UUID, operation_id: OperationId, session: DatabaseSession, actor: CurrentActor
) -> OperationReceipt:
    if claim_operation(session, actor, operation_id):
        service.delete_walk(session, actor, walk_id)
    return OperationReceipt(operation_id=operation_id)


@router.post("/walks/{walk_id}/media")
def add_walk_media(
    walk_id: UUID,
    media: WalkMediaInput,
    operation_id: OperationId,
    session: DatabaseSession,
    actor: CurrentActor,
) -> OperationReceipt:
    if claim_operation(session, actor, operation_id):
        service.add_walk_media(session, actor, walk_id, media)
    return OperationReceipt(operation_id=operation_id)


@router.delete("/walks/{walk_id}/media/{media_id}")
def remove_walk_media(
    walk_id: UUID,
    media_id: UUID,
    operation_id: OperationId,
    session: DatabaseSession,
    actor: CurrentActor,
) -> OperationReceipt:
    if claim_operation(session, actor, operation_id):
        service.remove_walk_media(session, actor, walk_id, media_id)
    return OperationReceipt(operation_id=operation_id)


@router.post("/walks/{walk_id}/finish")
def finish_walk(
    walk_id: UUID,
    finish: WalkFinishInput,
    operation_id: OperationId,
    session: DatabaseSession,
    actor: CurrentActor,
) -> OperationReceipt:
    if claim_operation(session, actor, operation_id):
        service.finish_walk(session, actor, walk_id, finish)
    return OperationReceipt(operation_id=operation_id)


@router.post("/walks/{walk_id}/report")
def request_report_draft(
    walk_id: UUID, operation_id: OperationId, session: DatabaseSession, actor: CurrentActor
) -> OperationReceipt:
    if claim_operation(session, actor, operation_id):
        reports.request_report_draft(session, actor, walk_id)
    return OperationReceipt(operation_id=operation_id)


@router.put("/walks/{walk_id}/report")
def save_report(
    walk_id: UUID,
    edit: ReportSaveInput,
    operation_id: OperationId,
    session: DatabaseSession,
    actor: CurrentActor,
) -> OperationReceipt:
    if claim_operation(session, actor, operation_id):
        reports.save_report(session, actor, walk_id, edit)
    return OperationReceipt(operation_id=operation_id)


@router.post("/walks/{walk_id}/send")
def send_report(
    walk_id: UUID,
    send: ReportSendInput,
    operation_id: OperationId,
    runtime: CurrentRuntime,
    session: DatabaseSession,
    actor: CurrentActor,
) -> OperationReceipt:
    """Queue the email. The walk's `status` and `sendStatus` give the result."""
    if claim_operation(session, actor, operation_id):
        sending.queue_report_email(session, runtime, actor, walk_id, send.report_version)
    return OperationReceipt(operation_id=operation_id)


@router.get("/walks/{walk_id}/report.pdf", response_class=PdfResponse)
def download_report_pdf(walk_id: UUID, runtime: CurrentRuntime, actor: CurrentActor) -> Response:
    # The session ends before the rendering, which takes seconds with many photos.
    with runtime.session_factory() as session:
        walk = load_project_record(session, actor, SiteWalk, walk_id)
        view = load_report_view(session, runtime.settings, walk)
    headers = {
        "Content-Disposition": f"attachment; filename*=utf-8''{quote(view.pdf_filename)}",
        "Cache-Control": "private, no-store",
    }
    return PdfResponse(export_report_pdf(view), headers=headers)

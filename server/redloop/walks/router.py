from uuid import UUID

from fastapi import APIRouter, Response

from redloop.access import load_project_record
from redloop.dependencies import CurrentActor, CurrentRuntime, DatabaseSession
from redloop.media.responses import build_download_headers
from redloop.models.walks import SiteWalk
from redloop.sync.idempotency import OperationReceipt
from redloop.sync.operations import CurrentOperation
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
def create_walk(project_id: UUID, walk: WalkInput, operation: CurrentOperation) -> OperationReceipt:
    return operation.commit_change(service.create_walk, project_id, walk)


@router.get("/walks/{walk_id}")
def get_walk(
    walk_id: UUID, runtime: CurrentRuntime, session: DatabaseSession, actor: CurrentActor
) -> WalkDetail:
    return reports.load_walk_detail(session, runtime.settings, actor, walk_id)


@router.delete("/walks/{walk_id}")
def delete_walk(walk_id: UUID, operation: CurrentOperation) -> OperationReceipt:
    return operation.commit_change(service.delete_walk, walk_id)


@router.post("/walks/{walk_id}/media")
def add_walk_media(
    walk_id: UUID, media: WalkMediaInput, operation: CurrentOperation
) -> OperationReceipt:
    return operation.commit_change(service.add_walk_media, walk_id, media)


@router.delete("/walks/{walk_id}/media/{media_id}")
def remove_walk_media(
    walk_id: UUID, media_id: UUID, operation: CurrentOperation
) -> OperationReceipt:
    return operation.commit_change(service.remove_walk_media, walk_id, media_id)


@router.post("/walks/{walk_id}/finish")
def finish_walk(
    walk_id: UUID, finish: WalkFinishInput, operation: CurrentOperation
) -> OperationReceipt:
    return operation.commit_change(service.finish_walk, walk_id, finish)


@router.post("/walks/{walk_id}/report")
def request_report_draft(walk_id: UUID, operation: CurrentOperation) -> OperationReceipt:
    return operation.commit_change(reports.request_report_draft, walk_id)


@router.put("/walks/{walk_id}/report")
def save_report(
    walk_id: UUID, edit: ReportSaveInput, operation: CurrentOperation
) -> OperationReceipt:
    return operation.commit_change(reports.save_report, walk_id, edit)


@router.post("/walks/{walk_id}/send")
def send_report(
    walk_id: UUID, send: ReportSendInput, operation: CurrentOperation
) -> OperationReceipt:
    """Queue the email. The walk's `status` and `sendStatus` give the result."""
    return operation.commit_change(
        sending.queue_report_email, operation.runtime, walk_id, send.report_version
    )


@router.get("/walks/{walk_id}/report.pdf", response_class=PdfResponse)
def download_report_pdf(walk_id: UUID, runtime: CurrentRuntime, actor: CurrentActor) -> Response:
    # The session ends before the rendering, which takes seconds with many photos.
    with runtime.session_factory() as session:
        walk = load_project_record(session, actor, SiteWalk, walk_id)
        view = load_report_view(session, runtime.settings, walk)
    return PdfResponse(export_report_pdf(view), headers=build_download_headers(view.pdf_filename))

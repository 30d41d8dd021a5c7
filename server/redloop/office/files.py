"""Images and PDFs, authorized by the session cookie. Those of the API keep their paths."""

from uuid import UUID

from fastapi import APIRouter, Response

from redloop.access import load_project_record
from redloop.auth import router as auth_routes
from redloop.dependencies import CurrentRuntime, DatabaseSession
from redloop.markers.snapshots import load_marker_snapshot
from redloop.media import router as media_routes
from redloop.media.storage import MediaVariant
from redloop.models.plans import SheetRevision
from redloop.office.page import OfficeActor
from redloop.plans import router as plan_routes
from redloop.plans.storage import get_thumbnail_path
from redloop.rfis import router as rfi_routes
from redloop.walks import router as walk_routes

router = APIRouter()


@router.get(auth_routes.COMPANY_LOGO_PATH)
def get_company_logo(session: DatabaseSession, actor: OfficeActor) -> Response:
    return auth_routes.get_company_logo(session, actor)


@router.get("/media/{media_id}/{variant}")
def download_media(
    media_id: UUID,
    variant: MediaVariant,
    runtime: CurrentRuntime,
    session: DatabaseSession,
    actor: OfficeActor,
) -> Response:
    return media_routes.download_media(media_id, variant, runtime, session, actor)


@router.get("/sheet-revisions/{revision_id}/overview")
def get_sheet_overview(
    revision_id: UUID, runtime: CurrentRuntime, session: DatabaseSession, actor: OfficeActor
) -> Response:
    return plan_routes.get_sheet_overview(revision_id, runtime, session, actor)


@router.get("/sheet-revisions/{revision_id}/thumbnail")
def get_sheet_thumbnail(
    revision_id: UUID, runtime: CurrentRuntime, session: DatabaseSession, actor: OfficeActor
) -> Response:
    revision = load_project_record(session, actor, SheetRevision, revision_id)
    return plan_routes.build_sheet_image_response(get_thumbnail_path(runtime.settings, revision))


@router.get("/markers/{marker_id}/snapshot")
def get_marker_snapshot(marker_id: UUID, runtime: CurrentRuntime, actor: OfficeActor) -> Response:
    return Response(load_marker_snapshot(runtime, actor, marker_id), media_type="image/png")


@router.get("/rfis/{rfi_id}/snapshot")
def get_rfi_snapshot(rfi_id: UUID, runtime: CurrentRuntime, actor: OfficeActor) -> Response:
    return rfi_routes.get_rfi_snapshot(rfi_id, runtime, actor)


@router.get("/walks/{walk_id}/report.pdf")
def download_report_pdf(walk_id: UUID, runtime: CurrentRuntime, actor: OfficeActor) -> Response:
    return walk_routes.download_report_pdf(walk_id, runtime, actor)

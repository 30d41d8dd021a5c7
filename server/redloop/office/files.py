"""The API's downloads under the same paths below /office, authorized by the session cookie."""

from uuid import UUID

from fastapi import APIRouter, Response

from redloop.auth import router as auth_routes
from redloop.dependencies import CurrentRuntime, DatabaseSession
from redloop.media import router as media_routes
from redloop.media.storage import MediaVariant
from redloop.office.page import OfficeActor
from redloop.plans import router as plan_routes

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

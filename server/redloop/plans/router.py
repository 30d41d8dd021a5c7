from pathlib import Path
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from redloop.access import load_project_record
from redloop.dependencies import CurrentActor, CurrentRuntime, DatabaseSession
from redloop.errors import ErrorCode, ServiceError
from redloop.media.responses import build_file_response
from redloop.models.plans import SheetRevision
from redloop.plans.storage import SHEET_MEDIA_TYPE, TILE_SIZE, get_overview_path, get_tile_path

router = APIRouter(tags=["plans"])


@router.get("/sheet-revisions/{revision_id}/overview", response_class=FileResponse)
def get_sheet_overview(
    revision_id: UUID, runtime: CurrentRuntime, session: DatabaseSession, actor: CurrentActor
) -> FileResponse:
    """The whole sheet as a WebP image of at most 2,048 pixels a side."""
    revision = load_project_record(session, actor, SheetRevision, revision_id)
    return build_sheet_image_response(get_overview_path(runtime.settings, revision))


@router.get("/sheet-revisions/{revision_id}/tiles/{column}/{row}", response_class=FileResponse)
def get_sheet_tile(
    revision_id: UUID,
    column: int,
    row: int,
    runtime: CurrentRuntime,
    session: DatabaseSession,
    actor: CurrentActor,
) -> FileResponse:
    """A WebP tile, indexed from 0 at the top left. The last column and row end with the sheet."""
    revision = load_project_record(session, actor, SheetRevision, revision_id)
    if not (0 <= column * TILE_SIZE < revision.width and 0 <= row * TILE_SIZE < revision.height):
        detail = f"column={column}, row={row} is outside revision_id={revision_id}"
        raise ServiceError(ErrorCode.NOT_FOUND, detail)
    return build_sheet_image_response(get_tile_path(runtime.settings, revision, column, row))


def build_sheet_image_response(path: Path) -> FileResponse:
    return build_file_response(path, SHEET_MEDIA_TYPE)

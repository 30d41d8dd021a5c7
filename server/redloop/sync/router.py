from uuid import UUID

from fastapi import APIRouter, Response

from redloop.dependencies import CurrentActor, DatabaseSession
from redloop.sync import service
from redloop.sync.schemas import ProjectChanges

router = APIRouter(tags=["projects"])


@router.get("/projects/{project_id}/changes", response_model=ProjectChanges)
def get_project_changes(
    project_id: UUID, session: DatabaseSession, actor: CurrentActor, cursor: str = ""
) -> Response:
    """Return the rows changed after `cursor`, or all rows if `cursor` is empty or unknown."""
    changes_json = service.read_changes_json(session, actor, project_id, cursor)
    return Response(changes_json, media_type="application/json")

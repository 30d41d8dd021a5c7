from fastapi import APIRouter

from redloop.dependencies import CurrentActor, DatabaseSession
from redloop.projects import service
from redloop.projects.schemas import ProjectSummary

router = APIRouter(tags=["projects"])


@router.get("/projects")
def list_projects(session: DatabaseSession, actor: CurrentActor) -> list[ProjectSummary]:
    return service.list_project_summaries(session, actor)

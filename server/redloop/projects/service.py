from functools import cache
from typing import TypeVar

from sqlalchemy import Boolean, ColumnElement, Executable, Select, bindparam, func, select
from sqlalchemy.orm import Session

from redloop.access import IS_ASSIGNED, Actor
from redloop.models.accounts import UserRole
from redloop.models.base import JsonObject, ProjectEntity
from redloop.models.markers import Marker, Phase
from redloop.models.project_tasks import ProjectTask
from redloop.models.projects import Project
from redloop.models.rfis import Rfi, RfiStatus
from redloop.projects.schemas import ProjectSummary
from redloop.sync.cursor import format_cursor, read_epoch

ValueT = TypeVar("ValueT")

VISIBLE_PROJECTS_QUERY = (
    select(Project)
    .where(Project.company_id == bindparam("company_id"))
    .where(bindparam("is_admin", type_=Boolean) | IS_ASSIGNED)
    .order_by(func.lower(Project.name))
)


def list_projects(session: Session, actor: Actor) -> list[Project]:
    return list(session.scalars(VISIBLE_PROJECTS_QUERY, _build_actor_parameters(actor)))


def list_project_summaries(session: Session, actor: Actor) -> list[ProjectSummary]:
    epoch = read_epoch(session)
    rows = session.execute(_build_summaries_query(), _build_actor_parameters(actor))
    return [
        ProjectSummary(**row._asdict(), cursor=format_cursor(epoch, row.version)) for row in rows
    ]


def _build_actor_parameters(actor: Actor) -> dict[str, object]:
    is_admin = actor.role is UserRole.ADMIN
    return {"company_id": actor.company_id, "user_id": actor.id, "is_admin": is_admin}


@cache
def _build_summaries_query() -> Executable:
    return VISIBLE_PROJECTS_QUERY.with_only_columns(
        Project.id,
        Project.name,
        Project.site_city,
        Project.version,
        _select_aggregate(Rfi, _count_rows(Rfi.status == RfiStatus.OPEN)).label("open_rfi_count"),
        _select_aggregate(ProjectTask, _count_rows(~ProjectTask.done)).label("open_task_count"),
        _select_aggregate(Marker, _count_markers_by_phase()).label("phase_counts"),
    )


def _select_aggregate(
    model: type[ProjectEntity], aggregate: ColumnElement[ValueT]
) -> Select[ValueT]:
    return select(aggregate).where(model.project_id == Project.id, ~model.is_deleted)


def _count_rows(condition: ColumnElement[bool]) -> ColumnElement[int]:
    return func.count().filter(condition)


def _count_markers_by_phase() -> ColumnElement[JsonObject]:
    """Build an aggregate whose value has the fields of PhaseCounts."""
    keys_and_counts = ["not_started", _count_rows(Marker.phase.is_(None))]
    for phase in Phase:
        keys_and_counts += [phase.value, _count_rows(Marker.phase == phase)]
    return func.json_build_object(*keys_and_counts)

from collections import Counter, defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from redloop.access import Actor
from redloop.models.accounts import UserRole
from redloop.models.base import ProjectEntity
from redloop.models.markers import Marker, Phase
from redloop.models.project_tasks import ProjectTask
from redloop.models.projects import Project, ProjectAssignment
from redloop.models.rfis import Rfi, RfiStatus
from redloop.projects.schemas import PhaseCounts, ProjectSummary
from redloop.sync.cursor import format_cursor, read_epoch


def list_projects(session: Session, actor: Actor) -> list[Project]:
    statement = select(Project).where(Project.company_id == actor.company_id)
    if actor.role is not UserRole.ADMIN:
        statement = statement.join(ProjectAssignment).where(ProjectAssignment.user_id == actor.id)
    return list(session.scalars(statement.order_by(func.lower(Project.name))))


def list_project_summaries(session: Session, actor: Actor) -> list[ProjectSummary]:
    projects = list_projects(session, actor)
    project_ids = [project.id for project in projects]
    rfi_counts = _count_rows(session, project_ids, Rfi, Rfi.status == RfiStatus.OPEN)
    task_counts = _count_rows(session, project_ids, ProjectTask, ~ProjectTask.done)
    marker_counts = _count_markers_by_phase(session, project_ids)
    epoch = read_epoch(session)
    return [
        ProjectSummary(
            id=project.id,
            name=project.name,
            site_city=project.site_city,
            open_rfi_count=rfi_counts.get(project.id, 0),
            open_task_count=task_counts.get(project.id, 0),
            phase_counts=build_phase_counts(marker_counts[project.id]),
            cursor=format_cursor(epoch, project.version),
        )
        for project in projects
    ]


def build_phase_counts(marker_counts: Counter[Phase | None]) -> PhaseCounts:
    return PhaseCounts(
        not_started=marker_counts[None],
        box_set=marker_counts[Phase.BOX_SET],
        wire_run=marker_counts[Phase.WIRE_RUN],
        trimmed=marker_counts[Phase.TRIMMED],
        done=marker_counts[Phase.DONE],
    )


def _count_rows(
    session: Session,
    project_ids: list[UUID],
    model: type[ProjectEntity],
    condition: ColumnElement[bool],
) -> dict[UUID, int]:
    rows = session.execute(
        select(model.project_id, func.count())
        .where(model.project_id.in_(project_ids), ~model.is_deleted, condition)
        .group_by(model.project_id)
    )
    return dict(rows.all())


def _count_markers_by_phase(
    session: Session, project_ids: list[UUID]
) -> defaultdict[UUID, Counter[Phase | None]]:
    rows = session.execute(
        select(Marker.project_id, Marker.phase, func.count())
        .where(Marker.project_id.in_(project_ids), ~Marker.is_deleted)
        .group_by(Marker.project_id, Marker.phase)
    )
    marker_counts: defaultdict[UUID, Counter[Phase | None]] = defaultdict(Counter)
    for project_id, phase, marker_count in rows:
        marker_counts[project_id][phase] = marker_count
    return marker_counts

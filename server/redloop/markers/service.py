from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from redloop.access import (
    SUPERVISOR_ROLES,
    Actor,
    load_project_for_write,
    load_record_for_write,
    load_referenced_record,
    require_role,
    require_unused_id,
)
from redloop.errors import ErrorCode, ServiceError
from redloop.markers.schemas import MarkerInput, MarkerPositionInput
from redloop.models.markers import Marker
from redloop.models.plans import PlanSheet


def add_marker(session: Session, actor: Actor, project_id: UUID, marker: MarkerInput) -> None:
    load_project_for_write(session, actor, project_id)
    require_role(actor, SUPERVISOR_ROLES)
    require_unused_id(session, Marker, marker.id)
    load_referenced_record(session, project_id, PlanSheet, marker.sheet_id)
    _require_unused_label(session, project_id, marker.label)
    session.add(Marker(project_id=project_id, **dict(marker)))


def set_marker_position(
    session: Session, actor: Actor, marker_id: UUID, position: MarkerPositionInput
) -> None:
    marker = load_record_for_write(session, actor, Marker, marker_id)
    require_role(actor, SUPERVISOR_ROLES)
    load_referenced_record(session, marker.project_id, PlanSheet, position.sheet_id)
    marker.sheet_id = position.sheet_id
    marker.x = position.x
    marker.y = position.y
    marker.is_position_imported = False


def _require_unused_label(session: Session, project_id: UUID, label: str) -> None:
    existing_id = session.scalar(
        select(Marker.id).where(
            Marker.project_id == project_id,
            func.lower(Marker.label) == func.lower(label),
            ~Marker.is_deleted,
        )
    )
    if existing_id is not None:
        detail = f"label={label!r} is used by marker_id={existing_id}"
        raise ServiceError(ErrorCode.LABEL_CONFLICT, detail)

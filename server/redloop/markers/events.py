"""Phase changes and notes, and the rule that resolves conflicts between phones."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, insert, select
from sqlalchemy.orm import Session

from redloop.access import (
    Actor,
    load_project,
    load_referenced_record,
    require_project_media,
    require_role,
)
from redloop.errors import ErrorCode, ServiceError
from redloop.markers.schemas import MarkerEventInput, MarkerEventResult
from redloop.models.accounts import UserRole
from redloop.models.markers import Marker, MarkerEvent, Phase
from redloop.versioning import begin_project_write

PHASE_ORDER: list[Phase | None] = [None, *Phase]

MARKERS_QUERY = select(Marker).where(Marker.id.in_(bindparam("ids")))
USED_EVENT_ID_QUERY = select(MarkerEvent.id).where(MarkerEvent.id.in_(bindparam("ids")))
EVENT_RESULTS_QUERY = (
    USED_EVENT_ID_QUERY.add_columns(MarkerEvent.is_superseded)
    .where(MarkerEvent.user_id == bindparam("user_id"))
    .order_by(MarkerEvent.sequence)
)


def record_marker_events(
    session: Session, actor: Actor, project_id: UUID, events: Sequence[MarkerEventInput]
) -> None:
    """Store `events` in order, each as applied or superseded. One invalid event refuses all."""
    load_project(session, actor, project_id)
    for event in events:
        _validate_event(actor, event)
    photo_keys = {key for event in events for key in event.photo_keys}
    require_project_media(session, project_id, photo_keys)

    version = begin_project_write(session, project_id)
    _require_unused_event_ids(session, [event.id for event in events])
    markers_by_id = _load_markers(session, project_id, {event.marker_id for event in events})
    rows = []
    for event in events:
        is_applied = _apply_event(markers_by_id[event.marker_id], event)
        rows.append(
            event.model_dump(by_alias=False, exclude={"last_rollback_event_id"})
            | {
                "project_id": project_id,
                "version": version,
                "user_id": actor.id,
                "is_superseded": not is_applied,
            }
        )
    # Without render_nulls, rows with and without a null phase go in separate statements.
    session.execute(insert(MarkerEvent).execution_options(render_nulls=True), rows)


def list_event_results(
    session: Session, actor: Actor, event_ids: Sequence[UUID]
) -> list[MarkerEventResult]:
    rows = session.execute(EVENT_RESULTS_QUERY, {"ids": event_ids, "user_id": actor.id})
    return [MarkerEventResult.model_validate(row) for row in rows]


def _apply_event(marker: Marker, event: MarkerEventInput) -> bool:
    """Return False, leaving `marker` unchanged, if `event` is based on an outdated state."""
    step = _calculate_phase_step(event)
    if step == 0:
        return True
    if event.from_phase != marker.phase:
        return False
    if event.last_rollback_event_id != marker.last_rollback_event_id:
        return False
    marker.phase = event.to_phase
    if step < 0:
        marker.last_rollback_event_id = event.id
    return True


def _calculate_phase_step(event: MarkerEventInput) -> int:
    return PHASE_ORDER.index(event.to_phase) - PHASE_ORDER.index(event.from_phase)


def _validate_event(actor: Actor, event: MarkerEventInput) -> None:
    step = _calculate_phase_step(event)
    if abs(step) > 1:
        detail = f"from_phase={event.from_phase} and to_phase={event.to_phase} are not adjacent"
        raise ServiceError(ErrorCode.PHASE_TRANSITION_INVALID, detail)
    if step < 0:
        require_role(actor, [UserRole.LEAD])
        if not event.note:
            detail = f"rollback event_id={event.id} has no reason in note"
            raise ServiceError(ErrorCode.VALIDATION_FAILED, detail)
    if step == 0 and not event.note and not event.photo_keys:
        detail = f"event_id={event.id} has no phase change, note or photo_keys"
        raise ServiceError(ErrorCode.VALIDATION_FAILED, detail)


def _require_unused_event_ids(session: Session, event_ids: Sequence[UUID]) -> None:
    if len(set(event_ids)) < len(event_ids):
        raise ServiceError(ErrorCode.ID_CONFLICT, "events contains a duplicate id")
    if used_id := session.scalar(USED_EVENT_ID_QUERY, {"ids": event_ids}):
        raise ServiceError(ErrorCode.ID_CONFLICT, f"MarkerEvent id={used_id} already exists")


def _load_markers(session: Session, project_id: UUID, marker_ids: set[UUID]) -> dict[UUID, Marker]:
    markers = session.scalars(MARKERS_QUERY, {"ids": list(marker_ids)}).all()
    # The markers are now in the identity map, so these checks run no queries.
    for marker_id in marker_ids:
        load_referenced_record(session, project_id, Marker, marker_id)
    return {marker.id: marker for marker in markers}

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from redloop.access import (
    SUPERVISOR_ROLES,
    Actor,
    load_project_for_write,
    load_record_for_delete,
    load_record_for_write,
    load_referenced_record_or_tombstone,
    require_author_or_supervisor,
    require_project_media,
    require_role,
    require_unused_id,
)
from redloop.models.markers import Marker
from redloop.models.plans import PlanSheet, SheetRevision
from redloop.models.rfis import Rfi, RfiResponse, RfiStatus
from redloop.rfis.schemas import RfiInput, RfiPosition, RfiResponseInput


def create_rfi(session: Session, actor: Actor, project_id: UUID, content: RfiInput) -> None:
    """A marker or sheet that was deleted while the phone was offline does not refuse the RFI."""
    load_project_for_write(session, actor, project_id)
    require_unused_id(session, Rfi, content.id)
    if content.marker_id:
        load_referenced_record_or_tombstone(session, project_id, Marker, content.marker_id)
    last_number = session.scalar(select(func.max(Rfi.number)).where(Rfi.project_id == project_id))
    rfi = Rfi(
        id=content.id,
        project_id=project_id,
        number=(last_number or 0) + 1,
        subject=content.subject,
        question=content.question,
        marker_id=content.marker_id,
        author_id=actor.id,
        raised_at=content.raised_at,
    )
    if content.position:
        _set_position(session, rfi, content.position)
    session.add(rfi)


def set_rfi_status(session: Session, actor: Actor, rfi_id: UUID, status: RfiStatus) -> None:
    rfi = load_record_for_write(session, actor, Rfi, rfi_id)
    require_role(actor, SUPERVISOR_ROLES)
    rfi.status = status


def list_responses(session: Session, rfi: Rfi) -> Sequence[RfiResponse]:
    responses = select(RfiResponse).where(RfiResponse.rfi_id == rfi.id, ~RfiResponse.is_deleted)
    return session.scalars(responses.order_by(RfiResponse.sequence)).all()


def add_rfi_response(
    session: Session, actor: Actor, rfi_id: UUID, response: RfiResponseInput
) -> None:
    """A closed RFI accepts responses, since one may have been queued before it closed."""
    rfi = load_record_for_write(session, actor, Rfi, rfi_id)
    require_unused_id(session, RfiResponse, response.id)
    require_project_media(session, rfi.project_id, response.photo_keys)
    session.add(
        RfiResponse(project_id=rfi.project_id, rfi_id=rfi.id, user_id=actor.id, **dict(response))
    )


def delete_rfi_response(session: Session, actor: Actor, response_id: UUID) -> None:
    response = load_record_for_delete(session, actor, RfiResponse, response_id)
    require_author_or_supervisor(actor, response.user_id)
    response.is_deleted = True


def _set_position(session: Session, rfi: Rfi, position: RfiPosition) -> None:
    sheet = load_referenced_record_or_tombstone(
        session, rfi.project_id, PlanSheet, position.sheet_id
    )
    revision = load_referenced_record_or_tombstone(
        session, rfi.project_id, SheetRevision, position.sheet_revision_id
    )
    rfi.x = position.x
    rfi.y = position.y
    rfi.sheet_id = sheet.id
    rfi.sheet_number = sheet.sheet_number
    rfi.sheet_tile_size = sheet.tile_size
    rfi.sheet_revision_id = revision.id
    rfi.sheet_width = revision.width
    rfi.sheet_height = revision.height
    rfi.snapshot_url = f"/rfis/{rfi.id}/snapshot"

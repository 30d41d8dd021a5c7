import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from redloop.access import MANAGER_ROLES, Actor, load_record_for_write, require_role
from redloop.errors import ErrorCode, ServiceError
from redloop.models.markers import Marker
from redloop.models.plans import PlanSheet, SheetRevision
from redloop.models.rfis import Rfi
from redloop.natural_order import build_natural_sort_key
from redloop.plans.schemas import SheetDetails
from redloop.plans.storage import TILE_SIZE


def normalize_sheet_number(sheet_number: str) -> str:
    """Return the form in which "FA-101" and "fa 101" are equal; "FA1.01" stays distinct."""
    return re.sub(r"(?<=[a-z])[\s_–-]+|[\s_–-]+(?=[a-z])", "", sheet_number.casefold())


def list_sheets(session: Session, project_id: UUID) -> list[PlanSheet]:
    """Return the sheets of an authorized project in natural order: FA-2 before FA-10."""
    sheets = session.scalars(
        select(PlanSheet).where(PlanSheet.project_id == project_id, ~PlanSheet.is_deleted)
    )
    return sorted(
        sheets, key=lambda sheet: build_natural_sort_key(normalize_sheet_number(sheet.sheet_number))
    )


def map_sheets_by_number(session: Session, project_id: UUID) -> dict[str, PlanSheet]:
    sheets = list_sheets(session, project_id)
    return {normalize_sheet_number(sheet.sheet_number): sheet for sheet in sheets}


def count_markers_by_sheet(session: Session, project_id: UUID) -> dict[UUID | None, int]:
    rows = session.execute(
        select(Marker.sheet_id, func.count())
        .where(Marker.project_id == project_id, ~Marker.is_deleted)
        .group_by(Marker.sheet_id)
    )
    return dict(rows.all())


def publish_revisions(
    session: Session, project_id: UUID, revisions: Sequence[tuple[SheetRevision, SheetDetails]]
) -> list[PlanSheet]:
    """Make each revision current on the sheet of its number, adding the sheets that are missing.

    An existing sheet keeps its id, and with it its markers. The project must be locked.
    """
    session.add_all(revision for revision, _details in revisions)
    session.flush()
    sheets_by_number = map_sheets_by_number(session, project_id)
    published_sheets = []
    for revision, details in revisions:
        sheet = sheets_by_number.setdefault(
            normalize_sheet_number(details.sheet_number), PlanSheet(project_id=project_id)
        )
        _set_details(sheet, details)
        sheet.revision_id = revision.id
        sheet.width = revision.width
        sheet.height = revision.height
        sheet.tile_size = TILE_SIZE
        published_sheets.append(sheet)
    session.add_all(published_sheets)
    session.flush()
    return published_sheets


def update_sheet(session: Session, actor: Actor, sheet_id: UUID, details: SheetDetails) -> None:
    require_role(actor, MANAGER_ROLES)
    sheet = load_record_for_write(session, actor, PlanSheet, sheet_id)
    sheets_by_number = map_sheets_by_number(session, sheet.project_id)
    if sheets_by_number.get(normalize_sheet_number(details.sheet_number), sheet) is not sheet:
        detail = f"sheet_number={details.sheet_number!r} is used by another sheet"
        raise ServiceError(ErrorCode.LABEL_CONFLICT, detail)
    _set_details(sheet, details)


def delete_sheet(session: Session, actor: Actor, sheet_id: UUID) -> None:
    require_role(actor, MANAGER_ROLES)
    sheet = load_record_for_write(session, actor, PlanSheet, sheet_id)
    for model in (Marker, Rfi):
        references = select(model.id).filter_by(project_id=sheet.project_id, sheet_id=sheet_id)
        if record_id := session.scalar(references.limit(1)):
            detail = f"{model.__name__} id={record_id} refers to sheet_id={sheet_id}"
            raise ServiceError(ErrorCode.STATUS_CONFLICT, detail)
    sheet.is_deleted = True


def _set_details(sheet: PlanSheet, details: SheetDetails) -> None:
    sheet.sheet_number = details.sheet_number
    sheet.title = details.title
    sheet.kind = details.kind

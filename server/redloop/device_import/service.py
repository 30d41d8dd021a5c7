import json
from uuid import UUID, uuid4

from sqlalchemy import JSON, cast, column, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from redloop.access import MANAGER_ROLES, Actor, load_project, load_referenced_record, require_role
from redloop.device_import.device_list import read_device_list
from redloop.device_import.labels import build_label_key
from redloop.device_import.placement import PlanPosition
from redloop.device_import.review import MarkerValues, build_review_rows
from redloop.device_import.schemas import DEVICES_ADAPTER
from redloop.errors import ErrorCode, ServiceError
from redloop.jobs.service import enqueue_job
from redloop.models.device_imports import DeviceImport, DeviceImportStatus
from redloop.models.markers import Marker
from redloop.versioning import begin_project_write, lock_record

LOCATE_JOB_KIND = "locate_devices"


def start_device_import(
    session: Session, actor: Actor, project_id: UUID, file_name: str, content: bytes
) -> UUID:
    load_project(session, actor, project_id)
    require_role(actor, MANAGER_ROLES)
    device_import = DeviceImport(
        id=uuid4(),
        project_id=project_id,
        file_name=file_name,
        devices=DEVICES_ADAPTER.dump_python(read_device_list(content), mode="json"),
    )
    begin_project_write(session, project_id)
    session.add(device_import)
    enqueue_job(session, LOCATE_JOB_KIND, device_import.id)
    return device_import.id


def load_device_import(
    session: Session, actor: Actor, project_id: UUID, import_id: UUID
) -> DeviceImport:
    load_project(session, actor, project_id)
    require_role(actor, MANAGER_ROLES)
    return load_referenced_record(session, project_id, DeviceImport, import_id)


def save_device_import(session: Session, actor: Actor, project_id: UUID, import_id: UUID) -> None:
    """Add and update markers by label. Saving a second time changes nothing."""
    load_device_import(session, actor, project_id, import_id)
    device_import = lock_record(session, DeviceImport, import_id)
    if device_import.status is DeviceImportStatus.SAVED:
        return
    if device_import.status is not DeviceImportStatus.READY:
        detail = f"import_id={import_id} has status={device_import.status}"
        raise ServiceError(ErrorCode.STATUS_CONFLICT, detail)
    rows = build_review_rows(session, device_import)
    _upsert_markers(session, project_id, [row.updated for row in rows if row.updated != row.stored])
    device_import.status = DeviceImportStatus.SAVED


def _upsert_markers(session: Session, project_id: UUID, markers: list[MarkerValues]) -> None:
    version = begin_project_write(session, project_id)
    names = MarkerValues._fields
    # One JSON parameter: binding each value separately holds the project's lock for seconds.
    document = json.dumps([marker._asdict() for marker in markers], default=str)
    records = (
        func.json_to_recordset(cast(literal(document), JSON))
        .table_valued(*(column(name, getattr(Marker, name).type) for name in names))
        .render_derived(with_types=True)
    )
    statement = insert(Marker).from_select(
        [*names, "project_id", "version"], select(records, literal(project_id), literal(version))
    )
    updates = {name: statement.excluded[name] for name in (*names, "version")}
    session.execute(statement.on_conflict_do_update(index_elements=[Marker.id], set_=updates))


def list_candidate_positions(session: Session, marker: Marker) -> list[tuple[UUID, PlanPosition]]:
    """Return each sheet id and position at which the latest import found an ambiguous label."""
    device_import = session.scalar(
        select(DeviceImport)
        .filter_by(project_id=marker.project_id, status=DeviceImportStatus.SAVED)
        .order_by(DeviceImport.version.desc())
        .limit(1)
    )
    if device_import is None:
        return []
    key = build_label_key(marker.label)
    positions = [
        PlanPosition(**candidate)
        for device, placement in zip(device_import.devices, device_import.placements, strict=True)
        for candidate in placement["candidates"]
        if build_label_key(device["label"]) == key
    ]
    return [(device_import.sheet_ids[position.plan_index], position) for position in positions]

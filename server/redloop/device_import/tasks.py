from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from redloop.device_import.placement import FloorPlanPage, locate_devices
from redloop.device_import.schemas import DEVICES_ADAPTER, PLACEMENTS_ADAPTER
from redloop.device_import.service import LOCATE_JOB_KIND
from redloop.jobs.service import JobClaim, JobHandler, complete_job
from redloop.models.device_imports import DeviceImport, DeviceImportStatus
from redloop.models.plans import PlanSheet, SheetKind, SheetRevision
from redloop.plans.storage import get_source_path
from redloop.runtime import Runtime
from redloop.settings import Settings
from redloop.versioning import lock_record


def locate_imported_devices(runtime: Runtime, claim: JobClaim) -> None:
    with runtime.session_factory() as session:
        device_import = session.get_one(DeviceImport, claim.subject_id)
        devices = DEVICES_ADAPTER.validate_python(device_import.devices)
        floor_plans = _map_floor_plans(session, runtime.settings, device_import.project_id)
    placements = locate_devices(devices, list(floor_plans.values()))
    with complete_job(runtime, claim) as session:
        device_import = lock_record(session, DeviceImport, claim.subject_id)
        device_import.placements = PLACEMENTS_ADAPTER.dump_python(placements, mode="json")
        device_import.sheet_ids = list(floor_plans)
        device_import.status = DeviceImportStatus.READY


def record_import_failure(session: Session, import_id: UUID, _error: Exception) -> None:
    lock_record(session, DeviceImport, import_id).status = DeviceImportStatus.FAILED


def _map_floor_plans(
    session: Session, settings: Settings, project_id: UUID
) -> dict[UUID, FloorPlanPage]:
    rows = session.execute(
        select(PlanSheet, SheetRevision.source_id, SheetRevision.page_index)
        .join(SheetRevision, SheetRevision.id == PlanSheet.revision_id)
        .where(
            PlanSheet.project_id == project_id,
            PlanSheet.kind == SheetKind.FLOOR_PLAN,
            ~PlanSheet.is_deleted,
        )
        .order_by(SheetRevision.source_id, SheetRevision.page_index)
    )
    return {
        sheet.id: FloorPlanPage(get_source_path(settings, source_id), index, sheet.sheet_number)
        for sheet, source_id, index in rows
    }


JOB_HANDLERS = {LOCATE_JOB_KIND: JobHandler(locate_imported_devices, record_import_failure)}

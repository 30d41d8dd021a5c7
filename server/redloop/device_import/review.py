"""Works out what saving an import does. The review page shows it, and saving stores it."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import StrEnum, auto
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from redloop.device_import.device_list import ListedDevice
from redloop.device_import.labels import build_label_key
from redloop.device_import.placement import DevicePlacement, PlacementOutcome, PlanPosition
from redloop.device_import.schemas import DEVICES_ADAPTER, PLACEMENTS_ADAPTER
from redloop.models.device_imports import DeviceImport
from redloop.models.markers import Marker
from redloop.models.plans import PlanSheet, SheetRevision
from redloop.plans.service import map_sheets_by_number, normalize_sheet_number


class MarkerValues(NamedTuple):
    """The columns of a marker that an import writes. Progress is not among them."""

    id: UUID
    label: str
    device_type: str = ""
    location: str = ""
    circuit: str = ""
    sheet_id: UUID | None = None
    x: float | None = None
    y: float | None = None
    is_position_imported: bool = False

    @property
    def has_manual_position(self) -> bool:
        return self.x is not None and not self.is_position_imported


class ReviewGroup(StrEnum):
    PLACED = auto()
    AMBIGUOUS = auto()
    NOT_FOUND = auto()


@dataclass(frozen=True)
class ReviewRow:
    device: ListedDevice
    placement: DevicePlacement
    # None for a device that the project does not have yet.
    stored: MarkerValues | None
    updated: MarkerValues

    @property
    def group(self) -> ReviewGroup:
        if self.updated.x is not None:
            return ReviewGroup.PLACED
        is_missing = self.placement.outcome is PlacementOutcome.NOT_FOUND
        return ReviewGroup.NOT_FOUND if is_missing else ReviewGroup.AMBIGUOUS


def build_review_rows(session: Session, device_import: DeviceImport) -> list[ReviewRow]:
    devices = DEVICES_ADAPTER.validate_python(device_import.devices)
    stored_markers = _match_stored_markers(session, device_import.project_id, devices)
    sheets_by_number = map_sheets_by_number(session, device_import.project_id)
    placements = _list_placements(device_import, {sheet.id for sheet in sheets_by_number.values()})

    rows = []
    for device, placement, stored in zip(devices, placements, stored_markers, strict=True):
        updated = _merge_details(stored or MarkerValues(uuid4(), device.label), device)
        listed_sheet = sheets_by_number.get(normalize_sheet_number(device.sheet_number))
        if placement.position and not updated.has_manual_position:
            updated = updated._replace(
                sheet_id=device_import.sheet_ids[placement.position.plan_index],
                x=placement.position.x,
                y=placement.position.y,
                is_position_imported=True,
            )
        elif listed_sheet and updated.x is None:
            updated = updated._replace(sheet_id=listed_sheet.id)
        rows.append(ReviewRow(device, placement, stored, updated))
    return rows


def list_scanned_sheet_numbers(session: Session, device_import: DeviceImport) -> Sequence[str]:
    return session.scalars(
        select(PlanSheet.sheet_number)
        .join(SheetRevision, SheetRevision.id == PlanSheet.revision_id)
        .where(PlanSheet.id.in_(device_import.sheet_ids), SheetRevision.text == "")
        .order_by(PlanSheet.sheet_number)
    ).all()


def _list_placements(device_import: DeviceImport, sheet_ids: set[UUID]) -> list[DevicePlacement]:
    """Omit the positions on a sheet that was removed after the search."""

    def is_on_current_sheet(position: PlanPosition) -> bool:
        return device_import.sheet_ids[position.plan_index] in sheet_ids

    placements = []
    for placement in PLACEMENTS_ADAPTER.validate_python(device_import.placements):
        candidates = list(filter(is_on_current_sheet, placement.candidates))
        if candidates or (placement.position and is_on_current_sheet(placement.position)):
            placements.append(replace(placement, candidates=candidates))
        else:
            placements.append(DevicePlacement(PlacementOutcome.NOT_FOUND))
    return placements


def _merge_details(stored: MarkerValues, device: ListedDevice) -> MarkerValues:
    """A missing column or an empty cell keeps the stored value."""
    return stored._replace(
        device_type=device.device_type or stored.device_type,
        location=device.location or stored.location,
        circuit=device.circuit or stored.circuit,
    )


def _match_stored_markers(
    session: Session, project_id: UUID, devices: list[ListedDevice]
) -> list[MarkerValues | None]:
    columns = [getattr(Marker, name) for name in MarkerValues._fields]
    statement = select(*columns).where(Marker.project_id == project_id, ~Marker.is_deleted)
    markers = [MarkerValues(*row) for row in session.execute(statement)]
    # Markers added on a phone may share a key, so the exact label comes first.
    markers_by_label = {marker.label.lower(): marker for marker in markers}
    markers_by_key = {build_label_key(marker.label): marker for marker in markers}
    return [
        markers_by_label.get(device.label.lower())
        or markers_by_key.get(build_label_key(device.label))
        for device in devices
    ]

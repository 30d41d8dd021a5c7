"""Writes a project's device list, with who reached each phase and when, as XLSX."""

import io
import re
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session
from xlsxwriter import Workbook

from redloop.device_import.spreadsheet import FORMULA_PREFIXES
from redloop.models.markers import Marker, MarkerEvent, Phase
from redloop.natural_order import build_natural_sort_key
from redloop.plans.service import list_sheets

PHASES = list(Phase)
PHASE_NAMES = {phase: phase.replace("_", " ").capitalize() for phase in Phase}
HEADERS = [
    *("Label", "Device type", "Sheet", "Location", "Circuit", "Phase"),
    *(f"{name} {suffix}" for name in PHASE_NAMES.values() for suffix in ("by", "on")),
]
COLUMN_WIDTH = 20
NON_XML_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")

CellValue = str | datetime | None
Advances = dict[tuple[UUID, Phase | None], tuple[str, datetime]]


def export_device_list(session: Session, project_id: UUID, time_zone: ZoneInfo) -> bytes:
    """`project_id` must be authorized. The importer accepts the result."""
    sheet_numbers = {sheet.id: sheet.sheet_number for sheet in list_sheets(session, project_id)}
    advances = _map_latest_advances(session, project_id, time_zone)
    markers = session.scalars(select(Marker).filter_by(project_id=project_id, is_deleted=False))
    rows = [
        [
            marker.label,
            marker.device_type,
            sheet_numbers.get(marker.sheet_id) if marker.sheet_id else None,
            marker.location,
            marker.circuit,
            *_list_progress_values(marker, advances),
        ]
        for marker in sorted(markers, key=lambda marker: build_natural_sort_key(marker.label))
    ]
    return _build_workbook(rows)


def _map_latest_advances(session: Session, project_id: UUID, time_zone: ZoneInfo) -> Advances:
    events = session.execute(
        select(MarkerEvent.marker_id, MarkerEvent.to_phase, MarkerEvent.user_name, MarkerEvent.at)
        .filter_by(project_id=project_id, is_superseded=False)
        .where(MarkerEvent.from_phase.is_(None) | (MarkerEvent.from_phase < MarkerEvent.to_phase))
        .order_by(MarkerEvent.sequence)
    )
    # A spreadsheet's dates have no time zone.
    return {
        (marker_id, phase): (user_name, at.astimezone(time_zone).replace(tzinfo=None))
        for marker_id, phase, user_name, at in events
    }


def _list_progress_values(marker: Marker, advances: Advances) -> list[CellValue]:
    """A phase that a lead stepped back from is left empty."""
    if marker.phase is None:
        return ["Not started"]
    values: list[CellValue] = [PHASE_NAMES[marker.phase]]
    for phase in PHASES[: PHASES.index(marker.phase) + 1]:
        values.extend(advances.get((marker.id, phase), (None, None)))
    return values


def _build_workbook(rows: list[list[CellValue]]) -> bytes:
    """openpyxl, which reads the imports, takes three times as long to write."""
    output = io.BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        date_format = workbook.add_format({"num_format": "yyyy-mm-dd h:mm AM/PM"})
        # Keeps text that resembles a formula as text after someone edits the cell in Excel.
        quoted_format = workbook.add_format({"quote_prefix": True})
        worksheet = workbook.add_worksheet("Devices")
        worksheet.freeze_panes(1, 1)
        worksheet.autofilter(0, 0, len(rows), len(HEADERS) - 1)
        worksheet.set_column(0, len(HEADERS) - 1, COLUMN_WIDTH)
        worksheet.write_row(0, 0, HEADERS, workbook.add_format({"bold": True}))
        for row_index, row in enumerate(rows, start=1):
            for column_index, value in enumerate(row):
                if isinstance(value, datetime):
                    worksheet.write_datetime(row_index, column_index, value, date_format)
                elif value:
                    text = NON_XML_CHARACTERS.sub("", value)
                    text_format = quoted_format if text.startswith(FORMULA_PREFIXES) else None
                    worksheet.write_string(row_index, column_index, text, text_format)
    return output.getvalue()

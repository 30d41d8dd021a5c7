"""Install progress of an authorized project, by phase and by sheet."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from redloop.models.markers import Marker, Phase
from redloop.models.plans import PlanSheet, SheetKind
from redloop.plans.service import list_sheets
from redloop.projects.schemas import PhaseCounts


@dataclass(frozen=True)
class ProjectProgress:
    phase_counts: PhaseCounts
    # The floor plans, and any other sheet that has markers, in sheet order.
    counts_by_sheet: dict[PlanSheet, PhaseCounts]
    counts_without_sheet: PhaseCounts

    def find_current_sheet(self) -> PlanSheet | None:
        """Return the first sheet with unfinished markers, or else the first sheet."""
        for sheet, counts in self.counts_by_sheet.items():
            if counts.done < counts.marker_count:
                return sheet
        return next(iter(self.counts_by_sheet), None)


class ProgressPin(NamedTuple):
    marker_id: UUID
    label: str
    phase: Phase | None
    x: float | None
    y: float | None


def calculate_progress(session: Session, project_id: UUID) -> ProjectProgress:
    rows = session.execute(
        select(Marker.sheet_id, Marker.phase, func.count())
        .where(Marker.project_id == project_id, ~Marker.is_deleted)
        .group_by(Marker.sheet_id, Marker.phase)
    )
    counters: defaultdict[UUID | None, Counter[Phase | None]] = defaultdict(Counter)
    for sheet_id, phase, marker_count in rows:
        counters[sheet_id][phase] = marker_count
    return ProjectProgress(
        phase_counts=_build_phase_counts(sum(counters.values(), Counter())),
        counts_by_sheet={
            sheet: _build_phase_counts(counters[sheet.id])
            for sheet in list_sheets(session, project_id)
            if sheet.kind is SheetKind.FLOOR_PLAN or sheet.id in counters
        },
        counts_without_sheet=_build_phase_counts(counters[None]),
    )


def list_pins(session: Session, sheet: PlanSheet) -> list[ProgressPin]:
    rows = session.execute(
        select(Marker.id, Marker.label, Marker.phase, Marker.x, Marker.y).where(
            Marker.project_id == sheet.project_id,
            Marker.sheet_id == sheet.id,
            Marker.x.is_not(None),
            ~Marker.is_deleted,
        )
    )
    return [ProgressPin(*row) for row in rows]


def _build_phase_counts(marker_counts: Counter[Phase | None]) -> PhaseCounts:
    return PhaseCounts(
        not_started=marker_counts[None],
        box_set=marker_counts[Phase.BOX_SET],
        wire_run=marker_counts[Phase.WIRE_RUN],
        trimmed=marker_counts[Phase.TRIMMED],
        done=marker_counts[Phase.DONE],
    )

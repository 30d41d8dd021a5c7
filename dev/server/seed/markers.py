import csv
from datetime import datetime
from itertools import pairwise
from uuid import UUID, uuid4

from dev.server.seed.context import SAMPLES_DIRECTORY, SeedContext, get_past_time
from dev.server.seed.media import store_sample_photo
from redloop.access import create_phone_actor
from redloop.markers.events import PHASE_ORDER, record_marker_events
from redloop.markers.schemas import MarkerEventInput
from redloop.models.markers import Marker, Phase
from redloop.models.projects import Project
from redloop.plans.service import list_sheets

MAIN_PROJECT_NAME = "Cedar Ridge Medical"

# For each project, consecutive rows of the device list: their count and their phase.
PHASE_RUNS: dict[str, list[tuple[int, Phase | None]]] = {
    MAIN_PROJECT_NAME: [
        (109, Phase.DONE),
        (4, Phase.TRIMMED),
        (15, Phase.WIRE_RUN),
        (34, Phase.DONE),
        (14, Phase.WIRE_RUN),
        (54, Phase.TRIMMED),
        (35, Phase.WIRE_RUN),
        (41, Phase.BOX_SET),
        (22, None),
    ],
    "Harbor Point Garage": [(88, Phase.DONE), (15, Phase.TRIMMED), (6, Phase.WIRE_RUN)],
    "Foundry Lofts": [(18, Phase.DONE), (24, Phase.WIRE_RUN), (45, Phase.BOX_SET), (63, None)],
}

# For each phase: who reports it, the day offset, the hour and the minute.
PHASE_REPORTS: dict[Phase | None, tuple[str, int, int, int]] = {
    Phase.BOX_SET: ("luis", -3, 13, 5),
    Phase.WIRE_RUN: ("luis", 0, 9, 14),
    Phase.TRIMMED: ("sam", 2, 11, 30),
    Phase.DONE: ("luis", 6, 14, 45),
}
# Shifts the whole timeline of a marker by its final phase, so that each ends today or earlier.
TIMELINE_DAY_OFFSETS: dict[Phase | None, int] = {Phase.TRIMMED: -3, Phase.DONE: -11}

# Label and phase, then the note and photos of that event.
EVENT_NOTES: dict[tuple[str, Phase | None], tuple[str, list[str]]] = {
    ("L2D004", Phase.WIRE_RUN): (
        "Left a 3 ft service loop above the grid.",
        ["box-set", "duct-conflict"],
    ),
    ("L1D001", Phase.DONE): ("Tested with canned smoke. Reports at the panel.", ["smoke-detector"]),
}


def seed_markers(context: SeedContext) -> None:
    for project_name, phase_runs in PHASE_RUNS.items():
        project = context.projects[project_name]
        final_phases = [phase for row_count, phase in phase_runs for _ in range(row_count)]
        markers = _insert_markers(context, project, len(final_phases))
        markers_by_label = {marker.label: marker for marker in markers}
        for from_phase, to_phase in pairwise(PHASE_ORDER):
            user_key, day_offset, hour, minute = PHASE_REPORTS[to_phase]
            events = []
            for marker, final_phase in zip(markers, final_phases, strict=True):
                if marker.phase != final_phase:
                    days = day_offset + TIMELINE_DAY_OFFSETS.get(final_phase, 0)
                    at = get_past_time(days, hour, minute)
                    events.append(_build_event(marker, from_phase, to_phase, at))
            if project_name == MAIN_PROJECT_NAME:
                _attach_notes(context, markers_by_label, events)
            _record_events(context, project.id, user_key, events)
            if project_name == MAIN_PROJECT_NAME and to_phase is Phase.BOX_SET:
                _record_superseded_event(context, markers_by_label["L2D004"])
        if project_name == MAIN_PROJECT_NAME:
            _record_note(context, markers_by_label["L2D005"])


def _insert_markers(context: SeedContext, project: Project, marker_count: int) -> list[Marker]:
    sheet_ids = {sheet.sheet_number: sheet.id for sheet in list_sheets(context.session, project.id)}
    positions = {row["Label"]: row for row in _read_sample_rows("device-positions.csv")}
    markers = [
        Marker(
            project_id=project.id,
            label=row["Label"],
            device_type=row["Device type"],
            location=row["Location"],
            circuit=row["Circuit"],
            sheet_id=sheet_ids[row["Sheet"]],
            x=float(positions[row["Label"]]["X"]),
            y=float(positions[row["Label"]]["Y"]),
        )
        for row in _read_sample_rows("device-list.csv")[:marker_count]
    ]
    context.session.add_all(markers)
    context.session.flush()
    return markers


def _read_sample_rows(file_name: str) -> list[dict[str, str]]:
    with (SAMPLES_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def _attach_notes(
    context: SeedContext, markers_by_label: dict[str, Marker], events: list[MarkerEventInput]
) -> None:
    events_by_key = {(event.marker_id, event.to_phase): event for event in events}
    for (label, phase), (note, photo_names) in EVENT_NOTES.items():
        if event := events_by_key.get((markers_by_label[label].id, phase)):
            event.note = note
            event.photo_keys = [_store_photo(context, name) for name in photo_names]


def _record_superseded_event(context: SeedContext, marker: Marker) -> None:
    event = _build_event(marker, None, Phase.BOX_SET, get_past_time(-3, 15, 40))
    _record_events(context, marker.project_id, "sam", [event])


def _record_note(context: SeedContext, marker: Marker) -> None:
    event = _build_event(marker, marker.phase, marker.phase, get_past_time(0, 9, 14))
    event.note = "The new supply duct runs under this location. Cable is coiled beside it."
    event.photo_keys = [_store_photo(context, "duct-conflict")]
    _record_events(context, marker.project_id, "luis", [event])


def _store_photo(context: SeedContext, name: str) -> UUID:
    project = context.projects[MAIN_PROJECT_NAME]
    return store_sample_photo(context, project, context.users["luis"], name)


def _build_event(
    marker: Marker, from_phase: Phase | None, to_phase: Phase | None, at: datetime
) -> MarkerEventInput:
    return MarkerEventInput(
        id=uuid4(),
        marker_id=marker.id,
        from_phase=from_phase,
        to_phase=to_phase,
        last_rollback_event_id=None,
        note="",
        photo_keys=[],
        at=at,
    )


def _record_events(
    context: SeedContext, project_id: UUID, user_key: str, events: list[MarkerEventInput]
) -> None:
    actor = create_phone_actor(context.users[user_key])
    record_marker_events(context.session, actor, project_id, events)

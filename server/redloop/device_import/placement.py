"""Decides where each listed device goes. A label without exactly one best position is unplaced."""

import math
from collections import Counter, defaultdict
from collections.abc import Sequence
from contextlib import closing
from dataclasses import dataclass, field
from enum import StrEnum, auto
from itertools import groupby
from pathlib import Path

from redloop.device_import.device_list import ListedDevice
from redloop.device_import.label_index import LabelIndex
from redloop.device_import.labels import build_label_key
from redloop.device_import.occurrences import LabelContext, find_occurrences
from redloop.plans.pdf import open_pdf
from redloop.plans.service import normalize_sheet_number

# Occurrences within this fraction of the sheet of each other label one device.
SAME_DEVICE_DISTANCE = 0.005
MAX_CANDIDATE_COUNT = 10


class PlacementOutcome(StrEnum):
    PLACED = auto()
    REPEATED = auto()
    ON_ANOTHER_SHEET = auto()
    ONLY_MENTIONED = auto()
    NOT_FOUND = auto()


@dataclass(frozen=True)
class FloorPlanPage:
    path: Path
    page_index: int
    sheet_number: str


@dataclass(frozen=True)
class PlanPosition:
    # An index into the floor plans that were searched.
    plan_index: int
    x: float
    y: float


@dataclass(frozen=True)
class DevicePlacement:
    outcome: PlacementOutcome
    position: PlanPosition | None = None
    # Where the label of an unplaced device is printed.
    candidates: list[PlanPosition] = field(default_factory=list)


Candidates = dict[PlanPosition, LabelContext]


def locate_devices(
    devices: Sequence[ListedDevice], floor_plans: Sequence[FloorPlanPage]
) -> list[DevicePlacement]:
    """Return one placement per device, in the order of `devices`."""
    label_index = LabelIndex(device.label for device in devices)
    candidates_by_key = _collect_candidates(label_index, floor_plans)
    plan_indexes_by_sheet = defaultdict(list)
    for plan_index, floor_plan in enumerate(floor_plans):
        if sheet_key := normalize_sheet_number(floor_plan.sheet_number):
            plan_indexes_by_sheet[sheet_key].append(plan_index)
    # Without a sheet column, coordinates can only refer to a set's single floor plan.
    if len(floor_plans) == 1:
        plan_indexes_by_sheet[""] = [0]
    return [
        _place_device(
            device,
            candidates_by_key.get(build_label_key(device.label), {}),
            plan_indexes_by_sheet.get(normalize_sheet_number(device.sheet_number), []),
        )
        for device in devices
    ]


def _collect_candidates(
    index: LabelIndex, floor_plans: Sequence[FloorPlanPage]
) -> dict[str, Candidates]:
    candidates_by_key: defaultdict[str, Candidates] = defaultdict(dict)
    for path, group in groupby(enumerate(floor_plans), lambda item: item[1].path):
        with open_pdf(path) as document:
            for plan_index, floor_plan in group:
                with closing(document[floor_plan.page_index]) as page:
                    occurrences = find_occurrences(page, index)
                for occurrence in occurrences:
                    position = PlanPosition(plan_index, occurrence.x, occurrence.y)
                    candidates_by_key[occurrence.key][position] = occurrence.context
    return candidates_by_key


def _place_device(
    device: ListedDevice, candidates: Candidates, plan_indexes: Sequence[int]
) -> DevicePlacement:
    """`plan_indexes` are the floor plans with the device's listed sheet number, if any."""
    if device.x is not None and device.y is not None and len(plan_indexes) == 1:
        position = PlanPosition(plan_indexes[0], device.x, device.y)
        return DevicePlacement(PlacementOutcome.PLACED, position)
    if not candidates:
        return DevicePlacement(PlacementOutcome.NOT_FOUND)
    tags = [tag for tag, context in candidates.items() if context is not LabelContext.MENTION]
    if not tags:
        return _create_unplaced(PlacementOutcome.ONLY_MENTIONED, list(candidates))
    listed_tags = [
        tag
        for tag in _remove_sheet_template(tags)
        if not plan_indexes or tag.plan_index in plan_indexes
    ]
    if not listed_tags:
        return _create_unplaced(PlacementOutcome.ON_ANOTHER_SHEET, tags)
    best_context = min(candidates[tag] for tag in listed_tags)
    best_tags = [tag for tag in listed_tags if candidates[tag] is best_context]
    if all(_is_same_device(best_tags[0], tag) for tag in best_tags):
        return DevicePlacement(PlacementOutcome.PLACED, best_tags[0])
    return _create_unplaced(PlacementOutcome.REPEATED, best_tags)


def _remove_sheet_template(tags: list[PlanPosition]) -> list[PlanPosition]:
    """Drop a sample tag that several sheets print at one point, if the label has another tag."""
    counts = Counter((tag.x, tag.y) for tag in tags)
    return [tag for tag in tags if counts[tag.x, tag.y] == 1] or tags


def _is_same_device(tag: PlanPosition, other: PlanPosition) -> bool:
    distance = math.dist((tag.x, tag.y), (other.x, other.y))
    return tag.plan_index == other.plan_index and distance <= SAME_DEVICE_DISTANCE


def _create_unplaced(outcome: PlacementOutcome, candidates: list[PlanPosition]) -> DevicePlacement:
    return DevicePlacement(outcome, candidates=candidates[:MAX_CANDIDATE_COUNT])

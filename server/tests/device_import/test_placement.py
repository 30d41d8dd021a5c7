"""Which of a label's occurrences, if any, is the device."""

import pytest
from PIL import Image
from reportlab.lib.utils import ImageReader

from redloop.device_import.device_list import ListedDevice
from redloop.device_import.placement import PlacementOutcome, PlanPosition
from tests.drawings import approximate_position

SCHEDULE_ROWS = [[f"SD-{number}", "Smoke detector", "Lobby"] for number in range(1, 6)]
MENTIONS = {
    "sentence": [["MOUNT SD-1 ABOVE THE CEILING"]],
    "cross-reference": [["TO SD-1"]],
    "numbered note": [["3. RELOCATE SD-1"]],
    "wrapped note": [["PROVIDE A REMOTE INDICATOR FOR DETECTOR"], ["SD-1"]],
    "legend": [["DEVICE LEGEND"], ["S", "SMOKE"], ["SD-1", "ADDRESS"]],
    "schedule": [["ADDRESS", "TYPE"], ["SD-1", "SD"]],
    "schedule without header": SCHEDULE_ROWS,
}


@pytest.mark.parametrize(
    ("listed", "printed"),
    [
        ("NAC 2-14", "NAC2-14"),
        ("NAC2-14", "NAC 2 - 14"),
        ("nac 2-14", "NAC 2–14"),
        ("NAC\u00a02\u221214", "NAC 2-14"),
        ("FACP:SLC1•S:005", "FACP:SLC1·S:005"),
        ("FACP:SLC1•S:005", "FACP: SLC1 • S:005"),
        ("SD(1)/2", "SD(1)/2"),
        ("SD-1", "(E)SD-1"),
        ("SD-1", "SD-1, TYP."),
        ("N1-01", "N1-01 15cd WP EOL"),
        ("M-4", "M-4 TAMPER SWITCH"),
    ],
)
def test_label_matches_its_printed_variants(drawing, locate_labels, listed, printed):
    drawing.draw_label(printed, 0.2, 0.3)

    assert locate_labels(listed) == [pytest.approx((0.2, 0.3), abs=0.03)]


@pytest.mark.parametrize("method_name", ["draw_label", "draw_characters"])
@pytest.mark.parametrize(
    ("listed", "printed"),
    [
        ("SD-1", "SD-10"),
        ("SD-1", "SD-1A"),
        ("SD-1", "SD-1.2"),
        ("SD-1", "SD-1-2"),
        ("SD-1", "SD-1/2"),
        ("SD-1", "DSD-1"),
        ("SD-12", "SD-1 2"),
        ("S:005", "FACP:SLC1•S:005"),
        ("S:005", "FACP: SLC1 • S:005"),
        ("NAC 2", "NAC 2 - 14"),
        ("1-10", "1'-10\""),
        ("200", "1,200"),
    ],
)
def test_label_does_not_match_inside_other_text(
    drawing, locate_labels, listed, printed, method_name
):
    getattr(drawing, method_name)(printed, 0.2, 0.3, angle=90)

    assert locate_labels(listed) == [None]


def test_label_drawn_in_two_parts_is_not_taken_for_its_prefix(drawing, locate_labels):
    drawing.draw_part("SD-110", slice(0, 4), 0.2, 0.3)
    drawing.draw_part("SD-110", slice(4, 6), 0.2, 0.3)

    assert locate_labels("SD-1", "SD-110") == [None, approximate_position(0.2, 0.3)]


def test_longest_listed_label_takes_the_text(drawing, locate_labels):
    drawing.draw_label("NAC 2 A", 0.2, 0.3)

    assert locate_labels("NAC 2", "NAC 2 A") == [None, approximate_position(0.2, 0.3)]


def test_labels_that_share_a_tag_are_both_placed(drawing, locate_labels):
    drawing.draw_label("M-1/M-2", 0.2, 0.3)

    assert None not in locate_labels("M-1", "M-2")


@pytest.mark.parametrize("rows", MENTIONS.values(), ids=MENTIONS)
def test_tag_takes_precedence_over_mention(drawing, locate_labels, rows):
    drawing.draw_table(rows, 0.8, 0.1)
    drawing.draw_label("SD-1", 0.2, 0.3)

    assert locate_labels("SD-1", "SD-2", "SD-3", "SD-4")[0] == approximate_position(0.2, 0.3)


@pytest.mark.parametrize("rows", MENTIONS.values(), ids=MENTIONS)
def test_mention_alone_places_nothing(drawing, locate_labels, rows):
    drawing.draw_table(rows, 0.8, 0.1)

    assert locate_labels("SD-1", "SD-2", "SD-3", "SD-4") == [None] * 4


def test_tag_takes_precedence_over_room_name(drawing, locate_labels):
    drawing.draw_label("FACP ROOM", 0.6, 0.3)
    drawing.draw_label("FACP", 0.2, 0.3)

    assert locate_labels("FACP") == [approximate_position(0.2, 0.3)]


def test_sample_tag_on_every_sheet_is_ignored(drawing, locate_labels):
    drawing.draw_label("SD-1", 0.2, 0.3)
    for sheet_number in ("FA-101", "FA-102"):
        drawing.draw_label("SD-1", 0.9, 0.1)
        drawing.finish_sheet(sheet_number)

    assert locate_labels("SD-1") == [approximate_position(0.2, 0.3)]


def test_plan_takes_precedence_over_riser_on_a_floor_plan_sheet(drawing, locate_labels):
    drawing.draw_label("SEE RISER DIAGRAM", 0.2, 0.8)
    drawing.draw_label("SD-1", 0.2, 0.3)
    drawing.finish_sheet("FA-101")
    drawing.draw_label("FIRE ALARM RISER DIAGRAM", 0.6, 0.8)
    drawing.draw_label("SD-1", 0.6, 0.6)

    assert locate_labels("SD-1") == [approximate_position(0.2, 0.3)]


def test_label_printed_twice_on_a_sheet_is_ambiguous(drawing, place_devices):
    drawing.draw_label("SD-1", 0.2, 0.3)
    drawing.draw_label("SD-1", 0.6, 0.3)

    [placement] = place_devices([ListedDevice(2, "SD-1", sheet_number="FA-101")])

    assert (placement.outcome, placement.position) == (PlacementOutcome.REPEATED, None)


@pytest.fixture
def match_line(drawing):
    drawing.draw_label("SD-1", 0.8, 0.3)
    drawing.draw_label("SD-2", 0.5, 0.3)
    drawing.finish_sheet("FA-101")
    drawing.draw_label("SD-1", 0.1, 0.3)
    drawing.finish_sheet("FA-102")


def test_label_repeated_at_match_line_is_ambiguous(match_line, place_devices):
    [placement] = place_devices([ListedDevice(2, "SD-1")])

    assert placement.outcome is PlacementOutcome.REPEATED
    assert [candidate.plan_index for candidate in placement.candidates] == [0, 1]


def test_sheet_column_resolves_match_line(match_line, place_devices):
    [placement] = place_devices([ListedDevice(2, "SD-1", sheet_number="fa102")])

    assert placement.position.plan_index == 1


def test_label_missing_from_its_listed_sheet_is_ambiguous(match_line, place_devices):
    [placement] = place_devices([ListedDevice(2, "SD-2", sheet_number="FA-102")])

    assert (placement.outcome, placement.position) == (PlacementOutcome.ON_ANOTHER_SHEET, None)


def test_listed_coordinates_take_precedence(match_line, place_devices):
    [placement] = place_devices([ListedDevice(2, "SD-2", sheet_number="FA-102", x=0.4, y=0.6)])

    assert placement.position == PlanPosition(1, 0.4, 0.6)


def test_coordinates_for_unknown_sheet_are_not_used(drawing, place_devices):
    drawing.finish_sheet("FA-101")

    [placement] = place_devices([ListedDevice(2, "SD-1", sheet_number="FA-109", x=0.4, y=0.6)])

    assert placement.position is None


def test_nothing_is_placed_on_a_scan(drawing, place_devices):
    drawing.canvas.drawImage(ImageReader(Image.new("L", (60, 40))), 0, 0, 1200, 800)

    [placement] = place_devices([ListedDevice(2, "SD-1")])

    assert placement.outcome is PlacementOutcome.NOT_FOUND

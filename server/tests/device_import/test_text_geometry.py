"""A label is found however its characters are drawn."""

import random

import pytest
from reportlab.lib.pagesizes import inch
from reportlab.pdfbase.pdfdoc import PDFString

from tests.drawings import FONT_NAME, FONT_SIZE, PAGE_HEIGHT, PAGE_WIDTH, approximate_position

ANGLES = [0, 90, 180, 270, 45, 17.5, 225]
LABELS = ["SD-1", "SD-10", "NAC 2-14", "FACP:SLC1•S:005", "L1D111"]
POSITIONS = [(0.1 + 0.15 * index, 0.3) for index in range(len(LABELS))]
EXPECTED_POSITIONS = [approximate_position(*position) for position in POSITIONS]


@pytest.mark.parametrize(
    ("rotation", "expected"),
    [(0, (0.2, 0.3)), (90, (0.7, 0.2)), (180, (0.8, 0.7)), (270, (0.3, 0.8))],
)
def test_position_follows_page_rotation(drawing, locate_labels, rotation, expected):
    drawing.draw_label("NAC 2-14", 0.2, 0.3)

    positions = locate_labels("NAC 2-14", edit_page=lambda page: page.set_rotation(rotation))

    assert positions == [approximate_position(*expected)]


@pytest.mark.parametrize(("rotation", "expected"), [(0, (0.2, 0.6)), (90, (0.4, 0.2))])
def test_position_is_relative_to_crop_box(drawing, locate_labels, rotation, expected):
    def crop_to_top_right_quarter(page):
        page.set_cropbox(PAGE_WIDTH / 2, PAGE_HEIGHT / 2, PAGE_WIDTH, PAGE_HEIGHT)
        page.set_rotation(rotation)

    drawing.draw_label("SD-1", 0.6, 0.3)
    drawing.draw_label("SD-2", 0.2, 0.3)

    positions = locate_labels("SD-1", "SD-2", edit_page=crop_to_top_right_quarter)

    assert positions == [approximate_position(*expected), None]


@pytest.mark.parametrize("angle", ANGLES)
@pytest.mark.parametrize("letter_spacing", [0, -0.5, 1.5])
def test_rotated_labels_are_placed(drawing, locate_labels, angle, letter_spacing):
    for label, position in zip(LABELS, POSITIONS, strict=True):
        drawing.draw_label(label, *position, angle, charSpace=letter_spacing)

    assert locate_labels(*LABELS) == EXPECTED_POSITIONS


@pytest.mark.parametrize("angle", ANGLES)
def test_characters_drawn_one_at_a_time_are_joined(drawing, locate_labels, angle):
    for label, position in zip(LABELS, POSITIONS, strict=True):
        drawing.draw_characters(label, *position, angle)

    assert locate_labels(*LABELS) == EXPECTED_POSITIONS


@pytest.mark.parametrize("angle", ANGLES)
def test_characters_drawn_out_of_order_are_joined(drawing, locate_labels, angle):
    parts = [
        (label, slice(index, index + 1), *position)
        for label, position in zip(LABELS, POSITIONS, strict=True)
        for index in range(len(label))
    ]
    for part in random.Random(1).sample(parts, len(parts)):
        drawing.draw_part(*part, angle)

    assert locate_labels(*LABELS) == EXPECTED_POSITIONS


@pytest.mark.parametrize("angle", [0, 90, 45])
@pytest.mark.parametrize("method_name", ["draw_label", "draw_characters"])
def test_text_drawn_twice_for_bold_counts_once(drawing, locate_labels, method_name, angle):
    for label, (x, y) in zip(LABELS, POSITIONS, strict=True):
        for offset in (0, 0.3 / PAGE_WIDTH):
            getattr(drawing, method_name)(label, x + offset, y, angle)

    assert locate_labels(*LABELS) == EXPECTED_POSITIONS


def test_condensed_oblique_text_is_placed(drawing, locate_labels):
    with drawing.move_origin(0.2, 0.3) as canvas:
        canvas.transform(0.7, 0, 0.3, 1, 0, 0)
        canvas.drawCentredString(0, -2, "NAC 2-14")

    assert locate_labels("NAC 2-14") == [approximate_position(0.2, 0.3)]


def test_text_in_scaled_and_rotated_form_xobject_is_placed(drawing, locate_labels):
    drawing.canvas.beginForm("tag", -inch, -inch, inch, inch)
    drawing.canvas.setFont(FONT_NAME, 4 * FONT_SIZE)
    drawing.canvas.drawCentredString(0, -8, "NAC 2-14")
    drawing.canvas.endForm()
    with drawing.move_origin(0.7, 0.3, angle=90) as canvas:
        canvas.scale(0.25, 0.25)
        canvas.doForm("tag")

    assert locate_labels("NAC 2-14") == [approximate_position(0.7, 0.3)]


def test_text_outside_clipping_path_is_ignored(drawing, locate_labels):
    viewport = drawing.canvas.beginPath()
    viewport.rect(0, 0, PAGE_WIDTH / 2, PAGE_HEIGHT)
    drawing.canvas.clipPath(viewport)
    drawing.draw_label("SD-1", 0.2, 0.3)
    drawing.draw_label("SD-2", 0.8, 0.3)

    assert locate_labels("SD-1", "SD-2") == [approximate_position(0.2, 0.3), None]


@pytest.mark.parametrize("angle", [0, 90, 45])
@pytest.mark.parametrize("gap", [-6, -1, 0, 0.3, 0.7, 2])
def test_tight_neighbors_are_separated(drawing, locate_labels, gap, angle):
    with drawing.move_origin(0.5, 0.5, angle) as canvas:
        canvas.drawRightString(0, 0, "1-01")
        canvas.drawString(gap, 0, "1-02")

    positions = locate_labels("1-01", "1-02", "1-011")

    assert [position is not None for position in positions] == [True, True, False]


def test_label_split_at_its_hyphen_is_separated_from_touching_text(drawing, locate_labels):
    for part in (slice(0, 2), slice(2, 3), slice(3, 4)):
        drawing.draw_part("SD-1", part, 0.2, 0.3)
    with drawing.move_origin(0.2, 0.3) as canvas:
        canvas.drawString(drawing.measure_width("SD-1") / 2, -1.7, "170")

    assert locate_labels("SD-1") == [approximate_position(0.2, 0.3)]


def test_stacked_labels_are_placed(drawing, locate_labels):
    labels = [f"L1M00{number}" for number in range(6)]
    drawing.draw_table([[label] for label in labels], 0.2, 0.3, row_pitch=FONT_SIZE)

    assert None not in locate_labels(*labels)


def test_label_printed_over_room_name_is_placed(drawing, locate_labels):
    drawing.draw_label("SOILED UTILITY ROOM", 0.2, 0.3)
    drawing.draw_label("SD-1", 0.2, 0.3)

    assert locate_labels("SD-1") == [approximate_position(0.2, 0.3)]


@pytest.mark.parametrize(
    ("title", "expected"),
    [("AutoCAD SHX Text", approximate_position(0.5, 0.25)), ("Plan reviewer", None)],
)
def test_only_shx_comments_count_as_drawing_text(drawing, locate_labels, title, expected):
    drawing.draw_label("CORRIDOR", 0.2, 0.3)
    drawing.canvas.textAnnotation("SD-1", Rect=(590, 595, 610, 605), T=PDFString(title))

    assert locate_labels("SD-1") == [expected]


def test_text_box_annotation_is_placed(drawing, locate_labels):
    drawing.draw_label("CORRIDOR", 0.2, 0.3)
    drawing.canvas.freeTextAnnotation("SD-1", "/Helv 6 Tf", Rect=(590, 595, 610, 605))

    assert locate_labels("SD-1") == [approximate_position(0.5, 0.25)]

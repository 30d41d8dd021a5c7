"""Expresses the text lines of a page in the orientation in which each is read."""

import cmath
from dataclasses import dataclass

import pypdfium2 as pdfium

from redloop.plans.text_lines import RUN_SEPARATOR, TextLine, build_text_lines
from redloop.plans.text_runs import read_text_runs

# A fraction of the font size.
FONT_SIZE_TOLERANCE = 0.1


@dataclass(frozen=True)
class UprightLine:
    """Positions are points from the top left of the page, once it is turned to read this line."""

    text: str
    font_size: float
    # Clockwise quarter turns of the unrotated page that make the line upright.
    quarter_turns: int
    left: float
    right: float
    baseline: float

    def has_same_style(self, other: "UprightLine") -> bool:
        return (
            self.quarter_turns == other.quarter_turns
            and abs(self.font_size - other.font_size) <= FONT_SIZE_TOLERANCE * self.font_size
        )


def read_upright_lines(page: pdfium.PdfPage) -> list[UprightLine]:
    page_box = page.get_bbox()
    return [_rotate_line(line, page_box) for line in build_text_lines(read_text_runs(page))]


def _rotate_line(line: TextLine, page_box: tuple[float, float, float, float]) -> UprightLine:
    page_left, page_bottom, page_right, page_top = page_box
    quarter_turns = round(cmath.phase(line.em) / (cmath.pi / 2)) % 4

    def rotate_point(point: complex) -> tuple[float, float]:
        x, y = point.real, point.imag
        edge_distances = (x - page_left, y - page_bottom, page_right - x, page_top - y)
        return edge_distances[quarter_turns], edge_distances[quarter_turns - 1]

    left, baseline = rotate_point(line.points[0])
    right, _ = rotate_point(line.points[-1])
    text = "".join(filter(str.isprintable, line.text.replace(RUN_SEPARATOR, "")))
    return UprightLine(text, abs(line.em), quarter_turns, left, right, baseline)

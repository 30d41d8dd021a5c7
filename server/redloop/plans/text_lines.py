"""Groups the characters of a page into lines by position; extracted text breaks rotated lines."""

from collections.abc import Iterator
from ctypes import c_double
from dataclasses import dataclass
from math import atan2, hypot, pi
from sys import maxunicode

import pypdfium2 as pdfium

# Distances are multiples of the font size.
MIN_SPACE_WIDTH = 0.2
MAX_SPACE_WIDTH = 1.2
MAX_CHARACTER_OVERLAP = 0.6
MAX_BASELINE_SHIFT = 0.3
FONT_SIZE_TOLERANCE = 0.1


@dataclass
class TextLine:
    """Positions are points from the top left of the page, once it is turned to read this line."""

    text: str
    font_size: float
    # Clockwise quarter turns of the unrotated page that make the line upright.
    quarter_turns: int
    left: float
    right: float
    baseline: float

    def has_same_style(self, other: "TextLine") -> bool:
        return (
            self.quarter_turns == other.quarter_turns
            and abs(self.font_size - other.font_size) <= FONT_SIZE_TOLERANCE * self.font_size
        )


def read_text_lines(page: pdfium.PdfPage) -> list[TextLine]:
    lines: list[TextLine] = []
    for character in _read_characters(page):
        if lines and _is_continuation(lines[-1], character):
            line = lines[-1]
            has_space = character.left - line.right > MIN_SPACE_WIDTH * line.font_size
            line.text += f" {character.text}" if has_space else character.text
            line.right = character.right
        elif character.text != " ":
            lines.append(character)
    for line in lines:
        line.text = " ".join(line.text.split())
    return lines


def _is_continuation(line: TextLine, character: TextLine) -> bool:
    gap = (character.left - line.right) / line.font_size
    return (
        line.has_same_style(character)
        and abs(character.baseline - line.baseline) <= MAX_BASELINE_SHIFT * line.font_size
        and -MAX_CHARACTER_OVERLAP <= gap <= MAX_SPACE_WIDTH
    )


def _read_characters(page: pdfium.PdfPage) -> Iterator[TextLine]:
    """Yield each printed character as a line of its own, in drawing order."""
    page_left, page_bottom, page_right, page_top = page.get_bbox()

    def rotate_point(x: float, y: float, quarter_turns: int) -> tuple[float, float]:
        edge_distances = (x - page_left, y - page_bottom, page_right - x, page_top - y)
        return edge_distances[quarter_turns], edge_distances[quarter_turns - 1]

    text_page = page.get_textpage()
    matrix, origin_x, origin_y = pdfium.raw.FS_MATRIX(), c_double(), c_double()
    for index in range(text_page.count_chars()):
        text = chr(min(pdfium.raw.FPDFText_GetUnicode(text_page, index), maxunicode))
        if pdfium.raw.FPDFText_IsHyphen(text_page, index):
            text = "-"
        if not text.isprintable() or pdfium.raw.FPDFText_IsGenerated(text_page, index):
            continue
        pdfium.raw.FPDFText_GetMatrix(text_page, index, matrix)
        # CAD exports often set the font size to 1 and scale the text with the matrix.
        font_size = pdfium.raw.FPDFText_GetFontSize(text_page, index) * hypot(matrix.c, matrix.d)
        if font_size <= 0:
            continue
        quarter_turns = round(atan2(matrix.b, matrix.a) / (pi / 2)) % 4
        pdfium.raw.FPDFText_GetCharOrigin(text_page, index, origin_x, origin_y)
        left, baseline = rotate_point(origin_x.value, origin_y.value, quarter_turns)
        box = text_page.get_charbox(index, loose=True)
        right = max(rotate_point(x, y, quarter_turns)[0] for x, y in (box[:2], box[2:]))
        yield TextLine(text, font_size, quarter_turns, left, right, baseline)
    text_page.close()

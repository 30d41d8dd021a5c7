"""Positions of text lines relative to a caption and to the bottom right corner of the page."""

from math import hypot

import pypdfium2 as pdfium

from redloop.plans.upright_lines import UprightLine

MAX_CAPTION_DISTANCE_POINTS = 100
# A fraction of the page.
PROMINENCE_HALVING_DISTANCE = 0.25


def is_after_caption(caption: UprightLine, line: UprightLine) -> bool:
    """Return whether `line` is close below `caption`, or close to its right."""
    return (
        line.quarter_turns == caption.quarter_turns
        and line.baseline >= caption.baseline - caption.font_size / 2
        and line.right >= caption.left
        and measure_gap(caption, line) <= MAX_CAPTION_DISTANCE_POINTS + line.font_size
    )


def is_above_caption(caption: UprightLine, line: UprightLine) -> bool:
    return (
        line.quarter_turns == caption.quarter_turns
        and 0 < caption.baseline - line.baseline <= line.font_size + caption.font_size
        and line.left <= caption.right
        and line.right >= caption.left
    )


def measure_gap(caption: UprightLine, line: UprightLine) -> float:
    return hypot(max(0, line.left - caption.right), line.baseline - caption.baseline)


def measure_prominence(page: pdfium.PdfPage, line: UprightLine) -> float:
    return line.font_size / (PROMINENCE_HALVING_DISTANCE + measure_corner_distance(page, line))


def measure_corner_distance(page: pdfium.PdfPage, line: UprightLine) -> float:
    return hypot(*measure_corner_offset(page, line))


def measure_corner_offset(page: pdfium.PdfPage, line: UprightLine) -> tuple[float, float]:
    """Return the page fractions between `line` and the right and bottom edges.

    A drawing may be saved sideways, and a title may run up the right edge, so this takes the
    nearer of two corners: that of the page as displayed, and that of the page as `line` is read.
    """
    remaining_turns = (page.get_rotation() // 90 - line.quarter_turns) % 4
    width, height = reversed(page.get_size()) if remaining_turns % 2 else page.get_size()
    x, y = (line.left + line.right) / 2 / width, line.baseline / height
    reading_offset = (1 - x, 1 - y)
    for _ in range(remaining_turns):
        x, y = 1 - y, x
    return min(reading_offset, (1 - x, 1 - y), key=lambda offset: hypot(*offset))

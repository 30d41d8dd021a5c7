"""Finds the lines of a floor plan's notes, legends and schedules, where a label marks no device."""

import cmath
import math
import re
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Collection, Iterator
from typing import NamedTuple

from redloop.plans.text_lines import TextLine

BLOCK_HEADING = re.compile(
    r"(?!see |refer |per )(\S+ ){0,4}(legend|symbols|(key)?notes|schedule|list|abbreviations):?"
    r"|note:|(device )?(label|tag|address)|device( id| no\.?| number| #)?",
    re.IGNORECASE,
)
WORD = re.compile(r"\b[^\W\d_]{3,}\b")
MIN_PARAGRAPH_WORD_COUNT = 4
MIN_TABLE_ROW_COUNT = 4
# Distances in em.
MAX_ROW_PITCH = 3.5
MAX_PARAGRAPH_PITCH = 1.7
MAX_BLOCK_INDENT = 4
MAX_CELL_DISTANCE = 25
ALIGNMENT_TOLERANCE = 0.1


class LineBox(NamedTuple):
    """A line's extent with the page turned so that it reads upright; `baseline` grows downward."""

    baseline: float
    left: float
    right: float
    size: float
    line: TextLine


def find_block_lines(lines: list[TextLine], label_lines: Collection[TextLine]) -> set[TextLine]:
    """Return the lines under a heading, in a paragraph, or in the label column of a table."""
    block_lines: set[TextLine] = set()
    for boxes in _group_by_direction(lines):
        column_lines: set[TextLine] = set()
        for box in boxes:
            if box.line not in block_lines and BLOCK_HEADING.fullmatch(box.line.text):
                block_lines.update(_iterate_lines_under_heading(boxes, box))
            if box.line not in label_lines:
                continue
            if _continues_paragraph(boxes, box):
                block_lines.add(box.line)
            if box.line not in column_lines:
                column = _list_table_column(boxes, box, label_lines)
                column_lines.update(column)
                if len(column) >= MIN_TABLE_ROW_COUNT:
                    block_lines.update(column)
    return block_lines


def _group_by_direction(lines: list[TextLine]) -> list[list[LineBox]]:
    boxes_by_angle = defaultdict(list)
    for line in lines:
        angle = round(math.degrees(cmath.phase(line.em))) % 360
        direction = cmath.rect(1, math.radians(angle))
        start, end = line.points[0] / direction, line.points[-1] / direction
        boxes_by_angle[angle].append(LineBox(-start.imag, start.real, end.real, abs(line.em), line))
    return [sorted(boxes, key=lambda box: box.baseline) for boxes in boxes_by_angle.values()]


def _iterate_between(boxes: list[LineBox], top: float, bottom: float) -> Iterator[LineBox]:
    for index in range(bisect_left(boxes, top, key=lambda box: box.baseline), len(boxes)):
        if boxes[index].baseline > bottom:
            return
        yield boxes[index]


def _iterate_lines_under_heading(boxes: list[LineBox], heading: LineBox) -> Iterator[TextLine]:
    previous = heading
    for box in _iterate_between(boxes, heading.baseline + heading.size / 2, math.inf):
        if box.baseline - previous.baseline > MAX_ROW_PITCH * (heading.size + previous.size) / 2:
            return
        indent = MAX_BLOCK_INDENT * min(heading.size, box.size)
        if box.right > heading.left - indent and box.left < max(
            heading.right, heading.left + indent
        ):
            previous = box
            yield box.line


def _continues_paragraph(boxes: list[LineBox], box: LineBox) -> bool:
    top, bottom = box.baseline - MAX_PARAGRAPH_PITCH * box.size, box.baseline - box.size / 2
    return any(
        abs(above.left - box.left) < ALIGNMENT_TOLERANCE * box.size
        and math.isclose(above.size, box.size, rel_tol=0.01)
        and len(WORD.findall(above.line.text)) >= MIN_PARAGRAPH_WORD_COUNT
        for above in _iterate_between(boxes, top, bottom)
    )


def _list_table_column(
    boxes: list[LineBox], first: LineBox, label_lines: Collection[TextLine]
) -> list[TextLine]:
    """List the labels from `first` down whose rows share a second column of words."""
    cells = _list_word_cells(boxes, first, label_lines)
    column = [first]
    for box in _iterate_between(boxes, first.baseline + first.size / 2, math.inf):
        if not cells or box.baseline - column[-1].baseline > MAX_ROW_PITCH * first.size:
            break
        if box.line in label_lines and _is_same_column(first, box):
            row_cells = _list_word_cells(boxes, box, label_lines)
            if any(_is_same_column(cell, other) for cell in cells for other in row_cells):
                column.append(box)
    return [box.line for box in column]


def _list_word_cells(
    boxes: list[LineBox], box: LineBox, label_lines: Collection[TextLine]
) -> list[LineBox]:
    tolerance = ALIGNMENT_TOLERANCE * box.size
    return [
        cell
        for cell in _iterate_between(boxes, box.baseline - tolerance, box.baseline + tolerance)
        if abs(cell.left - box.left) < MAX_CELL_DISTANCE * box.size
        and cell.line not in label_lines
        and WORD.search(cell.line.text)
    ]


def _is_same_column(box: LineBox, other: LineBox) -> bool:
    left_offset, right_offset = other.left - box.left, other.right - box.right
    offsets = (left_offset, (left_offset + right_offset) / 2, right_offset)
    return min(map(abs, offsets)) < ALIGNMENT_TOLERANCE * box.size

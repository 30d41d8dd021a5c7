"""Joins text runs into lines, and decides word boundaries, from their positions alone."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise, product
from statistics import median_low

from redloop.plans.text_runs import MAX_WORD_GAP, TextRun

# Separates text objects that touch: either one word drawn in parts, or two tight neighbors.
RUN_SEPARATOR = "\u200b"

GRID_CELL_POINTS = 16
MAX_FONT_POINTS = 144
# Distances in em.
MIN_WORD_GAP = 0.15
MAX_RUN_OVERLAP = 0.25
MAX_BASELINE_OFFSET = 0.15
MAX_DUPLICATE_OFFSET = 0.15
MAX_ADVANCE_ERROR = 0.08
MAX_BASELINE_ERROR = 0.03
MAX_LETTER_SPACING = 0.5
MAX_SIZE_RATIO = 1.4
MAX_ANGLE_RADIANS = 0.05


@dataclass(eq=False, slots=True)
class TextLine:
    text: str
    # The point on the baseline where each character of `text` starts, then where the last ends.
    points: list[complex]
    em: complex

    def get_center(self, start_index: int, end_index: int) -> complex:
        half_cap_height = 0.35j * self.em
        return (self.points[start_index] + self.points[end_index]) / 2 + half_cap_height


class RunGrid:
    """A spatial index of runs by their start point."""

    def __init__(self) -> None:
        self._cells: defaultdict[tuple[int, int], list[TextRun]] = defaultdict(list)

    def add_run(self, run: TextRun) -> None:
        self._cells[_get_cell(run.glyphs[0].start)].append(run)

    def iterate_nearby_runs(self, point: complex, radius: float) -> Iterator[TextRun]:
        left, bottom = _get_cell(point - complex(radius, radius))
        right, top = _get_cell(point + complex(radius, radius))
        for cell in product(range(left, right + 1), range(bottom, top + 1)):
            yield from self._cells.get(cell, ())


def _get_cell(point: complex) -> tuple[int, int]:
    return int(point.real // GRID_CELL_POINTS), int(point.imag // GRID_CELL_POINTS)


def build_text_lines(runs: list[TextRun]) -> list[TextLine]:
    grid = RunGrid()
    distinct_runs = []
    for run in runs:
        if abs(run.em) <= MAX_FONT_POINTS and not _is_duplicate(run, grid):
            grid.add_run(run)
            distinct_runs.append(run)
    successors = _find_successors(distinct_runs, grid)
    continuations = set(successors.values())
    lines = []
    for run in distinct_runs:
        if run not in continuations:
            line_runs = [run]
            while line_runs[-1] in successors:
                line_runs.append(successors[line_runs[-1]])
            lines.append(_join_runs(line_runs))
    return lines


def _is_duplicate(run: TextRun, grid: RunGrid) -> bool:
    """Printer drivers simulate bold by drawing the text again with a small offset."""
    start = run.glyphs[0].start
    radius = MAX_DUPLICATE_OFFSET * abs(run.em)
    return any(
        abs(other.glyphs[0].start - start) <= radius and other.text == run.text
        for other in grid.iterate_nearby_runs(start, radius)
    )


def _find_successors(runs: list[TextRun], grid: RunGrid) -> dict[TextRun, TextRun]:
    """Link the closest pairs first, so that texts printed over each other stay separate."""
    links = [
        (abs(_measure_gap(run, other)), run, other)
        for run in runs
        for other in grid.iterate_nearby_runs(run.glyphs[-1].end, MAX_WORD_GAP * abs(run.em))
        if _can_continue(run, other)
    ]
    successors: dict[TextRun, TextRun] = {}
    continuations = set()
    for _, run, other in sorted(links, key=lambda link: link[0]):
        if run not in successors and other not in continuations:
            successors[run] = other
            continuations.add(other)
    return successors


def _measure_gap(run: TextRun, next_run: TextRun) -> complex:
    return (next_run.glyphs[0].start - run.glyphs[-1].end) / run.em


def _can_continue(run: TextRun, next_run: TextRun) -> bool:
    gap = _measure_gap(run, next_run)
    scale = next_run.em / run.em
    return (
        abs(gap.imag) <= MAX_BASELINE_OFFSET
        and -MAX_RUN_OVERLAP < gap.real < MAX_WORD_GAP
        and ((next_run.glyphs[0].start - run.glyphs[-1].start) / run.em).real > 0
        and 1 / MAX_SIZE_RATIO < scale.real < MAX_SIZE_RATIO
        and abs(scale.imag) < MAX_ANGLE_RADIANS
    )


def _join_runs(runs: list[TextRun]) -> TextLine:
    em = runs[0].em
    glyphs = [glyph for run in runs for glyph in run.glyphs]
    gaps = [((glyph.start - previous.end) / em).real for previous, glyph in pairwise(glyphs)]
    letter_spacing = median_low(gaps) if len(gaps) > 1 else 0
    if not 0 < letter_spacing < MAX_LETTER_SPACING:
        letter_spacing = 0
    separators = {
        next_run.glyphs[0]: _choose_separator(run, next_run, letter_spacing)
        for run, next_run in pairwise(runs)
    }
    characters, points = [glyphs[0].character], [glyphs[0].start]
    for (previous, glyph), gap in zip(pairwise(glyphs), gaps, strict=True):
        is_word_start = glyph.follows_space or gap > letter_spacing + MIN_WORD_GAP
        if separator := " " if is_word_start else separators.get(glyph):
            characters.append(separator)
            points.append(previous.end)
        characters.append(glyph.character)
        points.append(glyph.start)
    return TextLine("".join(characters), [*points, glyphs[-1].end], em)


def _choose_separator(run: TextRun, next_run: TextRun, letter_spacing: float) -> str:
    """Separate two runs that are closer than a space."""
    # Exporters split a word into single characters, or at its punctuation.
    glyph_counts = (len(run.glyphs), len(next_run.glyphs))
    adjacent_characters = run.glyphs[-1].character + next_run.glyphs[0].character
    if max(glyph_counts) == 1 or not adjacent_characters.isalnum():
        return ""
    gap = _measure_gap(run, next_run) - letter_spacing
    is_shifted = min(glyph_counts) > 1 and abs(gap.real) > MAX_ADVANCE_ERROR
    return " " if is_shifted or abs(gap.imag) > MAX_BASELINE_ERROR else RUN_SEPARATOR

"""Proposes a sheet's number, title and kind from the text of its title block."""

import re
from dataclasses import dataclass
from functools import partial
from heapq import nlargest

import pypdfium2 as pdfium

from redloop.models.plans import SheetKind
from redloop.plans.text_geometry import (
    is_above_caption,
    is_after_caption,
    measure_corner_distance,
    measure_corner_offset,
    measure_gap,
    measure_prominence,
)
from redloop.plans.upright_lines import UprightLine, read_upright_lines

NUMBER_CAPTION = re.compile(r"(SHEET|DRAWING|DWG|SHT)\b\.? ?(NUMBER|NUM|NO|#)?[.: ]*", re.I)
TITLE_CAPTION = re.compile(
    r"((SHEET|DRAWING|DWG\.?) (TITLE|NAME|CONTENTS?|DESCRIPTION)|TITLE(?= ?:|$))[: ]*", re.I
)
OTHER_CAPTION = re.compile(
    r"(PROJECT|JOB|SCALE|(ISSUE )?DATE|DRAWN|CHECKED|APPROVED|DESIGNED|REV|REVISIONS?|KEY ?PLAN)"
    r"( (NAME|TITLE|NUMBER|NO|BY|#))?\.?( ?:.*)?",
    re.I,
)
SHEET_NUMBER = re.compile(
    r"(\d{1,2}-|[A-Z]{1,2}-)?(?!REV|NFPA)[A-Z]{1,4} ?[-–.]? ?\d{1,4}[A-Za-z]?"
    r"([-–.](\d{1,3}[A-Za-z]?|[A-Z]\d?)){0,2}"
)
PLAIN_NUMBER = re.compile(r"(\d{1,3})( ?(OF|/) ?\d{1,3})?", re.I)
FLOOR_PLAN_WORDS = re.compile(
    r"(?<!KEY )\b((FLOOR)?PLANS?|RCP|(DEVICE|FLOOR|LEVEL \w+) LAYOUT)\b", re.I
)
LEVEL_WORDS = re.compile(r"\b(FLOOR|LEVEL|BASEMENT|ROOF|MEZZANINE|PENTHOUSE)\b", re.I)
OTHER_SHEET_WORDS = re.compile(
    r"\b(RISER|DETAIL|SCHEDULE|DIAGRAM|LEGEND|NOTE|SYMBOL|COVER|TITLE|INDEX|CALC|CALCULATION|MATRIX"
    r"|SEQUENCE|SPECIFICATION|ELEVATION|WIRING|SCHEMATIC|ONE.LINE|ABBREVIATION|INFORMATION)S?\b",
    re.I,
)

# Fractions of the page, measured from its bottom right corner.
MAX_NUMBER_CORNER_DISTANCE = 0.25
MAX_TITLE_CORNER_DISTANCE = 0.6
MAX_EDGE_DISTANCE = 0.2
# Points. Device labels and references to other sheets are smaller.
MIN_UNCAPTIONED_NUMBER_SIZE = 12
# Multiples of the font size.
MAX_LINE_SPACING = 1.8

MAX_TITLE_LINE_COUNT = 4
MAX_CANDIDATE_COUNT = 50
# Longer text is a paragraph of notes.
MAX_PROPOSED_TITLE_LENGTH = 120


@dataclass(frozen=True)
class TitleBlock:
    """`sheet_number` and `title` are empty when the page does not state them, as on a scan."""

    sheet_number: str
    title: str
    kind: SheetKind


def read_title_block(page: pdfium.PdfPage) -> TitleBlock:
    """Call this inside `open_pdf`."""
    lines = [
        line
        for line in read_upright_lines(page)
        if min(measure_corner_offset(page, line)) <= MAX_EDGE_DISTANCE
    ]
    number_line = _find_number_line(page, lines)
    sheet_number = _parse_sheet_number(number_line.text) if number_line else ""
    lines = [line for line in lines if line is not number_line]
    title_line = _find_captioned_title(page, lines) or _find_title_by_words(page, lines)
    title = _join_title_lines(title_line, lines) if title_line else ""
    if len(title) > MAX_PROPOSED_TITLE_LENGTH:
        title = ""
    return TitleBlock(sheet_number, title, classify_sheet(title))


def classify_sheet(title: str) -> SheetKind:
    if OTHER_SHEET_WORDS.search(title) and not FLOOR_PLAN_WORDS.search(title):
        return SheetKind.OTHER
    return SheetKind.FLOOR_PLAN


def _find_number_line(page: pdfium.PdfPage, lines: list[UprightLine]) -> UprightLine | None:
    """Prefer large type, a caption and the bottom right corner."""
    captions = [line for line in lines if NUMBER_CAPTION.fullmatch(line.text)]

    def calculate_score(line: UprightLine) -> float:
        has_caption = NUMBER_CAPTION.match(line.text) or any(
            is_after_caption(caption, line) for caption in captions
        )
        is_plain_number = PLAIN_NUMBER.fullmatch(_remove_caption(NUMBER_CAPTION, line.text))
        if has_caption:
            return measure_prominence(page, line) * (0.8 if is_plain_number else 2)
        is_in_corner = measure_corner_distance(page, line) <= MAX_NUMBER_CORNER_DISTANCE
        if is_in_corner and line.font_size >= MIN_UNCAPTIONED_NUMBER_SIZE and not is_plain_number:
            return measure_prominence(page, line)
        return 0

    numbers = (line for line in lines if _parse_sheet_number(line.text))
    candidates = nlargest(MAX_CANDIDATE_COUNT, numbers, partial(measure_prominence, page))
    return max(filter(calculate_score, candidates), key=calculate_score, default=None)


def _parse_sheet_number(text: str) -> str:
    text = _remove_caption(NUMBER_CAPTION, text)
    if match := PLAIN_NUMBER.fullmatch(text):
        return match[1]
    text = re.sub(r" OF \d+$", "", text, flags=re.I)
    return re.sub(" ?[-–] ?", "-", text) if SHEET_NUMBER.fullmatch(text) else ""


def _find_captioned_title(page: pdfium.PdfPage, lines: list[UprightLine]) -> UprightLine | None:
    captions = (line for line in lines if TITLE_CAPTION.match(line.text))
    # The sheet index on a cover has the same caption, further from the corner.
    caption = min(captions, key=partial(measure_corner_distance, page), default=None)
    if caption is None or measure_corner_distance(page, caption) > MAX_TITLE_CORNER_DISTANCE:
        return None
    if _remove_caption(TITLE_CAPTION, caption.text):
        return caption
    values = (
        line
        for line in filter(_is_title_text, lines)
        if is_after_caption(caption, line)
        or (is_above_caption(caption, line) and _has_title_words(line))
    )
    return min(
        values,
        key=lambda line: (not _has_title_words(line), measure_gap(caption, line) / line.font_size),
        default=None,
    )


def _find_title_by_words(page: pdfium.PdfPage, lines: list[UprightLine]) -> UprightLine | None:
    candidates = (line for line in lines if _is_title_text(line) and _has_title_words(line))
    return max(candidates, key=partial(measure_prominence, page), default=None)


def _has_title_words(line: UprightLine) -> bool:
    patterns = (FLOOR_PLAN_WORDS, LEVEL_WORDS, OTHER_SHEET_WORDS)
    return any(pattern.search(line.text) for pattern in patterns)


def _join_title_lines(title_line: UprightLine, lines: list[UprightLine]) -> str:
    """Extend `title_line` with the lines of the same style directly above and below it."""
    column = [
        line
        for line in lines
        if title_line.has_same_style(line)
        and line.left <= title_line.right
        and line.right >= title_line.left
        and not _is_caption(line.text)
    ]
    title_lines = [title_line]
    for line in sorted(column, key=lambda line: abs(line.baseline - title_line.baseline)):
        spacing = min(abs(line.baseline - other.baseline) for other in title_lines) / line.font_size
        # A spacing near 0 is the same text printed twice to look bold.
        if 0.5 < spacing <= MAX_LINE_SPACING and len(title_lines) < MAX_TITLE_LINE_COUNT:
            title_lines.append(line)
    title_lines.sort(key=lambda line: line.baseline)
    return _remove_caption(TITLE_CAPTION, " ".join(line.text for line in title_lines))


def _is_caption(text: str) -> bool:
    return any(
        pattern.fullmatch(text) for pattern in (NUMBER_CAPTION, TITLE_CAPTION, OTHER_CAPTION)
    )


def _is_title_text(line: UprightLine) -> bool:
    has_word = re.search(r"[^\W\d]{3}", line.text) is not None
    is_note = re.search(r"^\d+\. |^NOTES?:|\b(SEE|REFER)\b", line.text, re.I) is not None
    return has_word and not is_note and not _is_caption(line.text)


def _remove_caption(caption_pattern: re.Pattern[str], text: str) -> str:
    match = caption_pattern.match(text)
    return text[match.end() :] if match else text

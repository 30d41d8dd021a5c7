"""Lists where the listed labels are printed on one page, and in what context."""

import re
from dataclasses import dataclass
from enum import IntEnum, auto

from pypdfium2 import PdfPage, PdfPosConv

from redloop.device_import.annotations import read_annotation_lines
from redloop.device_import.label_index import LabelIndex, LabelMatch
from redloop.device_import.text_blocks import WORD, find_block_lines
from redloop.plans.text_lines import build_text_lines
from redloop.plans.text_runs import read_text_runs

# FPDF_PageToDevice returns whole pixels, so the page is mapped to a bitmap of this size.
DEVICE_SIZE = 100_000
MIN_SENTENCE_WORD_COUNT = 3
# Words that drafters print beside a device's own label.
TAG_QUALIFIERS = {"aff", "clg", "eol", "eolr", "exist", "existing", "new", "typ"}
LABEL_PLACEHOLDER = "\0"
CROSS_REFERENCE = re.compile(
    rf"\b(see|to|from|thru|through|near|with|for|at|of|by|example|e\.g)\b[^{LABEL_PLACEHOLDER}]*"
    rf"{LABEL_PLACEHOLDER}|=|\b(cont|continued|continues|denotes|indicates)\b|^(note\b|\d+\. )",
    re.IGNORECASE,
)
RISER_TITLE = re.compile(
    r"(?!.*\b(see|refer|per|to)\b)(\S+ ){0,3}((alarm|system) riser|riser diagram)( \S+){0,3}",
    re.IGNORECASE,
)


class LabelContext(IntEnum):
    """How a label is printed, from the strongest evidence of a device to none."""

    TAG = auto()
    RESPACED_TAG = auto()
    BESIDE_WORDS = auto()
    ON_SHEET_WITH_RISER = auto()
    MENTION = auto()


@dataclass(frozen=True, slots=True)
class LabelOccurrence:
    key: str
    # Fractions of the page as displayed, from its top left corner.
    x: float
    y: float
    context: LabelContext


def find_occurrences(page: PdfPage, index: LabelIndex) -> list[LabelOccurrence]:
    content_lines = build_text_lines(read_text_runs(page))
    lines = content_lines + read_annotation_lines(page)
    matches_by_line = {line: found for line in lines if (found := index.find_matches(line.text))}
    block_lines = find_block_lines(content_lines, matches_by_line)
    converter = PdfPosConv(page, (0, 0, DEVICE_SIZE, DEVICE_SIZE, 0))
    has_riser = any(RISER_TITLE.fullmatch(line.text) for line in lines)
    page_context = LabelContext.ON_SHEET_WITH_RISER if has_riser else LabelContext.TAG
    occurrences = []
    for line, matches in matches_by_line.items():
        context = (
            LabelContext.MENTION if line in block_lines else _classify_line(line.text, matches)
        )
        for match in matches:
            center = line.get_center(match.start_index, match.end_index)
            x, y = (pixel / DEVICE_SIZE for pixel in converter.to_bitmap(center.real, center.imag))
            spacing = LabelContext.TAG if match.has_listed_spacing else LabelContext.RESPACED_TAG
            if 0 <= x <= 1 and 0 <= y <= 1:
                occurrences.append(
                    LabelOccurrence(match.key, x, y, max(page_context, context, spacing))
                )
    return occurrences


def _classify_line(text: str, matches: list[LabelMatch]) -> LabelContext:
    characters = list(text)
    for _, start_index, end_index, _ in matches:
        characters[start_index:end_index] = LABEL_PLACEHOLDER * (end_index - start_index)
    remainder = "".join(characters)
    word_count = sum(word.lower() not in TAG_QUALIFIERS for word in WORD.findall(remainder))
    if word_count >= MIN_SENTENCE_WORD_COUNT or CROSS_REFERENCE.search(remainder):
        return LabelContext.MENTION
    return LabelContext.BESIDE_WORDS if word_count else LabelContext.TAG

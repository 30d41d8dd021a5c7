"""Reads a page's characters with their geometry, ignoring PDFium's own spaces and line breaks.

Points and directions are complex numbers in PDF page space. Dividing a displacement by a direction
gives its components along the text (real) and above it (imaginary).
"""

import ctypes
import sys
from collections.abc import Iterator
from contextlib import closing
from dataclasses import dataclass
from itertools import groupby
from typing import NamedTuple

import pypdfium2.raw as pdfium_c
from pypdfium2 import PdfPage

# Distances in em.
MAX_WORD_GAP = 1.0
MAX_KERNING_OVERLAP = 0.5
# PDFium reports a hyphen as one of these where it assumes a line break after it.
LINE_BREAK_HYPHENS = (0x02, 0xFFFE)


class Glyph(NamedTuple):
    character: str
    start: complex
    end: complex
    follows_space: bool


@dataclass(eq=False, slots=True)
class TextRun:
    """Adjacent glyphs of one PDF text object."""

    glyphs: list[Glyph]
    # One em along the baseline: its angle is the text's, its length the horizontal font size.
    em: complex

    @property
    def text(self) -> str:
        return "".join([glyph.character for glyph in self.glyphs])


def read_text_runs(page: PdfPage) -> list[TextRun]:
    with closing(page.get_textpage()) as text_page:
        handle = text_page.raw

        def get_object_address(index: int) -> bytes:
            return bytes(pdfium_c.FPDFText_GetTextObject(handle, index))

        return [
            run
            for _, indexes in groupby(range(text_page.count_chars()), get_object_address)
            for run in _read_object_runs(handle, list(indexes))
        ]


def _read_object_runs(text_page: pdfium_c.FPDF_TEXTPAGE, indexes: list[int]) -> list[TextRun]:
    text_object = pdfium_c.FPDFText_GetTextObject(text_page, indexes[0])
    if not text_object or _is_clipped_away(text_object):
        return []
    characters = list(_iterate_characters(text_page, indexes))
    if not characters:
        return []
    first_index = characters[0][0]
    matrix = pdfium_c.FS_MATRIX()
    pdfium_c.FPDFText_GetMatrix(text_page, first_index, matrix)
    em = complex(matrix.a, matrix.b) * pdfium_c.FPDFText_GetFontSize(text_page, first_index)
    upward = complex(matrix.c, matrix.d) / em if em else 0j
    if not upward.imag:
        return []
    slant = upward.real / upward.imag

    runs: list[TextRun] = []
    x, y, box = ctypes.c_double(), ctypes.c_double(), pdfium_c.FS_RECTF()
    end = 0j
    for index, character, follows_space in characters:
        pdfium_c.FPDFText_GetCharOrigin(text_page, index, x, y)
        pdfium_c.FPDFText_GetLooseCharBox(text_page, index, box)
        start = complex(x.value, y.value)
        if not runs or not -MAX_KERNING_OVERLAP < ((start - end) / em).real < MAX_WORD_GAP:
            runs.append(TextRun([], em))
        # The box is axis-aligned, but at any angle its center is half an advance past the origin.
        center = (complex(box.left + box.right, box.top + box.bottom) / 2 - start) / em
        end = start + 2 * (center.real - center.imag * slant) * em
        runs[-1].glyphs.append(Glyph(character, start, end, follows_space))
    return runs


def _iterate_characters(
    text_page: pdfium_c.FPDF_TEXTPAGE, indexes: list[int]
) -> Iterator[tuple[int, str, bool]]:
    """Yield each visible character's index, its text, and whether a typed space precedes it."""
    follows_space = False
    for index in indexes:
        code = pdfium_c.FPDFText_GetUnicode(text_page, index)
        character = "-" if code in LINE_BREAK_HYPHENS else chr(min(code, sys.maxunicode))
        if character.isspace():
            follows_space = follows_space or not pdfium_c.FPDFText_IsGenerated(text_page, index)
        else:
            yield index, character, follows_space
            follows_space = False


def _is_clipped_away(text_object: pdfium_c.FPDF_PAGEOBJECT) -> bool:
    """CAD programs keep the text outside a viewport in the file, hidden by a clipping path."""
    clip_path = pdfium_c.FPDFPageObj_GetClipPath(text_object)
    for path_index in range(pdfium_c.FPDFClipPath_CountPaths(clip_path)):
        left, bottom, right, top, x, y = (ctypes.c_float() for _ in range(6))
        pdfium_c.FPDFPageObj_GetBounds(text_object, left, bottom, right, top)
        xs, ys = [], []
        for index in range(pdfium_c.FPDFClipPath_CountPathSegments(clip_path, path_index)):
            segment = pdfium_c.FPDFClipPath_GetPathSegment(clip_path, path_index, index)
            pdfium_c.FPDFPathSegment_GetPoint(segment, x, y)
            xs.append(x.value)
            ys.append(y.value)
        if xs and (
            right.value < min(xs)
            or left.value > max(xs)
            or top.value < min(ys)
            or bottom.value > max(ys)
        ):
            return True
    return False

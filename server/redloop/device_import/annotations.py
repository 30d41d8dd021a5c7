"""Reads the text that a drawing carries in annotations instead of page content."""

import ctypes

import pypdfium2.raw as pdfium_c
from pypdfium2 import PdfPage

from redloop.plans.text_lines import TextLine

# AutoCAD draws its SHX fonts as strokes, and attaches the text as an annotation with this title.
SHX_TITLE = "AutoCAD SHX Text"


def read_annotation_lines(page: PdfPage) -> list[TextLine]:
    """Return one line per SHX text or text box, with every character at the box's center."""
    lines = []
    for index in range(pdfium_c.FPDFPage_GetAnnotCount(page)):
        annotation = pdfium_c.FPDFPage_GetAnnot(page, index)
        try:
            box = pdfium_c.FS_RECTF()
            if _is_drawing_text(annotation) and pdfium_c.FPDFAnnot_GetRect(annotation, box):
                text = " ".join(_read_string(annotation, b"Contents").split())
                center = complex(box.left + box.right, box.top + box.bottom) / 2
                lines.append(TextLine(text, [center] * (len(text) + 1), em=0j))
        finally:
            pdfium_c.FPDFPage_CloseAnnot(annotation)
    return lines


def _is_drawing_text(annotation: pdfium_c.FPDF_ANNOTATION) -> bool:
    if pdfium_c.FPDFAnnot_GetSubtype(annotation) == pdfium_c.FPDF_ANNOT_FREETEXT:
        return not pdfium_c.FPDFAnnot_GetFlags(annotation) & pdfium_c.FPDF_ANNOT_FLAG_HIDDEN
    return _read_string(annotation, b"T") == SHX_TITLE


def _read_string(annotation: pdfium_c.FPDF_ANNOTATION, key: bytes) -> str:
    byte_count = pdfium_c.FPDFAnnot_GetStringValue(annotation, key, None, 0)
    buffer = (ctypes.c_ushort * (byte_count // 2))()
    pdfium_c.FPDFAnnot_GetStringValue(annotation, key, buffer, byte_count)
    return bytes(buffer).decode("utf-16-le", errors="replace").removesuffix("\0")

"""Small generated drawings."""

from io import BytesIO
from typing import NamedTuple

import pypdfium2 as pdfium
from reportlab.pdfgen.canvas import Canvas

# 1,200 x 800 pixels: two tiles.
SMALL_PAGE_SIZE = (432, 288)


class PageText(NamedTuple):
    """`x` and `y` are points from the bottom left; `angle` is counterclockwise."""

    text: str
    x: float
    y: float
    font_size: float = 8
    angle: float = 0


def build_pdf(pages, page_size=SMALL_PAGE_SIZE, password=None):
    output = BytesIO()
    canvas = Canvas(output, pagesize=page_size, encrypt=password)
    for page_texts in pages:
        for page_text in page_texts:
            canvas.saveState()
            canvas.translate(page_text.x, page_text.y)
            canvas.rotate(page_text.angle)
            canvas.setFont("Helvetica", page_text.font_size)
            canvas.drawString(0, 0, page_text.text)
            canvas.restoreState()
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def build_title_block(sheet_number="FA-101", title="LEVEL 1 PLAN"):
    return [
        PageText("SHEET TITLE", 330, 62, 4),
        PageText(title, 330, 52, 7),
        PageText("SHEET NUMBER", 330, 34, 4),
        PageText(sheet_number, 330, 12, 20),
    ]


def build_plan_set(*sheet_numbers):
    return build_pdf([build_title_block(sheet_number) for sheet_number in sheet_numbers])


def rotate_pdf(pdf_bytes, rotation):
    output = BytesIO()
    with pdfium.PdfDocument(pdf_bytes) as document:
        for page in document:
            page.set_rotation(rotation)
        document.save(output)
    return output.getvalue()


def list_plan_files(settings):
    return list((settings.media_directory / "plans").rglob("*"))

"""Generates drawings that print text the way CAD programs and printer drivers do."""

import io
from contextlib import contextmanager

import pytest
from reportlab.pdfgen.canvas import Canvas

PAGE_WIDTH = 1200
PAGE_HEIGHT = 800
FONT_NAME = "Helvetica"
FONT_SIZE = 6


def approximate_position(x, y):
    return pytest.approx((x, y), abs=0.002)


class Drawing:
    """Positions are fractions of the unrotated page from its top left corner."""

    def __init__(self):
        self.canvas = Canvas(io.BytesIO(), pagesize=(PAGE_WIDTH, PAGE_HEIGHT))

    def measure_width(self, text):
        return self.canvas.stringWidth(text, FONT_NAME, FONT_SIZE)

    @contextmanager
    def move_origin(self, x, y, angle=0):
        self.canvas.saveState()
        self.canvas.translate(x * PAGE_WIDTH, (1 - y) * PAGE_HEIGHT)
        self.canvas.rotate(angle)
        self.canvas.setFont(FONT_NAME, FONT_SIZE)
        yield self.canvas
        self.canvas.restoreState()

    def draw_label(self, text, x, y, angle=0, **options):
        with self.move_origin(x, y, angle) as canvas:
            canvas.drawCentredString(0, -0.35 * FONT_SIZE, text, **options)

    def draw_part(self, text, part, x, y, angle=0):
        """Draw the slice `part` of a label as its own text object."""
        offset = self.measure_width(text[: part.start]) - self.measure_width(text) / 2
        with self.move_origin(x, y, angle) as canvas:
            canvas.drawString(offset, -0.35 * FONT_SIZE, text[part])

    def draw_characters(self, text, x, y, angle=0):
        for index in range(len(text)):
            self.draw_part(text, slice(index, index + 1), x, y, angle)

    def draw_table(self, rows, x, y, row_pitch=1.5 * FONT_SIZE):
        with self.move_origin(x, y) as canvas:
            for row_index, cells in enumerate(rows):
                for column_index, text in enumerate(cells):
                    canvas.drawString(60 * column_index, -row_pitch * row_index, text)

    def finish_sheet(self, sheet_number, title="LEVEL 1 FIRE ALARM PLAN"):
        self.canvas.setFont(FONT_NAME, 12)
        self.canvas.drawRightString(PAGE_WIDTH - 20, 70, title)
        self.canvas.setFont(FONT_NAME, 30)
        self.canvas.drawRightString(PAGE_WIDTH - 20, 20, sheet_number)
        self.canvas.showPage()

    def build_pdf(self):
        return self.canvas.getpdfdata()

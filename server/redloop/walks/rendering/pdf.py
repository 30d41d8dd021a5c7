"""Lays out a report as a branded PDF."""

from collections.abc import Mapping, Sequence
from functools import partial
from io import BytesIO

from reportlab import rl_config
from reportlab.lib.pagesizes import LETTER
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    CondPageBreak,
    Flowable,
    Frame,
    HRFlowable,
    KeepInFrame,
    PageTemplate,
    Table,
)

from redloop.emails.images import calculate_display_size, downscale_images
from redloop.limits import MEGABYTE
from redloop.walks.rendering import pdf_styles as styles
from redloop.walks.rendering.pdf_text import convert_markdown, convert_plain_text
from redloop.walks.rendering.view import ReportView
from redloop.walks.schemas import ReportPhoto, ReportSection

PAGE_WIDTH, PAGE_HEIGHT = LETTER
MARGIN = 54
TOP_MARGIN = 30
CONTENT_WIDTH = int(PAGE_WIDTH) - 2 * MARGIN
FOOTER_MARGIN = 20
FOOTER_GAP = 4
# The remaining width is for the page number.
FOOTER_WIDTH = CONTENT_WIDTH - 60
MAX_FOOTER_HEIGHT = 96
PAGE_NUMBER_BASELINE = FOOTER_MARGIN + 3
PHOTO_GAP = 12
PHOTO_WIDTH = (CONTENT_WIDTH - PHOTO_GAP) // 2
MAX_PHOTO_HEIGHT = 220
MAX_LOGO_SIZE = (180, 36)
CORNER_RADIUS = 8
# The height of a heading and its first lines.
MIN_SECTION_HEIGHT = 56
# Leaves a shared PDF small enough to attach to an email.
MAX_EXPORTED_PHOTO_BYTES = 7 * MEGABYTE

# ASCII85 would add a quarter to the size of each photo.
rl_config.useA85 = 0


class FittedImage(Flowable):
    """Unlike ReportLab's Image, it keeps no decoded pixels after it is drawn."""

    def __init__(self, content: bytes, max_size: tuple[int, int], corner_radius: int = 0) -> None:
        super().__init__()
        self.content = content
        self.corner_radius = corner_radius
        self.width, self.height = calculate_display_size(content, *max_size)

    def draw(self) -> None:
        outline = self.canv.beginPath()
        outline.roundRect(0, 0, self.width, self.height, self.corner_radius)
        self.canv.clipPath(outline, stroke=0)
        image = ImageReader(BytesIO(self.content))
        self.canv.drawImage(image, 0, 0, self.width, self.height, mask="auto")


def export_report_pdf(view: ReportView) -> bytes:
    max_photo_bytes = MAX_EXPORTED_PHOTO_BYTES // max(1, len(view.photo_paths))
    return render_report_pdf(view, downscale_images(view.photo_paths, max_photo_bytes))


def render_report_pdf(view: ReportView, jpegs: Mapping[str, bytes]) -> bytes:
    """`jpegs` has the keys of `view.photo_paths`; each is embedded without re-encoding."""
    flowables = _build_header(view)
    if view.document.summary:
        flowables.append(convert_plain_text(view.document.summary, styles.BODY))
    if view.document.attention_items:
        flowables.append(_build_attention_box(view.document.attention_items))
    for section in view.document.sections:
        flowables += _build_section(section, jpegs)

    footer = _build_footer(view)
    _, footer_height = footer.wrapOn(Canvas(BytesIO()), FOOTER_WIDTH, MAX_FOOTER_HEIGHT)
    bottom = FOOTER_MARGIN + footer_height + FOOTER_GAP
    height = PAGE_HEIGHT - TOP_MARGIN - bottom
    frame = Frame(MARGIN, bottom, CONTENT_WIDTH, height, leftPadding=0, rightPadding=0)
    output = BytesIO()
    BaseDocTemplate(
        output,
        pagesize=LETTER,
        pageTemplates=[PageTemplate(frames=[frame], onPage=partial(_draw_footer, footer))],
        title=view.document.title,
        author=view.branding.name,
    ).build(flowables)
    return output.getvalue()


def _build_header(view: ReportView) -> list[Flowable]:
    logo_png = view.branding.logo_png
    company_name = convert_plain_text(view.branding.name, styles.HEADING)
    return [
        FittedImage(logo_png, MAX_LOGO_SIZE) if logo_png else company_name,
        HRFlowable("100%", thickness=2, color=styles.ACCENT_COLOR, spaceBefore=10, spaceAfter=16),
        convert_plain_text(f"Walk report · {view.project_name}".upper(), styles.LABEL),
        convert_plain_text(view.document.title, styles.TITLE),
        convert_plain_text(view.byline, styles.SECONDARY),
    ]


def _build_attention_box(items: Sequence[str]) -> Flowable:
    heading = convert_plain_text("Needs attention", styles.WARNING_HEADING)
    return Table(
        [[heading], *([convert_plain_text(item, styles.BODY)] for item in items)],
        colWidths=[CONTENT_WIDTH],
        style=[
            ("BACKGROUND", (0, 0), (-1, -1), styles.WARNING_FILL_COLOR),
            ("LEFTPADDING", (0, 0), (-1, -1), 12),
            ("TOPPADDING", (0, 0), (0, 0), 9),
            ("TOPPADDING", (0, 1), (-1, -1), 0),
            ("BOTTOMPADDING", (0, -1), (0, -1), 9),
        ],
        cornerRadii=[CORNER_RADIUS] * 4,
        splitInRow=1,
        spaceBefore=8,
    )


def _build_section(section: ReportSection, jpegs: Mapping[str, bytes]) -> list[Flowable]:
    photo_rows = [
        _build_photo_row(section.photos[index : index + 2], jpegs)
        for index in range(0, len(section.photos), 2)
    ]
    first_row_height = photo_rows[0].wrap(CONTENT_WIDTH, PAGE_HEIGHT)[1] if photo_rows else 0
    return [
        CondPageBreak(MIN_SECTION_HEIGHT + first_row_height),
        convert_plain_text(section.heading, styles.HEADING),
        *convert_markdown(section.text),
        *photo_rows,
    ]


def _build_photo_row(photos: Sequence[ReportPhoto], jpegs: Mapping[str, bytes]) -> Flowable:
    cells = [
        [
            FittedImage(jpegs[str(photo.media_id)], (PHOTO_WIDTH, MAX_PHOTO_HEIGHT), CORNER_RADIUS),
            convert_plain_text(" ".join(photo.caption.split()), styles.CAPTION),
        ]
        for photo in photos
    ]
    return Table(
        [cells],
        colWidths=[PHOTO_WIDTH + PHOTO_GAP, PHOTO_WIDTH][: len(cells)],
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("RIGHTPADDING", (0, 0), (-1, -1), 0),
            ("RIGHTPADDING", (0, 0), (0, 0), PHOTO_GAP),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 5),
        ],
        hAlign="LEFT",
    )


def _build_footer(view: ReportView) -> Flowable:
    paragraph = convert_plain_text(view.branding.footer or view.branding.name, styles.SECONDARY)
    return KeepInFrame(FOOTER_WIDTH, MAX_FOOTER_HEIGHT, [paragraph], mode="shrink")


def _draw_footer(footer: Flowable, canvas: Canvas, _template: BaseDocTemplate) -> None:
    footer.drawOn(canvas, MARGIN, FOOTER_MARGIN)
    canvas.setFont(styles.SECONDARY.fontName, styles.SECONDARY.fontSize)
    canvas.setFillColor(styles.SUBTLE_TEXT_COLOR)
    canvas.drawRightString(
        PAGE_WIDTH - MARGIN, PAGE_NUMBER_BASELINE, f"Page {canvas.getPageNumber()}"
    )

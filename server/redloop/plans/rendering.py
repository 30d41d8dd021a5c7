"""Renders a page of a stored PDF to an overview, a thumbnail and tiles."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from io import BytesIO
from math import ceil
from pathlib import Path
from uuid import UUID, uuid4

import pypdfium2 as pdfium
from PIL import Image

from redloop.media.storage import write_file_atomically_sync
from redloop.models.plans import SheetRevision
from redloop.plans import storage
from redloop.plans.pdf import POINTS_PER_INCH, open_pdf
from redloop.plans.storage import TILE_SIZE
from redloop.settings import Settings
from redloop.wire import remove_unstorable_characters

TILE_DPI = 200
OVERVIEW_SIZE = 2048
THUMBNAIL_SIZE = 640
ENCODER_THREAD_COUNT = 4
RENDER_FLAGS = pdfium.raw.FPDF_ANNOT | pdfium.raw.FPDF_REVERSE_BYTE_ORDER
WHITE = (255, 255, 255, 255)

# Threads created per page would each grow another malloc arena, and with it the worker's memory.
_encoder_pool = ThreadPoolExecutor(ENCODER_THREAD_COUNT)


def render_revision(
    settings: Settings, project_id: UUID, source_id: UUID, page_index: int
) -> SheetRevision:
    """Write the images of a page and return its unsaved row. This takes seconds: hold no lock.

    The PDF is opened per page, because PDFium keeps a document's fonts and images until it closes.
    """
    with open_pdf(storage.get_source_path(settings, source_id)) as document:
        page = document[page_index]
        width, height = _scale_size(page.get_size(), TILE_DPI / POINTS_PER_INCH)
        text = page.get_textpage().get_text_range().replace("\r\n", "\n")
        revision = SheetRevision(
            id=uuid4(),
            project_id=project_id,
            source_id=source_id,
            page_index=page_index,
            width=width,
            height=height,
            text=remove_unstorable_characters(text),
        )
        _write_overview(settings, revision, page)
        _write_tiles(settings, revision, page)
    return revision


def _write_overview(settings: Settings, revision: SheetRevision, page: pdfium.PdfPage) -> None:
    scale = min(1, OVERVIEW_SIZE / max(revision.width, revision.height))
    width, height = _scale_size((revision.width, revision.height), scale)
    image = _render_rows(page, (width, height), top=0, bottom=height)
    _write_image(settings, image, storage.get_overview_path(settings, revision))
    image.thumbnail((THUMBNAIL_SIZE, THUMBNAIL_SIZE))
    _write_image(settings, image, storage.get_thumbnail_path(settings, revision))


def _write_tiles(settings: Settings, revision: SheetRevision, page: pdfium.PdfPage) -> None:
    """Render one row of tiles at a time: a whole 60 x 60 in page would take 576 MB."""
    page_size = (revision.width, revision.height)

    def write_tile(row_image: Image.Image, column: int, row: int) -> None:
        left = column * TILE_SIZE
        tile = row_image.crop((left, 0, min(left + TILE_SIZE, revision.width), row_image.height))
        _write_image(settings, tile, storage.get_tile_path(settings, revision, column, row))

    for row, top in enumerate(range(0, revision.height, TILE_SIZE)):
        row_image = _render_rows(page, page_size, top, min(top + TILE_SIZE, revision.height))
        columns = range(ceil(revision.width / TILE_SIZE))
        futures = [_encoder_pool.submit(write_tile, row_image, column, row) for column in columns]
        for future in futures:
            future.result()


def _render_rows(
    page: pdfium.PdfPage, page_size: tuple[int, int], top: int, bottom: int
) -> Image.Image:
    """Render the pixel rows from `top` to `bottom` of `page`, scaled to `page_size`.

    PdfPage.render takes its crop in points and rounds it up, which would shift rows by a pixel.
    """
    bitmap = pdfium.PdfBitmap.new_native(
        page_size[0], bottom - top, pdfium.raw.FPDFBitmap_BGRx, rev_byteorder=True
    )
    with closing(bitmap):
        bitmap.fill_rect(WHITE, 0, 0, bitmap.width, bitmap.height)
        pdfium.raw.FPDF_RenderPageBitmap(bitmap, page, 0, -top, *page_size, 0, RENDER_FLAGS)
        image: Image.Image = bitmap.to_pil()
    return image


def _scale_size(size: tuple[float, float], scale: float) -> tuple[int, int]:
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def _write_image(settings: Settings, image: Image.Image, path: Path) -> None:
    output = BytesIO()
    # In lossless mode `method` and `quality` set the effort. These give a third of a PNG's size.
    image.save(output, "WEBP", lossless=True, method=1, quality=0)
    write_file_atomically_sync(settings, path, output.getvalue())

"""The only entry to PDFium, which is not thread-safe, even across documents."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from io import BytesIO
from pathlib import Path
from threading import RLock

import pypdfium2 as pdfium
from PIL import Image

from redloop.errors import ErrorCode, ServiceError
from redloop.limits import MAX_PLAN_BYTES, MAX_PLAN_PAGE_COUNT, MAX_PLAN_PAGE_INCHES, MEGABYTE

POINTS_PER_INCH = 72
ENCRYPTION_ERROR_CODES = (pdfium.raw.FPDF_ERR_PASSWORD, pdfium.raw.FPDF_ERR_SECURITY)

_pdfium_lock = RLock()


class PlanFileError(ServiceError):
    """A refused plan file. Its `detail` is written for the user who supplied the file."""


@contextmanager
def open_pdf(path: Path) -> Iterator[pdfium.PdfDocument]:
    """Open a plan within the limits, holding the PDFium lock. Use no PDFium object afterwards."""
    if path.stat().st_size > MAX_PLAN_BYTES:
        message = f"The file is larger than {MAX_PLAN_BYTES // MEGABYTE} MB."
        raise PlanFileError(ErrorCode.LIMIT_EXCEEDED, message)
    try:
        with _pdfium_lock, closing(pdfium.PdfDocument(path)) as document:
            _require_page_limits(document)
            yield document
    except pdfium.PdfiumError as error:
        if error.err_code in ENCRYPTION_ERROR_CODES:
            message = "The PDF is encrypted with a password. Save a copy without one and use that."
            raise PlanFileError(ErrorCode.FILE_ENCRYPTED, message) from error
        message = "The file is damaged or is not a PDF. Download or export it again."
        raise PlanFileError(ErrorCode.FILE_DAMAGED, message) from error


def build_image_pdf(image: Image.Image, dpi: float) -> bytes:
    """Return a PDF whose one page is `image`, compressed without loss."""
    width, height = (side * POINTS_PER_INCH / dpi for side in image.size)
    output = BytesIO()
    with _pdfium_lock, closing(pdfium.PdfDocument.new()) as document:
        image_object = pdfium.PdfImage.new(document)
        with closing(pdfium.PdfBitmap.from_pil(image)) as bitmap:
            image_object.set_bitmap(bitmap)
        image_object.set_matrix(pdfium.PdfMatrix().scale(width, height))
        page = document.new_page(width, height)
        page.insert_obj(image_object)
        page.gen_content()
        document.save(output)
    return output.getvalue()


def require_page_count(page_count: int) -> None:
    if page_count > MAX_PLAN_PAGE_COUNT:
        message = f"The set has {page_count} pages; the limit is {MAX_PLAN_PAGE_COUNT}."
        raise PlanFileError(ErrorCode.LIMIT_EXCEEDED, message)


def _require_page_limits(document: pdfium.PdfDocument) -> None:
    require_page_count(len(document))
    for page_index in range(len(document)):
        width, height = (side / POINTS_PER_INCH for side in document.get_page_size(page_index))
        if round(max(width, height), 1) > MAX_PLAN_PAGE_INCHES:
            message = (
                f"Page {page_index + 1} measures {width:.3g} × {height:.3g} in; "
                f"the limit is {MAX_PLAN_PAGE_INCHES} × {MAX_PLAN_PAGE_INCHES} in."
            )
            raise PlanFileError(ErrorCode.LIMIT_EXCEEDED, message)

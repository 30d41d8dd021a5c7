"""Reads an HTML page or PDF from stdin, and writes its text to stdout.

It runs as a child process: a hostile file can then be killed at the timeout, cannot crash the API,
and never holds the PDFium lock. The one argument is the charset of the response, or empty.
"""

import re
import sys
from itertools import islice

import pypdfium2 as pdfium
from bs4 import BeautifulSoup

PDF_SIGNATURE = b"%PDF-"
MAX_PDF_PAGE_COUNT = 300
MAX_PAGE_TEXT_LENGTH = 1_000_000
HIDDEN_TAGS = ["script", "style", "noscript", "template", "svg", "nav", "footer"]
BLOCK_TAGS = ["title", "h1", "h2", "h3", "h4", "p", "div", "li", "dd", "tr", "br"]


def extract_pdf_text(content: bytes) -> str:
    pages = islice(pdfium.PdfDocument(content), MAX_PDF_PAGE_COUNT)
    return "\n".join(page.get_textpage().get_text_range() for page in pages)


def extract_html_text(content: bytes, charset: str | None) -> str:
    document = BeautifulSoup(content, "html.parser", from_encoding=charset)
    for element in document.find_all(HIDDEN_TAGS):
        element.extract()
    # Specifications are mostly tables, whose cells mean nothing without their row.
    for cell in document.find_all(["td", "th"]):
        cell.append(" | ")
    for block in document.find_all(BLOCK_TAGS):
        block.append("\N{PARAGRAPH SEPARATOR}")
    return re.sub(r"[\r\n]", " ", document.get_text())


def extract_text(content: bytes, charset: str | None) -> str:
    is_pdf = content.startswith(PDF_SIGNATURE)
    text = extract_pdf_text(content) if is_pdf else extract_html_text(content, charset)
    lines = (" ".join(line.split()) for line in text.splitlines())
    return "\n".join(filter(None, lines))[:MAX_PAGE_TEXT_LENGTH]


if __name__ == "__main__":
    page_text = extract_text(sys.stdin.buffer.read(), sys.argv[1] or None)
    sys.stdout.buffer.write(page_text.encode(errors="replace"))

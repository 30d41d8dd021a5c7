"""Reads the cells of a CSV or XLSX file as text."""

import csv
import io
import re
import warnings
import zlib
from collections.abc import Iterable, Iterator, Sequence
from datetime import date, time, timedelta
from itertools import count
from zipfile import BadZipFile, ZipFile

from bs4 import UnicodeDammit
from openpyxl import load_workbook
from openpyxl.cell import Cell, MergedCell

from redloop.errors import ErrorCode, ServiceError
from redloop.limits import MAX_DEVICE_LIST_BYTES, MEGABYTE
from redloop.wire import remove_unstorable_characters

ZIP_SIGNATURE = b"PK\x03\x04"
# The container of both .xls files and password-protected .xlsx files.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
CSV_DELIMITERS = ",;\t|"
FORMULA_PREFIXES = ("=", "+", "-", "@")
MAX_EXPANDED_BYTES = 3 * MAX_DEVICE_LIST_BYTES
MAX_COLUMN_COUNT = 100
MAX_WORKSHEET_COUNT = 100
MAX_WORKSHEET_ROW_COUNT = 1_048_576
# Includes the rows that hold only formatting.
MAX_STORED_ROW_COUNT = 100_000
ZERO_PADDED_FORMAT = re.compile(r"0+(\.0+)?")
CONTROL_CHARACTERS = re.compile(r"[\x01-\x1f\x7f]")
# openpyxl has no exception class of its own for malformed content.
WORKBOOK_ERRORS = (
    AttributeError,
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
    zlib.error,
)

NumberedRow = tuple[int, list[str]]
WorksheetCell = Cell | MergedCell


class DeviceListError(ServiceError):
    """A refused list. `problems` are sentences for the person who has to correct the file."""

    def __init__(self, code: ErrorCode, *problems: str) -> None:
        super().__init__(code, "\n".join(problems))


class CsvSyntaxError(DeviceListError):
    """Text that is not valid CSV under the delimiter that was tried."""


class DateText(str):
    """A cell that holds a date, which is what Excel makes of a typed label such as 2-14."""


def iterate_tables(content: bytes) -> Iterator[tuple[str, Iterator[NumberedRow]]]:
    """Yield each visible worksheet's name and non-empty rows; for CSV, the rows per delimiter."""
    if len(content) > MAX_DEVICE_LIST_BYTES:
        problem = f"A device list can be up to {MAX_DEVICE_LIST_BYTES // MEGABYTE} MB."
        raise DeviceListError(ErrorCode.LIMIT_EXCEEDED, problem)
    if content.startswith(OLE_SIGNATURE):
        raise DeviceListError(
            ErrorCode.FILE_ENCRYPTED,
            "This workbook has a password or is in the old XLS format. "
            "Save it as XLSX or CSV without a password.",
        )
    if content.startswith(ZIP_SIGNATURE):
        return _iterate_worksheets(content)
    text = UnicodeDammit(content, user_encodings=["utf-8", "windows-1252"]).unicode_markup or ""
    return (("", _iterate_csv_rows(text, delimiter)) for delimiter in CSV_DELIMITERS)


def _iterate_csv_rows(text: str, delimiter: str) -> Iterator[NumberedRow]:
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 0
    try:
        for row_number, values in enumerate(reader, start=1):
            if any(values) and any(cells := [_clean_text(v) for v in values[:MAX_COLUMN_COUNT]]):
                yield row_number, cells
    except csv.Error as error:
        problem = f"Row {row_number + 1} can’t be read as CSV. Check its quotation marks."
        raise CsvSyntaxError(ErrorCode.FILE_DAMAGED, problem) from error


def _iterate_worksheets(content: bytes) -> Iterator[tuple[str, Iterator[NumberedRow]]]:
    try:
        _require_bounded_expansion(content)
        with warnings.catch_warnings(action="ignore", category=UserWarning):
            workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    except WORKBOOK_ERRORS as error:
        raise _create_damaged_workbook_error() from error
    if len(workbook.worksheets) > MAX_WORKSHEET_COUNT:
        raise _create_large_workbook_error(f"has more than {MAX_WORKSHEET_COUNT} worksheets")
    row_counter = count(1)
    for worksheet in workbook.worksheets:
        if worksheet.sheet_state == "visible":
            # Explicit bounds, because some exporters declare wrong dimensions.
            rows = worksheet.iter_rows(max_row=MAX_WORKSHEET_ROW_COUNT, max_col=MAX_COLUMN_COUNT)
            yield worksheet.title, _iterate_worksheet_rows(rows, row_counter)


def _require_bounded_expansion(content: bytes) -> None:
    # zipfile never returns more than an entry's declared size.
    with ZipFile(io.BytesIO(content)) as archive:
        expanded_bytes = sum(entry.file_size for entry in archive.infolist())
    if expanded_bytes > MAX_EXPANDED_BYTES:
        cause = f"expands to more than {MAX_EXPANDED_BYTES // MEGABYTE} MB"
        raise _create_large_workbook_error(cause)


def _iterate_worksheet_rows(
    rows: Iterable[Sequence[WorksheetCell]], row_counter: Iterator[int]
) -> Iterator[NumberedRow]:
    previous_row = None
    try:
        for row_number, row in enumerate(rows, start=1):
            # openpyxl yields one shared tuple for all the rows that the file omits.
            if row is previous_row:
                continue
            previous_row = row
            if next(row_counter) > MAX_STORED_ROW_COUNT:
                raise _create_large_workbook_error(f"uses more than {MAX_STORED_ROW_COUNT:,} rows")
            if any(cells := [_format_cell(cell) for cell in row]):
                yield row_number, cells
    except WORKBOOK_ERRORS as error:
        raise _create_damaged_workbook_error() from error


def _format_cell(cell: WorksheetCell) -> str:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, date | time | timedelta):
        return DateText(value)
    if isinstance(value, int | float):
        return _format_number(value, cell.number_format)
    return _clean_text(str(value))


def _format_number(value: float, number_format: str) -> str:
    """Keep the zeros that the cell displays: labels 007 and 1.10 are stored as 7 and 1.1."""
    decimal_count = len(number_format.partition(".")[2])
    if ZERO_PADDED_FORMAT.fullmatch(number_format) and round(value, decimal_count) == value:
        return f"{value:0{len(number_format)}.{decimal_count}f}"
    return f"{value:.15g}"


def _clean_text(text: str) -> str:
    return " ".join(CONTROL_CHARACTERS.sub(" ", remove_unstorable_characters(text)).split())


def _create_large_workbook_error(cause: str) -> DeviceListError:
    problem = f"This workbook {cause}. Save the device list alone as CSV."
    return DeviceListError(ErrorCode.LIMIT_EXCEEDED, problem)


def _create_damaged_workbook_error() -> DeviceListError:
    problem = "This file is damaged or isn’t an XLSX workbook. Save it again as XLSX or CSV."
    return DeviceListError(ErrorCode.FILE_DAMAGED, problem)

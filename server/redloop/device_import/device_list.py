"""Reads and validates a device list."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain, islice

from redloop.device_import.columns import find_columns
from redloop.device_import.labels import build_label_key
from redloop.device_import.spreadsheet import (
    CsvSyntaxError,
    DateText,
    DeviceListError,
    NumberedRow,
    iterate_tables,
)
from redloop.errors import ErrorCode
from redloop.limits import MAX_DEVICE_LIST_ROW_COUNT, MAX_TITLE_LENGTH

HEADER_SEARCH_ROW_COUNT = 30
MAX_REPORTED_PROBLEM_COUNT = 20
FORMULA_ERRORS = {"#DIV/0!", "#N/A", "#NAME?", "#NULL!", "#NUM!", "#REF!", "#VALUE!"}


@dataclass(frozen=True)
class ListedDevice:
    row_number: int
    label: str
    device_type: str = ""
    sheet_number: str = ""
    location: str = ""
    circuit: str = ""
    x: float | None = None
    y: float | None = None


@dataclass(frozen=True)
class DeviceTable:
    worksheet_name: str
    header: list[str]
    columns: dict[str, list[int]]
    rows: Iterator[NumberedRow]


def read_device_list(content: bytes) -> list[ListedDevice]:
    """Return the devices of a CSV or XLSX file, or raise DeviceListError naming each bad row."""
    tables = _find_tables(content)
    devices = []
    problems = []
    row_names_by_key: dict[str, str] = {}
    for table, (row_number, cells) in _list_rows(tables):
        row_name = f"{row_number} of “{table.worksheet_name}”" if tables[1:] else str(row_number)
        try:
            device = _parse_row(table, row_number, cells)
        except ValueError as error:
            problems.append(f"Row {row_name}: {error}.")
            continue
        devices.append(device)
        first_row_name = row_names_by_key.setdefault(build_label_key(device.label), row_name)
        if first_row_name != row_name:
            problems.append(f"Row {row_name}: “{device.label}” is also in row {first_row_name}.")
    omitted_count = len(problems) - MAX_REPORTED_PROBLEM_COUNT
    if omitted_count > 0:
        problems[MAX_REPORTED_PROBLEM_COUNT:] = [f"And {omitted_count:,} more."]
    if problems:
        raise DeviceListError(ErrorCode.VALIDATION_FAILED, *problems)
    return devices


def _find_tables(content: bytes) -> list[DeviceTable]:
    """Per worksheet, choose the header row (and CSV delimiter) that names the most columns."""
    tables: dict[str, DeviceTable] = {}
    for name, rows in iterate_tables(content):
        first_rows: list[NumberedRow] = []
        try:
            first_rows.extend(islice(rows, HEADER_SEARCH_ROW_COUNT))
        except CsvSyntaxError:
            # Without a header, the cause is a delimiter that the file does not use.
            if any("label" in find_columns(cells) for _, cells in first_rows):
                raise
        for index, (_, cells) in enumerate(first_rows):
            columns = find_columns(cells)
            best_column_count = len(tables[name].columns) if name in tables else 0
            if "label" in columns and len(columns) > best_column_count:
                remaining_rows = chain(first_rows[index + 1 :], rows)
                tables[name] = DeviceTable(name, cells, columns, remaining_rows)
    if not tables:
        problem = "No column is named “Label”. Use a CSV or XLSX file with a header row."
        raise DeviceListError(ErrorCode.VALIDATION_FAILED, problem)
    for table in tables.values():
        _require_distinct_headers(table)
    return list(tables.values())


def _require_distinct_headers(table: DeviceTable) -> None:
    for first_index, *other_indexes in table.columns.values():
        if other_indexes:
            problem = f"More than one column is named “{table.header[first_index]}”. Keep one."
            raise DeviceListError(ErrorCode.VALIDATION_FAILED, problem)


def _list_rows(tables: list[DeviceTable]) -> list[tuple[DeviceTable, NumberedRow]]:
    all_rows = ((table, row) for table in tables for row in table.rows)
    rows = list(islice(all_rows, MAX_DEVICE_LIST_ROW_COUNT + 1))
    if len(rows) > MAX_DEVICE_LIST_ROW_COUNT:
        problem = f"A device list holds up to {MAX_DEVICE_LIST_ROW_COUNT:,} rows."
        raise DeviceListError(ErrorCode.LIMIT_EXCEEDED, problem)
    # Paginated reports repeat the header.
    rows = [(table, (number, cells)) for table, (number, cells) in rows if cells != table.header]
    if not rows:
        raise DeviceListError(ErrorCode.VALIDATION_FAILED, "The list has a header but no devices.")
    return rows


def _parse_row(table: DeviceTable, row_number: int, cells: list[str]) -> ListedDevice:
    if any(cells[len(table.header) :]):
        raise ValueError("it has more cells than the header has columns")
    values = {
        field: cells[index] if index < len(cells) else ""
        for field, (index,) in table.columns.items()
    }
    for field, value in values.items():
        if len(value) > MAX_TITLE_LENGTH:
            name = field.replace("_", " ")
            raise ValueError(f"the {name} is longer than {MAX_TITLE_LENGTH} characters")
    _validate_label(values["label"])
    x, y = (_parse_fraction(axis, values.pop(axis, "")) for axis in ("x", "y"))
    if (x is None) != (y is None):
        raise ValueError("give both x and y, or neither")
    return ListedDevice(row_number, **values, x=x, y=y)


def _validate_label(label: str) -> None:
    if not label:
        raise ValueError("the label is empty")
    if not any(map(str.isalnum, label)):
        raise ValueError(f"the label “{label}” has no letter or digit")
    if isinstance(label, DateText):
        raise ValueError("the label was saved as a date; format the column as text and retype it")
    if label in FORMULA_ERRORS:
        raise ValueError(f"the label is the formula error {label}")


def _parse_fraction(axis: str, text: str) -> float | None:
    if not text:
        return None
    problem = f"{axis} is “{text}”, but must be a number from 0 to 1"
    try:
        number = float(text.removesuffix("%").replace(",", "."))
    except ValueError:
        raise ValueError(problem) from None
    fraction = number / 100 if text.endswith("%") else number
    if not 0 <= fraction <= 1:
        raise ValueError(problem)
    return fraction

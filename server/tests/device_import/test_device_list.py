import io
from datetime import date
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from redloop.device_import.device_list import read_device_list
from redloop.device_import.spreadsheet import (
    MAX_EXPANDED_BYTES,
    MAX_STORED_ROW_COUNT,
    OLE_SIGNATURE,
    DeviceListError,
)
from redloop.limits import MAX_DEVICE_LIST_BYTES, MAX_DEVICE_LIST_ROW_COUNT

CLEAN_LIST = 'Label,Type,Location,X,Y\nS•1,Strobe,"Café, east",0.25,0.5\n'
SAVED_LISTS = {
    "clean": CLEAN_LIST.encode(),
    "byte order mark": CLEAN_LIST.encode("utf-8-sig"),
    "Windows code page": CLEAN_LIST.replace("\n", "\r\n").encode("cp1252"),
    "Unicode text": "Label\tType\tRoom\tX\tY\nS•1\tStrobe\tCafé, east\t25%\t50%".encode("utf-16"),
    "semicolons": "sep=;\nLabel;Type;Location;X;Y\nS•1;Strobe;Café, east;0,25;0,5".encode(),
    "title and empty rows": f"Cedar Ridge; devices,,\n\n{CLEAN_LIST},,,,\n\n".encode(),
    "other headers": 'y,X, DEVICE_TYPE ,Room,label\n.5,.25,Strobe,"Café, east", S•1 '.encode(),
    "repeated header": f"{CLEAN_LIST}Label,Type,Location,X,Y\n".encode(),
}


def build_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def serialize_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_empty_rows_workbook(row_count):
    workbook = Workbook(write_only=True)
    worksheet = workbook.create_sheet()
    for _ in range(row_count):
        worksheet.append([])
    return serialize_workbook(workbook)


def build_archive(entry_content):
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", entry_content)
    return output.getvalue()


def build_long_list(row_count):
    return "\n".join(["Label", *(f"D{number}" for number in range(row_count))]).encode()


def list_problems(content):
    with pytest.raises(DeviceListError) as raised:
        read_device_list(content)
    return raised.value.detail.splitlines()


@pytest.mark.parametrize("content", SAVED_LISTS.values(), ids=SAVED_LISTS)
def test_list_reads_the_same_however_it_was_saved(content):
    [device] = read_device_list(content)

    assert (device.label, device.device_type, device.location) == ("S•1", "Strobe", "Café, east")
    assert (device.x, device.y) == (0.25, 0.5)


def test_workbook_is_read_from_the_worksheet_with_labels():
    workbook = build_workbook([["Device list"], [], [None, "LABEL"], [None, "SD-1"]])
    workbook.create_sheet("Cover", 0).append(["Cedar Ridge Medical"])

    [device] = read_device_list(serialize_workbook(workbook))

    assert (device.row_number, device.label) == (4, "SD-1")


def test_workbook_with_a_worksheet_per_floor_is_read_whole():
    workbook = build_workbook([["Label"], ["SD-1"]])
    workbook.copy_worksheet(workbook.active)["A2"] = "SD-2"

    devices = read_device_list(serialize_workbook(workbook))

    assert [device.label for device in devices] == ["SD-1", "SD-2"]


def test_problem_names_its_worksheet_when_there_are_several():
    workbook = build_workbook([["Label"], ["SD-1"]])
    workbook.copy_worksheet(workbook.active).title = "Level 2"

    problems = list_problems(serialize_workbook(workbook))

    assert problems == ["Row 2 of “Level 2”: “SD-1” is also in row 2 of “Sheet”."]


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [(101, "General", "101"), (7, "000", "007"), (1.1, "0.00", "1.10")],
)
def test_numeric_label_reads_as_displayed(value, number_format, expected):
    workbook = build_workbook([["Label"], [value]])
    workbook.active["A2"].number_format = number_format

    assert read_device_list(serialize_workbook(workbook))[0].label == expected


def test_formatted_last_row_of_a_worksheet_is_ignored():
    workbook = build_workbook([["Label"], ["SD-1"]])
    workbook.active["A1048576"].number_format = "0.00"

    assert len(read_device_list(serialize_workbook(workbook))) == 1


def test_label_converted_to_a_date_is_refused():
    content = serialize_workbook(build_workbook([["Label"], [date(2026, 2, 14)]]))

    assert list_problems(content)[0].startswith("Row 2: the label was saved as a date")


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        ("nac2–14,,", "Row 5: “nac2–14” is also in row 3."),
        (",0.1,0.2", "Row 5: the label is empty."),
        ("---", "Row 5: the label “---” has no letter or digit."),
        ("D" * 201, "Row 5: the label is longer than 200 characters."),
        ("#REF!", "Row 5: the label is the formula error #REF!."),
        ("SD-1,12,0.2", "Row 5: x is “12”, but must be a number from 0 to 1."),
        ("SD-1,0.1,nan", "Row 5: y is “nan”, but must be a number from 0 to 1."),
        ("SD-1,0.1", "Row 5: give both x and y, or neither."),
        ("SD-1,0,1,0,2", "Row 5: it has more cells than the header has columns."),
        ('"SD-1,,\nSD-2,,', "Row 5 can’t be read as CSV. Check its quotation marks."),
    ],
)
def test_bad_row_is_named_with_its_number(row, expected):
    assert list_problems(f"Devices\nLabel,X,Y\nNAC 2-14,,\n\n{row}\n".encode()) == [expected]


def test_long_list_of_problems_is_truncated():
    problems = list_problems(b"Label\n" + b"SD-1\n" * 31)

    assert problems[20:] == ["And 10 more."]


def test_list_at_the_row_limit_is_read():
    devices = read_device_list(build_long_list(MAX_DEVICE_LIST_ROW_COUNT))

    assert len(devices) == MAX_DEVICE_LIST_ROW_COUNT


@pytest.mark.parametrize(
    ("build_content", "expected"),
    [
        (lambda: b"", "No column is named “Label”"),
        (lambda: b"Name,Type\nSD-1,Smoke", "No column is named “Label”"),
        (lambda: b"Label,Type\n", "no devices"),
        (lambda: b"Label,label\nSD-1,SD-2", "More than one column is named “Label”"),
        (lambda: OLE_SIGNATURE + bytes(512), "has a password"),
        (lambda: build_archive(b"")[:40], "damaged"),
        (lambda: build_archive(b""), "isn’t an XLSX workbook"),
        (lambda: build_archive(bytes(MAX_EXPANDED_BYTES + 1)), "expands to more than 30 MB"),
        (lambda: build_empty_rows_workbook(MAX_STORED_ROW_COUNT + 1), "more than 100,000 rows"),
        (lambda: bytes(MAX_DEVICE_LIST_BYTES + 1), "up to 10 MB"),
        (lambda: build_long_list(MAX_DEVICE_LIST_ROW_COUNT + 1), "up to 20,000 rows"),
    ],
)
def test_refused_file_names_the_cause(build_content, expected):
    [problem] = list_problems(build_content())

    assert expected in problem

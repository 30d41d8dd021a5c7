"""Recognizes the header row of a device list."""

import re

from redloop.device_import.labels import normalize_spelling

# Per field, the headers in order of preference, without case, spaces and punctuation.
HEADERS_BY_FIELD = {
    "label": ("label", "devicelabel", "labels", "tag", "devicetag", "deviceid"),
    "device_type": ("devicetype", "type"),
    "sheet_number": ("sheet", "sheetnumber", "sheetno", "drawing", "drawingnumber", "drawingno"),
    "location": ("location", "devicelocation", "room"),
    "circuit": ("circuit", "circuitnumber", "circuitno", "loop"),
    "x": ("x",),
    "y": ("y",),
}
HEADER_DECORATION = re.compile(r"\([^()]*\)|[\W_]")


def build_header_key(header: str) -> str:
    return HEADER_DECORATION.sub("", normalize_spelling(header))


def find_columns(cells: list[str]) -> dict[str, list[int]]:
    """Return, per field that `cells` name, the indexes of the columns with its best header."""
    keys = [build_header_key(cell) for cell in cells]
    columns = {}
    for field, headers in HEADERS_BY_FIELD.items():
        header = next((header for header in headers if header in keys), None)
        if header is not None:
            columns[field] = [index for index, key in enumerate(keys) if key == header]
    return columns

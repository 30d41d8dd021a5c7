"""Images cut from the tiles of a revision."""

from io import BytesIO
from itertools import product
from math import ceil

from PIL import Image, ImageDraw

from redloop.models.plans import SheetRevision
from redloop.plans.storage import TILE_SIZE, get_tile_path
from redloop.settings import Settings

SNAPSHOT_WIDTH = 1000
SNAPSHOT_HEIGHT = 600
PIN_WIDTH = 60
PIN_HEIGHT = 88
PIN_COLOR = "#D1261C"
# ImageDraw does not antialias, so the pin is drawn larger and then reduced.
PIN_SUPERSAMPLING = 4


def crop_revision(
    settings: Settings, revision: SheetRevision, box: tuple[int, int, int, int]
) -> Image.Image:
    """Return `box` (left, top, right, bottom, in tile pixels), white where it is off the sheet."""
    left, top, right, bottom = box
    image = Image.new("RGB", (right - left, bottom - top), "white")
    columns = _list_tile_indexes(left, right, revision.width)
    rows = _list_tile_indexes(top, bottom, revision.height)
    for column, row in product(columns, rows):
        with Image.open(get_tile_path(settings, revision, column, row)) as tile:
            image.paste(tile, (column * TILE_SIZE - left, row * TILE_SIZE - top))
    return image


def render_snapshot(settings: Settings, revision: SheetRevision, x: float, y: float) -> bytes:
    """Return a PNG centered on the sheet fractions `x` and `y`, with a pin that points there."""
    center_x, center_y = SNAPSHOT_WIDTH // 2, SNAPSHOT_HEIGHT // 2
    left = round(x * revision.width) - center_x
    top = round(y * revision.height) - center_y
    box = (left, top, left + SNAPSHOT_WIDTH, top + SNAPSHOT_HEIGHT)
    image = crop_revision(settings, revision, box)
    pin = _draw_pin()
    image.paste(pin, (center_x - PIN_WIDTH // 2, center_y - PIN_HEIGHT), mask=pin)
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def _list_tile_indexes(start: int, end: int, sheet_length: int) -> range:
    return range(max(start, 0) // TILE_SIZE, ceil(min(end, sheet_length) / TILE_SIZE))


def _draw_pin() -> Image.Image:
    pin = Image.new("RGBA", (PIN_WIDTH * PIN_SUPERSAMPLING, PIN_HEIGHT * PIN_SUPERSAMPLING))
    radius = pin.width / 2
    tangent_points = [(radius * 0.145, radius * 1.517), (radius * 1.855, radius * 1.517)]
    draw = ImageDraw.Draw(pin)
    draw.polygon([*tangent_points, (radius, pin.height)], fill=PIN_COLOR)
    for radius_ratio, color in [(1, PIN_COLOR), (0.45, "white"), (0.22, PIN_COLOR)]:
        draw.circle((radius, radius), radius * radius_ratio, fill=color)
    return pin.reduce(PIN_SUPERSAMPLING)

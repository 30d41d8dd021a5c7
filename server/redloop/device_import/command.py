"""The `redloop locate-devices` command."""

import csv
import io
from collections import Counter
from contextlib import closing
from pathlib import Path

import click

from redloop.device_import.device_list import read_device_list
from redloop.device_import.placement import FloorPlanPage, PlanPosition, locate_devices
from redloop.device_import.spreadsheet import FORMULA_PREFIXES
from redloop.errors import ServiceError
from redloop.limits import MAX_DEVICE_LIST_BYTES
from redloop.models.plans import SheetKind
from redloop.plans.pdf import open_pdf
from redloop.plans.title_block import read_title_block

InputFile = click.Path(exists=True, dir_okay=False, path_type=Path)


def _parse_page_numbers(
    _context: click.Context, _parameter: click.Parameter, value: str | None
) -> list[int] | None:
    if value is None:
        return None
    try:
        return sorted({int(number) for number in value.split(",")})
    except ValueError:
        raise click.BadParameter(f"{value!r} is not a list of page numbers such as 2,3") from None


@click.command("locate-devices")
@click.argument("plan_path", metavar="PLAN.pdf", type=InputFile)
@click.argument("list_path", metavar="LIST", type=InputFile)
@click.option(
    "--pages",
    "page_numbers",
    metavar="2,3",
    callback=_parse_page_numbers,
    help="The pages that are floor plans, counted from 1. By default the title blocks decide.",
)
def print_device_positions(
    plan_path: Path, list_path: Path, page_numbers: list[int] | None
) -> None:
    """Print where an import would place the devices of LIST (CSV or XLSX), saving nothing.

    The output is CSV with the columns label, page, sheet, x and y. x and y run from 0 to 1, from
    the top left of the page as displayed. An unplaced device has only its label.
    """
    try:
        with list_path.open("rb") as list_file:
            devices = read_device_list(list_file.read(MAX_DEVICE_LIST_BYTES + 1))
        floor_plans = _list_floor_plans(plan_path, page_numbers)
        placements = locate_devices(devices, floor_plans)
    except ServiceError as error:
        raise click.ClickException(error.detail) from error

    output = io.StringIO()
    writer = csv.writer(output, lineterminator="\n")
    writer.writerow(["label", "page", "sheet", "x", "y"])
    for device, placement in zip(devices, placements, strict=True):
        position_cells = _format_position(placement.position, floor_plans)
        writer.writerow([_escape_formula(device.label), *position_cells])
    # Bytes, so that the output is UTF-8 in any locale.
    click.echo(output.getvalue().encode(), nl=False)
    searched_pages = ",".join(str(floor_plan.page_index + 1) for floor_plan in floor_plans)
    counts = Counter(placement.outcome.replace("_", " ") for placement in placements)
    summary = ", ".join(f"{count} {outcome}" for outcome, count in counts.most_common())
    click.echo(f"{summary}. Floor plan pages: {searched_pages or 'none; use --pages'}.", err=True)


def _list_floor_plans(path: Path, page_numbers: list[int] | None) -> list[FloorPlanPage]:
    floor_plans = []
    with open_pdf(path) as document:
        all_page_numbers = range(1, len(document) + 1)
        for page_number in page_numbers or all_page_numbers:
            if page_number not in all_page_numbers:
                message = f"page {page_number} is not between 1 and {len(document)}"
                raise click.BadParameter(message, param_hint="--pages")
            with closing(document[page_number - 1]) as page:
                title_block = read_title_block(page)
            if page_numbers or title_block.kind is SheetKind.FLOOR_PLAN:
                floor_plans.append(FloorPlanPage(path, page_number - 1, title_block.sheet_number))
    return floor_plans


def _format_position(position: PlanPosition | None, floor_plans: list[FloorPlanPage]) -> list[str]:
    if position is None:
        return ["", "", "", ""]
    floor_plan = floor_plans[position.plan_index]
    page_number = str(floor_plan.page_index + 1)
    return [page_number, floor_plan.sheet_number, f"{position.x:.4f}", f"{position.y:.4f}"]


def _escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text

import csv
import io
import math

import pytest
from click.testing import CliRunner

from redloop.cli import cli
from tests.samples import SAMPLES_DIRECTORY


def run_command(*arguments):
    runner = CliRunner(env={"DATABASE_URL": None, "SECRET_KEY": None})
    return runner.invoke(cli, ["locate-devices", *map(str, arguments)])


def parse_rows(text):
    return list(csv.DictReader(io.StringIO(text)))


@pytest.fixture
def plan_path(drawing, tmp_path):
    drawing.draw_label("SD-1", 0.6, 0.6)
    drawing.draw_label("SD-2", 0.7, 0.6)
    drawing.finish_sheet("FA-501", "FIRE ALARM RISER DIAGRAM")
    drawing.draw_label("SD-1", 0.2, 0.3)
    drawing.finish_sheet("FA-101")
    path = tmp_path / "plan.pdf"
    path.write_bytes(drawing.build_pdf())
    return path


@pytest.fixture
def list_path(tmp_path):
    path = tmp_path / "list.csv"
    path.write_text("Label\nSD-1\nSD-2\n")
    return path


def test_every_sample_device_lands_at_its_symbol():
    expected_rows = parse_rows((SAMPLES_DIRECTORY / "device-positions.csv").read_text())

    result = run_command(SAMPLES_DIRECTORY / "plan-set.pdf", SAMPLES_DIRECTORY / "device-list.csv")

    for row, expected in zip(parse_rows(result.stdout), expected_rows, strict=True):
        assert (row["label"], row["sheet"]) == (expected["Label"], expected["Sheet"])
        offsets = [float(row[axis]) - float(expected[axis.upper()]) for axis in "xy"]
        assert math.hypot(*offsets) <= 0.015


def test_riser_sheet_is_not_searched(plan_path, list_path):
    result = run_command(plan_path, list_path)

    assert result.stdout == "label,page,sheet,x,y\nSD-1,2,FA-101,0.2000,0.3000\nSD-2,,,,\n"


def test_pages_option_overrides_title_blocks(plan_path, list_path):
    result = run_command(plan_path, list_path, "--pages", "1")

    assert [row["sheet"] for row in parse_rows(result.stdout)] == ["FA-501", "FA-501"]


@pytest.mark.parametrize("pages", ["0", "3", "two", ""])
def test_invalid_pages_are_a_usage_error(plan_path, list_path, pages):
    result = run_command(plan_path, list_path, "--pages", pages)

    assert result.exit_code == 2
    assert "--pages" in result.stderr


def test_damaged_plan_is_reported_without_output(plan_path, list_path):
    plan_path.write_bytes(b"%PDF-1.7")

    result = run_command(plan_path, list_path)

    assert (result.exit_code, result.stdout) == (1, "")
    assert "damaged" in result.stderr


def test_label_is_not_printed_as_a_formula(plan_path, list_path):
    list_path.write_text("Label\n=1+1\n")

    result = run_command(plan_path, list_path)

    assert parse_rows(result.stdout)[0]["label"] == "'=1+1"

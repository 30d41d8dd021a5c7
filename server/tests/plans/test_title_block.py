import pytest

from redloop.models.plans import SheetKind
from redloop.plans.pdf import open_pdf
from redloop.plans.title_block import classify_sheet, read_title_block
from tests.plan_files import PageText, build_pdf, rotate_pdf
from tests.samples import SAMPLES_DIRECTORY

PAGE_WIDTH, PAGE_HEIGHT = 36 * 72, 24 * 72
DRAWING_TEXTS = [
    PageText("N7-01", 2100, 200, 6),
    PageText("FA-501", 1200, 900, 40),
    PageText("GENERAL NOTES", 2300, 1000, 18),
    PageText("1. SEE RISER DIAGRAM ON SHEET", 2300, 980, 10),
    PageText("FA-501", 2300, 966, 10),
    PageText("KEY PLAN", 2300, 520, 18),
    PageText("CEDAR RIDGE MEDICAL", 2300, 400, 22),
    PageText("PROJECT NO.", 2300, 360, 7),
    PageText("P2041", 2300, 342, 14),
]


def build_right_strip(sheet_number="FA-102"):
    return [
        *DRAWING_TEXTS,
        PageText("SHEET TITLE", 2300, 290, 7),
        PageText("SECOND FLOOR", 2300, 255, 18),
        PageText("FIRE ALARM PLAN", 2300, 233, 18),
        PageText("SHEET NO.", 2300, 140, 7),
        PageText(sheet_number, 2320, 80, 36),
    ]


@pytest.fixture
def read_number_and_title(tmp_path):
    def read_number_and_title(texts, page_size=(PAGE_WIDTH, PAGE_HEIGHT), rotation=0):
        path = tmp_path / "sheet.pdf"
        path.write_bytes(rotate_pdf(build_pdf([texts], page_size), rotation))
        with open_pdf(path) as document:
            title_block = read_title_block(document[0])
        return title_block.sheet_number, title_block.title

    return read_number_and_title


def test_sample_set_is_read():
    with open_pdf(SAMPLES_DIRECTORY / "plan-set.pdf") as document:
        title_blocks = [read_title_block(page) for page in document]

    assert [(block.sheet_number, block.title) for block in title_blocks] == [
        (f"FA-10{level}", f"LEVEL {level} FIRE ALARM PLAN") for level in (1, 2, 3)
    ]


@pytest.mark.parametrize(
    "sheet_number",
    ["FA-101", "FA1.01", "E-401", "FA101A", "FA 2.1", "F1", "E-FA-101", "FA-1.1-B", "7"],
)
def test_number_formats_are_read(read_number_and_title, sheet_number):
    assert read_number_and_title(build_right_strip(sheet_number))[0] == sheet_number


@pytest.mark.parametrize("rotation", [0, 90, 180, 270])
@pytest.mark.parametrize("content_angle", [0, 90, 180, 270])
def test_any_rotation_is_read(read_number_and_title, content_angle, rotation):
    texts, width, height = build_right_strip(), PAGE_WIDTH, PAGE_HEIGHT
    for _ in range(content_angle // 90):
        texts = [
            text._replace(x=height - text.y, y=text.x, angle=text.angle + 90) for text in texts
        ]
        width, height = height, width

    result = read_number_and_title(texts, (width, height), rotation)

    assert result == ("FA-102", "SECOND FLOOR FIRE ALARM PLAN")


def test_title_block_without_captions_is_read(read_number_and_title):
    texts = [text for text in build_right_strip() if not text.text.startswith("SHEET")]

    assert read_number_and_title(texts) == ("FA-102", "SECOND FLOOR FIRE ALARM PLAN")


def test_bottom_strip_with_inline_captions_is_read(read_number_and_title):
    texts = [
        PageText("Drawing title: East wing", 1700, 80, 11),
        PageText("Scale: NTS", 1700, 64, 11),
        PageText("Dwg. No: E-401", 2350, 80, 11),
        PageText("Sheet 3 of 12", 2350, 50, 11),
    ]

    assert read_number_and_title(texts) == ("E-401", "East wing")


def test_title_that_runs_up_the_right_edge_is_read(read_number_and_title):
    texts = [
        *DRAWING_TEXTS,
        PageText("FIRE ALARM", 2480, 160, 20, angle=90),
        PageText("RISER DIAGRAM", 2505, 160, 20, angle=90),
        PageText("FA5.01", 2440, 70, 30),
    ]

    assert read_number_and_title(texts) == ("FA5.01", "FIRE ALARM RISER DIAGRAM")


def test_captions_below_their_values_are_read(read_number_and_title):
    texts = [
        PageText("MOUNTING DETAILS", 2300, 220, 18),
        PageText("SHEET TITLE", 2300, 200, 7),
        PageText("JANUARY 2027", 2300, 170, 9),
        PageText("FA-601", 2300, 80, 36),
        PageText("SHEET NUMBER", 2300, 60, 7),
    ]

    assert read_number_and_title(texts) == ("FA-601", "MOUNTING DETAILS")


def test_sheet_index_is_not_the_title_block(read_number_and_title):
    texts = [
        PageText("SHEET NO.", 2100, 1500, 12),
        PageText("SHEET TITLE", 2250, 1500, 12),
        PageText("FA-101", 2100, 1480, 12),
        PageText("LEVEL 1 PLAN", 2250, 1480, 12),
        PageText("COVER SHEET", 2300, 200, 18),
        PageText("FA-001", 2300, 80, 30),
    ]

    assert read_number_and_title(texts) == ("FA-001", "COVER SHEET")


def test_device_label_in_the_corner_is_not_a_sheet_number(read_number_and_title):
    assert read_number_and_title([PageText("N7-01", 2500, 60, 6)]) == ("", "")


def test_paragraph_of_notes_is_not_a_title(read_number_and_title):
    sentence = "The contractor shall verify every device on this plan before the rough-in."

    assert read_number_and_title([PageText(sentence, 2200, y) for y in (90, 80)]) == ("", "")


def test_page_without_text_has_no_proposal(read_number_and_title):
    assert read_number_and_title([]) == ("", "")


@pytest.mark.parametrize(
    "title", ["LEVEL 2 FIRE ALARM PLAN", "First floor plan and notes", "BASEMENT - AREA B", ""]
)
def test_floor_plan_titles_are_classified(title):
    assert classify_sheet(title) is SheetKind.FLOOR_PLAN


@pytest.mark.parametrize(
    "title",
    ["RISER DIAGRAM - LEVEL 2", "Details", "BATTERY CALCULATIONS", "COVER SHEET AND KEY PLAN"],
)
def test_other_titles_are_classified(title):
    assert classify_sheet(title) is SheetKind.OTHER

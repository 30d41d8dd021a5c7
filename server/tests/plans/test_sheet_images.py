from io import BytesIO

import pytest
from PIL import Image, ImageChops, ImageColor

from redloop.models.plans import SheetRevision
from redloop.plans.pdf import open_pdf
from redloop.plans.snapshots import PIN_COLOR, crop_revision, render_snapshot
from redloop.plans.storage import get_source_path
from tests.plan_files import PageText, build_pdf, build_plan_set, rotate_pdf


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).raise_for_status().content))


def test_sheet_is_rendered_at_200_dpi(create_sheet):
    sheet = create_sheet(pdf_bytes=build_pdf([[]], page_size=(6 * 72, 4 * 72)))

    assert (sheet.width, sheet.height) == (1200, 800)


def test_rotated_page_is_rendered_as_displayed(create_sheet):
    sheet = create_sheet(pdf_bytes=rotate_pdf(build_plan_set("FA-101"), 90))

    assert (sheet.width, sheet.height) == (800, 1200)


def test_overview_is_at_most_2048_pixels(create_sheet, tech_client):
    sheet = create_sheet(pdf_bytes=build_pdf([[]], page_size=(16 * 72, 72)))

    overview = download_image(tech_client, sheet.image_url)

    assert overview.size == (2048, 128)


def test_last_tile_ends_with_the_sheet(create_sheet, tech_client):
    tile = download_image(tech_client, f"/sheet-revisions/{create_sheet().revision_id}/tiles/1/0")

    assert tile.size == (1200 - 1024, 800)


@pytest.mark.parametrize("tile_path", ["2/0", "0/1", "-1/0"])
def test_tile_outside_the_sheet_is_not_found(create_sheet, tech_client, tile_path):
    response = tech_client.get(f"/sheet-revisions/{create_sheet().revision_id}/tiles/{tile_path}")

    assert response.status_code == 404


@pytest.mark.parametrize("image_path", ["overview", "tiles/0/0"])
def test_images_are_cached_privately_as_immutable(create_sheet, tech_client, image_path):
    response = tech_client.get(f"/sheet-revisions/{create_sheet().revision_id}/{image_path}")

    assert {"private", "immutable"} <= set(response.headers["Cache-Control"].split(", "))


@pytest.mark.parametrize("image_path", ["overview", "tiles/0/0"])
def test_other_company_cannot_read_images(create_sheet, other_company_client, image_path):
    sheet = create_sheet()

    response = other_company_client.get(f"/sheet-revisions/{sheet.revision_id}/{image_path}")

    assert response.status_code == 403


def test_replaced_revision_stays_available(create_sheet, tech_client):
    original = create_sheet("FA-101")
    create_sheet("FA-101")

    response = tech_client.get(original.image_url)

    assert response.status_code == 200


def test_revision_keeps_the_page_text(create_sheet, list_rows):
    create_sheet(pdf_bytes=build_pdf([[], [PageText("L2D017", 50, 50)]]), page_index=1)

    assert list_rows(SheetRevision)[0].text == "L2D017"


def test_crop_across_four_tiles_matches_the_whole_page(create_sheet, list_rows, settings):
    create_sheet(pdf_bytes=build_pdf([[PageText("L2D017", 330, 55, 24)]], page_size=(432, 432)))
    [revision] = list_rows(SheetRevision)
    box = (900, 950, 1180, 1100)
    with open_pdf(get_source_path(settings, revision.source_id)) as document:
        expected = document[0].render(scale=200 / 72).to_pil().crop(box)

    crop = crop_revision(settings, revision, box)

    assert crop.convert("L").getextrema() == (0, 255)
    assert ImageChops.difference(crop, expected).convert("L").getextrema()[1] <= 2


@pytest.mark.parametrize(("x", "y"), [(0.5, 0.5), (0, 0), (1, 1)])
def test_snapshot_pin_points_at_the_center(create_sheet, list_rows, settings, x, y):
    create_sheet(pdf_bytes=build_pdf([[]]))

    snapshot = Image.open(BytesIO(render_snapshot(settings, list_rows(SheetRevision)[0], x, y)))

    center_x, center_y = snapshot.width // 2, snapshot.height // 2
    assert snapshot.getpixel((center_x, center_y - 8)) == ImageColor.getrgb(PIN_COLOR)
    assert snapshot.getpixel((center_x, center_y + 2)) == ImageColor.getrgb("white")

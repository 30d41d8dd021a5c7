import pytest
from PIL import ExifTags, Image

from redloop.limits import MAX_PLAN_BYTES, MAX_PLAN_PAGE_COUNT
from redloop.models.plans import PlanImport, PlanImportPage, SheetRevision
from redloop.plans.pdf import PlanFileError, open_pdf
from redloop.plans.snapshots import crop_revision
from tests.image_files import encode_image
from tests.plan_files import build_pdf, build_plan_set, list_plan_files

REFUSED_FILES = {
    "encrypted": (lambda: build_pdf([[]], password="secret"), "encrypted with a password"),
    "truncated": (lambda: build_plan_set("FA-101")[:300], "damaged"),
    "empty": (lambda: b"", "damaged"),
    "other_format": (lambda: b"AC1032 drawing", "not a PDF"),
    "page_size": (lambda: build_pdf([[]], page_size=(61 * 72, 72)), "Page 1 measures 61 × 1 in"),
    "page_count": (lambda: build_pdf([[]] * 301), "301 pages; the limit is 300"),
    "pixel_count": (lambda: encode_image(Image.new("1", (14_000, 14_000))), "100 megapixels"),
}


@pytest.mark.parametrize(("build_file", "cause"), REFUSED_FILES.values(), ids=REFUSED_FILES)
def test_refusal_names_the_file_and_the_cause(upload_plans, build_file, cause):
    response = upload_plans({"rev-b.pdf": build_file()})

    assert response.status_code == 422
    assert "rev-b.pdf: " in response.text
    assert cause in response.text


def test_one_refused_file_keeps_nothing_of_the_upload(upload_plans, list_rows, settings):
    upload_plans({"good.pdf": build_plan_set("FA-101"), "bad.pdf": b"%PDF-1.7"})

    assert list_rows(PlanImport) == []
    assert list_plan_files(settings) == []


def test_page_limit_applies_to_all_files_together(upload_plans):
    response = upload_plans(
        {"a.pdf": build_pdf([[]] * MAX_PLAN_PAGE_COUNT), "b.pdf": build_pdf([[]])}
    )

    assert "301 pages; the limit is 300" in response.text


def test_oversized_file_on_disk_is_refused(tmp_path):
    path = tmp_path / "set.pdf"
    with path.open("wb") as file:
        file.truncate(MAX_PLAN_BYTES + 1)

    with pytest.raises(PlanFileError, match="larger than 200 MB"), open_pdf(path):
        pass


def test_upload_without_files_asks_for_them(upload_plans):
    response = upload_plans({})

    assert "Choose a PDF or images." in response.text


def test_tech_cannot_upload(tech_office_client, plans_url, settings):
    files = {"files": ("set.pdf", build_plan_set("FA-101"))}

    response = tech_office_client.post(f"{plans_url}/import", files=files)

    assert (response.status_code, list_plan_files(settings)) == (403, [])


def test_images_are_numbered_by_their_file_names(render_plans, list_rows):
    scan = encode_image(Image.new("L", (300, 200), "white"), "JPEG")

    render_plans({"FA-101.jpg": scan, "FA1.02.JPG": scan})

    assert {page.sheet_number for page in list_rows(PlanImportPage)} == {"FA-101", "FA1.02"}


@pytest.mark.parametrize("mode", ["1", "L", "P", "RGB", "RGBA"])
def test_image_keeps_its_pixels(render_plans, list_rows, settings, mode):
    drawing = Image.new("RGB", (301, 203), "white")
    drawing.paste("red", (20, 30, 21, 180))
    drawing = drawing.convert(mode)

    render_plans({"scan.png": encode_image(drawing)})

    rendered = crop_revision(settings, list_rows(SheetRevision)[0], (0, 0, 301, 203))
    assert rendered.tobytes() == drawing.convert("RGB").tobytes()


@pytest.mark.parametrize("image_format", ["HEIF", "WEBP"])
def test_phone_image_format_is_rendered(render_plans, list_rows, settings, image_format):
    render_plans({"scan": encode_image(Image.new("RGB", (300, 200), "red"), image_format)})

    rendered = crop_revision(settings, list_rows(SheetRevision)[0], (0, 0, 300, 200))
    assert rendered.getpixel((299, 199)) == pytest.approx((255, 0, 0), abs=8)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "WEBP"])
def test_photo_is_turned_upright(render_plans, list_rows, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    photo = encode_image(Image.new("RGB", (300, 200)), image_format, exif=exif.tobytes())

    render_plans({"photo": photo})

    [revision] = list_rows(SheetRevision)
    assert (revision.width, revision.height) == (200, 300)


def test_damage_found_by_the_job_fails_the_import_with_its_cause(render_plans, settings):
    truncated_image = encode_image(Image.radial_gradient("L"))[:500]

    response = render_plans({"set.pdf": build_plan_set("FA-101"), "scan.png": truncated_image})

    assert "scan.png, page 1: The image is damaged." in response.text
    assert list_plan_files(settings) == []

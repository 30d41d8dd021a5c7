import pytest

from redloop.models.device_imports import DeviceImport
from redloop.models.markers import Marker
from redloop.models.plans import SheetRevision
from redloop.plans.storage import get_source_path
from tests.html_pages import select_texts

DEVICE_LIST = "Label\nSD-1\nSD-2\nSD-3\nSD-4\n"


def test_review_counts_placed_ambiguous_and_not_found(labeled_sheet, review_device_list):
    response = review_device_list(DEVICE_LIST)

    assert select_texts(response, ".review-group") == ["Placed 1", "Ambiguous 1", "Not found 2"]


def test_review_gives_reason_for_ambiguity(labeled_sheet, review_device_list, pm_office_client):
    review_url = review_device_list(DEVICE_LIST).url

    response = pm_office_client.get(review_url, params={"group": "ambiguous"})

    assert select_texts(response, "tbody tr") == ["3 SD-2 Printed more than once, on FA-101"]


def test_review_saves_no_marker(labeled_sheet, review_device_list, list_rows):
    review_device_list(DEVICE_LIST)

    assert list_rows(Marker) == []


def test_review_names_scanned_sheets(create_sheet, drawing, review_device_list):
    drawing.canvas.showPage()
    create_sheet("FA-107", pdf_bytes=drawing.build_pdf())

    response = review_device_list(DEVICE_LIST)

    assert "no text to search: FA-107" in response.text


def test_bad_row_is_named_and_nothing_is_stored(upload_device_list, list_rows):
    response = upload_device_list("Label\n<b>\n<b>\n")

    assert select_texts(response, ".field-error") == ["Row 3: “<b>” is also in row 2."]
    assert list_rows(DeviceImport) == []


def test_import_cannot_be_saved_before_its_review(upload_device_list, pm_office_client):
    review_url = upload_device_list(DEVICE_LIST).url

    assert pm_office_client.post(review_url).status_code == 409


def test_unreadable_plan_fails_the_import(labeled_sheet, review_device_list, list_rows, settings):
    [revision] = list_rows(SheetRevision)
    get_source_path(settings, revision.source_id).unlink()

    response = review_device_list(DEVICE_LIST)

    assert "The plans couldn’t be searched" in response.text


def test_tech_cannot_upload_a_list(upload_device_list, tech_office_client):
    assert upload_device_list(DEVICE_LIST, client=tech_office_client).status_code == 403


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_tech_cannot_open_or_save_a_review(review_device_list, tech_office_client, method):
    review_url = review_device_list(DEVICE_LIST).url

    assert tech_office_client.request(method, review_url).status_code == 403


def test_import_cannot_be_saved_into_another_project(
    review_device_list, pm_office_client, create_project, project, pm
):
    other_project = create_project(team=[pm])
    url = str(review_device_list(DEVICE_LIST).url).replace(str(project.id), str(other_project.id))

    assert pm_office_client.post(url).status_code == 403

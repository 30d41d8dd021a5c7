import pytest

from redloop.limits import MAX_ATTACHED_PHOTO_COUNT, MAX_MEDIA_BYTES, MEGABYTE
from redloop.models.media import MediaFile
from redloop.models.rfis import RfiResponse
from tests.html_pages import select_elements, select_texts
from tests.samples import SAMPLES_DIRECTORY

PHOTO = (SAMPLES_DIRECTORY / "photos" / "horn-strobe.jpg").read_bytes()


@pytest.fixture
def rfi_url(project, create_rfi):
    return f"/office/projects/{project.id}/rfis/{create_rfi().id}"


@pytest.fixture
def post_response(pm_office_client, rfi_url):
    """Each call submits the same rendering of the form."""
    [id_input] = select_elements(pm_office_client.get(rfi_url), "[name=id]")

    def post_response(text="", photos=()):
        files = [("photos", (f"{index}.jpg", content)) for index, content in enumerate(photos)]
        return pm_office_client.post(
            rfi_url, data={"id": id_input["value"], "text": text}, files=files
        )

    return post_response


def test_response_is_pulled(post_response, pull_changes):
    post_response("Move it west.")

    [response] = pull_changes().collections.rfi_responses
    assert response.text == "Move it west."


def test_photos_without_text_are_pulled(post_response, pull_changes):
    post_response(photos=[PHOTO, PHOTO])

    collections = pull_changes().collections
    first_file, second_file = collections.media_files
    assert set(collections.rfi_responses[0].photo_keys) == {first_file.id, second_file.id}


def test_photo_over_the_default_body_limit_is_shown(post_response, pm_office_client):
    page = post_response(photos=[PHOTO + bytes(2 * MEGABYTE)])

    [image] = select_elements(page, "img.photo")
    assert pm_office_client.get(image["src"]).headers["Content-Type"] == "image/jpeg"


def test_second_submit_adds_no_response(post_response, list_rows):
    post_response("Move it west.")

    post_response("Move it west.")

    assert len(list_rows(RfiResponse)) == 1


def test_blank_response_is_refused(post_response):
    errors = select_texts(post_response("  "), ".field-error")

    assert errors == ["Write a response, or add a photo."]


@pytest.mark.parametrize(
    ("photos", "expected_message"),
    [
        pytest.param([PHOTO, b"text"], "1.jpg: That file is damaged", id="content"),
        pytest.param([bytes(MAX_MEDIA_BYTES + 1)], "0.jpg: That file is over 25 MB.", id="size"),
        pytest.param([PHOTO] * (MAX_ATTACHED_PHOTO_COUNT + 1), "up to 20 photos", id="count"),
    ],
)
def test_refused_photos_are_explained(post_response, photos, expected_message):
    assert expected_message in post_response(photos=photos).text


def test_refusal_keeps_the_typed_text(post_response):
    page = post_response("Move it west.", [b"text"])

    assert select_texts(page, "textarea") == ["Move it west."]


def test_refusal_stores_nothing(post_response, list_rows, settings):
    post_response("Move it west.", [PHOTO, b"text"])

    stored_files = list(settings.media_directory.rglob("*"))
    assert (list_rows(RfiResponse), list_rows(MediaFile), stored_files) == ([], [], [])


def test_pm_closes_rfi(pm_office_client, rfi_url, pull_changes):
    pm_office_client.post(f"{rfi_url}/status", data={"status": "closed"})

    assert pull_changes().collections.rfis[0].status == "closed"


def test_tech_cannot_close_rfi(tech_office_client, rfi_url):
    response = tech_office_client.post(f"{rfi_url}/status", data={"status": "closed"})

    assert response.status_code == 403


def test_rfi_is_not_readable_through_another_project(
    create_office_client, other_company_lead, other_company_project, create_rfi
):
    url = f"/office/projects/{other_company_project.id}/rfis/{create_rfi().id}"

    assert create_office_client(other_company_lead).get(url).status_code == 403

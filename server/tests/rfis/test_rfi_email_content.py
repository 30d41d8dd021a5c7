from io import BytesIO

import pytest
from bs4 import BeautifulSoup
from PIL import Image

from redloop.emails.message import render_preview_html
from redloop.integrations.protocols import Integrations
from redloop.plans.snapshots import SNAPSHOT_HEIGHT, SNAPSHOT_WIDTH
from tests.samples import SAMPLES_DIRECTORY

EMAIL_BODY = {"recipients": ["priya@nair.example"]}


@pytest.fixture
def integrations(smtp_server):
    return Integrations(mailer=smtp_server.mailer)


@pytest.fixture
def receive_email(lead_client, run_queued_jobs, smtp_server):
    def receive_email(rfi):
        lead_client.post(f"/rfis/{rfi.id}/email", json=EMAIL_BODY).raise_for_status()
        run_queued_jobs()
        return smtp_server.messages[0]

    return receive_email


def parse_html(message):
    return BeautifulSoup(message.get_body(["html"]).get_content(), "html.parser")


def get_plain_text(message):
    return message.get_body(["plain"]).get_content()


def list_displayed_images(message):
    parts = {part["Content-ID"]: part for part in message.walk()}
    content_ids = [image["src"].removeprefix("cid:") for image in parse_html(message)("img")]
    return [parts[f"<{content_id}>"].get_content() for content_id in content_ids]


def test_email_shows_the_company_logo(receive_email, create_rfi, company, update_row):
    logo_png = (SAMPLES_DIRECTORY / "company-logo.png").read_bytes()
    update_row(company, logo_png=logo_png)

    message = receive_email(create_rfi())

    assert list_displayed_images(message) == [logo_png]


def test_email_shows_the_snapshot(receive_email, create_rfi, create_sheet):
    message = receive_email(create_rfi(create_sheet()))

    [snapshot] = list_displayed_images(message)
    assert Image.open(BytesIO(snapshot)).size == (SNAPSHOT_WIDTH, SNAPSHOT_HEIGHT)


def test_email_shows_each_photo(receive_email, create_rfi, create_rfi_response, create_photo):
    rfi = create_rfi()
    create_rfi_response(rfi, photo_keys=[create_photo().id for _ in range(3)])

    message = receive_email(rfi)

    assert len(list_displayed_images(message)) == 3


@pytest.mark.parametrize(
    "expected_text",
    [
        pytest.param("May we move the detector 4 ft west?", id="question"),
        pytest.param("Cable reaches either spot.", id="response"),
        pytest.param("Jan 8, 2027, 2:31 PM MST", id="time_in_company_zone"),
        pytest.param("License FA-2041", id="footer"),
    ],
)
def test_text_is_in_both_html_and_plain_parts(
    receive_email, create_rfi, create_rfi_response, expected_text
):
    rfi = create_rfi()
    create_rfi_response(rfi)

    message = receive_email(rfi)

    assert expected_text in parse_html(message).get_text()
    assert expected_text in get_plain_text(message)


def test_replies_go_to_the_sender(receive_email, create_rfi):
    assert receive_email(create_rfi())["Reply-To"] == "Luis Ortega <luis@northline.example>"


def test_markup_stays_text(receive_email, create_rfi, create_rfi_response):
    markup = '<b>bold</b> <img src="cid:x">'
    rfi = create_rfi(subject=markup, question=markup)
    create_rfi_response(rfi, text=markup)

    message = receive_email(rfi)

    assert parse_html(message).body.get_text().count(markup) == 3


def test_line_break_in_the_subject_adds_no_header(receive_email, create_rfi):
    message = receive_email(create_rfi(subject="Duct\r\nBcc: tom@becker.example"))

    assert message["Subject"] == "RFI 1: Duct Bcc: tom@becker.example (Cedar Ridge Medical)"


def test_line_breaks_in_a_response_are_kept(receive_email, create_rfi, create_rfi_response):
    rfi = create_rfi()
    create_rfi_response(rfi, text="First\n.\nSecond")

    message = receive_email(rfi)

    assert "First<br/>.<br/>Second" in str(parse_html(message))


def test_deleted_response_is_omitted(receive_email, create_rfi, create_rfi_response):
    rfi = create_rfi()
    create_rfi_response(rfi, text="Wrong room.", is_deleted=True)

    assert "Wrong room." not in get_plain_text(receive_email(rfi))


def test_thread_is_in_server_order(receive_email, create_rfi, create_rfi_response):
    rfi = create_rfi()
    first_response = create_rfi_response(rfi, text="First")
    create_rfi_response(rfi, text="Second", at=first_response.at.replace(year=2020))

    text = get_plain_text(receive_email(rfi))

    assert text.index("First") < text.index("Second")


def test_response_added_after_the_request_is_omitted(
    lead_client, create_rfi, create_rfi_response, run_queued_jobs, smtp_server
):
    rfi = create_rfi()
    lead_client.post(f"/rfis/{rfi.id}/email", json=EMAIL_BODY)
    create_rfi_response(rfi, text="Not previewed.")

    run_queued_jobs()

    assert "Not previewed." not in get_plain_text(smtp_server.messages[0])


def test_preview_is_the_message_that_is_sent(
    lead_client, receive_email, create_rfi, create_sheet, create_rfi_response, create_photo
):
    rfi = create_rfi(create_sheet())
    create_rfi_response(rfi, photo_keys=[create_photo().id])
    preview = lead_client.get(f"/rfis/{rfi.id}/email-preview").json()

    message = receive_email(rfi)

    assert preview["subject"] == message["Subject"]
    assert preview["html"].splitlines() == render_preview_html(message).splitlines()

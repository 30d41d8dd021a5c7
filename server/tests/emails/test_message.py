from dataclasses import replace
from datetime import UTC, datetime
from email import message_from_bytes, policy
from io import BytesIO
from random import Random

import pytest
from hypothesis import example, given
from hypothesis import strategies as st
from PIL import Image

from redloop.emails.content import CompanyBranding, EmailAttachment, EmailContent, NamedAddress
from redloop.emails.message import build_message, render_preview_html
from redloop.errors import ServiceError
from redloop.limits import MAX_EMAIL_BYTES, MEGABYTE
from redloop.templating import format_local_time
from tests.samples import SAMPLES_DIRECTORY

BRANDING = CompanyBranding("Northline Fire", None, "License FA-2041", "America/Boise")
CONTENT = EmailContent(BRANDING, "Walk report", "emails/layout", context={})
SUBJECT_WORDS = [
    "RFI",
    "3:",
    "Détecteur",
    "à",
    "135°F",
    "près",
    "de",
    "l’escalier,",
    "24″",
    "a" * 30,
]


def build_message_bytes(settings, **content_values):
    content = replace(CONTENT, **content_values)
    return build_message(settings, content, ["dana@northline.example"]).as_bytes()


def parse_message(message_bytes):
    return message_from_bytes(message_bytes, policy=policy.default)


def build_noise_photos(count):
    """Noise is the content that JPEG compresses least."""
    output = BytesIO()
    Image.frombytes("RGB", (640, 480), Random(0).randbytes(640 * 480 * 3)).save(output, "JPEG")
    return {str(index): output.getvalue() for index in range(count)}


def count_photos(message_bytes):
    parts = parse_message(message_bytes).walk()
    return sum(part.get_content_type() == "image/jpeg" for part in parts)


def test_200_photos_and_an_attachment_of_them_fit_the_limit(settings):
    attachment = EmailAttachment("a.pdf", "application/pdf", lambda jpegs: b"".join(jpegs.values()))

    message_bytes = build_message_bytes(
        settings, images=build_noise_photos(200), attachments=[attachment]
    )

    assert len(message_bytes) <= MAX_EMAIL_BYTES
    assert count_photos(message_bytes) == 200


def test_photos_shrink_to_fit_beside_a_large_attachment(settings):
    attachment = EmailAttachment("a.pdf", "application/pdf", lambda _jpegs: bytes(7 * MEGABYTE))

    message_bytes = build_message_bytes(
        settings, images=build_noise_photos(5), attachments=[attachment]
    )

    assert len(message_bytes) <= MAX_EMAIL_BYTES


def test_message_that_cannot_fit_is_refused(settings):
    attachment = EmailAttachment("a.pdf", "application/pdf", lambda _jpegs: bytes(MAX_EMAIL_BYTES))

    with pytest.raises(ServiceError, match="MAX_EMAIL_BYTES"):
        build_message_bytes(settings, attachments=[attachment])


@given(text=st.text(max_size=200))
@example(text="a\r\nBcc: tom@becker.example")
@example(text="=?utf-8?q?a=0D=0ABcc=3A_tom=40becker.example?=")
@example(text="Northline, tom@becker.example, " * 6)
@example(text="Peña & Sons Inc. " * 11)
def test_user_text_changes_no_header_name_or_address(base_settings, text):
    message_bytes = build_message_bytes(
        base_settings,
        subject=text,
        branding=replace(BRANDING, name=text),
        reply_to=NamedAddress(text, "luis@northline.example"),
    )

    message = parse_message(message_bytes)
    addresses = [*message["From"].addresses, *message["Reply-To"].addresses]
    assert set(message) == {
        *("From", "To", "Reply-To", "Subject", "Date"),
        *("Message-ID", "MIME-Version", "Content-Type"),
    }
    assert [address.addr_spec for address in addresses] == [
        "reports@redloop.example",
        "luis@northline.example",
    ]


@given(words=st.lists(st.sampled_from(SUBJECT_WORDS), min_size=1, max_size=40))
@example(words=SUBJECT_WORDS)
def test_subject_arrives_unchanged(base_settings, words):
    subject = " ".join(words)

    assert parse_message(build_message_bytes(base_settings, subject=subject))["Subject"] == subject


def test_company_without_a_logo_is_named_in_text(settings):
    html = render_preview_html(parse_message(build_message_bytes(settings)))

    assert ">Northline Fire</p>" in html


def test_preview_has_images_as_data_urls(settings):
    branding = replace(BRANDING, logo_png=(SAMPLES_DIRECTORY / "company-logo.png").read_bytes())

    html = render_preview_html(parse_message(build_message_bytes(settings, branding=branding)))

    assert 'src="data:image/png;base64,iVBOR' in html


@pytest.mark.parametrize(
    ("timestamp", "expected_text"),
    [
        (datetime(2027, 1, 9, 3, 5, tzinfo=UTC), "Jan 8, 2027, 8:05 PM MST"),
        (datetime(2027, 7, 9, 6, 0, tzinfo=UTC), "Jul 9, 2027, 12:00 AM MDT"),
    ],
)
def test_time_is_formatted_in_the_company_zone(timestamp, expected_text):
    assert format_local_time(timestamp, "America/Boise") == expected_text

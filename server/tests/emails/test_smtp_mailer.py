import asyncio
from email import message_from_bytes
from email.message import EmailMessage

import pytest
from pydantic import SecretStr

from dev.server.stand_ins.file_mailer import FileMailer
from redloop.integrations.factory import create_integrations
from redloop.integrations.protocols import (
    DeliveryUnknownError,
    IntegrationError,
    RecipientsRefusedError,
)

pytestmark = pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")

RECIPIENTS = ["priya@nair.example", "tom@becker.example"]


def send_test_message(mailer):
    message = EmailMessage()
    message["From"] = "reports@redloop.example"
    message["To"] = ", ".join(RECIPIENTS)
    message["Subject"] = "RFI 1"
    message.set_content("Question")
    return asyncio.run(mailer.send_message(message))


def create_mailer(server, **settings_values):
    return create_integrations(server.settings.model_copy(update=settings_values)).mailer


@pytest.mark.parametrize("security", ["none", "starttls", "tls"])
def test_message_is_delivered(start_smtp_server, security):
    server = start_smtp_server(security)

    send_test_message(create_mailer(server))

    assert server.envelopes[0].rcpt_tos == RECIPIENTS


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_wrong_password_is_an_error(start_smtp_server, security):
    mailer = create_mailer(start_smtp_server(security), smtp_password=SecretStr("wrong"))

    with pytest.raises(IntegrationError, match="535"):
        send_test_message(mailer)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_is_an_error(start_smtp_server, monkeypatch, security):
    server = start_smtp_server(security)
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(IntegrationError, match="CERTIFICATE_VERIFY_FAILED"):
        send_test_message(server.mailer)


def test_starttls_does_not_fall_back_to_plain_text(smtp_server):
    mailer = create_mailer(smtp_server, smtp_security="starttls")

    with pytest.raises(IntegrationError, match="STARTTLS"):
        send_test_message(mailer)


def test_refused_recipient_is_returned(smtp_server):
    smtp_server.refused_addresses = {"tom@becker.example"}

    assert send_test_message(smtp_server.mailer) == ["tom@becker.example"]


def test_refusal_of_all_recipients_is_an_error(smtp_server):
    smtp_server.refused_addresses = set(RECIPIENTS)

    with pytest.raises(RecipientsRefusedError):
        send_test_message(smtp_server.mailer)


def test_disconnect_before_the_reply_leaves_delivery_unknown(smtp_server):
    smtp_server.disconnects_before_reply = True

    with pytest.raises(DeliveryUnknownError):
        send_test_message(smtp_server.mailer)


def test_file_mailer_writes_one_eml_file(tmp_path):
    send_test_message(FileMailer(tmp_path / "mail"))

    [path] = (tmp_path / "mail").iterdir()
    assert (path.suffix, message_from_bytes(path.read_bytes())["Subject"]) == (".eml", "RFI 1")

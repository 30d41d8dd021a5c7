from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import text

from redloop.bootstrap import JOB_HANDLERS
from redloop.integrations.protocols import Integrations
from redloop.jobs.runner import recover_expired_jobs
from redloop.jobs.service import claim_job
from redloop.models.jobs import Job

RECIPIENTS = ["priya@nair.example", "tom@becker.example"]
TWENTY_RECIPIENTS = [f"contact{number}@nair.example" for number in range(20)]


@pytest.fixture
def integrations(smtp_server):
    return Integrations(mailer=smtp_server.mailer)


@pytest.fixture
def rfi(create_rfi):
    return create_rfi()


@pytest.fixture
def post_email(lead_client, rfi):
    def post_email(recipients=RECIPIENTS, client=lead_client, headers=None, **values):
        body = {"recipients": recipients, **values}
        return client.post(f"/rfis/{rfi.id}/email", json=body, headers=headers)

    return post_email


@pytest.fixture
def deliver_email(post_email, run_queued_jobs, pull_changes):
    """Sends the email, and returns its record as the phone pulls it."""

    def deliver_email(recipients=RECIPIENTS):
        post_email(recipients).raise_for_status()
        run_queued_jobs()
        return pull_changes().collections.rfi_emails[0]

    return deliver_email


@pytest.fixture
def unwritable_sent_status(runtime):
    with runtime.engine.begin() as connection:
        connection.execute(
            text("ALTER TABLE rfi_emails ADD CONSTRAINT fault CHECK (status <> 'sent')")
        )
    yield
    with runtime.engine.begin() as connection:
        connection.execute(text("ALTER TABLE rfi_emails DROP CONSTRAINT fault"))


def test_email_is_queued_until_the_job_runs(post_email):
    assert post_email().json()["status"] == "queued"


def test_email_is_sent_once_smtp_accepts_it(deliver_email, smtp_server):
    email = deliver_email()

    assert (email.status, smtp_server.envelopes[0].rcpt_tos) == ("sent", RECIPIENTS)


def test_repeated_request_sends_once(post_email, run_queued_jobs, smtp_server):
    headers = {"Idempotency-Key": str(uuid4())}
    post_email(headers=headers)
    post_email(headers=headers).raise_for_status()

    run_queued_jobs()

    assert len(smtp_server.messages) == 1


def test_refused_recipient_is_recorded(deliver_email, smtp_server):
    smtp_server.refused_addresses = {"tom@becker.example"}

    email = deliver_email()

    assert (email.status, email.refused_recipients) == ("sent", ["tom@becker.example"])


def test_email_fails_when_all_recipients_are_refused(deliver_email, smtp_server):
    smtp_server.refused_addresses = set(RECIPIENTS)

    email = deliver_email()

    assert (email.failure, email.refused_recipients) == ("recipients_refused", RECIPIENTS)


def test_rejected_message_is_recorded_as_not_sent(deliver_email, smtp_server):
    smtp_server.rejects_messages = True

    email = deliver_email()

    assert (email.status, email.failure, email.sent_at) == ("failed", "not_sent", None)


def test_unconfirmed_message_may_have_been_sent(deliver_email, smtp_server):
    smtp_server.disconnects_before_reply = True

    email = deliver_email()

    assert (email.status, email.failure) == ("failed", "may_have_been_sent")


@pytest.mark.usefixtures("unwritable_sent_status")
def test_message_whose_result_was_not_stored_may_have_been_sent(deliver_email):
    assert deliver_email().failure == "may_have_been_sent"


def test_email_with_an_expired_lease_is_not_sent_again(
    post_email, runtime, list_rows, update_row, run_queued_jobs, pull_changes, smtp_server
):
    post_email()
    [job] = list_rows(Job)
    claim_job(runtime, job.id)
    update_row(job, lease_renewed_at=datetime(2020, 1, 1, tzinfo=UTC))

    recover_expired_jobs(runtime, JOB_HANDLERS)
    run_queued_jobs()

    assert pull_changes().collections.rfi_emails[0].failure == "may_have_been_sent"
    assert smtp_server.messages == []


def test_pm_can_send(post_email, pm_client):
    assert post_email(client=pm_client).status_code == 200


def test_tech_cannot_send(post_email, tech_client):
    assert post_email(client=tech_client).json()["code"] == "role_forbidden"


def test_other_company_cannot_send(post_email, other_company_client):
    assert post_email(client=other_company_client).json()["code"] == "company_forbidden"


@pytest.mark.parametrize("client_name", ["tech_client", "other_company_client"])
def test_preview_needs_the_right_to_send(request, rfi, client_name):
    response = request.getfixturevalue(client_name).get(f"/rfis/{rfi.id}/email-preview")

    assert response.status_code == 403


@pytest.mark.parametrize(
    "recipients",
    [
        pytest.param([], id="none"),
        pytest.param([*TWENTY_RECIPIENTS, "joan@wells.example"], id="twenty_one"),
        pytest.param(["priya"], id="no_domain"),
        pytest.param([None], id="not_text"),
        pytest.param(["a@nair.example, b@nair.example"], id="two_in_one"),
        pytest.param(["a@nair.example\r\nBcc: b@nair.example"], id="line_break"),
        pytest.param(["=?utf-8?q?a=0Ab?=@nair.example"], id="encoded_word"),
    ],
)
def test_invalid_recipients_are_refused(post_email, recipients):
    assert post_email(recipients).json()["code"] == "validation_failed"


def test_recipients_are_trimmed_and_deduplicated_before_counting(post_email):
    response = post_email([*TWENTY_RECIPIENTS, " CONTACT0@nair.example "])

    assert response.json()["recipients"] == TWENTY_RECIPIENTS


def test_twenty_recipients_receive_the_email(deliver_email, smtp_server):
    deliver_email(TWENTY_RECIPIENTS)

    assert smtp_server.envelopes[0].rcpt_tos == TWENTY_RECIPIENTS


def test_email_is_refused_while_a_photo_uploads(post_email, rfi, create_rfi_response):
    create_rfi_response(rfi, photo_keys=[uuid4()])

    assert post_email().json()["code"] == "media_pending"


def test_email_is_refused_when_the_preview_is_outdated(
    post_email, lead_client, rfi, create_rfi_response
):
    preview = lead_client.get(f"/rfis/{rfi.id}/email-preview").json()
    create_rfi_response(rfi)

    response = post_email(responseIds=preview["responseIds"])

    assert response.json()["code"] == "version_conflict"


@pytest.mark.parametrize("integrations", [Integrations()], ids=["no_mailer"])
def test_email_is_refused_without_smtp_settings(post_email):
    assert post_email().json()["code"] == "mail_not_configured"

from datetime import UTC, datetime
from io import BytesIO
from random import Random
from unittest.mock import Mock

import pytest
from PIL import Image
from sqlalchemy.exc import SQLAlchemyError

from redloop.bootstrap import JOB_HANDLERS
from redloop.integrations.protocols import Integrations
from redloop.jobs.runner import recover_expired_jobs
from redloop.limits import MAX_EMAIL_BYTES, MAX_WALK_PHOTO_COUNT
from redloop.models.jobs import Job, JobStatus


@pytest.fixture
def integrations(smtp_server):
    return Integrations(mailer=smtp_server.mailer)


@pytest.fixture
def pull_statuses(pull_changes):
    def pull_statuses():
        [record] = pull_changes().collections.walks
        return record.status, record.send_status

    return pull_statuses


def count_parts(message, content_type):
    return sum(part.get_content_type() == content_type for part in message.walk())


def create_noise_jpeg(seed):
    output = BytesIO()
    Image.frombytes("L", (400, 300), Random(seed).randbytes(400 * 300)).save(output, "JPEG")
    return output.getvalue()


@pytest.fixture
def received_message(ready_walk, lead_client, run_queued_jobs, smtp_server):
    ready_walk.save_section(text="Ready for cover.")
    ready_walk.send_report(lead_client, report_version=2)
    run_queued_jobs()
    [message] = smtp_server.messages
    return message


def test_report_goes_to_the_pm(received_message, pm):
    assert received_message["To"] == pm.email


def test_reply_goes_to_the_sender(received_message, lead):
    assert received_message["Reply-To"] == f"{lead.name} <{lead.email}>"


@pytest.mark.parametrize("subtype", ["html", "plain"])
def test_message_has_the_edited_text(received_message, subtype):
    assert "Ready for cover." in received_message.get_body([subtype]).get_content()


@pytest.mark.parametrize(
    ("content_type", "expected_count"), [("image/jpeg", 2), ("application/pdf", 1)]
)
def test_message_has_each_file_once(received_message, content_type, expected_count):
    assert count_parts(received_message, content_type) == expected_count


def test_walk_is_not_sent_before_smtp_accepts_the_message(ready_walk, lead_client, pull_statuses):
    ready_walk.send_report(lead_client)

    assert pull_statuses() == ("ready", "sending")


def test_sent_walk_names_its_recipient(ready_walk, lead_client, run_queued_jobs, pull_changes, pm):
    ready_walk.send_report(lead_client)

    run_queued_jobs()

    [record] = pull_changes().collections.walks
    assert (record.status, record.send_status, record.recipient_name) == ("sent", None, pm.name)


def test_repeated_sends_deliver_one_message(
    ready_walk, lead_client, pm_client, run_queued_jobs, smtp_server
):
    for _ in range(2):
        ready_walk.send_report(lead_client).raise_for_status()
        ready_walk.send_report(pm_client).raise_for_status()
        run_queued_jobs()

    assert len(smtp_server.messages) == 1


@pytest.mark.parametrize(
    ("fault", "expected_send_status"),
    [("rejects_messages", "failed"), ("disconnects_before_reply", "unconfirmed")],
)
def test_smtp_failure_returns_the_walk_to_ready(
    ready_walk,
    lead_client,
    run_queued_jobs,
    smtp_server,
    pull_statuses,
    fault,
    expected_send_status,
):
    setattr(smtp_server, fault, True)

    ready_walk.send_report(lead_client)
    run_queued_jobs()

    assert pull_statuses() == ("ready", expected_send_status)


def test_failed_send_can_be_repeated(
    ready_walk, lead_client, run_queued_jobs, smtp_server, pull_statuses
):
    smtp_server.rejects_messages = True
    ready_walk.send_report(lead_client)
    run_queued_jobs()
    smtp_server.rejects_messages = False

    ready_walk.send_report(lead_client)
    run_queued_jobs()

    assert pull_statuses() == ("sent", None)


def test_send_whose_worker_stopped_is_unconfirmed(
    ready_walk, lead_client, runtime, list_rows, update_row, pull_statuses
):
    ready_walk.send_report(lead_client)
    expired_time = datetime(2000, 1, 1, tzinfo=UTC)
    update_row(list_rows(Job)[-1], status=JobStatus.RUNNING, lease_renewed_at=expired_time)

    recover_expired_jobs(runtime, JOB_HANDLERS)

    assert pull_statuses() == ("ready", "unconfirmed")


def test_database_error_after_delivery_is_unconfirmed(
    ready_walk, lead_client, run_queued_jobs, monkeypatch
):
    monkeypatch.setattr("redloop.emails.service.complete_job", Mock(side_effect=SQLAlchemyError))
    ready_walk.send_report(lead_client)

    run_queued_jobs()

    assert ready_walk.get_record()["sendStatus"] == "unconfirmed"


def test_tech_cannot_send(ready_walk, tech_client):
    assert ready_walk.send_report(tech_client).json()["code"] == "role_forbidden"


def test_send_of_an_older_version_is_a_conflict(ready_walk, lead_client):
    ready_walk.save_report(title="Edited")

    assert ready_walk.send_report(lead_client).json()["code"] == "version_conflict"


def test_send_requires_a_pm(ready_walk, lead_client, project, update_row):
    update_row(project, pm_user_id=None)

    assert ready_walk.send_report(lead_client).json()["code"] == "pm_missing"


def test_report_is_not_sent_to_a_disabled_pm(ready_walk, lead_client, pm, update_row):
    update_row(pm, is_disabled=True)

    assert ready_walk.send_report(lead_client).json()["code"] == "pm_missing"


def test_send_requires_a_ready_report(walk, lead_client):
    assert walk.send_report(lead_client, report_version=0).json()["code"] == "status_conflict"


@pytest.mark.parametrize("integrations", [Integrations()])
def test_send_requires_a_mailer(ready_walk, lead_client):
    assert ready_walk.send_report(lead_client).json()["code"] == "mail_not_configured"


def test_report_is_read_only_while_it_is_being_sent(ready_walk, lead_client):
    ready_walk.send_report(lead_client)

    assert ready_walk.save_report(title="Edited").json()["code"] == "report_read_only"


def test_sent_report_is_read_only(ready_walk, lead_client, run_queued_jobs):
    ready_walk.send_report(lead_client)
    run_queued_jobs()

    assert ready_walk.save_report(title="Edited").json()["code"] == "report_read_only"


def test_email_with_200_photos_and_the_pdf_fits_the_size_limit(
    walk, create_photo, lead_client, run_queued_jobs, smtp_server
):
    photos = [create_photo(create_noise_jpeg(seed)) for seed in range(MAX_WALK_PHOTO_COUNT)]
    walk.finish_capture(*[photo.id for photo in photos])
    run_queued_jobs()

    walk.send_report(lead_client)
    run_queued_jobs()

    assert count_parts(smtp_server.messages[0], "image/jpeg") == MAX_WALK_PHOTO_COUNT
    assert len(smtp_server.envelopes[0].content) <= MAX_EMAIL_BYTES

from dataclasses import replace
from datetime import UTC, datetime
from unittest.mock import Mock
from uuid import uuid4

import pytest

from redloop.jobs.runner import MAX_JOB_ATTEMPT_COUNT, recover_expired_jobs, run_job
from redloop.jobs.service import JobHandler, StaleClaimError, claim_job, complete_job
from redloop.models.jobs import Job, JobStatus

EXPIRED_LEASE_TIME = datetime(2020, 1, 1, tzinfo=UTC)


def complete_without_result(runtime, claim):
    with complete_job(runtime, claim):
        pass


@pytest.fixture
def handler():
    return JobHandler(run=Mock(side_effect=complete_without_result), record_failure=Mock())


@pytest.fixture
def job(insert_row):
    return insert_row(Job(kind="example", subject_id=uuid4()))


def test_duplicate_message_runs_job_once(runtime, handler, job):
    run_job(runtime, {"example": handler}, job.id)

    run_job(runtime, {"example": handler}, job.id)

    assert handler.run.call_count == 1


def test_exception_fails_the_job(runtime, handler, job, list_rows):
    handler.run.side_effect = ValueError("example")

    run_job(runtime, {"example": handler}, job.id)

    assert list_rows(Job)[0].status is JobStatus.FAILED


def test_exception_is_recorded_for_the_subject(runtime, handler, job):
    handler.run.side_effect = ValueError("example")

    run_job(runtime, {"example": handler}, job.id)

    assert handler.record_failure.call_args.args[1] == job.subject_id


@pytest.mark.parametrize(
    ("status", "attempt", "is_idempotent", "expected_status"),
    [
        (JobStatus.RUNNING, 1, True, JobStatus.QUEUED),
        (JobStatus.RUNNING, MAX_JOB_ATTEMPT_COUNT, True, JobStatus.FAILED),
        (JobStatus.RUNNING, 1, False, JobStatus.FAILED),
        (JobStatus.QUEUED, 0, False, JobStatus.QUEUED),
    ],
)
def test_expired_job_is_requeued_only_if_safe(
    runtime, handler, job, update_row, list_rows, status, attempt, is_idempotent, expected_status
):
    update_row(job, status=status, attempt=attempt, lease_renewed_at=EXPIRED_LEASE_TIME)

    recover_expired_jobs(runtime, {"example": replace(handler, is_idempotent=is_idempotent)})

    assert list_rows(Job)[0].status is expected_status


def test_job_with_current_lease_keeps_running(runtime, handler, job, list_rows):
    claim_job(runtime, job.id)

    recover_expired_jobs(runtime, {"example": handler})

    assert list_rows(Job)[0].status is JobStatus.RUNNING


def test_stale_attempt_cannot_write(runtime, job, update_row):
    stale_claim = claim_job(runtime, job.id)
    update_row(job, attempt=stale_claim.attempt + 1)

    with pytest.raises(StaleClaimError):
        complete_without_result(runtime, stale_claim)

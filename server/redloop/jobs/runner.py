"""Runs a job under a lease, and recovers the jobs whose lease expired."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager, suppress
from datetime import timedelta
from threading import Event, Thread
from uuid import UUID

import structlog
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from redloop.database import DATABASE_UNAVAILABLE_ERRORS
from redloop.jobs import service
from redloop.jobs.service import JobClaim, JobHandler, LeaseExpiredError, StaleClaimError
from redloop.models.jobs import Job, JobStatus
from redloop.runtime import Runtime

MAX_JOB_ATTEMPT_COUNT = 3
RENEWALS_PER_LEASE = 4

logger = structlog.get_logger()


def run_job(runtime: Runtime, handlers: Mapping[str, JobHandler], job_id: UUID) -> None:
    claim = service.claim_job(runtime, job_id)
    if claim is None:
        return
    handler = handlers[claim.kind]
    try:
        with _maintain_lease(runtime, claim):
            handler.run(runtime, claim)
    except StaleClaimError:
        logger.warning("job_claim_stale", job_id=str(job_id), kind=claim.kind)
    except Exception as error:
        logger.exception("job_failed", job_id=str(job_id), kind=claim.kind)
        with suppress(StaleClaimError), service.begin_job_transaction(runtime, claim) as session:
            service.fail_job(session, session.get_one(Job, job_id), handler, error)


def recover_expired_jobs(runtime: Runtime, handlers: Mapping[str, JobHandler]) -> None:
    """Requeue or fail each job whose worker stopped or whose broker message was lost."""
    lease_duration = timedelta(seconds=runtime.settings.job_lease_seconds)
    expired_jobs = select(Job).where(
        Job.status.in_([JobStatus.QUEUED, JobStatus.RUNNING]),
        Job.lease_renewed_at < func.now() - lease_duration,
    )
    with runtime.session_factory() as session:
        job_ids = [job.id for job in session.scalars(expired_jobs)]
    # One transaction per job, because recording a failure locks the job's project.
    for job_id in job_ids:
        with runtime.session_factory.begin() as session:
            statement = expired_jobs.where(Job.id == job_id).with_for_update(skip_locked=True)
            if job := session.scalar(statement):
                _recover_job(session, job, handlers[job.kind])


def _recover_job(session: Session, job: Job, handler: JobHandler) -> None:
    can_run_again = handler.is_idempotent and job.attempt < MAX_JOB_ATTEMPT_COUNT
    if job.status is JobStatus.RUNNING and not can_run_again:
        error = LeaseExpiredError(f"lease of job_id={job.id} expired in attempt={job.attempt}")
        service.fail_job(session, job, handler, error)
        return
    job.status = JobStatus.QUEUED
    job.lease_renewed_at = func.now()
    service.publish_after_commit(session, job.id)


@contextmanager
def _maintain_lease(runtime: Runtime, claim: JobClaim) -> Iterator[None]:
    finished = Event()

    def renew_until_finished() -> None:
        while not finished.wait(runtime.settings.job_lease_seconds / RENEWALS_PER_LEASE):
            with (
                suppress(StaleClaimError, *DATABASE_UNAVAILABLE_ERRORS),
                runtime.session_factory.begin() as session,
            ):
                service.renew_lease(session, claim)

    Thread(target=renew_until_finished, daemon=True).start()
    try:
        yield
    finally:
        finished.set()

"""Background job state. PostgreSQL is the record; a broker message is only a notification."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import Update, func, update
from sqlalchemy.orm import Session

from redloop.models.jobs import Job, JobStatus
from redloop.runtime import Runtime

UNPUBLISHED_JOB_IDS_KEY = "unpublished_job_ids"


class StaleClaimError(Exception):
    """The job's lease expired, so this attempt must not write its result."""


class LeaseExpiredError(Exception):
    """The worker stopped during the job, whose side effects may or may not have happened."""


@dataclass(frozen=True)
class JobClaim:
    job_id: UUID
    kind: str
    subject_id: UUID
    attempt: int


@dataclass(frozen=True)
class JobHandler:
    # Does the slow work outside any transaction, then writes the result in `complete_job`.
    run: Callable[[Runtime, JobClaim], None]
    # Marks the subject as failed, given its id and the cause. None if it has no such state.
    record_failure: Callable[[Session, UUID, Exception], None] | None = None
    # False when running twice does harm, as with email.
    is_idempotent: bool = True


def enqueue_job(session: Session, kind: str, subject_id: UUID) -> UUID:
    """Add a job to the transaction; it is published to the broker after the commit."""
    job = Job(id=uuid4(), kind=kind, subject_id=subject_id)
    session.add(job)
    publish_after_commit(session, job.id)
    return job.id


def publish_after_commit(session: Session, job_id: UUID) -> None:
    session.info.setdefault(UNPUBLISHED_JOB_IDS_KEY, []).append(job_id)


def claim_job(runtime: Runtime, job_id: UUID) -> JobClaim | None:
    """Return None when the job is not queued, as after a duplicate broker message."""
    with runtime.session_factory.begin() as session:
        job = session.scalar(
            update(Job)
            .where(Job.id == job_id, Job.status == JobStatus.QUEUED)
            .values(status=JobStatus.RUNNING, attempt=Job.attempt + 1, lease_renewed_at=func.now())
            .returning(Job)
        )
        return JobClaim(job.id, job.kind, job.subject_id, job.attempt) if job else None


@contextmanager
def begin_job_transaction(runtime: Runtime, claim: JobClaim) -> Iterator[Session]:
    """Open a transaction for intermediate results. Raise StaleClaimError if `claim` is stale."""
    with runtime.session_factory.begin() as session:
        renew_lease(session, claim)
        yield session


@contextmanager
def complete_job(runtime: Runtime, claim: JobClaim) -> Iterator[Session]:
    """Open the transaction that stores the job's result and marks it as succeeded."""
    with begin_job_transaction(runtime, claim) as session:
        yield session
        session.execute(_update_claimed_job(claim).values(status=JobStatus.SUCCEEDED))


def renew_lease(session: Session, claim: JobClaim) -> None:
    statement = _update_claimed_job(claim).values(lease_renewed_at=func.now()).returning(Job.id)
    if session.scalar(statement) is None:
        raise StaleClaimError(f"attempt={claim.attempt} of job_id={claim.job_id} is not current")


def fail_job(session: Session, job: Job, handler: JobHandler, error: Exception) -> None:
    job.status = JobStatus.FAILED
    job.error_detail = ascii(error)
    if handler.record_failure:
        handler.record_failure(session, job.subject_id, error)


def _update_claimed_job(claim: JobClaim) -> Update:
    return update(Job).where(
        Job.id == claim.job_id, Job.attempt == claim.attempt, Job.status == JobStatus.RUNNING
    )

"""Connects the job table to Celery."""

from collections.abc import Mapping
from uuid import UUID

import structlog
from celery import Celery
from kombu.exceptions import OperationalError
from sqlalchemy import event
from sqlalchemy.orm import Session

from redloop.jobs import pruning, runner
from redloop.jobs.service import UNPUBLISHED_JOB_IDS_KEY, JobHandler
from redloop.media.storage import delete_partial_files
from redloop.runtime import Runtime
from redloop.settings import Settings

RUN_TASK_NAME = "redloop.run_job"
RECOVERY_TASK_NAME = "redloop.recover_expired_jobs"
PRUNING_TASK_NAME = "redloop.prune_expired_rows"
PRUNING_INTERVAL_SECONDS = 60 * 60
BROKER_TIMEOUT_SECONDS = 2

logger = structlog.get_logger()


def create_celery(settings: Settings) -> Celery:
    celery = Celery("redloop", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        # A request must not wait for an unreachable broker; recovery publishes the job later.
        task_publish_retry=False,
        broker_transport_options={
            "max_retries": 0,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        beat_schedule={
            RECOVERY_TASK_NAME: {
                "task": RECOVERY_TASK_NAME,
                "schedule": settings.job_lease_seconds / 2,
            },
            PRUNING_TASK_NAME: {"task": PRUNING_TASK_NAME, "schedule": PRUNING_INTERVAL_SECONDS},
        },
    )
    return celery


def register_job_tasks(runtime: Runtime, handlers: Mapping[str, JobHandler]) -> None:
    @runtime.celery.task(name=RUN_TASK_NAME, shared=False)
    def run_job(job_id: str) -> None:
        runner.run_job(runtime, handlers, UUID(job_id))

    @runtime.celery.task(name=RECOVERY_TASK_NAME, shared=False)
    def recover_expired_jobs() -> None:
        runner.recover_expired_jobs(runtime, handlers)
        delete_partial_files(runtime.settings)

    @runtime.celery.task(name=PRUNING_TASK_NAME, shared=False)
    def prune_expired_rows() -> None:
        pruning.prune_expired_rows(runtime)

    @event.listens_for(runtime.session_factory, "after_commit")
    def publish_committed_jobs(session: Session) -> None:
        try:
            for job_id in session.info.pop(UNPUBLISHED_JOB_IDS_KEY, []):
                run_job.delay(str(job_id))
        except OperationalError:
            logger.warning("broker_unreachable")

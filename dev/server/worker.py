"""Runs Celery's worker and job recovery inside the dev server's process."""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import Event, Thread

from celery.contrib.testing.worker import start_worker

from redloop.jobs.tasks import RECOVERY_TASK_NAME
from redloop.runtime import Runtime


@contextmanager
def run_worker_thread(runtime: Runtime) -> Iterator[None]:
    # The memory broker is polled, and stalls for seconds whenever the prefetch limit is reached.
    runtime.celery.conf.update(
        broker_transport_options={"polling_interval": 0.05},
        worker_prefetch_multiplier=0,
        worker_hijack_root_logger=False,
    )
    stopped = Event()

    def schedule_recovery() -> None:
        while not stopped.wait(runtime.settings.job_lease_seconds / 2):
            runtime.celery.send_task(RECOVERY_TASK_NAME)

    with start_worker(runtime.celery, pool="threads", concurrency=4, perform_ping_check=False):
        Thread(target=schedule_recovery, daemon=True).start()
        try:
            yield
        finally:
            stopped.set()

"""Builds the Runtime for the API, the worker and the command line."""

from sqlalchemy.orm import sessionmaker

from redloop.accounts import tasks as account_tasks
from redloop.database import create_database_engine
from redloop.device_import import tasks as device_import_tasks
from redloop.integrations.protocols import Integrations
from redloop.jobs.tasks import create_celery, register_job_tasks
from redloop.plans import tasks as plan_tasks
from redloop.rfis import tasks as rfi_tasks
from redloop.runtime import Runtime
from redloop.settings import Settings
from redloop.sync import tasks as sync_tasks
from redloop.versioning import register_version_stamping
from redloop.walks import tasks as walk_tasks

JOB_HANDLERS = (
    account_tasks.JOB_HANDLERS
    | device_import_tasks.JOB_HANDLERS
    | plan_tasks.JOB_HANDLERS
    | rfi_tasks.JOB_HANDLERS
    | sync_tasks.JOB_HANDLERS
    | walk_tasks.JOB_HANDLERS
)


def create_runtime(settings: Settings, integrations: Integrations) -> Runtime:
    engine = create_database_engine(settings.database_url)
    session_factory = sessionmaker(engine, expire_on_commit=False)
    register_version_stamping(session_factory)
    runtime = Runtime(settings, integrations, engine, session_factory, create_celery(settings))
    register_job_tasks(runtime, JOB_HANDLERS)
    return runtime

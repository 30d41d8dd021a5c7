"""The production entry of the worker and the scheduler: `celery -A redloop.worker worker|beat`."""

from celery.signals import setup_logging

from redloop.bootstrap import create_runtime
from redloop.integrations.factory import create_integrations
from redloop.log_configuration import configure_logging
from redloop.settings import Settings
from redloop.startup import load_settings, require_current_schema

settings = load_settings(Settings)
require_current_schema(settings)
celery = create_runtime(settings, create_integrations(settings)).celery


@setup_logging.connect
def replace_celery_logging(**_signal_arguments: object) -> None:
    configure_logging()

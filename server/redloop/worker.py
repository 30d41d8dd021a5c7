"""The production entry of the worker and the scheduler: `celery -A redloop.worker worker|beat`."""

from redloop.bootstrap import create_runtime
from redloop.integrations.factory import create_integrations
from redloop.settings import Settings

settings = Settings()
celery = create_runtime(settings, create_integrations(settings)).celery

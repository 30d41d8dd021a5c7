from dataclasses import dataclass

from celery import Celery
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from redloop.integrations.protocols import Integrations
from redloop.settings import Settings


@dataclass(frozen=True)
class Runtime:
    """The long-lived objects of one process, shared by its requests and jobs."""

    settings: Settings
    integrations: Integrations
    engine: Engine
    session_factory: sessionmaker[Session]
    celery: Celery

"""Engine creation and migrations."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

DATABASE_UNAVAILABLE_ERRORS = (OperationalError, PoolTimeoutError)
CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 10
# Keeps connections available to other transactions while DatabaseSession holds POOL_SIZE of them.
POOL_OVERFLOW = 5


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=POOL_OVERFLOW,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
    )


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "redloop:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")

"""Creates the development and test databases on the PostgreSQL server at DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import URL, make_url

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/postgres"


def create_database_if_missing(name: str) -> str:
    """Return the URL of the database `name`."""
    with _connect_to_server() as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(Identifier(name)))
    return _get_server_url().set(database=name).render_as_string(hide_password=False)


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of an empty database, and drop it afterwards."""
    name = f"{name_prefix}_{uuid4().hex[:12]}"
    database_url = create_database_if_missing(name)
    try:
        yield database_url
    finally:
        with _connect_to_server() as connection:
            connection.execute(SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(name)))


def _get_server_url() -> URL:
    database_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    return make_url(database_url).set(drivername="postgresql")


def _connect_to_server() -> psycopg.Connection:
    server_url = _get_server_url()
    try:
        return psycopg.connect(
            server_url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError:
        raise SystemExit(f"Cannot connect to PostgreSQL at DATABASE_URL={server_url}") from None

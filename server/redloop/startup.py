"""The checks that end a process with one line that names the environment variable at fault."""

from typing import TypeVar

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from pydantic import ValidationError
from pydantic_settings import SettingsError
from sqlalchemy.exc import ArgumentError, DBAPIError

from redloop.database import create_alembic_config, create_database_engine
from redloop.settings import DatabaseSettings

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except SettingsError as error:
        raise SystemExit(f"A list setting is not a JSON array: {error}") from None
    except ValidationError as error:
        messages = [
            f"{str(details['loc'][0]).upper()} "
            + ("is not set" if details["type"] == "missing" else f"is invalid: {details['msg']}")
            for details in error.errors()
        ]
        raise SystemExit("; ".join(messages)) from None


def read_schema_revision(settings: DatabaseSettings) -> str | None:
    """Return None for an empty database. Exit if the database is unreachable."""
    try:
        engine = create_database_engine(settings.database_url)
    except (ArgumentError, ValueError):
        raise SystemExit("DATABASE_URL is not of the form postgresql://USER@HOST/NAME") from None
    try:
        with engine.connect() as connection:
            return MigrationContext.configure(connection).get_current_revision()
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        raise SystemExit(f"Cannot connect to PostgreSQL at DATABASE_URL: {cause}") from None
    finally:
        engine.dispose()


def require_current_schema(settings: DatabaseSettings) -> None:
    scripts = ScriptDirectory.from_config(create_alembic_config(settings.database_url))
    if read_schema_revision(settings) != scripts.get_current_head():
        raise SystemExit("The schema at DATABASE_URL is not current: run `redloop migrate`")

"""Runs `alembic check` on a freshly migrated database: the models must need no new migration."""

from alembic import command

from dev.server.databases import create_temporary_database
from redloop.database import create_alembic_config, migrate_database

with create_temporary_database("redloop_check") as database_url:
    migrate_database(database_url)
    command.check(create_alembic_config(database_url))

"""Alembic's environment: runs the migrations in one transaction on DATABASE_URL."""

from importlib import import_module
from pkgutil import iter_modules

from alembic import context

from redloop import models
from redloop.database import create_database_engine
from redloop.models.base import Base
from redloop.settings import DatabaseSettings

for module in iter_modules(models.__path__, prefix="redloop.models."):
    import_module(module.name)

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()

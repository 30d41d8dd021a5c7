"""Migrates and seeds the database that the settings in the environment name."""

from dev.server.seed.database import seed_database
from dev.server.stand_ins.factory import create_dev_integrations
from dev.server.switches import Switches
from redloop.bootstrap import create_runtime
from redloop.database import migrate_database
from redloop.settings import Settings

if __name__ == "__main__":
    settings = Settings()
    migrate_database(settings.database_url)
    seed_database(create_runtime(settings, create_dev_integrations(settings, Switches())))

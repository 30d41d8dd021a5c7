"""The `redloop` command."""

import json

import click

from redloop.accounts.commands import ACCOUNT_COMMANDS
from redloop.application import create_api
from redloop.database import migrate_database
from redloop.device_import.command import print_device_positions
from redloop.settings import DatabaseSettings
from redloop.startup import load_settings, read_schema_revision


@click.group(commands=ACCOUNT_COMMANDS)
def cli() -> None:
    """Administer a Redloop server."""


@cli.command("migrate")
def run_migrations() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    settings = load_settings(DatabaseSettings)
    previous_revision = read_schema_revision(settings)
    migrate_database(settings.database_url)
    click.echo(
        f"Schema revision: {previous_revision or 'none'} -> {read_schema_revision(settings)}"
    )


@cli.command("openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    click.echo(json.dumps(create_api().openapi(), indent=2))


cli.add_command(print_device_positions)

"""The `redloop` command."""

import json

import click

from redloop.application import create_api
from redloop.database import migrate_database
from redloop.device_import.command import print_device_positions
from redloop.settings import DatabaseSettings


@click.group()
def cli() -> None:
    """Administer a Redloop server."""


@cli.command("migrate")
def run_migrations() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    migrate_database(DatabaseSettings().database_url)


@cli.command("openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    click.echo(json.dumps(create_api().openapi(), indent=2))


cli.add_command(print_device_positions)

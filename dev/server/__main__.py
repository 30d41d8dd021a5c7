"""The server's dev entry: the real application with seed data, stand-ins and a worker thread."""

import signal
from contextlib import ExitStack, suppress
from pathlib import Path

import click
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.server.databases import create_database_if_missing, create_temporary_database
from dev.server.seed.database import seed_database
from dev.server.settings import build_dev_settings, find_lan_address
from dev.server.stand_ins.factory import create_dev_integrations
from dev.server.switches import Switches, SwitchMiddleware
from dev.server.switches_page import create_switches_router
from dev.server.worker import run_worker_thread
from redloop.application import create_app
from redloop.database import migrate_database
from redloop.settings import Settings

DEV_DATABASE_NAME = "redloop_dev"
DEFAULT_DATA_DIRECTORY = Path(__file__).parents[1] / "data"


def create_dev_app(settings: Settings, preview_url: str) -> FastAPI:
    switches = Switches()
    app = create_app(settings, create_dev_integrations(settings, switches))
    app.include_router(create_switches_router(switches))
    app.add_middleware(SwitchMiddleware, switches=switches)
    app.add_middleware(
        CORSMiddleware, allow_origins=[preview_url], allow_methods=["*"], allow_headers=["*"]
    )
    return app


@click.command()
@click.option("--port", default=8000)
@click.option("--lan", is_flag=True, help="Accept connections from the local network.")
@click.option("--preview-url", default="http://localhost:8081", help="The browser preview.")
@click.option("--preview-directory", type=Path, help="An exported preview to serve at /.")
@click.option("--data-directory", type=Path, default=DEFAULT_DATA_DIRECTORY)
@click.option("--temporary-database", is_flag=True, help="Use a new database; drop it on exit.")
def run_dev_server(
    port: int,
    lan: bool,
    preview_url: str,
    preview_directory: Path | None,
    data_directory: Path,
    temporary_database: bool,
) -> None:
    # SIGTERM raises KeyboardInterrupt too, so that the exit stack runs.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt), ExitStack() as stack:
        if temporary_database:
            database_url = stack.enter_context(create_temporary_database("redloop_e2e"))
        else:
            database_url = create_database_if_missing(DEV_DATABASE_NAME)
        migrate_database(database_url)
        host = find_lan_address() if lan else "localhost"
        settings = build_dev_settings(database_url, host, port, preview_url, data_directory)
        if temporary_database:
            # An end-to-end test needs the URL to run a `redloop` command on this database.
            (data_directory / "database-url").write_text(database_url)
        app = create_dev_app(settings, preview_url)
        if preview_directory:
            app.frontend("/", directory=preview_directory, fallback="index.html")
        seed_database(app.state.runtime)
        stack.enter_context(run_worker_thread(app.state.runtime))

        click.echo(f"App preview:              {preview_url}")
        click.echo(f"Office:                   {settings.public_url}/office")
        click.echo(f"Test logins and switches: {settings.public_url}/dev")
        uvicorn.run(
            app,
            host="0.0.0.0" if lan else "127.0.0.1",
            port=port,
            log_level="warning",
            timeout_graceful_shutdown=1,
        )


if __name__ == "__main__":
    run_dev_server()

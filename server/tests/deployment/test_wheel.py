"""Runs the production entries from the built wheel, outside the checkout."""

import json
import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx
import pytest

from dev.server.databases import create_temporary_database

SERVER_DIRECTORY = Path(__file__).parents[2]
UVICORN_COMMAND = [sys.executable, "-m", "uvicorn", "redloop.main:app"]
CREATE_COMPANY_COMMAND = (
    "redloop create-company Ridge --admin-name Kim --admin-email k@ridge.example"
)


def run_command(*arguments):
    return subprocess.run(arguments, check=True, stdout=subprocess.PIPE, text=True).stdout


@pytest.fixture(scope="module")
def install_directory(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("wheel")
    install_directory = tmp_path_factory.mktemp("installed")
    run_command("poetry", "-C", SERVER_DIRECTORY, "build", "-f", "wheel", "-o", output_directory)
    [wheel_path] = output_directory.iterdir()
    pip_options = ["--no-deps", "--no-index", "--target", install_directory]
    run_command(sys.executable, "-m", "pip", "install", *pip_options, wheel_path)
    return install_directory


@pytest.fixture(autouse=True)
def production_environment(install_directory, tmp_path):
    with (
        create_temporary_database("redloop_wheel") as database_url,
        pytest.MonkeyPatch.context() as monkeypatch,
    ):
        monkeypatch.chdir(tmp_path)
        monkeypatch.setenv("PATH", str(install_directory / "bin"), prepend=os.pathsep)
        monkeypatch.setenv("PYTHONPATH", str(install_directory))
        monkeypatch.setenv("DATABASE_URL", database_url)
        monkeypatch.setenv("SECRET_KEY", "test-secret-key-of-at-least-32-characters")
        monkeypatch.setenv("PUBLIC_URL", "https://redloop.example")
        monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path))
        monkeypatch.setenv("REDIS_URL", "memory://")
        yield


@contextmanager
def run_api(log_path):
    """The socket listens before uvicorn starts, so the first request waits in its backlog."""
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [*UVICORN_COMMAND, "--fd", str(listener.fileno())],
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=log_file,
        )
    try:
        with httpx.Client(base_url=base_url, timeout=120, trust_env=False) as client:
            yield client
    finally:
        process.terminate()
        process.wait()


def test_package_is_imported_from_wheel(install_directory):
    module_path = run_command(sys.executable, "-c", "import redloop; print(redloop.__file__)")

    assert Path(module_path.strip()).is_relative_to(install_directory)


def test_wheel_migrates_and_serves_pages_with_static_files(tmp_path):
    run_command("redloop", "migrate")
    link = httpx.URL(run_command(*CREATE_COMPANY_COMMAND.split()).splitlines()[-1])
    static_paths = ["/static/office.css", "/static/fonts/BarlowSemiCondensed-SemiBold.ttf"]
    paths = ["/health/ready", "/office/sign-in", link.raw_path.decode(), *static_paths]

    with run_api(tmp_path / "api.log") as client:
        failed_paths = [path for path in paths if not client.get(path).is_success]

    assert failed_paths == []


def test_api_logs_json_without_query_strings(tmp_path):
    run_command("redloop", "migrate")

    with run_api(tmp_path / "api.log") as client:
        client.get("/auth/set-password?token=secret-token")

    log_text = (tmp_path / "api.log").read_text()
    assert "/auth/set-password" in [json.loads(line).get("path") for line in log_text.splitlines()]
    assert "secret-token" not in log_text


@pytest.mark.parametrize(
    ("secret_key", "expected"),
    [("", "SECRET_KEY is not set"), ("short", "SECRET_KEY is invalid"), ("x" * 32, "migrate")],
)
def test_failed_start_gives_one_line(secret_key, expected):
    environment = os.environ | {"SECRET_KEY": secret_key}

    result = subprocess.run(
        [*UVICORN_COMMAND, "--port", "0"], env=environment, capture_output=True, text=True
    )

    [line] = result.stderr.splitlines()
    assert expected in line


def test_failed_start_stops_worker_supervisor():
    command = [*UVICORN_COMMAND, "--port", "0", "--workers", "2"]

    result = subprocess.run(command, capture_output=True, text=True, timeout=120)

    assert "failed to start, stopping the parent process" in result.stderr

import os
import secrets
import socket
from pathlib import Path

import psutil
from pydantic import SecretStr

from redloop.settings import Settings

EXPO_PORT = 8081


def build_dev_settings(
    database_url: str, host: str, port: int, preview_url: str, data_directory: Path
) -> Settings:
    """Settings that are not given here, such as SMTP_HOST, still come from the environment."""
    return Settings(
        database_url=database_url,
        secret_key=_load_secret_key(data_directory),
        public_url=f"http://{host}:{port}",
        media_directory=data_directory / "media",
        redis_url="memory://",
        redirect_uris=[
            "redloop://sign-in",
            f"{preview_url}/sign-in",
            f"exp://{host}:{EXPO_PORT}/--/sign-in",
            f"exp://127.0.0.1:{EXPO_PORT}/--/sign-in",
        ],
        smtp_from_address=os.environ.get("SMTP_FROM_ADDRESS", "reports@redloop.example"),
    )


def find_lan_address() -> str:
    for addresses in psutil.net_if_addrs().values():
        for address in addresses:
            if address.family == socket.AF_INET and not address.address.startswith("127."):
                return address.address
    raise SystemExit("--lan needs a network interface with an IPv4 address")


def _load_secret_key(data_directory: Path) -> SecretStr:
    """The key is stored, so that sessions survive a restart."""
    path = data_directory / "secret-key"
    if not path.exists():
        data_directory.mkdir(parents=True, exist_ok=True)
        path.write_text(secrets.token_urlsafe(48))
    return SecretStr(path.read_text())

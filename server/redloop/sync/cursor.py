"""A pull cursor is `<epoch>.<project version>`."""

import re

from sqlalchemy import text
from sqlalchemy.orm import Session

CURSOR_PATTERN = re.compile(r"(?P<epoch>[0-9a-f]+)\.(?P<version>[0-9]{1,18})")

# Restoring a dump recreates the table, and restoring files restarts PostgreSQL, so every restore
# changes the epoch with no operator step. An ordinary restart costs one full reload per phone.
EPOCH_QUERY = text("""
    SELECT left(md5(concat_ws(':', pg_postmaster_start_time(), oid, 'projects'::regclass::oid)), 12)
    FROM pg_database WHERE datname = current_database()
""")


def read_epoch(session: Session) -> str:
    epoch: str = session.execute(EPOCH_QUERY).scalar_one()
    return epoch


def format_cursor(epoch: str, version: int) -> str:
    return f"{epoch}.{version}"


def parse_cursor_version(cursor: str, epoch: str, current_version: int) -> int | None:
    """Return None for a cursor that this database did not issue."""
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None or match["epoch"] != epoch:
        return None
    version = int(match["version"])
    return version if version <= current_version else None

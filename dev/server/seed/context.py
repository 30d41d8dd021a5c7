from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from pathlib import Path
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from redloop.models.accounts import User
from redloop.models.projects import Project
from redloop.runtime import Runtime

SAMPLES_DIRECTORY = Path(__file__).parents[2] / "samples"
TIME_ZONE = ZoneInfo("America/Boise")


@dataclass(frozen=True)
class SeedContext:
    """What each feature's seed function works with. All projects are locked for writing."""

    runtime: Runtime
    session: Session
    # Keyed by the local part of the email address, such as "luis".
    users: dict[str, User]
    # Keyed by project name.
    projects: dict[str, Project]


def get_relative_date(day_offset: int) -> date:
    return datetime.now(TIME_ZONE).date() + timedelta(days=day_offset)


def get_past_time(day_offset: int, hour: int, minute: int) -> datetime:
    """Return that local time, or the same time a day earlier if it is still in the future."""
    timestamp = datetime.combine(get_relative_date(day_offset), time(hour, minute), TIME_ZONE)
    return timestamp if timestamp < datetime.now(TIME_ZONE) else timestamp - timedelta(days=1)

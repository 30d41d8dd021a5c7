from dataclasses import dataclass
from datetime import date, datetime
from zoneinfo import ZoneInfo

RELATIVE_DAY_NAMES = {-1: "Yesterday", 0: "Today", 1: "Tomorrow"}


@dataclass(frozen=True)
class DateFormatter:
    """Formats dates and times in the company's time zone. Templates receive it as `dates`."""

    time_zone: ZoneInfo

    def get_today(self) -> date:
        return datetime.now(self.time_zone).date()

    def format_date(self, day: date) -> str:
        day_offset = (day - self.get_today()).days
        return RELATIVE_DAY_NAMES.get(day_offset) or f"{day:%b %-d, %Y}"

    def format_timestamp(self, timestamp: datetime) -> str:
        local_time = timestamp.astimezone(self.time_zone)
        time_text = local_time.strftime("%-I:%M\N{NO-BREAK SPACE}%p")
        return f"{self.format_date(local_time.date())}, {time_text}"

import datetime
from uuid import UUID

from redloop.wire import WireModel


class DailyLogRecord(WireModel):
    id: UUID
    author_id: UUID
    author_name: str
    date: datetime.date
    weather: str
    crew_count: int
    notes: str
    photo_keys: list[UUID]

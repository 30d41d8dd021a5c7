import datetime
from uuid import UUID

from pydantic import Field

from redloop.limits import MAX_CREW_COUNT
from redloop.wire import LongText, PhotoKeys, ShortText, WireModel


class DailyLogRecord(WireModel):
    id: UUID
    author_id: UUID
    author_name: str
    date: datetime.date
    weather: str
    crew_count: int
    notes: str
    photo_keys: list[UUID]


class DailyLogContent(WireModel):
    date: datetime.date
    weather: ShortText
    crew_count: int = Field(ge=0, le=MAX_CREW_COUNT)
    notes: LongText
    photo_keys: PhotoKeys


class DailyLogInput(DailyLogContent):
    id: UUID

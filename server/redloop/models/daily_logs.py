import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from redloop.models.accounts import map_user_name
from redloop.models.base import ProjectEntity, create_pull_index


class DailyLog(ProjectEntity):
    __tablename__ = "daily_logs"
    __table_args__ = (create_pull_index(), CheckConstraint("crew_count >= 0", name="crew_count"))

    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    author_name: Mapped[str] = map_user_name(author_id)
    date: Mapped[datetime.date]
    weather: Mapped[str]
    crew_count: Mapped[int]
    notes: Mapped[str]
    photo_keys: Mapped[list[UUID]] = mapped_column(default=list)

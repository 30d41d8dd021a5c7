from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from redloop.models.accounts import map_user_name
from redloop.models.base import ProjectEntity, create_pull_index


class ProjectTask(ProjectEntity):
    __tablename__ = "project_tasks"
    __table_args__ = (create_pull_index(),)

    title: Mapped[str]
    due_date: Mapped[date | None]
    assignee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    assignee_name: Mapped[str] = map_user_name(assignee_id)
    done: Mapped[bool] = mapped_column(default=False)
    done_at: Mapped[datetime | None]


class TaskComment(ProjectEntity):
    __tablename__ = "task_comments"
    __table_args__ = (create_pull_index(),)

    task_id: Mapped[UUID] = mapped_column(ForeignKey("project_tasks.id"), index=True)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    text: Mapped[str]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    user_name: Mapped[str] = map_user_name(user_id)
    at: Mapped[datetime]

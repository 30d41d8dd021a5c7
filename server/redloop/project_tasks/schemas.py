from datetime import date, datetime
from uuid import UUID

from redloop.wire import RequiredLongText, RequiredShortText, Timestamp, WireModel


class TaskRecord(WireModel):
    id: UUID
    title: str
    due_date: date | None
    assignee_id: UUID
    assignee_name: str
    done: bool
    done_at: datetime | None


class TaskCommentRecord(WireModel):
    id: UUID
    task_id: UUID
    sequence: int
    text: str
    user_id: UUID
    user_name: str
    at: datetime


class TaskInput(WireModel):
    title: RequiredShortText
    due_date: date | None = None
    assignee_id: UUID


class TaskCompletionInput(WireModel):
    done: bool
    at: Timestamp


class TaskCommentInput(WireModel):
    id: UUID
    text: RequiredLongText
    at: Timestamp

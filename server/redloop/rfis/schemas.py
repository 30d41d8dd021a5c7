from datetime import datetime
from uuid import UUID

from redloop.models.rfis import EmailStatus, RfiStatus
from redloop.wire import WireModel


class RfiRecord(WireModel):
    id: UUID
    number: int
    subject: str
    question: str
    status: RfiStatus
    marker_id: UUID | None
    sheet_id: UUID | None
    x: float | None
    y: float | None
    snapshot_url: str | None
    author_id: UUID
    author_name: str
    raised_at: datetime


class RfiResponseRecord(WireModel):
    id: UUID
    rfi_id: UUID
    sequence: int
    text: str
    photo_keys: list[UUID]
    user_id: UUID
    user_name: str
    at: datetime


class RfiEmailRecord(WireModel):
    id: UUID
    rfi_id: UUID
    recipients: list[str]
    refused_recipients: list[str]
    status: EmailStatus
    user_id: UUID
    user_name: str
    created_at: datetime
    sent_at: datetime | None

from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import BaseModel, Field, model_validator

from redloop.emails.recipients import RecipientList
from redloop.models.rfis import EmailFailure, EmailStatus, RfiStatus
from redloop.wire import (
    LongText,
    PhotoKeys,
    RequiredLongText,
    RequiredShortText,
    SheetFraction,
    Timestamp,
    WireModel,
)


class RfiRecord(WireModel):
    """The `sheet` fields describe the revision that the author saw, and never change."""

    id: UUID
    number: int
    subject: str
    question: str
    status: RfiStatus
    marker_id: UUID | None
    sheet_id: UUID | None
    sheet_revision_id: UUID | None
    sheet_number: str | None
    sheet_width: int | None
    sheet_height: int | None
    sheet_tile_size: int | None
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
    created_at: datetime = Field(description="Server time, which orders responses among emails.")


class RfiEmailRecord(WireModel):
    id: UUID
    rfi_id: UUID
    recipients: list[str]
    refused_recipients: list[str]
    status: EmailStatus
    failure: EmailFailure | None
    user_id: UUID
    user_name: str
    created_at: datetime
    sent_at: datetime | None


class RfiPosition(WireModel):
    sheet_id: UUID
    sheet_revision_id: UUID
    x: SheetFraction
    y: SheetFraction


class RfiInput(WireModel):
    """`position` is null only for an RFI that is raised from an unplaced marker."""

    id: UUID
    subject: RequiredShortText
    question: RequiredLongText
    marker_id: UUID | None
    position: RfiPosition | None
    raised_at: Timestamp

    @model_validator(mode="after")
    def require_position_or_marker(self) -> Self:
        if self.position is None and self.marker_id is None:
            raise ValueError("position and markerId are both null")
        return self


class RfiStatusInput(WireModel):
    status: RfiStatus


class RfiResponseForm(BaseModel):
    id: UUID
    text: LongText = ""


class RfiResponseInput(WireModel):
    id: UUID
    text: LongText
    photo_keys: PhotoKeys
    at: Timestamp

    @model_validator(mode="after")
    def require_text_or_photo(self) -> Self:
        if not self.text and not self.photo_keys:
            raise ValueError("text and photoKeys are both empty")
        return self


class RfiEmailPreview(WireModel):
    subject: str
    html: str
    response_ids: list[UUID]


class RfiEmailInput(WireModel):
    recipients: RecipientList
    response_ids: list[UUID] | None = Field(
        default=None,
        description="From the preview. If the thread has changed since, the send is refused.",
    )

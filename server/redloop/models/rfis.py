from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from redloop.models.accounts import map_user_name
from redloop.models.base import ProjectEntity, create_pull_index


class RfiStatus(StrEnum):
    OPEN = auto()
    ANSWERED = auto()
    CLOSED = auto()


class EmailStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    FAILED = auto()


class Rfi(ProjectEntity):
    __tablename__ = "rfis"
    __table_args__ = (create_pull_index(), UniqueConstraint("project_id", "number"))

    number: Mapped[int]
    subject: Mapped[str]
    question: Mapped[str]
    status: Mapped[RfiStatus] = mapped_column(default=RfiStatus.OPEN)
    marker_id: Mapped[UUID | None] = mapped_column(ForeignKey("markers.id"))
    # The position is null for an RFI raised from an unplaced marker.
    sheet_id: Mapped[UUID | None] = mapped_column(ForeignKey("plan_sheets.id"))
    x: Mapped[float | None]
    y: Mapped[float | None]
    snapshot_url: Mapped[str | None]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    author_name: Mapped[str] = map_user_name(author_id)
    raised_at: Mapped[datetime]


class RfiResponse(ProjectEntity):
    __tablename__ = "rfi_responses"
    __table_args__ = (create_pull_index(),)

    rfi_id: Mapped[UUID] = mapped_column(ForeignKey("rfis.id"), index=True)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    text: Mapped[str]
    photo_keys: Mapped[list[UUID]] = mapped_column(default=list)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    user_name: Mapped[str] = map_user_name(user_id)
    at: Mapped[datetime]


class RfiEmail(ProjectEntity):
    __tablename__ = "rfi_emails"
    __table_args__ = (create_pull_index(),)

    rfi_id: Mapped[UUID] = mapped_column(ForeignKey("rfis.id"), index=True)
    recipients: Mapped[list[str]]
    refused_recipients: Mapped[list[str]] = mapped_column(default=list)
    status: Mapped[EmailStatus] = mapped_column(default=EmailStatus.QUEUED)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    user_name: Mapped[str] = map_user_name(user_id)
    sent_at: Mapped[datetime | None]

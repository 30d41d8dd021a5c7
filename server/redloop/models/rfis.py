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


class EmailFailure(StrEnum):
    NOT_SENT = auto()
    RECIPIENTS_REFUSED = auto()
    MAY_HAVE_BEEN_SENT = auto()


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
    # The sheet as the author saw it; a later revision does not change these.
    sheet_revision_id: Mapped[UUID | None] = mapped_column(ForeignKey("sheet_revisions.id"))
    sheet_number: Mapped[str | None]
    sheet_width: Mapped[int | None]
    sheet_height: Mapped[int | None]
    sheet_tile_size: Mapped[int | None]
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
    # The thread at the time of the request, which is the one that the sender previewed.
    response_ids: Mapped[list[UUID]] = mapped_column(default=list)
    recipients: Mapped[list[str]]
    refused_recipients: Mapped[list[str]] = mapped_column(default=list)
    status: Mapped[EmailStatus] = mapped_column(default=EmailStatus.QUEUED)
    failure: Mapped[EmailFailure | None]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    user_name: Mapped[str] = map_user_name(user_id)
    sent_at: Mapped[datetime | None]

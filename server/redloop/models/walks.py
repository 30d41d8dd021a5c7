from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from redloop.models.accounts import map_user_name
from redloop.models.base import JsonObject, ProjectEntity, create_pull_index
from redloop.models.media import MediaKind


class WalkStatus(StrEnum):
    CAPTURING = auto()
    UPLOADING = auto()
    DRAFTING = auto()
    READY = auto()
    FAILED = auto()
    SENT = auto()


class ReportSendStatus(StrEnum):
    """The latest send of a walk that is still ready. `unconfirmed` means "may have been sent"."""

    SENDING = auto()
    FAILED = auto()
    UNCONFIRMED = auto()


class TranscriptionStatus(StrEnum):
    PENDING = auto()
    DONE = auto()
    UNREADABLE = auto()
    # The transcriber failed or was not configured; drafting tries again.
    DEFERRED = auto()


class SiteWalk(ProjectEntity):
    __tablename__ = "site_walks"
    __table_args__ = (create_pull_index(),)

    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    author_name: Mapped[str] = map_user_name(author_id)
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    status: Mapped[WalkStatus] = mapped_column(default=WalkStatus.CAPTURING)
    missing_media_ids: Mapped[list[UUID]] = mapped_column(default=list)
    draft_failure_count: Mapped[int] = mapped_column(default=0)
    report: Mapped[JsonObject | None]
    report_version: Mapped[int] = mapped_column(default=0)
    send_status: Mapped[ReportSendStatus | None]
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    recipient_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    recipient_name: Mapped[str | None] = map_user_name(recipient_id)
    sent_at: Mapped[datetime | None]


class WalkMedia(ProjectEntity):
    """A photo or narration segment of a walk. Its id is that of the MediaFile, which may follow."""

    __tablename__ = "walk_media"
    __table_args__ = (create_pull_index(),)

    walk_id: Mapped[UUID] = mapped_column(ForeignKey("site_walks.id"), index=True)
    kind: Mapped[MediaKind]
    taken_at: Mapped[datetime]
    duration_seconds: Mapped[float | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    location_tag: Mapped[str] = mapped_column(default="")
    # Null for a photo, and for a segment whose file has not arrived.
    transcription_status: Mapped[TranscriptionStatus | None]
    transcript: Mapped[str | None]
    # The fields of each TranscriptSegment.
    transcript_segments: Mapped[list[JsonObject]] = mapped_column(default=list)

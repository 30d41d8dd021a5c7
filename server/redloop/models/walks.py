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
    transcript: Mapped[str | None]

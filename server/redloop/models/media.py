from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from redloop.models.base import ProjectEntity, create_pull_index


class MediaKind(StrEnum):
    PHOTO = auto()
    AUDIO = auto()


class MediaFile(ProjectEntity):
    """An upload that has arrived. The phone chooses its id, which is also its `remoteKey`."""

    __tablename__ = "media_files"
    __table_args__ = (create_pull_index(),)

    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[MediaKind]
    content_type: Mapped[str]
    byte_size: Mapped[int]
    sha256: Mapped[str]

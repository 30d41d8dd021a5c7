from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, column_property, mapped_column

from redloop.models.base import ProjectEntity, create_pull_index


class SheetKind(StrEnum):
    FLOOR_PLAN = auto()
    OTHER = auto()


class SheetRevision(ProjectEntity):
    """One rendered page: an overview image and tiles, which never change."""

    __tablename__ = "sheet_revisions"

    # Identifies the stored PDF; see redloop.plans.storage.
    source_id: Mapped[UUID]
    page_index: Mapped[int]
    width: Mapped[int]
    height: Mapped[int]
    # Empty for a scan.
    text: Mapped[str]


class PlanSheet(ProjectEntity):
    __tablename__ = "plan_sheets"
    __table_args__ = (create_pull_index(),)

    sheet_number: Mapped[str]
    title: Mapped[str]
    kind: Mapped[SheetKind] = mapped_column(default=SheetKind.FLOOR_PLAN)
    revision_id: Mapped[UUID] = mapped_column(ForeignKey("sheet_revisions.id"))
    # Pixels at the resolution of the tiles.
    width: Mapped[int]
    height: Mapped[int]
    tile_size: Mapped[int]
    image_url: Mapped[str] = column_property(
        func.concat("/sheet-revisions/", revision_id, "/overview")
    )

from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, column_property, mapped_column

from redloop.models.base import Entity, ProjectEntity, create_pull_index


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


class PlanImportStatus(StrEnum):
    RENDERING = auto()
    READY = auto()
    FAILED = auto()
    PUBLISHED = auto()


class PlanImport(ProjectEntity):
    """One upload of plan files. It changes no sheet until it is published."""

    __tablename__ = "plan_imports"
    __table_args__ = (create_pull_index(),)

    file_names: Mapped[list[str]]
    status: Mapped[PlanImportStatus] = mapped_column(default=PlanImportStatus.RENDERING)
    # In the user's words.
    failure_message: Mapped[str | None]


class PlanImportPage(Entity):
    """An unpublished page. Rendering sets `revision_id` and the proposed sheet details."""

    __tablename__ = "plan_import_pages"
    __table_args__ = (UniqueConstraint("import_id", "page_number"),)

    import_id: Mapped[UUID] = mapped_column(ForeignKey("plan_imports.id"))
    # Counts from 1 across all files of the import; `page_index` counts from 0 in one file.
    page_number: Mapped[int]
    file_name: Mapped[str]
    source_id: Mapped[UUID]
    page_index: Mapped[int]
    revision_id: Mapped[UUID | None] = mapped_column(ForeignKey("sheet_revisions.id"))
    sheet_number: Mapped[str]
    title: Mapped[str] = mapped_column(default="")
    kind: Mapped[SheetKind] = mapped_column(default=SheetKind.FLOOR_PLAN)

from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from redloop.models.base import JsonObject, ProjectEntity


class DeviceImportStatus(StrEnum):
    LOCATING = auto()
    READY = auto()
    FAILED = auto()
    SAVED = auto()


class DeviceImport(ProjectEntity):
    """An uploaded device list. It changes no marker until its review is saved."""

    __tablename__ = "device_imports"

    file_name: Mapped[str]
    status: Mapped[DeviceImportStatus] = mapped_column(default=DeviceImportStatus.LOCATING)
    # A ListedDevice per row, and its DevicePlacement at the same index.
    devices: Mapped[list[JsonObject]] = mapped_column(deferred=True)
    placements: Mapped[list[JsonObject]] = mapped_column(default=list, deferred=True)
    # The floor plans that were searched, by PlanPosition.plan_index.
    sheet_ids: Mapped[list[UUID]] = mapped_column(default=list)

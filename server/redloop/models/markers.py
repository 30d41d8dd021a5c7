from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from redloop.models.accounts import map_user_name
from redloop.models.base import ProjectEntity, create_pull_index


class Phase(StrEnum):
    BOX_SET = auto()
    WIRE_RUN = auto()
    TRIMMED = auto()
    DONE = auto()


class Marker(ProjectEntity):
    __tablename__ = "markers"
    __table_args__ = (
        create_pull_index(),
        Index(
            "uq_markers_label",
            "project_id",
            text("lower(label)"),
            unique=True,
            postgresql_where=text("NOT is_deleted"),
        ),
        CheckConstraint("x BETWEEN 0 AND 1 AND y BETWEEN 0 AND 1", name="position_range"),
        CheckConstraint(
            "num_nulls(x, y) = 2 OR num_nulls(sheet_id, x, y) = 0", name="position_complete"
        ),
    )

    label: Mapped[str]
    device_type: Mapped[str] = mapped_column(default="")
    location: Mapped[str] = mapped_column(default="")
    circuit: Mapped[str] = mapped_column(default="")
    sheet_id: Mapped[UUID | None] = mapped_column(ForeignKey("plan_sheets.id"))
    x: Mapped[float | None]
    y: Mapped[float | None]
    # False once a person sets the position, which a later device import then leaves alone.
    is_position_imported: Mapped[bool] = mapped_column(default=False)
    # Null means "Not started".
    phase: Mapped[Phase | None]
    last_rollback_event_id: Mapped[UUID | None]


class MarkerEvent(ProjectEntity):
    """A phase change, or a note when `from_phase` equals `to_phase`."""

    __tablename__ = "marker_events"
    __table_args__ = (create_pull_index(),)

    marker_id: Mapped[UUID] = mapped_column(ForeignKey("markers.id"), index=True)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    from_phase: Mapped[Phase | None]
    to_phase: Mapped[Phase | None]
    is_superseded: Mapped[bool] = mapped_column(default=False)
    note: Mapped[str] = mapped_column(default="")
    photo_keys: Mapped[list[UUID]] = mapped_column(default=list)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    user_name: Mapped[str] = map_user_name(user_id)
    at: Mapped[datetime]

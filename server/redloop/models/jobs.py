from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, func
from sqlalchemy.orm import Mapped, mapped_column

from redloop.models.base import Entity


class JobStatus(StrEnum):
    QUEUED = auto()
    RUNNING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class Job(Entity):
    __tablename__ = "jobs"
    __table_args__ = (Index(None, "status", "lease_renewed_at"),)

    kind: Mapped[str]
    # The id of the row that the job works on; `kind` implies the table.
    subject_id: Mapped[UUID] = mapped_column(index=True)
    status: Mapped[JobStatus] = mapped_column(default=JobStatus.QUEUED)
    attempt: Mapped[int] = mapped_column(default=0)
    lease_renewed_at: Mapped[datetime] = mapped_column(server_default=func.now())
    error_detail: Mapped[str | None]

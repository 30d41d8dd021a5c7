from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from redloop.models.base import Base, get_current_time


class AppliedOperation(Base):
    """An Idempotency-Key whose change was committed."""

    __tablename__ = "applied_operations"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    operation_id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

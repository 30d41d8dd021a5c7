from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from redloop.models.accounts import map_user_name
from redloop.models.base import Base, CompanyEntity, JsonObject


class Project(CompanyEntity):
    __tablename__ = "projects"

    name: Mapped[str]
    site_city: Mapped[str]
    pm_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    pm_name: Mapped[str | None] = map_user_name(pm_user_id)
    contacts: Mapped[list[JsonObject]] = mapped_column(default=list)
    # Counts the transactions that wrote to the project or to any of its rows.
    version: Mapped[int] = mapped_column(BigInteger, default=0)
    # The value of `version` when this row's own columns last changed.
    details_version: Mapped[int] = mapped_column(BigInteger, default=0)


class ProjectAssignment(Base):
    __tablename__ = "project_assignments"

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)

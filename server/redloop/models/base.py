from datetime import UTC, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, Enum, ForeignKey, Index, MetaData, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

JsonObject = dict[str, Any]

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def get_current_time() -> datetime:
    return datetime.now(UTC)


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: Enum(StrEnum, values_callable=list_enum_values),
            list[str]: ARRAY(Text),
            list[UUID]: ARRAY(Uuid),
            JsonObject: JSONB(none_as_null=True),
            list[JsonObject]: JSONB(none_as_null=True),
        },
    )


class Entity(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class CompanyEntity(Entity):
    """A row that belongs to one company."""

    __abstract__ = True

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)


class ProjectEntity(Entity):
    """A row that phones pull. redloop.versioning stamps `version`; a delete is a tombstone."""

    __abstract__ = True

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"))
    version: Mapped[int] = mapped_column(BigInteger)
    is_deleted: Mapped[bool] = mapped_column(default=False)


def create_pull_index() -> Index:
    return Index(None, "project_id", "version")

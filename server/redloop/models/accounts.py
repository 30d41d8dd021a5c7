from enum import StrEnum, auto
from typing import Any

from sqlalchemy import CheckConstraint, Index, select, text
from sqlalchemy.orm import Mapped, MappedSQLExpression, column_property, mapped_column, relationship

from redloop.models.base import CompanyEntity, Entity


class UserRole(StrEnum):
    TECH = auto()
    LEAD = auto()
    PM = auto()
    ADMIN = auto()


class Company(Entity):
    __tablename__ = "companies"

    name: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    email_footer: Mapped[str] = mapped_column(default="")
    time_zone: Mapped[str] = mapped_column(default="UTC")
    logo_png: Mapped[bytes | None] = mapped_column(deferred=True)
    has_logo: Mapped[bool] = column_property(logo_png.is_not(None))


class User(CompanyEntity):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("email = lower(email)", name="lowercase_email"),
        # With a unique index on the plain column, PostgreSQL treats a new email as a key change.
        # That conflicts with the foreign key checks of the user's own writes, and can deadlock.
        Index("uq_users_email", text("lower(email)"), unique=True),
    )

    name: Mapped[str]
    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[UserRole]
    # Null until the user accepts the invitation.
    password_hash: Mapped[str | None]
    is_disabled: Mapped[bool] = mapped_column(default=False)

    company: Mapped[Company] = relationship(lazy="raise")

    @property
    def is_invited(self) -> bool:
        return self.password_hash is None


def map_user_name(user_id: Mapped[Any]) -> MappedSQLExpression[Any]:
    """Map a read-only attribute to the name of the user that the `user_id` column refers to."""
    return column_property(
        select(User.name).where(User.id == user_id).correlate_except(User).scalar_subquery()
    )

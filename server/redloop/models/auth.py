from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from redloop.models.base import Entity, get_current_time


class AuthorizationCode(Entity):
    __tablename__ = "authorization_codes"

    code_hash: Mapped[str] = mapped_column(unique=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    code_challenge: Mapped[str]
    redirect_uri: Mapped[str]
    expires_at: Mapped[datetime]


class PasswordLink(Entity):
    """An invitation or a password reset. Setting a password deletes all of the user's links."""

    __tablename__ = "password_links"

    token_hash: Mapped[str] = mapped_column(unique=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]


class UserSession(Entity):
    """One sign-in. Deleting the row revokes all of its tokens."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    refresh_generation: Mapped[int] = mapped_column(default=0)
    # The time of the sign-in or of the latest refresh.
    tokens_issued_at: Mapped[datetime] = mapped_column(default=get_current_time)

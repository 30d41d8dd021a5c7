from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from redloop.models.accounts import map_user_name
from redloop.models.base import CompanyEntity, Entity, JsonObject, get_current_time


class AssistantMode(StrEnum):
    STANDARD = auto()
    ADVANCED = auto()


class MessageRole(StrEnum):
    USER = auto()
    ASSISTANT = auto()


class MessageStatus(StrEnum):
    STREAMING = auto()
    DONE = auto()
    STOPPED = auto()
    FAILED = auto()


class WebSearchStatus(StrEnum):
    NOT_USED = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class MemoryKind(StrEnum):
    STANDARD = auto()
    AHJ_NOTE = auto()


class Conversation(CompanyEntity):
    __tablename__ = "conversations"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Empty until the first question.
    title: Mapped[str] = mapped_column(default="")
    # The scope of the latest question, with which any client continues.
    mode: Mapped[AssistantMode] = mapped_column(default=AssistantMode.STANDARD)
    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id"))
    sheet_ids: Mapped[list[UUID]] = mapped_column(default=list)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ConversationMessage(Entity):
    __tablename__ = "conversation_messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "position"),
        CheckConstraint("(status = 'streaming') = (lease_expires_at IS NOT NULL)", name="lease"),
        Index(None, "lease_expires_at", postgresql_where=text("lease_expires_at IS NOT NULL")),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    # A question has an even position; its answer has the next one.
    position: Mapped[int]
    role: Mapped[MessageRole]
    status: Mapped[MessageStatus] = mapped_column(default=MessageStatus.DONE)
    mode: Mapped[AssistantMode] = mapped_column(default=AssistantMode.STANDARD)
    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id"))
    sheet_ids: Mapped[list[UUID]] = mapped_column(default=list)
    text: Mapped[str] = mapped_column(default="")
    thinking: Mapped[str] = mapped_column(default="")
    thinking_seconds: Mapped[int | None]
    sources: Mapped[list[JsonObject]] = mapped_column(default=list)
    web_search: Mapped[WebSearchStatus] = mapped_column(default=WebSearchStatus.NOT_USED)
    # The sequence number of the last event that this row includes.
    sequence: Mapped[int] = mapped_column(default=0)
    lease_expires_at: Mapped[datetime | None]


class CompanyMemory(CompanyEntity):
    __tablename__ = "company_memories"

    kind: Mapped[MemoryKind]
    text: Mapped[str]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    author_name: Mapped[str] = map_user_name(author_id)

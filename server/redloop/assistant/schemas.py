from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from redloop.limits import MAX_ASSISTANT_SHEET_COUNT
from redloop.models.assistant import (
    AssistantMode,
    MemoryKind,
    MessageRole,
    MessageStatus,
    WebSearchStatus,
)
from redloop.wire import RequiredLongText, RequiredShortText, WireModel


class AssistantStatus(WireModel):
    is_configured: bool


class AnswerSource(WireModel):
    title: str
    url: str


class MessageRecord(WireModel):
    id: UUID
    conversation_id: UUID
    role: MessageRole
    status: MessageStatus
    mode: AssistantMode
    text: str
    thinking: str
    thinking_seconds: int | None = Field(description="Null until thinking has ended.")
    sources: list[AnswerSource]
    web_search: WebSearchStatus
    sequence: int = Field(description="The last event that this record includes; 0 before any.")
    created_at: datetime


class ConversationRecord(WireModel):
    id: UUID
    title: str
    mode: AssistantMode
    project_id: UUID | None
    sheet_ids: list[UUID]
    updated_at: datetime


class ConversationDetail(WireModel):
    conversation: ConversationRecord
    messages: list[MessageRecord]


class ConversationInput(WireModel):
    id: UUID


class ConversationTitleInput(WireModel):
    title: RequiredShortText


class QuestionInput(WireModel):
    id: UUID
    answer_id: UUID
    text: RequiredLongText
    mode: AssistantMode
    project_id: UUID | None = Field(description="Required in advanced mode.")
    sheet_ids: list[UUID] = Field(
        max_length=MAX_ASSISTANT_SHEET_COUNT, description="Ignored in standard mode."
    )

    @model_validator(mode="after")
    def validate_ids(self) -> Self:
        if self.id == self.answer_id:
            raise ValueError("answerId must differ from id")
        if self.mode is AssistantMode.ADVANCED and self.project_id is None:
            raise ValueError("mode=advanced requires projectId")
        return self


class AnswerRetryInput(WireModel):
    answer_id: UUID = Field(description="The id of the new answer, which replaces the old one.")


class MemoryRecord(WireModel):
    id: UUID
    kind: MemoryKind
    text: str
    author_name: str
    created_at: datetime


class MemoryInput(WireModel):
    id: UUID
    kind: MemoryKind
    text: RequiredLongText


class AnswerEvent(WireModel):
    conversation_id: UUID
    message_id: UUID
    sequence: int = Field(description="Counts the events of one message, from 1.")


class TextDeltaEvent(AnswerEvent):
    delta: str


class SourcesEvent(AnswerEvent):
    """Replaces the message's `sources` and `webSearch`."""

    sources: list[AnswerSource]
    web_search: WebSearchStatus


class AnswerEndEvent(AnswerEvent):
    """Replaces the whole message, so it applies even after missed events."""

    message: MessageRecord


class AssistantSocketEvents(WireModel):
    """The payload of each Socket.IO event, by event name."""

    thinking: TextDeltaEvent
    answer: TextDeltaEvent
    sources: SourcesEvent
    done: AnswerEndEvent = Field(description="The status is `done` or `stopped`.")
    error: AnswerEndEvent = Field(description="The status is `failed`.")

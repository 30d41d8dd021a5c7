"""The stored state of an answer. Any API worker can end one by changing its status."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, update
from sqlalchemy.orm import Session

from redloop.access import Actor
from redloop.assistant.schemas import MessageRecord
from redloop.assistant.service import load_conversation
from redloop.errors import ErrorCode, ServiceError
from redloop.models.assistant import Conversation, ConversationMessage, MessageRole, MessageStatus
from redloop.runtime import Runtime

LEASE_DURATION = timedelta(seconds=20)
STREAMED_FIELDS = {
    "status",
    "text",
    "thinking",
    "thinking_seconds",
    "sources",
    "web_search",
    "sequence",
}


def load_answer(
    session: Session, actor: Actor, conversation_id: UUID, answer_id: UUID
) -> ConversationMessage:
    load_conversation(session, actor, conversation_id)
    answer = session.get(ConversationMessage, answer_id)
    if answer:
        load_conversation(session, actor, answer.conversation_id)
    if not answer or answer.conversation_id != conversation_id or answer.role is MessageRole.USER:
        detail = f"conversation_id={conversation_id} has no answer with id={answer_id}"
        raise ServiceError(ErrorCode.NOT_FOUND, detail)
    return answer


def find_answer(runtime: Runtime, answer_id: UUID) -> MessageRecord | None:
    with runtime.session_factory() as session:
        answer = session.get(ConversationMessage, answer_id)
        return MessageRecord.model_validate(answer) if answer else None


def save_answer(runtime: Runtime, answer: MessageRecord) -> bool:
    """Store `answer` and renew its lease. Return False if it has been ended or deleted."""
    is_streaming = answer.status is MessageStatus.STREAMING
    with runtime.session_factory.begin() as session:
        saved_id = session.scalar(
            update(ConversationMessage)
            .filter_by(id=answer.id, status=MessageStatus.STREAMING)
            .values(
                lease_expires_at=func.now() + LEASE_DURATION if is_streaming else None,
                **answer.model_dump(include=STREAMED_FIELDS, by_alias=False),
            )
            .returning(ConversationMessage.id)
        )
    return saved_id is not None


def stop_answer(
    session: Session, actor: Actor, conversation_id: UUID, answer_id: UUID
) -> MessageRecord:
    """An answer that has already ended stays as it is."""
    answer = load_answer(session, actor, conversation_id, answer_id)
    _end_answers(session, MessageStatus.STOPPED, ConversationMessage.id == answer_id)
    return MessageRecord.model_validate(answer)


def fail_expired_answers(runtime: Runtime, user_id: UUID) -> list[MessageRecord]:
    """End the user's answers whose process no longer renews their lease."""
    with runtime.session_factory.begin() as session:
        return _end_answers(
            session,
            MessageStatus.FAILED,
            ConversationMessage.lease_expires_at < func.now(),
            ConversationMessage.conversation_id == Conversation.id,
            Conversation.user_id == user_id,
        )


def _end_answers(
    session: Session, status: MessageStatus, *conditions: ColumnElement[bool]
) -> list[MessageRecord]:
    answers = session.scalars(
        update(ConversationMessage)
        .where(ConversationMessage.status == MessageStatus.STREAMING, *conditions)
        .values(status=status, sequence=ConversationMessage.sequence + 1, lease_expires_at=None)
        .returning(ConversationMessage)
        .execution_options(populate_existing=True)
    )
    return [MessageRecord.model_validate(answer) for answer in answers]

"""Accepts questions and retries. Each leaves an empty answer for the caller to run."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from redloop.access import Actor, load_project, load_referenced_record, require_unused_id
from redloop.assistant.answers import LEASE_DURATION, load_answer
from redloop.assistant.budget import require_question_within_budget
from redloop.assistant.schemas import QuestionInput
from redloop.assistant.service import load_conversation_for_write
from redloop.errors import ErrorCode, ServiceError
from redloop.models.assistant import (
    AssistantMode,
    Conversation,
    ConversationMessage,
    MessageRole,
    MessageStatus,
)
from redloop.models.base import get_current_time
from redloop.models.plans import PlanSheet
from redloop.rate_limits import RateLimit, count_attempt
from redloop.runtime import Runtime

QUESTION_RATE_LIMIT = RateLimit("assistant_questions", 30, timedelta(minutes=10))
MAX_GENERATED_TITLE_LENGTH = 60


def add_question(
    session: Session, runtime: Runtime, actor: Actor, conversation_id: UUID, question: QuestionInput
) -> bool:
    """Return False for a repeated request, whose answer has already started."""
    conversation = load_conversation_for_write(session, actor, conversation_id)
    if _has_message(session, conversation, question.id):
        return False
    require_unused_id(session, ConversationMessage, question.id)
    is_advanced = question.mode is AssistantMode.ADVANCED
    conversation.title = conversation.title or _build_title(question.text)
    conversation.mode = question.mode
    conversation.sheet_ids = list(dict.fromkeys(question.sheet_ids)) if is_advanced else []
    message_count = session.execute(
        select(func.count()).where(ConversationMessage.conversation_id == conversation_id)
    ).scalar_one()
    message = ConversationMessage(
        id=question.id,
        conversation_id=conversation_id,
        position=message_count,
        role=MessageRole.USER,
        text=question.text,
        mode=question.mode,
        project_id=question.project_id,
        sheet_ids=conversation.sheet_ids,
    )
    _add_answer(session, runtime, actor, message, question.answer_id)
    # `project_id` is a foreign key, so it is stored only after its access check.
    session.add(message)
    conversation.project_id = question.project_id
    conversation.updated_at = get_current_time()
    return True


def replace_answer(
    session: Session,
    runtime: Runtime,
    actor: Actor,
    conversation_id: UUID,
    old_answer_id: UUID,
    new_answer_id: UUID,
) -> bool:
    """Return False for a repeated request, whose answer has already started."""
    conversation = load_conversation_for_write(session, actor, conversation_id)
    if _has_message(session, conversation, new_answer_id):
        return False
    old_answer = load_answer(session, actor, conversation_id, old_answer_id)
    if old_answer.status not in (MessageStatus.FAILED, MessageStatus.STOPPED):
        detail = f"message_id={old_answer_id} has status={old_answer.status}"
        raise ServiceError(ErrorCode.STATUS_CONFLICT, detail)
    question = session.scalars(
        select(ConversationMessage).filter_by(
            conversation_id=conversation_id, position=old_answer.position - 1
        )
    ).one()
    session.delete(old_answer)
    session.flush()
    _add_answer(session, runtime, actor, question, new_answer_id)
    conversation.updated_at = get_current_time()
    return True


def _add_answer(
    session: Session, runtime: Runtime, actor: Actor, question: ConversationMessage, answer_id: UUID
) -> None:
    if runtime.integrations.language_model is None:
        raise ServiceError(ErrorCode.ASSISTANT_NOT_CONFIGURED, "LANGUAGE_MODEL_URL is not set")
    require_unused_id(session, ConversationMessage, answer_id)
    _require_no_running_answer(session, question.conversation_id)
    if question.project_id is not None:
        load_project(session, actor, question.project_id)
        for sheet_id in question.sheet_ids:
            load_referenced_record(session, question.project_id, PlanSheet, sheet_id)
    require_question_within_budget(runtime.settings, question.text, len(question.sheet_ids))
    count_attempt(session, QUESTION_RATE_LIMIT, str(actor.id))
    session.add(
        ConversationMessage(
            id=answer_id,
            conversation_id=question.conversation_id,
            position=question.position + 1,
            role=MessageRole.ASSISTANT,
            status=MessageStatus.STREAMING,
            mode=question.mode,
            project_id=question.project_id,
            sheet_ids=question.sheet_ids,
            lease_expires_at=func.now() + LEASE_DURATION,
        )
    )


def _has_message(session: Session, conversation: Conversation, message_id: UUID) -> bool:
    message = session.get(ConversationMessage, message_id)
    return message is not None and message.conversation_id == conversation.id


def _require_no_running_answer(session: Session, conversation_id: UUID) -> None:
    running_id = session.scalar(
        select(ConversationMessage.id).where(
            ConversationMessage.conversation_id == conversation_id,
            ConversationMessage.lease_expires_at > func.now(),
        )
    )
    if running_id is not None:
        raise ServiceError(ErrorCode.STATUS_CONFLICT, f"message_id={running_id} is still streaming")


def _build_title(question_text: str) -> str:
    title = " ".join(question_text.split())
    if len(title) <= MAX_GENERATED_TITLE_LENGTH:
        return title
    return title[:MAX_GENERATED_TITLE_LENGTH].rsplit(" ", 1)[0] + "…"

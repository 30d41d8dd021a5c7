"""Builds the first request of an answer, within the context budget."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from redloop.access import Actor, load_project
from redloop.assistant.budget import (
    MIN_SHEET_TOKENS,
    calculate_available_tokens,
    estimate_tokens,
    select_passages,
)
from redloop.assistant.memory import list_memories
from redloop.assistant.sheet_content import build_sheet_parts, load_sheet_sources
from redloop.integrations.protocols import ChatJson
from redloop.models.assistant import ConversationMessage, MemoryKind
from redloop.runtime import Runtime
from redloop.templating import render_template

MEMORY_LABELS = {MemoryKind.STANDARD: "Company standard", MemoryKind.AHJ_NOTE: "AHJ note"}
MAX_HISTORY_EXCHANGE_COUNT = 20


@dataclass(frozen=True)
class AnswerPrompt:
    messages: list[ChatJson]
    token_count: int
    question_text: str
    project_id: UUID | None


def build_prompt(runtime: Runtime, actor: Actor, answer_id: UUID) -> AnswerPrompt:
    with runtime.session_factory() as session:
        answer = session.get_one(ConversationMessage, answer_id)
        question_text, *earlier_texts = _list_texts_before(session, answer)
        project = load_project(session, actor, answer.project_id) if answer.project_id else None
        sheets = load_sheet_sources(session, answer.sheet_ids)
        memories = [
            f"- {MEMORY_LABELS[memory.kind]}: {memory.text}"
            for memory in list_memories(session, actor)
        ]

    # After the sheets' minimum, memory may take half, and history half of what remains.
    spare_tokens = calculate_available_tokens(runtime.settings, question_text)
    spare_tokens -= len(sheets) * MIN_SHEET_TOKENS
    selected_memories = select_passages(memories, question_text, spare_tokens // 2)
    spare_tokens -= sum(map(estimate_tokens, selected_memories))
    history = _build_history(earlier_texts, spare_tokens // 2)
    spare_tokens -= _estimate_message_tokens(history)

    instructions = render_template(
        "assistant/instructions.txt",
        can_search=runtime.integrations.web_search is not None,
        project=project,
        memories=selected_memories,
        omitted_memory_count=len(memories) - len(selected_memories),
    )
    question: ChatJson = {"role": "user", "content": question_text}
    messages = [{"role": "system", "content": instructions}, *history, question]
    token_count = _estimate_message_tokens(messages)
    if sheets:
        token_limit = MIN_SHEET_TOKENS + spare_tokens // len(sheets)
        parts = [
            part
            for sheet in sheets
            for part in build_sheet_parts(runtime.settings, sheet, question_text, token_limit)
        ]
        question_part = {"type": "text", "text": question_text}
        question["content"] = [*(part.content for part in parts), question_part]
        token_count += sum(part.token_count for part in parts)
    return AnswerPrompt(messages, token_count, question_text, answer.project_id)


def _list_texts_before(session: Session, answer: ConversationMessage) -> list[str]:
    """Newest first: the question, then the answer and the question of each earlier exchange."""
    texts = session.scalars(
        select(ConversationMessage.text)
        .where(
            ConversationMessage.conversation_id == answer.conversation_id,
            ConversationMessage.position < answer.position,
        )
        .order_by(ConversationMessage.position.desc())
        .limit(1 + 2 * MAX_HISTORY_EXCHANGE_COUNT)
    )
    return list(texts)


def _build_history(earlier_texts: list[str], token_limit: int) -> list[ChatJson]:
    """Keep whole exchanges only, because many chat templates require alternating roles."""
    history: list[ChatJson] = []
    for answer_text, question_text in zip(earlier_texts[::2], earlier_texts[1::2], strict=True):
        if not answer_text:
            continue
        exchange = [
            {"role": "user", "content": question_text},
            {"role": "assistant", "content": answer_text},
        ]
        token_limit -= _estimate_message_tokens(exchange)
        if token_limit < 0:
            break
        history = exchange + history
    return history


def _estimate_message_tokens(messages: list[ChatJson]) -> int:
    return sum(estimate_tokens(message["content"]) for message in messages)

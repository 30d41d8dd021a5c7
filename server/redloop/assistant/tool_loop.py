import asyncio

from redloop.access import Actor
from redloop.assistant.answer_buffer import AnswerBuffer
from redloop.assistant.service import read_conversation
from redloop.integrations.protocols import (
    ChatRequest,
    ContentDelta,
    IntegrationError,
    ReasoningDelta,
)
from redloop.runtime import Runtime


async def run_tool_loop(runtime: Runtime, actor: Actor, buffer: AnswerBuffer) -> None:
    def build_request() -> ChatRequest:
        with runtime.session_factory() as session:
            messages = read_conversation(session, actor, buffer.answer.conversation_id).messages
        return ChatRequest([{"role": row.role, "content": row.text} for row in messages[:-1]])

    if (model := runtime.integrations.language_model) is None:
        raise IntegrationError("LANGUAGE_MODEL_URL is not set")
    async for event in model.stream_chat(await asyncio.to_thread(build_request)):
        if isinstance(event, ReasoningDelta):
            buffer.append_thinking(event.text)
        elif isinstance(event, ContentDelta):
            buffer.append_text(event.text)

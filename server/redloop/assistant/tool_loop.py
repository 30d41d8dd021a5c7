"""Alternates between the model and its tools until the model answers."""

import asyncio
import json
from contextlib import aclosing

from redloop.access import Actor
from redloop.assistant.answer_buffer import AnswerBuffer
from redloop.assistant.budget import INPUT_FRACTION, estimate_tokens, truncate_text
from redloop.assistant.prompt import build_prompt
from redloop.assistant.tools import ToolExecutor
from redloop.integrations.protocols import (
    ChatJson,
    ChatRequest,
    ContentDelta,
    FunctionCall,
    IntegrationError,
    LanguageModel,
    ReasoningDelta,
)
from redloop.models.assistant import AssistantMode
from redloop.runtime import Runtime

MAX_TOOL_ROUND_COUNT = 6
MAX_CALLS_PER_ROUND = 3
MIN_TOOL_ROUND_TOKENS = 600
MAX_OUTPUT_LENGTH = 100_000


async def run_tool_loop(runtime: Runtime, actor: Actor, buffer: AnswerBuffer) -> None:
    model = runtime.integrations.language_model
    if model is None:
        raise IntegrationError("LANGUAGE_MODEL_URL is not set")
    if buffer.answer.mode is AssistantMode.ADVANCED:
        buffer.append_thinking_step("Opening the project")
    prompt = await asyncio.to_thread(build_prompt, runtime, actor, buffer.answer.id)
    executor = ToolExecutor(runtime, actor, prompt, buffer)
    messages = list(prompt.messages)
    spare_tokens = int(runtime.settings.language_model_context_tokens * INPUT_FRACTION)
    spare_tokens -= prompt.token_count + estimate_tokens(json.dumps(executor.definitions))

    for round_index in range(MAX_TOOL_ROUND_COUNT + 1):
        # A request without tools forces the model to answer with what it has.
        has_tools = round_index < MAX_TOOL_ROUND_COUNT and spare_tokens >= MIN_TOOL_ROUND_TOKENS
        request = ChatRequest(messages, executor.definitions if has_tools else ())
        text, calls = await _stream_completion(model, request, buffer)
        if not calls or not has_tools:
            break
        messages.append(_build_call_message(text, calls))
        spare_tokens -= estimate_tokens(json.dumps(messages[-1]))
        # Each round leaves a share for the next.
        token_limit = max(spare_tokens, 0) // (len(calls) + 1)
        for call in calls:
            result = truncate_text(await executor.execute_call(call, token_limit), token_limit)
            messages.append({"role": "tool", "tool_call_id": call.id, "content": result})
            spare_tokens -= estimate_tokens(result)

    if calls or not text.strip():
        raise IntegrationError(f"chat completion has no answer: tool_call_count={len(calls)}")
    executor.add_cited_sources()


async def _stream_completion(
    model: LanguageModel, request: ChatRequest, buffer: AnswerBuffer
) -> tuple[str, list[FunctionCall]]:
    buffer.start_paragraph()
    start_index = len(buffer.answer.text)
    calls = []
    async with aclosing(model.stream_chat(request)) as events:
        async for event in events:
            match event:
                case ReasoningDelta():
                    buffer.append_thinking(event.text)
                case ContentDelta():
                    buffer.append_text(event.text)
                case FunctionCall():
                    calls.append(event)
            if len(buffer.answer.thinking) + len(buffer.answer.text) > MAX_OUTPUT_LENGTH:
                raise IntegrationError(f"answer exceeds MAX_OUTPUT_LENGTH={MAX_OUTPUT_LENGTH}")
    return buffer.answer.text[start_index:], calls[:MAX_CALLS_PER_ROUND]


def _build_call_message(text: str, calls: list[FunctionCall]) -> ChatJson:
    tool_calls = [
        {
            "id": call.id,
            "type": "function",
            "function": {
                "name": call.name,
                "arguments": _replace_invalid_json(call.arguments_json),
            },
        }
        for call in calls
    ]
    return {"role": "assistant", "content": text, "tool_calls": tool_calls}


def _replace_invalid_json(arguments_json: str) -> str:
    """Model servers parse the arguments of earlier calls, and refuse a request if that fails."""
    try:
        json.loads(arguments_json)
    except ValueError:
        return "{}"
    return arguments_json

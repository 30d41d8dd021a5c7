"""Streams OpenAI-compatible chat completions, as vLLM, Ollama and llama.cpp serve them."""

import asyncio
from collections.abc import AsyncGenerator
from contextlib import aclosing

import httpx
from httpx_sse import aconnect_sse
from pydantic import BaseModel, JsonValue, SecretStr, ValidationError

from redloop.integrations.protocols import (
    ChatEvent,
    ChatJson,
    ChatRequest,
    FunctionCall,
    IntegrationError,
    ReasoningDelta,
)
from redloop.integrations.think_tags import ThinkTagParser

COMPLETIONS_PATH = "/chat/completions"
CONNECT_TIMEOUT_SECONDS = 10
# Covers loading the model and reading a long prompt, which both precede the first chunk.
CHUNK_TIMEOUT_SECONDS = 180
MAX_ERROR_LENGTH = 300


class FunctionFragment(BaseModel):
    name: str | None = None
    arguments: str | None = None


class ToolCallFragment(BaseModel):
    index: int = 0
    id: str | None = None
    function: FunctionFragment = FunctionFragment()


class ChoiceDelta(BaseModel):
    content: str | None = None
    reasoning: str | None = None
    reasoning_content: str | None = None
    tool_calls: list[ToolCallFragment] | None = None


class ChunkChoice(BaseModel):
    delta: ChoiceDelta = ChoiceDelta()
    finish_reason: str | None = None


class CompletionChunk(BaseModel):
    choices: list[ChunkChoice] | None = None
    error: JsonValue = None


class OpenAiCompatibleModel:
    """Opens a client per completion, because callers run on different event loops."""

    def __init__(
        self,
        base_url: str,
        model_name: str,
        api_key: SecretStr | None = None,
        chunk_timeout_seconds: float = CHUNK_TIMEOUT_SECONDS,
    ) -> None:
        self._url = base_url.rstrip("/").removesuffix(COMPLETIONS_PATH) + COMPLETIONS_PATH
        self._model_name = model_name
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        self._chunk_timeout_seconds = chunk_timeout_seconds
        # Loading the certificates blocks, so it must not happen once per completion.
        self._ssl_context = httpx.create_ssl_context()

    async def stream_chat(self, request: ChatRequest) -> AsyncGenerator[ChatEvent]:
        parser = ThinkTagParser()
        fragments: list[ToolCallFragment] = []
        finish_reason = None
        async with aclosing(self._stream_choices(request)) as choices:
            async for choice in choices:
                if reasoning := choice.delta.reasoning or choice.delta.reasoning_content:
                    yield ReasoningDelta(reasoning)
                for delta in parser.parse_chunk(choice.delta.content or ""):
                    yield delta
                fragments += choice.delta.tool_calls or []
                finish_reason = choice.finish_reason or finish_reason
        for delta in parser.flush_buffer():
            yield delta
        if finish_reason in (None, "length", "abort", "error"):
            raise IntegrationError(f"chat completion is incomplete: finish_reason={finish_reason}")
        for function_call in assemble_function_calls(fragments):
            yield function_call

    async def _stream_choices(self, request: ChatRequest) -> AsyncGenerator[ChunkChoice]:
        timeout = httpx.Timeout(self._chunk_timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS)
        client = httpx.AsyncClient(headers=self._headers, timeout=timeout, verify=self._ssl_context)
        body = build_request_body(self._model_name, request)
        try:
            async with client, aconnect_sse(client, "POST", self._url, json=body) as source:
                await require_success_status(source.response)
                async with aclosing(source.aiter_sse()) as events:
                    while True:
                        # Keep-alive comments reset the read timeout of httpx, but not this one.
                        async with asyncio.timeout(self._chunk_timeout_seconds):
                            event = await anext(events, None)
                        if event is None or event.data == "[DONE]":
                            return
                        for choice in parse_choices(event.data):
                            yield choice
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            raise IntegrationError(f"chat completion failed: {type(error).__name__}") from error


def build_request_body(model_name: str, request: ChatRequest) -> ChatJson:
    body: ChatJson = {"model": model_name, "messages": list(request.messages), "stream": True}
    if request.tools:
        body["tools"] = list(request.tools)
    if request.response_schema is not None:
        json_schema = {"name": "response", "schema": request.response_schema}
        body["response_format"] = {"type": "json_schema", "json_schema": json_schema}
    return body


async def require_success_status(response: httpx.Response) -> None:
    if not response.is_success:
        await response.aread()
        body = response.text[:MAX_ERROR_LENGTH]
        raise IntegrationError(f"chat completion returned status={response.status_code}: {body}")


def parse_choices(event_data: str) -> list[ChunkChoice]:
    chunk = CompletionChunk.model_validate_json(event_data or "{}")
    if chunk.error:
        raise IntegrationError(f"chat completion failed: {str(chunk.error)[:MAX_ERROR_LENGTH]}")
    return chunk.choices or []


def assemble_function_calls(fragments: list[ToolCallFragment]) -> list[FunctionCall]:
    groups: list[list[ToolCallFragment]] = []
    groups_by_index: dict[int, list[ToolCallFragment]] = {}
    for fragment in fragments:
        group = groups_by_index.get(fragment.index)
        # Ollama can send several whole calls under one index, each with its own id.
        if group is None or (fragment.id and fragment.id != group[0].id):
            group = groups_by_index[fragment.index] = []
            groups.append(group)
        group.append(fragment)
    return [
        FunctionCall(
            id=group[0].id or f"call_{index}",
            name=next((fragment.function.name for fragment in group if fragment.function.name), ""),
            arguments_json="".join(fragment.function.arguments or "" for fragment in group),
        )
        for index, group in enumerate(groups)
    ]

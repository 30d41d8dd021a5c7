import asyncio
import threading

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import SecretStr

from redloop.integrations.language_model import OpenAiCompatibleModel
from redloop.integrations.protocols import (
    ChatRequest,
    ContentDelta,
    FunctionCall,
    IntegrationError,
    ReasoningDelta,
)
from redloop.integrations.think_tags import ThinkTagParser
from tests.fixtures.chat_server import DONE_FRAME, KEEP_ALIVE_FRAME, encode_delta, encode_frame

REQUEST = ChatRequest([{"role": "user", "content": "End-of-line value?"}])
ERROR_FRAME = encode_frame({"error": {"message": "out of memory", "code": 500}})

ANSWER_FRAMES = {
    "vllm": [
        encode_delta(role="assistant", content=""),
        b": keep-alive\n\n",
        encode_delta(reasoning="Check.", reasoning_content="Check."),
        encode_delta(content="4.7 kΩ"),
        encode_delta("stop", content=""),
        encode_frame({"choices": [], "usage": {"total_tokens": 9}}),
        DONE_FRAME,
    ],
    "ollama": [
        encode_delta(role="assistant", content="", reasoning="Check."),
        encode_delta(role="assistant", content="4.7 kΩ"),
        encode_delta("stop", role="assistant", content=""),
        DONE_FRAME,
    ],
    "llama_cpp": [
        encode_delta(role="assistant", content=None),
        KEEP_ALIVE_FRAME,
        encode_delta(reasoning_content="Check."),
        encode_delta(content="4.7 kΩ"),
        encode_delta("stop"),
        DONE_FRAME,
    ],
    "inline_tags": [
        encode_delta(content="<thi"),
        encode_delta(content="nk>Check.</th"),
        encode_delta("stop", content="ink>4.7 kΩ"),
        DONE_FRAME,
    ],
}


def encode_tool_call(index, call_id=None, **function):
    return encode_delta(tool_calls=[{"index": index, "id": call_id, "function": function}])


TOOL_CALL_FRAMES = {
    "fragments_by_index": [
        encode_tool_call(0, "a", name="search_web"),
        encode_tool_call(1, "b", name="list_markers", arguments="{"),
        encode_tool_call(0, arguments='{"query":'),
        encode_tool_call(1, arguments="}"),
        encode_tool_call(0, arguments='"slc"}'),
    ],
    "whole_calls": [
        encode_tool_call(0, "a", name="search_web", arguments='{"query":"slc"}'),
        encode_tool_call(0, "b", name="list_markers", arguments="{}"),
    ],
}


def collect_events(language_model, request=REQUEST):
    async def consume_stream():
        return [event async for event in language_model.stream_chat(request)]

    return asyncio.run(consume_stream())


def join_text(deltas, delta_type):
    return "".join(delta.text for delta in deltas if isinstance(delta, delta_type))


@pytest.mark.parametrize("dialect", ANSWER_FRAMES)
def test_reasoning_precedes_content(chat_server, language_model, dialect):
    chat_server.queue_response(*ANSWER_FRAMES[dialect])

    assert collect_events(language_model) == [ReasoningDelta("Check."), ContentDelta("4.7 kΩ")]


@pytest.mark.parametrize("dialect", ANSWER_FRAMES)
def test_stream_split_at_every_byte_gives_the_same_events(chat_server, language_model, dialect):
    chat_server.queue_response(*[bytes([byte]) for byte in b"".join(ANSWER_FRAMES[dialect])])

    assert collect_events(language_model) == [ReasoningDelta("Check."), ContentDelta("4.7 kΩ")]


@pytest.mark.parametrize("dialect", TOOL_CALL_FRAMES)
def test_tool_calls_are_assembled(chat_server, language_model, dialect):
    chat_server.queue_response(*TOOL_CALL_FRAMES[dialect], encode_delta("tool_calls"), DONE_FRAME)

    assert collect_events(language_model) == [
        FunctionCall("a", "search_web", '{"query":"slc"}'),
        FunctionCall("b", "list_markers", "{}"),
    ]


@pytest.mark.parametrize(
    ("last_frames", "expected_message"),
    [
        pytest.param([ERROR_FRAME, DONE_FRAME], "out of memory", id="vllm_and_ollama_error"),
        pytest.param([ERROR_FRAME], "out of memory", id="llama_cpp_error"),
        pytest.param([], "finish_reason=None", id="closed_early"),
        pytest.param([DONE_FRAME], "finish_reason=None", id="no_finish_reason"),
        pytest.param([encode_delta("length"), DONE_FRAME], "finish_reason=length", id="truncated"),
        pytest.param([b"data: {broken\n\n"], "ValidationError", id="malformed_json"),
    ],
)
def test_incomplete_stream_raises(chat_server, language_model, last_frames, expected_message):
    chat_server.queue_response(encode_delta(content="4."), *last_frames)

    with pytest.raises(IntegrationError, match=expected_message):
        collect_events(language_model)


def test_context_overflow_raises_with_the_server_message(chat_server, language_model):
    chat_server.queue_response(b'{"error": "maximum context length"}', status=400)

    with pytest.raises(IntegrationError, match=r"status=400.*maximum context length"):
        collect_events(language_model)


def test_stalled_stream_times_out_despite_keep_alives(chat_server):
    chat_server.queue_response(encode_delta(content="4."), threading.Event())
    language_model = OpenAiCompatibleModel(chat_server.url, "test", chunk_timeout_seconds=0.3)

    with pytest.raises(IntegrationError, match="Timeout"):
        collect_events(language_model)


def test_one_adapter_serves_several_event_loops(chat_server, language_model):
    chat_server.queue_answer("first")
    chat_server.queue_answer("second")
    collect_events(language_model)

    assert collect_events(language_model) == [ContentDelta("second")]


def test_response_schema_is_sent_as_response_format(chat_server, language_model):
    chat_server.queue_answer("{}")

    collect_events(language_model, ChatRequest([], response_schema={"type": "object"}))

    response_format = chat_server.request_bodies[0]["response_format"]
    assert response_format["json_schema"]["schema"] == {"type": "object"}


def test_api_key_is_sent_as_bearer_token(chat_server):
    chat_server.queue_answer("ok")

    collect_events(OpenAiCompatibleModel(chat_server.url, "test", SecretStr("key")))

    assert chat_server.request_headers[0]["Authorization"] == "Bearer key"


@given(chunk_length=st.integers(1, 40))
def test_think_tags_are_parsed_at_any_chunk_length(chunk_length):
    text = "\n<think>16 V < 20 V </thin</think>Use <think> as text"
    parser = ThinkTagParser()

    deltas = [
        delta
        for index in range(0, len(text), chunk_length)
        for delta in parser.parse_chunk(text[index : index + chunk_length])
    ]

    assert join_text(deltas, ReasoningDelta) == "16 V < 20 V </thin"
    assert join_text(deltas, ContentDelta) == "Use <think> as text"

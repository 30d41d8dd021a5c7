"""Separates reasoning that a model writes inline, in a leading `<think>` element."""

from enum import Enum, auto

from redloop.integrations.protocols import ContentDelta, ReasoningDelta

OPENING_TAG = "<think>"
CLOSING_TAG = "</think>"


class ParserState(Enum):
    START = auto()
    REASONING = auto()
    CONTENT = auto()


class ThinkTagParser:
    """Buffers only the text that may be the start of a tag split across chunks."""

    def __init__(self) -> None:
        self._state = ParserState.START
        self._buffer = ""

    def parse_chunk(self, chunk: str) -> list[ReasoningDelta | ContentDelta]:
        self._buffer += chunk
        if self._state is ParserState.START:
            self._detect_opening_tag()
        deltas: list[ReasoningDelta | ContentDelta] = []
        if self._state is ParserState.REASONING and (reasoning := self._consume_reasoning()):
            deltas.append(ReasoningDelta(reasoning))
        if self._state is ParserState.CONTENT:
            deltas += self.flush_buffer()
        return deltas

    def flush_buffer(self) -> list[ReasoningDelta | ContentDelta]:
        text, self._buffer = self._buffer, ""
        if not text:
            return []
        return [
            ReasoningDelta(text) if self._state is ParserState.REASONING else ContentDelta(text)
        ]

    def _detect_opening_tag(self) -> None:
        text = self._buffer.lstrip()
        if text.startswith(OPENING_TAG):
            self._state = ParserState.REASONING
            self._buffer = text.removeprefix(OPENING_TAG)
        elif not OPENING_TAG.startswith(text):
            self._state = ParserState.CONTENT

    def _consume_reasoning(self) -> str:
        reasoning, closing_tag, self._buffer = self._buffer.partition(CLOSING_TAG)
        if closing_tag:
            self._state = ParserState.CONTENT
            return reasoning
        tag_index = reasoning.rfind("<")
        if tag_index >= 0 and CLOSING_TAG.startswith(reasoning[tag_index:]):
            self._buffer = reasoning[tag_index:]
            return reasoning[:tag_index]
        return reasoning

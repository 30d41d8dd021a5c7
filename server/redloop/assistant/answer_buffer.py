"""Accumulates an answer, and turns its growth into numbered events."""

import math
import time

from redloop.assistant.schemas import (
    AnswerEndEvent,
    AnswerEvent,
    AnswerSource,
    MessageRecord,
    SourcesEvent,
    TextDeltaEvent,
)
from redloop.models.assistant import MessageStatus, WebSearchStatus
from redloop.wire import remove_unstorable_characters

NamedEvent = tuple[str, AnswerEvent]


class AnswerBuffer:
    def __init__(self, answer: MessageRecord) -> None:
        self.answer = answer.model_copy()
        self._flushed_answer = answer
        self._start_time = time.monotonic()

    def append_thinking(self, delta: str) -> None:
        self.answer.thinking = _append_delta(self.answer.thinking, delta)

    def append_thinking_step(self, description: str) -> None:
        self.start_paragraph()
        self.append_thinking(description)

    def append_text(self, delta: str) -> None:
        self.answer.text = _append_delta(self.answer.text, delta)
        if self.answer.text:
            self._end_thinking()

    def start_paragraph(self) -> None:
        self.answer.thinking = _end_paragraph(self.answer.thinking)
        self.answer.text = _end_paragraph(self.answer.text)

    def add_source(self, source: AnswerSource) -> None:
        if source not in self.answer.sources:
            self.answer.sources = [*self.answer.sources, source]

    def record_web_search(self, status: WebSearchStatus) -> None:
        if self.answer.web_search is not WebSearchStatus.SUCCEEDED:
            self.answer.web_search = status

    def end_answer(self, status: MessageStatus) -> None:
        self._end_thinking()
        self.answer.status = status

    def flush_events(self) -> tuple[MessageRecord, list[NamedEvent]]:
        """Return a copy of the answer, and the events that lead to it from the previous flush."""
        answer, previous = self.answer, self._flushed_answer
        events: list[NamedEvent] = []
        if delta := answer.thinking[len(previous.thinking) :]:
            events.append(("thinking", self._create_event(TextDeltaEvent, delta=delta)))
        if delta := answer.text[len(previous.text) :]:
            events.append(("answer", self._create_event(TextDeltaEvent, delta=delta)))
        if (answer.sources, answer.web_search) != (previous.sources, previous.web_search):
            fields = {"sources": answer.sources, "web_search": answer.web_search}
            events.append(("sources", self._create_event(SourcesEvent, **fields)))
        if answer.status is not MessageStatus.STREAMING:
            answer.sequence += 1
            events.append(build_end_event(answer))
        self._flushed_answer = answer.model_copy()
        return self._flushed_answer, events

    def _create_event(self, event_type: type[AnswerEvent], **fields: object) -> AnswerEvent:
        self.answer.sequence += 1
        return event_type(
            conversation_id=self.answer.conversation_id,
            message_id=self.answer.id,
            sequence=self.answer.sequence,
            **fields,
        )

    def _end_thinking(self) -> None:
        if self.answer.thinking_seconds is None:
            self.answer.thinking_seconds = math.ceil(time.monotonic() - self._start_time)


def build_end_event(answer: MessageRecord) -> NamedEvent:
    event = AnswerEndEvent(
        conversation_id=answer.conversation_id,
        message_id=answer.id,
        sequence=answer.sequence,
        message=answer,
    )
    return "error" if answer.status is MessageStatus.FAILED else "done", event


def _append_delta(text: str, delta: str) -> str:
    return (text + remove_unstorable_characters(delta)).lstrip()


def _end_paragraph(text: str) -> str:
    return text if not text or text.endswith("\n\n") else text.removesuffix("\n") + "\n\n"

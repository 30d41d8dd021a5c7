"""A language model that replays scripts at reading speed."""

import asyncio
import re
from collections.abc import AsyncGenerator

from dev.server.stand_ins.assistant_script import build_script_events
from dev.server.stand_ins.report_script import build_report_json
from dev.server.switches import Switches
from redloop.integrations.protocols import (
    ChatEvent,
    ChatRequest,
    ContentDelta,
    FunctionCall,
    IntegrationError,
)

WORD_DELAY_SECONDS = 0.03


class ScriptedLanguageModel:
    def __init__(self, switches: Switches, word_delay_seconds: float = WORD_DELAY_SECONDS) -> None:
        self.switches = switches
        self.word_delay_seconds = word_delay_seconds

    async def stream_chat(self, request: ChatRequest) -> AsyncGenerator[ChatEvent]:
        if request.response_schema is not None:
            yield ContentDelta(build_report_json(request, self.switches))
            return
        for event in build_script_events(request):
            if isinstance(event, FunctionCall):
                yield event
                continue
            words = re.findall(r"\s*\S+\s*", event.text)
            for index, word in enumerate(words):
                if isinstance(event, ContentDelta) and index == len(words) // 2:
                    self.apply_drop_switch()
                await asyncio.sleep(self.word_delay_seconds)
                yield type(event)(word)

    def apply_drop_switch(self) -> None:
        if self.switches.drop_next_stream:
            self.switches.drop_next_stream = False
            raise IntegrationError("switch drop_next_stream is on")

"""Executes the tool calls of one answer. No tool writes, and each shows in the thinking text."""

import asyncio
import re

import structlog
from pydantic import ValidationError

from redloop.access import Actor
from redloop.assistant import data_tools
from redloop.assistant.answer_buffer import AnswerBuffer
from redloop.assistant.budget import excerpt_text
from redloop.assistant.prompt import AnswerPrompt
from redloop.assistant.schemas import AnswerSource
from redloop.assistant.tool_definitions import (
    ListMarkersArguments,
    ReadWebPageArguments,
    SearchWebArguments,
    SearchWikiArguments,
    ToolArguments,
)
from redloop.integrations.protocols import FunctionCall, IntegrationError, PageReader, WebSearch
from redloop.models.assistant import WebSearchStatus
from redloop.runtime import Runtime
from redloop.wire import sanitize_title

MAX_SNIPPET_LENGTH = 400

logger = structlog.get_logger()


class ToolExecutor:
    def __init__(
        self, runtime: Runtime, actor: Actor, prompt: AnswerPrompt, buffer: AnswerBuffer
    ) -> None:
        self._runtime = runtime
        self._actor = actor
        self._prompt = prompt
        self._buffer = buffer
        self._search_results_by_url: dict[str, AnswerSource] = {}
        tools: list[type[ToolArguments]] = [SearchWikiArguments]
        if prompt.project_id:
            tools.append(ListMarkersArguments)
        if runtime.integrations.web_search:
            tools += [SearchWebArguments, ReadWebPageArguments]
        self._tools_by_name = {tool.tool_name: tool for tool in tools}
        self.definitions = [tool.build_definition() for tool in tools]

    async def execute_call(self, call: FunctionCall, token_limit: int) -> str:
        """Return the result for the model. A mistaken call gets an error that it can correct."""
        tool = self._tools_by_name.get(call.name)
        try:
            arguments = tool.model_validate_json(call.arguments_json or "{}") if tool else None
        except ValidationError as error:
            return f"Error: invalid arguments: {error.json(include_url=False, include_input=False)}"
        runtime, actor, project_id = self._runtime, self._actor, self._prompt.project_id
        match arguments:
            case SearchWebArguments() if web_search := runtime.integrations.web_search:
                return await self._search_web(web_search, arguments.query)
            case ReadWebPageArguments() if page_reader := runtime.integrations.page_reader:
                return await self._read_web_page(page_reader, arguments, token_limit)
            case SearchWikiArguments():
                self._buffer.append_thinking_step(f"Searching the wiki for “{arguments.query}”")
                return await asyncio.to_thread(
                    data_tools.search_wiki, runtime, actor, arguments.query, token_limit
                )
            case ListMarkersArguments() if project_id:
                self._buffer.append_thinking_step("Checking the project’s device list")
                return await asyncio.to_thread(
                    data_tools.list_markers, runtime, actor, project_id, arguments, token_limit
                )
        return f"Error: tool name={call.name} is not available."

    def add_cited_sources(self) -> None:
        """A search result that was not read is a source only if the answer links to it."""
        for url, source in self._search_results_by_url.items():
            if re.search(rf"{re.escape(url)}(?![./?]*[\w%&-])", self._buffer.answer.text):
                self._buffer.add_source(source)

    async def _search_web(self, web_search: WebSearch, query: str) -> str:
        self._buffer.append_thinking_step(f"Searching the web for “{query}”")
        try:
            results = await web_search.search_web(query)
        except IntegrationError as error:
            logger.warning("web_search_failed", reason=str(error))
            self._buffer.append_thinking_step("Could not search the web.")
            self._buffer.record_web_search(WebSearchStatus.FAILED)
            return (
                "Error: web search is down. Answer without it, and say that you could not search."
            )
        self._buffer.record_web_search(WebSearchStatus.SUCCEEDED)
        entries = []
        for result in results:
            title = sanitize_title(result.title)
            source = AnswerSource(title=title, url=result.url)
            self._search_results_by_url.setdefault(result.url, source)
            entries.append(f"{title}\n{result.url}\n{result.snippet[:MAX_SNIPPET_LENGTH]}")
        return "\n\n".join(entries) or "No results."

    async def _read_web_page(
        self, page_reader: PageReader, arguments: ReadWebPageArguments, token_limit: int
    ) -> str:
        # A URL of the model's own making could carry company data to whoever wrote a page.
        source = self._search_results_by_url.get(arguments.url)
        if source is None:
            return "Error: url is not one that search_web returned for this question."
        self._buffer.append_thinking_step(f"Reading “{source.title}”")
        try:
            text = await page_reader.read_page(source.url)
        except IntegrationError as error:
            return f"Error: the page could not be read: {error}"
        if not text:
            return "Error: the page has no text."
        self._buffer.add_source(source)
        query = arguments.keywords or self._prompt.question_text
        return await asyncio.to_thread(excerpt_text, text, query, token_limit)

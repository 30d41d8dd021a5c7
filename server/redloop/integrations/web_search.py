"""Searches the web through a SearXNG server."""

import re

import httpx
from pydantic import BaseModel, JsonValue, ValidationError

from redloop.integrations.protocols import IntegrationError, SearchResult

SEARCH_PATH = "/search"
SEARCH_TIMEOUT_SECONDS = 15
MAX_RESULT_COUNT = 6
# At the start of a word, SearXNG reads these as an engine, redirect, language or timeout.
QUERY_OPERATORS = re.compile(r"(?<!\S)[!:<]+")


class SearxngResult(BaseModel):
    url: str | None = None
    title: str | None = None
    content: str | None = None


class SearxngResponse(BaseModel):
    results: list[SearxngResult]
    unresponsive_engines: list[JsonValue] = []


class SearxngSearch:
    def __init__(self, base_url: str, transport: httpx.AsyncBaseTransport | None = None) -> None:
        self._url = base_url.rstrip("/").removesuffix(SEARCH_PATH) + SEARCH_PATH
        self._transport = transport
        self._ssl_context = httpx.create_ssl_context()

    async def search_web(self, query: str) -> list[SearchResult]:
        response = await self._fetch_response(QUERY_OPERATORS.sub("", query))
        if not response.results and response.unresponsive_engines:
            raise IntegrationError(f"web search failed: {response.unresponsive_engines}")
        results = [
            SearchResult(result.title or result.url, result.url, result.content or "")
            for result in response.results
            if result.url and is_web_url(result.url)
        ]
        return results[:MAX_RESULT_COUNT]

    async def _fetch_response(self, query: str) -> SearxngResponse:
        try:
            async with httpx.AsyncClient(
                timeout=SEARCH_TIMEOUT_SECONDS, verify=self._ssl_context, transport=self._transport
            ) as client:
                response = await client.get(self._url, params={"q": query, "format": "json"})
            if response.status_code == httpx.codes.FORBIDDEN:
                raise IntegrationError("SearXNG returned status=403; add json to search.formats")
            return SearxngResponse.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            raise IntegrationError(f"web search failed: {type(error).__name__}") from error


def is_web_url(url: str) -> bool:
    try:
        parsed_url = httpx.URL(url)
    except httpx.InvalidURL:
        return False
    return parsed_url.scheme in ("http", "https") and bool(parsed_url.raw_host)

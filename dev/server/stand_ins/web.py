"""A search engine and a page reader that know one sample page."""

from redloop.integrations.protocols import SearchResult

SAMPLE_RESULT = SearchResult(
    title="Monitor module install sheet (sample)",
    url="https://manufacturer.example/monitor-module",
    snippet="Sample search result: setting a module's SLC address.",
)
SAMPLE_PAGE_TEXT = (
    "This is a sample page. The address switches are binary weighted, and switch 1 has the value 1."
)


class ScriptedWebSearch:
    async def search_web(self, query: str) -> list[SearchResult]:
        return [SAMPLE_RESULT]


class ScriptedPageReader:
    async def read_page(self, url: str) -> str:
        return SAMPLE_PAGE_TEXT

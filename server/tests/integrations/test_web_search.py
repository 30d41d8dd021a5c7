import asyncio

import httpx
import pytest

from redloop.integrations.protocols import IntegrationError, SearchResult
from redloop.integrations.web_search import SearxngSearch


def run_search(handle_request, query="MM-1"):
    search = SearxngSearch("http://searxng.example/", httpx.MockTransport(handle_request))
    return asyncio.run(search.search_web(query))


def test_only_results_with_a_web_url_are_returned():
    urls = [None, "javascript:void(0)", "https://maker.example/\x00", "https://maker.example/mm-1"]
    body = {"results": [{"url": url, "title": "MM-1", "content": None} for url in urls]}

    results = run_search(lambda _: httpx.Response(200, json=body))

    assert results == [SearchResult("MM-1", "https://maker.example/mm-1", "")]


def test_query_operators_are_removed():
    urls = []

    def handle_request(request):
        urls.append(request.url)
        return httpx.Response(200, json={"results": []})

    run_search(handle_request, "!!g :de strobe <15 SLC1:005")

    assert dict(urls[0].params) == {"q": "g de strobe 15 SLC1:005", "format": "json"}


def test_no_results_is_not_a_failure():
    assert run_search(lambda _: httpx.Response(200, json={"results": []})) == []


@pytest.mark.parametrize(
    ("status", "body", "expected_message"),
    [
        (200, '{"results": [], "unresponsive_engines": [["brave", "timeout"]]}', "brave"),
        (403, "", "search.formats"),
        (502, "", "HTTPStatusError"),
        (200, "<html>", "ValidationError"),
    ],
)
def test_failure_raises_with_its_cause(status, body, expected_message):
    with pytest.raises(IntegrationError, match=expected_message):
        run_search(lambda _: httpx.Response(status, text=body))

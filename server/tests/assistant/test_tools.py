import json

import pytest

from redloop.assistant.budget import estimate_tokens
from redloop.assistant.tool_loop import MAX_TOOL_ROUND_COUNT
from redloop.models.markers import Phase
from redloop.models.wiki import WikiArticle
from tests.fixtures.assistant import DATA_SHEET
from tests.fixtures.chat_server import encode_delta

DATA_SHEET_SOURCE = {"title": DATA_SHEET.title, "url": DATA_SHEET.url}


def get_last_result(chat_server):
    return chat_server.request_bodies[-1]["messages"][-1]["content"]


def queue_page_lookup(chat_server, url=DATA_SHEET.url, keywords=""):
    chat_server.queue_tool_call("search_web", query="MM-1 standby")
    chat_server.queue_tool_call("read_web_page", url=url, keywords=keywords)
    chat_server.queue_answer("It draws very little.")


def test_page_that_was_read_is_the_only_source(chat_server, ask_question):
    queue_page_lookup(chat_server)

    answer = ask_question()

    assert (answer["webSearch"], answer["sources"]) == ("succeeded", [DATA_SHEET_SOURCE])


def test_cited_url_is_a_source_only_if_the_search_returned_it(chat_server, ask_question):
    chat_server.queue_tool_call("search_web", query="MM-1")
    chat_server.queue_answer(f"See {DATA_SHEET.url}. Also [this](https://invented.example).")

    assert ask_question()["sources"] == [DATA_SHEET_SOURCE]


def test_search_query_shows_in_the_thinking_text(chat_server, ask_question):
    queue_page_lookup(chat_server)

    assert "Searching the web for “MM-1 standby”" in ask_question()["thinking"]


def test_page_text_reaches_the_model_only_as_a_tool_result(chat_server, web, ask_question):
    queue_page_lookup(chat_server)

    ask_question()

    messages = chat_server.request_bodies[-1]["messages"]
    assert [message["role"] for message in messages if web.page_text in message["content"]] == [
        "tool"
    ]


def test_url_that_the_search_did_not_return_is_not_fetched(chat_server, web, ask_question):
    queue_page_lookup(chat_server, url=f"{DATA_SHEET.url}?standards=confidential")

    answer = ask_question()

    assert (answer["status"], web.read_urls) == ("done", [])


def test_unreadable_page_is_not_a_source(chat_server, web, ask_question):
    web.page_text = None
    queue_page_lookup(chat_server)

    answer = ask_question()

    assert (answer["status"], answer["sources"]) == ("done", [])


def test_long_manual_is_reduced_to_the_relevant_passages(chat_server, settings, web, ask_question):
    web.page_text = "Mount the box level.\n" * 20_000 + "Standby current is 350 uA."
    queue_page_lookup(chat_server, keywords="standby current")

    ask_question()

    request_tokens = estimate_tokens(json.dumps(chat_server.request_bodies[-1]))
    assert "350 uA" in get_last_result(chat_server)
    assert request_tokens < settings.language_model_context_tokens


def test_answer_continues_and_reports_that_search_is_down(chat_server, web, ask_question):
    web.is_search_down = True
    chat_server.queue_tool_call("search_web", query="MM-1")
    chat_server.queue_answer("I can’t confirm it.")

    answer = ask_question()

    assert (answer["status"], answer["webSearch"]) == ("done", "failed")


def test_tool_loop_ends_with_a_request_without_tools(chat_server, ask_question):
    for _ in range(MAX_TOOL_ROUND_COUNT + 5):
        chat_server.queue_tool_call("search_web", query="again")

    ask_question()

    expected_offers = [True] * MAX_TOOL_ROUND_COUNT + [False]
    assert ["tools" in body for body in chat_server.request_bodies] == expected_offers


@pytest.mark.parametrize(
    ("name", "arguments"),
    [("delete_markers", "{}"), ("search_web", "{}"), ("search_web", "{"), ("list_markers", "{}")],
    ids=["unknown_tool", "missing_argument", "malformed_json", "no_project"],
)
def test_invalid_call_returns_an_error_to_the_model(chat_server, ask_question, name, arguments):
    tool_call = {"id": "a", "function": {"name": name, "arguments": arguments}}
    chat_server.queue_response(encode_delta("tool_calls", tool_calls=[tool_call]))

    ask_question()

    assert get_last_result(chat_server).startswith("Error:")


def test_wiki_search_returns_only_the_articles_of_the_company(
    chat_server, ask_question, insert_row, company, other_company
):
    for owner, body in [(company, "Split the loop."), (other_company, "Call the vendor.")]:
        insert_row(
            WikiArticle(
                company_id=owner.id, title="Ground faults", body_markdown=body, body_html=""
            )
        )
    chat_server.queue_tool_call("search_wiki", query="ground fault")

    ask_question()

    assert get_last_result(chat_server) == "Article: Ground faults\nSplit the loop."


def test_marker_counts_come_from_the_chosen_project(
    chat_server, ask_question, project, other_company_project, create_marker
):
    create_marker(phase=Phase.DONE)
    create_marker()
    create_marker(device_type="Strobe")
    create_marker(is_deleted=True)
    create_marker(project_id=other_company_project.id)
    chat_server.queue_tool_call("list_markers")

    ask_question(project=project)

    assert get_last_result(chat_server).splitlines()[:3] == [
        "Matching devices: 3",
        "By device_type: Smoke detector = 2; Strobe = 1",
        "By phase: not_started = 2; done = 1",
    ]


@pytest.mark.parametrize(
    "filters",
    [{"circuit": "nac 1"}, {"device_type": "horn"}, {"phase": "not_started", "sheet": None}],
)
def test_marker_filter_narrows_the_count(
    chat_server, ask_question, project, create_marker, filters
):
    create_marker(circuit="NAC 1", device_type="Horn strobe")
    create_marker(circuit="NAC 10", phase=Phase.DONE)
    chat_server.queue_tool_call("list_markers", **filters)

    ask_question(project=project)

    assert get_last_result(chat_server).startswith("Matching devices: 1\n")

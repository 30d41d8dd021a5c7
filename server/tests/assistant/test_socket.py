import threading
from datetime import datetime, timedelta

import pytest
from jose import jwt

from redloop.assistant import socket_server
from tests.fixtures.assistant import DATA_SHEET, build_question
from tests.fixtures.chat_server import encode_delta


@pytest.fixture(autouse=True)
def short_access_check_interval(monkeypatch):
    monkeypatch.setattr(socket_server, "ACCESS_CHECK_INTERVAL_SECONDS", 0.05)


@pytest.fixture
def resume_event(chat_server):
    """The model pauses in mid-answer until this event is set."""
    event = threading.Event()
    chat_server.queue_response(
        encode_delta(reasoning="37 is 32 + 4 + 1."),
        encode_delta(content="Turn on "),
        event,
        encode_delta("stop", content="1, 3 and 6."),
    )
    return event


def join_answer_deltas(events, after_sequence=0):
    return "".join(
        payload["delta"]
        for name, payload in events
        if name == "answer" and payload["sequence"] > after_sequence
    )


def test_thinking_streams_before_the_answer(
    connect_socket, tech, live_client, messages_url, chat_server
):
    phone = connect_socket(tech)
    chat_server.queue_answer("Turn on 1, 3 and 6.", reasoning="37 is 32 + 4 + 1.")

    live_client.post(messages_url, json=build_question())

    events = [(name, payload["sequence"]) for name, payload in phone.receive_until("done")]
    assert events == [("thinking", 1), ("answer", 2), ("done", 3)]


def test_two_clients_of_one_user_receive_the_same_events(
    connect_socket, tech, live_client, messages_url, chat_server
):
    phone, tablet = connect_socket(tech), connect_socket(tech)
    chat_server.queue_answer("Turn on 1, 3 and 6.", reasoning="37 is 32 + 4 + 1.")

    live_client.post(messages_url, json=build_question())

    assert phone.receive_until("done") == tablet.receive_until("done")


def test_coworker_receives_no_events(
    connect_socket, tech, lead, live_client, messages_url, chat_server, update_row
):
    phone, coworker_phone = connect_socket(tech), connect_socket(lead)
    chat_server.queue_answer("Turn on 1, 3 and 6.")

    live_client.post(messages_url, json=build_question())

    phone.receive_until("done")
    update_row(lead, is_disabled=True)
    assert [name for name, _ in coworker_phone.receive_until("disconnect")] == ["disconnect"]


def test_sources_event_lists_the_cited_page(
    connect_socket, tech, live_client, messages_url, chat_server
):
    phone = connect_socket(tech)
    chat_server.queue_tool_call("search_web", query="MM-1")
    chat_server.queue_answer(f"See [the sheet]({DATA_SHEET.url}).")

    live_client.post(messages_url, json=build_question())

    last_payloads = dict(phone.receive_until("done"))
    assert [source["url"] for source in last_payloads["sources"]["sources"]] == [DATA_SHEET.url]


def test_reconnected_client_assembles_the_stored_text(
    connect_socket, tech, live_client, messages_url, fetch_messages, resume_event
):
    phone = connect_socket(tech)
    live_client.post(messages_url, json=build_question())
    phone.receive_until("answer")
    phone.close_connection()
    phone = connect_socket(tech)
    partial = fetch_messages()[-1]

    resume_event.set()

    text = partial["text"] + join_answer_deltas(phone.receive_until("done"), partial["sequence"])
    assert text == fetch_messages()[-1]["text"] == "Turn on 1, 3 and 6."


def test_dropped_model_stream_emits_error_with_the_partial_text(
    connect_socket, tech, live_client, messages_url, chat_server
):
    phone = connect_socket(tech)
    chat_server.queue_response(encode_delta(content="Turn on"))

    live_client.post(messages_url, json=build_question())

    message = dict(phone.receive_until("error"))["error"]["message"]
    assert (message["status"], message["text"]) == ("failed", "Turn on")


@pytest.fixture
def stopped_answer(connect_socket, tech, live_client, messages_url, resume_event):
    phone, question = connect_socket(tech), build_question()
    live_client.post(messages_url, json=question)
    phone.receive_until("answer")
    live_client.post(f"{messages_url}/{question['answerId']}/stop")
    return dict(phone.receive_until("done"))["done"]["message"]


def test_stop_keeps_the_partial_text(stopped_answer):
    assert (stopped_answer["status"], stopped_answer["text"]) == ("stopped", "Turn on ")


def test_stop_closes_the_model_request(stopped_answer, chat_server):
    assert chat_server.response_ended.wait(timeout=30)


def test_answer_whose_process_died_emits_error(connect_socket, tech, create_answer):
    phone = connect_socket(tech)

    answer = create_answer(lease_seconds=-1)

    assert dict(phone.receive_until("error"))["error"]["messageId"] == str(answer.id)


def test_socket_is_disconnected_when_the_company_is_deactivated(
    connect_socket, tech, company, update_row
):
    phone = connect_socket(tech)

    update_row(company, active=False)

    assert phone.receive_until("disconnect") == [("disconnect", "server disconnect")]


def test_socket_is_disconnected_when_its_token_expires(connect_socket, tech, monkeypatch):
    class NextDayDatetime(datetime):
        @classmethod
        def now(cls, tz=None):
            return datetime.now(tz) + timedelta(days=1)

    phone = connect_socket(tech)

    monkeypatch.setattr(jwt, "datetime", NextDayDatetime)

    assert phone.receive_until("disconnect") == [("disconnect", "server disconnect")]

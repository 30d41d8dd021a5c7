from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from uuid import uuid4

import pytest

from redloop.assistant import questions
from redloop.integrations.protocols import Integrations
from redloop.models.assistant import MessageStatus
from tests.fixtures.assistant import build_question
from tests.fixtures.chat_server import encode_delta


def test_finished_answer_is_stored(chat_server, ask_question):
    chat_server.queue_answer("Turn on 1, 3 and 6.")

    answer = ask_question()

    assert (answer["status"], answer["text"]) == ("done", "Turn on 1, 3 and 6.")


@pytest.mark.parametrize("text", ["\n\nTurn on 1.", "Turn on\x00 1."], ids=["newlines", "nul"])
def test_answer_text_is_sanitized(chat_server, ask_question, text):
    chat_server.queue_answer(text)

    assert ask_question()["text"] == "Turn on 1."


def test_answer_is_stored_with_its_thinking(chat_server, ask_question):
    chat_server.queue_answer("Turn on 1, 3 and 6.", reasoning="37 is 32 + 4 + 1.")

    answer = ask_question()

    assert answer["thinking"] == "37 is 32 + 4 + 1."
    assert answer["thinkingSeconds"] is not None


def test_concurrent_repeats_of_a_question_are_answered_once(
    chat_server, live_client, messages_url, fetch_messages
):
    question = build_question()

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: live_client.post(messages_url, json=question), range(4))

    assert [response.status_code for response in responses] == [200] * 4
    assert [message["id"] for message in fetch_messages()] == [question["id"], question["answerId"]]


def test_repeated_question_does_not_call_the_model_again(chat_server, tech_client, messages_url):
    question = build_question()
    tech_client.post(messages_url, json=question)

    tech_client.post(messages_url, json=question)

    assert len(chat_server.request_bodies) == 1


@pytest.mark.parametrize("integrations", [Integrations()])
def test_status_reports_a_missing_model(tech_client):
    assert tech_client.get("/assistant/status").json() == {"isConfigured": False}


@pytest.mark.parametrize("integrations", [Integrations()])
def test_question_without_a_model_is_refused(tech_client, messages_url):
    response = tech_client.post(messages_url, json=build_question())

    assert response.json()["code"] == "assistant_not_configured"


def test_sixth_sheet_is_refused(tech_client, messages_url, project, create_sheet):
    question = build_question(project=project, sheets=[create_sheet() for _ in range(6)])

    response = tech_client.post(messages_url, json=question)

    assert response.status_code == 422
    assert "at most 5" in response.json()["detail"]


def test_advanced_mode_requires_a_project(tech_client, messages_url):
    response = tech_client.post(messages_url, json=build_question() | {"mode": "advanced"})

    assert response.json()["code"] == "validation_failed"


def test_unknown_project_is_refused(tech_client, messages_url):
    response = tech_client.post(messages_url, json=build_question() | {"projectId": str(uuid4())})

    assert response.json()["code"] == "not_found"


def test_unassigned_project_is_refused(tech_client, messages_url, create_project):
    response = tech_client.post(messages_url, json=build_question(project=create_project()))

    assert response.json()["code"] == "project_forbidden"


def test_sheet_of_another_company_is_refused(
    tech_client, messages_url, project, other_company_project, create_sheet
):
    sheet = create_sheet(project_id=other_company_project.id)

    response = tech_client.post(messages_url, json=build_question(project=project, sheets=[sheet]))

    assert response.status_code == 403


def test_questions_are_rate_limited(tech_client, messages_url, ask_question, monkeypatch):
    rate_limit = replace(questions.QUESTION_RATE_LIMIT, max_attempt_count=1)
    monkeypatch.setattr(questions, "QUESTION_RATE_LIMIT", rate_limit)
    ask_question()

    response = tech_client.post(messages_url, json=build_question())

    assert response.json()["code"] == "rate_limited"


def test_question_during_an_answer_is_refused(tech_client, messages_url, create_answer):
    create_answer(lease_seconds=600)

    response = tech_client.post(messages_url, json=build_question())

    assert response.json()["code"] == "status_conflict"


def test_answer_whose_process_died_fails_with_its_partial_text(create_answer, fetch_messages):
    create_answer(lease_seconds=-1, text="Turn on", sequence=4)

    answer = fetch_messages()[-1]

    assert (answer["status"], answer["text"], answer["sequence"]) == ("failed", "Turn on", 5)


def test_completion_without_text_fails(chat_server, ask_question):
    chat_server.queue_answer(" ", reasoning="Hmm.")

    assert ask_question()["status"] == "failed"


def test_unbounded_output_fails(chat_server, ask_question):
    chat_server.queue_response(*[encode_delta(content="loop " * 1000)] * 50, encode_delta("stop"))

    assert ask_question()["status"] == "failed"


def test_stop_ends_an_answer_of_another_process(tech_client, messages_url, create_answer):
    answer = create_answer(lease_seconds=600)

    response = tech_client.post(f"{messages_url}/{answer.id}/stop")

    assert response.json()["status"] == "stopped"


def test_stop_leaves_a_finished_answer_unchanged(tech_client, messages_url, create_answer):
    response = tech_client.post(f"{messages_url}/{create_answer().id}/stop")

    assert response.json()["status"] == "done"


def test_retry_replaces_a_failed_answer(
    chat_server, tech_client, messages_url, create_answer, fetch_messages
):
    answer = create_answer(status=MessageStatus.FAILED)
    chat_server.queue_answer("1, 3 and 6.")

    tech_client.post(f"{messages_url}/{answer.id}/retry", json={"answerId": str(uuid4())})

    assert [message["text"] for message in fetch_messages()] == ["Which switches?", "1, 3 and 6."]


def test_repeated_retry_calls_the_model_once(chat_server, tech_client, messages_url, create_answer):
    retry_url = f"{messages_url}/{create_answer(status=MessageStatus.STOPPED).id}/retry"
    body = {"answerId": str(uuid4())}
    tech_client.post(retry_url, json=body)

    response = tech_client.post(retry_url, json=body)

    assert (response.status_code, len(chat_server.request_bodies)) == (200, 1)


def test_retry_of_a_finished_answer_is_refused(tech_client, messages_url, create_answer):
    retry_url = f"{messages_url}/{create_answer().id}/retry"

    response = tech_client.post(retry_url, json={"answerId": str(uuid4())})

    assert response.json()["code"] == "status_conflict"

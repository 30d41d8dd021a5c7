from uuid import uuid4

import pytest

from redloop.models.assistant import Conversation, ConversationMessage
from tests.fixtures.assistant import build_question


def test_repeated_create_gives_one_conversation(tech_client, list_rows):
    body = {"id": str(uuid4())}
    tech_client.post("/conversations", json=body)

    response = tech_client.post("/conversations", json=body)

    assert [str(row.id) for row in list_rows(Conversation)] == [response.json()["id"]]


def test_conversation_without_a_question_is_not_listed(tech_client, conversation):
    assert tech_client.get("/conversations").json() == []


@pytest.mark.parametrize(
    ("question_text", "expected_title"),
    [("Address\n37?", "Address 37?"), ("strobe " * 20, "strobe " * 7 + "strobe…")],
)
def test_first_question_becomes_the_title(tech_client, ask_question, question_text, expected_title):
    ask_question(question_text)

    assert tech_client.get("/conversations").json()[0]["title"] == expected_title


def test_rename_changes_the_listed_title(tech_client, conversation):
    tech_client.patch(f"/conversations/{conversation.id}", json={"title": "Module 37"})

    assert tech_client.get("/conversations").json()[0]["title"] == "Module 37"


def test_delete_removes_the_messages(tech_client, conversation, create_answer, list_rows):
    create_answer()

    tech_client.delete(f"/conversations/{conversation.id}")

    assert list_rows(ConversationMessage) == []


def test_repeated_delete_succeeds(tech_client, conversation):
    tech_client.delete(f"/conversations/{conversation.id}")

    assert tech_client.delete(f"/conversations/{conversation.id}").status_code == 204


def test_coworker_does_not_see_the_conversation_listed(lead_client, ask_question):
    ask_question()

    assert lead_client.get("/conversations").json() == []


@pytest.mark.parametrize("client_name", ["lead_client", "other_company_client"])
@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "", None),
        ("PATCH", "", {"title": "Mine"}),
        ("DELETE", "", None),
        ("POST", "/messages", build_question()),
        ("POST", "/messages/{answer_id}/stop", None),
        ("POST", "/messages/{answer_id}/retry", {"answerId": str(uuid4())}),
    ],
)
def test_conversation_is_private_to_its_user(
    request, conversation, create_answer, client_name, method, path, body
):
    url = f"/conversations/{conversation.id}{path.format(answer_id=create_answer().id)}"

    response = request.getfixturevalue(client_name).request(method, url, json=body)

    assert response.status_code == 403


def test_create_with_the_id_of_a_coworker_is_refused(lead_client, conversation):
    response = lead_client.post("/conversations", json={"id": str(conversation.id)})

    assert response.status_code == 403

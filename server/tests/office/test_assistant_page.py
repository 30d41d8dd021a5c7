import json
from uuid import uuid4

import pytest

from redloop.integrations.protocols import Integrations
from redloop.models.assistant import Conversation, MessageStatus
from tests.html_pages import select_elements


@pytest.fixture
def integrations(assistant_integrations):
    return assistant_integrations


@pytest.fixture
def page_url(conversation):
    return f"/office/assistant/{conversation.id}"


def build_form(**values):
    return {"id": str(uuid4()), "text": "And address 38?", "mode": "standard"} | values


def test_phone_conversation_appears_in_the_office(
    chat_server, ask_question, tech_office_client, page_url
):
    chat_server.queue_answer("Turn on **1, 3 and 6**.")
    ask_question()

    assert "Turn on <strong>1, 3 and 6</strong>." in tech_office_client.get(page_url).text


def test_office_question_continues_the_phone_conversation(
    chat_server, create_answer, tech_office_client, page_url, fetch_messages
):
    create_answer()
    chat_server.queue_answer("2, 3 and 6.")

    tech_office_client.post(page_url, data=build_form())

    assert [message["text"] for message in fetch_messages()[2:]] == [
        "And address 38?",
        "2, 3 and 6.",
    ]


def test_double_submit_starts_one_conversation(chat_server, tech_office_client, list_rows):
    form = build_form()
    tech_office_client.post("/office/assistant", data=form)

    tech_office_client.post("/office/assistant", data=form)

    assert (len(list_rows(Conversation)), len(chat_server.request_bodies)) == (1, 1)


def test_markup_in_an_answer_stays_text(create_answer, tech_office_client, page_url):
    markup = "<img src=x> ![x](https://tracker.example/x.png)"
    sources = [{"title": markup, "url": "https://maker.example"}]
    create_answer(text=markup, thinking=markup, sources=sources)

    [answer] = select_elements(tech_office_client.get(page_url), ".answer")

    assert answer.find("img") is None


@pytest.fixture
def six_sheet_response(tech_office_client, project):
    sheet_ids = [str(uuid4()) for _ in range(6)]
    form = build_form(mode="advanced", project_id=str(project.id), sheet_ids=sheet_ids)
    return tech_office_client.post("/office/assistant", data=form)


def test_sixth_sheet_is_refused(six_sheet_response):
    assert "Pick up to 5 sheets." in six_sheet_response.text


def test_refused_question_stays_in_the_form(six_sheet_response):
    assert select_elements(six_sheet_response, "textarea")[0].text == "And address 38?"


def test_refused_question_starts_no_conversation(six_sheet_response, list_rows):
    assert list_rows(Conversation) == []


def test_sheets_picked_on_the_phone_stay_picked(
    ask_question, project, create_sheet, tech_office_client, page_url
):
    create_sheet()
    sheet = create_sheet()
    ask_question(project=project, sheets=[sheet])

    checked_inputs = select_elements(tech_office_client.get(page_url), "input[checked]")

    assert [element["value"] for element in checked_inputs] == ["advanced", str(sheet.id)]


def test_sheet_choices_of_an_unassigned_project_are_refused(tech_office_client, create_project):
    url = f"/office/assistant/sheet-choices?project_id={create_project().id}"

    assert tech_office_client.get(url).status_code == 403


def test_stream_ends_an_answer_whose_process_died(create_answer, tech_office_client, page_url):
    answer = create_answer(lease_seconds=-1)

    response = tech_office_client.get(f"{page_url}/messages/{answer.id}/stream")

    update = json.loads(response.text.splitlines()[0].removeprefix("data: "))
    assert update["status"] == "failed"
    assert "Try again" in update["html"]


@pytest.mark.parametrize("path", ["", "/messages/{answer_id}/stream"])
def test_admin_cannot_read_a_conversation_of_a_tech(
    create_answer, admin_office_client, page_url, path
):
    response = admin_office_client.get(page_url + path.format(answer_id=create_answer().id))

    assert response.status_code == 403


def test_stop_ends_the_answer(create_answer, tech_office_client, page_url, fetch_messages):
    answer = create_answer(lease_seconds=600)

    tech_office_client.post(f"{page_url}/messages/{answer.id}/stop")

    assert fetch_messages()[-1]["status"] == "stopped"


def test_retry_shows_the_new_answer(chat_server, create_answer, tech_office_client, page_url):
    answer = create_answer(status=MessageStatus.FAILED)
    chat_server.queue_answer("1, 3 and 6.")

    assert "1, 3 and 6." in tech_office_client.post(f"{page_url}/messages/{answer.id}/retry").text


def test_rename_changes_the_heading(tech_office_client, page_url):
    response = tech_office_client.post(f"{page_url}/title", data={"title": "Module 37"})

    assert select_elements(response, "h1")[0].text == "Module 37"


def test_delete_removes_the_conversation(tech_office_client, page_url, list_rows):
    tech_office_client.post(f"{page_url}/delete")

    assert list_rows(Conversation) == []


@pytest.mark.parametrize("integrations", [Integrations()])
def test_page_says_that_no_model_is_configured(tech_office_client):
    assert "The assistant isn’t set up yet" in tech_office_client.get("/office/assistant").text

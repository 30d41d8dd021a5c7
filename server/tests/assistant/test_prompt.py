import base64
import json
from io import BytesIO

import pytest
from PIL import Image

from redloop.assistant.budget import (
    INSTRUCTION_TOKENS,
    PROMPT_FRACTION,
    estimate_image_tokens,
    estimate_tokens,
)
from redloop.models.assistant import MemoryKind
from tests.fixtures.assistant import build_question
from tests.plan_files import PageText, build_pdf
from tests.samples import SAMPLES_DIRECTORY


def list_parts(request_body):
    return [
        part
        for message in request_body["messages"]
        for part in (
            [{"text": message["content"]}]
            if isinstance(message["content"], str)
            else message["content"]
        )
    ]


def join_text(request_body):
    return "\n".join(part["text"] for part in list_parts(request_body) if "text" in part)


def list_image_sizes(request_body):
    urls = [part["image_url"]["url"] for part in list_parts(request_body) if "image_url" in part]
    contents = [base64.b64decode(url.removeprefix("data:image/png;base64,")) for url in urls]
    return [Image.open(BytesIO(content)).size for content in contents]


def estimate_request_tokens(request_body):
    image_tokens = sum(estimate_image_tokens(*size) for size in list_image_sizes(request_body))
    return image_tokens + estimate_tokens(
        join_text(request_body) + json.dumps(request_body["tools"])
    )


def test_model_receives_the_company_memory(chat_server, ask_question, create_memory):
    create_memory("Label every cover plate.")
    create_memory("Boise wants a breaker lock.", MemoryKind.AHJ_NOTE)

    ask_question()

    instructions = chat_server.request_bodies[0]["messages"][0]["content"]
    assert "Company standard: Label every cover plate." in instructions
    assert "AHJ note: Boise wants a breaker lock." in instructions


def test_model_receives_no_memory_of_another_company(
    chat_server, ask_question, create_memory, other_company_lead
):
    create_memory("Wire every SLC as Class A.", author=other_company_lead)

    ask_question()

    assert "Class A" not in json.dumps(chat_server.request_bodies[0])


def test_oversized_memory_keeps_the_entry_that_matches_the_question(
    chat_server, settings, ask_question, create_memory
):
    settings.language_model_context_tokens = 4096
    create_memory("Nampa requires a key box. " * 20, MemoryKind.AHJ_NOTE)
    for _ in range(20):
        create_memory("Pull red cable everywhere. " * 20)

    ask_question("What does Nampa require?")

    assert "Nampa requires a key box." in join_text(chat_server.request_bodies[0])
    assert estimate_request_tokens(chat_server.request_bodies[0]) <= 4096 * PROMPT_FRACTION


def test_model_receives_the_earlier_exchange(chat_server, ask_question, create_answer):
    create_answer(text="1, 3 and 6.")

    ask_question("And 38?")

    assert chat_server.request_bodies[0]["messages"][1:] == [
        {"role": "user", "content": "Which switches?"},
        {"role": "assistant", "content": "1, 3 and 6."},
        {"role": "user", "content": "And 38?"},
    ]


@pytest.mark.parametrize("answer_text", ["", "word " * 19_000], ids=["empty", "over_budget"])
def test_unusable_exchange_is_omitted(chat_server, ask_question, create_answer, answer_text):
    create_answer(text=answer_text)

    ask_question("And 38?")

    assert chat_server.request_bodies[0]["messages"][1:] == [{"role": "user", "content": "And 38?"}]


def test_instructions_and_tools_fit_their_reserve(chat_server, ask_question, project):
    ask_question("?", project=project)

    assert estimate_request_tokens(chat_server.request_bodies[0]) <= INSTRUCTION_TOKENS


def test_sheets_that_exceed_the_context_are_refused(
    settings, tech_client, messages_url, project, create_sheet
):
    settings.language_model_context_tokens = 4096
    question = build_question(project=project, sheets=[create_sheet()])

    response = tech_client.post(messages_url, json=question)

    assert response.json()["code"] == "limit_exceeded"


def test_model_receives_overview_crop_and_text_of_a_sheet(
    chat_server, ask_question, project, create_sheet
):
    sheet = create_sheet("FA-102", pdf_bytes=build_pdf([[PageText("L2D014", 50, 50)]]))

    ask_question(project=project, sheets=[sheet])

    request_body = chat_server.request_bodies[0]
    assert list_image_sizes(request_body) == [(768, 512), (600, 400)]
    assert "Sheet FA-102" in join_text(request_body)
    assert "L2D014" in join_text(request_body)


def test_standard_mode_sends_no_sheet(
    chat_server, tech_client, messages_url, project, create_sheet
):
    question = build_question(project=project, sheets=[create_sheet()]) | {"mode": "standard"}

    tech_client.post(messages_url, json=question)

    assert list_image_sizes(chat_server.request_bodies[0]) == []


def test_five_full_size_sheets_fit_the_default_context_with_a_crop_each(
    chat_server, settings, ask_question, project, create_sheet, update_row
):
    full_size_sheet = create_sheet(pdf_bytes=(SAMPLES_DIRECTORY / "plan-set.pdf").read_bytes())
    sheets = [create_sheet() for _ in range(5)]
    for sheet in sheets:
        update_row(sheet, revision_id=full_size_sheet.revision_id)

    ask_question(project=project, sheets=sheets)

    token_limit = settings.language_model_context_tokens * PROMPT_FRACTION
    assert len(list_image_sizes(chat_server.request_bodies[0])) >= 10
    assert estimate_request_tokens(chat_server.request_bodies[0]) <= token_limit


def test_only_crop_shows_the_device_that_the_question_names(
    chat_server, settings, ask_question, project, create_sheet, create_marker
):
    settings.language_model_context_tokens = 6400
    sheet = create_sheet(pdf_bytes=build_pdf([[]], page_size=(1200, 600)))
    create_marker(sheet_id=sheet.id, x=0.1, y=0.5)
    create_marker(sheet_id=sheet.id, x=0.9, y=0.5, label="L2M037")

    ask_question("What is beside l2m037?", project=project, sheets=[sheet])

    text = join_text(chat_server.request_bodies[0])
    assert "Only 1 of its 2 areas fit" in text
    assert "48% to 100% from the left" in text

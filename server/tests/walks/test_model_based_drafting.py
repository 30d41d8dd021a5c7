import asyncio
import json
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from redloop.integrations.protocols import ContentDelta, Integrations
from redloop.walks.drafting.model_based import draft_with_model
from redloop.walks.drafting.timeline import TimelineEntry
from tests.samples import SAMPLES_DIRECTORY


@pytest.fixture
def integrations(transcriber, language_model):
    return Integrations(transcriber=transcriber, language_model=language_model)


@pytest.fixture
def photo_ids(walk, transcription_server):
    """Finishes `walk` with the sample narration and a photo during each of its three lines."""
    lines = (SAMPLES_DIRECTORY / "narration.txt").read_text().splitlines()
    transcription_server.set_segments(*zip([0, 9.6, 19.3], [9.3, 19, 26], lines, strict=True))
    photo_ids = [walk.capture_media("photo", offset_seconds) for offset_seconds in (4, 14, 22)]
    walk.finish_capture(walk.capture_media("audio"), *photo_ids)
    return photo_ids


def build_answer(headings_by_entry, **values):
    sections = [
        {"first_entry": entry, "heading": heading, "text": f"Notes on {heading}."}
        for entry, heading in headings_by_entry.items()
    ]
    defaults = {"title": "Rough-in", "summary": "", "attention_items": [], "captions": []}
    return json.dumps(defaults | {"sections": sections} | values)


def group_photo_ids_by_heading(walk):
    return {
        section["heading"]: [photo["mediaId"] for photo in section["photos"]]
        for section in walk.get_sections()
    }


class RecordingLanguageModel:
    def __init__(self):
        self.requests = []

    async def stream_chat(self, request):
        self.requests.append(request)
        yield ContentDelta(build_answer({1: "Corridor"}))


def draft_hour_long_walk(model, context_tokens):
    time = datetime(2027, 1, 8, tzinfo=UTC)
    timeline = [
        TimelineEntry(time, time, f"The box for detector {index} is set and its wire is pulled.")
        for index in range(1000)
    ]
    for entry in timeline[::5]:
        entry.photo_ids.append(uuid4())
    return asyncio.run(draft_with_model(model, context_tokens, timeline))


def test_sample_narration_becomes_a_report_with_photos_under_their_headings(
    walk, photo_ids, chat_server, run_queued_jobs
):
    chat_server.queue_answer(build_answer({1: "North corridor", 2: "Mech. 206", 3: "Stair 2"}))

    run_queued_jobs()

    assert "supply duct blocks" in chat_server.request_bodies[0]["messages"][-1]["content"]
    assert group_photo_ids_by_heading(walk) == {
        "North corridor": [photo_ids[0]],
        "Mech. 206": [photo_ids[1]],
        "Stair 2": [photo_ids[2]],
    }


def test_each_photo_appears_once_when_the_model_skips_and_reorders_entries(
    walk, photo_ids, chat_server, run_queued_jobs
):
    chat_server.queue_answer(build_answer({3: "Stair 2", 2: "Mech. 206"}))

    run_queued_jobs()

    assert group_photo_ids_by_heading(walk) == {
        "Mech. 206": photo_ids[:2],
        "Stair 2": photo_ids[2:],
    }


def test_only_captions_of_existing_photos_are_used(walk, photo_ids, chat_server, run_queued_jobs):
    captions = [{"photo": 2, "caption": "Duct"}, {"photo": 9, "caption": "Unknown"}]
    chat_server.queue_answer(build_answer({1: "Level 2"}, captions=captions))

    run_queued_jobs()

    assert [photo["caption"] for photo in walk.get_sections()[0]["photos"]] == ["", "Duct", ""]


@pytest.mark.parametrize(
    "answer",
    ["Here is your report.", build_answer({}), build_answer({1: "Corridor", 40: "Roof"})],
    ids=["not JSON", "no sections", "unknown entry"],
)
def test_invalid_output_fails_the_report(walk, photo_ids, chat_server, run_queued_jobs, answer):
    chat_server.queue_answer(answer)

    run_queued_jobs()

    assert walk.get_record()["status"] == "failed"


def test_failed_report_can_be_retried(walk, photo_ids, chat_server, run_queued_jobs):
    run_queued_jobs()
    chat_server.queue_answer(build_answer({1: "Level 2"}))

    walk.request_draft()
    run_queued_jobs()

    record = walk.get_record()
    assert (record["status"], record["draftFailureCount"]) == ("ready", 1)


def test_manual_report_is_refused_before_the_third_failure(walk, photo_ids, run_queued_jobs):
    run_queued_jobs()

    response = walk.save_report(base_version=0)

    assert response.json()["code"] == "status_conflict"


def test_late_draft_does_not_overwrite_a_manual_report(
    walk, photo_ids, chat_server, run_queued_jobs
):
    for _ in range(3):
        run_queued_jobs()
        walk.request_draft()
    walk.save_report(base_version=0, title="Written by Sam").raise_for_status()
    chat_server.queue_answer(build_answer({1: "Level 2"}))

    run_queued_jobs()

    record = walk.get_record()
    assert (record["status"], record["report"]["title"]) == ("ready", "Written by Sam")


def test_walk_without_speech_is_drafted_without_the_model(ready_walk, chat_server):
    assert ready_walk.get_record()["status"] == "ready"
    assert chat_server.request_bodies == []


@pytest.mark.parametrize("context_tokens", [4096, 32_768])
def test_hour_long_walk_is_sent_whole_in_requests_that_fit_the_context(context_tokens):
    model = RecordingLanguageModel()

    draft_hour_long_walk(model, context_tokens)

    prompts = [
        "".join(message["content"] for message in request.messages) for request in model.requests
    ]
    assert max(map(len, prompts)) / 3 < context_tokens / 2
    assert "".join(prompts).count("its wire is pulled") == 1000


def test_area_that_spans_requests_stays_one_section():
    document = draft_hour_long_walk(RecordingLanguageModel(), 32_768)

    assert [(section.heading, len(section.photos)) for section in document.sections] == [
        ("Corridor", 200)
    ]

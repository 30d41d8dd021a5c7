from datetime import timedelta
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from redloop.markdown import render_markdown
from redloop.models.media import MediaKind
from redloop.models.walks import WalkMedia
from redloop.walks.drafting.rule_based import draft_with_rules
from redloop.walks.drafting.timeline import build_timeline
from tests.fixtures.walks import STARTED_AT


def build_photo(offset_seconds, location_tag=""):
    return WalkMedia(
        id=uuid4(),
        kind=MediaKind.PHOTO,
        taken_at=STARTED_AT + timedelta(seconds=offset_seconds),
        location_tag=location_tag,
        transcript_segments=[],
    )


def build_narration(*phrases):
    segments = [
        {"start_seconds": start, "end_seconds": end, "text": text} for start, end, text in phrases
    ]
    return WalkMedia(kind=MediaKind.AUDIO, taken_at=STARTED_AT, transcript_segments=segments)


def draft_sections(*walk_media):
    return draft_with_rules(build_timeline(walk_media)).sections


def list_photo_ids(sections):
    return [[photo.media_id for photo in section.photos] for section in sections]


def test_location_tags_divide_continuous_speech():
    narration = build_narration((0, 5, "Boxes are set."), (5, 9, "The duct is in the way."))

    sections = draft_sections(narration, build_photo(2, "Corridor"), build_photo(7, "Mech. 206"))

    assert [(section.heading, section.text) for section in sections] == [
        ("Corridor", "Boxes are set."),
        ("Mech. 206", "The duct is in the way."),
    ]


def test_pause_starts_a_section_named_by_its_opening_words():
    narration = build_narration((0, 5, "North corridor. Boxes are set."), (20, 25, "Stair two."))

    sections = draft_sections(narration)

    assert [section.heading for section in sections] == ["North corridor", "Stair two"]


def test_pause_under_one_location_tag_starts_a_paragraph():
    narration = build_narration((0, 5, "Boxes are set."), (20, 25, "Wire is pulled."))

    [section] = draft_sections(narration, build_photo(1, "Corridor"), build_photo(21, "corridor"))

    assert section.text == "Boxes are set.\n\nWire is pulled."


def test_photo_taken_in_a_pause_joins_the_nearest_speech():
    first_photo, second_photo = build_photo(8), build_photo(27)
    narration = build_narration((0, 5, "Corridor."), (30, 35, "Stair two."))

    sections = draft_sections(narration, first_photo, second_photo)

    assert list_photo_ids(sections) == [[first_photo.id], [second_photo.id]]


def test_section_carries_the_time_range_of_its_narration():
    [section] = draft_sections(build_narration((3, 5, "Corridor."), (6, 45, "Boxes are set.")))

    assert section.narration.started_at == STARTED_AT + timedelta(seconds=3)
    assert section.narration.ended_at == STARTED_AT + timedelta(seconds=45)


@pytest.mark.parametrize("speech", ["206. Done", "# 14 wire", "- 10 degrees", "2*4*8", "[a](b)"])
def test_speech_is_not_interpreted_as_markdown(speech):
    [section] = draft_sections(build_narration((0, 5, speech)))

    assert render_markdown(section.text).strip() == f"<p>{speech}</p>"


def test_hour_of_speech_without_a_pause_is_kept_whole():
    phrases = [(second, second + 4, f"Detector {second} is set.") for second in range(0, 3600, 4)]

    sections = draft_sections(build_narration(*phrases))

    assert " ".join(section.text for section in sections) == " ".join(text for *_, text in phrases)


@given(
    st.lists(st.tuples(st.integers(0, 300), st.sampled_from(["", "Lobby", "Stair 2"]))),
    st.lists(st.integers(0, 300)),
)
def test_every_photo_appears_exactly_once(photo_values, phrase_starts):
    photos = [build_photo(*values) for values in photo_values]
    narration = build_narration(*[(start, start + 5, "Set.") for start in phrase_starts])

    sections = draft_sections(narration, *photos)

    actual_ids = [photo.media_id for section in sections for photo in section.photos]
    assert sorted(actual_ids) == sorted(photo.id for photo in photos)


def test_report_without_a_transcriber_says_so(walk, run_queued_jobs):
    walk.finish_capture(walk.capture_media("audio"))

    run_queued_jobs()

    assert "not transcribed" in walk.get_record()["report"]["summary"]


def test_narration_without_a_transcriber_is_divided_among_the_sections(walk, run_queued_jobs):
    walk.capture_media("audio")
    walk.capture_media("photo", 4, locationTag="Corridor")
    walk.capture_media("photo", 16, locationTag="Stair 2")
    walk.finish_capture()

    run_queued_jobs()

    assert [section["narration"] for section in walk.get_sections()] == [
        {"startedAt": "2027-01-08T16:12:00Z", "endedAt": "2027-01-08T16:12:10Z"},
        {"startedAt": "2027-01-08T16:12:10Z", "endedAt": "2027-01-08T16:12:26Z"},
    ]

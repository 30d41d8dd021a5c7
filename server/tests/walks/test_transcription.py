import wave
from io import BytesIO

import av
import pytest
from pydantic import SecretStr

from redloop.integrations.factory import create_integrations
from redloop.integrations.protocols import IntegrationError, Integrations, TranscriptSegment
from redloop.media.audio import encode_wav
from tests.samples import SAMPLES_DIRECTORY


@pytest.fixture
def integrations(transcriber):
    return Integrations(transcriber=transcriber)


def transcode_narration_to_webm():
    output = BytesIO()
    with (
        av.open(SAMPLES_DIRECTORY / "narration.m4a") as source,
        av.open(output, "w", "webm") as webm,
    ):
        stream = webm.add_stream("libopus", rate=48_000)
        for frame in source.decode(audio=0):
            webm.mux(stream.encode(frame))
    return output.getvalue()


def test_narration_is_transcribed_during_the_walk(walk, run_queued_jobs, pull_changes):
    walk.capture_media("audio")

    run_queued_jobs()

    assert pull_changes().collections.walk_media[0].transcript == "Boxes are set."


@pytest.mark.parametrize("container", ["m4a", "webm"])
def test_audio_is_sent_as_16_khz_mono_wav(walk, run_queued_jobs, transcription_server, container):
    content = transcode_narration_to_webm() if container == "webm" else None
    walk.capture_media("audio", content=content)

    run_queued_jobs()

    with wave.open(BytesIO(transcription_server.request_forms[0]["file"])) as wav:
        assert (wav.getframerate(), wav.getnchannels()) == (16_000, 1)
        assert wav.getnframes() / 16_000 == pytest.approx(26, abs=0.2)


def test_drafting_waits_for_pending_transcriptions(walk, run_queued_jobs, transcription_server):
    walk.finish_capture(walk.capture_media("audio"), walk.capture_media("audio", 120))

    run_queued_jobs()

    assert [section["text"] for section in walk.get_sections()] == ["Boxes are set."] * 2
    assert len(transcription_server.request_forms) == 2


def test_silent_segment_is_not_sent_to_the_transcriber(walk, run_queued_jobs, transcription_server):
    walk.finish_capture(walk.capture_media("audio", content=encode_wav(bytes(64_000))))

    run_queued_jobs()

    assert transcription_server.request_forms == []
    assert walk.get_record()["status"] == "ready"


def test_unreadable_segment_does_not_fail_the_report(walk, run_queued_jobs, settings):
    walk.finish_capture(walk.capture_media("audio"))
    next(settings.media_directory.rglob("original")).write_bytes(b"damaged")

    run_queued_jobs()

    assert "could not be read" in walk.get_record()["report"]["summary"]


def test_failing_transcriber_fails_the_report(walk, run_queued_jobs, transcription_server):
    transcription_server.status = 503
    walk.finish_capture(walk.capture_media("audio"), walk.capture_media("audio", 120))

    run_queued_jobs()

    record = walk.get_record()
    assert (record["status"], record["draftFailureCount"]) == ("failed", 1)


def test_segment_that_failed_during_the_walk_is_transcribed_for_the_draft(
    walk, run_queued_jobs, transcription_server
):
    transcription_server.status = 503
    media_id = walk.capture_media("audio")
    run_queued_jobs()
    transcription_server.status = 200

    walk.finish_capture(media_id)
    run_queued_jobs()

    assert walk.get_sections()[0]["text"] == "Boxes are set."


def test_adapter_is_configured_by_the_settings(settings, transcription_server):
    values = {
        "transcription_url": transcription_server.url,
        "transcription_api_key": SecretStr("key"),
    }
    transcriber = create_integrations(settings.model_copy(update=values)).transcriber

    transcriber.transcribe_audio(b"wav")

    assert transcription_server.request_headers[0]["Authorization"] == "Bearer key"
    assert transcription_server.request_forms == [
        {"model": b"whisper-1", "response_format": b"verbose_json", "file": b"wav"}
    ]


def test_adapter_drops_noise_annotations(transcriber, transcription_server):
    transcription_server.set_segments((0, 2, "[BLANK_AUDIO]"), (2, 3.5, "Stair two."))

    assert transcriber.transcribe_audio(b"wav") == [TranscriptSegment(2, 3.5, "Stair two.")]


def test_adapter_rejects_a_response_without_segments(transcriber, transcription_server):
    transcription_server.response_body = {"error": "failed to read WAV file"}

    with pytest.raises(IntegrationError, match="verbose_json"):
        transcriber.transcribe_audio(b"wav")

"""Validates audio files and converts them for transcription."""

import wave
from array import array
from contextlib import suppress
from io import BytesIO
from pathlib import Path

import av
from av.container import InputContainer

from redloop.errors import ErrorCode, ServiceError
from redloop.limits import MAX_WALK_NARRATION_SECONDS

CONTENT_TYPES_BY_DEMUXER = {
    "mov": "audio/mp4",
    "matroska": "audio/webm",
    "ogg": "audio/ogg",
    "wav": "audio/wav",
    "aac": "audio/aac",
}
SAMPLE_RATE = 16_000
BYTES_PER_SAMPLE = 2
MAX_DECODED_BYTES = MAX_WALK_NARRATION_SECONDS * SAMPLE_RATE * BYTES_PER_SAMPLE
# About -44 dBFS, well under the peaks of quiet speech.
MAX_SILENT_AMPLITUDE = 200


def detect_audio_content_type(content: bytes) -> str:
    """Raise media_invalid unless `content` starts with a decodable audio frame."""
    try:
        with _open_container(content) as container:
            next(container.decode(audio=0))
            return CONTENT_TYPES_BY_DEMUXER[container.format.name.partition(",")[0]]
    except (av.FFmpegError, IndexError, StopIteration) as error:
        detail = "file is not readable M4A, AAC, WebM, Ogg or WAV audio"
        raise ServiceError(ErrorCode.MEDIA_INVALID, detail) from error


def decode_speech_samples(path: Path) -> bytes:
    """Return 16 kHz mono 16-bit PCM up to the first damaged frame; empty if none is readable."""
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    samples = bytearray()
    with (
        suppress(av.FFmpegError, FileNotFoundError),
        _open_container(path.read_bytes()) as container,
    ):
        for frame in container.decode(audio=0):
            for resampled in resampler.resample(frame):
                # A plane is padded beyond its samples.
                samples += bytes(resampled.planes[0])[: resampled.samples * BYTES_PER_SAMPLE]
            if len(samples) >= MAX_DECODED_BYTES:
                break
    return bytes(samples)


def is_silent(samples: bytes) -> bool:
    return all(abs(sample) <= MAX_SILENT_AMPLITUDE for sample in array("h", samples))


def encode_wav(samples: bytes) -> bytes:
    output = BytesIO()
    with wave.open(output, "wb") as wav:
        wav.setnchannels(1)
        wav.setsampwidth(BYTES_PER_SAMPLE)
        wav.setframerate(SAMPLE_RATE)
        wav.writeframes(samples)
    return output.getvalue()


def _open_container(content: bytes) -> InputContainer:
    # Without the allow-list FFmpeg accepts playlists, and opens the files and URLs in them.
    options = {"format_whitelist": ",".join(CONTENT_TYPES_BY_DEMUXER)}
    return av.open(BytesIO(content), "r", container_options=options)

"""Validates audio files."""

from io import BytesIO

import av
from av.container import InputContainer

from redloop.errors import ErrorCode, ServiceError

CONTENT_TYPES_BY_DEMUXER = {
    "mov": "audio/mp4",
    "matroska": "audio/webm",
    "ogg": "audio/ogg",
    "wav": "audio/wav",
    "aac": "audio/aac",
}


def detect_audio_content_type(content: bytes) -> str:
    """Raise media_invalid unless `content` starts with a decodable audio frame."""
    try:
        with _open_container(content) as container:
            next(container.decode(audio=0))
            return CONTENT_TYPES_BY_DEMUXER[container.format.name.partition(",")[0]]
    except (av.FFmpegError, IndexError, StopIteration) as error:
        detail = "file is not readable M4A, AAC, WebM, Ogg or WAV audio"
        raise ServiceError(ErrorCode.MEDIA_INVALID, detail) from error


def _open_container(content: bytes) -> InputContainer:
    # Without the allow-list FFmpeg accepts playlists, and opens the files and URLs in them.
    options = {"format_whitelist": ",".join(CONTENT_TYPES_BY_DEMUXER)}
    return av.open(BytesIO(content), "r", container_options=options)

"""Calls an OpenAI-compatible transcription endpoint, such as whisper.cpp or speaches."""

import re
from dataclasses import dataclass

import httpx
from pydantic import BaseModel, FiniteFloat, SecretStr, ValidationError

from redloop.integrations.protocols import IntegrationError, TranscriptSegment

# A server without a GPU handles one request at a time and answers only when it has finished.
TRANSCRIPTION_TIMEOUT = httpx.Timeout(600, connect=10)
# Whisper labels noise with text such as "[BLANK_AUDIO]" or "(drill whirring)".
NON_SPEECH_ANNOTATION = re.compile(r"\[[^\]]*\]|\([^)]*\)")


class ResponseSegment(BaseModel):
    start: FiniteFloat
    end: FiniteFloat
    text: str


class VerboseTranscription(BaseModel):
    segments: list[ResponseSegment]


@dataclass(frozen=True)
class OpenAiCompatibleTranscriber:
    # The full URL of the endpoint, because its path differs between servers.
    url: str
    model_name: str
    api_key: SecretStr | None = None

    def transcribe_audio(self, wav_bytes: bytes) -> list[TranscriptSegment]:
        headers = {}
        if self.api_key:
            headers["Authorization"] = f"Bearer {self.api_key.get_secret_value()}"
        try:
            response = httpx.post(
                self.url,
                headers=headers,
                data={"model": self.model_name, "response_format": "verbose_json"},
                files={"file": ("narration.wav", wav_bytes, "audio/wav")},
                timeout=TRANSCRIPTION_TIMEOUT,
            )
        except httpx.HTTPError as error:
            raise IntegrationError(
                f"transcription request raised {type(error).__name__}"
            ) from error
        if not response.is_success:
            raise IntegrationError(f"transcription server returned status={response.status_code}")
        try:
            transcription = VerboseTranscription.model_validate_json(response.content)
        except ValidationError as error:
            raise IntegrationError("transcription response is not verbose_json") from error
        return [
            TranscriptSegment(segment.start, segment.end, segment.text.strip())
            for segment in transcription.segments
            if not NON_SPEECH_ANNOTATION.fullmatch(segment.text.strip())
        ]

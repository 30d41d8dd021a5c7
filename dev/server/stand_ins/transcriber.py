import re
import wave
from io import BytesIO

from dev.server.seed.context import SAMPLES_DIRECTORY
from redloop.integrations.protocols import TranscriptSegment

SAMPLE_NOTICE = "This is a sample transcript, not what was said."


class ScriptedTranscriber:
    """Spreads the sentences of the sample narration over the duration of any audio."""

    def transcribe_audio(self, wav_bytes: bytes) -> list[TranscriptSegment]:
        script = (SAMPLES_DIRECTORY / "narration.txt").read_text().strip()
        sentences = [*re.split(r"(?<=\.)\s+", script), SAMPLE_NOTICE]
        with wave.open(BytesIO(wav_bytes)) as wav:
            sentence_seconds = wav.getnframes() / wav.getframerate() / len(sentences)
        return [
            TranscriptSegment(index * sentence_seconds, (index + 1) * sentence_seconds, sentence)
            for index, sentence in enumerate(sentences)
        ]

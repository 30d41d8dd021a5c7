"""The interfaces of the external services. Entries pass adapters or stand-ins that satisfy them."""

from collections.abc import AsyncGenerator, Sequence
from dataclasses import dataclass
from email.message import EmailMessage
from typing import Any, Protocol

# A message, tool definition or JSON schema in the OpenAI chat completions format.
ChatJson = dict[str, Any]


class IntegrationError(Exception):
    """A configured external service failed or gave an unusable response."""


class RecipientsRefusedError(IntegrationError):
    """The mail server refused every recipient."""


class DeliveryUnknownError(IntegrationError):
    """The mail server may have accepted the message, but that was not confirmed."""


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> list[str]:
        """Return the refused recipients. Raise IntegrationError if no recipient was accepted."""


@dataclass(frozen=True)
class TranscriptSegment:
    start_seconds: float
    end_seconds: float
    text: str


class Transcriber(Protocol):
    def transcribe_audio(self, wav_bytes: bytes) -> list[TranscriptSegment]:
        """Transcribe 16 kHz mono WAV."""


@dataclass(frozen=True)
class ReasoningDelta:
    text: str


@dataclass(frozen=True)
class ContentDelta:
    text: str


@dataclass(frozen=True)
class FunctionCall:
    id: str
    name: str
    arguments_json: str


ChatEvent = ReasoningDelta | ContentDelta | FunctionCall


@dataclass(frozen=True)
class ChatRequest:
    """Model servers do not support `tools` together with `response_schema`."""

    messages: Sequence[ChatJson]
    tools: Sequence[ChatJson] = ()
    response_schema: ChatJson | None = None


class LanguageModel(Protocol):
    def stream_chat(self, request: ChatRequest) -> AsyncGenerator[ChatEvent]:
        """Yield one completion. Raise IntegrationError if it fails or is truncated."""


@dataclass(frozen=True)
class SearchResult:
    title: str
    url: str
    snippet: str


class WebSearch(Protocol):
    async def search_web(self, query: str) -> list[SearchResult]: ...


class PageReader(Protocol):
    async def read_page(self, url: str) -> str:
        """Return the text of the HTML page or PDF at a public `url`."""


@dataclass(frozen=True)
class Integrations:
    """A field is None when the operator has not configured that service."""

    mailer: Mailer | None = None
    transcriber: Transcriber | None = None
    language_model: LanguageModel | None = None
    web_search: WebSearch | None = None
    page_reader: PageReader | None = None

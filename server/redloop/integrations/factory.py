from redloop.integrations.language_model import OpenAiCompatibleModel
from redloop.integrations.page_reader import PublicPageReader
from redloop.integrations.protocols import Integrations
from redloop.integrations.smtp import SmtpMailer
from redloop.integrations.transcription import OpenAiCompatibleTranscriber
from redloop.integrations.web_search import SearxngSearch
from redloop.settings import Settings


def create_integrations(settings: Settings) -> Integrations:
    """Create the adapter of each service whose address is set."""
    return Integrations(
        mailer=SmtpMailer(settings) if settings.smtp_host else None,
        transcriber=create_transcriber(settings),
        language_model=create_language_model(settings),
        web_search=SearxngSearch(settings.search_url) if settings.search_url else None,
        page_reader=PublicPageReader() if settings.search_url else None,
    )


def create_transcriber(settings: Settings) -> OpenAiCompatibleTranscriber | None:
    if settings.transcription_url is None:
        return None
    return OpenAiCompatibleTranscriber(
        settings.transcription_url,
        settings.transcription_model_name,
        settings.transcription_api_key,
    )


def create_language_model(settings: Settings) -> OpenAiCompatibleModel | None:
    if settings.language_model_url is None:
        return None
    return OpenAiCompatibleModel(
        settings.language_model_url, settings.language_model_name, settings.language_model_api_key
    )

from dev.server.stand_ins.file_mailer import FileMailer
from dev.server.stand_ins.language_model import ScriptedLanguageModel
from dev.server.stand_ins.transcriber import ScriptedTranscriber
from dev.server.stand_ins.web import ScriptedPageReader, ScriptedWebSearch
from dev.server.switches import Switches
from redloop.integrations.factory import create_integrations
from redloop.integrations.protocols import Integrations
from redloop.settings import Settings


def create_dev_integrations(settings: Settings, switches: Switches) -> Integrations:
    """Use the real adapter of each service whose address is set, and a stand-in for the rest."""
    configured = create_integrations(settings)
    return Integrations(
        mailer=configured.mailer or FileMailer(settings.media_directory.parent / "mail"),
        transcriber=configured.transcriber or ScriptedTranscriber(),
        language_model=configured.language_model or ScriptedLanguageModel(switches),
        web_search=configured.web_search or ScriptedWebSearch(),
        page_reader=configured.page_reader or ScriptedPageReader(),
    )

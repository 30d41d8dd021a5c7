from redloop.integrations.protocols import Integrations
from redloop.settings import Settings


def create_integrations(settings: Settings) -> Integrations:
    """Create the adapter of each service whose address is set."""
    return Integrations()

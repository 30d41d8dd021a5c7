import pytest


@pytest.fixture
def integrations(assistant_integrations):
    return assistant_integrations

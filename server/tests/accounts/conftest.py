import pytest

from redloop.accounts.password_links import issue_password_link
from redloop.integrations.protocols import Integrations


@pytest.fixture
def integrations(smtp_server):
    return Integrations(mailer=smtp_server.mailer)


@pytest.fixture
def issue_link(runtime, tech):
    def issue_link():
        with runtime.session_factory.begin() as session:
            return issue_password_link(session, runtime.settings, tech)

    return issue_link

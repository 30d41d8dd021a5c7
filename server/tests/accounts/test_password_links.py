import re
from datetime import UTC, datetime

import pytest

from redloop.accounts.password_links import ACCOUNT_RESET_LIMIT
from redloop.auth.passwords import ACCOUNT_SIGN_IN_LIMIT
from redloop.models.auth import PasswordLink

PASSWORD = "correct horse battery"
PASSWORD_FORM = {"password": PASSWORD, "repeated_password": PASSWORD}
INVITATION = {"name": "Alex Reed", "email": "Alex@Northline.example", "role": "tech"}


@pytest.fixture
def read_emailed_link(smtp_server, run_queued_jobs):
    def read_emailed_link():
        run_queued_jobs()
        [message] = smtp_server.messages
        return re.search(r"https://\S+", message.get_body("plain").get_content())[0]

    return read_emailed_link


def can_sign_in(client, email):
    response = client.post("/office/sign-in", data={"email": email, "password": PASSWORD})
    return response.url.path == "/office/projects"


def request_reset(client, email):
    return client.post("/auth/forgot-password", data={"email": email})


def test_invited_user_sets_password(admin_office_client, browser_client, read_emailed_link):
    admin_office_client.post("/office/people", data=INVITATION)

    browser_client.post(read_emailed_link(), data=PASSWORD_FORM)

    assert can_sign_in(browser_client, "alex@northline.example")


def test_failed_invitation_email_is_shown(admin_office_client, smtp_server, run_queued_jobs):
    smtp_server.rejects_messages = True
    admin_office_client.post("/office/people", data=INVITATION)

    run_queued_jobs()

    assert "Email failed" in admin_office_client.get("/office/people").text


def test_user_resets_forgotten_password(browser_client, tech, read_emailed_link):
    request_reset(browser_client, tech.email.upper())

    browser_client.post(read_emailed_link(), data=PASSWORD_FORM)

    assert can_sign_in(browser_client, tech.email)


def test_reset_response_does_not_reveal_accounts(browser_client, tech):
    pages = {
        request_reset(browser_client, email).text.replace(email, "")
        for email in [tech.email, "nobody@northline.example"]
    }

    assert len(pages) == 1


@pytest.mark.parametrize("email", ["sam@northline.example", "nobody@northline.example"])
def test_reset_requests_are_rate_limited(browser_client, tech, email):
    for _ in range(ACCOUNT_RESET_LIMIT.max_attempt_count):
        request_reset(browser_client, email)

    assert request_reset(browser_client, email).status_code == 429


def test_disabled_user_gets_no_email(browser_client, create_user, smtp_server, run_queued_jobs):
    request_reset(browser_client, create_user(is_disabled=True).email)

    run_queued_jobs()

    assert smtp_server.messages == []


def test_opening_link_does_not_use_it(browser_client, issue_link):
    url = issue_link()
    browser_client.get(url)

    assert browser_client.get(url).status_code == 200


def test_link_is_single_use(browser_client, issue_link):
    url = issue_link()
    browser_client.post(url, data=PASSWORD_FORM)

    assert browser_client.post(url, data=PASSWORD_FORM).status_code == 410


def test_new_password_revokes_other_links(browser_client, issue_link):
    older_url = issue_link()

    browser_client.post(issue_link(), data=PASSWORD_FORM)

    assert browser_client.get(older_url).status_code == 410


def test_changed_email_revokes_links(admin_office_client, browser_client, tech, issue_link):
    url = issue_link()

    admin_office_client.post(f"/office/people/{tech.id}", data=INVITATION)

    assert browser_client.get(url).status_code == 410


def test_expired_link_offers_new_one(browser_client, issue_link, list_rows, update_row):
    url = issue_link()
    update_row(list_rows(PasswordLink)[0], expires_at=datetime(2020, 1, 1, tzinfo=UTC))

    assert "Get a new link" in browser_client.get(url).text


def test_new_password_revokes_sessions(browser_client, tech_client, issue_link):
    browser_client.post(issue_link(), data=PASSWORD_FORM)

    assert tech_client.get("/me").status_code == 401


def test_new_password_clears_failed_attempts(browser_client, tech, issue_link):
    for _ in range(ACCOUNT_SIGN_IN_LIMIT.max_attempt_count):
        can_sign_in(browser_client, tech.email)

    browser_client.post(issue_link(), data=PASSWORD_FORM)

    assert can_sign_in(browser_client, tech.email)


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"password": "short"}, "Use at least 12 characters."),
        ({"repeated_password": "different"}, "The two passwords don’t match."),
    ],
)
def test_unacceptable_password_is_explained(browser_client, issue_link, values, expected_message):
    assert expected_message in browser_client.post(issue_link(), data=PASSWORD_FORM | values).text

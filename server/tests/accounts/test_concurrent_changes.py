"""Each test keeps a transaction open, so that the interleaving is deterministic."""

import time
from concurrent.futures import ThreadPoolExecutor, wait
from urllib.parse import urlencode
from uuid import uuid4

import pytest
from sqlalchemy import text

from redloop.access import create_office_actor
from redloop.accounts.password_links import lock_user
from redloop.accounts.schemas import AccountInput
from redloop.accounts.service import disable_user, update_user
from redloop.auth.passwords import hash_password
from redloop.auth.schemas import AuthorizationCodeGrant, AuthorizationRequest
from redloop.auth.service import exchange_authorization_code, hash_secret, issue_authorization_code
from redloop.models.accounts import User
from redloop.models.auth import UserSession
from redloop.models.operations import AppliedOperation
from redloop.models.projects import Project
from redloop.versioning import begin_project_write

ACCOUNT = {"name": "Alex Reed", "email": "alex@northline.example", "role": "lead"}
PASSWORD_FORM = {"password": "correct horse battery", "repeated_password": "correct horse battery"}
AUTHORIZATION = AuthorizationRequest(
    redirect_uri="redloop://sign-in",
    state="state",
    code_challenge=hash_secret("verifier"),
    code_challenge_method="S256",
)
BLOCKED_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)
POLL_INTERVAL_SECONDS = 0.01
TIMEOUT_SECONDS = 60


@pytest.fixture
def run_until_blocked(runtime):
    """Calls a function in a thread, and returns its future once it waits for a lock or is done."""

    def count_blocked_transactions():
        with runtime.engine.connect() as connection:
            return connection.scalar(BLOCKED_COUNT_QUERY)

    def run_until_blocked(function, *arguments, **keyword_arguments):
        initial_count = count_blocked_transactions()
        deadline = time.monotonic() + TIMEOUT_SECONDS
        future = executor.submit(function, *arguments, **keyword_arguments)
        while not future.done() and count_blocked_transactions() == initial_count:
            assert time.monotonic() < deadline
            wait([future], POLL_INTERVAL_SECONDS)
        return future

    with ThreadPoolExecutor() as executor:
        yield run_until_blocked


@pytest.fixture
def code_grant(runtime, tech):
    with runtime.session_factory.begin() as session:
        code = issue_authorization_code(session, tech, AUTHORIZATION)
    return AuthorizationCodeGrant(
        code=code, code_verifier="verifier", redirect_uri=AUTHORIZATION.redirect_uri
    )


def lock_project(session, project):
    begin_project_write(session, project.id)


def insert_pm_reference(session, project):
    session.add(AppliedOperation(user_id=project.pm_user_id, operation_id=uuid4()))
    session.flush()


@pytest.mark.parametrize(
    ("run_first_step", "run_second_step"),
    [
        pytest.param(insert_pm_reference, lock_project, id="phone_write"),
        pytest.param(lock_project, insert_pm_reference, id="office_write"),
    ],
)
def test_role_and_email_change_during_a_project_write_of_that_pm(
    runtime, run_until_blocked, admin_office_client, project, pm, run_first_step, run_second_step
):
    url = f"/office/people/{pm.id}"

    with runtime.session_factory.begin() as session:
        run_first_step(session, project)
        future = run_until_blocked(admin_office_client.post, url, data=ACCOUNT)
        run_second_step(session, project)

    assert "Changes saved." in future.result().text


def test_one_of_two_links_used_at_once_succeeds(
    runtime, run_until_blocked, browser_client, tech, issue_link
):
    urls = [issue_link(), issue_link()]

    with runtime.session_factory.begin() as session:
        session.get(User, tech.id, with_for_update=True)
        futures = [run_until_blocked(browser_client.post, url, data=PASSWORD_FORM) for url in urls]

    assert sorted(future.result().status_code for future in futures) == [200, 410]


def test_link_used_while_the_account_is_being_disabled_is_refused(
    runtime, run_until_blocked, browser_client, admin, tech, issue_link
):
    url = issue_link()

    with runtime.session_factory.begin() as session:
        disable_user(session, create_office_actor(admin), tech.id)
        future = run_until_blocked(browser_client.post, url, data=PASSWORD_FORM)

    assert future.result().status_code == 410


def test_link_emailed_during_an_address_change_goes_to_the_new_address(
    runtime, run_until_blocked, run_queued_jobs, smtp_server, browser_client, admin, tech
):
    browser_client.post("/auth/forgot-password", data={"email": tech.email})

    with runtime.session_factory.begin() as session:
        update_user(session, create_office_actor(admin), tech.id, AccountInput(**ACCOUNT))
        future = run_until_blocked(run_queued_jobs)
    future.result()

    assert [message["To"] for message in smtp_server.messages] == [ACCOUNT["email"]]


def test_new_password_revokes_a_session_that_is_starting(
    runtime, run_until_blocked, browser_client, issue_link, code_grant, list_rows
):
    url = issue_link()

    with runtime.session_factory.begin() as session:
        exchange_authorization_code(session, runtime.settings, code_grant)
        future = run_until_blocked(browser_client.post, url, data=PASSWORD_FORM)
    future.result()

    assert list_rows(UserSession) == []


@pytest.mark.parametrize(
    "sign_in_url",
    ["/office/sign-in", f"/auth/authorize?{urlencode(dict(AUTHORIZATION))}"],
    ids=["office", "phone"],
)
def test_sign_in_with_a_password_that_is_being_replaced_is_refused(
    runtime, run_until_blocked, browser_client, tech, update_row, sign_in_url
):
    update_row(tech, password_hash=hash_password("previous password"))
    values = {"email": tech.email, "password": "previous password"}
    browser_client.follow_redirects = False

    with runtime.session_factory.begin() as session:
        lock_user(session, tech.id).password_hash = hash_password("replacement password")
        future = run_until_blocked(browser_client.post, sign_in_url, data=values)

    assert future.result().status_code == 401


def test_user_who_is_being_disabled_does_not_become_pm(
    runtime, run_until_blocked, admin_office_client, admin, pm, create_project, list_rows
):
    url = f"/office/projects/{create_project().id}/team"
    values = {"name": "Depot", "site_city": "Boise", "pm_user_id": pm.id}

    with runtime.session_factory.begin() as session:
        disable_user(session, create_office_actor(admin), pm.id)
        future = run_until_blocked(admin_office_client.post, url, data=values)

    assert (future.result().status_code, list_rows(Project)[0].pm_user_id) == (422, None)

import re

import pytest

from redloop.models.accounts import User
from tests.html_pages import select_texts

ACCOUNT = {"name": "Alex Reed", "email": "alex@northline.example", "role": "lead"}


def test_invitation_without_smtp_shows_link(admin_office_client, browser_client):
    response = admin_office_client.post("/office/people", data=ACCOUNT)

    url = re.search(r"https://[^<]+", response.text)[0]
    assert ACCOUNT["email"] in browser_client.get(url).text


def test_forgot_password_without_smtp_refers_to_admin(browser_client):
    assert "Ask your company’s admin" in browser_client.get("/auth/forgot-password").text


def test_invalid_address_keeps_typed_values(admin_office_client):
    response = admin_office_client.post("/office/people", data=ACCOUNT | {"email": "alex@"})

    assert "Enter an address like" in response.text
    assert 'value="Alex Reed"' in response.text
    assert 'value="lead" selected' in response.text


def test_address_in_use_is_refused_beside_its_field(admin_office_client, tech):
    values = ACCOUNT | {"email": tech.email.upper()}

    response = admin_office_client.post("/office/people", data=values)

    assert "isn’t available" in select_texts(response, "#email-help")[0]


def test_pm_cannot_invite(pm_office_client, list_rows):
    response = pm_office_client.post("/office/people", data=ACCOUNT)

    assert response.status_code == 403
    assert len(list_rows(User)) == 1


@pytest.mark.parametrize("action", ["", "/disable", "/enable", "/link", "/link-email"])
def test_pm_cannot_manage_accounts(pm_office_client, tech, action):
    response = pm_office_client.post(f"/office/people/{tech.id}{action}", data=ACCOUNT)

    assert response.status_code == 403


@pytest.mark.parametrize("action", ["", "/disable", "/enable", "/link", "/link-email"])
def test_admin_cannot_manage_another_company(admin_office_client, other_company_lead, action):
    url = f"/office/people/{other_company_lead.id}{action}"

    assert admin_office_client.post(url, data=ACCOUNT).status_code == 403


def test_role_change_applies_to_open_session(admin_office_client, tech, tech_client):
    admin_office_client.post(f"/office/people/{tech.id}", data=ACCOUNT)

    assert tech_client.get("/me").json()["role"] == "lead"


def test_sessions_stay_revoked_after_enabling(admin_office_client, tech, tech_client):
    admin_office_client.post(f"/office/people/{tech.id}/disable")

    admin_office_client.post(f"/office/people/{tech.id}/enable")

    assert tech_client.get("/me").status_code == 401


def test_disabled_pm_stops_being_project_manager(admin_office_client, pm, pull_changes):
    cursor = pull_changes().cursor

    admin_office_client.post(f"/office/people/{pm.id}/disable")

    assert pull_changes(cursor).project.pm_user_id is None


@pytest.mark.parametrize("action", ["", "/disable"])
def test_last_usable_admin_keeps_role_and_access(admin_office_client, admin, create_user, action):
    create_user(role="admin", password_hash=None)
    create_user(role="admin", password_hash="hash", is_disabled=True)

    response = admin_office_client.post(f"/office/people/{admin.id}{action}", data=ACCOUNT)

    assert "Your company needs an admin" in response.text


def test_admin_changes_own_role_when_another_remains(admin_office_client, admin, create_user):
    create_user(role="admin", password_hash="hash")

    response = admin_office_client.post(f"/office/people/{admin.id}", data=ACCOUNT)

    assert "Changes saved." in response.text


def test_notice_is_shown_once(admin_office_client, tech):
    admin_office_client.post(f"/office/people/{tech.id}", data=ACCOUNT)

    assert "Changes saved." not in admin_office_client.get("/office/people").text

import pytest

from redloop.models.projects import Project

DETAILS = {"name": "Harbor School", "site_city": "Nampa"}
CONTACT = {"name": "Pat Ames", "email": "pat+gc@builder.example", "role": "GC"}
TABS = ["progress", "rfis", "tasks", "walks", "logs", "team"]


@pytest.fixture
def team_url(project):
    return f"/office/projects/{project.id}/team"


def list_project_names(phone_client):
    return [summary["name"] for summary in phone_client.get("/projects").json()]


def test_new_project_reaches_team(admin_office_client, tech, tech_client):
    admin_office_client.post("/office/projects/new", data=DETAILS | {"team_user_ids": [tech.id]})

    assert list_project_names(tech_client) == ["Harbor School"]


def test_project_manager_joins_team(admin_office_client, pm, pm_client):
    admin_office_client.post("/office/projects/new", data=DETAILS | {"pm_user_id": pm.id})

    assert list_project_names(pm_client) == ["Harbor School"]


def test_only_eligible_pm_is_preselected(admin_office_client, admin, pm, update_row):
    update_row(pm, is_disabled=True)

    response = admin_office_client.get("/office/projects/new")

    assert f'<option value="{admin.id}" selected>' in response.text


def test_pm_keeps_access_to_created_project(pm_office_client):
    assert "Project created." in pm_office_client.post("/office/projects/new", data=DETAILS).text


def test_tech_cannot_create_project(tech_office_client, list_rows):
    tech_office_client.post("/office/projects/new", data=DETAILS)

    assert list_rows(Project) == []


def test_foreign_team_member_creates_no_project(pm_office_client, other_company_lead, list_rows):
    values = DETAILS | {"team_user_ids": [other_company_lead.id]}

    pm_office_client.post("/office/projects/new", data=values)

    assert list_rows(Project) == []


def test_tech_cannot_be_project_manager(pm_office_client, team_url, tech):
    response = pm_office_client.post(team_url, data=DETAILS | {"pm_user_id": tech.id})

    assert "Choose a project manager or an admin" in response.text


def test_refused_form_keeps_checked_team(admin_office_client, tech):
    response = admin_office_client.post("/office/projects/new", data={"team_user_ids": [tech.id]})

    assert f'value="{tech.id}" checked' in response.text


def test_removed_member_loses_project(pm_office_client, team_url, tech_client):
    pm_office_client.post(team_url, data=DETAILS)

    assert list_project_names(tech_client) == []


def test_tech_cannot_edit_project(tech_office_client, team_url):
    assert tech_office_client.post(team_url, data=DETAILS).status_code == 403


def test_new_contact_is_pulled(pm_office_client, team_url, pull_changes):
    cursor = pull_changes().cursor

    pm_office_client.post(f"{team_url}/contact", data=CONTACT)

    assert [dict(contact) for contact in pull_changes(cursor).project.contacts] == [CONTACT]


def test_edit_replaces_contact(pm_office_client, team_url, project, update_row, list_rows):
    update_row(project, contacts=[CONTACT | {"email": "old@builder.example"}])

    pm_office_client.post(f"{team_url}/contact?email=old@builder.example", data=CONTACT)

    assert list_rows(Project)[0].contacts == [CONTACT]


def test_duplicate_contact_is_refused(pm_office_client, team_url, project, update_row):
    update_row(project, contacts=[CONTACT | {"email": CONTACT["email"].upper()}])

    assert pm_office_client.post(f"{team_url}/contact", data=CONTACT).status_code == 409


def test_pm_removes_contact(pm_office_client, team_url, project, update_row, list_rows):
    update_row(project, contacts=[CONTACT])

    pm_office_client.post(f"{team_url}/contact/delete", params={"email": CONTACT["email"]})

    assert list_rows(Project)[0].contacts == []


@pytest.mark.parametrize("tab", TABS)
def test_admin_opens_unassigned_project(admin_office_client, project, tab):
    assert admin_office_client.get(f"/office/projects/{project.id}/{tab}").status_code == 200


@pytest.mark.parametrize("tab", TABS)
def test_pm_cannot_open_unassigned_project(pm_office_client, create_project, tab):
    assert pm_office_client.get(f"/office/projects/{create_project().id}/{tab}").status_code == 403


@pytest.mark.parametrize("tab", TABS)
def test_admin_cannot_open_another_company(admin_office_client, other_company_project, tab):
    response = admin_office_client.get(f"/office/projects/{other_company_project.id}/{tab}")

    assert "Not available to your company." in response.text

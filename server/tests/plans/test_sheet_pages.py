import re

from redloop.models.plans import PlanSheet, SheetKind

SHEET_VALUES = {"sheet_number": "FA-501", "title": "", "kind": "other"}


def test_sheets_are_listed_in_natural_order(create_sheet, tech_office_client, plans_url):
    for sheet_number in ["FA-10", "FA-2", "E-401", "3"]:
        create_sheet(sheet_number)

    response = tech_office_client.get(plans_url)

    assert re.findall("<h2>(.*?)</h2>", response.text) == ["3", "E-401", "FA-2", "FA-10"]


def test_sheet_title_is_escaped(create_sheet, pm_office_client, plans_url):
    sheet = create_sheet(title="<b>Level 1</b>")

    response = pm_office_client.get(f"{plans_url}/sheets/{sheet.id}")

    assert "&lt;b&gt;Level 1" in response.text
    assert "<b>" not in response.text


def test_edit_reaches_phones(create_sheet, pm_office_client, plans_url, pull_changes):
    sheet = create_sheet()
    cursor = pull_changes().cursor

    pm_office_client.post(f"{plans_url}/sheets/{sheet.id}", data=SHEET_VALUES)

    [record] = pull_changes(cursor).collections.sheets
    assert (record.sheet_number, record.title, record.kind) == ("FA-501", "", SheetKind.OTHER)


def test_edit_refuses_the_number_of_another_sheet(create_sheet, pm_office_client, plans_url):
    create_sheet("fa 501")
    sheet = create_sheet()

    response = pm_office_client.post(f"{plans_url}/sheets/{sheet.id}", data=SHEET_VALUES)

    assert "already has that number" in response.text


def test_tech_cannot_edit_a_sheet(create_sheet, tech_office_client, plans_url):
    sheet = create_sheet()

    response = tech_office_client.post(f"{plans_url}/sheets/{sheet.id}", data=SHEET_VALUES)

    assert response.status_code == 403


def test_unused_sheet_can_be_removed(create_sheet, pm_office_client, plans_url, pull_changes):
    sheet = create_sheet()

    pm_office_client.post(f"{plans_url}/sheets/{sheet.id}/delete")

    assert pull_changes().collections.sheets == []


def test_sheet_with_a_marker_is_not_removed(
    create_sheet, create_marker, pm_office_client, plans_url, list_rows
):
    sheet = create_sheet()
    create_marker(sheet_id=sheet.id)

    response = pm_office_client.post(f"{plans_url}/sheets/{sheet.id}/delete")

    assert (response.status_code, list_rows(PlanSheet)[0].is_deleted) == (409, False)


def test_other_company_cannot_read_a_thumbnail(
    create_sheet, create_office_client, other_company_lead
):
    url = f"/office/sheet-revisions/{create_sheet().revision_id}/thumbnail"

    response = create_office_client(other_company_lead).get(url)

    assert response.status_code == 403

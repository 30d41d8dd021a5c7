from uuid import uuid4

import pytest

from redloop.models.assistant import CompanyMemory

NOTE_FORM = {"id": str(uuid4()), "kind": "ahj_note", "text": "Boise wants a breaker lock."}


def test_added_note_is_listed_for_a_tech(pm_office_client, tech_office_client):
    pm_office_client.post("/office/standards", data=NOTE_FORM)

    assert "Boise wants a breaker lock." in tech_office_client.get("/office/standards").text


def test_blank_note_is_refused(pm_office_client, list_rows):
    response = pm_office_client.post("/office/standards", data=NOTE_FORM | {"text": " "})

    assert (response.status_code, list_rows(CompanyMemory)) == (422, [])


def test_edit_form_shows_the_stored_text(pm_office_client, create_memory):
    memory = create_memory("Label every cover plate.")

    assert "cover plate.</textarea>" in pm_office_client.get(f"/office/standards/{memory.id}").text


def test_edit_changes_kind_and_text(admin_office_client, create_memory, list_rows):
    memory = create_memory("Label every cover plate.")

    admin_office_client.post(f"/office/standards/{memory.id}", data=NOTE_FORM)

    [stored_memory] = list_rows(CompanyMemory)
    assert (stored_memory.kind, stored_memory.text) == ("ahj_note", "Boise wants a breaker lock.")


def test_delete_removes_the_standard(pm_office_client, create_memory, list_rows):
    memory = create_memory("Label every cover plate.")

    pm_office_client.post(f"/office/standards/{memory.id}/delete")

    assert list_rows(CompanyMemory) == []


@pytest.mark.parametrize("user_name", ["tech", "other_company_lead"])
@pytest.mark.parametrize("path", ["", "/delete"])
def test_only_supervisors_of_the_company_change_a_standard(
    request, create_office_client, create_memory, user_name, path
):
    memory = create_memory("Label every cover plate.")
    client = create_office_client(request.getfixturevalue(user_name))

    response = client.post(f"/office/standards/{memory.id}{path}", data=NOTE_FORM)

    assert response.status_code == 403

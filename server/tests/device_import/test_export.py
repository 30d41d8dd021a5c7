import io
from datetime import UTC, datetime

import pytest
from openpyxl import load_workbook

from redloop.models.markers import MarkerEvent, Phase


@pytest.fixture
def export_first_row(pm_office_client, devices_url):
    def export_first_row():
        content = pm_office_client.get(f"{devices_url}.xlsx").content
        headers, cells = load_workbook(io.BytesIO(content)).active[1:2]
        return {header.value: cell for header, cell in zip(headers, cells, strict=True)}

    return export_first_row


@pytest.fixture
def insert_event(insert_row, project):
    def insert_event(marker, user, from_phase, to_phase, **values):
        ids = {"project_id": project.id, "marker_id": marker.id, "user_id": user.id}
        at = datetime(2027, 1, 9, 1, 30, tzinfo=UTC)
        insert_row(MarkerEvent(**ids, from_phase=from_phase, to_phase=to_phase, at=at, **values))

    return insert_event


def test_export_names_who_reached_a_phase_in_company_time(
    create_marker, insert_event, tech, export_first_row
):
    insert_event(create_marker(phase=Phase.BOX_SET), tech, None, Phase.BOX_SET)

    row = export_first_row()

    assert (row["Phase"].value, row["Box set by"].value) == ("Box set", "Sam Kerr")
    assert row["Box set on"].value.isoformat() == "2027-01-08T18:30:00"


def test_export_credits_only_advances_that_still_apply(
    create_marker, insert_event, tech, lead, export_first_row
):
    marker = create_marker(phase=Phase.BOX_SET)
    insert_event(marker, tech, None, Phase.BOX_SET)
    insert_event(marker, lead, None, Phase.BOX_SET, is_superseded=True)
    insert_event(marker, tech, Phase.BOX_SET, Phase.WIRE_RUN)
    insert_event(marker, lead, Phase.WIRE_RUN, Phase.BOX_SET, note="Wrong cable")
    insert_event(marker, lead, Phase.BOX_SET, Phase.BOX_SET, note="Cable ordered")

    row = export_first_row()

    assert (row["Box set by"].value, row["Wire run by"].value) == ("Sam Kerr", None)


@pytest.mark.parametrize("text", ["=SUM(A1:A9)", "+1+1", "@A1", "#REF!", "007", "<r>a&b</r>"])
def test_text_is_exported_as_text(create_marker, export_first_row, text):
    create_marker(location=text)

    cell = export_first_row()["Location"]

    assert (cell.value, cell.data_type) == (text, "s")


def test_text_that_resembles_a_formula_has_a_quote_prefix(create_marker, export_first_row):
    create_marker(location="=SUM(A1:A9)")

    assert export_first_row()["Location"].quotePrefix


def test_control_characters_are_dropped(create_marker, export_first_row):
    create_marker(location="Lob\x07by\uffff")

    assert export_first_row()["Location"].value == "Lobby"


def test_exported_list_imports_unchanged(
    labeled_sheet, import_device_list, review_device_list, pm_office_client, devices_url
):
    import_device_list("Label,Type,Location\nSD-1,Smoke,=Lobby\nSD-2,Heat,\n")

    response = review_device_list(pm_office_client.get(f"{devices_url}.xlsx").content)

    assert "0 new, 0 changed, 2 unchanged" in response.text

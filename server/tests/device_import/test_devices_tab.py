import pytest

from redloop.models.markers import Marker, Phase
from redloop.office.paging import PAGE_SIZE
from tests.html_pages import select_elements, select_texts


def list_labels(response):
    return select_texts(response, "tbody th")


@pytest.fixture
def sheet(create_sheet):
    return create_sheet()


@pytest.fixture
def markers(create_marker, sheet):
    return [
        create_marker(label="N10-01", location="Lobby", sheet_id=sheet.id, x=0.1, y=0.1),
        create_marker(label="N2-01", phase=Phase.DONE),
        create_marker(label="N3-01", location="100% outside air", phase=Phase.BOX_SET),
    ]


def test_project_without_devices_shows_empty_state(pm_office_client, devices_url):
    assert "No devices yet" in pm_office_client.get(devices_url).text


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({"query": "", "phase": "", "sheet_id": ""}, ["N2-01", "N3-01", "N10-01"]),
        ({"query": "lobby SMOKE"}, ["N10-01"]),
        ({"query": "%\0"}, ["N3-01"]),
        ({"phase": "done"}, ["N2-01"]),
        ({"phase": "not_started"}, ["N10-01"]),
        ({"is_placed": "False"}, ["N2-01", "N3-01"]),
    ],
)
def test_list_is_filtered(markers, pm_office_client, devices_url, parameters, expected):
    assert list_labels(pm_office_client.get(devices_url, params=parameters)) == expected


def test_list_is_filtered_by_sheet(markers, sheet, pm_office_client, devices_url):
    response = pm_office_client.get(devices_url, params={"sheet_id": sheet.id})

    assert list_labels(response) == ["N10-01"]


def test_invalid_filter_is_refused(pm_office_client, devices_url):
    assert pm_office_client.get(devices_url, params={"phase": "painted"}).status_code == 422


def test_next_page_keeps_the_filter(import_device_list, pm_office_client, devices_url):
    import_device_list("Label\nZ1\n" + "\n".join(f"SD-{index}" for index in range(PAGE_SIZE + 1)))
    [link] = select_elements(pm_office_client.get(f"{devices_url}?query=SD"), "[rel=next]")

    response = pm_office_client.get(devices_url + link["href"])

    assert list_labels(response) == [f"SD-{PAGE_SIZE}"]


def test_placing_a_device_opens_the_next_unplaced(markers, sheet, pm_office_client, devices_url):
    position = {"sheet_id": sheet.id, "x": 0.4, "y": 0.6}

    response = pm_office_client.post(f"{devices_url}/{markers[1].id}/position", data=position)

    assert "N2-01 placed." in response.text
    assert response.url.path == f"{devices_url}/{markers[2].id}/position"


def test_moving_a_device_opens_its_page(markers, sheet, pm_office_client, devices_url):
    position = {"sheet_id": sheet.id, "x": 0.4, "y": 0.6}

    response = pm_office_client.post(f"{devices_url}/{markers[0].id}/position", data=position)

    assert response.url.path == f"{devices_url}/{markers[0].id}"


def test_position_outside_the_sheet_is_refused(markers, sheet, pm_office_client, devices_url):
    position = {"sheet_id": sheet.id, "x": 1.4, "y": 0.6}

    response = pm_office_client.post(f"{devices_url}/{markers[1].id}/position", data=position)

    assert response.status_code == 422


def test_tech_cannot_place_a_device(markers, sheet, tech_office_client, devices_url, list_rows):
    position = {"sheet_id": sheet.id, "x": 0.4, "y": 0.6}

    response = tech_office_client.post(f"{devices_url}/{markers[1].id}/position", data=position)

    assert (response.status_code, list_rows(Marker)[1].x) == (403, None)


def test_ambiguous_device_shows_where_its_label_is_printed(
    labeled_sheet, import_device_list, pm_office_client, devices_url, list_rows
):
    import_device_list("Label\nSD-2\n")

    response = pm_office_client.get(f"{devices_url}/{list_rows(Marker)[0].id}/position")

    rings = select_elements(response, ".candidate-ring")
    assert [ring["cx"] for ring in rings] == ["40.000%", "60.000%"]


@pytest.mark.parametrize("path", ["devices", "devices.xlsx", "devices/import"])
def test_other_company_devices_are_refused(admin_office_client, other_company_project, path):
    response = admin_office_client.get(f"/office/projects/{other_company_project.id}/{path}")

    assert response.status_code == 403

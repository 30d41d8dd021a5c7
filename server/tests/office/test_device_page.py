from datetime import UTC, datetime, timedelta
from io import BytesIO

import pytest
from PIL import Image

from redloop.models.markers import MarkerEvent
from redloop.plans.snapshots import SNAPSHOT_HEIGHT, SNAPSHOT_WIDTH
from tests.html_pages import select_elements, select_texts

EVENT_TIME = datetime(2020, 1, 9, 2, 30, tzinfo=UTC)


@pytest.fixture
def marker(create_marker):
    return create_marker(label="SD-1", phase="trimmed")


@pytest.fixture
def open_device(pm_office_client, devices_url, marker):
    return lambda: pm_office_client.get(f"{devices_url}/{marker.id}").raise_for_status()


@pytest.fixture
def insert_event(insert_row, marker, tech):
    def insert_event(**values):
        defaults = {"marker_id": marker.id, "user_id": tech.id, "at": EVENT_TIME}
        return insert_row(MarkerEvent(project_id=marker.project_id, **defaults | values))

    return insert_event


def test_label_in_the_list_opens_the_device(pm_office_client, devices_url, marker):
    [link] = select_elements(pm_office_client.get(devices_url), "tbody th a")

    assert "SD-1" in select_texts(pm_office_client.get(link["href"]), "h2")


def test_pin_on_the_plan_opens_the_device(pm_office_client, marker, create_sheet, update_row):
    update_row(marker, sheet_id=create_sheet().id, x=0.5, y=0.5)
    progress_page = pm_office_client.get(f"/office/projects/{marker.project_id}/progress")
    [link] = select_elements(progress_page, ".plan-overlay a")

    assert "SD-1" in select_texts(pm_office_client.get(link["href"]), "h2")


def test_current_phase_is_shown(open_device):
    assert select_texts(open_device(), ".figure") == ["Trimmed"]


def test_placed_device_has_a_plan_snapshot(
    open_device, pm_office_client, marker, create_sheet, update_row
):
    update_row(marker, sheet_id=create_sheet().id, x=0.5, y=0.5)
    [image] = select_elements(open_device(), ".plan img")

    response = pm_office_client.get(image["src"])

    assert Image.open(BytesIO(response.content)).size == (SNAPSHOT_WIDTH, SNAPSHOT_HEIGHT)


def test_unplaced_device_is_labeled(open_device):
    assert select_texts(open_device(), ".chip") == ["Not placed"]


def test_unplaced_device_has_no_snapshot(pm_office_client, marker):
    assert pm_office_client.get(f"/office/markers/{marker.id}/snapshot").status_code == 404


def test_device_without_events_shows_empty_state(open_device):
    assert "No updates yet" in open_device().text


@pytest.mark.parametrize(
    ("from_phase", "to_phase", "expected_title"),
    [
        (None, "box_set", "Box set"),
        ("box_set", None, "Stepped back to Not started"),
        ("done", "done", "Note"),
    ],
)
def test_event_title_names_the_change(
    open_device, insert_event, from_phase, to_phase, expected_title
):
    insert_event(from_phase=from_phase, to_phase=to_phase)

    assert select_texts(open_device(), ".timeline strong") == [expected_title]


def test_timeline_is_newest_first_by_arrival(open_device, insert_event):
    insert_event(note="First")
    insert_event(note="Second", at=EVENT_TIME - timedelta(days=1))

    assert select_texts(open_device(), ".multiline") == ["Second", "First"]


def test_event_has_its_author_and_company_time(open_device, insert_event):
    insert_event()

    assert select_texts(open_device(), ".timeline .subtle") == ["Sam Kerr · Jan 8, 2020, 7:30 PM"]


def test_superseded_event_is_labeled(open_device, insert_event):
    insert_event(to_phase="box_set", is_superseded=True)

    assert select_texts(open_device(), ".timeline .chip") == ["Superseded"]


def test_event_shows_its_photos(open_device, insert_event, create_photo):
    photo = create_photo()
    insert_event(photo_keys=[photo.id])

    [image] = select_elements(open_device(), ".timeline img")

    assert image["src"] == f"/office/media/{photo.id}/thumbnail"


def test_statement_count_does_not_grow_with_the_timeline(
    open_device, insert_event, create_photo, create_user, record_statements
):
    def count_statements(added_event_count):
        for _ in range(added_event_count):
            insert_event(user_id=create_user().id, photo_keys=[create_photo().id])
        with record_statements() as statements:
            open_device()
        return len(statements)

    assert count_statements(1) == count_statements(5)

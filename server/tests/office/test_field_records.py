from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest
from bs4 import BeautifulSoup

from redloop.models.daily_logs import DailyLog
from redloop.models.walks import SiteWalk
from redloop.office.paging import PAGE_SIZE
from tests.html_pages import select_texts

STARTED_AT = datetime(2020, 1, 9, 2, 30, tzinfo=UTC)


@pytest.fixture
def open_tab(pm_office_client, project):
    def open_tab(path):
        response = pm_office_client.get(f"/office/projects/{project.id}/{path}")
        return BeautifulSoup(response.raise_for_status().text, "html.parser").main

    return open_tab


@pytest.fixture
def insert_log(insert_row, project, tech):
    def insert_log(**values):
        defaults = {"date": STARTED_AT.date(), "weather": "Clear", "crew_count": 4, "notes": ""}
        return insert_row(DailyLog(project_id=project.id, author_id=tech.id, **defaults | values))

    return insert_log


@pytest.fixture
def open_walk(insert_row, project, tech):
    return insert_row(SiteWalk(project_id=project.id, author_id=tech.id, started_at=STARTED_AT))


@pytest.fixture
def reported_walk(open_walk, create_photo, update_row):
    photos = [{"mediaId": str(create_photo().id), "caption": "Strobe"}]
    section = {"id": str(uuid4()), "heading": "Lobby", "text": "All **set**", "photos": photos}
    report = {"title": "Level 2", "summary": "", "attentionItems": [], "sections": [section]}
    update_row(open_walk, status="ready", report=report)
    return open_walk


def test_progress_counts_markers_by_phase(open_tab, create_marker):
    for phase in [None, "wire_run", "done", "done"]:
        create_marker(phase=phase)
    create_marker(phase="done", is_deleted=True)

    figures = open_tab("progress").select(".phase-cards .figure")

    assert [figure.text for figure in figures] == ["1", "0", "1", "0", "2"]


def test_phase_count_opens_the_devices_in_that_phase(open_tab, pm_office_client, create_marker):
    create_marker(label="D1")
    create_marker(label="D2", phase="done")
    link = open_tab("progress").select(".phase-cards a")[-1]

    assert select_texts(pm_office_client.get(link["href"]), "tbody th") == ["D2"]


def test_plan_shows_pins_of_selected_sheet(open_tab, create_sheet, create_marker):
    first_sheet, second_sheet = create_sheet(), create_sheet()
    create_marker(sheet_id=first_sheet.id, x=0.1, y=0.1)
    create_marker(sheet_id=second_sheet.id, x=0.25, y=0.5, label="D2", phase="trimmed")

    [pin] = open_tab(f"progress?sheet_id={second_sheet.id}").select(".pin")

    assert (pin["x"], pin["y"], pin.text) == ("25.0%", "50.0%", "D2: Trimmed")


def test_plan_defaults_to_first_unfinished_sheet(open_tab, create_sheet, create_marker):
    create_marker(sheet_id=create_sheet("FA-101").id, phase="done")
    create_marker(sheet_id=create_sheet("FA-102").id, phase="trimmed")

    assert open_tab("progress").select_one(".plan-badge").text == "FA-102"


def test_progress_lists_field_activity(open_tab, reported_walk, create_rfi, create_rfi_response):
    create_rfi_response(create_rfi(subject="Duct"))

    titles = [title.text for title in open_tab("progress").select("section:last-child strong")]

    assert titles == ["Response on RFI 1", "RFI 1: Duct", "Walk report: Level 2"]


def test_times_are_in_company_time_zone(open_tab, open_walk):
    assert "Jan 8, 2020, 7:30\N{NO-BREAK SPACE}PM" in open_tab("walks").text


def test_walk_without_report_explains_why(open_tab, open_walk):
    assert "Sam Kerr hasn’t finished this walk." in open_tab(f"walks/{open_walk.id}").text


def test_walk_report_renders_markdown(open_tab, reported_walk):
    assert open_tab(f"walks/{reported_walk.id}").select_one(".prose strong").text == "set"


def test_admin_downloads_report_pdf(admin_office_client, reported_walk):
    response = admin_office_client.get(f"/office/walks/{reported_walk.id}/report.pdf")

    assert response.content.startswith(b"%PDF")


def test_pending_photo_has_placeholder(open_tab, insert_log):
    insert_log(photo_keys=[uuid4()])

    assert "Still on the phone" in open_tab("logs").text


def test_older_logs_are_on_next_page(open_tab, insert_log):
    for day_offset in range(PAGE_SIZE + 1):
        insert_log(date=date(2020, 1, 1) + timedelta(days=day_offset))

    assert [heading.text for heading in open_tab("logs?page=2").select("h2")] == ["Jan 1, 2020"]


@pytest.mark.parametrize(
    ("user_fixture", "expected"), [("admin", 200), ("other_company_lead", 403)]
)
def test_images_require_project_access(
    request, create_office_client, create_sheet, create_rfi, create_photo, user_fixture, expected
):
    client = create_office_client(request.getfixturevalue(user_fixture))
    sheet = create_sheet()
    paths = [sheet.image_url, create_rfi(sheet).snapshot_url, f"/media/{create_photo().id}/display"]

    assert {client.get(f"/office{path}").status_code for path in paths} == {expected}

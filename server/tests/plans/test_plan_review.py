from uuid import uuid4

from sqlalchemy import insert, select

from redloop.limits import MAX_PLAN_PAGE_COUNT
from redloop.models.jobs import Job, JobStatus
from redloop.models.markers import Phase
from redloop.models.plans import PlanImportPage, PlanSheet, SheetKind, SheetRevision
from redloop.plans.storage import get_source_directory
from tests.markers.events import build_event, post_events
from tests.plan_files import build_pdf, build_plan_set, build_title_block, list_plan_files

PLAN_SET = {"set.pdf": build_plan_set("FA-101", "FA-102")}


def test_upload_shows_its_progress(upload_plans):
    response = upload_plans(PLAN_SET)

    assert "0 of 2 pages" in response.text


def test_phones_get_no_sheet_before_the_review(render_plans, pull_changes):
    render_plans(PLAN_SET)

    assert pull_changes().collections.sheets == []


def test_plans_tab_links_to_an_unfinished_upload(render_plans, pm_office_client, plans_url):
    review = render_plans(PLAN_SET)

    response = pm_office_client.get(plans_url)

    assert review.url.path in response.text


def test_accepted_proposals_become_sheets(render_plans, submit_plan_review, pull_changes):
    pages = [build_title_block("FA-101", "LEVEL 1 PLAN"), build_title_block("FA-501", "RISER")]
    review = render_plans({"set.pdf": build_pdf(pages)})

    submit_plan_review(review)

    sheets = pull_changes().collections.sheets
    assert {(sheet.sheet_number, sheet.title, sheet.kind) for sheet in sheets} == {
        ("FA-101", "LEVEL 1 PLAN", SheetKind.FLOOR_PLAN),
        ("FA-501", "RISER", SheetKind.OTHER),
    }


def test_corrected_number_replaces_the_proposal(render_plans, submit_plan_review, list_rows):
    submit_plan_review(render_plans(PLAN_SET), {"pages.2.sheet_number": " E-401 "})

    assert {sheet.sheet_number for sheet in list_rows(PlanSheet)} == {"FA-101", "E-401"}


def test_page_that_is_left_out_is_deleted(render_plans, submit_plan_review, list_rows, settings):
    submit_plan_review(render_plans(PLAN_SET), {"pages.1.kind": ""})

    [revision] = list_rows(SheetRevision)
    source_directory = get_source_directory(settings, revision.source_id)
    assert {path.name for path in source_directory.iterdir()} == {"source.pdf", "1"}


def test_repeated_number_names_the_other_page(render_plans, submit_plan_review, list_rows):
    response = submit_plan_review(render_plans(PLAN_SET), {"pages.2.sheet_number": "fa101"})

    assert "Page 1 has this number too." in response.text
    assert list_rows(PlanSheet) == []


def test_missing_number_keeps_the_typed_values(render_plans, submit_plan_review):
    review = render_plans({"scans.pdf": build_pdf([[], []])})

    response = submit_plan_review(review, {"pages.1.sheet_number": "FA-7"})

    assert "Fill this in." in response.text
    assert 'value="FA-7"' in response.text


def test_second_submission_changes_nothing(render_plans, submit_plan_review, list_rows):
    review = render_plans(PLAN_SET)
    submit_plan_review(review)

    response = submit_plan_review(review, {"pages.1.sheet_number": "FA-9"})

    assert "already saved" in response.text
    assert len(list_rows(PlanSheet)) == 2


def test_largest_set_is_saved_with_one_form(
    render_plans, submit_plan_review, list_rows, runtime, pm_office_client
):
    import_url = render_plans({"set.pdf": build_plan_set("FA-101")}).url
    with runtime.engine.begin() as connection:
        first_page = connection.execute(select(PlanImportPage)).mappings().one()
        other_pages = [
            {**first_page, "id": uuid4(), "page_number": number, "sheet_number": f"E-{number}"}
            for number in range(2, MAX_PLAN_PAGE_COUNT + 1)
        ]
        connection.execute(insert(PlanImportPage), other_pages)

    submit_plan_review(pm_office_client.get(import_url))

    assert len(list_rows(PlanSheet)) == MAX_PLAN_PAGE_COUNT


def test_review_warns_when_a_revision_changes_the_page_size(create_sheet, render_plans):
    create_sheet("FA-101", pdf_bytes=build_pdf([[]], page_size=(200, 200)))

    review = render_plans(PLAN_SET)

    assert "Size changed" in review.text


def test_known_number_becomes_a_revision(create_sheet, render_plans, submit_plan_review, list_rows):
    original = create_sheet("FA-101")

    submit_plan_review(render_plans({"rev-b.pdf": build_plan_set("FA101")}))

    [sheet] = list_rows(PlanSheet)
    assert sheet.id == original.id
    assert sheet.revision_id != original.revision_id


def test_revision_keeps_markers_and_timelines(
    create_sheet,
    create_marker,
    tech_client,
    project,
    render_plans,
    submit_plan_review,
    pull_changes,
):
    marker = create_marker(sheet_id=create_sheet("FA-101").id, x=0.25, y=0.5)
    post_events(tech_client, project, build_event(marker, Phase.BOX_SET))
    expected = pull_changes().collections

    submit_plan_review(render_plans(PLAN_SET))

    actual = pull_changes().collections
    assert (actual.markers, actual.marker_events) == (expected.markers, expected.marker_events)


def test_discard_deletes_the_files(render_plans, pm_office_client, run_queued_jobs, settings):
    review = render_plans(PLAN_SET)

    pm_office_client.post(f"{review.url}/discard")
    run_queued_jobs()

    assert list_plan_files(settings) == []


def test_discard_with_retry_opens_upload_form(upload_plans, pm_office_client, project):
    progress = upload_plans(PLAN_SET)

    response = pm_office_client.post(f"{progress.url}/discard", data={"retry": ""})

    assert response.url.path == f"/office/projects/{project.id}/plans/import"


def test_cancel_deletes_the_files(upload_plans, pm_office_client, run_queued_jobs, settings):
    progress = upload_plans(PLAN_SET)

    pm_office_client.post(f"{progress.url}/discard")
    run_queued_jobs()

    assert list_plan_files(settings) == []


def test_new_attempt_skips_rendered_pages(render_plans, list_rows, update_row, run_queued_jobs):
    render_plans(PLAN_SET)
    update_row(list_rows(Job)[0], status=JobStatus.QUEUED)

    run_queued_jobs()

    assert len(list_rows(SheetRevision)) == 2


def test_tech_cannot_save_a_review(render_plans, tech_office_client, list_rows):
    review = render_plans(PLAN_SET)
    values = {"pages.1.sheet_number": "FA-101", "pages.1.kind": "other"}

    response = tech_office_client.post(review.url, data=values)

    assert (response.status_code, list_rows(PlanSheet)) == (403, [])

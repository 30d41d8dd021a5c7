from uuid import UUID

from fastapi import APIRouter, Response

from redloop.access import load_project, load_referenced_record
from redloop.models.walks import SiteWalk
from redloop.office.activity import describe_walk
from redloop.office.page import CurrentPage
from redloop.office.paging import PAGE_SIZE, PageNumber, paginate_items
from redloop.projects.field_records import count_records, filter_uploaded_photos, list_walks
from redloop.walks.media import list_walk_media
from redloop.walks.rendering.view import build_template_context, load_report_view

router = APIRouter(prefix="/projects/{project_id}/walks")


@router.get("")
def show_walks(project_id: UUID, page: CurrentPage, page_number: PageNumber = 1) -> Response:
    project = load_project(page.session, page.actor, project_id)
    walk_count = count_records(page.session, project_id, SiteWalk)
    item_page = paginate_items(page.request, range(walk_count), page_number)
    walks = list_walks(page.session, project_id, item_page.offset, PAGE_SIZE)
    entries = [describe_walk(walk) for walk in walks]
    photo_ids = [entry.photo_id for entry in entries]
    return page.render_template(
        "office/walks/list.html",
        project=project,
        walks=list(zip(walks, entries, strict=True)),
        item_page=item_page,
        uploaded_photo_ids=filter_uploaded_photos(page.session, project_id, photo_ids),
    )


@router.get("/{walk_id}")
def show_walk(project_id: UUID, walk_id: UUID, page: CurrentPage) -> Response:
    project = load_project(page.session, page.actor, project_id)
    walk = load_referenced_record(page.session, project_id, SiteWalk, walk_id)
    if walk.report is None:
        return page.render_template("office/walks/pending.html", project=project, walk=walk)
    view = load_report_view(page.session, page.runtime.settings, walk)
    walk_media = list_walk_media(page.session, walk_id)
    return page.render_template(
        "office/walks/report.html",
        project=project,
        walk=walk,
        segments=[media for media in walk_media if media.transcription_status is not None],
        uploaded_photo_ids=set(map(UUID, view.photo_paths)),
        **build_template_context(view),
    )

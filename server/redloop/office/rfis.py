from uuid import UUID, uuid4

from fastapi import APIRouter, Response

from redloop.access import load_project, load_referenced_record
from redloop.errors import ErrorCode
from redloop.forms import FormRejectedError
from redloop.models.base import get_current_time
from redloop.models.rfis import Rfi
from redloop.office.cookies import redirect_with_notice
from redloop.office.page import CurrentPage
from redloop.office.photo_uploads import MAX_PHOTO_FORM_BYTES, parse_photos, write_photos
from redloop.projects.field_records import filter_uploaded_photos, list_rfi_emails, list_rfis
from redloop.rfis import service
from redloop.rfis.email_content import describe_location
from redloop.rfis.schemas import RfiResponseForm, RfiResponseInput, RfiStatusInput

RESPONSE_ERROR_MESSAGES = {
    ErrorCode.ID_CONFLICT: "You already sent this form. Check the responses before adding another."
}

router = APIRouter(prefix="/projects/{project_id}/rfis")


@router.get("")
def show_rfis(project_id: UUID, page: CurrentPage) -> Response:
    project = load_project(page.session, page.actor, project_id)
    rfis = list_rfis(page.session, project_id)
    return page.render_template("office/rfis/list.html", project=project, rfis=rfis)


@router.get("/{rfi_id}")
def show_rfi(project_id: UUID, rfi_id: UUID, page: CurrentPage) -> Response:
    project = load_project(page.session, page.actor, project_id)
    rfi = load_referenced_record(page.session, project_id, Rfi, rfi_id)
    responses = service.list_responses(page.session, rfi)
    photo_ids = [photo_id for response in responses for photo_id in response.photo_keys]
    return page.render_template(
        "office/rfis/detail.html",
        project=project,
        rfi=rfi,
        location=describe_location(page.session, rfi),
        responses=responses,
        response_id=uuid4(),
        emails=list_rfi_emails(page.session, rfi_id),
        uploaded_photo_ids=filter_uploaded_photos(page.session, project_id, photo_ids),
    )


@router.post("/{rfi_id}", max_body_size=MAX_PHOTO_FORM_BYTES)
def add_rfi_response(project_id: UUID, rfi_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission(RESPONSE_ERROR_MESSAGES) as session:
        values = page.form.parse_model(RfiResponseForm)
        photos = parse_photos(page)
        if not values.text and not photos:
            raise FormRejectedError("Write a response, or add a photo.", "text")
        load_referenced_record(session, project_id, Rfi, rfi_id)
        # The files are written before the service locks the project.
        media_files = write_photos(page, project_id, photos)
        response = RfiResponseInput(**dict(values), photo_keys=list(photos), at=get_current_time())
        service.add_rfi_response(session, page.actor, rfi_id, response)
        session.add_all(media_files)
        return redirect_with_notice(page.request.url.path, "Response added.")
    return show_rfi(project_id, rfi_id, page)


@router.post("/{rfi_id}/status")
def set_rfi_status(project_id: UUID, rfi_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission() as session:
        status = page.form.parse_model(RfiStatusInput).status
        service.set_rfi_status(session, page.actor, rfi_id, status)
        rfi_url = f"/office/projects/{project_id}/rfis/{rfi_id}"
        return redirect_with_notice(rfi_url, f"RFI marked {status}.")
    return show_rfi(project_id, rfi_id, page)

"""The `email` parameter names the contact being edited; without it the form adds one."""

from uuid import UUID

from fastapi import APIRouter, Depends, Response

from redloop.access import load_project
from redloop.errors import ErrorCode
from redloop.forms import ErrorMessages, FieldMessage
from redloop.office.cookies import redirect_with_notice
from redloop.office.guards import require_manager
from redloop.office.page import CurrentPage
from redloop.projects import management
from redloop.projects.schemas import ContactInput

CONTACT_ERROR_MESSAGES: ErrorMessages = {
    ErrorCode.EMAIL_CONFLICT: FieldMessage(
        "email", "This project already has a contact with that email address."
    )
}

router = APIRouter(
    prefix="/projects/{project_id}/team/contact", dependencies=[Depends(require_manager)]
)


@router.get("")
def show_contact_form(project_id: UUID, page: CurrentPage, email: str = "") -> Response:
    project = load_project(page.session, page.actor, project_id)
    contact = management.find_contact(project, email) or {}
    return page.render_template("office/projects/contact.html", project=project, contact=contact)


@router.post("")
def save_contact(project_id: UUID, page: CurrentPage, email: str = "") -> Response:
    with page.begin_submission(CONTACT_ERROR_MESSAGES) as session:
        details = page.form.parse_model(ContactInput)
        management.save_contact(session, page.actor, project_id, email, details)
        return redirect_with_notice(f"/office/projects/{project_id}/team", "Contact saved.")
    return show_contact_form(project_id, page, email)


@router.post("/delete")
def remove_contact(project_id: UUID, email: str, page: CurrentPage) -> Response:
    management.remove_contact(page.session, page.actor, project_id, email)
    return redirect_with_notice(f"/office/projects/{project_id}/team", "Contact removed.")

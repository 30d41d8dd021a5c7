from uuid import UUID

from fastapi import APIRouter, Depends, Response
from sqlalchemy.orm import Session

from redloop.access import ADMIN_ROLES
from redloop.accounts import password_links, service
from redloop.accounts.schemas import AccountInput
from redloop.emails.service import is_mail_configured
from redloop.errors import ErrorCode
from redloop.forms import ErrorMessages, FieldMessage
from redloop.models.accounts import User
from redloop.office.cookies import redirect_with_notice
from redloop.office.guards import require_admin
from redloop.office.page import CurrentPage, OfficePage

PEOPLE_URL = "/office/people"
ACCOUNT_ERROR_MESSAGES: ErrorMessages = {
    ErrorCode.EMAIL_CONFLICT: FieldMessage(
        "email", "That email address isn’t available. Each person needs their own."
    ),
    ErrorCode.LAST_ADMIN_REQUIRED: (
        "Your company needs an admin who can sign in. Make someone else an admin first."
    ),
}

router = APIRouter(prefix="/people", dependencies=[Depends(require_admin)])


@router.get("")
def show_people(page: CurrentPage) -> Response:
    users = service.list_users(page.session, page.actor)
    user_ids = [user.id for user in users]
    return page.render_template(
        "office/people/list.html",
        users=users,
        email_statuses=password_links.map_last_email_statuses(page.session, user_ids),
        can_send_email=is_mail_configured(page.runtime),
    )


@router.post("")
def invite_user(page: CurrentPage) -> Response:
    with page.begin_submission(ACCOUNT_ERROR_MESSAGES) as session:
        service.count_invitation_attempt(page.runtime, page.actor)
        user = service.invite_user(session, page.actor, page.form.parse_model(AccountInput))
        if not is_mail_configured(page.runtime):
            return _render_new_link(page, session, user)
        password_links.enqueue_link_email(session, page.runtime, user.id)
        notice = f"An invitation is on its way to {user.email}. Next, add them to a project’s team."
        return redirect_with_notice(PEOPLE_URL, notice)
    return show_people(page)


@router.get("/{user_id}")
def show_user(user_id: UUID, page: CurrentPage) -> Response:
    return page.render_template(
        "office/people/detail.html",
        user=service.load_managed_user(page.session, page.actor, user_id),
        email_statuses=password_links.map_last_email_statuses(page.session, [user_id]),
        can_send_email=is_mail_configured(page.runtime),
    )


@router.post("/{user_id}")
def update_user(user_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission(ACCOUNT_ERROR_MESSAGES) as session:
        service.count_invitation_attempt(page.runtime, page.actor)
        details = page.form.parse_model(AccountInput)
        service.update_user(session, page.actor, user_id, details)
        is_still_admin = user_id != page.actor.id or details.role in ADMIN_ROLES
        return redirect_with_notice(PEOPLE_URL if is_still_admin else "/office", "Changes saved.")
    return show_user(user_id, page)


@router.post("/{user_id}/disable")
def disable_user(user_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission(ACCOUNT_ERROR_MESSAGES) as session:
        service.disable_user(session, page.actor, user_id)
        return redirect_with_notice(PEOPLE_URL, "Account disabled and signed out everywhere.")
    return show_user(user_id, page)


@router.post("/{user_id}/enable")
def enable_user(user_id: UUID, page: CurrentPage) -> Response:
    service.enable_user(page.session, page.actor, user_id)
    return redirect_with_notice(PEOPLE_URL, "Account enabled.")


@router.post("/{user_id}/link-email")
def send_password_link(user_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission() as session:
        service.count_invitation_attempt(page.runtime, page.actor)
        user = service.load_managed_user(session, page.actor, user_id)
        password_links.enqueue_link_email(session, page.runtime, user.id)
        return redirect_with_notice(PEOPLE_URL, f"A link is on its way to {user.email}.")
    return show_user(user_id, page)


@router.post("/{user_id}/link")
def create_password_link(user_id: UUID, page: CurrentPage) -> Response:
    user = service.load_managed_user(page.session, page.actor, user_id)
    return _render_new_link(page, page.session, user)


def _render_new_link(page: OfficePage, session: Session, user: User) -> Response:
    return page.render_template(
        "office/people/link.html",
        user=user,
        url=password_links.issue_password_link(session, page.runtime.settings, user),
        lifetime=password_links.describe_link_lifetime(user),
    )

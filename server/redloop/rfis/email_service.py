from uuid import UUID

from sqlalchemy.orm import Session

from redloop.access import (
    SUPERVISOR_ROLES,
    Actor,
    load_project_record,
    load_record_for_write,
    require_role,
    require_unused_id,
)
from redloop.emails.message import build_message, render_preview_html
from redloop.emails.service import require_mailer
from redloop.errors import ErrorCode, ServiceError
from redloop.jobs.service import enqueue_job
from redloop.models.rfis import Rfi, RfiEmail
from redloop.rfis.email_content import load_email_content, require_photo_paths
from redloop.rfis.schemas import RfiEmailInput, RfiEmailPreview, RfiEmailRecord
from redloop.rfis.service import list_responses
from redloop.rfis.tasks import RFI_EMAIL_JOB_KIND
from redloop.runtime import Runtime


def build_email_preview(runtime: Runtime, actor: Actor, rfi_id: UUID) -> RfiEmailPreview:
    with runtime.session_factory() as session:
        rfi = load_project_record(session, actor, Rfi, rfi_id)
        require_role(actor, SUPERVISOR_ROLES)
        require_mailer(runtime)
        responses = list_responses(session, rfi)
        content = load_email_content(session, runtime.settings, rfi, responses, actor.id)
    message = build_message(runtime.settings, content, [actor.email])
    return RfiEmailPreview(
        subject=str(message["Subject"]),
        html=render_preview_html(message),
        response_ids=[response.id for response in responses],
    )


def queue_email(
    session: Session,
    actor: Actor,
    runtime: Runtime,
    rfi_id: UUID,
    email_id: UUID,
    request: RfiEmailInput,
) -> None:
    rfi = load_record_for_write(session, actor, Rfi, rfi_id)
    require_role(actor, SUPERVISOR_ROLES)
    require_mailer(runtime)
    require_unused_id(session, RfiEmail, email_id)
    responses = list_responses(session, rfi)
    response_ids = [response.id for response in responses]
    if request.response_ids is not None and request.response_ids != response_ids:
        detail = f"responseIds differ from the current thread of rfi_id={rfi_id}"
        raise ServiceError(ErrorCode.VERSION_CONFLICT, detail)
    require_photo_paths(session, runtime.settings, rfi, responses)
    session.add(
        RfiEmail(
            id=email_id,
            project_id=rfi.project_id,
            rfi_id=rfi.id,
            response_ids=response_ids,
            recipients=request.recipients,
            user_id=actor.id,
        )
    )
    enqueue_job(session, RFI_EMAIL_JOB_KIND, email_id)


def load_email_record(session: Session, actor: Actor, email_id: UUID) -> RfiEmailRecord:
    return RfiEmailRecord.model_validate(load_project_record(session, actor, RfiEmail, email_id))

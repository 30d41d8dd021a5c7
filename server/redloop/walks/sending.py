"""Emails a report to the project manager."""

from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from redloop.access import SUPERVISOR_ROLES, Actor, load_record_for_write, require_role
from redloop.emails.content import EmailAttachment, EmailContent, NamedAddress
from redloop.emails.service import (
    complete_email_job,
    is_delivery_unknown,
    require_mailer,
    send_email,
)
from redloop.errors import ErrorCode, ServiceError
from redloop.jobs.service import JobClaim, begin_job_transaction, enqueue_job
from redloop.models.accounts import User
from redloop.models.base import get_current_time
from redloop.models.projects import Project
from redloop.models.walks import ReportSendStatus, SiteWalk, WalkStatus
from redloop.runtime import Runtime
from redloop.versioning import lock_record
from redloop.walks.rendering.pdf import render_report_pdf
from redloop.walks.rendering.view import ReportView, build_template_context, load_report_view
from redloop.walks.reports import is_sent_or_sending, require_report_version

REPORT_EMAIL_JOB_KIND = "walk_report_email"


def queue_report_email(
    session: Session, actor: Actor, runtime: Runtime, walk_id: UUID, report_version: int
) -> None:
    walk = load_record_for_write(session, actor, SiteWalk, walk_id)
    require_role(actor, SUPERVISOR_ROLES)
    require_report_version(walk, report_version)
    if is_sent_or_sending(walk):
        return
    if walk.status is not WalkStatus.READY:
        detail = f"walk_id={walk_id} has status={walk.status}, expected ready"
        raise ServiceError(ErrorCode.STATUS_CONFLICT, detail)
    walk.recipient_id = _load_pm_id(session, walk.project_id)
    require_mailer(runtime)
    walk.sender_id = actor.id
    walk.send_status = ReportSendStatus.SENDING
    enqueue_job(session, REPORT_EMAIL_JOB_KIND, walk_id)


def send_report_email(runtime: Runtime, claim: JobClaim) -> None:
    with begin_job_transaction(runtime, claim) as session:
        walk = session.get_one(SiteWalk, claim.subject_id)
        if walk.is_deleted:
            raise ServiceError(ErrorCode.RECORD_DELETED, f"walk_id={walk.id} was deleted")
        view = load_report_view(session, runtime.settings, walk)
        sender = session.get_one(User, walk.sender_id)
        recipient = session.get_one(User, walk.recipient_id)
    send_email(runtime, _build_email_content(view, sender), [recipient.email])
    with complete_email_job(runtime, claim) as session:
        walk = lock_record(session, SiteWalk, claim.subject_id)
        walk.status = WalkStatus.SENT
        walk.send_status = None
        walk.sent_at = get_current_time()


def record_send_failure(session: Session, walk_id: UUID, error: Exception) -> None:
    lock_record(session, SiteWalk, walk_id).send_status = (
        ReportSendStatus.UNCONFIRMED if is_delivery_unknown(error) else ReportSendStatus.FAILED
    )


def _load_pm_id(session: Session, project_id: UUID) -> UUID:
    pm_id = session.scalar(
        select(User.id)
        .join(Project, Project.pm_user_id == User.id)
        .where(Project.id == project_id, ~User.is_disabled)
    )
    if pm_id is None:
        raise ServiceError(ErrorCode.PM_MISSING, f"project_id={project_id} has no enabled PM")
    return pm_id


def _build_email_content(view: ReportView, sender: User) -> EmailContent:
    pdf = EmailAttachment(view.pdf_filename, "application/pdf", partial(render_report_pdf, view))
    return EmailContent(
        branding=view.branding,
        subject=f"{view.project_name}: {view.document.title}",
        template_name="walks/email",
        context=build_template_context(view),
        reply_to=NamedAddress(sender.name, sender.email),
        images=view.photo_paths,
        attachments=[pdf],
    )

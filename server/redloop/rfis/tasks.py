from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from redloop.emails.service import complete_email_job, is_delivery_unknown, send_email
from redloop.integrations.protocols import RecipientsRefusedError
from redloop.jobs.service import JobClaim, JobHandler, begin_job_transaction
from redloop.models.base import get_current_time
from redloop.models.rfis import EmailFailure, EmailStatus, Rfi, RfiEmail, RfiResponse
from redloop.rfis.email_content import load_email_content
from redloop.runtime import Runtime
from redloop.versioning import lock_record

RFI_EMAIL_JOB_KIND = "rfi_email"


def send_rfi_email(runtime: Runtime, claim: JobClaim) -> None:
    with begin_job_transaction(runtime, claim) as session:
        email = session.get_one(RfiEmail, claim.subject_id)
        rfi = session.get_one(Rfi, email.rfi_id)
        thread = select(RfiResponse).where(RfiResponse.id.in_(email.response_ids))
        responses = session.scalars(thread.order_by(RfiResponse.sequence)).all()
        content = load_email_content(session, runtime.settings, rfi, responses, email.user_id)

    refused_recipients = send_email(runtime, content, email.recipients)

    with complete_email_job(runtime, claim) as session:
        email = lock_record(session, RfiEmail, claim.subject_id)
        email.status = EmailStatus.SENT
        email.sent_at = get_current_time()
        email.refused_recipients = refused_recipients


def record_email_failure(session: Session, email_id: UUID, error: Exception) -> None:
    email = lock_record(session, RfiEmail, email_id)
    email.status = EmailStatus.FAILED
    if is_delivery_unknown(error):
        email.failure = EmailFailure.MAY_HAVE_BEEN_SENT
    elif isinstance(error, RecipientsRefusedError):
        email.failure = EmailFailure.RECIPIENTS_REFUSED
        email.refused_recipients = email.recipients
    else:
        email.failure = EmailFailure.NOT_SENT


JOB_HANDLERS = {
    RFI_EMAIL_JOB_KIND: JobHandler(send_rfi_email, record_email_failure, is_idempotent=False)
}

from sqlalchemy.orm import Session

from redloop.accounts import password_links
from redloop.emails.content import EmailContent, load_branding
from redloop.emails.service import send_email
from redloop.jobs.service import JobClaim, JobHandler, begin_job_transaction, complete_job
from redloop.models.accounts import User
from redloop.runtime import Runtime
from redloop.settings import Settings


def send_password_link(runtime: Runtime, claim: JobClaim) -> None:
    content = None
    with begin_job_transaction(runtime, claim) as session:
        user = password_links.lock_user(session, claim.subject_id)
        if user and not user.is_disabled:
            content = _build_link_email(session, runtime.settings, user)
    if user and content:
        send_email(runtime, content, [user.email])
    with complete_job(runtime, claim):
        pass


def _build_link_email(session: Session, settings: Settings, user: User) -> EmailContent:
    branding = load_branding(session, user.company_id)
    subject = f"Join {branding.name} on Redloop" if user.is_invited else "Reset your password"
    context = {
        "user": user,
        "url": password_links.issue_password_link(session, settings, user),
        "lifetime": password_links.describe_link_lifetime(user),
    }
    return EmailContent(branding, subject, "emails/password_link", context)


JOB_HANDLERS = {
    password_links.LINK_EMAIL_JOB_KIND: JobHandler(send_password_link, is_idempotent=False)
}

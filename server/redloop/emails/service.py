import asyncio
from collections.abc import Iterator, Sequence
from contextlib import contextmanager

from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from redloop.emails.content import EmailContent
from redloop.emails.message import build_message
from redloop.errors import ErrorCode, ServiceError
from redloop.integrations.protocols import DeliveryUnknownError, Mailer
from redloop.jobs.service import JobClaim, LeaseExpiredError, complete_job
from redloop.runtime import Runtime


def is_mail_configured(runtime: Runtime) -> bool:
    return None not in (runtime.integrations.mailer, runtime.settings.smtp_from_address)


def require_mailer(runtime: Runtime) -> Mailer:
    if runtime.integrations.mailer is None or not is_mail_configured(runtime):
        detail = "SMTP_HOST and SMTP_FROM_ADDRESS must both be set"
        raise ServiceError(ErrorCode.MAIL_NOT_CONFIGURED, detail)
    return runtime.integrations.mailer


def send_email(runtime: Runtime, content: EmailContent, recipients: Sequence[str]) -> list[str]:
    """Send from a job, outside any transaction, and return the refused recipients.

    Raise IntegrationError unless the SMTP server accepted the message for at least one.
    """
    mailer = require_mailer(runtime)
    return asyncio.run(mailer.send_message(build_message(runtime.settings, content, recipients)))


@contextmanager
def complete_email_job(runtime: Runtime, claim: JobClaim) -> Iterator[Session]:
    """`complete_job` for use after `send_email`, when a database error does not mean "not sent"."""
    try:
        with complete_job(runtime, claim) as session:
            yield session
    except SQLAlchemyError as error:
        raise DeliveryUnknownError(f"the result of job_id={claim.job_id} was not stored") from error


def is_delivery_unknown(error: Exception) -> bool:
    """Tell whether the message of a job that failed with `error` may have been sent."""
    return isinstance(error, DeliveryUnknownError | LeaseExpiredError)

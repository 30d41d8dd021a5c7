import asyncio
from collections.abc import Sequence

from redloop.emails.content import EmailContent
from redloop.emails.message import build_message
from redloop.errors import ErrorCode, ServiceError
from redloop.integrations.protocols import DeliveryUnknownError, Mailer
from redloop.jobs.service import LeaseExpiredError
from redloop.runtime import Runtime


def require_mailer(runtime: Runtime) -> Mailer:
    if runtime.integrations.mailer is None or runtime.settings.smtp_from_address is None:
        detail = "SMTP_HOST and SMTP_FROM_ADDRESS must both be set"
        raise ServiceError(ErrorCode.MAIL_NOT_CONFIGURED, detail)
    return runtime.integrations.mailer


def send_email(runtime: Runtime, content: EmailContent, recipients: Sequence[str]) -> list[str]:
    """Send from a job, outside any transaction, and return the refused recipients.

    Raise IntegrationError unless the SMTP server accepted the message for at least one.
    """
    mailer = require_mailer(runtime)
    return asyncio.run(mailer.send_message(build_message(runtime.settings, content, recipients)))


def is_delivery_unknown(error: Exception) -> bool:
    """Tell whether the message of a job that failed with `error` may have been sent."""
    return isinstance(error, DeliveryUnknownError | LeaseExpiredError)

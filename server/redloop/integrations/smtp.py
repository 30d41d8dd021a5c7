from email.message import EmailMessage

import aiosmtplib

from redloop.integrations.protocols import (
    DeliveryUnknownError,
    IntegrationError,
    RecipientsRefusedError,
)
from redloop.settings import Settings

SMTP_TIMEOUT_SECONDS = 120


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    async def send_message(self, message: EmailMessage) -> list[str]:
        try:
            async with self._create_client() as client:
                return await _transmit_message(client, message)
        except (aiosmtplib.SMTPException, OSError) as error:
            detail = f"SMTP_HOST={self.settings.smtp_host} did not accept the message: {error}"
            raise IntegrationError(detail) from error

    def _create_client(self) -> aiosmtplib.SMTP:
        password = self.settings.smtp_password
        return aiosmtplib.SMTP(
            hostname=self.settings.smtp_host,
            port=self.settings.smtp_port,
            username=self.settings.smtp_username,
            password=password.get_secret_value() if password else None,
            use_tls=self.settings.smtp_security == "tls",
            start_tls=self.settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )


async def _transmit_message(client: aiosmtplib.SMTP, message: EmailMessage) -> list[str]:
    try:
        refusals_by_recipient, _response = await client.send_message(message)
    except aiosmtplib.SMTPRecipientsRefused as error:
        raise RecipientsRefusedError(f"all recipients were refused: {error}") from error
    except OSError as error:
        raise DeliveryUnknownError(f"SMTP connection ended without a reply: {error}") from error
    return list(refusals_by_recipient)

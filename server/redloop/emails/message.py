"""Builds a branded MIME message within MAX_EMAIL_BYTES."""

import re
from base64 import b64encode
from collections.abc import Mapping, Sequence
from email.header import Header
from email.headerregistry import Address
from email.message import EmailMessage, MIMEPart
from email.policy import SMTP
from email.utils import make_msgid

from redloop.emails.content import EmailContent, NamedAddress
from redloop.emails.images import calculate_display_size, downscale_images
from redloop.errors import ErrorCode, ServiceError
from redloop.limits import MAX_EMAIL_BYTES
from redloop.models.base import get_current_time
from redloop.settings import Settings
from redloop.templating import render_template

LOGO_CONTENT_ID = "logo@redloop"
MAX_LOGO_SIZE = (240, 56)
# Base64 with line breaks stores 57 bytes in 78; the rest is left for text and part headers.
IMAGE_SHARE_OF_MESSAGE = 0.68
MIN_IMAGE_BYTES = 2048


def build_message(
    settings: Settings, content: EmailContent, recipients: Sequence[str]
) -> EmailMessage:
    if settings.smtp_from_address is None:
        raise ServiceError(ErrorCode.MAIL_NOT_CONFIGURED, "SMTP_FROM_ADDRESS is not set")
    sender = _build_address(NamedAddress(content.branding.name, settings.smtp_from_address))
    headers: dict[str, object] = {
        "From": sender,
        "To": ", ".join(recipients),
        "Date": get_current_time(),
        "Message-ID": make_msgid(domain=sender.domain),
    }
    if content.reply_to:
        headers["Reply-To"] = _build_address(content.reply_to)

    image_copy_count = max(1, len(content.images) * (1 + len(content.attachments)))
    max_image_bytes = int(MAX_EMAIL_BYTES * IMAGE_SHARE_OF_MESSAGE / image_copy_count)
    while max_image_bytes >= MIN_IMAGE_BYTES:
        jpegs = downscale_images(content.images, max_image_bytes)
        message = _assemble_message(headers, content, jpegs)
        if len(message.as_bytes()) <= MAX_EMAIL_BYTES:
            return message
        largest_image_bytes = max(map(len, jpegs.values()), default=0)
        max_image_bytes = min(max_image_bytes, largest_image_bytes) * 2 // 3
    detail = f"message with {len(content.images)} images exceeds MAX_EMAIL_BYTES={MAX_EMAIL_BYTES}"
    raise ServiceError(ErrorCode.LIMIT_EXCEEDED, detail)


def render_preview_html(message: EmailMessage) -> str:
    """Return the HTML part of `message` with its inline images as data URLs."""
    data_urls = {
        part["Content-ID"].strip("<>"): (
            f"data:{part.get_content_type()};base64,{b64encode(part.get_content()).decode()}"
        )
        for part in message.walk()
        if "Content-ID" in part
    }
    return re.sub(
        r'(<img [^>]*?src=")cid:([^"]+)',
        lambda match: match[1] + data_urls[match[2]],
        _get_html_part(message).get_content(),
    )


def _assemble_message(
    headers: Mapping[str, object], content: EmailContent, jpegs: Mapping[str, bytes]
) -> EmailMessage:
    logo_png = content.branding.logo_png
    content_ids = {key: f"image-{number}@redloop" for number, key in enumerate(jpegs, start=1)}
    context = {
        **content.context,
        "subject": content.subject,
        "branding": content.branding,
        "logo_url": f"cid:{LOGO_CONTENT_ID}",
        "logo_size": calculate_display_size(logo_png, *MAX_LOGO_SIZE) if logo_png else None,
        "image_urls": {key: f"cid:{content_id}" for key, content_id in content_ids.items()},
    }
    message = EmailMessage(policy=SMTP.clone(refold_source="none"))
    for name, value in headers.items():
        message[name] = value
    message.set_raw("Subject", _encode_subject(content.subject))
    text = render_template(f"{content.template_name}.txt", **context)
    html = render_template(f"{content.template_name}.html", **context)
    message.set_content(text, cte="quoted-printable")
    message.add_alternative(html, subtype="html", cte="quoted-printable")

    html_part = _get_html_part(message)
    if logo_png:
        _add_inline_image(html_part, logo_png, "png", LOGO_CONTENT_ID)
    for key, jpeg in jpegs.items():
        _add_inline_image(html_part, jpeg, "jpeg", content_ids[key])
    for attachment in content.attachments:
        maintype, subtype = attachment.content_type.split("/")
        filename = _sanitize_header_text(attachment.filename)
        message.add_attachment(attachment.render(jpegs), maintype, subtype, filename=filename)
    return message


def _add_inline_image(html_part: MIMEPart, data: bytes, subtype: str, content_id: str) -> None:
    filename = f"{content_id.partition('@')[0]}.{subtype}"
    html_part.add_related(
        data, "image", subtype, cid=f"<{content_id}>", disposition="inline", filename=filename
    )


def _get_html_part(message: EmailMessage) -> MIMEPart:
    return next(part for part in message.walk() if part.get_content_type() == "text/html")


def _build_address(address: NamedAddress) -> Address:
    # Python 3.11 drops the quotes when it folds a long display name, exposing address syntax.
    display_name = _sanitize_header_text(re.sub(r'[\\"(),:;<>@\[\]]', " ", address.name))
    username, _, domain = address.email.rpartition("@")
    return Address(display_name, username, domain)


def _encode_subject(subject: str) -> str:
    """The folding of EmailMessage can drop or add a space between two encoded words."""
    return Header(_sanitize_header_text(subject), header_name="Subject").encode()


def _sanitize_header_text(text: str) -> str:
    # "=?" starts an RFC 2047 encoded word, which the email package decodes, line breaks included.
    return re.sub(r"[\s\x00-\x1f\x7f]+", " ", text).strip().replace("=?", "= ?")

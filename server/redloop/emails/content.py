"""What a feature hands to `build_message`."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from redloop.models.accounts import Company


@dataclass(frozen=True)
class CompanyBranding:
    name: str
    logo_png: bytes | None
    footer: str
    time_zone: str


@dataclass(frozen=True)
class NamedAddress:
    name: str
    email: str


@dataclass(frozen=True)
class EmailAttachment:
    filename: str
    content_type: str
    # Takes the message's images as downscaled JPEGs, so a PDF of them shrinks with the message.
    render: Callable[[Mapping[str, bytes]], bytes]


@dataclass(frozen=True)
class EmailContent:
    """Fully loaded, so that the message can be built after the transaction has ended."""

    branding: CompanyBranding
    subject: str
    # Without extension. The .html and .txt templates extend emails/layout.html and layout.txt.
    template_name: str
    context: Mapping[str, object]
    reply_to: NamedAddress | None = None
    # Image files or their bytes. A template shows one with `src="{{ image_urls[key] }}"`.
    images: Mapping[str, Path | bytes] = field(default_factory=dict)
    attachments: Sequence[EmailAttachment] = ()


def load_branding(session: Session, company_id: UUID) -> CompanyBranding:
    columns = select(Company.name, Company.logo_png, Company.email_footer, Company.time_zone)
    return CompanyBranding(*session.execute(columns.where(Company.id == company_id)).one())

from io import BytesIO
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from redloop.access import ADMIN_ROLES, Actor, require_role
from redloop.accounts.schemas import CompanyInput
from redloop.errors import ErrorCode, ServiceError
from redloop.media.photos import decode_photo
from redloop.models.accounts import Company

MAX_STORED_LOGO_SIZE = (960, 240)


def create_company(session: Session, details: CompanyInput) -> Company:
    company = Company(**dict(details))
    session.add(company)
    session.flush()
    return company


def list_companies(session: Session) -> list[Company]:
    return list(session.scalars(select(Company).order_by(func.lower(Company.name))))


def set_company_active(session: Session, company_id: UUID, active: bool) -> Company:
    company = session.get(Company, company_id)
    if company is None:
        raise ServiceError(ErrorCode.NOT_FOUND, f"company_id={company_id} does not exist")
    company.active = active
    return company


def load_company_for_write(session: Session, actor: Actor) -> Company:
    """Require an admin, and serialize the company's admins until the transaction ends."""
    require_role(actor, ADMIN_ROLES)
    # FOR NO KEY UPDATE does not block inserts that refer to the company.
    return session.get_one(Company, actor.company_id, with_for_update={"key_share": True})


def update_company(session: Session, actor: Actor, details: CompanyInput) -> None:
    company = load_company_for_write(session, actor)
    company.name = details.name
    company.time_zone = details.time_zone
    company.email_footer = details.email_footer


def set_company_logo(session: Session, actor: Actor, content: bytes | None) -> None:
    logo_png = None if content is None else _convert_to_logo_png(content)
    load_company_for_write(session, actor).logo_png = logo_png


def _convert_to_logo_png(content: bytes) -> bytes:
    image, _content_type = decode_photo(content)
    image.thumbnail(MAX_STORED_LOGO_SIZE)
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()

"""The operator's commands for companies and their first admins."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import click
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.orm import Session

from redloop.accounts import companies, password_links, service
from redloop.accounts.schemas import AccountInput, CompanyInput
from redloop.database import create_database_engine
from redloop.errors import ServiceError
from redloop.models.accounts import User, UserRole
from redloop.settings import DatabaseSettings, PublicUrlSettings
from redloop.startup import load_settings, require_current_schema


@click.command("create-company")
@click.argument("name")
@click.option("--admin-name", required=True)
@click.option("--admin-email", required=True)
@click.option("--time-zone", default="UTC", show_default=True, help="Such as America/Boise.")
def create_company(name: str, admin_name: str, admin_email: str, time_zone: str) -> None:
    """Create a company and its first admin's invitation."""
    settings = load_settings(PublicUrlSettings)
    with _begin_transaction(settings) as session:
        company = companies.create_company(session, CompanyInput(name=name, time_zone=time_zone))
        details = AccountInput(name=admin_name, email=admin_email, role=UserRole.ADMIN)
        admin = service.create_user(session, company.id, details)
        url = password_links.issue_password_link(session, settings, admin)
    click.echo(f"Created {company.name} with id {company.id}")
    _print_link(admin, url)


@click.command("list-companies")
def list_companies() -> None:
    """Print the id, state and name of each company."""
    with _begin_transaction(load_settings(DatabaseSettings)) as session:
        for company in companies.list_companies(session):
            state = "active" if company.active else "inactive"
            click.echo(f"{company.id}\t{state}\t{company.name}")


@click.command("activate-company")
@click.argument("company_id", type=click.UUID)
def activate_company(company_id: UUID) -> None:
    """Restore the access of a company's users."""
    _set_company_active(company_id, active=True)


@click.command("deactivate-company")
@click.argument("company_id", type=click.UUID)
def deactivate_company(company_id: UUID) -> None:
    """Block a company's users. No data is deleted."""
    _set_company_active(company_id, active=False)


@click.command("create-password-link")
@click.argument("email")
def create_password_link(email: str) -> None:
    """Print a link with which a user sets a password."""
    settings = load_settings(PublicUrlSettings)
    with _begin_transaction(settings) as session:
        user = session.scalar(select(User).where(User.email == email.lower(), ~User.is_disabled))
        if user is None:
            raise click.ClickException(f"email={email} has no enabled account")
        url = password_links.issue_password_link(session, settings, user)
    _print_link(user, url)


ACCOUNT_COMMANDS = (
    activate_company,
    create_company,
    create_password_link,
    deactivate_company,
    list_companies,
)


def _set_company_active(company_id: UUID, active: bool) -> None:
    with _begin_transaction(load_settings(DatabaseSettings)) as session:
        company = companies.set_company_active(session, company_id, active)
    click.echo(f"{'Activated' if active else 'Deactivated'} {company.name}")


def _print_link(user: User, url: str) -> None:
    lifetime = password_links.describe_link_lifetime(user)
    click.echo(f"Send this link to {user.email}. It works once, within {lifetime}:\n{url}")


@contextmanager
def _begin_transaction(settings: DatabaseSettings) -> Iterator[Session]:
    require_current_schema(settings)
    engine = create_database_engine(settings.database_url)
    try:
        with Session(engine, expire_on_commit=False) as session, session.begin():
            yield session
    except ServiceError as error:
        raise click.ClickException(error.detail) from error
    except ValidationError as error:
        details = error.errors()[0]
        raise click.ClickException(f"{details['loc'][0]}: {details['msg']}") from error
    finally:
        engine.dispose()

"""The management of a company's users."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from redloop.access import ADMIN_ROLES, MANAGER_ROLES, Actor, load_company_record, require_role
from redloop.accounts.companies import load_company_for_write
from redloop.accounts.password_links import lock_user, revoke_credentials, revoke_password_links
from redloop.accounts.schemas import AccountInput
from redloop.errors import ErrorCode, ServiceError
from redloop.jobs.service import enqueue_job
from redloop.models.accounts import User, UserRole
from redloop.projects.management import unset_project_manager
from redloop.rate_limits import RateLimit, count_attempt
from redloop.runtime import Runtime
from redloop.sync.tasks import USER_RENAME_JOB_KIND

INVITATION_LIMIT = RateLimit("company_invitation", 100, timedelta(minutes=15))


def list_users(session: Session, actor: Actor) -> list[User]:
    require_role(actor, MANAGER_ROLES)
    users = select(User).where(User.company_id == actor.company_id)
    return list(session.scalars(users.order_by(User.is_disabled, func.lower(User.name))))


def load_managed_user(session: Session, actor: Actor, user_id: UUID) -> User:
    require_role(actor, ADMIN_ROLES)
    return load_company_record(session, actor, User, user_id)


def count_invitation_attempt(runtime: Runtime, actor: Actor) -> None:
    """Count in a separate transaction, so that an attempt with an address in use counts too."""
    require_role(actor, ADMIN_ROLES)
    with runtime.session_factory.begin() as session:
        count_attempt(session, INVITATION_LIMIT, str(actor.company_id))


def create_user(session: Session, company_id: UUID, details: AccountInput) -> User:
    user = User(company_id=company_id)
    session.add(user)
    _store_details(session, user, details)
    return user


def invite_user(session: Session, actor: Actor, details: AccountInput) -> User:
    return create_user(session, load_company_for_write(session, actor).id, details)


def update_user(session: Session, actor: Actor, user_id: UUID, details: AccountInput) -> None:
    user = _load_user_for_write(session, actor, user_id)
    if details.role is not UserRole.ADMIN:
        _require_another_admin(session, user)
    if details.role not in MANAGER_ROLES:
        unset_project_manager(session, user.id)
    if details.email != user.email:
        # A link that went to a mistyped address must stop working.
        revoke_password_links(session, user.id)
    if details.name != user.name:
        enqueue_job(session, USER_RENAME_JOB_KIND, user.id)
    _store_details(session, user, details)


def disable_user(session: Session, actor: Actor, user_id: UUID) -> None:
    user = _load_user_for_write(session, actor, user_id)
    _require_another_admin(session, user)
    unset_project_manager(session, user.id)
    revoke_credentials(session, user.id)
    user.is_disabled = True


def enable_user(session: Session, actor: Actor, user_id: UUID) -> None:
    _load_user_for_write(session, actor, user_id).is_disabled = False


def _load_user_for_write(session: Session, actor: Actor, user_id: UUID) -> User:
    load_company_for_write(session, actor)
    user = load_company_record(session, actor, User, user_id)
    lock_user(session, user.id)
    return user


def _store_details(session: Session, user: User, details: AccountInput) -> None:
    user.name = details.name
    user.email = details.email
    user.role = details.role
    try:
        session.flush()
    except IntegrityError as error:
        detail = f"email={details.email} already has an account"
        raise ServiceError(ErrorCode.EMAIL_CONFLICT, detail) from error


def _require_another_admin(session: Session, user: User) -> None:
    """An invited admin does not count, since the invitation may never be accepted."""
    other_admins = select(User.id).where(
        User.company_id == user.company_id,
        User.id != user.id,
        User.role == UserRole.ADMIN,
        User.password_hash.is_not(None),
        ~User.is_disabled,
    )
    if user.role is UserRole.ADMIN and session.scalar(other_admins) is None:
        detail = f"user_id={user.id} is the last admin who can sign in"
        raise ServiceError(ErrorCode.LAST_ADMIN_REQUIRED, detail)

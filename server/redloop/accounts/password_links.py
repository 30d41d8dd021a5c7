"""Single-use links with which a user sets a first password or resets a forgotten one."""

import secrets
from collections.abc import Collection
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from redloop.accounts.schemas import NewPasswordInput, PasswordResetInput
from redloop.auth.passwords import ACCOUNT_SIGN_IN_LIMIT, hash_password
from redloop.auth.service import hash_secret
from redloop.auth.sessions import revoke_user_sessions
from redloop.emails.service import require_mailer
from redloop.errors import ErrorCode, ServiceError
from redloop.jobs.service import enqueue_job
from redloop.models.accounts import User
from redloop.models.auth import AuthorizationCode, PasswordLink
from redloop.models.base import get_current_time
from redloop.models.jobs import Job, JobStatus
from redloop.rate_limits import RateLimit, clear_attempts, count_attempt
from redloop.runtime import Runtime
from redloop.settings import PublicUrlSettings

SET_PASSWORD_PATH = "/auth/set-password"
LINK_EMAIL_JOB_KIND = "send_password_link"
INVITATION_LIFETIME = timedelta(days=7)
RESET_LIFETIME = timedelta(hours=2)
ACCOUNT_RESET_LIMIT = RateLimit("account_password_reset", 3, timedelta(minutes=15))
ADDRESS_RESET_LIMIT = RateLimit("address_password_reset", 20, timedelta(minutes=15))


def issue_password_link(session: Session, settings: PublicUrlSettings, user: User) -> str:
    """Return the link's URL. Only a hash of its token is stored."""
    token = secrets.token_urlsafe(32)
    lifetime = INVITATION_LIFETIME if user.is_invited else RESET_LIFETIME
    expires_at = get_current_time() + lifetime
    session.add(PasswordLink(token_hash=hash_secret(token), user_id=user.id, expires_at=expires_at))
    return f"{settings.public_url.rstrip('/')}{SET_PASSWORD_PATH}?token={token}"


def describe_link_lifetime(user: User) -> str:
    if user.is_invited:
        return f"{INVITATION_LIFETIME.days} days"
    return f"{RESET_LIFETIME // timedelta(hours=1)} hours"


def enqueue_link_email(session: Session, runtime: Runtime, user_id: UUID) -> None:
    require_mailer(runtime)
    enqueue_job(session, LINK_EMAIL_JOB_KIND, user_id)


def map_last_email_statuses(session: Session, user_ids: Collection[UUID]) -> dict[UUID, JobStatus]:
    jobs = select(Job.subject_id, Job.status).where(
        Job.kind == LINK_EMAIL_JOB_KIND, Job.subject_id.in_(user_ids)
    )
    return dict(session.execute(jobs.order_by(Job.created_at)).all())


def request_password_reset(
    runtime: Runtime, request: PasswordResetInput, client_address: str
) -> None:
    with runtime.session_factory.begin() as session:
        count_attempt(session, ADDRESS_RESET_LIMIT, client_address)
        count_attempt(session, ACCOUNT_RESET_LIMIT, request.email)
        user_id = session.scalar(select(User.id).where(User.email == request.email))
        # An unknown address also gets a job, so that timing does not reveal which accounts exist.
        enqueue_link_email(session, runtime, user_id or uuid4())


def load_link_user(session: Session, token: str) -> User:
    user = session.scalar(
        select(User)
        .join(PasswordLink)
        .where(
            PasswordLink.token_hash == hash_secret(token),
            PasswordLink.expires_at > func.now(),
            ~User.is_disabled,
        )
    )
    if user is None:
        raise ServiceError(ErrorCode.LINK_EXPIRED, "token is unknown, used or expired")
    return user


def lock_user(session: Session, user_id: UUID) -> User | None:
    """Serialize the changes to an account. Call this before locking its credentials or projects."""
    return session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)


def set_password(session: Session, token: str, new_password: NewPasswordInput) -> User:
    lock_user(session, load_link_user(session, token).id)
    # The previous holder of the lock may have used or revoked the link.
    user = load_link_user(session, token)
    user.password_hash = hash_password(new_password.password)
    revoke_credentials(session, user.id)
    clear_attempts(session, ACCOUNT_SIGN_IN_LIMIT, user.email)
    return user


def revoke_password_links(session: Session, user_id: UUID) -> None:
    session.execute(delete(PasswordLink).where(PasswordLink.user_id == user_id))


def revoke_credentials(session: Session, user_id: UUID) -> None:
    """Revoke everything but the password that gives access to the account."""
    revoke_password_links(session, user_id)
    # This waits for a code exchange in progress, so that its new session is revoked too.
    session.execute(delete(AuthorizationCode).where(AuthorizationCode.user_id == user_id))
    revoke_user_sessions(session, user_id)

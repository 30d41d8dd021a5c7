"""Password hashing and the rate-limited credential check."""

from datetime import timedelta

from passlib.context import CryptContext
from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from redloop.errors import ErrorCode, ServiceError
from redloop.limits import MAX_PASSWORD_LENGTH
from redloop.models.accounts import User
from redloop.rate_limits import RateLimit, count_attempt, subtract_attempt
from redloop.runtime import Runtime

ACCOUNT_SIGN_IN_LIMIT = RateLimit("account_sign_in", 10, timedelta(minutes=15))
ADDRESS_SIGN_IN_LIMIT = RateLimit("address_sign_in", 100, timedelta(minutes=15))

password_context = CryptContext(schemes=["argon2"])


def hash_password(password: str) -> str:
    return password_context.hash(password)


def verify_credentials(runtime: Runtime, email: str, password: str, client_address: str) -> User:
    """Return the user, with `company` loaded. Only failed attempts count toward the limits."""
    email = email.strip().lower()
    # The attempt is committed first, so that neither a refusal nor a parallel request evades it.
    with runtime.session_factory.begin() as session:
        count_attempt(session, ADDRESS_SIGN_IN_LIMIT, client_address)
        count_attempt(session, ACCOUNT_SIGN_IN_LIMIT, email)
        user = session.scalar(
            select(User)
            .where(User.email == email, ~User.is_disabled)
            .options(joinedload(User.company))
        )
    is_password_correct = _verify_password(password, user.password_hash if user else None)
    if user is None or not is_password_correct:
        raise ServiceError(ErrorCode.CREDENTIALS_INVALID, "email or password is incorrect")
    with runtime.session_factory.begin() as session:
        subtract_attempt(session, ADDRESS_SIGN_IN_LIMIT, client_address)
        subtract_attempt(session, ACCOUNT_SIGN_IN_LIMIT, email)
    return user


def require_unchanged_password(session: Session, verified_user: User) -> None:
    """Lock the account, so that a later password change revokes what this transaction issues."""
    account = select(User.id).filter_by(
        id=verified_user.id, password_hash=verified_user.password_hash, is_disabled=False
    )
    if session.scalar(account.with_for_update(read=True)) is None:
        detail = f"user_id={verified_user.id} changed after its password was verified"
        raise ServiceError(ErrorCode.CREDENTIALS_INVALID, detail)


def _verify_password(password: str, password_hash: str | None) -> bool:
    # Given no hash, passlib verifies a dummy one, so timing does not reveal unknown accounts.
    return len(password) <= MAX_PASSWORD_LENGTH and password_context.verify(password, password_hash)

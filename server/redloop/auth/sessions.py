"""Sign-in sessions and the tokens that stand for them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session, joinedload

from redloop.auth.schemas import TokenPair
from redloop.auth.tokens import TokenAudience, TokenClaims, decode_token, encode_token
from redloop.errors import ErrorCode, ServiceError
from redloop.models.accounts import User
from redloop.models.auth import UserSession
from redloop.models.base import get_current_time
from redloop.runtime import Runtime
from redloop.settings import Settings

# No token may last longer, since sessions are pruned by this lifetime.
REFRESH_TOKEN_LIFETIME = timedelta(days=90)
SESSION_USER_QUERY = (
    select(User)
    .join(UserSession)
    .where(UserSession.id == bindparam("session_id"), ~User.is_disabled)
    .options(joinedload(User.company))
)


def start_user_session(session: Session, user: User) -> TokenClaims:
    user_session = UserSession(user_id=user.id)
    session.add(user_session)
    session.flush()
    return _build_claims(user, user_session)


def issue_token_pair(settings: Settings, claims: TokenClaims) -> TokenPair:
    configured_lifetime = timedelta(seconds=settings.access_token_lifetime_seconds)
    access_lifetime = min(configured_lifetime, REFRESH_TOKEN_LIFETIME)
    return TokenPair(
        access_token=encode_token(settings, claims, TokenAudience.ACCESS, access_lifetime),
        refresh_token=encode_token(settings, claims, TokenAudience.REFRESH, REFRESH_TOKEN_LIFETIME),
    )


def authenticate_token(runtime: Runtime, token: str, audience: TokenAudience) -> User:
    """Return the token's user, with `company` loaded.

    The database session ends here, so that a slow upload holds no connection.
    """
    claims = decode_token(runtime.settings, token, audience)
    # This commits, because psycopg discards a connection's prepared statements on a rollback.
    with runtime.session_factory.begin() as session:
        user = _find_session_user(session, claims.session_id) if claims else None
    if user is None:
        raise ServiceError(ErrorCode.ACCESS_TOKEN_INVALID, "token is invalid, expired or revoked")
    return user


def rotate_refresh_token(runtime: Runtime, refresh_token: str) -> TokenPair:
    claims = decode_token(runtime.settings, refresh_token, TokenAudience.REFRESH)
    # The refusal is raised after the commit, so that a revocation is not rolled back.
    with runtime.session_factory.begin() as session:
        next_claims = _advance_generation(session, claims) if claims else None
    if next_claims is None:
        detail = "refreshToken is invalid, expired or revoked"
        raise ServiceError(ErrorCode.REFRESH_TOKEN_REJECTED, detail)
    return issue_token_pair(runtime.settings, next_claims)


def revoke_token_session(runtime: Runtime, token: str, audience: TokenAudience) -> None:
    if claims := decode_token(runtime.settings, token, audience):
        with runtime.session_factory.begin() as session:
            session.execute(delete(UserSession).where(UserSession.id == claims.session_id))


def revoke_user_sessions(session: Session, user_id: UUID) -> None:
    session.execute(delete(UserSession).where(UserSession.user_id == user_id))


def _advance_generation(session: Session, claims: TokenClaims) -> TokenClaims | None:
    user_session = session.get(UserSession, claims.session_id, with_for_update=True)
    user = _find_session_user(session, claims.session_id)
    if user_session is None or user is None:
        return None
    # The previous generation stays valid, because the response with its successor may be lost.
    if claims.generation < user_session.refresh_generation - 1:
        session.delete(user_session)
        return None
    user_session.refresh_generation = claims.generation + 1
    user_session.tokens_issued_at = get_current_time()
    return _build_claims(user, user_session)


def _find_session_user(session: Session, session_id: UUID) -> User | None:
    return session.scalar(SESSION_USER_QUERY, {"session_id": session_id})


def _build_claims(user: User, user_session: UserSession) -> TokenClaims:
    return TokenClaims(
        sub=user.id,
        company_id=user.company_id,
        role=user.role,
        session_id=user_session.id,
        generation=user_session.refresh_generation,
    )

"""The authorization code flow with PKCE (RFC 7636)."""

import secrets
from base64 import urlsafe_b64encode
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import delete, func
from sqlalchemy.orm import Session

from redloop.auth.schemas import AuthorizationCodeGrant, AuthorizationRequest, TokenPair
from redloop.auth.sessions import issue_token_pair, start_user_session
from redloop.errors import ErrorCode, ServiceError
from redloop.models.accounts import User
from redloop.models.auth import AuthorizationCode
from redloop.models.base import get_current_time
from redloop.settings import Settings

AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=2)


def hash_secret(secret: str) -> str:
    """Return the unpadded base64url SHA-256 of `secret`, which is also PKCE's S256 method."""
    return urlsafe_b64encode(sha256(secret.encode()).digest()).rstrip(b"=").decode()


def require_allowed_redirect(settings: Settings, redirect_uri: str) -> None:
    if redirect_uri not in settings.redirect_uris:
        detail = f"redirect_uri={redirect_uri} is not in REDIRECT_URIS"
        raise ServiceError(ErrorCode.REQUEST_MALFORMED, detail)


def issue_authorization_code(session: Session, user: User, request: AuthorizationRequest) -> str:
    code = secrets.token_urlsafe(32)
    session.add(
        AuthorizationCode(
            code_hash=hash_secret(code),
            user_id=user.id,
            code_challenge=request.code_challenge,
            redirect_uri=request.redirect_uri,
            expires_at=get_current_time() + AUTHORIZATION_CODE_LIFETIME,
        )
    )
    return code


def exchange_authorization_code(
    session: Session, settings: Settings, grant: AuthorizationCodeGrant
) -> TokenPair:
    user_id = session.scalar(
        delete(AuthorizationCode)
        .where(
            AuthorizationCode.code_hash == hash_secret(grant.code),
            AuthorizationCode.code_challenge == hash_secret(grant.code_verifier),
            AuthorizationCode.redirect_uri == grant.redirect_uri,
            AuthorizationCode.expires_at > func.now(),
        )
        .returning(AuthorizationCode.user_id)
    )
    if user_id is None:
        detail = "code is unknown, used or expired, or does not match codeVerifier and redirectUri"
        raise ServiceError(ErrorCode.AUTHORIZATION_CODE_INVALID, detail)
    return issue_token_pair(settings, start_user_session(session, session.get_one(User, user_id)))

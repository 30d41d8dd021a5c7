"""The session cookie, and the cookie that carries a success notice across a redirect."""

from datetime import timedelta
from urllib.parse import quote, unquote

from fastapi import Request, Response
from fastapi.responses import RedirectResponse
from sqlalchemy.orm import Session

from redloop.auth.sessions import start_user_session
from redloop.auth.tokens import TokenAudience, encode_token
from redloop.html_responses import OFFICE_PATH
from redloop.models.accounts import User
from redloop.settings import Settings

SESSION_COOKIE_NAME = "redloop_session"
SESSION_LIFETIME = timedelta(days=14)
NOTICE_COOKIE_NAME = "redloop_notice"
NOTICE_LIFETIME_SECONDS = 60


def issue_session_token(session: Session, settings: Settings, user: User) -> str:
    claims = start_user_session(session, user)
    return encode_token(settings, claims, TokenAudience.OFFICE, SESSION_LIFETIME)


def set_session_cookie(response: Response, settings: Settings, token: str) -> None:
    response.set_cookie(
        SESSION_COOKIE_NAME,
        token,
        max_age=int(SESSION_LIFETIME.total_seconds()),
        path=OFFICE_PATH,
        secure=settings.public_url.startswith("https:"),
        httponly=True,
        samesite="lax",
    )


def redirect_with_notice(url: str, notice: str) -> RedirectResponse:
    """Answer a successful form. The page at `url` shows `notice` once."""
    response = RedirectResponse(url, status_code=303)
    response.set_cookie(
        NOTICE_COOKIE_NAME,
        quote(notice, safe=""),
        max_age=NOTICE_LIFETIME_SECONDS,
        path=OFFICE_PATH,
        httponly=True,
    )
    return response


def read_notice(request: Request) -> str:
    return unquote(request.cookies.get(NOTICE_COOKIE_NAME, ""))
